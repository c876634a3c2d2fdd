import { wallClockAtOffset } from '../zones';
import { listEnabledAlerts, listPrayerAlerts } from './prayerAlerts';
import { listReminders } from './reminders';

const NEAR_TERM_DAYS = 30;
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

  const today = wallClockAtOffset(getOffset(now), now).day;
  const reminders = listReminders({ occasions, settings, now, today, getOffset, limit });
  const nearTerm = reminders.filter(({ triggerDay }) => triggerDay <= today + NEAR_TERM_DAYS);
  const longTerm = reminders.slice(nearTerm.length);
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
