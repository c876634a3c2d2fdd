export const ALERT_LEAD_MINUTES = [0, 5, 10, 15, 30, 60];

export const NOTIFICATION_CHANNELS = ['occasion', 'prayer'];
export const OCCASION_NOTIFICATION_PREFIX = 'occasion:';
