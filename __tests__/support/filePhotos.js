import { copyFileSync, existsSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PHOTO_FILE = path.join(__dirname, '../../assets/images/logo.png');

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'gahnama-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export const createTemporaryDirectory = () => mkdtempSync(path.join(rootDirectory, 'test-'));

/** Implements Photos on real files in a temporary directory. A URI is an absolute file path. */
export function createFilePhotos() {
  let directory = createTemporaryDirectory();
  const resolvePath = (photoPath) => path.join(directory, photoPath);

  return {
    moveDirectory() {
      renameSync(directory, `${directory}-moved`);
      directory = `${directory}-moved`;
    },

    pickPhoto: async () => PHOTO_FILE,
    getPhotoUri: (photoPath) =>
      existsSync(resolvePath(photoPath)) ? resolvePath(photoPath) : null,
    deletePhoto: async (photoPath) => rmSync(resolvePath(photoPath), { force: true }),
    listPhotos: async () => readdirSync(directory),

    async importPhoto(sourceUri, baseName) {
      copyFileSync(sourceUri, resolvePath(`${baseName}.png`));
      return `${baseName}.png`;
    },
  };
}
