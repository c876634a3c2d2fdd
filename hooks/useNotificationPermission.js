import { useCallback, useEffect, useState } from 'react';
import { getChannelNames } from './notificationSync';
import { useIsForeground } from './useAppState';
import { useDevice } from './useDevice';
import { useLocale } from './useLocale';

/** `permission` is null until it has been read. `requestPermission` resolves to true if granted. */
export function useNotificationPermission() {
  const { notifications } = useDevice();
  const locale = useLocale();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    if (!isForeground) return;
    notifications.getPermission().then((latest) =>
      // Android still reports "undetermined" after a first refusal, which must stay visible.
      setPermission((current) =>
        current === 'denied' && latest === 'undetermined' ? current : latest,
      ),
    );
  }, [notifications, isForeground]);

  const requestPermission = useCallback(async () => {
    // Android 13 shows no prompt until a channel exists.
    await notifications.setChannelNames(getChannelNames(locale));
    const result = await notifications.requestPermission();
    setPermission(result);
    return result === 'granted';
  }, [notifications, locale]);

  return { permission, requestPermission };
}
