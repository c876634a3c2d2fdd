import { useMemo } from 'react';
import { nextPrayer, prayerQuery } from '../utils/prayer';
import { useNow } from './useClock';
import { useActiveLocation } from './useLocation';
import { useSettings } from './useSettings';

/** Returns the prayer-time query for the active location, by default with the stored school. */
export function usePrayerQuery(schoolOverride) {
  const { school: defaultSchool, asrFactor, highLatMethod, adjustments } = useSettings();
  const location = useActiveLocation();
  const school = schoolOverride ?? defaultSchool;
  return useMemo(
    () => prayerQuery(location, { school, asrFactor, highLatMethod, adjustments }),
    [location, school, asrFactor, highLatMethod, adjustments],
  );
}

export function useNextPrayer(query) {
  const now = useNow();
  return useMemo(() => nextPrayer(query, now), [query, now]);
}
