import * as fc from 'fast-check';
import {
  addMonths,
  canShiftMonth,
  fromDay,
  monthSpan,
  shiaMonthStatus,
  toDay,
  withMonthShifted,
  withoutCorrection,
} from '../../utils/calendar';
import { dayOf, daysBetween, isoOf } from '../support/days';

const RAMADAN_1448 = { year: 1448, month: 9 };
const startsAround = (corrections) =>
  [-2, -1, 0, 1, 2].map((count) =>
    isoOf(monthSpan('shia', addMonths(RAMADAN_1448, count), corrections).firstDay),
  );

// In the table, Rajab to Shawwal 1448 have 30, 29, 30 and 29 days.
test('a month that began a day later moves no neighbour that can stay', () => {
  const corrections = withMonthShifted(RAMADAN_1448, 1, []);
  expect(corrections).toEqual([{ ...RAMADAN_1448, firstDay: dayOf('2027-02-09') }]);
  expect(startsAround(corrections)).toEqual([
    '2026-12-11',
    '2027-01-10',
    '2027-02-09',
    '2027-03-10',
    '2027-04-08',
  ]);
});

test('a month that began a day earlier moves the neighbours that would have 28 or 31 days', () => {
  expect(startsAround(withMonthShifted(RAMADAN_1448, -1, []))).toEqual([
    '2026-12-11',
    '2027-01-09',
    '2027-02-07',
    '2027-03-09',
    '2027-04-08',
  ]);
});

test('the opposite shift leaves no correction behind', () => {
  expect(withMonthShifted(RAMADAN_1448, -1, withMonthShifted(RAMADAN_1448, 1, []))).toEqual([]);
});

test('a correction that a newer table agrees with changes nothing', () => {
  const corrections = [{ ...RAMADAN_1448, firstDay: dayOf('2027-02-08') }];
  expect(startsAround(corrections)).toEqual(startsAround([]));
  expect(shiaMonthStatus(RAMADAN_1448, corrections)).toBe('printed');
});

test('corrections leave the other lunar calendars alone', () => {
  const corrections = withMonthShifted(RAMADAN_1448, 1, []);
  expect(isoOf(toDay('ummAlQura', { ...RAMADAN_1448, day: 1 }, corrections))).toBe('2027-02-08');
});

test.each([
  [1448, 7, 'confirmed'],
  [1448, 8, 'printed'],
  [1448, 9, 'corrected'],
  [1449, 10, 'printed'],
  [1449, 11, 'estimated'],
])('%i/%i is %s', (year, month, status) => {
  expect(shiaMonthStatus({ year, month }, withMonthShifted(RAMADAN_1448, 1, []))).toBe(status);
});

test('after any run of corrections, months have 29 or 30 days and dates convert both ways', () => {
  const days = daysBetween('2025-01-01', '2030-12-31');
  const step = fc.record({
    count: fc.integer({ min: -6, max: 18 }),
    shift: fc.constantFrom(-1, 1, 0),
  });
  const apply = (corrections, { count, shift }) => {
    const month = addMonths(RAMADAN_1448, count);
    if (shift === 0) return withoutCorrection(month, corrections);
    if (!canShiftMonth(month, shift, corrections)) return corrections;
    const shifted = withMonthShifted(month, shift, corrections);
    expect(monthSpan('shia', month, shifted).firstDay).toBe(
      monthSpan('shia', month, corrections).firstDay + shift,
    );
    return shifted;
  };

  const property = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
    const corrections = steps.reduce(apply, []);
    const wrongDays = days.filter((day) => {
      const date = fromDay('shia', day, corrections);
      const { length } = monthSpan('shia', date, corrections);
      return (length !== 29 && length !== 30) || toDay('shia', date, corrections) !== day;
    });
    expect(wrongDays).toEqual([]);
  });
  fc.assert(property, { seed: 1448, numRuns: 150 });
});
