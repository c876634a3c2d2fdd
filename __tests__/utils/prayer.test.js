import { nextPrayer, timesFor } from '../../utils/prayer';
import { offsetMinutes } from '../../utils/zones';
import { dayOf } from '../support/days';
import { prayerErrors } from '../support/prayerErrors';
import { cityNamed } from '../support/tables';

/** "00:13*+1" is a fallback time on the next civil day. */
function clockText({ time, flag }, day, tz) {
  if (flag === 'undefined') return time === null ? '-' : 'undefined, with a time';
  const minutes = Math.round(time / 6e4) + offsetMinutes(tz, time);
  const clock = new Date(minutes * 6e4).toISOString().slice(11, 16);
  return `${clock}${flag === 'fallback' ? '*' : ''}${minutes >= (day + 1) * 1440 ? '+1' : ''}`;
}

function timetable(city, iso, options) {
  const query = { ...cityNamed(city), day: dayOf(iso), ...options };
  return timesFor(query)
    .entries.map((entry) => clockText(entry, query.day, query.tz))
    .join(' ');
}

// The first three agree with timetables published in Iran.
test.each`
  city              | iso             | options                                       | expected
  ${'Tehran'}       | ${'2023-03-07'} | ${{ school: 'tehran' }}                       | ${'05:04 06:27 12:15 15:33 18:04 18:23 19:09 23:33'}
  ${'Tehran'}       | ${'2024-06-20'} | ${{ school: 'tehran' }}                       | ${'03:02 04:49 12:06 15:55 19:23 19:45 20:44 23:13'}
  ${'Tehran'}       | ${'2024-11-27'} | ${{ school: 'tehran' }}                       | ${'05:24 06:52 11:52 14:33 16:52 17:12 18:01 23:08'}
  ${'Tehran'}       | ${'2024-06-21'} | ${{ school: 'shia' }}                         | ${'03:14 04:49 12:06 15:55 19:24 19:42 20:44 23:19'}
  ${'Tehran'}       | ${'2022-06-21'} | ${{ school: 'tehran' }}                       | ${'04:02 05:49 13:06 16:55 20:23 20:45 21:44 00:13+1'}
  ${'Tehran'}       | ${'2015-12-14'} | ${{ school: 'tehran' }}                       | ${'05:36 07:06 11:59 14:34 16:52 17:12 18:03 23:14'}
  ${'Helsinki'}     | ${'2027-06-21'} | ${{ school: 'shia' }}                         | ${'02:37* 03:54 13:22 18:04 22:50 23:43 23:54* 00:43*+1'}
  ${'Helsinki'}     | ${'2027-06-21'} | ${{ school: 'shia', highLatMethod: 'angle' }} | ${'02:33* 03:54 13:22 18:04 22:50 23:43 00:01*+1 00:42*+1'}
  ${'Longyearbyen'} | ${'2027-06-21'} | ${{ school: 'shia' }}                         | ${'- - 12:59 19:08 - - - -'}
  ${'Longyearbyen'} | ${'2027-12-21'} | ${{ school: 'shia' }}                         | ${'08:25 - 11:55 - - - 14:28 -'}
  ${'Vancouver'}    | ${'2027-06-21'} | ${{ school: 'mwl' }}                          | ${'02:45* 05:07 13:14 17:32 21:22 21:22 00:44+1 01:14+1'}
  ${'Reykjavík'}    | ${'2027-06-21'} | ${{ school: 'tehran' }}                       | ${'02:04* 02:55 13:29 18:22 00:04+1 00:12*+1 00:40*+1 01:04*+1'}
  ${'Apia'}         | ${'2027-01-07'} | ${{ school: 'mwl' }}                          | ${'04:47 06:06 12:33 15:57 19:00 19:00 20:14 00:33+1'}
  ${'Tabuk'}        | ${'2023-03-24'} | ${{ school: 'makkah' }}                       | ${'05:13 06:34 12:40 16:08 18:47 18:47 20:47 00:40+1'}
  ${'Herat'}        | ${'2027-06-21'} | ${{ school: 'karachi', asrFactor: 2 }}        | ${'03:24 05:09 12:23 17:25 19:37 19:37 21:22 00:23+1'}
`('$city on $iso, $options', ({ city, iso, options, expected }) => {
  expect(timetable(city, iso, options)).toBe(expected);
});

test('99% of times are within 1 s of full VSOP87, and all within 5 s', () => {
  const errors = prayerErrors(700, 'accuracy');
  expect(errors.length).toBeGreaterThan(4500);
  expect(errors[Math.floor(errors.length * 0.99)]).toBeLessThan(1);
  expect(errors.at(-1)).toBeLessThan(5);
});

const tehran = { ...cityNamed('Tehran'), school: 'tehran', day: dayOf('2024-06-20') };

test("Makkah's isha is 90 minutes after sunset, and 120 in Umm al-Qura's Ramadan", () => {
  const delays = ['2024-03-10', '2024-03-11', '2024-04-09', '2024-04-10'].map((iso) => {
    const { entries } = timesFor({ ...cityNamed('Mecca'), school: 'makkah', day: dayOf(iso) });
    return Math.round((entries[6].time - entries[4].time) / 6e4);
  });
  expect(delays).toEqual([90, 120, 120, 90]);
});

test('at UTC+14, a date has the transit of its own noon', () => {
  const kiritimati = { lat: 1.87, lon: -157.43, tz: 'Pacific/Kiritimati' };
  const noon = timesFor({ ...kiritimati, school: 'mwl', day: dayOf('2027-01-07') }).entries[2];
  expect(new Date(noon.time).toISOString()).toMatch(/^2027-01-06T22:3/);
});

test('an adjustment moves its own entry and no other', () => {
  const adjustments = { dawn: -10, maghrib: 3 };
  expect(timetable('Tehran', '2024-06-20', { school: 'tehran', adjustments })).toBe(
    '02:52 04:49 12:06 15:55 19:23 19:48 20:44 23:13',
  );
});

test('height moves no time', () => {
  expect(timesFor({ ...tehran, altitude: -20, elevationM: -20 })).toEqual(timesFor(tehran));
});

test.each([
  [{ lat: 91 }, /Latitude 91/],
  [{ lat: NaN }, /Latitude NaN/],
  [{ lon: -181 }, /Longitude -181/],
  [{ day: 1.5 }, /whole number/],
  [{ tz: 'Mars/Olympus' }, /time zone/],
  [{ school: 'constructor' }, /school/],
  [{ asrFactor: 3 }, /factor/],
  [{ highLatMethod: 'seventh' }, /method/],
])('%j is refused by name', (change, cause) => {
  expect(() => timesFor({ ...tehran, ...change })).toThrow(cause);
});

test.each([
  ['2016-03-29T22:30+04:30', 'midnight', '2016-03-30T00:26+04:30'],
  ['2016-03-30T00:10+04:30', 'midnight', '2016-03-30T00:26+04:30'],
  ['2016-03-30T00:27+04:30', 'dawn', '2016-03-30T05:28+04:30'],
  ['2024-06-20T03:03+03:30', 'noon', '2024-06-20T12:06+03:30'],
  ['2024-06-20T13:00+03:30', 'maghrib', '2024-06-20T19:45+03:30'],
])('in Tehran at %s the next prayer is %s', (now, name, time) => {
  expect(nextPrayer(tehran, Date.parse(now))).toMatchObject({ name, time: Date.parse(time) });
});

test('the afternoon is next only for the other schools', () => {
  const now = Date.parse('2024-06-20T13:00+03:30');
  expect(nextPrayer({ ...tehran, school: 'mwl' }, now).name).toBe('afternoon');
});
