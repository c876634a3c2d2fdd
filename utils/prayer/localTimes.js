import { SCHOOLS } from '../../constants/schools';
import { roundToMinute, wallClock } from '../zones';
import { timesFor } from './timesFor';

const SHIA_TIMETABLE_NAMES = ['dawn', 'sunrise', 'noon', 'sunset', 'maghrib', 'midnight'];
const SUNNI_TIMETABLE_NAMES = ['dawn', 'sunrise', 'noon', 'afternoon', 'maghrib', 'isha'];

function convertToLocalEntry({ name, flag, time }, tz, day) {
  if (time === null) return { name, flag, minutes: null, offset: null, dayShift: 0 };
  const local = wallClock(tz, roundToMinute(time));
  return { name, flag, minutes: local.minutes, offset: local.offset, dayShift: local.day - day };
}

/**
 * Returns the times of `day` as they are displayed: rounded, in the zone `query.tz`. In an entry,
 * `minutes` counts from local midnight and `dayShift` is its civil day minus `day`. The top-level
 * `offset` is the UTC offset at noon.
 */
export function getLocalTimes(query, day) {
  const entries = timesFor({ ...query, day }).entries.map((entry) =>
    convertToLocalEntry(entry, query.tz, day),
  );
  const { offset } = entries.find(({ name }) => name === 'noon');
  return { day, school: query.school, offset, entries };
}

/** Like `getLocalTimes`, with only the six entries that the school's timetables list. */
export function getTimetableTimes(query, day) {
  const names = SCHOOLS[query.school].isShia ? SHIA_TIMETABLE_NAMES : SUNNI_TIMETABLE_NAMES;
  const times = getLocalTimes(query, day);
  return { ...times, entries: times.entries.filter(({ name }) => names.includes(name)) };
}
