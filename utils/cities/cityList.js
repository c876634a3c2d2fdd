import columns from '../../assets/data/cities.json';
import { distanceKm } from '../geo/qibla';
import { fold } from '../searchText';
import { isPersian, patternsOf } from './searchKeys';

const positionAt = (row) => ({
  lat: columns.lat[row] / columns.unitsPerDegree,
  lon: columns.lon[row] / columns.unitsPerDegree,
});

function cityAt(row) {
  const [country, provinceFa, provinceEn] = columns.provinces[columns.province[row]].split('|');
  const [countryFa, countryEn] = columns.countries[country];
  return {
    id: columns.id[row],
    nameFa: columns.nameFa[row],
    nameEn: columns.nameEn[row],
    country,
    countryFa,
    countryEn,
    provinceFa,
    provinceEn,
    ...positionAt(row),
    elevationM: columns.elevationM[row],
    tz: columns.zones[columns.zone[row]],
  };
}

/**
 * The cities that a Persian or English text names, best first: exact names, prefixes, later words,
 * then any part. The list is stored in order of prominence, which settles ties.
 */
export function searchCities(text, limit = Infinity) {
  const query = fold(text);
  if (!query) return [];
  const keys = isPersian(query) ? columns.keyFa : columns.keyEn;
  const patterns = patternsOf(query);
  const tiers = patterns.map(() => []);
  for (let row = 0; row < keys.length; row += 1) {
    const key = keys[row];
    if (!key.includes(query)) continue;
    let tier = 0;
    while (!key.includes(patterns[tier])) tier += 1;
    if (tiers[tier].length < limit) tiers[tier].push(row);
  }
  return tiers.flat().slice(0, limit).map(cityAt);
}

/** The cities within a distance, nearest first; if there are none, the nearest one alone. */
export function citiesAround(position, radiusKm) {
  const distances = columns.id.map((_, row) => distanceKm(position, positionAt(row)));
  const reach = Math.max(
    radiusKm,
    distances.reduce((least, distance) => Math.min(least, distance)),
  );
  const around = [];
  distances.forEach((distance, row) => {
    if (distance <= reach) around.push({ ...cityAt(row), distanceKm: distance });
  });
  return around.sort((one, other) => one.distanceKm - other.distanceKm);
}

export const prominentCities = (count) => Array.from({ length: count }, (_, row) => cityAt(row));
