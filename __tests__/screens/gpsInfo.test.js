import { screen } from '@testing-library/react-native';
import { advanceTime, launchApp, readText, tapElements } from '../support/app';

const READING_NAMES =
  'latitude longitude altitude accuracy speed course fix-time declination'.split(' ');

const readAllValues = () => READING_NAMES.map((name) => readText(`gps-${name}`));

async function openGpsInfo(options) {
  await launchApp(options);
  await tapElements('open-compass', 'open-gps-info');
  await advanceTime(500);
}

test('shows all eight readings', async () => {
  await openGpsInfo({ scenario: 'walking' });
  expect(readAllValues()).toEqual([
    '35.70130°',
    '51.41910°',
    '1190 m',
    '5 m',
    '1.8 m/s',
    '195.0°',
    '16:44:00',
    '5.0°',
  ]);
});

test('shows a missing value as unknown', async () => {
  await openGpsInfo({ scenario: 'stationary' });
  expect(readText('gps-course')).toBe('Unknown');
});

test('explains a denied permission', async () => {
  await openGpsInfo({ scenario: 'denied' });
  expect(screen.getByText(/Location permission is denied/)).toBeOnTheScreen();
});

test('calls the magnetic model out of date from 2030', async () => {
  await openGpsInfo({ scenario: 'stationary', time: '2030-01-02T00:00:00Z' });
  expect(screen.getByText(/magnetic model is out of date/)).toBeOnTheScreen();
});
