import { readFileSync, renameSync } from 'node:fs';
import { Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { photos } from '../../device/photos';
import { createTemporaryDirectory, PHOTO_FILE } from '../support/filePhotos';

jest.mock('expo-file-system', () => jest.requireActual('../support/nodeFileSystem'));
jest.mock('expo-image-picker');

const hasSourceContent = (path) =>
  readFileSync(photos.getPhotoUri(path)).equals(readFileSync(PHOTO_FILE));

beforeEach(() => {
  Paths.document = createTemporaryDirectory();
});

test.each([
  [{ canceled: false, assets: [{ uri: 'file:///cache/a.heic' }] }, 'file:///cache/a.heic'],
  [{ canceled: true, assets: null }, null],
])('the picker result %j gives %s', async (result, expectedUri) => {
  launchImageLibraryAsync.mockResolvedValueOnce(result);
  expect(await photos.pickPhoto()).toBe(expectedUri);
});

test('an import returns a relative path with the original extension', async () => {
  expect(await photos.importPhoto(PHOTO_FILE, 'a')).toBe('a.png');
});

test('an import copies the content', async () => {
  expect(hasSourceContent(await photos.importPhoto(PHOTO_FILE, 'a'))).toBe(true);
});

test('an import of a missing source rejects', async () => {
  await expect(photos.importPhoto(`${PHOTO_FILE}.missing`, 'a')).rejects.toMatchObject({
    code: 'ENOENT',
  });
});

test('a path still resolves after the document directory moves', async () => {
  const path = await photos.importPhoto(PHOTO_FILE, 'a');
  renameSync(Paths.document, `${Paths.document}-moved`);
  Paths.document = `${Paths.document}-moved`;
  expect(hasSourceContent(path)).toBe(true);
});

test('a deletion removes only its own file', async () => {
  await photos.importPhoto(PHOTO_FILE, 'a');
  await photos.importPhoto(PHOTO_FILE, 'b');
  await photos.deletePhoto('a.png');
  expect(await photos.listPhotos()).toEqual(['b.png']);
});

describe('before any import', () => {
  test('the list is empty', async () => {
    expect(await photos.listPhotos()).toEqual([]);
  });

  test('a path has no URI', () => {
    expect(photos.getPhotoUri('a.png')).toBeNull();
  });

  test('a deletion succeeds', async () => {
    await expect(photos.deletePhoto('a.png')).resolves.toBeUndefined();
  });
});
