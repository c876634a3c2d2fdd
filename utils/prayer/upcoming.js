import { SCHOOLS } from '../../constants/schools';
import { isBrowsable } from '../calendar';
import { range } from '../numbers';
import { roundToMinute, wallClock } from '../zones';
import { timesFor } from './timesFor';

/** The Shia schools have no afternoon time of their own; theirs is shown for reference only. */
export const isObserved = (name, school) => name !== 'afternoon' || !SCHOOLS[school].isShia;

/** Everything that `timesFor` needs except the day. */
export const prayerQuery = ({ lat, lon, tz }, settings) => ({
  lat,
  lon,
  tz,
  school: settings.school,
  asrFactor: settings.asrFactor,
  highLatMethod: settings.highLatMethod,
  adjustments: settings.adjustments,
});

/**
 * The observed entries after an instant, soonest first, each with its day and its time rounded as
 * it is shown. Yesterday counts, because its isha and midnight can fall after 00:00.
 */
export function entriesAfter(query, now, daysAhead) {
  const today = wallClock(query.tz, now).day;
  return range(today - 1, today + daysAhead)
    .filter(isBrowsable)
    .flatMap((day) =>
      timesFor({ ...query, day })
        .entries.filter(({ name, time }) => time !== null && isObserved(name, query.school))
        .map(({ name, time, flag }) => ({ name, flag, day, time: roundToMinute(time) })),
    )
    .filter(({ time }) => time > now)
    .sort((one, other) => one.time - other.time);
}

export const nextPrayer = (query, now) =>
  entriesAfter(query, now, 1).find(({ name }) => name !== 'sunrise' && name !== 'sunset') ?? null;
