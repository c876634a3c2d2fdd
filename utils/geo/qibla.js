import { normalizeBearing, toDegrees, toRadians } from '../angles';

const KAABA = { lat: 21.4225, lon: 39.8262 };
const EARTH_RADIUS_KM = 6371.0088;

const AT_KAABA_KM = 0.1;
/** A city's row is one point, and its people live on every side of it. */
const IN_MECCA_KM = 10;
const AT_ANTIPODE_KM = 50;

export function distanceKm(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export const kaabaDistanceKm = (place) => distanceKm(place, KAABA);

/** The initial great-circle bearing to the Kaaba, in degrees from true north. */
export function qiblaBearing(lat, lon) {
  const latitude = toRadians(lat);
  const eastward = toRadians(KAABA.lon - lon);
  const northward =
    Math.cos(latitude) * Math.tan(toRadians(KAABA.lat)) - Math.sin(latitude) * Math.cos(eastward);
  return normalizeBearing(toDegrees(Math.atan2(Math.sin(eastward), northward)));
}

/** @returns {'atKaaba' | 'inMecca' | 'atAntipode' | null} why no bearing holds for a place */
export function whyNoQibla(place) {
  const distance = kaabaDistanceKm(place);
  if (place.kind === 'city' && distance < IN_MECCA_KM) return 'inMecca';
  if (distance < AT_KAABA_KM) return 'atKaaba';
  return Math.PI * EARTH_RADIUS_KM - distance < AT_ANTIPODE_KM ? 'atAntipode' : null;
}
