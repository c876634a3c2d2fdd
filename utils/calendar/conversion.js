import ummAlQuraMonths from '../../assets/data/ummAlQuraMonths.json';
import { modulo } from '../numbers';
import { gregorian } from './gregorian';
import { islamicWestern } from './islamicWestern';
import { monthStartsOf, tableCalendar } from './lunarTable';
import { shiaCalendar } from './shia';
import { solar } from './solar';

const ummAlQura = tableCalendar(monthStartsOf(ummAlQuraMonths));

/** Beyond a calendar's table, its `fromDay` gives null and its `monthStart` NaN. */
function calendarNamed(name, corrections) {
  switch (name) {
    case 'solar':
      return solar;
    case 'gregorian':
      return gregorian;
    case 'shia':
      return shiaCalendar(corrections);
    case 'islamicWestern':
      return islamicWestern;
    case 'ummAlQura':
      return ummAlQura;
    default:
      throw new RangeError(`Unknown calendar: ${name}`);
  }
}

/** The date of a day, which is a whole number of days since 1970-01-01. */
export function fromDay(calendar, day, corrections) {
  if (!Number.isInteger(day)) throw new RangeError(`A day must be a whole number, not ${day}`);
  const date = calendarNamed(calendar, corrections).fromDay(day);
  if (!date) throw new RangeError(`Day ${day} is outside the ${calendar} calendar's range`);
  return date;
}

export function addMonths({ year, month }, count) {
  const months = year * 12 + month - 1 + count;
  return { year: Math.floor(months / 12), month: modulo(months, 12) + 1 };
}

/** @returns {{ firstDay: number, lastDay: number, length: number }} */
export function monthSpan(calendar, { year, month }, corrections) {
  if (!Number.isInteger(year) || !Number.isInteger(month) || month < 1 || month > 12) {
    throw new RangeError(`There is no month ${month} of year ${year}`);
  }
  const { monthStart } = calendarNamed(calendar, corrections);
  const next = addMonths({ year, month }, 1);
  const firstDay = monthStart(year, month);
  const length = monthStart(next.year, next.month) - firstDay;
  if (Number.isNaN(length)) {
    throw new RangeError(`Year ${year} is outside the ${calendar} calendar's range`);
  }
  return { firstDay, lastDay: firstDay + length - 1, length };
}

/** The day of a date. Throws a RangeError if there is no such date. */
export function toDay(calendar, date, corrections) {
  const { firstDay, length } = monthSpan(calendar, date, corrections);
  if (!Number.isInteger(date.day) || date.day < 1 || date.day > length) {
    throw new RangeError(
      `There is no day ${date.day}: ${calendar} month ${date.month} of ${date.year} has ${length} days`,
    );
  }
  return firstDay + date.day - 1;
}

/** Like `toDay`, but a date beyond the end of a short month gives that month's last day. */
export function toDayWithinMonth(calendar, date, corrections) {
  const { firstDay, lastDay } = monthSpan(calendar, date, corrections);
  return Math.min(firstDay + date.day - 1, lastDay);
}

export const calendarOfBasis = (basis, lunarVariant) => (basis === 'lunar' ? lunarVariant : basis);
