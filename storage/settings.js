import { readRecords, writeRecord } from './records';
import { SETTINGS_SCHEMA } from './settingsSchema';

const SETTING_NAMES = Object.keys(SETTINGS_SCHEMA);

const getSettingKey = (name) => `setting/${name}`;

export const DEFAULT_SETTINGS = Object.fromEntries(
  SETTING_NAMES.map((name) => [name, SETTINGS_SCHEMA[name].defaultValue]),
);

/** Never rejects: each setting has its own record, and an unreadable one takes its default. */
export async function loadSettings(store) {
  const values = await readRecords(store, SETTING_NAMES.map(getSettingKey), (value, index) =>
    SETTINGS_SCHEMA[SETTING_NAMES[index]].isValid(value),
  );
  return Object.fromEntries(
    SETTING_NAMES.map((name, index) => [name, values[index] ?? DEFAULT_SETTINGS[name]]),
  );
}

/** @param {object} changes new values by setting name */
export async function saveSettings(store, changes) {
  await Promise.all(
    Object.entries(changes).map(([name, value]) =>
      writeRecord(store, getSettingKey(name), value, SETTINGS_SCHEMA[name].isValid),
    ),
  );
}
