import { FIRST_LUNAR_YEAR } from '../../constants/calendars';
import { DAY } from '../../constants/time';
import { monthAtIndex, monthIndex } from '../../utils/calendar/lunarTable';
import { readTable } from './sourceTable';

export function build() {
  const monthLengths = [];
  let confirmedCount = 0;
  let nextYearStart = null;

  const [firstDay] = readTable('iran-lunar-months.csv', (row, check) => {
    const start = Date.parse(row.firstOfMuharram) / DAY;
    const lengths = row.monthLengths.trim().split(/\s+/).map(Number);
    const confirmed = Number(row.confirmedMonths);
    check(
      monthIndex(Number(row.year), 1) === monthLengths.length,
      `years run on from ${FIRST_LUNAR_YEAR}, and only the last may have under 12 months`,
    );
    check(Number.isInteger(start), 'firstOfMuharram must be a date such as 2027-06-06');
    check(start === (nextYearStart ?? start), 'this year does not begin where the last one ends');
    check(lengths.length <= 12, 'a year has at most 12 months');
    check(
      lengths.every((length) => length === 29 || length === 30),
      'a month has 29 or 30 days',
    );
    check(
      confirmed === 0 || (confirmedCount === monthLengths.length && confirmed <= lengths.length),
      'confirmedMonths counts listed months, and none after an unconfirmed one',
    );

    monthLengths.push(...lengths);
    confirmedCount += confirmed;
    nextYearStart = lengths.reduce((day, length) => day + length, start);
    return start;
  });
  return { firstDay, lastConfirmed: monthAtIndex(confirmedCount - 1), monthLengths };
}
