import iranMonths from '../../assets/data/iranLunarMonths.json';
import { LAST_LUNAR_YEAR } from '../../constants/calendars';
import { MAX_CORRECTION_DAYS } from '../../constants/limits';
import { clamp } from '../numbers';
import { islamicWestern } from './islamicWestern';
import { monthAtIndex, monthIndex, monthStartsOf, tableCalendar } from './lunarTable';

/** @typedef {{ year: number, month: number, firstDay: number }} Correction */

const oneMonthAfter = (previous, wanted) => clamp(wanted, previous + 29, previous + 30);
const oneMonthBefore = (next, wanted) => clamp(wanted, next - 30, next - 29);

/** Iran's table, continued toward the tabular calendar without skipping or doubling a date. */
function uncorrectedStarts() {
  const starts = monthStartsOf(iranMonths);
  for (let index = starts.length; index <= monthIndex(LAST_LUNAR_YEAR + 1, 1); index += 1) {
    const { year, month } = monthAtIndex(index);
    starts.push(oneMonthAfter(starts[index - 1], islamicWestern.monthStart(year, month)));
  }
  return starts;
}

const tableStarts = uncorrectedStarts();
const uncorrected = tableCalendar(tableStarts);

/** Later corrections win, and each moves its neighbours only as far as their lengths demand. */
function correctedStarts(corrections) {
  const starts = [...tableStarts];
  for (const { year, month, firstDay } of corrections) {
    const corrected = monthIndex(year, month);
    starts[corrected] = firstDay;
    for (let index = corrected + 1; index < starts.length; index += 1) {
      starts[index] = oneMonthAfter(starts[index - 1], starts[index]);
    }
    for (let index = corrected - 1; index >= 0; index -= 1) {
      starts[index] = oneMonthBefore(starts[index + 1], starts[index]);
    }
  }
  return starts;
}

const calendarsByCorrections = new WeakMap();

/** @param {Correction[]} [corrections] treated as immutable: the result is cached by identity */
export function shiaCalendar(corrections) {
  if (!corrections?.length) return uncorrected;
  if (!calendarsByCorrections.has(corrections)) {
    calendarsByCorrections.set(corrections, tableCalendar(correctedStarts(corrections)));
  }
  return calendarsByCorrections.get(corrections);
}

/** How many days later than in the table a month begins. */
export const correctionShift = ({ year, month }, corrections) =>
  shiaCalendar(corrections).monthStart(year, month) - uncorrected.monthStart(year, month);

/** @returns {'corrected' | 'confirmed' | 'printed' | 'estimated'} how sure a month's start is */
export function shiaMonthStatus(date, corrections) {
  const { lastConfirmed, monthLengths } = iranMonths;
  const index = monthIndex(date.year, date.month);
  if (correctionShift(date, corrections) !== 0) return 'corrected';
  if (index <= monthIndex(lastConfirmed.year, lastConfirmed.month)) return 'confirmed';
  return index <= monthLengths.length ? 'printed' : 'estimated';
}

export const canShiftMonth = (date, days, corrections) =>
  Math.abs(correctionShift(date, corrections) + days) <= MAX_CORRECTION_DAYS;

export const withoutCorrection = ({ year, month }, corrections) =>
  corrections.filter((other) => other.year !== year || other.month !== month);

/** The corrections under which a month begins `days` later than it does now. */
export function withMonthShifted({ year, month }, days, corrections) {
  const firstDay = shiaCalendar(corrections).monthStart(year, month) + days;
  const others = withoutCorrection({ year, month }, corrections);
  const isNeeded = shiaCalendar(others).monthStart(year, month) !== firstDay;
  return isNeeded ? [...others, { year, month, firstDay }] : others;
}
