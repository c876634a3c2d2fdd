import { launchApp, readText, tapElements } from '../support/app';

const MARCH_2023 = '2023-03-07T08:00:00Z';

test.each([
  ['en', 'solar', 'Esfand 1401'],
  ['en', 'gregorian', 'March 2023'],
  ['en', 'lunar', "Sha'ban 1444"],
  ['fa', 'lunar', 'شعبان ۱۴۴۴'],
])('in mode %s, the %s month is %s', async (mode, basis, expectedTitle) => {
  await launchApp({ time: MARCH_2023, settings: { mode } });
  await tapElements('open-times', 'open-timetable', `timetable-basis-${basis}`);
  expect(readText('timetable-title')).toBe(expectedTitle);
});

test.each([
  ['en', ['05:04', '06:27', '12:15', '18:04', '18:23', '23:33']],
  ['fa', ['۰۵:۰۴', '۰۶:۲۷', '۱۲:۱۵', '۱۸:۰۴', '۱۸:۲۳', '۲۳:۳۳']],
])('a row holds the published times in mode %s', async (mode, expectedTimes) => {
  await launchApp({ time: MARCH_2023, settings: { mode } });
  await tapElements('open-times', 'open-timetable', 'timetable-basis-gregorian');
  expect(readText('timetable-row-7')).toContain(expectedTimes.join(''));
});

test.each([
  ['2027-01-07', 'Ramadan 1448'],
  ['2027-03-01', 'Ramadan 1448'],
  ['2027-04-01', 'Ramadan 1449'],
  ['2071-03-20', 'Ramadan 1493'],
])('on %s, one tap opens %s', async (isoDate, expectedTitle) => {
  await launchApp({ time: `${isoDate}T08:00:00Z` });
  await tapElements('open-times', 'open-ramadan');
  expect(readText('timetable-title')).toBe(expectedTitle);
});

test.each([
  ['en', /^\w+day \d+ Ramadan \(.*\): Dawn /gm],
  ['fa', /^.+ رمضان \(.*\): اذان صبح /gm],
])('sharing Ramadan 1448 sends its 30 days in mode %s', async (mode, linePattern) => {
  const device = await launchApp({ settings: { mode } });
  await tapElements('open-times', 'open-ramadan', 'share-month');
  const [sharedText] = device.sharing.shareText.mock.lastCall;
  expect(sharedText.match(linePattern)).toHaveLength(30);
});
