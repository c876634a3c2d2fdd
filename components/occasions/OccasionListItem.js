import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { createStylesHook } from '../../hooks/useTheme';
import { formatYearCount } from '../../locales/occasionText';
import { AppText, Badge, Touchable } from '../common';
import { OccasionPhoto } from './OccasionPhoto';

/** Shows the occurrence of `occasion` on `day`. With `today`, it also shows the days to go. */
export const OccasionListItem = memo(function OccasionListItem({ occasion, day, today }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const locale = useLocale();
  return (
    <Touchable
      style={styles.item}
      onPress={() => navigation.navigate('OccasionView', { occasionId: occasion.id, day })}
      testID="occasion-item"
    >
      <OccasionPhoto occasion={occasion} size="thumbnail" />
      <View style={styles.texts}>
        <AppText isBold isUserText>
          {occasion.title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {locale.joinList([
            locale.formatDay(day, occasion.basis),
            formatYearCount(locale, occasion, day),
          ])}
        </AppText>
      </View>
      {day >= today && (
        <Badge isHighlighted={day === today}>{locale.formatDaysAhead(day - today)}</Badge>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  item: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  texts: { flex: 1, minWidth: isLargeText ? '70%' : 0 },
}));
