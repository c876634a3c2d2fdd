/**
 * Angles are degrees of the sun's centre below the horizon. With no maghrib angle, maghrib is
 * sunset. Makkah's isha is a delay after sunset; its angle serves only the high-latitude fallback.
 */
export const SCHOOLS = {
  tehran: { isShia: true, dawn: 17.7, maghrib: 4.5, isha: 14 },
  shia: { isShia: true, dawn: 16, maghrib: 4, isha: 14 },
  mwl: { dawn: 18, isha: 17 },
  isna: { dawn: 15, isha: 15 },
  egypt: { dawn: 19.5, isha: 17.5 },
  makkah: { dawn: 18.5, isha: 18, ishaDelayMinutes: { usual: 90, ramadan: 120 } },
  karachi: { dawn: 18, isha: 18 },
};
export const SCHOOL_NAMES = Object.keys(SCHOOLS);

/** Refraction plus the sun's radius. */
export const HORIZON_ANGLE = 0.833;

export const ENTRY_NAMES = [
  'dawn',
  'sunrise',
  'noon',
  'afternoon',
  'sunset',
  'maghrib',
  'isha',
  'midnight',
];

export const ASR_FACTORS = [1, 2];
export const HIGH_LAT_METHODS = ['default', 'angle'];
