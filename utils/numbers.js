export const clamp = (value, lowest, highest) => Math.min(highest, Math.max(lowest, value));

/** The remainder with the divisor's sign, so that it wraps negative values too. */
export const modulo = (value, divisor) => ((value % divisor) + divisor) % divisor;

/** The whole numbers from `first` to `last`, both included. */
export const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

export const padToTwoDigits = (value) => String(value).padStart(2, '0');

export const roundToTenth = (value) => Math.round(value * 10) / 10;
