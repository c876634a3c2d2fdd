/** Caches `computeValue(key)` forever, so the set of keys must be small. */
export function memoize(computeValue) {
  const valuesByKey = new Map();
  return function getValue(key) {
    if (!valuesByKey.has(key)) valuesByKey.set(key, computeValue(key));
    return valuesByKey.get(key);
  };
}
