import { FIRST_CONVERTIBLE_YEAR, FIRST_YEAR, LAST_YEAR } from '../../constants/calendars';
import { DAY } from '../../constants/time';
import { clamp, modulo } from '../numbers';
import { addMonths, fromDay, toDay, toDayWithinMonth } from './conversion';

export const nowruzDay = (year) => toDay('solar', { year, month: 1, day: 1 });

export const FIRST_DAY = nowruzDay(FIRST_YEAR);
export const LAST_DAY = nowruzDay(LAST_YEAR + 1) - 1;
export const FIRST_CONVERTIBLE_DAY = nowruzDay(FIRST_CONVERTIBLE_YEAR);

export const isBrowsable = (day) => day >= FIRST_DAY && day <= LAST_DAY;
export const nearestBrowsable = (day) => clamp(day, FIRST_DAY, LAST_DAY);

/** 0 is Sunday. */
export const weekdayOf = (day) => modulo(day + 4, 7);

export const isoDate = (day) => new Date(day * DAY).toISOString().slice(0, 10);

/** The whole years, months and days from an earlier day to a later one, as an age is counted. */
export function spanBetween(calendar, earlierDay, laterDay, corrections) {
  const from = fromDay(calendar, earlierDay, corrections);
  const to = fromDay(calendar, laterDay, corrections);
  const dayAfterMonths = (count) =>
    toDayWithinMonth(calendar, { ...addMonths(from, count), day: from.day }, corrections);

  let months = (to.year - from.year) * 12 + to.month - from.month;
  if (dayAfterMonths(months) > laterDay) months -= 1;
  return {
    years: Math.floor(months / 12),
    months: months % 12,
    days: laterDay - dayAfterMonths(months),
  };
}
