const EASTERN_DIGITS = /[٠-٩۰-۹]/g;
const SPACES_AND_DIRECTION_MARKS = /[\s\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

// Both digit blocks begin at a multiple of 16.
export const toLatinDigits = (text) =>
  text.replace(EASTERN_DIGITS, (digit) => digit.charCodeAt(0) % 16);

const clean = (text) => toLatinDigits(text).replace(SPACES_AND_DIRECTION_MARKS, '');

export const isBlank = (text) => clean(text) === '';

/** Reads Persian, Arabic or Latin digits; null if the text is anything else. */
export function parseWholeNumber(text) {
  const digits = clean(text);
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

/** Reads a signed decimal with any separator that people use for it (35.7, 35,7, ۳۵٫۷, ۳۵/۷). */
export function parseDegrees(text) {
  const decimal = clean(text)
    .replace(/[٫,،/]/, '.')
    .replace(/[−–]/, '-')
    .replace('°', '');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(decimal) ? Number(decimal) : null;
}
