export const OCCASION_KINDS = ['birthday', 'anniversary', 'memorial'];

/** Lead time of the optional second reminder; 0 disables it. */
export const REMINDER_LEAD_DAYS = [0, 1, 7];
export const DEFAULT_REMINDER_TIME = '09:00';
