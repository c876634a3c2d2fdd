import seedrandom from 'seedrandom';
import { timesFor } from '../../utils/prayer';
import { dayOf } from './days';
import { fullSun, rootNear } from './fullSun';

/** Written out again here, so that a slip in the app's own table is caught. */
export const PUBLISHED_ANGLES = {
  tehran: { dawn: 17.7, maghrib: 4.5, isha: 14 },
  shia: { dawn: 16, maghrib: 4, isha: 14 },
  mwl: { dawn: 18, maghrib: 0.833, isha: 17 },
  isna: { dawn: 15, maghrib: 0.833, isha: 15 },
  egypt: { dawn: 19.5, maghrib: 0.833, isha: 17.5 },
  karachi: { dawn: 18, maghrib: 0.833, isha: 18 },
  makkah: { dawn: 18.5, maghrib: 0.833 },
};

function altitudesOf({ lat, lon, school, asrFactor }, noon) {
  const zenithDistance = Math.abs(lat - fullSun(noon, lat, lon).declination);
  const shadow = Math.tan((zenithDistance * Math.PI) / 180) + asrFactor;
  const angles = Object.entries({ ...PUBLISHED_ANGLES[school], sunrise: 0.833, sunset: 0.833 });
  return {
    ...Object.fromEntries(angles.map(([name, angle]) => [name, -angle])),
    afternoon: (Math.atan(1 / shadow) * 180) / Math.PI,
  };
}

function errorsOfDay(query) {
  const sunAt = (time) => fullSun(time, query.lat, query.lon);
  const { entries } = timesFor(query);
  const noon = rootNear(entries[2].time, (time) => sunAt(time).hourAngle);
  const altitudes = altitudesOf(query, noon);
  const errors = entries
    .filter(({ name, flag }) => flag === 'normal' && name in altitudes)
    .map(({ name, time }) => time - rootNear(time, (at) => sunAt(at).altitude - altitudes[name]));
  return [entries[2].time - noon, ...errors].map((error) => Math.abs(error) / 1000);
}

/** Seconds between our times and full VSOP87's, ascending, on scattered places up to 66°. */
export function prayerErrors(dayCount, seed) {
  const random = seedrandom(seed);
  const schools = Object.keys(PUBLISHED_ANGLES);
  return Array.from({ length: dayCount }, (_, index) => ({
    day: dayOf('1971-03-21') + Math.floor(random() * 36525),
    lat: random() * 132 - 66,
    lon: random() * 360 - 180,
    tz: 'UTC',
    school: schools[index % schools.length],
    asrFactor: 1 + (index % 2),
  }))
    .flatMap(errorsOfDay)
    .sort((a, b) => a - b);
}
