import { BASES } from '../../constants/calendars';
import { calendarOfBasis, fromDay } from '../calendar';
import { range } from '../numbers';

const MAX_DAY_OF_MONTH = 31;

const getDateKey = (basis, month, day) => `${basis}/${month}/${day}`;

/** Indexes occasions by their stored date, so that a lookup does not scan all of them. */
export function createDateIndex(occasions) {
  const dateIndex = new Map();
  for (const occasion of occasions) {
    const key = getDateKey(occasion.basis, occasion.month, occasion.day);
    if (!dateIndex.has(key)) dateIndex.set(key, []);
    dateIndex.get(key).push(occasion);
  }
  return dateIndex;
}

/** Returns the occasions that occur on `day`: the inverse of `occurrencesBetween`. */
export function findOccasionsOnDay(dateIndex, day, lunarVariant, corrections) {
  return BASES.flatMap((basis) => {
    const calendar = calendarOfBasis(basis, lunarVariant);
    const date = fromDay(calendar, day, corrections);
    const isLastOfMonth = fromDay(calendar, day + 1, corrections).day === 1;
    const storedDays = isLastOfMonth ? range(date.day, MAX_DAY_OF_MONTH) : [date.day];
    return storedDays.flatMap(
      (storedDay) => dateIndex.get(getDateKey(basis, date.month, storedDay)) ?? [],
    );
  });
}
