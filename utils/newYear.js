import { LAST_YEAR } from '../constants/calendars';
import { vernalEquinox } from './astronomy';
import { fromDay } from './calendar';
import { memoize } from './memoize';
import { range } from './numbers';

export const getNewYearTime = memoize(vernalEquinox);

/**
 * Returns `{ year, time }` for each equinox that can be the next one on `today`. There are three,
 * because an equinox falls either on 1 Farvardin or on the day before it.
 */
export function listUpcomingNewYears(today) {
  const currentYear = fromDay('solar', today).year;
  const years = range(currentYear, Math.min(currentYear + 2, LAST_YEAR));
  return years.map((year) => ({ year, time: getNewYearTime(year) }));
}
