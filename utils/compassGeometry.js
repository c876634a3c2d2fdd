import { normalizeBearing } from './angles';
import { sunInSky } from './astronomy';
import { isBrowsable } from './calendar';
import { kaabaDistanceKm, magneticField, qiblaBearing, whyNoQibla } from './geo';
import { wallClockAtOffset } from './zones';

/** Above this altitude, the sun's bearing cannot be judged by eye. */
const MAX_SUN_ALTITUDE_DEGREES = 80;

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

/** Returns `{ bearing, distanceKm }`, or null where no bearing is defined. */
function getQibla(position, reference) {
  if (whyNoQibla(position)) return null;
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
  return {
    ...reference,
    headingOffset: northRef === 'true' ? field.declination : 0,
    qibla: getQibla(position, reference),
    noQiblaReason: whyNoQibla(position),
    sunBearing: getSunBearing(position, time, reference),
  };
}
