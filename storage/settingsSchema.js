import { FIRST_LUNAR_YEAR, LAST_LUNAR_YEAR, LUNAR_VARIANTS } from '../constants/calendars';
import { COMPASS_MODES, NORTH_REFS } from '../constants/compass';
import { MAX_ADJUSTMENT_MINUTES } from '../constants/limits';
import { MODE_NAMES } from '../constants/modes';
import { ALERT_LEAD_MINUTES } from '../constants/notifications';
import { ASR_FACTORS, ENTRY_NAMES, HIGH_LAT_METHODS, SCHOOL_NAMES } from '../constants/schools';
import { PALETTE_NAMES } from '../constants/themes';
import { monthSpan } from '../utils/calendar';
import { isKnownZone } from '../utils/zones';
import {
  createArrayValidator,
  createEnumValidator,
  createIntegerValidator,
  createMapValidator,
  createNullableValidator,
  createNumberValidator,
  createObjectValidator,
  isBoolean,
  isString,
} from './validators';

/** Larger than MAX_CORRECTION_DAYS, because a table update can move the uncorrected start. */
const MAX_STORED_CORRECTION_DAYS = 7;

const isValidLocation = createObjectValidator({
  kind: createEnumValidator(['city', 'gps', 'coordinates']),
  cityId: createNullableValidator(Number.isInteger),
  lat: createNumberValidator(-90, 90),
  lon: createNumberValidator(-180, 180),
  tz: (tz) => isString(tz) && isKnownZone(tz),
  nameFa: createNullableValidator(isString),
  nameEn: createNullableValidator(isString),
  isApproximate: isBoolean,
  updatedAt: Number.isFinite,
});

const hasCorrectionFields = createObjectValidator({
  year: createIntegerValidator(FIRST_LUNAR_YEAR, LAST_LUNAR_YEAR),
  month: createIntegerValidator(1, 12),
  firstDay: Number.isInteger,
});

function isValidCorrection(correction) {
  if (!hasCorrectionFields(correction)) return false;
  const shiftDays = correction.firstDay - monthSpan('shia', correction).firstDay;
  return Math.abs(shiftDays) <= MAX_STORED_CORRECTION_DAYS;
}

const isValidAdjustment = createIntegerValidator(-MAX_ADJUSTMENT_MINUTES, MAX_ADJUSTMENT_MINUTES);

export const SETTINGS_SCHEMA = {
  mode: { defaultValue: 'fa', isValid: createEnumValidator(MODE_NAMES) },
  palette: { defaultValue: 'dark', isValid: createEnumValidator(PALETTE_NAMES) },
  use24h: { defaultValue: true, isValid: isBoolean },

  lunarVariant: { defaultValue: 'shia', isValid: createEnumValidator(LUNAR_VARIANTS) },
  corrections: { defaultValue: [], isValid: createArrayValidator(isValidCorrection) },
  holidaysEnabled: { defaultValue: true, isValid: isBoolean },
  afghanMonthsEnabled: { defaultValue: false, isValid: isBoolean },

  location: { defaultValue: null, isValid: createNullableValidator(isValidLocation) },
  recentLocations: { defaultValue: [], isValid: createArrayValidator(isValidLocation) },
  school: { defaultValue: 'tehran', isValid: createEnumValidator(SCHOOL_NAMES) },
  asrFactor: { defaultValue: 1, isValid: createEnumValidator(ASR_FACTORS) },
  highLatMethod: { defaultValue: 'default', isValid: createEnumValidator(HIGH_LAT_METHODS) },
  adjustments: { defaultValue: {}, isValid: createMapValidator(ENTRY_NAMES, isValidAdjustment) },

  northRef: { defaultValue: 'true', isValid: createEnumValidator(NORTH_REFS) },
  compassMode: { defaultValue: 'magnetic', isValid: createEnumValidator(COMPASS_MODES) },

  notificationsEnabled: { defaultValue: true, isValid: isBoolean },
  // Maps an entry name to its lead time in minutes; a missing name has no alert.
  alerts: {
    defaultValue: {},
    isValid: createMapValidator(ENTRY_NAMES, createEnumValidator(ALERT_LEAD_MINUTES)),
  },
};
