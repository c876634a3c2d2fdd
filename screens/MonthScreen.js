import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FeatureTiles } from '../components/calendar/FeatureTiles';
import { MonthEventList } from '../components/calendar/MonthEventList';
import { MonthGrid } from '../components/calendar/MonthGrid';
import { MonthHeading } from '../components/calendar/MonthHeading';
import { SwipeArea } from '../components/calendar/SwipeArea';
import { Button, Card, IconButton, Screen } from '../components/common';
import { UnreadableOccasionsNotice } from '../components/occasions/UnreadableOccasionsNotice';
import { NextPrayerCard } from '../components/prayer/NextPrayerCard';
import { useToday } from '../hooks/useClock';
import { useMonthEvents } from '../hooks/useDayEvents';
import { useDevice } from '../hooks/useDevice';
import { useLocale } from '../hooks/useLocale';
import { useMonthView } from '../hooks/useMonthView';
import { useUpdateSettings } from '../hooks/useSettings';
import { useTheme } from '../hooks/useTheme';
import { getAdjacentDay } from '../utils/monthGrid';

const MODE_TOGGLE_WIDTH = 88;

function ModeToggle() {
  const { mode, getText } = useLocale();
  const updateSettings = useUpdateSettings();
  return (
    <Button
      title={getText('month.otherMode')}
      label={getText('month.switchMode')}
      variant="pill"
      onPress={() => updateSettings({ mode: mode === 'fa' ? 'en' : 'fa' })}
      testID="mode-toggle"
    />
  );
}

/** Route params: `day`, a day to select. */
export function MonthScreen({ navigation, route }) {
  const { haptics } = useDevice();
  const { getText } = useLocale();
  const { isLargeText } = useTheme();
  const today = useToday();
  const { month, selectedDay, selectDay, showMonthContaining } = useMonthView();
  const items = useMonthEvents(month);

  // Compared by identity, so that navigating here twice with the same day selects it twice.
  const [appliedParams, setAppliedParams] = useState(route.params);
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    if (route.params?.day !== undefined) selectDay(route.params.day);
  }

  const openDay = useCallback(
    (day) => {
      selectDay(day);
      navigation.navigate('Day', { day });
    },
    [navigation, selectDay],
  );

  const openOccasion = useCallback(
    (occasion, day) => navigation.navigate('OccasionView', { occasionId: occasion.id, day }),
    [navigation],
  );

  function handleSwipe(step) {
    const day = getAdjacentDay(month, step);
    if (day === null) haptics.triggerTap();
    else showMonthContaining(day);
  }

  return (
    <Screen
      title={getText('appName')}
      startAction={
        <IconButton
          icon="settings"
          label={getText('settings.title')}
          onPress={() => navigation.navigate('Settings')}
          testID="open-settings"
        />
      }
      endAction={<ModeToggle />}
      actionWidth={MODE_TOGGLE_WIDTH}
      footer={!isLargeText && <FeatureTiles />}
      testID="month-screen"
    >
      <Card isList style={styles.calendarCard}>
        <MonthHeading
          month={month}
          onChangeMonth={showMonthContaining}
          onPressToday={() => selectDay(today)}
        />
        <SwipeArea onSwipe={handleSwipe}>
          <MonthGrid
            month={month}
            items={items}
            selectedDay={selectedDay}
            onPressDay={openDay}
            onPressMark={openOccasion}
          />
        </SwipeArea>
      </Card>
      <NextPrayerCard />
      {isLargeText && <FeatureTiles />}
      <UnreadableOccasionsNotice />
      <MonthEventList items={items} onPressOccasion={openOccasion} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  calendarCard: { paddingHorizontal: 2, overflow: 'hidden' },
});
