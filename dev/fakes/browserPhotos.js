import { pickPhoto } from '../../device/photoPicker';

const openCache = () => caches.open('photos');

/** Implements Photos on the browser's Cache API. `getPhotoUri` needs `loadPhotos` to finish first. */
export function createBrowserPhotos() {
  const objectUrlsByPath = new Map();

  return {
    async loadPhotos() {
      const cache = await openCache();
      for (const request of await cache.keys()) {
        const response = await cache.match(request);
        const path = new URL(request.url).pathname.slice(1);
        objectUrlsByPath.set(path, URL.createObjectURL(await response.blob()));
      }
    },

    pickPhoto,
    getPhotoUri: (path) => objectUrlsByPath.get(path) ?? null,
    listPhotos: async () => [...objectUrlsByPath.keys()],

    async importPhoto(sourceUri, baseName) {
      const response = await fetch(sourceUri);
      const blob = await response.blob();
      const cache = await openCache();
      await cache.put(`/${baseName}`, new Response(blob));
      objectUrlsByPath.set(baseName, URL.createObjectURL(blob));
      return baseName;
    },

    async deletePhoto(path) {
      const cache = await openCache();
      await cache.delete(`/${path}`);
      objectUrlsByPath.delete(path);
    },
  };
}
