import { useCallback, useSyncExternalStore } from 'react';
import { MINUTE } from '../constants/time';
import { nearestBrowsable } from '../utils/calendar';
import { wallClockAtOffset } from '../utils/zones';
import { useDevice } from './useDevice';

/** Evaluates `selectValue` at each multiple of `intervalMs` and on each app state change. */
function useClockValue(intervalMs, selectValue) {
  const { clock, appState } = useDevice();

  const addTickListener = useCallback(
    (listener) => {
      let timeoutId;
      function handleTick() {
        clearTimeout(timeoutId);
        if (appState.isForeground()) {
          timeoutId = setTimeout(handleTick, intervalMs - (clock.getTime() % intervalMs));
        }
        listener();
      }

      handleTick();
      const removeAppStateListener = appState.addChangeListener(handleTick);
      return () => {
        clearTimeout(timeoutId);
        removeAppStateListener();
      };
    },
    [clock, appState, intervalMs],
  );

  return useSyncExternalStore(addTickListener, () => selectValue(clock.getTime(), clock));
}

/** Returns the current time, truncated to a multiple of `intervalMs`. */
export const useNow = (intervalMs = MINUTE) =>
  useClockValue(intervalMs, (time) => time - (time % intervalMs));

/** Returns the device's own date, clamped to the browsable range. */
export const useToday = () =>
  useClockValue(MINUTE, (time, clock) =>
    nearestBrowsable(wallClockAtOffset(clock.getOffset(time), time).day),
  );

export const useDeviceOffset = () => useClockValue(MINUTE, (time, clock) => clock.getOffset(time));
