import { wallClock } from '../utils/zones';
import { formatLocationName } from './locationText';
import { formatYearCount } from './occasionText';
import { formatEntryTime, getEntryName } from './prayerText';

const createReminderContent = (locale, { occasion, day, leadDays }) => ({
  title: occasion.title,
  body: locale.joinList([
    locale.getText(`notifications.leadDays.${leadDays}`),
    locale.formatLongDay(day, occasion.basis),
    formatYearCount(locale, occasion, day),
  ]),
  data: { occasionId: occasion.id, day },
});

function createAlertContent(locale, { entry, leadMinutes, isLastAlert }, location) {
  const name = getEntryName(locale, entry.name);
  const { minutes } = wallClock(location.tz, entry.time);
  const body = locale.getText('notifications.prayerBody', {
    name,
    time: formatEntryTime(locale, { minutes, flag: entry.flag }),
    location: formatLocationName(locale, location),
  });
  return {
    title: leadMinutes > 0 ? `${name} ${locale.formatRelativeMinutes(leadMinutes)}` : name,
    body: isLastAlert ? `${body}\n${locale.getText('notifications.lastAlert')}` : body,
    data: {},
  };
}

/**
 * Adds the localised text to an item of `planNotifications`.
 * @returns {import('../device/interfaces').NotificationRequest}
 */
export function createNotificationRequest(locale, item, location) {
  const content =
    item.channel === 'occasion'
      ? createReminderContent(locale, item)
      : createAlertContent(locale, item, location);
  return { id: item.id, channel: item.channel, time: item.time, ...content };
}
