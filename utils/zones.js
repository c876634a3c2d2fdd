import zoneNames from '../assets/data/zoneNames.json';
import { DAY, MINUTE } from '../constants/time';
import { memoize } from './memoize';

const getZone = memoize((tz) => {
  // Required here, because unpacking the library would delay the app's first frame.
  const zone = require('moment-timezone').tz.zone(tz);
  if (!zone) throw new RangeError(`Unknown time zone: ${tz}`);
  return zone;
});

export const isKnownZone = (tz) => zoneNames.includes(tz?.toLowerCase());

/** Minutes east of UTC, from the bundled zone data and never the phone's. */
export const offsetMinutes = (tz, time) => 0 - getZone(tz).utcOffset(time);

/** The day, and the whole minutes since its midnight, on a clock `offset` minutes east of UTC. */
export function wallClockAtOffset(offset, time) {
  const local = time + offset * MINUTE;
  const day = Math.floor(local / DAY);
  return { day, minutes: Math.floor((local - day * DAY) / MINUTE), offset };
}

export const wallClock = (tz, time) => wallClockAtOffset(offsetMinutes(tz, time), time);

/**
 * The instant at which a clock reads `minutes` on `day`. A reading that happens twice gives the
 * first; one that is skipped gives the instant as long after the change.
 * @param {(time: number) => number} offsetAt minutes east of UTC at an instant
 */
export function instantOf(offsetAt, day, minutes) {
  const reading = day * DAY + minutes * MINUTE;
  const candidates = [reading - DAY, reading + DAY].map(
    (nearby) => reading - offsetAt(nearby) * MINUTE,
  );
  return candidates.find((time) => time + offsetAt(time) * MINUTE === reading) ?? candidates[0];
}

export const roundToMinute = (time) => Math.round(time / MINUTE) * MINUTE;
