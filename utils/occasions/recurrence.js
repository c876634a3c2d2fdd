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

/** Returns `occurrenceYear` minus the origin year; null if that is unknown or negative. */
export const countYears = ({ originYear }, occurrenceYear) =>
  originYear === null || occurrenceYear < originYear ? null : occurrenceYear - originYear;

/** Returns the occasion's "HH:mm" reminder time as minutes since midnight. */
export function getReminderMinutes({ remindTime }) {
  const [hour, minute] = remindTime.split(':').map(Number);
  return hour * 60 + minute;
}
