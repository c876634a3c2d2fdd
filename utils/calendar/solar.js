import yearStarts from '../../assets/data/solarYearStarts.json';
import { FIRST_CONVERTIBLE_YEAR } from '../../constants/calendars';

const DAYS_IN_SIX_LONG_MONTHS = 6 * 31;
const YEAR_COUNT = yearStarts.length - 1;

export const solar = {
  fromDay(day) {
    if (day < yearStarts[0] || day >= yearStarts[YEAR_COUNT]) return null;
    // No year is longer than 366 days, so this guess is right or one short.
    let index = Math.floor((day - yearStarts[0]) / 366);
    if (day >= yearStarts[index + 1]) index += 1;

    const year = FIRST_CONVERTIBLE_YEAR + index;
    const sinceNowruz = day - yearStarts[index];
    const sinceMehr = sinceNowruz - DAYS_IN_SIX_LONG_MONTHS;
    return sinceMehr < 0
      ? { year, month: 1 + Math.floor(sinceNowruz / 31), day: 1 + (sinceNowruz % 31) }
      : { year, month: 7 + Math.floor(sinceMehr / 30), day: 1 + (sinceMehr % 30) };
  },

  monthStart: (year, month) =>
    yearStarts[year - FIRST_CONVERTIBLE_YEAR] + (month - 1) * 30 + Math.min(month - 1, 6),
};
