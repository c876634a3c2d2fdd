import { FIRST_CONVERTIBLE_DAY, fromDay, LAST_DAY, monthSpan } from './calendar';
import { isBlank, parseWholeNumber } from './typedNumbers';

/**
 * @typedef {{ yearText: string, month: number, dayText: string }} DateInput
 * @typedef {{ code: string }} InputError `code` is a key under "errors" in the locale files;
 *   any other property is a parameter of that message.
 */

/** @returns {DateInput} */
export const createDateInput = ({ year, month, day }) => ({
  yearText: year === null ? '' : String(year),
  month,
  dayText: String(day),
});

/** @returns {InputError | undefined} */
export function validateInteger(text, min, max) {
  if (isBlank(text)) return { code: 'required' };
  const value = parseWholeNumber(text);
  if (value === null) return { code: 'notInteger' };
  return value < min || value > max ? { code: 'outOfRange', min, max } : undefined;
}

/**
 * Validates a day of the month against `length`. `year` is null if the date has none.
 * @returns {InputError | undefined}
 */
export function validateDayOfMonth(dayText, { calendar, year, month, length }) {
  if (parseWholeNumber(dayText) > length) {
    return {
      code: year === null ? 'maxMonthLength' : 'monthLength',
      calendar,
      year,
      month,
      length,
    };
  }
  return validateInteger(dayText, 1, length);
}

/**
 * Parses a complete date within the converter's range.
 * @returns {{ day: number | null, errors: { year?: InputError, day?: InputError } }}
 */
export function parseDateInput(calendar, { yearText, month, dayText }, corrections) {
  const yearError = validateInteger(yearText, 0, Infinity);
  if (yearError) return { day: null, errors: { year: yearError } };

  const firstDate = fromDay(calendar, FIRST_CONVERTIBLE_DAY, corrections);
  const lastDate = fromDay(calendar, LAST_DAY, corrections);
  const rangeErrors = { year: { code: 'dateOutOfRange', calendar, firstDate, lastDate } };
  const year = parseWholeNumber(yearText);
  if (year < firstDate.year || year > lastDate.year) return { day: null, errors: rangeErrors };

  const { firstDay, length } = monthSpan(calendar, { year, month }, corrections);
  const dayError = validateDayOfMonth(dayText, { calendar, year, month, length });
  if (dayError) return { day: null, errors: { day: dayError } };

  const day = firstDay + parseWholeNumber(dayText) - 1;
  if (day < FIRST_CONVERTIBLE_DAY || day > LAST_DAY) return { day: null, errors: rangeErrors };
  return { day, errors: {} };
}

export const hasErrors = (errors) => Object.values(errors).some(Boolean);
