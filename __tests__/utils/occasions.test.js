import * as fc from 'fast-check';
import { fromDay, toDay } from '../../utils/calendar';
import {
  createDateIndex,
  findNextOccurrence,
  findOccasionsOnDay,
  occurrencesBetween,
} from '../../utils/occasions';
import { range } from '../../utils/numbers';
import { dayOf, isoOf } from '../support/days';

const PROPERTY_OPTIONS = { seed: 1405, numRuns: 100 };
const MAX_MONTH_LENGTHS = {
  solar: [31, 31, 31, 31, 31, 31, 30, 30, 30, 30, 30, 30],
  gregorian: [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31],
  lunar: Array(12).fill(30),
};

const listAllDates = (basis) =>
  MAX_MONTH_LENGTHS[basis].flatMap((length, index) =>
    range(1, length).map((day) => ({ basis, month: index + 1, day })),
  );

/** One whole year of a basis. */
const yearArbitrary = fc
  .record({
    basis: fc.constantFrom('solar', 'gregorian', 'lunar'),
    variant: fc.constantFrom('shia', 'islamicWestern', 'ummAlQura'),
    day: fc.integer({ min: dayOf('1971-03-21'), max: dayOf('2071-03-20') }),
  })
  .map(({ basis, variant, day }) => {
    const calendar = basis === 'lunar' ? variant : basis;
    const { year } = fromDay(calendar, day);
    const firstDay = toDay(calendar, { year, month: 1, day: 1 });
    const lastDay = toDay(calendar, { year: year + 1, month: 1, day: 1 }) - 1;
    return { basis, variant, calendar, firstDay, lastDay };
  });

test("every date occurs once a year, on its own day or a shorter month's last", () => {
  const property = fc.property(yearArbitrary, ({ basis, variant, calendar, firstDay, lastDay }) =>
    listAllDates(basis).every((occasion) => {
      const days = occurrencesBetween(occasion, firstDay, lastDay, variant);
      const date = fromDay(calendar, days[0]);
      const isClamped = date.day < occasion.day && fromDay(calendar, days[0] + 1).day === 1;
      return (
        days.length === 1 &&
        date.month === occasion.month &&
        (date.day === occasion.day || isClamped)
      );
    }),
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the date index finds each occasion on its occurrence and on no other day', () => {
  const property = fc.property(yearArbitrary, ({ basis, variant, firstDay, lastDay }) => {
    const occasions = listAllDates(basis);
    const dateIndex = createDateIndex(occasions);
    const foundDays = range(firstDay, lastDay).flatMap((day) =>
      findOccasionsOnDay(dateIndex, day, variant).map(() => day),
    );
    expect(foundDays).toEqual(
      occasions.flatMap((occasion) => occurrencesBetween(occasion, firstDay, lastDay, variant)),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['30 Esfand', { basis: 'solar', month: 12, day: 30 }, '2025', ['2025-03-20', '2026-03-20']],
  ['29 February', { basis: 'gregorian', month: 2, day: 29 }, '2024', ['2024-02-29', '2025-02-28']],
  ['30 Ramadan', { basis: 'lunar', month: 9, day: 30 }, '2019', ['2019-06-04', '2020-05-23']],
])("%s falls on a short month's last day", (_name, occasion, firstYear, expectedDates) => {
  const firstDay = dayOf(`${firstYear}-01-01`);
  expect(occurrencesBetween(occasion, firstDay, firstDay + 730, 'shia').map(isoOf)).toEqual(
    expectedDates,
  );
});

test('a lunar occasion can fall twice in one solar year', () => {
  const occasion = { basis: 'lunar', month: 9, day: 21 };
  const days = occurrencesBetween(occasion, dayOf('2025-03-21'), dayOf('2026-03-20'), 'shia');
  expect(days.map(isoOf)).toEqual(['2025-03-22', '2026-03-11']);
});

test.each([
  ['2026-10-02', '2026-10-02'],
  ['2026-10-03', '2027-10-02'],
])('from %s, the next 10 Mehr is %s', (startDate, expectedDate) => {
  const occasion = { basis: 'solar', month: 7, day: 10 };
  expect(isoOf(findNextOccurrence(occasion, dayOf(startDate), 'shia'))).toBe(expectedDate);
});
