import { SECOND } from './time';

export const NORTH_REFS = ['true', 'magnetic'];
export const COMPASS_MODES = ['magnetic', 'gps'];

export const MIN_COURSE_SPEED_MPS = 1.5;
export const MAX_COURSE_ACCURACY_M = 20;
export const GPS_FIX_TIMEOUT_MS = 60 * SECOND;
/** An older course no longer indicates the user's heading. */
export const GPS_COURSE_TIMEOUT_MS = 5 * SECOND;

export const SENSOR_INTERVAL_MS = 40;
/** A sensor that sends no reading for this long is treated as unavailable. */
export const SENSOR_TIMEOUT_MS = 3 * SECOND;

/** Hysteresis thresholds for "facing the qibla", so that sensor noise does not repeat the haptic. */
export const ALIGNMENT_ENTER_DEGREES = 3;
export const ALIGNMENT_EXIT_DEGREES = 6;
