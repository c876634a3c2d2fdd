import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { createStylesHook } from '../../hooks/useTheme';
import { formatYearCount } from '../../locales/occasionText';
import { AppText, Card, ListRow, Touchable } from '../common';
import { OccasionMark } from '../occasions/OccasionMark';

const MAX_OCCASION_ROWS = 5;

function HolidayRow({ day, holiday }) {
  const styles = useStyles();
  const { formatShortDay, getLocalizedField, getText } = useLocale();
  return (
    <View style={styles.row} accessible>
      <AppText variant="label" color="holiday" isBold style={styles.date}>
        {formatShortDay(day)}
      </AppText>
      <AppText variant="label" color="holiday" style={styles.name}>
        {getLocalizedField(holiday, 'name')}
      </AppText>
      <AppText variant="caption" color="secondary">
        {getText('calendar.holiday')}
      </AppText>
    </View>
  );
}

function OccasionRow({ day, occasion, onPress }) {
  const styles = useStyles();
  const locale = useLocale();
  return (
    <Touchable style={[styles.row, styles.touchTarget]} onPress={() => onPress(occasion, day)}>
      <AppText variant="label" isBold style={styles.date}>
        {locale.formatShortDay(day)}
      </AppText>
      <OccasionMark />
      <AppText variant="label" isUserText style={styles.name}>
        {occasion.title}
      </AppText>
      <AppText variant="caption" color="secondary">
        {formatYearCount(locale, occasion, day)}
      </AppText>
    </Touchable>
  );
}

/** Lists the holidays and the first occasions among `items`; the Occasions screen has the rest. */
export const MonthEventList = memo(function MonthEventList({ items, onPressOccasion }) {
  const navigation = useNavigation();
  const { getText } = useLocale();
  const holidayRows = items.flatMap(({ day, holidays }) =>
    holidays.map((holiday) => ({ day, holiday })),
  );
  const occasionRows = items.flatMap(({ day, occasions }) =>
    occasions.map((occasion) => ({ day, occasion })),
  );
  const hiddenCount = occasionRows.length - MAX_OCCASION_ROWS;
  const rows = [...holidayRows, ...occasionRows.slice(0, MAX_OCCASION_ROWS)].sort(
    (a, b) => a.day - b.day,
  );
  if (rows.length === 0) return null;

  return (
    <Card isList testID="month-events">
      {rows.map((row, index) =>
        row.holiday ? (
          <HolidayRow key={index} {...row} />
        ) : (
          <OccasionRow key={index} {...row} onPress={onPressOccasion} />
        ),
      )}
      {hiddenCount > 0 && (
        <ListRow
          label={getText('month.moreOccasions', { count: hiddenCount })}
          onPress={() => navigation.navigate('Occasions', { startDay: occasionRows[0].day })}
          testID="month-more-occasions"
        />
      )}
    </Card>
  );
});

const useStyles = createStylesHook(({ isLargeText }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: 6,
  },
  touchTarget: { minHeight: MIN_TOUCH_SIZE },
  date: { minWidth: 76 },
  name: isLargeText ? { width: '100%' } : { flex: 1 },
}));
