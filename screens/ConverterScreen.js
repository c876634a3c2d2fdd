import { useState } from 'react';
import { BasisPicker } from '../components/calendar/BasisPicker';
import { DateCard } from '../components/calendar/DateCard';
import { DateFields } from '../components/calendar/DateFields';
import { AppText, Button, Card, Columns, Screen } from '../components/common';
import { useToday } from '../hooks/useClock';
import { useLocale } from '../hooks/useLocale';
import { useSettings } from '../hooks/useSettings';
import { calendarOfBasis, isBrowsable, spanBetween } from '../utils/calendar';
import { createDateInput, parseDateInput } from '../utils/dateInput';

function formatDistanceFromToday(locale, { calendar, day, today, corrections }) {
  if (day === today) return locale.getText('common.today');
  const span = spanBetween(calendar, Math.min(day, today), Math.max(day, today), corrections);
  const duration = locale.formatDuration(span);
  return locale.getText(day > today ? 'units.ahead' : 'units.ago', { duration });
}

export function ConverterScreen({ navigation }) {
  const locale = useLocale();
  const { getText } = locale;
  const { lunarVariant, corrections } = useSettings();
  const today = useToday();
  const [basis, setBasis] = useState(locale.primaryCalendar);
  const [input, setInput] = useState(() => createDateInput(locale.getDate(today)));
  const calendar = calendarOfBasis(basis, lunarVariant);
  const { day, errors } = parseDateInput(calendar, input, corrections);

  function changeBasis(nextBasis) {
    setBasis(nextBasis);
    if (day !== null) setInput(createDateInput(locale.getDate(day, nextBasis)));
  }

  return (
    <Screen title={getText('converter.title')} testID="converter-screen">
      <Card>
        <BasisPicker value={basis} onChange={changeBasis} testID="converter-basis" />
        <DateFields
          basis={basis}
          value={input}
          errors={errors}
          yearLabel={getText('calendar.year')}
          onChange={(changes) => setInput({ ...input, ...changes })}
          testID="converter"
        />
      </Card>
      {day !== null && (
        <>
          <DateCard
            day={day}
            caption={formatDistanceFromToday(locale, { calendar, day, today, corrections })}
          />
          <Columns>
            <Button
              title={getText('converter.showInCalendar')}
              icon="calendar"
              disabled={!isBrowsable(day)}
              onPress={() => navigation.popTo('Month', { day })}
              testID="show-in-calendar"
            />
            <Button
              title={getText('occasions.add')}
              icon="plus"
              onPress={() =>
                navigation.navigate('OccasionEditor', { day, basis, includeYear: true })
              }
              testID="add-occasion"
            />
          </Columns>
          {!isBrowsable(day) && (
            <AppText variant="caption" color="secondary">
              {getText('converter.notBrowsable')}
            </AppText>
          )}
        </>
      )}
    </Screen>
  );
}
