export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 500;
export const MAX_OCCASIONS = 2000;

export const MAX_RECENT_LOCATIONS = 5;
export const MAX_ADJUSTMENT_MINUTES = 30;
export const MAX_CORRECTION_DAYS = 2;
