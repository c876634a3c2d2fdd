import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayStepper } from '../components/calendar/DayStepper';
import { Button, Columns, Screen } from '../components/common';
import { LocationCard } from '../components/location/LocationCard';
import { ComparisonControls } from '../components/prayer/ComparisonControls';
import { SchoolSelect } from '../components/prayer/SchoolSelect';
import { ShareDayButton } from '../components/prayer/ShareDayButton';
import { TimesFootnotes } from '../components/prayer/TimesFootnotes';
import { TimesTable } from '../components/prayer/TimesTable';
import { SCHOOLS } from '../constants/schools';
import { SPACING } from '../constants/themes';
import { useToday } from '../hooks/useClock';
import { useLocale } from '../hooks/useLocale';
import { useNextPrayer, usePrayerQuery } from '../hooks/usePrayerTimes';
import { useSettings, useUpdateSettings } from '../hooks/useSettings';
import { useTimesColumns } from '../hooks/useTimesColumns';
import { nearestBrowsable } from '../utils/calendar';
import { findRamadanStart } from '../utils/months';

/** Route params, both optional: `day` (default today) and `comparisonLocation`. */
export function TimesScreen({ navigation, route }) {
  const { getText, primaryCalendar } = useLocale();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const today = useToday();
  const day = route.params?.day ?? today;
  const [school, setSchool] = useState(settings.school);
  const [comparisonState, setComparisonState] = useState(null);
  const comparison = comparisonState && {
    ...comparisonState,
    location: route.params?.comparisonLocation,
  };
  const columns = useTimesColumns({ day, school }, comparison);
  const nextPrayer = useNextPrayer(usePrayerQuery(school));
  const { times } = columns[0];

  function toggleComparison() {
    const otherSchool = SCHOOLS[school].isShia ? 'mwl' : 'tehran';
    const initialState = { kind: 'school', school: otherSchool, day: nearestBrowsable(day + 1) };
    setComparisonState(comparison ? null : initialState);
  }

  function openRamadan() {
    const firstDay = findRamadanStart(day, settings.lunarVariant, settings.corrections);
    navigation.navigate('Timetable', { day: firstDay, basis: 'lunar', school });
  }

  return (
    <Screen
      title={getText('prayer.title')}
      endAction={<ShareDayButton times={times} testID="share-day" />}
      testID="times-screen"
    >
      <LocationCard utcOffset={times.offset} />
      <DayStepper
        day={day}
        onChange={(value) => navigation.setParams({ day: value === today ? undefined : value })}
        testID="times-date"
      />
      <View style={styles.controls}>
        <SchoolSelect
          value={school}
          onChange={setSchool}
          style={styles.control}
          testID="times-school"
        />
        <Button
          role="switch"
          aria-checked={comparison !== null}
          title={getText('prayer.compare')}
          icon="columns"
          variant={comparison ? 'solid' : 'outline'}
          style={styles.control}
          onPress={toggleComparison}
          testID="compare-toggle"
        />
      </View>
      {school !== settings.school && (
        <Button
          title={getText('prayer.makeDefault')}
          icon="check"
          onPress={() => updateSettings({ school })}
          testID="make-default-school"
        />
      )}
      {comparison && (
        <ComparisonControls
          comparison={comparison}
          onChange={(changes) => setComparisonState({ ...comparisonState, ...changes })}
        />
      )}
      <TimesTable columns={columns} nextPrayer={nextPrayer} />
      <TimesFootnotes timesList={columns.map((column) => column.times)} />
      <Columns>
        <Button
          title={getText('timetable.title')}
          icon="list"
          onPress={() => navigation.navigate('Timetable', { day, basis: primaryCalendar, school })}
          testID="open-timetable"
        />
        <Button
          title={getText('timetable.ramadan')}
          icon="moon"
          onPress={openRamadan}
          testID="open-ramadan"
        />
      </Columns>
      <Button
        title={getText('alerts.title')}
        icon="bell"
        onPress={() => navigation.navigate('PrayerAlerts')}
        testID="open-alerts"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  control: { flexGrow: 1, maxWidth: '100%' },
});
