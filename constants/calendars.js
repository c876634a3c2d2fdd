/** The solar years that can be browsed. */
export const FIRST_YEAR = 1350;
export const LAST_YEAR = 1449;

/** The converter reaches further back, to the year in which Iran adopted this calendar. */
export const FIRST_CONVERTIBLE_YEAR = 1304;

/** The three kinds of date that people speak of. "lunar" stands for the chosen variant. */
export const BASES = ['solar', 'gregorian', 'lunar'];
export const LUNAR_VARIANTS = ['shia', 'islamicWestern', 'ummAlQura'];

/** The years that both lunar tables cover. */
export const FIRST_LUNAR_YEAR = 1343;
export const LAST_LUNAR_YEAR = 1500;

export const RAMADAN = 9;
