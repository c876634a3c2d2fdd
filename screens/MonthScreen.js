import { FeatureTiles } from '../components/calendar/FeatureTiles';
import { MonthCalendar } from '../components/calendar/MonthCalendar';
import { MonthScreenHeader } from '../components/calendar/MonthScreenHeader';
import { Screen } from '../components/common';
import { UnreadableOccasionsNotice } from '../components/occasions/UnreadableOccasionsNotice';
import { NextPrayerCard } from '../components/prayer/NextPrayerCard';
import { useTheme } from '../hooks/useTheme';

/** Route params: `day`, a day to select. */
export function MonthScreen() {
  const { isLargeText } = useTheme();
  return (
    <Screen
      header={<MonthScreenHeader />}
      footer={!isLargeText && <FeatureTiles />}
      isDeferred={false}
      testID="month-screen"
    >
      <MonthCalendar>
        <NextPrayerCard />
        {isLargeText && <FeatureTiles />}
        <UnreadableOccasionsNotice />
      </MonthCalendar>
    </Screen>
  );
}
