/** Used until the user chooses a location. Copied from the city list, which is not loaded at start. */
export const DEFAULT_LOCATION = {
  kind: 'city',
  cityId: 112931,
  lat: 35.6944,
  lon: 51.4215,
  tz: 'Asia/Tehran',
  nameFa: 'تهران',
  nameEn: 'Tehran',
  isApproximate: false,
  updatedAt: 0,
};
