import { calendarOfBasis, fromDay, toDayWithinMonth } from '../calendar';
import { range } from '../numbers';

/** A day beyond the end of a short month (30 Esfand, 29 February) maps to its last day. */
const getOccurrenceInYear = ({ month, day }, year, calendar, corrections) =>
  toDayWithinMonth(calendar, { year, month, day }, corrections);

/** Returns the days in [firstDay, lastDay] on which `occasion` occurs, in ascending order. */
export function occurrencesBetween(occasion, firstDay, lastDay, lunarVariant, corrections) {
  const calendar = calendarOfBasis(occasion.basis, lunarVariant);
  const firstYear = fromDay(calendar, firstDay, corrections).year;
  const lastYear = fromDay(calendar, lastDay, corrections).year;
  return range(firstYear, lastYear)
    .map((year) => getOccurrenceInYear(occasion, year, calendar, corrections))
    .filter((day) => day >= firstDay && day <= lastDay);
}

/** Returns the first occurrence on or after `startDay`. */
export function findNextOccurrence(occasion, startDay, lunarVariant, corrections) {
  const calendar = calendarOfBasis(occasion.basis, lunarVariant);
  const { year } = fromDay(calendar, startDay, corrections);
  const day = getOccurrenceInYear(occasion, year, calendar, corrections);
  return day >= startDay ? day : getOccurrenceInYear(occasion, year + 1, calendar, corrections);
}

/** Returns the years from `originYear` to `day` in the occasion's basis; null if unknown or < 0. */
export function countYears(occasion, day, lunarVariant, corrections) {
  if (occasion.originYear === null) return null;
  const calendar = calendarOfBasis(occasion.basis, lunarVariant);
  const yearCount = fromDay(calendar, day, corrections).year - occasion.originYear;
  return yearCount < 0 ? null : yearCount;
}
