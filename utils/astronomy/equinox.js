import { DAY } from '../../constants/time';
import { shortestTurn } from '../angles';
import { apparentSun } from './solarModel';

const TROPICAL_YEAR = 365.24237 * DAY;
const KNOWN_EQUINOX = { solarYear: 1379, time: Date.UTC(2000, 2, 20, 7, 35) };
/** The first guess is within half an hour, and each step divides the error by over 100. */
const REFINEMENTS = 3;

/** The instant, unrounded, at which the sun's apparent longitude is 0° and a solar year turns. */
export function vernalEquinox(solarYear) {
  if (!Number.isInteger(solarYear)) {
    throw new RangeError(`A solar year must be a whole number, not ${solarYear}`);
  }
  let time = KNOWN_EQUINOX.time + (solarYear - KNOWN_EQUINOX.solarYear) * TROPICAL_YEAR;
  for (let step = 0; step < REFINEMENTS; step += 1) {
    time += (shortestTurn(apparentSun(time).longitude, 0) / 360) * TROPICAL_YEAR;
  }
  return time;
}
