import { screen } from '@testing-library/react-native';
import { launchApp, readText, tapElements } from '../support/app';

let createUuid;

beforeEach(async () => {
  const device = await launchApp();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  createUuid = jest.spyOn(device.system, 'createUuid').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  await tapElements('open-occasions', 'add-occasion');
});

afterEach(() => console.error.mockRestore());

test('a crashed screen offers a way back to the calendar', async () => {
  await tapElements('error-reset');
  expect(readText('month-title')).toBe('January 2027');
});

test('a crashed screen can be retried', async () => {
  createUuid.mockRestore();
  await tapElements('error-retry');
  expect(screen.getByTestId('occasion-title')).toBeOnTheScreen();
});
