import { padToTwoDigits } from '../utils/numbers';

const MINUTES_PER_DAY = 24 * 60;

export function createTimeFormats({ names, getText, localizeDigits, isolateLtr }, use24h) {
  /** Formats minutes since midnight without the day period (AM or PM). */
  function formatTimeDigits(minutes) {
    const hour = Math.floor(minutes / 60);
    const hourText = use24h ? padToTwoDigits(hour) : hour % 12 || 12;
    return localizeDigits(`${hourText}:${padToTwoDigits(minutes % 60)}`);
  }

  function appendDayPeriod(timeText, minutes) {
    if (use24h) return timeText;
    const period = names.dayPeriods.findLast(({ startHour }) => minutes >= startHour * 60);
    return `${timeText} ${period.name}`;
  }

  function formatUtcOffset(offset) {
    const totalMinutes = Math.round(Math.abs(offset));
    const minutesText = totalMinutes % 60 === 0 ? '' : `:${padToTwoDigits(totalMinutes % 60)}`;
    return isolateLtr(`UTC${offset < 0 ? '−' : '+'}${Math.floor(totalMinutes / 60)}${minutesText}`);
  }

  /** Formats counts by unit, such as `{ hours: 1, minutes: 5 }`, omitting zeros. */
  const formatDuration = (countsByUnit) =>
    Object.entries(countsByUnit)
      .filter(([, count]) => count > 0)
      .map(([unit, count]) => getText(`units.${unit}`, { count }))
      .join(getText('common.unitSeparator'));

  /** Formats a non-zero offset from now: positive is in the future. */
  function formatRelativeMinutes(offsetMinutes) {
    const minutes = Math.abs(offsetMinutes);
    const duration =
      minutes >= MINUTES_PER_DAY
        ? formatDuration({ days: Math.floor(minutes / MINUTES_PER_DAY) })
        : formatDuration({ hours: Math.floor(minutes / 60), minutes: minutes % 60 });
    return getText(offsetMinutes > 0 ? 'units.ahead' : 'units.ago', { duration });
  }

  function formatDaysAhead(dayCount) {
    if (dayCount === 0) return getText('common.today');
    if (dayCount === 1) return getText('common.tomorrow');
    return formatRelativeMinutes(dayCount * MINUTES_PER_DAY);
  }

  return {
    formatTimeDigits,
    appendDayPeriod,
    formatTime: (minutes) => appendDayPeriod(formatTimeDigits(minutes), minutes),
    formatUtcOffset,
    formatDuration,
    formatRelativeMinutes,
    formatDaysAhead,
  };
}
