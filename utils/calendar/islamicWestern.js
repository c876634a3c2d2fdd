/** Julian day 1948440, the civil epoch. */
const EPOCH_DAY = -492148;
const DAYS_IN_30_YEARS = 10631;

// (11 × year + 3) / 30 counts the leap days of years 2, 5, 7, 10, 13, 16, 18, 21, 24, 26 and 29.
const monthStart = (year, month) =>
  EPOCH_DAY + (year - 1) * 354 + Math.floor((11 * year + 3) / 30) + Math.ceil((month - 1) * 29.5);

/** The civil tabular lunar calendar. */
export const islamicWestern = {
  fromDay(day) {
    const year = Math.floor((30 * (day - EPOCH_DAY) + 15) / DAYS_IN_30_YEARS) + 1;
    const month = Math.min(12, Math.floor((day - monthStart(year, 1)) / 29.5) + 1);
    return { year, month, day: day - monthStart(year, month) + 1 };
  },
  monthStart,
};
