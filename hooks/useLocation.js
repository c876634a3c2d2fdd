import { DEFAULT_LOCATION } from '../constants/defaultLocation';
import { addRecentLocation } from '../utils/locations';
import { useSettings, useUpdateSettings } from './useSettings';

/** Returns the location for prayer times: the user's choice, or Tehran until there is one. */
export const useActiveLocation = () => useSettings().location ?? DEFAULT_LOCATION;

export function useLocationActions() {
  const { recentLocations } = useSettings();
  const updateSettings = useUpdateSettings();

  function saveRecentLocation(location) {
    // A GPS location is refreshed at each start, so an earlier one cannot be selected again.
    if (location.kind === 'gps') return;
    updateSettings({ recentLocations: addRecentLocation(recentLocations, location) });
  }

  function selectLocation(location) {
    updateSettings({ location });
    saveRecentLocation(location);
  }

  return { selectLocation, saveRecentLocation };
}
