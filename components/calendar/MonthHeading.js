import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import { AppText, Button, Icon, Sheet, Touchable } from '../common';
import { MonthPicker } from './MonthPicker';
import { MonthStepper } from './MonthStepper';

function formatSecondaryMonths(locale, basis, month, lunarVariant) {
  const monthRange = locale.formatMonthRange(basis, month);
  if (basis !== 'lunar') return monthRange;
  const statuses = new Set(
    [month.firstDay, month.lastDay].map((day) => locale.formatLunarStatus(day)),
  );
  const variantName = locale.getText(`calendar.variants.${lunarVariant}`);
  return `${monthRange} (${locale.joinList([variantName, ...statuses])})`;
}

export function MonthHeading({ month, onChangeMonth, onPressToday }) {
  const locale = useLocale();
  const { lunarVariant } = useSettings();
  const { isLargeText, isNarrow } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = locale.formatMonth(month.calendar, month);

  function handlePick(day) {
    setIsPickerOpen(false);
    onChangeMonth(day);
  }

  const todayButton = (
    <Button
      title={locale.getText('common.today')}
      variant="pill"
      onPress={onPressToday}
      testID="month-today"
    />
  );

  return (
    <View style={styles.heading}>
      <MonthStepper month={month} onChange={onChangeMonth} testID="month">
        <View style={styles.row}>
          <Touchable
            label={title}
            accessibilityHint={locale.getText('calendar.goToMonth')}
            style={[styles.row, styles.titleButton]}
            onPress={() => setIsPickerOpen(true)}
          >
            <AppText variant={isNarrow ? 'subtitle' : 'title'} isBold testID="month-title">
              {title}
            </AppText>
            {!isNarrow && <Icon name="chevron-down" size={16} color="secondary" />}
          </Touchable>
          {!isLargeText && todayButton}
        </View>
      </MonthStepper>
      <AppText variant="caption" color="secondary" isCentered testID="month-subtitle">
        {locale.secondaryBases
          .map((basis) => formatSecondaryMonths(locale, basis, month, lunarVariant))
          .join('\n')}
      </AppText>
      {isLargeText && todayButton}
      {isPickerOpen && (
        <Sheet title={locale.getText('calendar.goToMonth')} onClose={() => setIsPickerOpen(false)}>
          <MonthPicker month={month} onPick={handlePick} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, marginBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  titleButton: { flex: 1, minHeight: MIN_TOUCH_SIZE },
});
