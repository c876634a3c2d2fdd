export function formatLocationName(locale, location) {
  const city = locale.getLocalizedField(location, 'name');
  if (location.kind === 'city') return city;
  if (city) return locale.getText('location.near', { city });
  return locale.joinList(
    [location.lat, location.lon].map((value) => locale.formatDegrees(value, 2)),
  );
}

/** Formats province and country. An untranslated province appears only to tell namesakes apart. */
export function formatCityRegion(locale, city, listedCities) {
  const hasNamesake = listedCities.some(
    (other) => other !== city && other.nameFa === city.nameFa && other.country === city.country,
  );
  const province = locale.getLocalizedField(city, 'province') || (hasNamesake && city.provinceEn);
  return locale.joinList([province, locale.getLocalizedField(city, 'country')]);
}
