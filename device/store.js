import AsyncStorage from '@react-native-async-storage/async-storage';

/** @type {import('./interfaces').KeyValueStore} */
export const store = {
  listKeys: () => AsyncStorage.getAllKeys(),

  async getValues(keys) {
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },

  setValue: (key, value) => AsyncStorage.setItem(key, value),
  removeValue: (key) => AsyncStorage.removeItem(key),
};
