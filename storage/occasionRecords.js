import { BASES } from '../constants/calendars';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits';
import { OCCASION_KINDS, REMINDER_LEAD_DAYS } from '../constants/occasions';
import { readRecords, writeRecord } from './records';
import {
  createEnumValidator,
  createIntegerValidator,
  createNullableValidator,
  createObjectValidator,
  createPatternValidator,
  createStringValidator,
  isBoolean,
  isString,
} from './validators';

const KEY_PREFIX = 'occasion/';

const getOccasionKey = (id) => `${KEY_PREFIX}${id}`;

const isValidOccasion = createObjectValidator({
  id: isString,
  title: createStringValidator(1, MAX_TITLE_LENGTH),
  note: createStringValidator(0, MAX_NOTE_LENGTH),
  kind: createEnumValidator(OCCASION_KINDS),
  basis: createEnumValidator(BASES),
  month: createIntegerValidator(1, 12),
  day: createIntegerValidator(1, 31),
  originYear: createNullableValidator(Number.isInteger),
  photoPath: createNullableValidator(isString),
  remind: isBoolean,
  remindTime: createPatternValidator(/^([01]\d|2[0-3]):[0-5]\d$/),
  remindDaysBefore: createEnumValidator(REMINDER_LEAD_DAYS),
  notificationId: createNullableValidator(isString),
  createdAt: Number.isFinite,
  updatedAt: Number.isFinite,
});

/**
 * Rejects only if the store cannot list its keys.
 * @returns {Promise<{ occasions: object[], unreadableIds: string[] }>} occasions oldest first
 */
export async function readOccasions(store) {
  const keys = (await store.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const ids = keys.map((key) => key.slice(KEY_PREFIX.length));
  const records = await readRecords(
    store,
    keys,
    (data, index) => isValidOccasion(data) && data.id === ids[index],
  );
  return {
    occasions: records.filter(Boolean).sort((a, b) => a.createdAt - b.createdAt),
    unreadableIds: ids.filter((_, index) => records[index] === undefined),
  };
}

export const writeOccasion = (store, occasion) =>
  writeRecord(store, getOccasionKey(occasion.id), occasion, isValidOccasion);

export const removeOccasion = (store, id) => store.removeValue(getOccasionKey(id));
