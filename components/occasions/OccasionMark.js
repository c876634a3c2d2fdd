import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../constants/themes';
import { createStylesHook } from '../../hooks/useTheme';

export const OccasionMark = memo(function OccasionMark() {
  return <View style={useStyles().mark} />;
});

const useStyles = createStylesHook(({ colors }) => ({
  mark: {
    width: 12,
    height: 12,
    borderRadius: RADIUS.pill,
    // The outline separates the mark from a selected cell's green.
    borderWidth: 1,
    borderColor: colors.dialFace,
    backgroundColor: colors.mark,
  },
}));
