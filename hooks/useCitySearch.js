import { useCallback, useEffect, useState } from 'react';
import { isBlank } from '../utils/typedNumbers';
import { useSearchResults } from './useSearchResults';

const MAX_RESULT_COUNT = 20;
const SUGGESTION_COUNT = 10;

/** Returns the cities matching `query`, or large cities if it is blank; null while loading. */
export function useCitySearch(query) {
  const [cityModule, setCityModule] = useState(null);

  useEffect(() => {
    import('../utils/cities').then(setCityModule);
  }, []);

  const findCities = useCallback(
    (text, limit) => {
      if (cityModule === null) return [];
      return isBlank(text)
        ? cityModule.prominentCities(Math.min(limit, SUGGESTION_COUNT))
        : cityModule.searchCities(text, Math.min(limit, MAX_RESULT_COUNT));
    },
    [cityModule],
  );
  const cities = useSearchResults(findCities, query);
  return cityModule && cities;
}
