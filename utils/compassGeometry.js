import { normalizeBearing } from './angles';
import { sunInSky } from './astronomy';
import { isBrowsable } from './calendar';
import { kaabaDistanceKm, magneticField, qiblaBearing, whyNoQibla } from './geo';
import { wallClockAtOffset } from './zones';

/** Above this altitude, the sun's bearing cannot be judged by eye. */
const MAX_SUN_ALTITUDE_DEGREES = 80;
/** Near the Kaaba, a larger position error could change the bearing by more than 15°. */
const MAX_ACCURACY_TO_DISTANCE_RATIO = 0.25;

/** Without a position the declination is unknown, so only magnetic north is available. */
const UNKNOWN_POSITION_GEOMETRY = {
  northRef: 'magnetic',
  field: null,
  headingOffset: 0,
  qibla: null,
  noQiblaReason: null,
  sunBearing: null,
};

/** Converts a bearing from true north to the north reference of `geometry`. */
const convertBearing = (trueBearing, { northRef, field }) =>
  normalizeBearing(northRef === 'true' ? trueBearing : trueBearing - field.declination);

/** Returns a key under "compass.noQibla", or null if `position` has a reliable bearing. */
function getNoQiblaReason(position) {
  const maxAccuracyM = kaabaDistanceKm(position) * 1000 * MAX_ACCURACY_TO_DISTANCE_RATIO;
  return whyNoQibla(position) ?? (position.accuracyM > maxAccuracyM ? 'inaccurateFix' : null);
}

function getQibla(position, reference) {
  const bearing = convertBearing(qiblaBearing(position.lat, position.lon), reference);
  return { bearing, distanceKm: kaabaDistanceKm(position) };
}

function getSunBearing({ lat, lon }, time, reference) {
  if (!isBrowsable(wallClockAtOffset(0, time).day)) return null;
  const { altitude, bearing } = sunInSky({ lat, lon, time });
  const isUsable = altitude > 0 && altitude < MAX_SUN_ALTITUDE_DEGREES;
  return isUsable ? convertBearing(bearing, reference) : null;
}

/**
 * Returns what the dial shows at `position`, with bearings measured from `northRef`.
 * A magnetic heading plus `headingOffset` is in the same reference.
 */
export function getCompassGeometry(position, northRef, time) {
  if (position === null) return UNKNOWN_POSITION_GEOMETRY;
  const { lat, lon, altitude } = position;
  const field = magneticField({ lat, lon, altitudeM: altitude, time });
  const reference = { northRef, field };
  const noQiblaReason = getNoQiblaReason(position);
  return {
    ...reference,
    headingOffset: northRef === 'true' ? field.declination : 0,
    qibla: noQiblaReason ? null : getQibla(position, reference),
    noQiblaReason,
    sunBearing: getSunBearing(position, time, reference),
  };
}
