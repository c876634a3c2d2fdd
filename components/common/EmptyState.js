import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/themes';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function EmptyState({ icon, title, hint }) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={44} color="secondary" />
      <AppText variant="subtitle" isBold isCentered>
        {title}
      </AppText>
      {hint && (
        <AppText variant="label" color="secondary" isCentered>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.xl },
});
