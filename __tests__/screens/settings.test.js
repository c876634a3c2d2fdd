import { screen, within } from '@testing-library/react-native';
import { launchApp, readText, restartApp, tapElements } from '../support/app';
import { createCityLocation } from '../support/storedData';
import { injectFailure } from '../support/testDevice';

const HOLIDAY_STYLE = { color: '#FF9A8B' };

const getCellNumber = (isoDate) =>
  within(screen.getByTestId(`day-${isoDate}`)).getAllByText(/./)[0];
const changeSetting = (...testIds) => tapElements('open-settings', ...testIds, 'header-back');

test('the palette survives a restart', async () => {
  const device = await launchApp();
  await changeSetting('setting-palette', 'setting-palette-light');
  await restartApp(device);
  expect(screen.getByTestId('month-screen')).toHaveStyle({ backgroundColor: '#F7F1DF' });
});

test('the time format applies to prayer times', async () => {
  await launchApp();
  await changeSetting('setting-24h');
  expect(screen.getByText('Maghrib 5:26 PM')).toBeOnTheScreen();
});

test.each([
  ['setting-asr', 2, 'Herat', 'karachi', 'time-afternoon', '17:25'],
  ['setting-high-latitude', 'angle', 'Helsinki', 'shia', 'time-dawn', '02:33*'],
])(
  '%s set to %s applies to Times',
  async (settingId, option, cityName, school, timeId, expectedTime) => {
    await launchApp({
      time: '2027-06-21T08:00:00Z',
      settings: { school, location: createCityLocation(cityName) },
    });
    await changeSetting(settingId, `${settingId}-${option}`);
    await tapElements('open-times');
    expect(readText(timeId)).toBe(expectedTime);
  },
);

test('a failed save is reported', async () => {
  const device = await launchApp();
  injectFailure(device.store, 'setValue');
  await changeSetting('setting-24h');
  expect(readText('error-banner')).toContain('could not be saved');
});

test('the app starts with an unreadable setting', async () => {
  await launchApp({ settings: { location: { lat: 'north' } } });
  expect(readText('next-prayer')).toContain('Tehran');
});

test('About shows the version and the data credits', async () => {
  await launchApp();
  await tapElements('open-settings', 'open-about');
  expect(readText('about-screen')).toMatch(/Version 1\.2\.3.*GeoNames.*NOAA/);
});

describe.each([
  ['en', { holiday: 'Mab‘ath', afghanDate: '17 Jadi 1405', dawn: '05:02', adjustment: 'Dawn −2' }],
  ['fa', { holiday: 'مبعث', afghanDate: '۱۷ جدی ۱۴۰۵', dawn: '۰۵:۰۲', adjustment: 'اذان صبح −۲' }],
])('in mode %s', (mode, expected) => {
  test('a holiday is coloured and named under the grid', async () => {
    await launchApp({ settings: { mode } });
    expect(getCellNumber('2027-01-06')).toHaveStyle(HOLIDAY_STYLE);
    expect(readText('month-events')).toContain(expected.holiday);
  });

  test('Day detail names a holiday', async () => {
    await launchApp({ settings: { mode } });
    await tapElements('day-2027-01-06');
    expect(readText('detail-screen')).toContain(expected.holiday);
  });

  test('the switch turns holidays off', async () => {
    await launchApp({ settings: { mode } });
    await changeSetting('setting-holidays');
    expect(getCellNumber('2027-01-06')).not.toHaveStyle(HOLIDAY_STYLE);
    expect(screen.queryByTestId('month-events')).toBeNull();
  });

  test('Afghan month names replace the Iranian ones', async () => {
    await launchApp({ settings: { mode } });
    await changeSetting('setting-afghan-months');
    await tapElements('day-2027-01-07');
    expect(readText('date-solar')).toBe(expected.afghanDate);
  });

  test('Times applies an adjustment and says so', async () => {
    await launchApp({ time: '2023-03-07T08:00:00Z', settings: { mode } });
    await changeSetting(
      'setting-adjustments',
      'adjust-dawn-earlier',
      'adjust-dawn-earlier',
      'header-back',
    );
    await tapElements('open-times');
    expect(readText('time-dawn')).toBe(expected.dawn);
    expect(readText('adjustments-notice')).toContain(expected.adjustment);
  });
});

test('Fridays are coloured in Persian mode only', async () => {
  await launchApp({ settings: { mode: 'fa' } });
  expect(getCellNumber('2027-01-08')).toHaveStyle(HOLIDAY_STYLE);
  await tapElements('mode-toggle');
  expect(getCellNumber('2027-01-08')).not.toHaveStyle(HOLIDAY_STYLE);
});
