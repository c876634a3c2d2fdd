import { SATURDAY, SUNDAY } from './time';

/** A mode sets the language and the calendar layout together. `bases[0]` is the primary calendar. */
export const MODES = {
  fa: { direction: 'rtl', firstWeekday: SATURDAY, bases: ['solar', 'lunar', 'gregorian'] },
  en: { direction: 'ltr', firstWeekday: SUNDAY, bases: ['gregorian', 'solar', 'lunar'] },
};
export const MODE_NAMES = Object.keys(MODES);
