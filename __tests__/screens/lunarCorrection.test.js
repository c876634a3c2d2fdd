import { screen } from '@testing-library/react-native';
import { createOccasion } from '../../dev/sampleOccasions';
import { launchApp, readText, restartApp, tapElements } from '../support/app';
import { listPendingTimes } from '../support/testDevice';

// The table starts Ramadan 1448 on Monday 2027-02-08.
describe.each([
  [
    'en',
    {
      date: '1 Ramadan 1448corrected',
      holiday: /Martyrdom of Imam Ali/,
      weekday: 'Tue',
      original: 'Monday',
    },
  ],
  [
    'fa',
    {
      date: '۱ رمضان ۱۴۴۸اصلاح‌شده',
      holiday: /شهادت امام علی/,
      weekday: 'سه‌شنبه',
      original: 'دوشنبه',
    },
  ],
])('Ramadan corrected to a day later in mode %s', (mode, expected) => {
  let device;

  beforeEach(async () => {
    device = await launchApp({
      time: '2027-02-09T03:00:00Z',
      settings: { mode },
      occasions: [createOccasion({ basis: 'lunar', month: 9, day: 3, remind: true })],
    });
    await tapElements('day-2027-02-09', 'detail-open-correction', 'correction-later');
  });

  test('reads "corrected" on Day detail', async () => {
    await tapElements('header-back');
    expect(readText('date-shia-row')).toContain(expected.date);
  });

  test('can be undone', async () => {
    await tapElements('undo-correction-1448-9');
    expect(readText('correction-first-day')).toContain(expected.original);
  });

  test('moves the reminder of a lunar occasion', () => {
    expect(listPendingTimes(device)[0]).toBe('2027-02-11T05:30:00.000Z');
  });

  test('moves the mark of a lunar occasion, also after a restart', async () => {
    await restartApp(device);
    expect(screen.getByTestId('mark-2027-02-11')).toBeOnTheScreen();
  });

  test('moves the holiday of 21 Ramadan', async () => {
    await tapElements('header-back', 'header-back', 'month-next');
    expect(screen.getByTestId('day-2027-03-01')).toHaveAccessibleName(expected.holiday);
  });

  test('moves the timetable', async () => {
    await tapElements('header-back', 'detail-open-times', 'open-ramadan');
    expect(readText('timetable-row-1')).toContain(expected.weekday);
  });
});
