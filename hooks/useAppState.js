import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useState, useSyncExternalStore } from 'react';
import { useDevice } from './useDevice';

export function useIsForeground() {
  const { appState } = useDevice();
  return useSyncExternalStore(appState.addChangeListener, appState.isForeground);
}

/** True while the calling screen has focus and the app is in the foreground. */
export function useIsScreenActive() {
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(() => navigation.isFocused());
  const isForeground = useIsForeground();

  useFocusEffect(
    useCallback(() => {
      setIsFocused(true);
      // Unlike useIsFocused, this lets the next screen paint before this one re-renders.
      return () => startTransition(() => setIsFocused(false));
    }, []),
  );

  return isFocused && isForeground;
}
