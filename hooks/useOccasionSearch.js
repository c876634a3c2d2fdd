import { useMemo } from 'react';
import { findNextOccurrence, searchByTitle } from '../utils/occasions';
import { useOccasionState } from './useOccasions';
import { useSearchResults } from './useSearchResults';
import { useSettings } from './useSettings';

/** Returns `{ occasion, day }` for each match of `query`, by next occurrence from `startDay`. */
export function useOccasionSearch(query, startDay) {
  const { lunarVariant, corrections } = useSettings();
  const { occasions } = useOccasionState();

  const findItems = useMemo(() => {
    const sortedItems = occasions
      .map((occasion) => ({
        occasion,
        day: findNextOccurrence(occasion, startDay, lunarVariant, corrections),
      }))
      .sort((a, b) => a.day - b.day);
    return (text, limit) => searchByTitle(sortedItems, text, limit);
  }, [occasions, startDay, lunarVariant, corrections]);

  return useSearchResults(findItems, query);
}
