import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from '../../device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { occasionId: 'a', day: 20830 };

test('the pending limit is within that of the platform', () => {
  expect(notifications.maxPendingCount).toBeLessThanOrEqual(
    Platform.select({ ios: 64, android: 499 }),
  );
});

test('a notification is shown in the foreground', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
])('the permission is %s for %j', async (expectedPermission, response) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);
  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test('a refused request is denied even if the OS would ask again', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({
    status: 'denied',
    canAskAgain: true,
  });
  expect(await notifications.requestPermission()).toBe('denied');
});

test('channels are created on Android only', async () => {
  await notifications.setChannelNames({ prayer: 'Prayer alerts' });
  const channel = { name: 'Prayer alerts', importance: Notifications.AndroidImportance.HIGH };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ ios: [], android: [['prayer', channel]] }),
  );
});

test('a request is scheduled under its own id with a date trigger', async () => {
  await notifications.scheduleRequest({
    id: 'x',
    channel: 'occasion',
    time: 1800000000000,
    title: 'T',
    body: 'B',
    data: DATA,
  });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'x',
    content: { title: 'T', body: 'B', data: DATA, sound: true },
    trigger: { type: 'date', date: 1800000000000, channelId: 'occasion' },
  });
});

test('pending ids come from the scheduled requests', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([{ identifier: 'x' }]);
  expect(await notifications.listPendingIds()).toEqual(['x']);
});

describe('the tap listener', () => {
  const response = { notification: { request: { content: { data: DATA } } } };

  test('receives the tap that launched the app', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
    notifications.addTapListener(listener);
    expect(listener.mock.calls).toEqual([[DATA]]);
  });

  test('receives a later tap', () => {
    const listener = jest.fn();
    notifications.addTapListener(listener);
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
    expect(listener.mock.calls).toEqual([[DATA]]);
  });
});
