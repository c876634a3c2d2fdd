import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { createNotificationSync } from './notificationSync';
import { useIsForeground } from './useAppState';
import { useDeviceOffset, useToday } from './useClock';
import { useDevice } from './useDevice';
import { useSetBannerError } from './useErrorBanner';
import { useLocale } from './useLocale';
import { useNotificationPermission } from './useNotificationPermission';
import { useOccasionState } from './useOccasions';
import { useSettings } from './useSettings';

const NotificationsContext = createContext(null);

/** Keeps the pending notifications current. Returns the time of the last prayer alert, or null. */
function useNotificationSync(permission) {
  const device = useDevice();
  const settings = useSettings();
  const locale = useLocale();
  const occasionState = useOccasionState();
  const setBannerError = useSetBannerError();
  const syncNotifications = useMemo(() => createNotificationSync(device), [device]);
  const [lastAlertTime, setLastAlertTime] = useState(null);

  // These three are not inputs of the sync, which reads the clock itself; they only trigger it.
  const isForeground = useIsForeground();
  const today = useToday();
  const deviceOffset = useDeviceOffset();

  useEffect(() => {
    if (permission === null || occasionState.status === 'loading') return;
    const notificationsEnabled = settings.notificationsEnabled && permission === 'granted';
    syncNotifications({ occasionState, locale, settings: { ...settings, notificationsEnabled } })
      .then((result) => {
        if (result === null) return;
        setLastAlertTime(result.failureCount === 0 ? (result.lastAlert?.time ?? null) : null);
        if (result.failureCount > 0) setBannerError('notificationSync');
      })
      .catch(() => setBannerError('notificationSync'));
  }, [
    syncNotifications,
    setBannerError,
    permission,
    occasionState,
    settings,
    locale,
    isForeground,
    today,
    deviceOffset,
  ]);

  return lastAlertTime;
}

export function NotificationsProvider({ children }) {
  const { permission, requestPermission } = useNotificationPermission();
  const lastAlertTime = useNotificationSync(permission);
  const value = useMemo(
    () => ({ permission, requestPermission, lastAlertTime }),
    [permission, requestPermission, lastAlertTime],
  );
  return <NotificationsContext value={value}>{children}</NotificationsContext>;
}

export const useNotifications = () => useContext(NotificationsContext);
