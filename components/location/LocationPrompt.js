import { useNavigation } from '@react-navigation/native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../hooks/useSettings';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText, Icon, Touchable } from '../common';

/** Links to the location picker while the default location is in use. */
export function LocationPrompt() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { getText } = useLocale();
  if (useSettings().location !== null) return null;
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('Location')}
      testID="location-prompt"
    >
      <Icon name="map-pin" size={16} color="secondary" />
      <AppText variant="label">{getText('location.invitation')}</AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
