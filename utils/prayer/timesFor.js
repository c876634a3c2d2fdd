import { RAMADAN } from '../../constants/calendars';
import { ASR_FACTORS, HIGH_LAT_METHODS, SCHOOLS } from '../../constants/schools';
import { DAY, MINUTE } from '../../constants/time';
import { crossingTime, RISING, SETTING, shadowTime } from '../astronomy/sunPosition';
import { sunTrack } from '../astronomy/sunTrack';
import { fromDay } from '../calendar';
import { offsetMinutes } from '../zones';
import { depression, HORIZON, twilightByShare } from './twilight';

const RULES = new Map(
  Object.entries(SCHOOLS).map(([name, school]) => [
    name,
    {
      dawn: depression(school.dawn),
      maghrib: school.maghrib ? depression(school.maghrib) : null,
      isha: depression(school.isha),
      ishaDelayMinutes: school.ishaDelayMinutes,
      nightEndsAtDawn: school.isShia,
    },
  ]),
);

const entry = (name, time, flag = 'normal') => ({
  name,
  time,
  flag: time === null ? 'undefined' : flag,
});

const midpoint = (start, end) => (start === null || end === null ? null : (start + end) / 2);

/** False only when both times exist and are not in order. */
const mayPrecede = (time, later) => time === null || later === null || time < later;

function dawnEntry(sky, angle, dayShift) {
  const time = crossingTime(sky.track, angle.sine, RISING, dayShift);
  if (time !== null) return entry('dawn', time);
  return entry('dawn', twilightByShare(sky, angle, RISING, dayShift), 'fallback');
}

function midnightEntry(sky, rules, sunset, nextDawn) {
  if (rules.nightEndsAtDawn) {
    return entry('midnight', midpoint(sunset, nextDawn.time), nextDawn.flag);
  }
  return entry('midnight', midpoint(sunset, crossingTime(sky.track, HORIZON.sine, RISING, 1)));
}

/** The real time if there is one before midnight, else the angle's share of the night. */
function eveningEntry(name, sky, angle, time, midnight) {
  if (time !== null && mayPrecede(time, midnight)) return entry(name, time);
  const byShare = twilightByShare(sky, angle, SETTING, 0);
  return byShare === null ? entry(name, time) : entry(name, byShare, 'fallback');
}

function maghribEntry(sky, rules, sunset, midnight) {
  if (sunset === null || !rules.maghrib) return entry('maghrib', sunset);
  const time = crossingTime(sky.track, rules.maghrib.sine, SETTING, 0);
  return eveningEntry('maghrib', sky, rules.maghrib, time, midnight);
}

function delayedIsha({ usual, ramadan }, day, maghrib) {
  if (maghrib === null) return null;
  return maghrib + (fromDay('ummAlQura', day).month === RAMADAN ? ramadan : usual) * MINUTE;
}

function ishaEntry(sky, rules, day, maghrib, midnight) {
  const time = rules.ishaDelayMinutes
    ? delayedIsha(rules.ishaDelayMinutes, day, maghrib)
    : crossingTime(sky.track, rules.isha.sine, SETTING, 0);
  const isha = eveningEntry('isha', sky, rules.isha, time, midnight);
  if (maghrib === null || midnight === null) return isha;
  const isBetween = isha.time !== null && isha.time > maghrib && isha.time < midnight;
  return isBetween ? isha : entry('isha', midpoint(maghrib, midnight), 'fallback');
}

function inputProblem(day, lat, lon, school, asrFactor, highLatMethod) {
  if (!Number.isInteger(day)) return `A day must be a whole number, not ${day}`;
  if (!Number.isFinite(lat) || Math.abs(lat) > 90) return `Latitude ${lat} is not from -90 to 90`;
  if (!Number.isFinite(lon) || Math.abs(lon) > 180) {
    return `Longitude ${lon} is not from -180 to 180`;
  }
  if (!RULES.has(school)) return `Unknown school: ${school}`;
  if (!ASR_FACTORS.includes(asrFactor)) return `The afternoon factor is 1 or 2, not ${asrFactor}`;
  if (!HIGH_LAT_METHODS.includes(highLatMethod)) {
    return `Unknown high-latitude method: ${highLatMethod}`;
  }
  return null;
}

/**
 * The eight times of a day, as unrounded instants. docs/calculations.md gives the rules.
 * @param {object} query
 * @param {Record<string, number>} [query.adjustments] minutes to add, by entry name
 * @returns {{ date: number, school: string, entries: { name: string, time: number | null,
 *   flag: 'normal' | 'fallback' | 'undefined' }[] }}
 */
export function timesFor({
  day,
  lat,
  lon,
  tz,
  school,
  asrFactor = 1,
  highLatMethod = 'default',
  adjustments,
}) {
  const problem = inputProblem(day, lat, lon, school, asrFactor, highLatMethod);
  if (problem) throw new RangeError(problem);

  const rules = RULES.get(school);
  const utcNoon = (day + 0.5) * DAY;
  const track = sunTrack(lat, lon, utcNoon - offsetMinutes(tz, utcNoon) * MINUTE);
  const sky = { track, lat, lon, highLatMethod };

  const sunset = crossingTime(track, HORIZON.sine, SETTING, 0);
  const nextDawn = dawnEntry(sky, rules.dawn, 1);
  const midnight = midnightEntry(sky, rules, sunset, nextDawn);
  const maghrib = maghribEntry(sky, rules, sunset, midnight.time);
  const entries = [
    dawnEntry(sky, rules.dawn, 0),
    entry('sunrise', crossingTime(track, HORIZON.sine, RISING, 0)),
    entry('noon', track.time.value),
    entry('afternoon', shadowTime(track, asrFactor)),
    entry('sunset', sunset),
    maghrib,
    ishaEntry(sky, rules, day, maghrib.time, midnight.time),
    mayPrecede(midnight.time, nextDawn.time) ? midnight : entry('midnight', null),
  ];

  if (adjustments) {
    for (const each of entries) {
      if (each.time !== null) each.time += (adjustments[each.name] ?? 0) * MINUTE;
    }
  }
  return { date: day, school, entries };
}
