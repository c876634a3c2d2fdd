import { DAY } from '../../constants/time';
import { toRadians, TURN } from '../angles';
import { SAMPLE_DAYS, sampleSun, SINE_UNIT } from './sunSampling';

const RADIANS_PER_SAMPLE = SAMPLE_DAYS * TURN;
const MEAN_TIME_PER_RADIAN = DAY / TURN;

let bundledSamples;

/** Returns a table that covers `sample` - 1 to `sample` + 2. */
function getSamplesAround(sample) {
  // Required here, because the app's first frame needs no prayer time.
  bundledSamples ??= require('../../assets/data/sunSamples.json');
  const index = sample - bundledSamples.first;
  const isBundled = index > 0 && index + 2 < bundledSamples.equationOfTime.length;
  return isBundled ? bundledSamples : sampleSun(sample - 1, sample + 2);
}

/** The parabola, in hour angle, that follows the cubic through four samples at one point. */
function parabolaAt(values, index, fraction, unit) {
  const before = values[index - 1];
  const here = values[index];
  const next = values[index + 1];
  const square = (before + next) / 2 - here;
  const cube = (values[index + 2] - before + 3 * (here - next)) / 6;
  const linear = next - here - square - cube;
  const bend = square + 3 * cube * fraction;
  return {
    value: (here + fraction * (linear + fraction * (square + fraction * cube))) * unit,
    slope: ((linear + fraction * (square + bend)) * unit) / RADIANS_PER_SAMPLE,
    bend: (bend * unit) / (RADIANS_PER_SAMPLE * RADIANS_PER_SAMPLE),
  };
}

/**
 * The sun's path over a place for a day either side of the transit nearest to `time`. It is a
 * function of the hour angle, in radians: 0 at that transit, 2π at the next.
 */
export function sunTrack(lat, lon, time) {
  const noonFraction = 0.5 - lon / 360;
  const meanNoon = Math.round(time / DAY - noonFraction) + noonFraction;
  const sample = Math.floor(meanNoon / SAMPLE_DAYS);
  const fraction = meanNoon / SAMPLE_DAYS - sample;
  const samples = getSamplesAround(sample);
  const index = sample - samples.first;

  const equation = parabolaAt(samples.equationOfTime, index, fraction, 1);
  // The equation of time drifts, so a sundial's hour is not quite a clock's.
  const pace = 1 / (1 + equation.slope / MEAN_TIME_PER_RADIAN);
  const lead = equation.value * pace;
  const atTransit = fraction - lead / (SAMPLE_DAYS * DAY);
  const latitude = toRadians(lat);
  return {
    sinLat: Math.sin(latitude),
    cosLat: Math.cos(latitude),
    sinDeclination: parabolaAt(samples.sinDeclination, index, atTransit, SINE_UNIT),
    time: {
      value: meanNoon * DAY - lead,
      slope: MEAN_TIME_PER_RADIAN * pace,
      bend: -equation.bend,
    },
  };
}
