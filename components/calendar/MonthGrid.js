import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/themes';
import { FRIDAY } from '../../constants/time';
import { useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import { weekdayOf } from '../../utils/calendar';
import { modulo, range } from '../../utils/numbers';
import { AppText } from '../common';
import { CELL_WIDTH_PERCENT, DayCell } from './DayCell';

const WeekdayRow = memo(function WeekdayRow({ weekendDay }) {
  const { names, firstWeekday } = useLocale();
  const { isNarrow, fontScale } = useTheme();
  const weekdayNames = isNarrow || fontScale > 1 ? names.narrowWeekdays : names.shortWeekdays;
  const weekdays = range(0, 6).map((index) => (firstWeekday + index) % 7);
  return (
    // Hidden from screen readers, because each cell's label names its weekday.
    <View style={styles.weekdayRow} aria-hidden testID="weekday-row">
      {weekdays.map((weekday, columnIndex) => (
        <AppText
          key={columnIndex}
          variant="gridSecondary"
          color={weekday === weekendDay ? 'holiday' : 'secondary'}
          isCentered
          style={styles.weekday}
        >
          {weekdayNames[weekday]}
        </AppText>
      ))}
    </View>
  );
});

/** `items` holds `{ day, holidays, occasions }` for each day of a month, in order. */
export function MonthGrid({ items, selectedDay, onPressDay, onPressMark, testIDPrefix = '' }) {
  const today = useToday();
  const { mode, firstWeekday } = useLocale();
  const { holidaysEnabled } = useSettings();
  const weekendDay = holidaysEnabled && mode === 'fa' ? FRIDAY : null;
  const emptyColumnCount = modulo(weekdayOf(items[0].day) - firstWeekday, 7);

  return (
    <View>
      <WeekdayRow weekendDay={weekendDay} />
      <View style={styles.cells}>
        <View style={{ width: `${emptyColumnCount * CELL_WIDTH_PERCENT}%` }} />
        {/* Keyed by index, so that a month change updates the cells instead of remounting them. */}
        {items.map((item, index) => (
          <DayCell
            key={index}
            {...item}
            isSelected={item.day === selectedDay}
            isToday={item.day === today}
            isWeekend={weekdayOf(item.day) === weekendDay}
            onPress={onPressDay}
            onPressMark={onPressMark}
            testIDPrefix={testIDPrefix}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  weekdayRow: { flexDirection: 'row', paddingVertical: SPACING.xs },
  weekday: { flex: 1 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
});
