import { memoize } from '../utils/memoize';

const PERSIAN_DIGITS = [...'۰۱۲۳۴۵۶۷۸۹'];
const SEPARATORS = { fa: { decimal: '٫', group: '٬' }, en: { decimal: '.', group: ',' } };
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

const replaceDigits = (value) => String(value).replace(/\d/g, (digit) => PERSIAN_DIGITS[digit]);
/** Cached, because a month grid formats the same days and years about 250 times. */
const formatPersianInteger = memoize(replaceDigits);

const convertToPersianDigits = (value) =>
  Number.isInteger(value) ? formatPersianInteger(value) : replaceDigits(value);

export function createNumberFormats(mode) {
  const isPersian = mode === 'fa';

  const localizeDigits = isPersian ? convertToPersianDigits : String;

  /** Without bidi isolates, right-to-left text reorders the signs in "03:12*" and "−33.9°". */
  const isolateLtr = (text) => (isPersian ? `\u2066${text}\u2069` : text);

  function formatDecimal(value, fractionDigits, suffix = '') {
    const digits = Math.abs(value).toFixed(fractionDigits);
    const sign = value < 0 && Number(digits) !== 0 ? '−' : '';
    const number = localizeDigits(digits).replace('.', SEPARATORS[mode].decimal);
    return isolateLtr(`${sign}${number}${suffix}`);
  }

  function formatSignedInteger(value) {
    if (value === 0) return localizeDigits(0);
    return isolateLtr(`${value < 0 ? '−' : '+'}${localizeDigits(Math.abs(value))}`);
  }

  function formatKilometres(value) {
    if (value < 10) return formatDecimal(value, 1);
    return localizeDigits(value.toFixed(0).replace(THOUSANDS_BOUNDARY, SEPARATORS[mode].group));
  }

  return {
    localizeDigits,
    isolateLtr,
    formatDecimal,
    formatSignedInteger,
    formatDegrees: (value, fractionDigits = 0) => formatDecimal(value, fractionDigits, '°'),
    formatKilometres,
  };
}
