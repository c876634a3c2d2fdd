import { I18n } from 'i18n-js';
import { MODES } from '../constants/modes';
import { memoize } from '../utils/memoize';
import { createDateFormats } from './dateFormats';
import en from './en.json';
import fa from './fa.json';
import { createNumberFormats } from './numberFormats';
import { createTimeFormats } from './timeFormats';

const TRANSLATIONS = { en, fa };
const i18n = new I18n();
// Assigned, because the constructor would deep-copy both languages at start.
i18n.translations = TRANSLATIONS;

/** Returns the part of a locale that depends on `mode` alone. */
const getBaseLocale = memoize((mode) => {
  const { common, names } = TRANSLATIONS[mode];
  const numberFormats = createNumberFormats(mode);
  const translateKey = (key, params) =>
    numberFormats.localizeDigits(i18n.t(key, { ...params, locale: mode }));
  const getConstantText = memoize(translateKey);
  return {
    mode,
    ...MODES[mode],
    ...numberFormats,
    names,
    /** `params` must not contain user text: its digits and "%{…}" sequences would be rewritten. */
    getText: (key, params) => (params ? translateKey(key, params) : getConstantText(key)),
    /** Reads the field of the current language, such as `nameFa` for "name". */
    getLocalizedField: (record, field) => record[mode === 'fa' ? `${field}Fa` : `${field}En`],
    /** Skips empty items. */
    joinList: (items) => items.filter(Boolean).join(common.listSeparator),
  };
});

/** Creates the translator and the formatters for the given display settings. */
export function createLocale({ mode, use24h, afghanMonthsEnabled, lunarVariant, corrections }) {
  const base = getBaseLocale(mode);
  return {
    ...base,
    ...createDateFormats(base, { afghanMonthsEnabled, lunarVariant, corrections }),
    ...createTimeFormats(base, use24h),
  };
}
