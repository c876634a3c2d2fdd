import { SENSOR_INTERVAL_MS } from '../../constants/compass';
import { createObservable } from '../../utils/observable';
import { createSensorReading } from './sensorReading';

/** Emits readings for `orientation`, whose `heading` is in degrees from magnetic north. */
export function createFakeSensors({ fieldStrength }) {
  const orientation = createObservable({ heading: 190, pitch: 0, roll: 0 });
  const state = { listenerCount: 0 };

  return {
    state,
    orientation,
    isAvailable: async () => fieldStrength !== null,

    addReadingListener(listener) {
      const emitReading = () =>
        listener(createSensorReading({ ...orientation.getValue(), strength: fieldStrength }));
      const intervalId = setInterval(emitReading, SENSOR_INTERVAL_MS);
      state.listenerCount += 1;
      return () => {
        state.listenerCount -= 1;
        clearInterval(intervalId);
      };
    },
  };
}
