import { RAMADAN } from '../constants/calendars';
import { FIRST_DAY, fromDay, isBrowsable, LAST_DAY, monthSpan, nearestBrowsable } from './calendar';
import { range } from './numbers';

/** Returns the month of `calendar` that contains `day`. */
export function getMonthContaining(calendar, day, corrections) {
  const { year, month } = fromDay(calendar, day, corrections);
  const { firstDay, lastDay } = monthSpan(calendar, { year, month }, corrections);
  return { calendar, year, month, firstDay, lastDay };
}

/** Returns the day before (`step` -1) or after (`step` 1) a month; null if it is not browsable. */
export function getAdjacentDay({ firstDay, lastDay }, step) {
  const day = step < 0 ? firstDay - 1 : lastDay + 1;
  return isBrowsable(day) ? day : null;
}

export const containsDay = ({ firstDay, lastDay }, day) => day >= firstDay && day <= lastDay;

/** Returns the day to keep visible when the calendar changes: `selectedDay` or the midpoint. */
export function getAnchorDay(month, selectedDay) {
  if (containsDay(month, selectedDay)) return selectedDay;
  return nearestBrowsable(Math.floor((month.firstDay + month.lastDay) / 2));
}

export const listBrowsableDays = ({ firstDay, lastDay }) =>
  range(Math.max(firstDay, FIRST_DAY), Math.min(lastDay, LAST_DAY));

/** Returns the first day of the Ramadan that contains or follows `day`, or of the last in range. */
export function findRamadanStart(day, lunarVariant, corrections) {
  const getStart = (year) =>
    monthSpan(lunarVariant, { year, month: RAMADAN }, corrections).firstDay;
  const { year, month } = fromDay(lunarVariant, day, corrections);
  const ramadanYear = month > RAMADAN ? year + 1 : year;
  return getStart(isBrowsable(getStart(ramadanYear)) ? ramadanYear : ramadanYear - 1);
}
