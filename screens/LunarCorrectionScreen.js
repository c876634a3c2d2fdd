import { useState } from 'react';
import { View } from 'react-native';
import { MonthStepper } from '../components/calendar/MonthStepper';
import { AppText, Button, Card, Notice, Screen, SectionTitle } from '../components/common';
import { useToday } from '../hooks/useClock';
import { useLocale } from '../hooks/useLocale';
import { useSettings, useUpdateSettings } from '../hooks/useSettings';
import {
  canShiftMonth,
  monthSpan,
  shiaMonthStatus,
  withMonthShifted,
  withoutCorrection,
} from '../utils/calendar';

const SHIFT_DAYS = { earlier: -1, later: 1 };

function CorrectionList() {
  const { getText, formatMonth } = useLocale();
  const { corrections } = useSettings();
  const updateSettings = useUpdateSettings();
  if (corrections.length === 0) return null;
  return (
    <>
      <SectionTitle>{getText('correction.list')}</SectionTitle>
      {corrections.map((correction) => (
        <Button
          key={correction.firstDay}
          title={getText('correction.undoMonth', { month: formatMonth('shia', correction) })}
          icon="rotate-ccw"
          onPress={() =>
            updateSettings({ corrections: withoutCorrection(correction, corrections) })
          }
          testID={`undo-correction-${correction.year}-${correction.month}`}
        />
      ))}
    </>
  );
}

/** Route params: `day` (default today), a day in the first month to show. */
export function LunarCorrectionScreen({ route }) {
  const locale = useLocale();
  const { getText, getDate } = locale;
  const { corrections, lunarVariant } = useSettings();
  const updateSettings = useUpdateSettings();
  const today = useToday();
  // The state is the month and not a day, because a correction can move a day to another month.
  const [month, setMonth] = useState(() => getDate(route.params?.day ?? today, 'shia'));
  const span = monthSpan('shia', month, corrections);

  return (
    <Screen title={getText('correction.title')} testID="correction-screen">
      <AppText variant="label" color="secondary">
        {getText('correction.intro')}
      </AppText>
      {lunarVariant !== 'shia' && (
        <Notice
          message={getText('correction.otherVariant', {
            variant: getText(`calendar.variants.${lunarVariant}`),
          })}
        />
      )}
      <Card>
        <MonthStepper
          month={span}
          onChange={(day) => setMonth(getDate(day, 'shia'))}
          testID="correction"
        >
          <AppText variant="title" isBold isCentered testID="correction-month">
            {locale.formatMonth('shia', month)}
          </AppText>
        </MonthStepper>
        <View accessible aria-live="polite">
          <AppText variant="label" color="secondary" isCentered>
            {getText('correction.begins')}
          </AppText>
          <AppText variant="subtitle" isBold isCentered testID="correction-first-day">
            {locale.formatLongDay(span.firstDay)}
          </AppText>
          <AppText variant="label" color="secondary" isCentered testID="correction-status">
            {getText(`calendar.status.${shiaMonthStatus(month, corrections)}`)}
          </AppText>
        </View>
        {Object.entries(SHIFT_DAYS).map(([key, days]) => (
          <Button
            key={key}
            title={getText(`correction.${key}`)}
            disabled={!canShiftMonth(month, days, corrections)}
            onPress={() =>
              updateSettings({ corrections: withMonthShifted(month, days, corrections) })
            }
            testID={`correction-${key}`}
          />
        ))}
      </Card>
      <CorrectionList />
    </Screen>
  );
}
