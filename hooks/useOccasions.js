import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { createOccasionRepository } from '../storage/occasionRepository';
import { createDateIndex, findOccasionsOnDay } from '../utils/occasions';
import { useDevice } from './useDevice';
import { useSetBannerError } from './useErrorBanner';
import { useSettings } from './useSettings';

const RepositoryContext = createContext(null);
const DateIndexContext = createContext(null);

export function OccasionsProvider({ children }) {
  const device = useDevice();
  const repository = useMemo(() => createOccasionRepository(device), [device]);
  const { occasions } = useSyncExternalStore(
    repository.state.addListener,
    repository.state.getValue,
  );
  const dateIndex = useMemo(() => createDateIndex(occasions), [occasions]);

  useEffect(() => {
    repository.loadOccasions();
  }, [repository]);

  return (
    <RepositoryContext value={repository}>
      <DateIndexContext value={dateIndex}>{children}</DateIndexContext>
    </RepositoryContext>
  );
}

/** @returns {{ status: string, occasions: object[], unreadableIds: string[] }} */
export function useOccasionState() {
  const { state } = useContext(RepositoryContext);
  return useSyncExternalStore(state.addListener, state.getValue);
}

export const useOccasion = (id) => useOccasionState().occasions.find((item) => item.id === id);

/** Returns `findOccasions(day)`. */
export function useFindOccasions() {
  const dateIndex = useContext(DateIndexContext);
  const { lunarVariant, corrections } = useSettings();
  return useCallback(
    (day) => findOccasionsOnDay(dateIndex, day, lunarVariant, corrections),
    [dateIndex, lunarVariant, corrections],
  );
}

/** `saveOccasion` and `deleteOccasion` reject if the record was not changed. */
export function useOccasionActions() {
  const repository = useContext(RepositoryContext);
  const setBannerError = useSetBannerError();

  function reportOrphanPhoto({ hasOrphanPhoto }) {
    if (hasOrphanPhoto) setBannerError('orphanPhoto');
  }

  return {
    loadOccasions: repository.loadOccasions,
    saveOccasion: (id, fields, pickedPhotoUri) =>
      repository.saveOccasion(id, fields, pickedPhotoUri).then(reportOrphanPhoto),
    deleteOccasion: (id) => repository.deleteOccasion(id).then(reportOrphanPhoto),
  };
}
