import { useLocale } from '../../hooks/useLocale';
import { useNotifications } from '../../hooks/useNotifications';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { Button, Notice, SystemSettingsButton } from '../common';

/** Explains why notifications cannot be delivered. Without `isRequired`, shows only a denial. */
export function NotificationAccessNotice({ isRequired }) {
  const { getText } = useLocale();
  const { permission, requestPermission } = useNotifications();
  const { notificationsEnabled } = useSettings();
  const updateSettings = useUpdateSettings();

  function enableNotifications() {
    updateSettings({ notificationsEnabled: true });
    requestPermission();
  }

  if (permission === 'denied') {
    return (
      <Notice message={getText('notifications.denied')} testID="notifications-denied">
        <SystemSettingsButton />
      </Notice>
    );
  }

  const isBlocked = !notificationsEnabled || permission === 'undetermined';
  if (!isRequired || !isBlocked) return null;
  return (
    <Notice
      message={getText(
        notificationsEnabled ? 'notifications.undetermined' : 'notifications.disabled',
      )}
    >
      <Button
        title={getText('notifications.enable')}
        onPress={enableNotifications}
        testID="enable-notifications"
      />
    </Notice>
  );
}
