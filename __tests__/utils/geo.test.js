import { Coordinates, Qibla } from 'adhan';
import { createSensorReading } from '../../dev/fakes/sensorReading';
import { shortestTurn } from '../../utils/angles';
import {
  hasUsableCourse,
  headingFromSensors,
  isDisturbed,
  isHeldTooSteeply,
  isMagneticModelOutdated,
  kaabaDistanceKm,
  magneticField,
  qiblaBearing,
  smoothReading,
  whyNoQibla,
} from '../../utils/geo';
import { cityNamed, cityRows, readCsv } from '../support/tables';

const tehran = cityNamed('Tehran');

describe('the qibla', () => {
  test.each([
    ['Tehran', 218.5],
    ['Mashhad', 234.6],
  ])('of %s is %d°', (name, bearing) => {
    const { lat, lon } = cityNamed(name);
    expect(qiblaBearing(lat, lon)).toBeCloseTo(bearing, 1);
  });

  test("agrees with adhan's for every city", () => {
    const differs = ({ lat, lon }) =>
      Math.abs(qiblaBearing(lat, lon) - Qibla(new Coordinates(lat, lon))) > 0.02;
    expect(cityRows.filter(differs).map((city) => city.nameEn)).toEqual(['Mecca']);
  });

  test('is 1,946 km from Tehran', () => {
    expect(kaabaDistanceKm(tehran)).toBeCloseTo(1946, 0);
  });

  test.each([
    [{ kind: 'gps', lat: 21.4228, lon: 39.8262 }, 'atKaaba'],
    [{ kind: 'gps', lat: 21.4266, lon: 39.8256 }, null],
    [{ kind: 'city', lat: 21.4266, lon: 39.8256 }, 'inMecca'],
    [{ kind: 'gps', lat: -21.2, lon: -140.2 }, 'atAntipode'],
    [{ kind: 'gps', lat: -20.9, lon: -140.2 }, null],
  ])('at %j: %s', (place, reason) => {
    expect(whyNoQibla(place)).toBe(reason);
  });
});

describe('the magnetic model', () => {
  test("matches NOAA's 100 test values", () => {
    const rows = readCsv('node_modules/geomagnetism/test/values.csv').filter(
      (row) => row.date >= 2025,
    );
    expect(rows).toHaveLength(100);
    for (const row of rows) {
      const [start, end] = [0, 1].map((years) => Date.UTC(Math.floor(row.date) + years));
      const field = magneticField({
        lat: Number(row.lat),
        lon: Number(row.lon),
        altitudeM: row.alt * 1000,
        time: start + (row.date % 1) * (end - start),
      });
      expect(Math.abs(field.declination - row.decl)).toBeLessThan(0.01);
      expect(Math.abs(field.inclination - row.incl)).toBeLessThan(0.01);
      expect(field.strengthMicrotesla).toBeCloseTo(row.f / 1000, 2);
    }
  });

  test('is extrapolated to 2035, then held, and is out of date from 2030', () => {
    const inYear = (year) => magneticField({ ...tehran, time: Date.UTC(year, 0, 2) });
    expect(inYear(2034)).not.toEqual(inYear(2035));
    expect(inYear(2070)).toEqual(inYear(2035));
    expect(isMagneticModelOutdated(Date.UTC(2029, 11, 31))).toBe(false);
    expect(isMagneticModelOutdated(Date.UTC(2030, 0, 1))).toBe(true);
  });

  test.each([90, -90])('is finite at latitude %i', (lat) => {
    const field = magneticField({ lat, lon: 0, altitudeM: null, time: Date.UTC(2027) });
    expect(Object.values(field).every(Number.isFinite)).toBe(true);
  });
});

describe('the heading', () => {
  test('facing east with a 55° dip, pitched 20°, is 90°', () => {
    const reading = { field: { x: -27.53, y: -13.45, z: -36.95 }, up: { x: 0, y: 0.342, z: 0.94 } };
    expect(headingFromSensors(reading)).toBeCloseTo(90, 1);
  });

  test('is unknown for a zero vector', () => {
    const zero = { x: 0, y: 0, z: 0 };
    expect(headingFromSensors({ field: zero, up: { x: 0, y: 0, z: 1 } })).toBeNull();
    expect(headingFromSensors({ field: { x: 0, y: 30, z: -30 }, up: zero })).toBeNull();
  });

  test('is smoothed through north, not round by south', () => {
    const average = smoothReading(
      createSensorReading({ heading: 359 }),
      createSensorReading({ heading: 1 }),
    );
    expect(headingFromSensors(average)).toBeCloseTo(359.5, 1);
    expect(shortestTurn(359, 1)).toBe(2);
  });

  test('needs the phone away from upright', () => {
    expect(isHeldTooSteeply(createSensorReading({ heading: 0, pitch: 60, roll: 60 }))).toBe(false);
    expect(isHeldTooSteeply(createSensorReading({ heading: 0, pitch: 85 }))).toBe(true);
    expect(isHeldTooSteeply(createSensorReading({ heading: 0, pitch: 170 }))).toBe(true);
  });

  const expected = { strengthMicrotesla: 48, inclination: 55 };
  test.each([
    [{ strength: 50, dip: 52, pitch: 30 }, expected, false],
    [{ strength: 150 }, expected, true],
    [{ strength: 30 }, expected, true],
    [{ dip: 20 }, expected, true],
    [{ strength: 30, dip: -20 }, null, false],
    [{ strength: 150 }, null, true],
  ])('a field of %j where %j is expected: disturbed is %s', (pose, model, disturbed) => {
    expect(isDisturbed(createSensorReading({ heading: 40, ...pose }), model)).toBe(disturbed);
  });

  test.each([
    [{}, true],
    [{ speedMps: 1.49 }, false],
    [{ accuracyM: 20.1 }, false],
    [{ speedMps: null }, false],
    [{ accuracyM: null }, false],
    [{ courseDeg: null }, false],
  ])('a course at the limits, changed by %j: usable is %s', (change, usable) => {
    expect(hasUsableCourse({ speedMps: 1.5, accuracyM: 20, courseDeg: 0, ...change })).toBe(usable);
  });
});
