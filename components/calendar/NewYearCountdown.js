import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/themes';
import { DAY, HOUR, MINUTE, SECOND } from '../../constants/time';
import { useNow, useToday } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { createStylesHook } from '../../hooks/useTheme';
import { listUpcomingNewYears } from '../../utils/newYear';
import { AppText, Card } from '../common';

const splitDuration = (durationMs) => ({
  days: Math.floor(durationMs / DAY),
  hours: Math.floor((durationMs % DAY) / HOUR),
  minutes: Math.floor((durationMs % HOUR) / MINUTE),
  seconds: Math.floor((durationMs % MINUTE) / SECOND),
});

export function NewYearCountdown() {
  const styles = useStyles();
  const { getText, localizeDigits } = useLocale();
  const now = useNow(SECOND);
  const today = useToday();
  const next = listUpcomingNewYears(today).find(({ time }) => time > now);
  if (!next) return null;

  return (
    <Card testID="new-year-countdown">
      <AppText variant="label" color="secondary" isCentered>
        {getText('newYear.countdown', { year: next.year })}
      </AppText>
      <View style={styles.row}>
        {Object.entries(splitDuration(next.time - now)).map(([unit, count]) => (
          <View key={unit} style={styles.unit} accessible>
            <AppText variant="heading" isBold isCentered testID={`countdown-${unit}`}>
              {localizeDigits(count)}
            </AppText>
            <AppText variant="caption" color="secondary" isCentered>
              {getText(`newYear.countdownUnits.${unit}`)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  unit: {
    flexGrow: 1,
    flexBasis: isLargeText ? '40%' : 0,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.row,
    backgroundColor: colors.page,
  },
}));
