import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { createSensorReading } from '../../dev/fakes/sensorReading';
import { sensors } from '../../device/sensors';
import { headingFromSensors } from '../../utils/geo';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  return { Accelerometer: createSensor(), Magnetometer: createSensor() };
});

const TILT_ANGLES = [-60, -30, 0, 30, 60];

function emitNativeEvents({ field, up }) {
  const sign = Platform.select({ android: 1, ios: -1 });
  Accelerometer.addListener.mock.lastCall[0]({
    x: sign * up.x,
    y: sign * up.y,
    z: sign * up.z,
    timestamp: 812.5,
  });
  Magnetometer.addListener.mock.lastCall[0]({ ...field, timestamp: 812.5 });
}

test.each([1, 45, 90, 180, 218, 300, 359])(
  'a heading of %i° is within 0.5° at any tilt up to 60°',
  (heading) => {
    const errors = [];
    sensors.addReadingListener((reading) =>
      errors.push(Math.abs(headingFromSensors(reading) - heading)),
    );
    for (const pitch of TILT_ANGLES) {
      for (const roll of TILT_ANGLES)
        emitNativeEvents(createSensorReading({ heading, pitch, roll }));
    }
    expect(errors).toHaveLength(25);
    expect(Math.max(...errors)).toBeLessThan(0.5);
  },
);

test('a zero field vector is not a reading', () => {
  const listener = jest.fn();
  sensors.addReadingListener(listener);
  emitNativeEvents({ field: { x: 0, y: 0, z: 0 }, up: { x: 0, y: 0, z: 1 } });
  expect(listener).not.toHaveBeenCalled();
});

test('removing the listener stops both sensors', () => {
  const removeListener = sensors.addReadingListener(jest.fn());
  removeListener();
  expect(Accelerometer.addListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
  expect(Magnetometer.addListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});

test('is unavailable without a magnetometer', async () => {
  Magnetometer.isAvailableAsync.mockResolvedValueOnce(false);
  expect(await sensors.isAvailable()).toBe(false);
});
