import { useState } from 'react';
import { useToday } from '../../hooks/useClock';
import { useMonthEvents } from '../../hooks/useDayEvents';
import { useLocale } from '../../hooks/useLocale';
import { getMonthContaining } from '../../utils/months';
import { Button, DropdownButton, Sheet } from '../common';
import { MonthGrid } from './MonthGrid';
import { MonthPicker } from './MonthPicker';
import { MonthStepper } from './MonthStepper';

export function DatePickerSheet({ day, onChange, onClose }) {
  const today = useToday();
  const { getText, formatMonth, primaryCalendar } = useLocale();
  const [month, setMonth] = useState(() => getMonthContaining(primaryCalendar, day));
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const items = useMonthEvents(month).map((item) => ({ ...item, occasions: [] }));

  function showMonthContaining(anchorDay) {
    setMonth(getMonthContaining(primaryCalendar, anchorDay));
    setIsPickingMonth(false);
  }

  function selectDay(selectedDay) {
    onClose();
    onChange(selectedDay);
  }

  return (
    <Sheet title={getText('calendar.chooseDate')} onClose={onClose}>
      {isPickingMonth ? (
        <MonthPicker month={month} onPick={showMonthContaining} />
      ) : (
        <>
          <MonthStepper month={month} onChange={showMonthContaining} testID="picker-month">
            <DropdownButton
              label={getText('calendar.month')}
              valueText={formatMonth(primaryCalendar, month)}
              onPress={() => setIsPickingMonth(true)}
              testID="picker-month"
            />
          </MonthStepper>
          <MonthGrid
            items={items}
            selectedDay={day}
            onPressDay={selectDay}
            testIDPrefix="picker-"
          />
          <Button
            title={getText('common.today')}
            onPress={() => selectDay(today)}
            testID="picker-today"
          />
        </>
      )}
    </Sheet>
  );
}
