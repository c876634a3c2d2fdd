import { AppState } from 'react-native';

/** @type {import('./interfaces').AppState} */
export const appState = {
  // iOS reports "inactive" while a permission prompt covers the app, which is still visible.
  isForeground: () => AppState.currentState !== 'background',

  addChangeListener(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
