import model from '../../assets/data/magneticModel.json';
import { DAY } from '../../constants/time';
import { toDegrees, toRadians } from '../angles';
import { clamp } from '../numbers';

const EQUATORIAL_RADIUS_KM = 6378.137;
const ECCENTRICITY_SQUARED = 0.00669437999014;
const MODEL_RADIUS_KM = 6371.2;
/** East has no meaning at a pole itself. */
const MAX_LATITUDE = 89.9999;

const VALID_YEARS = 5;
const EXTRAPOLATED_YEARS = 10;

export const MAGNETIC_MODEL_NAME = model.name;

export const isMagneticModelOutdated = (time) => time >= Date.UTC(model.epoch + VALID_YEARS, 0, 1);

function toGeocentric(latitude, altitudeKm) {
  const normal =
    EQUATORIAL_RADIUS_KM / Math.sqrt(1 - ECCENTRICITY_SQUARED * Math.sin(latitude) ** 2);
  const fromAxis = (normal + altitudeKm) * Math.cos(latitude);
  const fromEquator = (normal * (1 - ECCENTRICITY_SQUARED) + altitudeKm) * Math.sin(latitude);
  return { radius: Math.hypot(fromAxis, fromEquator), latitude: Math.atan2(fromEquator, fromAxis) };
}

/** Sums the spherical harmonics, with Schmidt's Legendre functions built up order by order. */
function geocentricField({ radius, latitude }, longitude, years) {
  const sine = Math.sin(latitude);
  const cosine = Math.cos(latitude);
  const field = { north: 0, east: 0, down: 0 };
  let sectoral = 1;

  for (let order = 0; order <= model.maxDegree; order += 1) {
    if (order > 0) sectoral *= cosine * (order > 1 ? Math.sqrt(1 - 1 / (2 * order)) : 1);
    const sinOrder = Math.sin(order * longitude);
    const cosOrder = Math.cos(order * longitude);
    let legendre = sectoral;
    let previous = 0;

    for (let degree = order; degree <= model.maxDegree; degree += 1) {
      const at = (degree * (degree + 1)) / 2 + order;
      const g = model.g[at] + years * model.gPerYear[at];
      const h = model.h[at] + years * model.hPerYear[at];
      const falloff = (MODEL_RADIUS_KM / radius) ** (degree + 2);
      const wave = falloff * (g * cosOrder + h * sinOrder);
      const lower = Math.sqrt(degree ** 2 - order ** 2) * previous;

      field.north += (wave * (degree * sine * legendre - lower)) / cosine;
      field.east += (falloff * order * (g * sinOrder - h * cosOrder) * legendre) / cosine;
      field.down -= wave * (degree + 1) * legendre;

      previous = legendre;
      legendre =
        ((2 * degree + 1) * sine * legendre - lower) / Math.sqrt((degree + 1) ** 2 - order ** 2);
    }
  }
  return field;
}

/**
 * The Earth's field by the World Magnetic Model, extrapolated for ten years from its epoch and
 * then held. Declination is east of true north and inclination downward, in degrees.
 */
export function magneticField({ lat, lon, altitudeM, time }) {
  const latitude = toRadians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE));
  const position = toGeocentric(latitude, (altitudeM ?? 0) / 1000);
  const sinceEpoch = (time - Date.UTC(model.epoch, 0, 1)) / (365.25 * DAY);
  const years = clamp(sinceEpoch, -EXTRAPOLATED_YEARS, EXTRAPOLATED_YEARS);
  const field = geocentricField(position, toRadians(lon), years);

  const tilt = position.latitude - latitude;
  const north = field.north * Math.cos(tilt) - field.down * Math.sin(tilt);
  const down = field.north * Math.sin(tilt) + field.down * Math.cos(tilt);
  const horizontal = Math.hypot(north, field.east);
  return {
    declination: toDegrees(Math.atan2(field.east, north)),
    inclination: toDegrees(Math.atan2(down, horizontal)),
    strengthMicrotesla: Math.hypot(horizontal, down) / 1000,
  };
}
