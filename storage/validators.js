// Each `create…Validator` returns a predicate over a value parsed from JSON.

export const isBoolean = (value) => typeof value === 'boolean';
export const isString = (value) => typeof value === 'string';

const isObject = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

export const createEnumValidator = (allowedValues) => (value) => allowedValues.includes(value);

export const createNumberValidator = (min, max) => (value) =>
  Number.isFinite(value) && value >= min && value <= max;

export const createIntegerValidator = (min, max) => (value) =>
  Number.isInteger(value) && value >= min && value <= max;

export const createStringValidator = (minLength, maxLength) => (value) =>
  isString(value) && value.length >= minLength && value.length <= maxLength;

export const createPatternValidator = (pattern) => (value) =>
  isString(value) && pattern.test(value);

export const createNullableValidator = (isValid) => (value) => value === null || isValid(value);

export const createArrayValidator = (isValidItem) => (value) =>
  Array.isArray(value) && value.every(isValidItem);

export const createMapValidator = (allowedKeys, isValidValue) => (value) =>
  isObject(value) &&
  Object.entries(value).every(([key, item]) => allowedKeys.includes(key) && isValidValue(item));

export const createObjectValidator = (validatorsByField) => (value) =>
  isObject(value) &&
  Object.entries(validatorsByField).every(([field, isValid]) => isValid(value[field]));
