import { TextInput } from 'react-native';
import {
  FONT_FAMILY,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TEXT_VARIANTS,
} from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

export function Input({ label, hasError = false, style, ...props }) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { direction } = useLocale();
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      cursorColor={colors.text}
      style={[
        styles.input,
        styles[direction],
        props.multiline && styles.multiline,
        hasError && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

export function NumberInput({ value, style, ...props }) {
  const styles = useStyles();
  const { localizeDigits } = useLocale();
  return (
    <Input
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      value={localizeDigits(value)}
      style={[styles.centered, style]}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors, fontScale }) => ({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.secondary,
    backgroundColor: colors.page,
    color: colors.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_VARIANTS.body.fontSize * fontScale,
  },
  // Unlike Text, TextInput does not mirror textAlign in a right-to-left layout.
  ltr: { textAlign: 'left' },
  rtl: { textAlign: 'right' },
  centered: { textAlign: 'center' },
  multiline: { minHeight: 96 * fontScale, verticalAlign: 'top' },
  invalid: { borderColor: colors.error },
}));
