// The oracle: astronomia's untruncated VSOP87, full nutation and sidereal time.
import vsop87 from 'astronomia/data/vsop87Dearth';
import { deltaT } from 'astronomia/deltat';
import { Planet } from 'astronomia/planetposition';
import { apparent as apparentSiderealSeconds } from 'astronomia/sidereal';
import { apparentEquatorialVSOP87, apparentVSOP87 } from 'astronomia/solar';

const earth = new Planet(vsop87);
const RADIAN = Math.PI / 180;

const julianDay = (time) => time / 864e5 + 2440587.5;

function ephemerisDay(time) {
  const year = 1970 + time / (365.25 * 864e5);
  const seconds = year < 2023 ? deltaT(year) : 69.2 + 0.3 * Math.max(0, year - 2026);
  return julianDay(time + seconds * 1000);
}

/** Altitude, hour angle and declination, in degrees. */
export function fullSun(time, lat, lon) {
  const { ra, dec } = apparentEquatorialVSOP87(earth, ephemerisDay(time));
  const hourAngle = (apparentSiderealSeconds(julianDay(time)) / 240 + lon) * RADIAN - ra;
  const sinAltitude =
    Math.sin(lat * RADIAN) * Math.sin(dec) +
    Math.cos(lat * RADIAN) * Math.cos(dec) * Math.cos(hourAngle);
  return {
    altitude: Math.asin(sinAltitude) / RADIAN,
    hourAngle: Math.atan2(Math.sin(hourAngle), Math.cos(hourAngle)) / RADIAN,
    declination: dec / RADIAN,
  };
}

/** The instant near `guess` at which `miss` is zero, by Newton's method. */
export function rootNear(guess, miss) {
  let time = guess;
  for (let step = 0; step < 10; step += 1) {
    const here = miss(time);
    const change = (here / (miss(time + 1000) - here)) * 1000;
    time -= change;
    if (Math.abs(change) < 1000) return time;
  }
  throw new Error(`No root near ${new Date(guess).toISOString()}`);
}

export const fullEquinox = (solarYear) =>
  rootNear(Date.UTC(solarYear + 621, 2, 20), (time) =>
    Math.sin(apparentVSOP87(earth, ephemerisDay(time)).lon),
  );
