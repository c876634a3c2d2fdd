import { StyleSheet } from 'react-native';
import { Button } from './Button';

/** Shows a current value and opens a picker for it. */
export function DropdownButton({ label, valueText, style, ...props }) {
  return (
    <Button
      title={valueText}
      label={`${label}: ${valueText}`}
      icon="chevron-down"
      style={[styles.trailingIcon, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  trailingIcon: { flexDirection: 'row-reverse' },
});
