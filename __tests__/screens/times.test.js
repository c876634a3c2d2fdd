import { screen } from '@testing-library/react-native';
import { launchApp, pickCity, readText, tapElements } from '../support/app';
import { createCityLocation } from '../support/storedData';
import { injectFailure } from '../support/testDevice';

const ENTRY_NAMES = 'dawn sunrise noon afternoon sunset maghrib isha midnight'.split(' ');

const readColumn = (prefix = 'time') =>
  ENTRY_NAMES.map((name) => readText(`${prefix}-${name}`)).join(' ');

async function openTimes(cityName, isoDate, settings) {
  const device = await launchApp({
    time: `${isoDate}T08:00:00Z`,
    settings: { location: createCityLocation(cityName), ...settings },
  });
  await tapElements('open-times');
  return device;
}

test.each([
  ['Tehran', '2024-06-21', '03:14 04:49 12:06 15:55 19:24 19:42 20:44 23:19'],
  ['Helsinki', '2027-06-21', '02:37* 03:54 13:22 18:04 22:50 23:43 23:54* 00:43*'],
  ['Longyearbyen', '2027-06-21', '------- ------- 12:59 19:08 ------- ------- ------- -------'],
])('lists eight Shia entries for %s on %s', async (cityName, isoDate, expectedTimes) => {
  await openTimes(cityName, isoDate);
  await tapElements('times-school', 'times-school-shia');
  expect(readColumn()).toBe(expectedTimes);
});

test.each([
  ['Tehran', []],
  ['Helsinki', ['*']],
  ['Longyearbyen', ['-------']],
])('in %s at midsummer, the legend explains %j', async (cityName, expectedSymbols) => {
  await openTimes(cityName, '2027-06-21');
  const legendLines = screen.queryAllByText(/^(\*|-------) /);
  expect(legendLines.map((line) => line.props.children.split(' ')[0])).toEqual(expectedSymbols);
});

test('a fresh install uses Tehran and the University of Tehran school', async () => {
  await launchApp({ time: '2023-03-07T08:00:00Z' });
  await tapElements('open-times');
  expect(readColumn()).toBe('05:04 06:27 12:15 15:33 18:04 18:23 19:09 23:33');
});

test('shows the UTC offset of the date', async () => {
  await openTimes('Tehran', '2022-06-21');
  expect(readText('open-location')).toContain('UTC+4:30');
});

test('marks an entry on the next civil day', async () => {
  await openTimes('Tehran', '2022-06-21');
  expect(readText('entry-midnight')).toBe('Midnight00:13next day');
});

test('marks an entry after a clock change with its own offset', async () => {
  // Beirut moved its clocks from 00:00 to 01:00 on 2024-03-31.
  await openTimes('Beirut', '2024-03-30', { school: 'mwl', adjustments: { midnight: 30 } });
  expect(readText('entry-midnight')).toMatch(/01:\d\dnext day, UTC\+3$/);
});

test('captions the afternoon row for a Shia school', async () => {
  await openTimes('Tehran', '2024-06-21');
  expect(readText('entry-afternoon')).toContain('non-Shia schools');
});

test.each([
  ['tehran', 1],
  ['shia', 1],
  ['mwl', 0],
])('school %s shows %i endorsement footnotes', async (school, expectedCount) => {
  await openTimes('Tehran', '2024-06-21', { school });
  expect(screen.queryAllByTestId('endorsement-notice')).toHaveLength(expectedCount);
});

test('the date picker changes the date', async () => {
  await openTimes('Tehran', '2024-10-15');
  await tapElements('times-date', 'picker-month-next', 'picker-day-2024-11-27');
  expect(readColumn()).toBe('05:24 06:52 11:52 14:33 16:52 17:12 18:01 23:08');
});

test('a school picked on Times can become the default', async () => {
  await openTimes('Tehran', '2024-06-21');
  await tapElements(
    'times-school',
    'times-school-mwl',
    'make-default-school',
    'header-back',
    'open-settings',
  );
  expect(readText('setting-school')).toContain('Muslim World League');
});

describe('Day detail', () => {
  beforeEach(() => launchApp({ time: '2015-12-01T08:00:00Z' }));

  test("shows the day's times", async () => {
    await tapElements('day-2015-12-14');
    expect(readColumn('detail-time')).toBe('05:36 07:06 11:59 14:34 16:52 17:12 18:03 23:14');
  });

  test('opens Times on the same date', async () => {
    await tapElements('day-2015-12-14', 'detail-open-times');
    expect(readText('times-date')).toContain('Monday 14 December 2015');
  });
});

describe('Compare', () => {
  test('adds a column for another school', async () => {
    await openTimes('Vancouver', '2027-06-21');
    await tapElements('compare-toggle', 'compare-school', 'compare-school-mwl');
    expect(readColumn('compare-time')).toBe('02:45* 05:07 13:14 17:32 21:22 21:22 00:44 01:14');
  });

  test('adds a column for another date', async () => {
    await openTimes('Tehran', '2024-06-01');
    await tapElements(
      'compare-toggle',
      'compare-kind-date',
      'compare-date',
      'picker-day-2024-06-20',
    );
    expect(readColumn('compare-time')).toBe('03:02 04:49 12:06 15:55 19:23 19:45 20:44 23:13');
  });

  test.each([
    ['en', 'Helsinki', '22:50', 'Tehran'],
    ['fa', 'هلسینکی', '۲۲:۵۰', 'تهران'],
  ])(
    'adds a column for another city in mode %s',
    async (mode, query, expectedSunset, expectedCity) => {
      await openTimes('Tehran', '2027-06-21', { mode });
      await tapElements('compare-toggle', 'compare-kind-location');
      await pickCity(query);
      expect(readText('compare-time-sunset')).toBe(expectedSunset);
      expect(readText('location-name')).toBe(expectedCity);
    },
  );
});

describe('sharing a day', () => {
  test.each([
    ['en', /^Tuesday 7 March 2023\n.*\nTehran, .*\n\nDawn 05:04\nSunrise 06:27\n/],
    ['fa', /^سه‌شنبه ۱۶ اسفند ۱۴۰۱\n.*\nتهران، .*\n\nاذان صبح ۰۵:۰۴\n/],
  ])('sends the date, location and times in mode %s', async (mode, expectedText) => {
    const device = await openTimes('Tehran', '2023-03-07', { mode });
    await tapElements('share-day');
    expect(device.sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(expectedText));
  });

  test('reports a failure', async () => {
    const device = await openTimes('Tehran', '2023-03-07');
    injectFailure(device.sharing, 'shareText');
    await tapElements('share-day');
    expect(readText('error-banner')).toContain('Sharing did not open');
  });
});
