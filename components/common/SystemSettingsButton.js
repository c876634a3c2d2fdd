import { useDevice } from '../../hooks/useDevice';
import { useLocale } from '../../hooks/useLocale';
import { Button } from './Button';

export function SystemSettingsButton({ testID }) {
  const { system } = useDevice();
  const { getText } = useLocale();
  return (
    <Button
      title={getText('common.openSettings')}
      icon="settings"
      onPress={() => system.openSettings()}
      testID={testID}
    />
  );
}
