import { StyleSheet, View } from 'react-native';
import { LUNAR_VARIANTS } from '../../constants/calendars';
import { SPACING } from '../../constants/themes';
import { useGetDayEvents } from '../../hooks/useDayEvents';
import { useLocale } from '../../hooks/useLocale';
import { AppText, Card, ValueRow } from '../common';

/** Shows `day` in all five calendars, with its weekday and holidays. */
export function DateCard({ day, caption }) {
  const { getText, getWeekdayName, getLocalizedField, formatDay, formatLunarStatus, bases } =
    useLocale();
  const getDayEvents = useGetDayEvents();
  const { holidays } = getDayEvents(day);
  return (
    <Card isList>
      <View style={styles.heading}>
        <AppText variant="heading" isBold isCentered testID="date-weekday">
          {getWeekdayName(day)}
        </AppText>
        {caption && (
          <AppText variant="label" color="secondary" isCentered testID="date-caption">
            {caption}
          </AppText>
        )}
        {holidays.map((holiday) => (
          <AppText key={holiday.nameEn} variant="label" color="holiday" isCentered>
            {`${getText('calendar.holiday')}: ${getLocalizedField(holiday, 'name')}`}
          </AppText>
        ))}
      </View>
      {bases
        .filter((basis) => basis !== 'lunar')
        .map((basis) => (
          <ValueRow
            key={basis}
            label={getText(`calendar.bases.${basis}`)}
            value={formatDay(day, basis)}
            testID={`date-${basis}`}
          />
        ))}
      {LUNAR_VARIANTS.map((variant) => (
        <ValueRow
          key={variant}
          label={`${getText('calendar.bases.lunar')} (${getText(`calendar.variants.${variant}`)})`}
          value={formatDay(day, variant)}
          caption={formatLunarStatus(day, variant)}
          testID={`date-${variant}`}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: SPACING.sm },
});
