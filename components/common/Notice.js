import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/themes';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';

/** A message with optional action buttons as children. With `isAlert`, it is announced. */
export function Notice({ title, message, isAlert = false, isCompact = false, testID, children }) {
  const styles = useStyles();
  useAnnouncement(isAlert ? (title ?? message) : null);
  return (
    <View style={styles.notice} role={isAlert ? 'alert' : undefined} testID={testID}>
      {title && <AppText isBold>{title}</AppText>}
      <AppText variant={isCompact ? 'compact' : 'label'}>{message}</AppText>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    backgroundColor: colors.notice,
    borderRadius: RADIUS.row,
    borderStartWidth: 4,
    borderStartColor: colors.next,
    padding: SPACING.md,
    gap: SPACING.sm,
  },
}));
