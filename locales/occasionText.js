import { countYears } from '../utils/occasions';

/** Formats the age or year count at the occurrence on `day`; null if there is none. */
export function formatYearCount(locale, occasion, day) {
  const count = countYears(occasion, locale.getDate(day, occasion.basis).year);
  return count === null ? null : locale.getText(`occasions.yearCount.${occasion.kind}`, { count });
}
