import { store } from '../../device/store';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await store.setValue('a', '1');
  await store.setValue('b', '2');
});

test('values are returned in key order, with null for a missing key', async () => {
  expect(await store.getValues(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
});

test('a removed key is no longer listed', async () => {
  await store.removeValue('a');
  expect(await store.listKeys()).toEqual(['b']);
});
