import { screen } from '@testing-library/react-native';
import { advanceTime, fillFields, launchApp, readText, tapElements } from '../support/app';
import { createCityLocation } from '../support/storedData';

async function showNewYear(yearText, settings) {
  await launchApp({ settings });
  await tapElements('open-new-year');
  await fillFields({ 'new-year-input': yearText });
}

test.each([
  ['1403', 'Tehran', 'Wednesday 1 Farvardin 1403', '06:36'],
  ['1402', 'Tehran', 'Tuesday 1 Farvardin 1402', '00:54'],
  ['1402', 'Toronto', 'Monday 29 Esfand 1401', '17:24'],
  ['۱۴۰۶', 'Tehran', 'Saturday 29 Esfand 1405', '23:55'],
])('%s begins in %s on %s at %s', async (yearText, cityName, expectedDate, expectedTime) => {
  await showNewYear(yearText, { location: createCityLocation(cityName) });
  expect(readText('new-year-date')).toBe(expectedDate);
  expect(readText('new-year-time')).toBe(expectedTime);
});

test('a moment in Esfand also shows the date of 1 Farvardin', async () => {
  await showNewYear('1406');
  expect(readText('new-year-first-day')).toBe('Sunday 1 Farvardin 1406');
});

test.each([
  ['en', '12:54 AM', 'just after midnight'],
  ['fa', '۱۲:۵۴ بامداد', 'کمی پس از نیمه‌شب'],
])('00:54 is unambiguous in 12-hour form in mode %s', async (mode, expectedTime, expectedNote) => {
  await showNewYear('1402', { mode, use24h: false });
  expect(readText('new-year-moment')).toContain(`${expectedTime}${expectedNote}`);
});

test('a year outside the range shows an error', async () => {
  await showNewYear('1450');
  expect(screen.getByText('Enter a number from 1350 to 1449.')).toBeOnTheScreen();
});

// The announced moment of 1403 is 06:36:26 in Tehran.
test('the countdown shows the time to the coming new year', async () => {
  await launchApp({ time: '2024-03-18T03:32:00+03:30' });
  await tapElements('open-new-year');
  expect(readText('new-year-countdown')).toMatch(
    /^Until the new year 14032days3hours4minutes2\dseconds$/,
  );
});

test('the countdown moves to the next year once the moment passes', async () => {
  await launchApp({ time: '2024-03-20T06:36:15+03:30' });
  await tapElements('open-new-year');
  await advanceTime(20000);
  expect(screen.getByText('Until the new year 1404')).toBeOnTheScreen();
});
