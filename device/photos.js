import { Directory, File, Paths } from 'expo-file-system';
import { pickPhoto } from './photoPicker';

// Resolved on each call and never stored: iOS moves the document directory at each app update.
const getPhotoDirectory = () => new Directory(Paths.document, 'photos');
const getPhotoFile = (path) => new File(getPhotoDirectory(), path);

/** @type {import('./interfaces').Photos} */
export const photos = {
  pickPhoto,

  async importPhoto(sourceUri, baseName) {
    const source = new File(sourceUri);
    // The picker can return HEIC as well as JPEG and PNG, so the extension is preserved.
    const path = `${baseName}${source.extension}`;
    getPhotoDirectory().create({ idempotent: true });
    await source.copy(getPhotoFile(path));
    return path;
  },

  getPhotoUri(path) {
    const file = getPhotoFile(path);
    return file.exists ? file.uri : null;
  },

  async deletePhoto(path) {
    const file = getPhotoFile(path);
    if (file.exists) file.delete();
  },

  async listPhotos() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map((file) => file.name) : [];
  },
};
