import { MAX_COURSE_ACCURACY_M, MIN_COURSE_SPEED_MPS } from '../../constants/compass';
import { normalizeBearing, toDegrees, toRadians } from '../angles';
import { blend, cross, dot, magnitude } from './vectors';

/** The share of each new reading in the running average: it settles in about half a second. */
const SMOOTHING = 0.25;
/** Just beyond pitch and roll of 60° together. Further up, the phone's top points at the sky. */
const MIN_UPWARD_SHARE = Math.cos(toRadians(78));

const STRENGTH_TOLERANCE = 0.2;
const DIP_TOLERANCE_DEGREES = 12;
const EARTH_STRENGTH_MICROTESLA = { weakest: 20, strongest: 70 };

/**
 * Where the phone's top points, in degrees from magnetic north, however it is tilted.
 * Both vectors are in the phone's axes. Null if they fix no direction, as with a zero vector.
 */
export function headingFromSensors({ field, up }) {
  const east = cross(field, up);
  if (!(magnitude(east) > 0)) return null;
  const north = cross(up, east);
  return normalizeBearing(toDegrees(Math.atan2(east.y * magnitude(up), north.y)));
}

/** Averages the vectors and not the heading, which would jump between 359° and 0°. */
export const smoothReading = (average, reading) =>
  average
    ? {
        field: blend(average.field, reading.field, SMOOTHING),
        up: blend(average.up, reading.up, SMOOTHING),
      }
    : reading;

export const isHeldTooSteeply = ({ up }) => up.z < MIN_UPWARD_SHARE * magnitude(up);

/**
 * Whether something other than the Earth shapes the field. The sensors report no accuracy, so
 * strength and dip are compared with the model's; with no place, with the Earth's whole range.
 */
export function isDisturbed({ field, up }, expected) {
  const strength = magnitude(field);
  if (!expected) {
    const { weakest, strongest } = EARTH_STRENGTH_MICROTESLA;
    return strength < weakest || strength > strongest;
  }
  const dip = toDegrees(Math.atan2(-dot(field, up), magnitude(cross(field, up))));
  return (
    Math.abs(strength / expected.strengthMicrotesla - 1) > STRENGTH_TOLERANCE ||
    Math.abs(dip - expected.inclination) > DIP_TOLERANCE_DEGREES
  );
}

export const hasUsableCourse = ({ courseDeg, speedMps, accuracyM }) =>
  courseDeg !== null &&
  accuracyM !== null &&
  speedMps >= MIN_COURSE_SPEED_MPS &&
  accuracyM <= MAX_COURSE_ACCURACY_M;
