import { useMemo } from 'react';
import { nextPrayer, prayerQuery } from '../utils/prayer';
import { useNow } from './useClock';
import { useActiveLocation } from './useLocation';
import { useSettings } from './useSettings';

/** Returns the prayer-time query for the active location. `school` overrides the default one. */
export function usePrayerQuery(school) {
  const settings = useSettings();
  const location = useActiveLocation();
  return useMemo(
    () => prayerQuery(location, { ...settings, school: school ?? settings.school }),
    [location, settings, school],
  );
}

export function useNextPrayer(query) {
  const now = useNow();
  return useMemo(() => nextPrayer(query, now), [query, now]);
}
