import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/themes';
import { AppText } from './AppText';

export function SectionTitle({ children }) {
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="label"
      color="secondary"
      isBold
      style={styles.title}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs, marginHorizontal: SPACING.xs },
});
