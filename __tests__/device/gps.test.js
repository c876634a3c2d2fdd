import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { gps } from '../../device/gps';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchPositionAsync: jest.fn(async () => ({ remove: jest.fn() })),
}));

const KNOWN_COORDS = {
  latitude: 35.7,
  longitude: 51.4,
  altitude: -20,
  altitudeAccuracy: 3,
  accuracy: 5,
  speed: 1.8,
  heading: 90,
};
const UNKNOWN_COORDS = Platform.select({
  ios: { altitude: 0, altitudeAccuracy: -1, speed: -1, heading: -1 },
  android: { altitude: 0, altitudeAccuracy: 0, speed: 0, heading: 0 },
});
const PRECISE = Platform.select({
  ios: { ios: { accuracy: 'full' } },
  android: { android: { accuracy: 'fine' } },
});
const COARSE = Platform.select({
  ios: { ios: { accuracy: 'reduced' } },
  android: { android: { accuracy: 'coarse' } },
});

const flushPromises = () => new Promise(setImmediate);

function emitPosition(coords, timestamp = Date.now()) {
  const onFix = jest.fn();
  gps.addFixListener(onFix, jest.fn());
  Location.watchPositionAsync.mock.lastCall[1]({
    coords: { ...KNOWN_COORDS, ...coords },
    timestamp,
  });
  return onFix.mock.lastCall?.[0];
}

describe('access', () => {
  test.each([
    ['undetermined', { status: 'undetermined' }],
    ['denied', { status: 'denied' }],
    ['granted', { status: 'granted', ...PRECISE }],
    ['approximate', { status: 'granted', ...COARSE }],
  ])('is %s for %j', async (expectedAccess, permission) => {
    Location.getForegroundPermissionsAsync.mockResolvedValueOnce(permission);
    expect(await gps.getAccess()).toBe(expectedAccess);
  });

  test('is servicesOff when location services are disabled', async () => {
    const status = Platform.select({ ios: 'denied', android: 'granted' });
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ status });
    Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
    expect(await gps.requestAccess()).toBe('servicesOff');
  });
});

describe('a fix', () => {
  test('has the values of the position', () => {
    expect(emitPosition({})).toMatchObject({
      lat: 35.7,
      lon: 51.4,
      altitude: -20,
      accuracyM: 5,
      speedMps: 1.8,
      courseDeg: 90,
    });
  });

  test("has null for the platform's unknown values", () => {
    // Android's unknown speed cannot be told from a real speed of 0.
    const speedMps = Platform.OS === 'ios' ? null : 0;
    expect(emitPosition(UNKNOWN_COORDS)).toMatchObject({
      altitude: null,
      speedMps,
      courseDeg: null,
    });
  });

  test('is dropped if it is an hour old on iOS, where timestamps use the device clock', () => {
    const isDropped = emitPosition({}, Date.now() - 3600000) === undefined;
    expect(isDropped).toBe(Platform.OS === 'ios');
  });
});

describe('the watch', () => {
  test('asks for navigation accuracy without a distance filter or a system dialog', () => {
    gps.addFixListener(jest.fn(), jest.fn());
    expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({
      accuracy: 6,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    });
  });

  test('stops if the listener is removed before it has started', async () => {
    const subscription = { remove: jest.fn() };
    Location.watchPositionAsync.mockResolvedValueOnce(subscription);
    const removeListener = gps.addFixListener(jest.fn(), jest.fn());
    removeListener();
    await flushPromises();
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  test('reports a failure to start', async () => {
    const onError = jest.fn();
    Location.watchPositionAsync.mockRejectedValueOnce(new Error('Not authorized'));
    gps.addFixListener(jest.fn(), onError);
    await flushPromises();
    expect(onError).toHaveBeenCalledTimes(1);
  });

  test('reports a later error', () => {
    const onError = jest.fn();
    gps.addFixListener(jest.fn(), onError);
    Location.watchPositionAsync.mock.lastCall[2]('Location services are disabled');
    expect(onError).toHaveBeenCalledTimes(1);
  });
});
