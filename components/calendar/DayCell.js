import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { isBrowsable, isoDate } from '../../utils/calendar';
import { AppText, Touchable } from '../common';
import { OccasionMark } from '../occasions/OccasionMark';

/** Just under 100 / 7, so that rounding never wraps the seventh cell. */
export const CELL_WIDTH_PERCENT = 14.28;
const MARK_TARGET_SIZE = 24;

/** The Gregorian number keeps Latin digits, which tells it from the lunar one in Persian. */
const listSecondaryNumbers = (locale, day) =>
  locale.secondaryBases.map((basis) => {
    const dayOfMonth = locale.getDate(day, basis).day;
    return basis === 'gregorian' ? dayOfMonth : locale.localizeDigits(dayOfMonth);
  });

const formatCellLabel = (locale, { day, holidays, isToday, occasionTitles }) =>
  locale.joinList([
    isToday && locale.getText('common.today'),
    locale.formatLongDay(day),
    ...locale.secondaryBases.map((basis) => locale.formatDay(day, basis)),
    holidays.length > 0 && locale.getText('calendar.holiday'),
    ...holidays.map((holiday) => locale.getLocalizedField(holiday, 'name')),
    occasionTitles,
  ]);

export const DayCell = memo(function DayCell({
  day,
  holidays,
  occasions,
  isSelected,
  isToday,
  isWeekend,
  onPress,
  onPressMark,
  testIDPrefix,
}) {
  const styles = useStyles();
  const locale = useLocale();
  const { isLargeText } = useTheme();
  const isHoliday = holidays.length > 0;
  const numberColor = isHoliday || isWeekend ? 'holiday' : 'text';
  const occasionTitles = locale.joinList(occasions.map(({ title }) => title));

  return (
    <>
      <Touchable
        label={formatCellLabel(locale, { day, holidays, isToday, occasionTitles })}
        accessibilityState={{ selected: isSelected }}
        disabled={!isBrowsable(day)}
        style={[styles.cell, isSelected && styles.selected]}
        onPress={() => onPress(day)}
        testID={`${testIDPrefix}day-${isoDate(day)}`}
      >
        <AppText
          variant="gridPrimary"
          color={isSelected ? 'onSelected' : numberColor}
          isBold
          isCentered
        >
          {locale.localizeDigits(locale.getDate(day).day)}
        </AppText>
        <AppText variant="gridSecondary" color={isSelected ? 'onSelected' : 'secondary'} isCentered>
          {listSecondaryNumbers(locale, day).join(isLargeText ? '\n' : '  ')}
        </AppText>
        {isHoliday && <View style={[styles.holidayBar, isSelected && styles.selectedHolidayBar]} />}
        {isToday && <View style={styles.todayRing} />}
      </Touchable>
      {occasions.length > 0 && (
        <Touchable
          label={occasionTitles}
          style={styles.markTarget}
          onPress={() => onPressMark(occasions[0], day)}
          testID={`mark-${isoDate(day)}`}
        >
          <OccasionMark />
        </Touchable>
      )}
    </>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  cell: {
    width: `${CELL_WIDTH_PERCENT}%`,
    paddingTop: 3,
    paddingBottom: 5,
    // The border draws the gap between cells, so the gap is part of the touch target.
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADIUS.row + 2,
    backgroundColor: colors.page,
  },
  selected: { backgroundColor: colors.selected },
  todayRing: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: RADIUS.row + 1,
  },
  holidayBar: {
    position: 'absolute',
    bottom: 2,
    start: '30%',
    end: '30%',
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.holiday,
  },
  selectedHolidayBar: { backgroundColor: colors.onSelected },
  markTarget: {
    // Overlaps the cell from outside: a screen reader cannot reach a button inside a button.
    marginStart: -MARK_TARGET_SIZE,
    width: MARK_TARGET_SIZE,
    height: MARK_TARGET_SIZE,
    padding: 2,
    alignItems: 'flex-end',
  },
}));
