import { View } from 'react-native';
import { DateCard } from '../components/calendar/DateCard';
import { Button, Columns, Screen, SectionTitle } from '../components/common';
import { OccasionListItem } from '../components/occasions/OccasionListItem';
import { ShareDayButton } from '../components/prayer/ShareDayButton';
import { TimesFootnotes } from '../components/prayer/TimesFootnotes';
import { TimesTable } from '../components/prayer/TimesTable';
import { useLocale } from '../hooks/useLocale';
import { useActiveLocation } from '../hooks/useLocation';
import { useFindOccasions } from '../hooks/useOccasions';
import { useNextPrayer, usePrayerQuery } from '../hooks/usePrayerTimes';
import { formatTimesSource } from '../locales/shareText';
import { getLocalTimes } from '../utils/prayer';

/** Route params: `day`. */
export function DayScreen({ navigation, route }) {
  const { day } = route.params;
  const locale = useLocale();
  const { getText } = locale;
  const location = useActiveLocation();
  const findOccasions = useFindOccasions();
  const occasions = findOccasions(day);
  const query = usePrayerQuery();
  const nextPrayer = useNextPrayer(query);
  const times = getLocalTimes(query, day);
  const lunarMonthName = locale.getMonthName('shia', locale.getDate(day, 'shia').month);

  return (
    <Screen
      title={locale.formatDay(day)}
      endAction={<ShareDayButton times={times} testID="share-detail" />}
      testID="detail-screen"
    >
      <DateCard day={day} />
      <Columns>
        <Button
          title={getText('occasions.add')}
          icon="plus"
          variant="solid"
          onPress={() =>
            navigation.navigate('OccasionEditor', { day, basis: locale.primaryCalendar })
          }
          testID="add-occasion"
        />
        <Button
          title={getText('prayer.title')}
          icon="clock"
          onPress={() => navigation.navigate('Times', { day })}
          testID="detail-open-times"
        />
      </Columns>
      {occasions.length > 0 && (
        <View>
          {occasions.map((occasion) => (
            <OccasionListItem key={occasion.id} occasion={occasion} day={day} />
          ))}
        </View>
      )}
      <SectionTitle>{formatTimesSource(locale, location, [times])}</SectionTitle>
      <TimesTable columns={[{ times, testIDPrefix: 'detail-time' }]} nextPrayer={nextPrayer} />
      <TimesFootnotes timesList={[times]} />
      <Button
        title={getText('correction.open', { month: lunarMonthName })}
        icon="moon"
        onPress={() => navigation.navigate('LunarCorrection', { day })}
        testID="detail-open-correction"
      />
    </Screen>
  );
}
