import { MAX_RECENT_LOCATIONS } from '../constants/limits';
import { isBlank, parseDegrees } from './typedNumbers';

/**
 * A stored location holds its own coordinates, names and zone, so it needs no city lookup.
 * @typedef {object} Location
 * @property {'city' | 'gps' | 'coordinates'} kind
 * @property {number | null} cityId
 * @property {number} lat
 * @property {number} lon
 * @property {string} tz IANA zone name
 * @property {string | null} nameFa the city's name; for other kinds, that of a city within 30 km
 * @property {string | null} nameEn
 * @property {boolean} isApproximate true if the OS withheld the precise position
 * @property {number} updatedAt Unix milliseconds
 */

/** @returns {Location} */
export const createLocation = (kind, source, updatedAt) => ({
  kind,
  cityId: kind === 'city' ? source.id : null,
  lat: source.lat,
  lon: source.lon,
  tz: source.tz,
  nameFa: source.nameFa,
  nameEn: source.nameEn,
  isApproximate: source.isApproximate ?? false,
  updatedAt,
});

export const getLocationKey = ({ lat, lon }) => `${lat},${lon}`;

export function addRecentLocation(recentLocations, location) {
  const key = getLocationKey(location);
  const otherLocations = recentLocations.filter((recent) => getLocationKey(recent) !== key);
  return [location, ...otherLocations].slice(0, MAX_RECENT_LOCATIONS);
}

/**
 * Parses a latitude or longitude. `hemisphereSign` is 1 or -1; a typed minus sign overrides it.
 * @returns {{ degrees?: number, error?: import('./dateInput').InputError }}
 */
export function parseCoordinate(text, hemisphereSign, maxDegrees) {
  if (isBlank(text)) return { error: { code: 'required' } };
  const degrees = parseDegrees(text);
  if (degrees === null) return { error: { code: 'notDecimal' } };
  if (Math.abs(degrees) > maxDegrees) {
    return { error: { code: 'outOfRange', min: 0, max: maxDegrees } };
  }
  return { degrees: degrees > 0 ? degrees * hemisphereSign : degrees };
}

/** Creates the location of a bare position, with the zone and name of the cities around it. */
export async function resolveLocation(kind, position, deviceTimeZone, now) {
  const { surroundingsOf } = await import('./cities');
  const surroundings = surroundingsOf(position, deviceTimeZone, now);
  return createLocation(kind, { ...position, ...surroundings }, now);
}
