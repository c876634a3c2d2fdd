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
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    if (!isWatching) return undefined;
    const stopGpsWatch = startGpsWatch(gps, setState);
    return () => {
      stopGpsWatch();
      setState(INITIAL_GPS_STATE);
    };
  }, [gps, isWatching, requestCount]);

  const requestAccess = useCallback(async () => {
    // The restarted watch reads and reports the outcome, including a failed request.
    await gps.requestAccess().catch(() => {});
    setRequestCount((count) => count + 1);
  }, [gps]);

  return { ...state, requestAccess };
}
