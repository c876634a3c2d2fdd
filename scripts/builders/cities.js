import { isPersian, searchKeyOf } from '../../utils/cities/searchKeys';
import { isKnownZone } from '../../utils/zones';
import { readTable } from './sourceTable';

const UNITS_PER_DEGREE = 1e4;
/** Most users look for an Iranian place: Abadan comes before Ibadan. */
const IRANIAN_WEIGHT = 20;

function readCountries() {
  const rows = readTable('countries.csv', ({ code, nameFa, nameEn }, check) => {
    check(nameFa && nameEn, 'both names are needed');
    return [code, [nameFa, nameEn]];
  });
  return Object.fromEntries(rows);
}

function readCities(countries) {
  const ids = new Set();
  return readTable('cities.csv', (row, check) => {
    check(/^\d+$/.test(row.id) && !ids.has(row.id), 'the id must be a number that is used once');
    check(row.nameFa && row.nameEn, 'both names are needed');
    check(countries[row.country], `countries.csv has no "${row.country}"`);
    check(row.lat && Math.abs(row.lat) <= 90, 'lat is from -90 to 90');
    check(row.lon && Math.abs(row.lon) <= 180, 'lon is from -180 to 180');
    check(isKnownZone(row.tz), `unknown time zone "${row.tz}"`);
    check(Number.isFinite(Number(row.elevationM)), 'elevationM is a number, or empty');
    check(Number(row.population) >= 0, 'population is a number, or empty');
    ids.add(row.id);
    return {
      ...row,
      aliases: row.aliases.split('|').filter(Boolean),
      province: [row.country, row.provinceFa, row.provinceEn].join('|'),
      prominence: Number(row.population) * (row.country === 'IR' ? IRANIAN_WEIGHT : 1),
    };
  });
}

/** One array per column: far smaller and quicker to load than an object per city. */
export function build() {
  const countries = readCountries();
  const cities = readCities(countries).sort((one, other) => other.prominence - one.prominence);
  const zones = [...new Set(cities.map((city) => city.tz))];
  const provinces = [...new Set(cities.map((city) => city.province))];
  const isLatin = (alias) => !isPersian(alias);
  return {
    unitsPerDegree: UNITS_PER_DEGREE,
    countries,
    zones,
    provinces,
    id: cities.map((city) => Number(city.id)),
    nameFa: cities.map((city) => city.nameFa),
    nameEn: cities.map((city) => city.nameEn),
    keyFa: cities.map((city) => searchKeyOf(city.nameFa, city.aliases.filter(isPersian))),
    keyEn: cities.map((city) => searchKeyOf(city.nameEn, city.aliases.filter(isLatin))),
    lat: cities.map((city) => Math.round(city.lat * UNITS_PER_DEGREE)),
    lon: cities.map((city) => Math.round(city.lon * UNITS_PER_DEGREE)),
    elevationM: cities.map((city) => Number(city.elevationM)),
    zone: cities.map((city) => zones.indexOf(city.tz)),
    province: cities.map((city) => provinces.indexOf(city.province)),
  };
}
