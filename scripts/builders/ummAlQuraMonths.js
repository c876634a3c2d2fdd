import { gregorianToHijri, hijriToGregorian } from '@tabby_ai/hijri-converter';
import { LAST_LUNAR_YEAR } from '../../constants/calendars';
import { gregorian } from '../../utils/calendar/gregorian';
import { monthAtIndex, monthIndex } from '../../utils/calendar/lunarTable';
import { range } from '../../utils/numbers';

/** The source's last day, which closes its last month. */
const LAST_DATE = { year: 2077, month: 11, day: 16 };

function firstDayOf(index) {
  const { year, month, day } = hijriToGregorian({ ...monthAtIndex(index), day: 1 });
  return gregorian.monthStart(year, month) + day - 1;
}

export function build() {
  const starts = range(0, monthIndex(LAST_LUNAR_YEAR, 12)).map(firstDayOf);
  const lengths = starts.slice(1).map((start, index) => start - starts[index]);
  return { firstDay: starts[0], monthLengths: [...lengths, gregorianToHijri(LAST_DATE).day] };
}
