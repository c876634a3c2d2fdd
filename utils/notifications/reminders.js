import { nearestBrowsable } from '../calendar';
import { getReminderMinutes, occurrencesBetween } from '../occasions';
import { instantOf } from '../zones';

/** One leap year plus the longest lead time, so every occasion has a pending reminder. */
const HORIZON_DAYS = 366 + 7;

function listOccasionReminders(occasion, today, { lunarVariant, corrections }) {
  const firstDay = nearestBrowsable(today);
  const lastDay = firstDay + HORIZON_DAYS;
  const leadTimes = occasion.remindDaysBefore > 0 ? [occasion.remindDaysBefore, 0] : [0];
  const minuteOfDay = getReminderMinutes(occasion);
  return occurrencesBetween(occasion, firstDay, lastDay, lunarVariant, corrections).flatMap((day) =>
    leadTimes.map((leadDays) => ({
      id: `${occasion.notificationId}:${day}:${leadDays}`,
      channel: 'occasion',
      occasion,
      day,
      leadDays,
      triggerDay: day - leadDays,
      minuteOfDay,
    })),
  );
}

/** Returns the first `limit` occasion reminders after `now`, in the device's time zone. */
export function listReminders({ occasions, settings, now, today, getOffset, limit }) {
  const candidates = occasions
    .filter((occasion) => occasion.remind)
    .flatMap((occasion) => listOccasionReminders(occasion, today, settings))
    .sort((a, b) => a.triggerDay - b.triggerDay || a.minuteOfDay - b.minuteOfDay);

  const reminders = [];
  for (const candidate of candidates) {
    if (reminders.length >= limit) break;
    const time = instantOf(getOffset, candidate.triggerDay, candidate.minuteOfDay);
    if (time > now) reminders.push({ ...candidate, time });
  }
  return reminders;
}
