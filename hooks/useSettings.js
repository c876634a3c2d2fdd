import { createContext, useCallback, useContext, useState } from 'react';
import { saveSettings } from '../storage/settings';
import { useDevice } from './useDevice';
import { useSetBannerError } from './useErrorBanner';

const SettingsContext = createContext(null);
const UpdateSettingsContext = createContext(null);

export function SettingsProvider({ initialSettings, children }) {
  const { store } = useDevice();
  const setBannerError = useSetBannerError();
  const [settings, setSettings] = useState(initialSettings);

  const updateSettings = useCallback(
    (changes) => {
      setSettings((current) => ({ ...current, ...changes }));
      saveSettings(store, changes).catch(() => setBannerError('settingsSave'));
    },
    [store, setBannerError],
  );

  return (
    <UpdateSettingsContext value={updateSettings}>
      <SettingsContext value={settings}>{children}</SettingsContext>
    </UpdateSettingsContext>
  );
}

export const useSettings = () => useContext(SettingsContext);

/** Returns `updateSettings(changes)`, which applies the changes immediately and persists them. */
export const useUpdateSettings = () => useContext(UpdateSettingsContext);

/** Returns the `value` and `onChange` props that bind a control to the setting `name`. */
export function useSettingProps(name) {
  const updateSettings = useUpdateSettings();
  return { value: useSettings()[name], onChange: (value) => updateSettings({ [name]: value }) };
}
