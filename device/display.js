import { Dimensions, PixelRatio } from 'react-native';

/** @type {import('./interfaces').Display} */
export const display = {
  getFontScale: () => PixelRatio.getFontScale(),

  addChangeListener(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
