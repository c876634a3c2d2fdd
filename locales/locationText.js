import { MINUTE } from '../constants/time';

/** A more recent GPS location is shown without its age. */
const MIN_SHOWN_AGE_MINUTES = 5;

export const formatCoordinates = (locale, { lat, lon }) =>
  locale.joinList([locale.formatDegrees(lat, 2), locale.formatDegrees(lon, 2)]);

export function formatLocationName(locale, location) {
  const city = locale.getLocalizedField(location, 'name');
  if (location.kind === 'city') return city;
  return city ? locale.getText('location.near', { city }) : formatCoordinates(locale, location);
}

/** Notes that a GPS location is approximate or old; else an empty string. */
export function formatGpsQuality(locale, { kind, isApproximate, updatedAt }, now) {
  if (kind !== 'gps') return '';
  const ageMinutes = Math.floor((now - updatedAt) / MINUTE);
  return locale.joinList([
    isApproximate && locale.getText('location.approximate'),
    ageMinutes >= MIN_SHOWN_AGE_MINUTES &&
      locale.getText('location.updated', { age: locale.formatRelativeMinutes(-ageMinutes) }),
  ]);
}

/** Formats province and country. An untranslated province appears only to tell namesakes apart. */
export function formatCityRegion(locale, city, listedCities) {
  const hasNamesake = listedCities.some(
    (other) => other !== city && other.nameFa === city.nameFa && other.country === city.country,
  );
  const province = locale.getLocalizedField(city, 'province') || (hasNamesake && city.provinceEn);
  return locale.joinList([province, locale.getLocalizedField(city, 'country')]);
}
