import { memo } from 'react';
import { Platform, StyleSheet, Text } from 'react-native';
import { FONT_FAMILY, LINE_HEIGHT_RATIO, TEXT_VARIANTS } from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { createStylesHook } from '../../hooks/useTheme';

/**
 * The app's only Text. `variant` is a key of TEXT_VARIANTS and `color` a palette key.
 * With `isUserText`, the content determines the writing direction instead of the language.
 */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  isBold = false,
  isCentered = false,
  isUserText = false,
  style,
  ...props
}) {
  const { direction, mode } = useLocale();
  const variantStyles = useVariantStyles();
  const colorStyles = useColorStyles();
  return (
    <Text
      // The variant styles already apply the theme's font scale, which the layouts use too.
      allowFontScaling={false}
      accessibilityLanguage={mode}
      style={[
        variantStyles[variant],
        colorStyles[color],
        isBold ? styles.bold : styles.regular,
        isCentered ? styles.centered : startAlignStyles[direction],
        !isUserText && styles[direction],
        style,
      ]}
      {...props}
    />
  );
});

const mapValues = (object, mapValue) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));

const useVariantStyles = createStylesHook(({ fontScale }) =>
  mapValues(TEXT_VARIANTS, ({ fontSize, maxScale = Infinity }) => {
    const scaledSize = fontSize * Math.min(fontScale, maxScale);
    return { fontSize: scaledSize, lineHeight: Math.round(scaledSize * LINE_HEIGHT_RATIO) };
  }),
);

const useColorStyles = createStylesHook(({ colors }) => mapValues(colors, (color) => ({ color })));

const startAlignStyles = StyleSheet.create({
  ltr: { textAlign: 'left' },
  // On iOS and Android, "left" means the start edge.
  rtl: { textAlign: Platform.select({ native: 'left', default: 'right' }) },
});

const styles = StyleSheet.create({
  regular: { fontFamily: FONT_FAMILY.regular, flexShrink: 1 },
  bold: { fontFamily: FONT_FAMILY.bold, flexShrink: 1 },
  centered: { textAlign: 'center' },
  ltr: { writingDirection: 'ltr' },
  rtl: { writingDirection: 'rtl' },
});
