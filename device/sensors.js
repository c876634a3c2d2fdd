import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { SENSOR_INTERVAL_MS } from '../constants/compass';

/** Face up, the accelerometer's z is +1 on Android and -1 on iOS. */
const UP_SIGN = Platform.OS === 'ios' ? -1 : 1;

/** @type {import('./interfaces').Sensors} */
export const sensors = {
  async isAvailable() {
    return (await Magnetometer.isAvailableAsync()) && Accelerometer.isAvailableAsync();
  },

  addReadingListener(listener) {
    let up = null;
    Accelerometer.setUpdateInterval(SENSOR_INTERVAL_MS);
    Magnetometer.setUpdateInterval(SENSOR_INTERVAL_MS);

    const accelerometerSubscription = Accelerometer.addListener(({ x, y, z }) => {
      up = { x: UP_SIGN * x, y: UP_SIGN * y, z: UP_SIGN * z };
    });
    const magnetometerSubscription = Magnetometer.addListener(({ x, y, z }) => {
      // iOS sends a zero vector until the magnetometer is calibrated.
      const hasField = x !== 0 || y !== 0 || z !== 0;
      if (hasField && up !== null) listener({ field: { x, y, z }, up });
    });

    return () => {
      accelerometerSubscription.remove();
      magnetometerSubscription.remove();
    };
  },
};
