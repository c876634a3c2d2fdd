import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleOccasions } from '../../dev/sampleOccasions';
import { advanceTime, fillFields, launchApp, readText, tapElements } from '../support/app';
import { injectFailure, listStoredOccasions } from '../support/testDevice';

async function openEditor(fields, options) {
  const device = await launchApp(options);
  await tapElements('day-2027-01-12', 'add-occasion');
  await fillFields({ 'occasion-title': 'Sara', ...fields });
  return device;
}

test('saves every field in normalised form', async () => {
  const device = await openEditor({
    'occasion-title': ' Sara ',
    'occasion-note': 'Flowers',
    'occasion-year': '۱۹۹۰',
    'occasion-day': '٥',
  });
  await tapElements(
    'occasion-kind-memorial',
    'occasion-remind',
    'occasion-lead',
    'occasion-lead-7',
  );
  await fillFields({ 'occasion-hour': '۷', 'occasion-minute': '5' });
  await tapElements('occasion-save');
  expect(listStoredOccasions(device)).toMatchObject([
    {
      title: 'Sara',
      note: 'Flowers',
      kind: 'memorial',
      basis: 'gregorian',
      month: 1,
      day: 5,
      originYear: 1990,
      remind: true,
      remindTime: '07:05',
      remindDaysBefore: 7,
    },
  ]);
});

test.each([
  ['Enter a title.', { 'occasion-title': '  ' }],
  ['This has 61 characters; the most is 60.', { 'occasion-title': 'a'.repeat(61) }],
  ['This has 501 characters; the most is 500.', { 'occasion-note': 'a'.repeat(501) }],
  ['January has at most 31 days.', { 'occasion-day': '32' }],
  ['Enter a number from 1 to 2027.', { 'occasion-year': '2028' }],
])('refuses to save with the error "%s"', async (expectedError, fields) => {
  const device = await openEditor(fields);
  await tapElements('occasion-save');
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(listStoredOccasions(device)).toEqual([]);
});

test('a basis change converts the date in the origin year', async () => {
  await openEditor({ 'occasion-year': '1953', 'occasion-day': '2' });
  await tapElements('occasion-month', 'occasion-month-10', 'occasion-basis-lunar');
  expect(screen.getByTestId('occasion-day')).toHaveDisplayValue('22');
  expect(readText('occasion-month')).toContain('Muharram');
  expect(screen.getByTestId('occasion-year')).toHaveDisplayValue('1373');
});

test('a basis change before solar 1304 asks for the date again', async () => {
  await openEditor({ 'occasion-year': '1920' });
  await tapElements('occasion-basis-solar');
  expect(screen.getByText(/Enter the date again/)).toBeOnTheScreen();
  expect(screen.getByTestId('occasion-day')).toHaveDisplayValue('');
});

test('a double tap on Save saves once', async () => {
  const device = await openEditor();
  await tapElements('occasion-pick-photo');
  const importPhoto = jest.spyOn(device.photos, 'importPhoto');
  fireEvent.press(screen.getByTestId('occasion-save'));
  fireEvent.press(screen.getByTestId('occasion-save'));
  await advanceTime(0);
  expect(listStoredOccasions(device)).toHaveLength(1);
  expect(importPhoto).toHaveBeenCalledTimes(1);
});

test('saves without a photo after the gallery is refused', async () => {
  const device = await openEditor();
  injectFailure(device.photos, 'pickPhoto');
  await tapElements('occasion-pick-photo');
  expect(readText('pick-failure')).toContain('save without a photo');
  await tapElements('occasion-save');
  expect(listStoredOccasions(device)).toMatchObject([{ title: 'Sara', photoPath: null }]);
});

test('refuses occasion number 2,001', async () => {
  await openEditor({}, { occasions: createSampleOccasions(2000) });
  await tapElements('occasion-save');
  expect(readText('save-failure')).toContain('at most 2000 occasions');
});

describe('leaving', () => {
  test('with changes keeps them if the user cancels', async () => {
    await openEditor();
    await tapElements('header-back', 'confirm-cancel');
    expect(screen.getByTestId('occasion-title')).toHaveDisplayValue('Sara');
  });

  test('with changes proceeds if the user confirms', async () => {
    await openEditor();
    await tapElements('header-back', 'confirm-accept');
    expect(screen.getByTestId('detail-screen')).toBeOnTheScreen();
  });

  test('without changes needs no confirmation', async () => {
    await openEditor({ 'occasion-title': '' });
    await tapElements('header-back');
    expect(screen.getByTestId('detail-screen')).toBeOnTheScreen();
  });
});
