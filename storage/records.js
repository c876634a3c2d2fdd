/** Increment together with a migration in `decodeRecord`; docs/storage.md describes the format. */
const FORMAT_VERSION = 1;

/** Returns undefined if `json` is missing, malformed, invalid or of another format version. */
function decodeRecord(json, isValid) {
  try {
    const { version, data } = JSON.parse(json);
    return version === FORMAT_VERSION && isValid(data) ? data : undefined;
  } catch {
    return undefined;
  }
}

async function readValues(store, keys) {
  try {
    return await store.getValues(keys);
  } catch {
    if (keys.length <= 1) return [null];
    // One unreadable row fails the whole batch, so isolate it with a read per key.
    const valuesPerKey = await Promise.all(keys.map((key) => readValues(store, [key])));
    return valuesPerKey.flat();
  }
}

/**
 * Returns the data of each key, in order; undefined where a record is missing or unreadable.
 * @param {(data: unknown, keyIndex: number) => boolean} isValid
 */
export async function readRecords(store, keys, isValid) {
  if (keys.length === 0) return [];
  const values = await readValues(store, keys);
  return values.map((json, index) => decodeRecord(json, (data) => isValid(data, index)));
}

/** Rejects invalid `data`, which would otherwise be written and then be unreadable. */
export async function writeRecord(store, key, data, isValid) {
  if (!isValid(data)) {
    throw new TypeError(`Invalid data for key "${key}": ${JSON.stringify(data)}`);
  }
  await store.setValue(key, JSON.stringify({ version: FORMAT_VERSION, data }));
}
