import { FeatureTiles } from '../components/calendar/FeatureTiles';
import { MonthCalendar } from '../components/calendar/MonthCalendar';
import { Button, IconButton, Screen } from '../components/common';
import { UnreadableOccasionsNotice } from '../components/occasions/UnreadableOccasionsNotice';
import { NextPrayerCard } from '../components/prayer/NextPrayerCard';
import { useLocale } from '../hooks/useLocale';
import { useUpdateSettings } from '../hooks/useSettings';
import { useTheme } from '../hooks/useTheme';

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
export function MonthScreen({ navigation }) {
  const { getText } = useLocale();
  const { isLargeText } = useTheme();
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
