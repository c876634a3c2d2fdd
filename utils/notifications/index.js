export { planNotifications } from './planNotifications';
export { createNotificationScheduler } from './scheduler';
export { listEnabledAlerts } from './prayerAlerts';
