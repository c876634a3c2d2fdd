import { FIRST_LUNAR_YEAR } from '../../constants/calendars';

const MEAN_MONTH_DAYS = 29.530588;

export const monthIndex = (year, month) => (year - FIRST_LUNAR_YEAR) * 12 + month - 1;

export const monthAtIndex = (index) => ({
  year: FIRST_LUNAR_YEAR + Math.floor(index / 12),
  month: (index % 12) + 1,
});

/** Each month's first day, followed by the day after the last month. */
export function monthStartsOf({ firstDay, monthLengths }) {
  const starts = [firstDay];
  monthLengths.forEach((length, index) => starts.push(starts[index] + length));
  return starts;
}

/** A lunar calendar over a list of month starts. */
export const tableCalendar = (starts) => ({
  fromDay(day) {
    if (day < starts[0] || day >= starts[starts.length - 1]) return null;
    let index = Math.floor((day - starts[0]) / MEAN_MONTH_DAYS);
    if (day < starts[index]) index -= 1;
    else if (day >= starts[index + 1]) index += 1;
    const { year, month } = monthAtIndex(index);
    return { year, month, day: day - starts[index] + 1 };
  },

  monthStart: (year, month) => starts[monthIndex(year, month)] ?? NaN,
});
