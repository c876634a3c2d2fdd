import { useLocale } from '../../hooks/useLocale';
import { useActiveLocation } from '../../hooks/useLocation';
import { useNotifications } from '../../hooks/useNotifications';
import { wallClock } from '../../utils/zones';
import { AppText } from '../common';

/** States the date of the last pending prayer alert, if there is one. */
export function LastAlertDate() {
  const { getText, formatLongDay } = useLocale();
  const { tz } = useActiveLocation();
  const { lastAlertTime } = useNotifications();
  if (lastAlertTime === null) return null;
  return (
    <AppText variant="label" color="secondary" testID="last-alert-date">
      {getText('alerts.scheduledUntil', { date: formatLongDay(wallClock(tz, lastAlertTime).day) })}
    </AppText>
  );
}
