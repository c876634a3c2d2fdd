import { listEnabledAlerts, listPrayerAlerts } from './prayerAlerts';
import { listReminders } from './reminders';

const RESERVED_ALERT_DAYS = 3;
const RESERVED_LONG_TERM_SLOTS = 5;

/**
 * Selects the notifications that should be pending, at most `limit`, in ascending order of time.
 * Priority: reminders within 30 days, prayer alerts, later reminders. The last two groups each
 * have a reserved minimum. The final prayer alert has `isLastAlert` set.
 * @param {object} input
 * @param {(time: number) => number} input.getOffset the device's UTC offset in minutes
 */
export function planNotifications({ occasions, settings, now, getOffset, limit }) {
  if (!settings.notificationsEnabled) return [];

  const { nearTerm, longTerm } = listReminders({ occasions, settings, now, getOffset, limit });
  const alerts = listPrayerAlerts(settings, now);
  const reservedAlerts = alerts.slice(0, RESERVED_ALERT_DAYS * listEnabledAlerts(settings).length);

  const byPriority = [
    ...reservedAlerts,
    ...longTerm.slice(0, RESERVED_LONG_TERM_SLOTS),
    ...nearTerm,
    ...alerts.slice(reservedAlerts.length),
    ...longTerm.slice(RESERVED_LONG_TERM_SLOTS),
  ];
  const plan = byPriority.slice(0, limit).sort((a, b) => a.time - b.time);
  const lastAlert = plan.findLast(({ channel }) => channel === 'prayer');
  return plan.map((item) => (item === lastAlert ? { ...item, isLastAlert: true } : item));
}
