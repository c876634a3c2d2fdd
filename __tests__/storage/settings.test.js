import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { loadSettings, saveSettings } from '../../storage/settings';
import { createCityLocation, createStoredValues } from '../support/storedData';

const createStore = (settings) => createMemoryStore(createStoredValues({ settings }));

test('a setting is stored with the format version', async () => {
  const store = createMemoryStore();
  await saveSettings(store, { school: 'mwl' });
  expect([...store.entries]).toEqual([['setting/school', '{"version":1,"data":"mwl"}']]);
});

test('an invalid value is rejected with its key', async () => {
  await expect(saveSettings(createMemoryStore(), { asrFactor: 3 })).rejects.toThrow(
    'setting/asrFactor',
  );
});

test.each([
  ['malformed JSON', '{"version":1,'],
  ['JSON null', 'null'],
  ['an unknown value', '{"version":1,"data":"other"}'],
  ['a newer format', '{"version":2,"data":"mwl"}'],
])('a setting with %s falls back alone', async (_description, json) => {
  const store = createStore({ mode: 'en' });
  store.entries.set('setting/school', json);
  expect(await loadSettings(store)).toMatchObject({ mode: 'en', school: 'tehran' });
});

test.each([
  ['location', { ...createCityLocation('Shiraz'), tz: 'Mars/Olympus' }, null],
  ['corrections', [{ year: 1448, month: 9, firstDay: 0 }], []],
  ['adjustments', { dawn: 600 }, {}],
])('an out-of-range %s value falls back to its default', async (name, value, expectedValue) => {
  const settings = await loadSettings(createStore({ [name]: value }));
  expect(settings[name]).toEqual(expectedValue);
});

test('a read error on one key does not affect the others', async () => {
  const store = createStore({ mode: 'en', school: 'mwl' });
  const getValues = (keys) =>
    keys.includes('setting/school')
      ? Promise.reject(new Error('Row too big'))
      : store.getValues(keys);
  expect(await loadSettings({ getValues })).toMatchObject({ mode: 'en', school: 'tehran' });
});
