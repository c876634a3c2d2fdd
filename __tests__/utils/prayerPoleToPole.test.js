import { range } from '../../utils/numbers';
import { timesFor } from '../../utils/prayer';
import { daysBetween, isoOf } from '../support/days';
import { fullSun } from '../support/fullSun';
import { PUBLISHED_ANGLES } from '../support/prayerErrors';

const days = daysBetween('2027-01-01', '2028-01-01');
const northern = [...range(0, 9).map((n) => n * 5), ...range(92, 180).map((n) => n / 2), 89.9];
const latitudes = northern.flatMap((lat) => [lat, -lat]);

/** Closer than this to the sun's highest or lowest, in degrees, the oracle cannot tell. */
const GRAZING = 0.05;

// The oracle's declination at the midnight before, the noon and the midnight after, at Greenwich.
const declinations = days.map((day) =>
  [0, 0.5, 1].map((part) => fullSun((day + part) * 864e5, 0, 0).declination),
);

/** Whether the sun passes a depression on the way to or from noon; null if too close to call. */
function passes(angle, lat, noonDeclination, midnightDeclination) {
  const highest = 90 - Math.abs(lat - noonDeclination);
  const lowest = Math.abs(lat + midnightDeclination) - 90;
  if (Math.min(Math.abs(highest + angle), Math.abs(lowest + angle)) < GRAZING) return null;
  return lowest < -angle && -angle < highest;
}

function orderFaults(entries, nextEntries) {
  const sequence = [...entries, ...nextEntries.slice(0, 3)].filter(({ time }) => time !== null);
  return sequence.slice(1).flatMap((later, index) => {
    const gap = later.time - sequence[index].time;
    const isInOrder = later.name === 'maghrib' ? gap >= 0 : gap > 0;
    return isInOrder ? [] : `${later.name} is not after ${sequence[index].name}`;
  });
}

function flagFaults(entries, nextEntries, { lat, school }, [before, noon, after]) {
  const [dawn, sunrise, transit, afternoon, sunset, maghrib, isha, midnight] = entries;
  const [nextDawn, nextSunrise] = nextEntries;
  const angles = PUBLISHED_ANGLES[school];
  const isShia = angles.maghrib > 1;
  const isReal = ({ flag }) => flag === 'normal';
  const exists = ({ time }) => time !== null;
  const hasNight = exists(sunset) && exists(nextSunrise);
  const rules = {
    'undefined means no time': entries.every(({ time, flag }) =>
      flag === 'undefined' ? time === null : Number.isFinite(time),
    ),
    'noon is always real': isReal(transit),
    'the sun itself is never starred': [sunrise, afternoon, sunset].every(
      ({ flag }) => flag !== 'fallback',
    ),
    'dawn is real when it happens': passes(angles.dawn, lat, noon, before) !== !isReal(dawn),
    'sunrise is real when it happens': passes(0.833, lat, noon, before) !== !isReal(sunrise),
    'sunset is real when it happens': passes(0.833, lat, noon, after) !== !isReal(sunset),
    'a real maghrib happens':
      !isReal(maghrib) || passes(angles.maghrib, lat, noon, after) !== false,
    'a real isha happens':
      !isReal(isha) || !angles.isha || passes(angles.isha, lat, noon, after) !== false,
    'afternoon needs the sun': !exists(afternoon) || Math.abs(lat - noon) < 90 + GRAZING,
    'no sunset, no maghrib or midnight': exists(sunset) || ![maghrib, midnight].some(exists),
    'a night has maghrib, isha and dawn': !hasNight || [maghrib, isha, nextDawn].every(exists),
    "midnight takes its dawn's star":
      !exists(midnight) || midnight.flag === (isShia ? nextDawn.flag : 'normal'),
    'nothing is missing up to 45°': Math.abs(lat) > 45 || entries.every(isReal),
  };
  return Object.keys(rules).filter((rule) => !rules[rule]);
}

describe.each(['default', 'angle'])('under the %s method', (highLatMethod) => {
  test.each(Object.keys(PUBLISHED_ANGLES))('%s holds from pole to pole for a year', (school) => {
    const faults = latitudes.flatMap((lat) => {
      const query = { lat, lon: 0, tz: 'UTC', school, highLatMethod, asrFactor: lat > 0 ? 1 : 2 };
      const year = days.map((day) => timesFor({ ...query, day }).entries);
      return year
        .slice(0, -1)
        .flatMap((entries, at) =>
          [
            ...orderFaults(entries, year[at + 1]),
            ...flagFaults(entries, year[at + 1], query, declinations[at]),
          ].map((fault) => `${lat}°, ${isoOf(days[at])}: ${fault}`),
        );
    });
    expect(faults.slice(0, 10)).toEqual([]);
  });
});
