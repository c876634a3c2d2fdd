import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { useUpdateSettings } from '../../hooks/useSettings';
import { Button, Header, IconButton } from '../common';

const MODE_TOGGLE_WIDTH = 88;

export function MonthScreenHeader() {
  const navigation = useNavigation();
  const { mode, getText } = useLocale();
  const updateSettings = useUpdateSettings();
  return (
    <Header
      title={getText('appName')}
      startAction={
        <IconButton
          icon="settings"
          label={getText('settings.title')}
          onPress={() => navigation.navigate('Settings')}
          testID="open-settings"
        />
      }
      endAction={
        <Button
          title={getText('month.otherMode')}
          label={getText('month.switchMode')}
          variant="pill"
          onPress={() => updateSettings({ mode: mode === 'fa' ? 'en' : 'fa' })}
          testID="mode-toggle"
        />
      }
      actionWidth={MODE_TOGGLE_WIDTH}
    />
  );
}
