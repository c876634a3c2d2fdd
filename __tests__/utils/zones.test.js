import { instantOf, isKnownZone, offsetMinutes, wallClock } from '../../utils/zones';
import { dayOf } from '../support/days';

test.each([
  ['Asia/Tehran', '2022-06-21', 270],
  ['Asia/Tehran', '2024-06-21', 210],
  ['Asia/Kabul', '2027-01-07', 270],
  ['America/Toronto', '2023-03-20', -240],
  ['Europe/Berlin', '2040-07-01', 120],
  ['Europe/Berlin', '2070-07-01', 120],
  ['Europe/London', '2027-01-07', 0],
])('%s on %s is %i minutes east', (tz, iso, minutes) => {
  expect(offsetMinutes(tz, Date.parse(iso))).toBe(minutes);
});

test.each([
  ['Asia/Tehran', true],
  ['asia/tehran', true],
  ['Asia/Calcutta', true],
  ['GMT+03:30', false],
  [undefined, false],
])('isKnownZone(%j) is %s', (tz, expected) => {
  expect(isKnownZone(tz)).toBe(expected);
});

test('a wall clock can be on the next day', () => {
  expect(wallClock('Asia/Tehran', Date.parse('2022-10-14T21:00Z'))).toEqual({
    day: dayOf('2022-10-15'),
    minutes: 30,
    offset: 210,
  });
});

test.each([
  ['a plain time', '2027-03-28', 9 * 60, '2027-03-28T07:00Z'],
  ['a skipped time', '2027-03-28', 150, '2027-03-28T01:30Z'],
  ['a doubled time', '2027-10-31', 150, '2027-10-31T00:30Z'],
])('%s in Berlin has one instant', (_, iso, minutes, expected) => {
  const offsetAt = (time) => offsetMinutes('Europe/Berlin', time);
  expect(instantOf(offsetAt, dayOf(iso), minutes)).toBe(Date.parse(expected));
});
