import { DAY } from '../../constants/time';

export const gregorian = {
  fromDay(day) {
    const date = new Date(day * DAY);
    return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
  },

  // Date.UTC would read the years 0 to 99 as 1900 to 1999.
  monthStart: (year, month) => new Date(0).setUTCFullYear(year, month - 1, 1) / DAY,
};
