import { SECOND } from './time';

export const NORTH_REFS = ['true', 'magnetic'];
export const COMPASS_MODES = ['magnetic', 'gps'];

export const MIN_COURSE_SPEED_MPS = 1.5;
export const MAX_COURSE_ACCURACY_M = 20;
export const NO_SIGNAL_AFTER = 60 * SECOND;
/** A course this old says nothing about where the walker faces now. */
export const COURSE_STALE_AFTER = 5 * SECOND;

export const SENSOR_INTERVAL = 40;
/** A sensor that is listed but sends nothing for this long counts as missing. */
export const SENSOR_SILENT_AFTER = 3 * SECOND;

/** The qibla is faced within the first angle, and stays so until the second, in degrees. */
export const FACING_WITHIN = 3;
export const FACING_UNTIL = 6;
