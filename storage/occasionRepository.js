import { MAX_OCCASIONS } from '../constants/limits';
import { OCCASION_NOTIFICATION_PREFIX } from '../constants/notifications';
import { createObservable } from '../utils/observable';
import { createTaskQueue } from '../utils/taskQueue';
import { readOccasions, removeOccasion, writeOccasion } from './occasionRecords';

export class OccasionLimitError extends Error {}
export class PhotoCopyError extends Error {}

/**
 * Keeps occasion records and photo files consistent. A photo is copied before the record that
 * references it is written, and deleted only after that reference is gone. An interrupted
 * operation can therefore leave an orphan file, which the next load removes, but loses no data.
 * @param {import('../device/interfaces').Device} device
 */
export function createOccasionRepository({ store, photos, clock, system }) {
  /** `status` is "loading", "loaded", or "failed" if the store could not list its keys. */
  const state = createObservable({ status: 'loading', occasions: [], unreadableIds: [] });
  const enqueueTask = createTaskQueue();

  const updateState = (changes) => state.setValue({ ...state.getValue(), ...changes });
  const findOccasion = (id) => state.getValue().occasions.find((occasion) => occasion.id === id);

  /** Resolves to false if the file could not be deleted. */
  const tryDeletePhoto = (photoPath) =>
    photos.deletePhoto(photoPath).then(
      () => true,
      () => false,
    );

  async function deleteOrphanPhotos(occasions) {
    const referencedPaths = new Set(occasions.map(({ photoPath }) => photoPath));
    const storedPaths = await photos.listPhotos().catch(() => []);
    await Promise.all(storedPaths.filter((path) => !referencedPaths.has(path)).map(tryDeletePhoto));
  }

  async function loadOccasions() {
    const result = await readOccasions(store).catch(() => null);
    if (result === null) {
      updateState({ status: 'failed' });
      return;
    }
    updateState({ status: 'loaded', ...result });
    // An unreadable record may reference any file.
    if (result.unreadableIds.length === 0) await deleteOrphanPhotos(result.occasions);
  }

  function assertBelowLimit() {
    const { occasions, unreadableIds } = state.getValue();
    const recordCount = occasions.length + unreadableIds.length;
    if (recordCount >= MAX_OCCASIONS) {
      throw new OccasionLimitError(`recordCount ${recordCount} is at the limit ${MAX_OCCASIONS}`);
    }
  }

  async function importPhoto(sourceUri) {
    try {
      return await photos.importPhoto(sourceUri, system.createUuid());
    } catch (cause) {
      throw new PhotoCopyError(`Failed to copy sourceUri "${sourceUri}"`, { cause });
    }
  }

  async function saveOccasion(id, fields, pickedPhotoUri) {
    const previous = findOccasion(id);
    if (!previous) assertBelowLimit();

    const now = clock.getTime();
    const occasion = {
      id,
      ...fields,
      photoPath: pickedPhotoUri ? await importPhoto(pickedPhotoUri) : fields.photoPath,
      // The common prefix of this occasion's notification ids.
      notificationId: fields.remind ? `${OCCASION_NOTIFICATION_PREFIX}${id}` : null,
      createdAt: previous?.createdAt ?? now,
      updatedAt: now,
    };
    await writeOccasion(store, occasion);

    const { occasions } = state.getValue();
    updateState({
      occasions: previous
        ? occasions.map((item) => (item.id === id ? occasion : item))
        : [...occasions, occasion],
    });

    const isPhotoReplaced =
      Boolean(previous?.photoPath) && previous.photoPath !== occasion.photoPath;
    return { hasOrphanPhoto: isPhotoReplaced && !(await tryDeletePhoto(previous.photoPath)) };
  }

  async function deleteOccasion(id) {
    const photoPath = findOccasion(id)?.photoPath;
    await removeOccasion(store, id);
    updateState({ occasions: state.getValue().occasions.filter((item) => item.id !== id) });
    return { hasOrphanPhoto: Boolean(photoPath) && !(await tryDeletePhoto(photoPath)) };
  }

  return {
    state,
    loadOccasions: () => enqueueTask(loadOccasions),
    saveOccasion: (id, fields, pickedPhotoUri) =>
      enqueueTask(() => saveOccasion(id, fields, pickedPhotoUri)),
    deleteOccasion: (id) => enqueueTask(() => deleteOccasion(id)),
  };
}
