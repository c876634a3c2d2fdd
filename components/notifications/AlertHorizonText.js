import { useLocale } from '../../hooks/useLocale';
import { useActiveLocation } from '../../hooks/useLocation';
import { useNotifications } from '../../hooks/useNotifications';
import { wallClock } from '../../utils/zones';
import { AppText } from '../common';

/** States the date of the last pending prayer alert, if there is one. */
export function AlertHorizonText() {
  const { getText, formatLongDay } = useLocale();
  const { tz } = useActiveLocation();
  const { lastAlertTime } = useNotifications();
  if (lastAlertTime === null) return null;
  return (
    <AppText variant="label" color="secondary" testID="alert-horizon">
      {getText('alerts.scheduledUntil', { date: formatLongDay(wallClock(tz, lastAlertTime).day) })}
    </AppText>
  );
}
