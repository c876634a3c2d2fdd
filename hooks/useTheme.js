import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  LARGE_FONT_SCALE,
  MAX_FONT_SCALE,
  NARROW_SCREEN_WIDTH,
  PALETTES,
  SPACING,
} from '../constants/themes';
import { useDevice } from './useDevice';
import { useSettings } from './useSettings';

const ThemeContext = createContext(null);

export function ThemeProvider({ children }) {
  const { display } = useDevice();
  const { palette } = useSettings();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const systemFontScale = useSyncExternalStore(display.addChangeListener, display.getFontScale);

  const theme = useMemo(
    () => ({
      colors: PALETTES[palette],
      isDark: palette === 'dark',
      fontScale: Math.min(systemFontScale, MAX_FONT_SCALE),
      isLargeText: systemFontScale > (isNarrow ? 1 : LARGE_FONT_SCALE),
      isNarrow,
      // The narrow gutter keeps each of the seven day cells at the minimum touch size.
      gutter: isNarrow ? SPACING.xs : SPACING.md,
    }),
    [palette, systemFontScale, isNarrow],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook for the style sheet `createStyles(theme)`, which is built once per theme. */
export function createStylesHook(createStyles) {
  const stylesByTheme = new WeakMap();

  function getStyles(theme) {
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(createStyles(theme)));
    return stylesByTheme.get(theme);
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
