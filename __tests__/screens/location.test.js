import { screen } from '@testing-library/react-native';
import { SCENARIOS } from '../../dev/scenarios';
import {
  advanceTime,
  fillFields,
  launchApp,
  pickCity,
  readText,
  restartApp,
  resumeAppAt,
  tapElements,
} from '../support/app';
import { createCityLocation } from '../support/storedData';

const SHIRAZ = createCityLocation('Shiraz');
const SHIRAZ_FIX = { ...SCENARIOS.stationary.fixes[0], lat: 29.62, lon: 52.55 };

async function openPicker(options) {
  const device = await launchApp(options);
  await tapElements('open-times', 'open-location');
  return device;
}

async function requestGps(waitMs = 1000) {
  await tapElements('use-gps');
  await advanceTime(waitMs);
  await advanceTime(0);
}

describe('city search', () => {
  test.each(['Shiraz', ' SHIRAZ ', 'شیراز', 'شيراز'])('%j selects Shiraz', async (query) => {
    await openPicker();
    await pickCity(query);
    expect(readText('location-name')).toBe('Shiraz');
  });

  test('a row shows the province and country', async () => {
    await openPicker();
    await fillFields({ 'city-search': 'shiraz' });
    expect(readText('city-0')).toBe('ShirazFars, Iran');
  });

  test('a common prefix lists 20 cities', async () => {
    await openPicker();
    await fillFields({ 'city-search': 'sant' });
    const rows = screen.getAllByTestId(/^city-\d/);
    expect(rows).toHaveLength(20);
    expect(rows.at(-1)).toHaveTextContent(/^Sant/);
  });

  test('a query without matches says so', async () => {
    await openPicker();
    await fillFields({ 'city-search': 'qqqq' });
    expect(screen.getByText('No city by that name')).toBeOnTheScreen();
  });

  test('the chosen city survives a restart', async () => {
    const device = await openPicker();
    await pickCity('Shiraz');
    await restartApp(device);
    expect(readText('next-prayer')).toContain('Shiraz');
  });

  test.each([
    ['en', ['Tabriz', 'Shiraz']],
    ['fa', ['تبریز', 'شیراز']],
  ])('recent locations are listed newest first in mode %s', async (mode, expectedNames) => {
    await openPicker({
      settings: { mode, recentLocations: [SHIRAZ, createCityLocation('Tabriz')] },
    });
    await pickCity('Tabriz');
    await tapElements('open-location');
    expect(screen.getAllByTestId(/^recent-/)).toHaveLength(2);
    expect(readText('recent-0')).toContain(expectedNames[0]);
    expect(readText('recent-1')).toContain(expectedNames[1]);
  });
});

describe('typed coordinates', () => {
  test.each([
    ['en', '29.62', '52.55', 'near Shiraz'],
    ['fa', '۲۹٫۶۲', '۵۲/۵۵', 'نزدیک شیراز'],
    ['en', '-40', '-30,5', '−40.00°, −30.50°'],
  ])('in mode %s, %s and %s give "%s"', async (mode, latitude, longitude, expectedName) => {
    await openPicker({ settings: { mode } });
    await tapElements('open-coordinates');
    await fillFields({ latitude, longitude });
    await tapElements('coordinates-submit');
    expect(readText('location-name')).toBe(expectedName);
  });

  test('the hemisphere control sets the sign', async () => {
    await openPicker();
    await tapElements('open-coordinates', 'hemisphere-south');
    await fillFields({ latitude: '33.87', longitude: '151.21' });
    await tapElements('coordinates-submit');
    expect(readText('location-name')).toBe('near Sydney');
  });

  test('a latitude above 90 shows an error', async () => {
    await openPicker();
    await tapElements('open-coordinates');
    await fillFields({ latitude: '91', longitude: '10' });
    await tapElements('coordinates-submit');
    expect(screen.getByText('Enter a number from 0 to 90.')).toBeOnTheScreen();
  });
});

describe('Use GPS', () => {
  test('sets a location with a GPS badge', async () => {
    await openPicker();
    await requestGps();
    expect(readText('open-location')).toContain('near TehranGPS');
  });

  test.each([
    ['denied', /Location permission is denied/],
    ['services-off', /Location services are off/],
    ['approximate', /only an approximate location/],
    ['no-fix', 'No GPS signal'],
  ])('scenario %s shows its message and keeps the city', async (scenario, expectedMessage) => {
    await openPicker({ scenario, settings: { location: SHIRAZ } });
    await requestGps(60000);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    await tapElements('header-back');
    expect(readText('location-name')).toBe('Shiraz');
  });

  test('a denial offers the system settings', async () => {
    const device = await openPicker({ scenario: 'denied' });
    await requestGps();
    await tapElements('gps-open-settings');
    expect(device.system.openSettings).toHaveBeenCalledTimes(1);
  });

  test('an accepted approximate fix is labelled', async () => {
    await openPicker({ scenario: 'approximate' });
    await requestGps();
    await tapElements('gps-accept-approximate');
    expect(readText('open-location')).toContain('approximate');
  });

  test('an altitude of -20 m does not change the times', async () => {
    const device = await openPicker({ time: '2023-03-07T08:00:00Z' });
    device.gps.state.fixes = [{ ...SHIRAZ_FIX, lat: 35.6944, lon: 51.4215, altitude: -20 }];
    await requestGps();
    expect([readText('time-sunrise'), readText('time-sunset')]).toEqual(['06:27', '18:04']);
  });
});

describe('GPS refresh', () => {
  async function launchAppWithGpsLocation(nextFixes) {
    const device = await openPicker();
    await requestGps();
    device.gps.state.fixes = nextFixes;
    return device;
  }

  test('runs on return to the foreground', async () => {
    const device = await launchAppWithGpsLocation([SHIRAZ_FIX]);
    await resumeAppAt(device, '2027-01-07T18:00:00Z');
    await advanceTime(1000);
    expect(readText('location-name')).toBe('near Shiraz');
  });

  test('runs at start', async () => {
    await restartApp(await launchAppWithGpsLocation([SHIRAZ_FIX]));
    await advanceTime(1000);
    expect(readText('next-prayer')).toContain('near Shiraz');
  });

  test.each([
    ['a fix', [SHIRAZ_FIX]],
    ['the timeout', []],
  ])('stops the GPS after %s', async (_description, fixes) => {
    const device = await launchAppWithGpsLocation(fixes);
    await restartApp(device);
    await advanceTime(60000);
    expect(device.gps.state.watchCount).toBe(0);
  });

  test('without a fix, keeps the last position and shows its age', async () => {
    const device = await launchAppWithGpsLocation([]);
    await resumeAppAt(device, '2027-01-09T18:00:00Z');
    expect(readText('open-location')).toMatch(/near Tehran.*updated 2 days ago/);
  });

  test('does not replace a city picked by hand', async () => {
    await launchApp({ scenario: 'stationary', settings: { location: SHIRAZ } });
    await advanceTime(5000);
    expect(readText('next-prayer')).toContain('Shiraz');
  });
});
