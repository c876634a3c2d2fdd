import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { isBrowsable } from '../../utils/calendar';
import { AppText, Card, Stepper, Touchable } from '../common';
import { DatePickerSheet } from './DatePickerSheet';

export function DayStepper({ day, onChange, testID }) {
  const { getText, formatLongDay, formatSecondaryDates } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <Stepper
        previousLabel={getText('calendar.previousDay')}
        nextLabel={getText('calendar.nextDay')}
        hasPrevious={isBrowsable(day - 1)}
        hasNext={isBrowsable(day + 1)}
        onStep={(step) => onChange(day + step)}
        testID={testID}
      >
        <Touchable
          accessibilityHint={getText('calendar.chooseDate')}
          onPress={() => setIsPickerOpen(true)}
          testID={testID}
        >
          <AppText isBold isCentered>
            {formatLongDay(day)}
          </AppText>
          <AppText variant="caption" color="secondary" isCentered>
            {formatSecondaryDates(day)}
          </AppText>
        </Touchable>
      </Stepper>
      {isPickerOpen && (
        <DatePickerSheet day={day} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: SPACING.sm, gap: 0 },
});
