import { Pressable, StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale';

/** The base of every control: a Pressable with a role and pressed and disabled states. */
export function Touchable({ role = 'button', label, disabled = false, style, ...props }) {
  const { mode } = useLocale();
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityLanguage={mode}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
