import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/themes';
import { FRIDAY } from '../../constants/time';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import { weekdayOf } from '../../utils/calendar';
import { splitIntoWeeks } from '../../utils/monthGrid';
import { range } from '../../utils/numbers';
import { AppText } from '../common';
import { DayCell } from './DayCell';

const WeekdayRow = memo(function WeekdayRow({ weekendDay }) {
  const { names, firstWeekday } = useLocale();
  const { isNarrow, fontScale } = useTheme();
  const weekdayNames = isNarrow || fontScale > 1 ? names.narrowWeekdays : names.shortWeekdays;
  const weekdays = range(0, 6).map((index) => (firstWeekday + index) % 7);
  return (
    // Hidden from screen readers, because each cell's label names its weekday.
    <View style={[styles.row, styles.weekdayRow]} aria-hidden testID="weekday-row">
      {weekdays.map((weekday, columnIndex) => (
        <AppText
          key={columnIndex}
          variant="gridSecondary"
          color={weekday === weekendDay ? 'holiday' : 'secondary'}
          isCentered
          style={styles.column}
        >
          {weekdayNames[weekday]}
        </AppText>
      ))}
    </View>
  );
});

/** `items` holds `{ day, holidays, occasions }` for each day of `month`, in order. */
export function MonthGrid({
  month,
  items,
  selectedDay,
  onPressDay,
  onPressMark,
  testIDPrefix = '',
}) {
  const today = useToday();
  const { mode, firstWeekday } = useLocale();
  const { holidaysEnabled } = useSettings();
  const weekendDay = holidaysEnabled && mode === 'fa' ? FRIDAY : null;

  // Cells are keyed by position, so that a month change updates them instead of remounting them.
  const renderCell = (day, columnIndex) =>
    day === null ? (
      <View key={columnIndex} style={styles.column} />
    ) : (
      <DayCell
        key={columnIndex}
        item={items[day - month.firstDay]}
        isSelected={day === selectedDay}
        isToday={day === today}
        isWeekend={weekdayOf(day) === weekendDay}
        onPress={onPressDay}
        onPressMark={onPressMark}
        testIDPrefix={testIDPrefix}
      />
    );

  return (
    <View>
      <WeekdayRow weekendDay={weekendDay} />
      {splitIntoWeeks(month, firstWeekday).map((week, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {week.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  weekdayRow: { paddingVertical: SPACING.xs },
  column: { flex: 1 },
});
