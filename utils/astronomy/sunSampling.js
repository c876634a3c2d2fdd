import { DAY } from '../../constants/time';
import { range } from '../numbers';
import { apparentSun } from './solarModel';

/** A cubic through samples this far apart stays within 0.1″ of the model. */
export const SAMPLE_DAYS = 4;
/** Sines are kept as whole multiples of this, which halves their size in the app. */
export const SINE_UNIT = 1e-7;

/** Samples the solar model. Sample n is at the start of day n × SAMPLE_DAYS. */
export function sampleSun(first, last) {
  const suns = range(first, last).map((sample) => apparentSun(sample * SAMPLE_DAYS * DAY));
  return {
    first,
    sinDeclination: suns.map((sun) => Math.round(sun.sinDeclination / SINE_UNIT)),
    equationOfTime: suns.map((sun) => Math.round(sun.equationOfTime)),
  };
}
