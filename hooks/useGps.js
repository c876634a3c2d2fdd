import { useCallback, useEffect, useState } from 'react';
import { INITIAL_GPS_STATE, startGpsWatch } from './gpsWatch';
import { useIsScreenActive } from './useAppState';
import { useDevice } from './useDevice';

/**
 * Watches the GPS while `isEnabled` and the screen is active. Returns the `fix` and `problem` of
 * `startGpsWatch`, and `requestAccess`, which prompts for permission and restarts the watch.
 */
export function useGps(isEnabled = true) {
  const { gps } = useDevice();
  const isWatching = useIsScreenActive() && isEnabled;
  const [state, setState] = useState(INITIAL_GPS_STATE);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (!isWatching) return undefined;
    const stopGpsWatch = startGpsWatch(gps, setState);
    return () => {
      stopGpsWatch();
      setState(INITIAL_GPS_STATE);
    };
  }, [gps, isWatching, restartCount]);

  const restartWatch = useCallback(() => setRestartCount((count) => count + 1), []);

  // The restarted watch reads and reports the outcome, including that of a failed request.
  const requestAccess = useCallback(
    () => gps.requestAccess().then(restartWatch, restartWatch),
    [gps, restartWatch],
  );

  return { ...state, requestAccess, restartWatch };
}
