/** An in-memory KeyValueStore. `entries` is its backing Map. */
export function createMemoryStore(initialValuesByKey = {}) {
  const entries = new Map(Object.entries(initialValuesByKey));
  return {
    entries,
    listKeys: async () => [...entries.keys()],
    getValues: async (keys) => keys.map((key) => entries.get(key) ?? null),
    async setValue(key, value) {
      entries.set(key, value);
    },
    async removeValue(key) {
      entries.delete(key);
    },
  };
}
