import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/themes';
import { MINUTE } from '../../constants/time';
import { useNow } from '../../hooks/useClock';
import { useLocale } from '../../hooks/useLocale';
import { useActiveLocation } from '../../hooks/useLocation';
import { useNextPrayer, usePrayerQuery } from '../../hooks/usePrayerTimes';
import { formatLocationName } from '../../locales/locationText';
import { formatEntryTime, getEntryName } from '../../locales/prayerText';
import { wallClock } from '../../utils/zones';
import { AppText, Badge, Card, Touchable } from '../common';
import { LocationPrompt } from '../location/LocationPrompt';

export const NextPrayerCard = memo(function NextPrayerCard() {
  const navigation = useNavigation();
  const locale = useLocale();
  const location = useActiveLocation();
  const now = useNow();
  const next = useNextPrayer(usePrayerQuery());
  if (next === null) return null;

  const { day, minutes } = wallClock(location.tz, next.time);
  const dateText = `${locale.getWeekdayName(day)} ${locale.formatShortDay(day)}`;
  const timeText = formatEntryTime(locale, { minutes, flag: next.flag });

  return (
    <Card isList>
      <Touchable
        style={styles.row}
        onPress={() => navigation.navigate('Times', { day: next.day })}
        testID="next-prayer"
      >
        <View style={styles.texts}>
          <AppText variant="caption" color="secondary">
            {locale.joinList([formatLocationName(locale, location), dateText])}
          </AppText>
          <AppText variant="subtitle" isBold>
            {`${getEntryName(locale, next.name)} ${timeText}`}
          </AppText>
        </View>
        <Badge isHighlighted>{locale.formatRelativeMinutes((next.time - now) / MINUTE)}</Badge>
      </Touchable>
      <LocationPrompt />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  texts: { flexShrink: 1 },
});
