import { MINUTE } from '../../constants/time';
import { entriesAfter, isObserved, prayerQuery } from '../prayer';

/** Covers all of Ramadan from a single launch, where the platform limit allows. */
const LOOKAHEAD_DAYS = 40;

export const listEnabledAlerts = ({ alerts, school }) =>
  Object.keys(alerts).filter((name) => isObserved(name, school));

/** Returns the prayer alerts after `now` in ascending order; none until a location is chosen. */
export function listPrayerAlerts(settings, now) {
  const { alerts, location } = settings;
  if (location === null || listEnabledAlerts(settings).length === 0) return [];
  return entriesAfter(prayerQuery(location, settings), now, LOOKAHEAD_DAYS)
    .filter((entry) => entry.name in alerts)
    .map((entry) => ({
      id: `prayer:${entry.name}:${entry.day}`,
      channel: 'prayer',
      entry,
      leadMinutes: alerts[entry.name],
      time: entry.time - alerts[entry.name] * MINUTE,
    }))
    .filter((alert) => alert.time > now)
    .sort((a, b) => a.time - b.time);
}
