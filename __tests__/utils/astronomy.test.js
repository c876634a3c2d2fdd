import { sunInSky, vernalEquinox } from '../../utils/astronomy';
import { range } from '../../utils/numbers';
import { fullEquinox, fullSun } from '../support/fullSun';
import { readCsv } from '../support/tables';

test('the equinox is within 5 s of full VSOP87, and in the same minute, in every year', () => {
  const pairs = range(1350, 1449).map((year) => [year, vernalEquinox(year), fullEquinox(year)]);
  const minuteOf = (time) => Math.round(time / 6e4);
  expect(pairs.filter(([, ours, full]) => Math.abs(ours - full) > 5000)).toEqual([]);
  expect(pairs.filter(([, ours, full]) => minuteOf(ours) !== minuteOf(full))).toEqual([]);
});

// Announcements before 1377 are themselves up to 20 s from modern ephemerides.
test.each(readCsv('__tests__/fixtures/announced-new-years.csv'))(
  'the University of Tehran announced $solarYear for $utc',
  ({ solarYear, utc }) => {
    const seconds = Math.abs(vernalEquinox(Number(solarYear)) - Date.parse(utc)) / 1000;
    expect(seconds).toBeLessThan(solarYear < 1377 ? 22 : 10);
  },
);

test('a year must be a whole number', () => {
  expect(() => vernalEquinox('1403')).toThrow(RangeError);
});

test('when the sun stands over the Kaaba, its bearing is the qibla', () => {
  const time = Date.parse('2024-05-27T09:18:00Z');
  const sun = sunInSky({ lat: 35.6944, lon: 51.4215, time });
  expect(sun.bearing).toBeCloseTo(218.5, 0);
  expect(sun.altitude).toBeCloseTo(fullSun(time, 35.6944, 51.4215).altitude, 2);
});

test.each(['1970-01-01T05:00Z', '2090-07-01T22:00Z'])(
  'the sun is found beyond the bundled samples too: %s',
  (iso) => {
    const time = Date.parse(iso);
    const { altitude } = sunInSky({ lat: -33.9, lon: 151.2, time });
    expect(altitude).toBeCloseTo(fullSun(time, -33.9, 151.2).altitude, 2);
  },
);
