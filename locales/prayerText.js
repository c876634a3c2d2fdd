import { ENTRY_NAMES, SCHOOLS } from '../constants/schools';

const UNDEFINED_TIME = '-------';

export const getEntryName = (locale, name) => locale.getText(`prayer.entries.${name}`);
export const getSchoolName = (locale, school) => locale.getText(`prayer.schools.${school}`);

/** Formats an entry of `getLocalTimes` without the day period. */
export function formatEntryDigits(locale, { minutes, flag }) {
  if (minutes === null) return UNDEFINED_TIME;
  const digits = locale.formatTimeDigits(minutes);
  return flag === 'fallback' ? locale.isolateLtr(`${digits}*`) : digits;
}

export function formatEntryTime(locale, entry) {
  const digits = formatEntryDigits(locale, entry);
  return entry.minutes === null ? digits : locale.appendDayPeriod(digits, entry.minutes);
}

/** Notes a civil day or UTC offset that differs from the rest of `times`; else an empty string. */
export function formatEntryNote(locale, entry, times) {
  const hasOtherOffset = entry.offset !== null && entry.offset !== times.offset;
  return locale.joinList([
    entry.dayShift > 0 && locale.getText('prayer.nextDay'),
    entry.dayShift < 0 && locale.getText('prayer.previousDay'),
    hasOtherOffset && locale.formatUtcOffset(entry.offset),
  ]);
}

/** Returns a legend line for each special flag among `entries`. */
export const listLegendLines = (locale, entries) =>
  ['fallback', 'undefined']
    .filter((flag) => entries.some((entry) => entry.flag === flag))
    .map((flag) => locale.getText(`prayer.${flag}Legend`));

/** Returns null if no entry is adjusted. */
export function formatAdjustments(locale, adjustments) {
  const items = ENTRY_NAMES.filter((name) => adjustments[name]).map(
    (name) => `${getEntryName(locale, name)} ${locale.formatSignedInteger(adjustments[name])}`,
  );
  if (items.length === 0) return null;
  return locale.getText('prayer.adjusted', { list: locale.joinList(items) });
}

/** Returns null if none of `schools` is Shia. */
export const formatEndorsement = (locale, schools) =>
  schools.some((school) => SCHOOLS[school].isShia) ? locale.getText('prayer.endorsement') : null;
