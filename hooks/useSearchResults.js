import { useDeferredValue, useMemo } from 'react';

/** About as many rows as fit above the keyboard. */
const URGENT_RESULT_COUNT = 5;

/**
 * Returns the results of `findResults(query, limit)`. The first few change with the keystroke, and
 * the rest in a lower-priority render that the next keystroke can interrupt.
 */
export function useSearchResults(findResults, query) {
  const deferredQuery = useDeferredValue(query);
  const firstResults = useMemo(() => findResults(query, URGENT_RESULT_COUNT), [findResults, query]);
  const deferredResults = useMemo(
    () => findResults(deferredQuery, Infinity),
    [findResults, deferredQuery],
  );
  if (firstResults.length < URGENT_RESULT_COUNT) return firstResults;
  return [...firstResults, ...deferredResults.slice(URGENT_RESULT_COUNT)];
}
