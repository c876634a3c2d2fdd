import { NOTIFICATION_CHANNELS, OCCASION_NOTIFICATION_PREFIX } from '../constants/notifications';
import { createNotificationRequest } from '../locales/notificationText';
import { createNotificationScheduler, planNotifications } from '../utils/notifications';
import { createTaskQueue } from '../utils/taskQueue';

export const getChannelNames = (locale) =>
  Object.fromEntries(
    NOTIFICATION_CHANNELS.map((name) => [name, locale.getText(`notifications.channels.${name}`)]),
  );

/** The reminders of an unreadable record cannot be planned again, so they must not be cancelled. */
function isForUnreadableOccasion(notificationId, { status, unreadableIds }) {
  if (!notificationId.startsWith(OCCASION_NOTIFICATION_PREFIX)) return false;
  if (status === 'failed') return true;
  return unreadableIds.some((id) =>
    notificationId.startsWith(`${OCCASION_NOTIFICATION_PREFIX}${id}:`),
  );
}

/**
 * Returns `syncNotifications({ occasionState, settings, locale })`, which makes the OS's pending
 * list match the plan. It resolves to `{ failureCount, lastAlert }`, or to null if a later call
 * superseded it before it started.
 * @param {import('../device/interfaces').Device} device
 */
export function createNotificationSync({ notifications, clock }) {
  const scheduler = createNotificationScheduler(notifications);
  const enqueueTask = createTaskQueue();
  let latestInput = null;

  async function applyPlan({ occasionState, settings, locale }) {
    await notifications.setChannelNames(getChannelNames(locale));
    const pendingIds = await notifications.listPendingIds();
    const managedIds = settings.notificationsEnabled
      ? pendingIds.filter((id) => !isForUnreadableOccasion(id, occasionState))
      : pendingIds;

    const plan = planNotifications({
      occasions: occasionState.occasions,
      settings,
      now: clock.getTime(),
      getOffset: clock.getOffset,
      limit: Math.max(0, notifications.maxPendingCount - (pendingIds.length - managedIds.length)),
    });
    const requests = plan.map((item) => createNotificationRequest(locale, item, settings.location));
    const failureCount = await scheduler.applyRequests(requests, managedIds);
    return { failureCount, lastAlert: plan.find((item) => item.isLastAlert) };
  }

  return function syncNotifications(input) {
    latestInput = input;
    return enqueueTask(() => (input === latestInput ? applyPlan(input) : null));
  };
}
