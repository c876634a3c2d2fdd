import { useNavigation, useRoute } from '@react-navigation/native';
import { startTransition, useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { useMonthEvents } from '../../hooks/useDayEvents';
import { useDevice } from '../../hooks/useDevice';
import { useMonthView } from '../../hooks/useMonthView';
import { getAdjacentDay } from '../../utils/months';
import { AfterFirstFrame, Card } from '../common';
import { MonthEventList } from './MonthEventList';
import { MonthGrid } from './MonthGrid';
import { MonthHeading } from './MonthHeading';
import { SwipeArea } from './SwipeArea';

/** The month grid and its event list. `children` go between them and skip month-change renders. */
export function MonthCalendar({ children }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { haptics } = useDevice();
  const today = useToday();
  const { month, selectedDay, selectDay, showMonthContaining } = useMonthView();
  const items = useMonthEvents(month);
  // The list follows the grid in a lower-priority render, which rapid paging can skip.
  const deferredItems = useDeferredValue(items);

  // Compared by identity, so that navigating here twice with the same day selects it twice.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.day !== undefined) selectDay(params.day);
  }

  const openDay = useCallback(
    (day) => {
      navigation.navigate('Day', { day });
      // Lower priority, because the opening screen covers the grid.
      startTransition(() => selectDay(day));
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
    <>
      <Card isList style={styles.card}>
        <MonthHeading
          month={month}
          onChangeMonth={showMonthContaining}
          onPressToday={() => selectDay(today)}
        />
        <SwipeArea onSwipe={handleSwipe}>
          <MonthGrid
            items={items}
            selectedDay={selectedDay}
            onPressDay={openDay}
            onPressMark={openOccasion}
          />
        </SwipeArea>
      </Card>
      <AfterFirstFrame>{children}</AfterFirstFrame>
      {/* Keyed, so that a mode toggle does not first translate the list of the previous month. */}
      <AfterFirstFrame key={month.calendar}>
        <MonthEventList items={deferredItems} onPressOccasion={openOccasion} />
      </AfterFirstFrame>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 2 },
});
