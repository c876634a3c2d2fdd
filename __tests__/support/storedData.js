import { cityNamed } from './tables';

const encodeRecord = (data) => JSON.stringify({ version: 1, data });

/** Returns store contents by key, written without the app's own encoder. */
export const createStoredValues = ({ settings = {}, occasions = [] }) =>
  Object.fromEntries([
    ...Object.entries(settings).map(([name, value]) => [`setting/${name}`, encodeRecord(value)]),
    ...occasions.map((occasion) => [`occasion/${occasion.id}`, encodeRecord(occasion)]),
  ]);

export function createCityLocation(cityName) {
  const { id, lat, lon, tz, nameFa, nameEn } = cityNamed(cityName);
  return {
    kind: 'city',
    cityId: id,
    lat,
    lon,
    tz,
    nameFa,
    nameEn,
    isApproximate: false,
    updatedAt: 0,
  };
}
