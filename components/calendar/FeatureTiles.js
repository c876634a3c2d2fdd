import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText, Icon, Touchable } from '../common';

const TILES = [
  { key: 'times', route: 'Times', icon: 'clock', testID: 'open-times' },
  { key: 'compass', route: 'Compass', icon: 'compass', testID: 'open-compass' },
  { key: 'converter', route: 'Converter', icon: 'repeat', testID: 'open-converter' },
  { key: 'occasions', route: 'Occasions', icon: 'gift', testID: 'open-occasions' },
  { key: 'newYear', route: 'NewYear', icon: 'sunrise', testID: 'open-new-year' },
];

export const FeatureTiles = memo(function FeatureTiles() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { getText } = useLocale();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.row}>
      {TILES.map(({ key, route, icon, testID }) => (
        <Touchable
          key={key}
          label={getText(`month.tiles.${key}`)}
          style={styles.tile}
          onPress={() => navigation.navigate(route)}
          testID={testID}
        >
          <Icon name={icon} size={22} />
          <AppText variant={isLargeText ? 'caption' : 'fixedCaption'} isCentered>
            {getText(`month.tiles.${key}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = createStylesHook(({ colors, isLargeText, isNarrow }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: isNarrow ? 2 : SPACING.xs },
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText || isNarrow ? 'auto' : 0,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    paddingHorizontal: isLargeText ? SPACING.lg : 0,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
