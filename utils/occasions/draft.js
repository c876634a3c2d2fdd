import { FIRST_CONVERTIBLE_YEAR } from '../../constants/calendars';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import { DEFAULT_REMINDER_TIME } from '../../constants/occasions';
import {
  calendarOfBasis,
  FIRST_CONVERTIBLE_DAY,
  fromDay,
  monthSpan,
  toDayWithinMonth,
} from '../calendar';
import { createDateInput, hasErrors, validateDayOfMonth, validateInteger } from '../dateInput';
import { padToTwoDigits } from '../numbers';
import { isBlank, parseWholeNumber } from '../typedNumbers';

/**
 * A draft is the editor's state: an occasion whose numeric fields are still text.
 * @typedef {{ today: number, lunarVariant: string, corrections: object[] }} DraftContext
 */

const MAX_LUNAR_MONTH_LENGTH = 30;
const SAMPLE_LEAP_YEARS = { solar: 1403, gregorian: 2024 };

/** `referenceDay` selects the year for a basis change when the occasion has no origin year. */
export function createDraftFromOccasion(occasion, referenceDay) {
  const [hourText, minuteText] = occasion.remindTime.split(':');
  return {
    title: occasion.title,
    note: occasion.note,
    kind: occasion.kind,
    basis: occasion.basis,
    ...createDateInput({ year: occasion.originYear, month: occasion.month, day: occasion.day }),
    photoPath: occasion.photoPath,
    pickedPhotoUri: null,
    remind: occasion.remind,
    remindDaysBefore: occasion.remindDaysBefore,
    hourText,
    minuteText,
    referenceDay,
    wasDateCleared: false,
  };
}

/** Creates the draft of a new occasion. With `includeYear`, a past `day` sets the origin year. */
export function createEmptyDraft({ day, basis, includeYear }, context) {
  const date = fromDay(calendarOfBasis(basis, context.lunarVariant), day, context.corrections);
  const defaults = {
    title: '',
    note: '',
    kind: 'birthday',
    basis,
    month: date.month,
    day: date.day,
    originYear: includeYear && day <= context.today ? date.year : null,
    photoPath: null,
    remind: false,
    remindDaysBefore: 0,
    remindTime: DEFAULT_REMINDER_TIME,
  };
  return createDraftFromOccasion(defaults, day);
}

function getMonthLimit({ basis, month }, calendar, year) {
  // Day 30 is always valid in a lunar month: a local sighting can differ from every table.
  if (basis === 'lunar') return { calendar, year: null, month, length: MAX_LUNAR_MONTH_LENGTH };
  const isYearKnown = year !== null && (basis === 'gregorian' || year >= FIRST_CONVERTIBLE_YEAR);
  const knownYear = isYearKnown ? year : null;
  const { length } = monthSpan(calendar, { year: knownYear ?? SAMPLE_LEAP_YEARS[basis], month });
  return { calendar, year: knownYear, month, length };
}

function validateDraftDate(draft, { today, lunarVariant, corrections }) {
  const calendar = calendarOfBasis(draft.basis, lunarVariant);
  const currentYear = fromDay(calendar, today, corrections).year;
  const yearError = isBlank(draft.yearText)
    ? undefined
    : validateInteger(draft.yearText, 1, currentYear);
  const year = yearError ? null : parseWholeNumber(draft.yearText);
  const dayError = validateDayOfMonth(draft.dayText, getMonthLimit(draft, calendar, year));
  return { year: yearError, day: dayError };
}

function validateLength(text, max) {
  const { length } = text.trim();
  return length > max ? { code: 'tooLong', length, max } : undefined;
}

/** @returns {Record<string, import('../dateInput').InputError | undefined>} errors by field */
export function validateDraft(draft, context) {
  return {
    title: isBlank(draft.title)
      ? { code: 'titleRequired' }
      : validateLength(draft.title, MAX_TITLE_LENGTH),
    ...validateDraftDate(draft, context),
    note: validateLength(draft.note, MAX_NOTE_LENGTH),
    ...(draft.remind ? validateReminderTime(draft) : {}),
  };
}

function validateReminderTime({ hourText, minuteText }) {
  return { hour: validateInteger(hourText, 0, 23), minute: validateInteger(minuteText, 0, 59) };
}

/** Returns the day of a valid draft date, or null if it precedes the conversion tables. */
function resolveDraftDay(draft, { lunarVariant, corrections }) {
  const calendar = calendarOfBasis(draft.basis, lunarVariant);
  const year =
    parseWholeNumber(draft.yearText) ?? fromDay(calendar, draft.referenceDay, corrections).year;
  if (year < fromDay(calendar, FIRST_CONVERTIBLE_DAY, corrections).year) return null;
  const date = { year, month: draft.month, day: parseWholeNumber(draft.dayText) };
  const day = toDayWithinMonth(calendar, date, corrections);
  return day < FIRST_CONVERTIBLE_DAY ? null : day;
}

/** Converts the draft's date to `basis`. An invalid date is kept as typed. */
export function changeDraftBasis(draft, basis, context) {
  if (basis === draft.basis) return draft;
  if (hasErrors(validateDraftDate(draft, context))) return { ...draft, basis };

  const day = resolveDraftDay(draft, context);
  if (day === null) return { ...draft, basis, yearText: '', dayText: '', wasDateCleared: true };

  const date = fromDay(calendarOfBasis(basis, context.lunarVariant), day, context.corrections);
  const dateInput = createDateInput({ ...date, year: isBlank(draft.yearText) ? null : date.year });
  return { ...draft, ...dateInput, basis, referenceDay: day, wasDateCleared: false };
}

function getReminderTime(draft) {
  // The time fields are hidden, and so not validated, while the reminder is off.
  if (hasErrors(validateReminderTime(draft))) return DEFAULT_REMINDER_TIME;
  return [draft.hourText, draft.minuteText].map(parseWholeNumber).map(padToTwoDigits).join(':');
}

/** Converts a draft that passed `validateDraft` to the editable fields of an occasion. */
export const convertDraftToFields = (draft) => ({
  title: draft.title.trim(),
  note: draft.note.trim(),
  kind: draft.kind,
  basis: draft.basis,
  month: draft.month,
  day: parseWholeNumber(draft.dayText),
  originYear: parseWholeNumber(draft.yearText),
  photoPath: draft.photoPath,
  remind: draft.remind,
  remindDaysBefore: draft.remindDaysBefore,
  remindTime: getReminderTime(draft),
});
