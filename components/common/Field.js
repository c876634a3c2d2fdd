import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/themes';
import { SECOND } from '../../constants/time';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../hooks/useLocale';
import { formatInputError } from '../../locales/inputErrorText';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Wraps a form control with its label and its InputError. */
export function Field({ label, error, children }) {
  const errorText = formatInputError(useLocale(), error);
  useAnnouncement(errorText, SECOND);
  return (
    <View style={styles.field}>
      {label && (
        <AppText variant="label" color="secondary">
          {label}
        </AppText>
      )}
      {children}
      {errorText && (
        <View style={styles.error} role="alert">
          <Icon name="alert-circle" size={16} color="error" />
          <AppText variant="label" color="error">
            {errorText}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
