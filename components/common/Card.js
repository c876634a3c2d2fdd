import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/themes';
import { createStylesHook } from '../../hooks/useTheme';

/** With `isList`, the children are rows that supply their own vertical padding. */
export function Card({ isList = false, style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, isList ? styles.list : styles.padded, style]} {...props} />;
}

const useStyles = createStylesHook(({ colors, isNarrow }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: RADIUS.card,
    paddingHorizontal: isNarrow ? SPACING.md : SPACING.lg,
  },
  padded: { paddingVertical: SPACING.md, gap: SPACING.md },
  list: { paddingVertical: SPACING.xs },
}));
