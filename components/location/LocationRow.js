import { RADIUS, SPACING } from '../../constants/themes';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Touchable } from '../common';

export function LocationRow({ name, detail, ...props }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.row} {...props}>
      <AppText isBold>{name}</AppText>
      <AppText variant="caption" color="secondary">
        {detail}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.row,
    backgroundColor: colors.card,
  },
}));
