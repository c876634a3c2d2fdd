import earth from 'astronomia/data/vsop87Dearth';
import { deltaT } from 'astronomia/deltat';
import { range } from '../../utils/numbers';

/** The calendars reach this far from the year 2000, in millennia. */
const REACH = 0.08;

const DELTA_T = {
  firstYear: 1924,
  lastTabulatedYear: 2023,
  // It has stayed level since the tabulated values end.
  latest: { year: 2026, seconds: 69.2 },
  assumedYearlyRise: 0.3,
};

/** Keeps the terms that can reach `smallest` (radians, or AU) within the calendars' range. */
const truncate = (series, smallest) =>
  Object.values(series)
    .map((waves, power) => waves.filter(([size]) => size * REACH ** power >= smallest).flat())
    .filter((waves) => waves.length > 0);

function yearlyDeltaT() {
  const { firstYear, lastTabulatedYear, latest, assumedYearlyRise } = DELTA_T;
  const known = [
    ...range(firstYear, lastTabulatedYear).map(deltaT),
    ...range(lastTabulatedYear + 1, latest.year).map(() => latest.seconds),
  ];
  const seconds = [...known, known.at(-1) + assumedYearlyRise];
  return { firstYear, seconds: seconds.map((value) => Number(value.toFixed(2))) };
}

export const build = () => ({
  longitude: truncate(earth.L, 5e-9),
  latitude: truncate(earth.B, 1e-7),
  distance: truncate(earth.R, 1e-5),
  deltaT: yearlyDeltaT(),
});
