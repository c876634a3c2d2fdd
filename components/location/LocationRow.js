import { memo } from 'react';
import { RADIUS, SPACING } from '../../constants/themes';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Touchable } from '../common';

/** Passes `item`, a city or a location, to `onSelect`. */
export const LocationRow = memo(function LocationRow({ item, name, detail, onSelect, testID }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.row} onPress={() => onSelect(item)} testID={testID}>
      <AppText isBold>{name}</AppText>
      <AppText variant="caption" color="secondary">
        {detail}
      </AppText>
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.row,
    backgroundColor: colors.card,
  },
}));
