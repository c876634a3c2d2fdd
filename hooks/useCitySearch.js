import { useEffect, useMemo, useState } from 'react';
import { isBlank } from '../utils/typedNumbers';

const MAX_RESULT_COUNT = 20;
const SUGGESTION_COUNT = 10;

/** Returns the cities matching `query`, or large cities if it is blank; null while loading. */
export function useCitySearch(query) {
  const [cityModule, setCityModule] = useState(null);

  useEffect(() => {
    import('../utils/cities').then(setCityModule);
  }, []);

  return useMemo(() => {
    if (cityModule === null) return null;
    return isBlank(query)
      ? cityModule.prominentCities(SUGGESTION_COUNT)
      : cityModule.searchCities(query, MAX_RESULT_COUNT);
  }, [cityModule, query]);
}
