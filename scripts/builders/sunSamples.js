import { SAMPLE_DAYS, sampleSun } from '../../utils/astronomy/sunSampling';
import { FIRST_DAY, LAST_DAY } from '../../utils/calendar';

/** Interpolation reads two samples on each side of a day. */
const MARGIN = 3;

export const build = () =>
  sampleSun(
    Math.floor(FIRST_DAY / SAMPLE_DAYS) - MARGIN,
    Math.ceil(LAST_DAY / SAMPLE_DAYS) + MARGIN,
  );
