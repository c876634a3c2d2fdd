import { screen } from '@testing-library/react-native';
import { createOccasion } from '../../dev/sampleOccasions';
import {
  advanceTime,
  launchApp,
  readText,
  renderApp,
  restartApp,
  resumeAppAt,
  tapElements,
  tapFirstNotification,
} from '../support/app';
import { listPendingRequests, listPendingTimes } from '../support/testDevice';

/** 10 Bahman, which is 2027-01-30. */
const launchAppWithReminder = (overrides, options) =>
  launchApp({
    occasions: [
      createOccasion({
        title: 'Sara',
        month: 11,
        day: 10,
        originYear: 1375,
        remind: true,
        ...overrides,
      }),
    ],
    ...options,
  });

test.each([
  [0, ['2027-01-30T05:30:00.000Z']],
  [1, ['2027-01-29T05:30:00.000Z', '2027-01-30T05:30:00.000Z']],
  [7, ['2027-01-23T05:30:00.000Z', '2027-01-30T05:30:00.000Z']],
])(
  'remindDaysBefore %i schedules 09:00 device time on %j',
  async (remindDaysBefore, expectedTimes) => {
    expect(listPendingTimes(await launchAppWithReminder({ remindDaysBefore }))).toEqual(
      expectedTimes,
    );
  },
);

test('a reminder more than 30 days ahead is scheduled', async () => {
  expect(listPendingTimes(await launchAppWithReminder({ month: 7 }))).toEqual([
    '2027-10-02T05:30:00.000Z',
  ]);
});

test('three starts reschedule the reminder each time and leave one pending', async () => {
  const device = await launchAppWithReminder();
  await restartApp(device);
  await restartApp(device);
  expect(device.notifications.state.scheduledIds).toHaveLength(3);
  expect(listPendingRequests(device)).toHaveLength(1);
});

test('the text follows the language', async () => {
  const device = await launchAppWithReminder();
  expect(listPendingRequests(device)[0].body).toBe('Today, Saturday 10 Bahman 1405, turns 30');
  await tapElements('mode-toggle');
  expect(listPendingRequests(device)[0].body).toBe('امروز، شنبه ۱۰ بهمن ۱۴۰۵، ۳۰ سالگی');
});

test('a change of lunar variant moves a lunar reminder', async () => {
  const device = await launchAppWithReminder(
    { basis: 'lunar', month: 10, day: 1 },
    { time: '2019-05-01T08:00:00Z' },
  );
  await tapElements('open-settings', 'setting-variant', 'setting-variant-ummAlQura');
  expect(listPendingTimes(device)).toEqual(['2019-06-04T05:30:00.000Z']);
});

test('a change of device zone moves the reminder', async () => {
  const device = await launchAppWithReminder();
  device.clock.getOffset.mockReturnValue(60);
  await advanceTime(60000);
  expect(listPendingTimes(device)).toEqual(['2027-01-30T08:00:00.000Z']);
});

test("a return to the foreground after the date schedules next year's reminder", async () => {
  const device = await launchAppWithReminder();
  await resumeAppAt(device, '2027-02-15T08:00:00Z');
  expect(listPendingTimes(device)).toEqual(['2028-01-30T05:30:00.000Z']);
});

test('the switch in Settings cancels every notification', async () => {
  const device = await launchAppWithReminder();
  await tapElements('open-settings', 'setting-notifications');
  expect(listPendingRequests(device)).toEqual([]);
});

test('a tap opens the occasion', async () => {
  const device = await launchAppWithReminder();
  await tapFirstNotification(device);
  expect(readText('occasion-view-title')).toBe('Sara');
});

test('a tap opens the occasion from a cold start', async () => {
  const device = await launchAppWithReminder();
  screen.unmount();
  device.notifications.tapNotification(listPendingRequests(device)[0]);
  await renderApp(device);
  expect(readText('occasion-view-title')).toBe('Sara');
});

test('a fresh install shows no permission prompt', async () => {
  const device = await launchApp({ notificationPermission: 'undetermined' });
  expect(device.notifications.state.permission).toBe('undetermined');
});

test('a refused permission disables the reminder switch with an explanation', async () => {
  const device = await launchApp({ notificationPermission: 'undetermined' });
  device.notifications.state.promptResult = 'denied';
  await tapElements('day-2027-01-12', 'add-occasion', 'occasion-remind');
  expect(screen.getByTestId('occasion-remind')).toBeDisabled();
  expect(readText('notifications-denied')).toContain('Notifications are not allowed');
});

test('a permission granted in the system settings takes effect on return', async () => {
  const device = await launchAppWithReminder({}, { notificationPermission: 'denied' });
  device.notifications.state.permission = 'granted';
  await resumeAppAt(device, '2027-01-08T08:00:00Z');
  expect(listPendingRequests(device)).toHaveLength(1);
});
