import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useDevice } from './useDevice';

export function useIsForeground() {
  const { appState } = useDevice();
  return useSyncExternalStore(appState.addChangeListener, appState.isForeground);
}

/** True while the calling screen has focus and the app is in the foreground. */
export function useIsScreenActive() {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
