import terms from '../../assets/data/solarTerms.json';
import { DAY, SECOND } from '../../constants/time';
import { shortestTurn, toDegrees, toRadians } from '../angles';
import { clamp } from '../numbers';

const J2000 = Date.UTC(2000, 0, 1, 12);
const CENTURY = 36525 * DAY;
const ARCSECOND = toRadians(1 / 3600);
const ABERRATION_AT_1_AU = -20.4898 * ARCSECOND;
const VSOP_TO_FK5 = -0.09033 * ARCSECOND;

/** IAU 1980 terms over 0.01″: phase °, rate °/century, longitude ″, obliquity ″. */
const NUTATION_TERMS = [
  [125.04452, -1934.136261, -17.1996, 9.2025],
  [200.93214, 72001.539594, -1.3187, 0.5736],
  [76.63286, 962535.762554, -0.2274, 0.0977],
  [250.08904, -3868.272522, 0.2062, -0.0895],
  [357.52772, 35999.05034, 0.1426, 0.0054],
  [134.96298, 477198.867398, 0.0712, -0.0007],
  [198.45986, 108000.589934, -0.0517, 0.0224],
  [311.58834, 964469.898815, -0.0386, 0.02],
  [211.59584, 1439734.629952, -0.0301, 0.0129],
  [203.40442, 36002.489254, 0.0217, -0.0095],
  [259.26226, -413335.355562, -0.0158, 0],
  [75.88762, 73935.675855, 0.0129, -0.007],
  [301.66988, 485336.895156, 0.0123, -0.0053],
];

/** How far uniform time is ahead of the Earth's rotation. The table's last step carries on. */
function deltaT(time) {
  const { firstYear, seconds } = terms.deltaT;
  const years = 2000 + ((time - J2000) / CENTURY) * 100 - firstYear;
  const index = clamp(Math.floor(years), 0, seconds.length - 2);
  return (seconds[index] + (years - index) * (seconds[index + 1] - seconds[index])) * SECOND;
}

/** A VSOP87 series: for each power of time, a flat list of amplitude, phase and frequency. */
function sumSeries(series, millennia) {
  return series.reduceRight((higherPowers, waves) => {
    let sum = higherPowers * millennia;
    for (let at = 0; at < waves.length; at += 3) {
      sum += waves[at] * Math.cos(waves[at + 1] + waves[at + 2] * millennia);
    }
    return sum;
  }, 0);
}

function nutationAt(centuries) {
  const nutation = { longitude: 0, obliquity: 0 };
  for (const [phase, rate, longitude, obliquity] of NUTATION_TERMS) {
    const angle = toRadians(phase + rate * centuries);
    nutation.longitude += longitude * ARCSECOND * Math.sin(angle);
    nutation.obliquity += obliquity * ARCSECOND * Math.cos(angle);
  }
  return nutation;
}

/** The right ascension, in degrees, of the mean sun that defines Universal Time. */
function meanSunRightAscension(time) {
  const centuries = (time - J2000) / CENTURY;
  return 280.46061837 + centuries * (36000.770053608 + centuries * 0.000387933);
}

/**
 * The sun as seen from the Earth's centre: the one model behind the new year and the prayer times.
 * @returns the ecliptic longitude in degrees, the sine of the declination, and the equation of
 * time (sundial minus clock) in milliseconds
 */
export function apparentSun(time) {
  const centuries = (time + deltaT(time) - J2000) / CENTURY;
  const millennia = centuries / 10;
  const nutation = nutationAt(centuries);
  const obliquity = (84381.448 - 46.815 * centuries) * ARCSECOND + nutation.obliquity;
  const latitude = -sumSeries(terms.latitude, millennia);
  const longitude =
    sumSeries(terms.longitude, millennia) +
    Math.PI +
    VSOP_TO_FK5 +
    nutation.longitude +
    ABERRATION_AT_1_AU / sumSeries(terms.distance, millennia);

  const rightAscension = Math.atan2(
    Math.sin(longitude) * Math.cos(obliquity) - Math.tan(latitude) * Math.sin(obliquity),
    Math.cos(longitude),
  );
  const fromMeanEquinox = toDegrees(rightAscension - nutation.longitude * Math.cos(obliquity));
  return {
    longitude: toDegrees(longitude),
    sinDeclination:
      Math.sin(latitude) * Math.cos(obliquity) +
      Math.cos(latitude) * Math.sin(obliquity) * Math.sin(longitude),
    equationOfTime: (shortestTurn(fromMeanEquinox, meanSunRightAscension(time)) / 360) * DAY,
  };
}
