import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/themes';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';

export function Badge({ isHighlighted = false, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isHighlighted ? styles.highlighted : styles.outlined]}>
      <AppText
        variant={isHighlighted ? 'label' : 'caption'}
        color={isHighlighted ? 'onNext' : 'text'}
        isCentered
      >
        {children}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: { borderRadius: RADIUS.pill, maxWidth: '100%' },
  highlighted: {
    backgroundColor: colors.next,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  outlined: { borderWidth: 1, borderColor: colors.secondary, paddingHorizontal: SPACING.sm },
}));
