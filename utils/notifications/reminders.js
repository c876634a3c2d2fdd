import { nearestBrowsable } from '../calendar';
import { getReminderMinutes, occurrencesBetween } from '../occasions';
import { instantOf, wallClockAtOffset } from '../zones';

/** One leap year plus the longest lead time, so every occasion has a pending reminder. */
const LOOKAHEAD_DAYS = 366 + 7;
const NEAR_TERM_DAYS = 30;

function listOccasionReminders(occasion, today, { lunarVariant, corrections }) {
  const firstDay = nearestBrowsable(today);
  const lastDay = firstDay + LOOKAHEAD_DAYS;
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

/** Adds `time` to the first `limit` candidates after `now`; the rest need no zone lookup. */
function takeUpcomingReminders(candidates, { now, getOffset, limit }) {
  const reminders = [];
  for (const candidate of candidates) {
    if (reminders.length >= limit) break;
    const time = instantOf(getOffset, candidate.triggerDay, candidate.minuteOfDay);
    if (time > now) reminders.push({ ...candidate, time });
  }
  return reminders;
}

/** Returns the reminders due within 30 days and the later ones, each ascending and at most `limit`. */
export function listReminders({ occasions, settings, now, getOffset, limit }) {
  const today = wallClockAtOffset(getOffset(now), now).day;
  const candidates = occasions
    .filter((occasion) => occasion.remind)
    .flatMap((occasion) => listOccasionReminders(occasion, today, settings))
    .sort((a, b) => a.triggerDay - b.triggerDay || a.minuteOfDay - b.minuteOfDay);
  const nearTermCandidates = candidates.filter(
    ({ triggerDay }) => triggerDay <= today + NEAR_TERM_DAYS,
  );
  const longTermCandidates = candidates.slice(nearTermCandidates.length);
  return {
    nearTerm: takeUpcomingReminders(nearTermCandidates, { now, getOffset, limit }),
    longTerm: takeUpcomingReminders(longTermCandidates, { now, getOffset, limit }),
  };
}
