import { randomUUID } from 'node:crypto';
import { createFakeGps } from '../../dev/fakes/fakeGps';
import { createFakeNotifications } from '../../dev/fakes/fakeNotifications';
import { createFakeSensors } from '../../dev/fakes/fakeSensors';
import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { getScenario } from '../../dev/scenarios';
import { createObservable } from '../../utils/observable';
import { createFilePhotos } from './filePhotos';
import { createStoredValues } from './storedData';

export function createTestDevice({
  settings,
  occasions,
  scenario = 'default',
  utcOffset = 210,
  notificationPermission = 'granted',
} = {}) {
  const clock = {
    getTime: () => Date.now(),
    getOffset: jest.fn(() => utcOffset),
    getTimeZone: () => 'Asia/Tehran',
  };
  const foreground = createObservable(true);
  const notifications = createFakeNotifications(clock);
  notifications.state.permission = notificationPermission;

  return {
    appState: {
      isForeground: foreground.getValue,
      addChangeListener: foreground.addListener,
      setForeground: foreground.setValue,
    },
    clock,
    display: { getFontScale: () => 1, addChangeListener: () => () => {} },
    gps: createFakeGps(getScenario(scenario), clock),
    haptics: { triggerTap: jest.fn() },
    notifications,
    photos: createFilePhotos(),
    sensors: createFakeSensors(getScenario(scenario)),
    sharing: { shareText: jest.fn(async () => {}) },
    store: createMemoryStore(createStoredValues({ settings, occasions })),
    system: { appVersion: '1.2.3', createUuid: randomUUID, openSettings: jest.fn() },
  };
}

export const listStoredOccasions = ({ store }) =>
  [...store.entries]
    .filter(([key]) => key.startsWith('occasion/'))
    .map(([, json]) => JSON.parse(json).data);

export const listPendingRequests = ({ notifications }) => notifications.pendingRequests.getValue();

export const listPendingTimes = (device) =>
  listPendingRequests(device).map(({ time }) => new Date(time).toISOString());

/** Makes the next call of `adapter[methodName]` reject. */
export const injectFailure = (adapter, methodName) =>
  jest
    .spyOn(adapter, methodName)
    .mockRejectedValueOnce(new Error(`Injected ${methodName} failure`));
