import { normalizeBearing, toDegrees, TURN } from '../angles';
import { sunTrack } from './sunTrack';

const { abs, acos, cos, sqrt, PI } = Math;

export const RISING = -1;
export const SETTING = 1;

/** Radians of hour angle: a seventh of a second. */
const TOLERANCE = 1e-5;
const MAX_REFINEMENTS = 6;

const valueAt = (parabola, hourAngle) =>
  parabola.value + hourAngle * (parabola.slope + hourAngle * parabola.bend);

function sinAltitudeAt(track, hourAngle) {
  const sine = valueAt(track.sinDeclination, hourAngle);
  return track.sinLat * sine + track.cosLat * sqrt(1 - sine * sine) * cos(hourAngle);
}

/** Slow but sure, for a sun that only grazes the altitude or misses it. */
function crossingByBisection(track, sinAltitude, side, transit) {
  let above = transit;
  let below = transit + side * PI;
  if (sinAltitudeAt(track, above) <= sinAltitude) return null;
  if (sinAltitudeAt(track, below) >= sinAltitude) return null;
  while (abs(above - below) > TOLERANCE) {
    const middle = (above + below) / 2;
    if (sinAltitudeAt(track, middle) > sinAltitude) above = middle;
    else below = middle;
  }
  return valueAt(track.time, (above + below) / 2);
}

/**
 * When the sun's centre passes an altitude, or null if it does not.
 * @param side RISING or SETTING
 * @param dayShift -1, 0 or 1: the day before the track's, its own, or the day after
 */
export function crossingTime(track, sinAltitude, side, dayShift) {
  const { sinLat, cosLat, sinDeclination } = track;
  const transit = dayShift * TURN;
  let hourAngle = transit + (side * PI) / 2;
  let lastChange = 0;
  // Solve as if the declination stood still, then again with the declination at that answer.
  for (let step = 0; step < MAX_REFINEMENTS; step += 1) {
    const sine = valueAt(sinDeclination, hourAngle);
    const cosine = (sinAltitude - sinLat * sine) / (cosLat * sqrt(1 - sine * sine));
    if (cosine <= -1 || cosine >= 1) break;
    const refined = transit + side * acos(cosine);
    const change = abs(refined - hourAngle);
    // Changes shrink by a steady ratio, so the error left is about change² / lastChange.
    if (change * change <= TOLERANCE * lastChange) return valueAt(track.time, refined);
    hourAngle = refined;
    lastChange = change;
  }
  return crossingByBisection(track, sinAltitude, side, transit);
}

/** When a shadow is `heights` longer than at noon; null if the sun is not up to cast one. */
export function shadowTime(track, heights) {
  const sine = track.sinDeclination.value;
  const cosine = sqrt(1 - sine * sine);
  const sinNoonAltitude = track.sinLat * sine + track.cosLat * cosine;
  if (sinNoonAltitude <= 0) return null;
  const shadow = abs(track.sinLat * cosine - track.cosLat * sine) / sinNoonAltitude + heights;
  return crossingTime(track, 1 / sqrt(1 + shadow * shadow), SETTING, 0);
}

/** The sun's true bearing and unrefracted altitude, in degrees. */
export function sunInSky({ lat, lon, time }) {
  const track = sunTrack(lat, lon, time);
  const hourAngle = (time - track.time.value) / track.time.slope;
  const tanDeclination = Math.tan(Math.asin(valueAt(track.sinDeclination, hourAngle)));
  const bearing = Math.atan2(
    -Math.sin(hourAngle),
    tanDeclination * track.cosLat - cos(hourAngle) * track.sinLat,
  );
  return {
    bearing: normalizeBearing(toDegrees(bearing)),
    altitude: toDegrees(Math.asin(sinAltitudeAt(track, hourAngle))),
  };
}
