import { screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createOccasion } from '../../dev/sampleOccasions';
import {
  advanceTime,
  fillFields,
  jumpToMonth,
  launchApp,
  readText,
  renderApp,
  resumeAppAt,
  tapElements,
} from '../support/app';
import { createTestDevice } from '../support/testDevice';

const PERSIAN = { settings: { mode: 'fa' } };
const SELECTED_STYLE = { backgroundColor: '#43C478' };

const readWeekdayRow = () => readText('weekday-row', { includeHiddenElements: true });

async function swipeGrid(translationX) {
  await advanceTime(0);
  fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: 0 }, { translationX }]);
  await advanceTime(0);
}

describe('mode toggle', () => {
  test('a fresh install shows the solar month, Saturday first and right to left', async () => {
    await renderApp(createTestDevice());
    expect(readText('month-title')).toBe('دی ۱۴۰۵');
    expect(readWeekdayRow()).toMatch(/^شنبه.*جمعه$/);
    expect(screen.getByTestId('app-layout')).toHaveStyle({ direction: 'rtl' });
  });

  test('shows the Gregorian month of today, Sunday first and left to right', async () => {
    await renderApp(createTestDevice());
    await tapElements('mode-toggle');
    expect(readText('month-title')).toBe('January 2027');
    expect(readWeekdayRow()).toBe('SunMonTueWedThuFriSat');
    expect(screen.getByTestId('app-layout')).toHaveStyle({ direction: 'ltr' });
  });

  test('ignores a right-to-left system language', async () => {
    const replacement = jest.replaceProperty(I18nManager, 'isRTL', true);
    await launchApp(PERSIAN);
    await tapElements('mode-toggle');
    expect(screen.getByTestId('app-layout')).toHaveStyle({ direction: 'ltr' });
    replacement.restore();
  });

  test("lists the new month's events", async () => {
    // 2 Bahman is 22 January: outside Dey, and inside January.
    await launchApp({ ...PERSIAN, occasions: [createOccasion({ month: 11, day: 2 })] });
    await tapElements('mode-toggle');
    expect(readText('month-events')).toContain('22 JanuaryBirthday');
  });

  test('keeps the selected day in view', async () => {
    await launchApp(PERSIAN);
    await tapElements('day-2026-12-23', 'header-back', 'mode-toggle');
    expect(readText('month-title')).toBe('December 2026');
  });

  test('uses the middle of a month that does not contain the selected day', async () => {
    await launchApp(PERSIAN);
    await tapElements('month-next', 'mode-toggle');
    expect(readText('month-title')).toBe('February 2027');
  });
});

describe('range', () => {
  test.each([
    [1449, 12, 'month-next', 'اسفند ۱۴۴۹'],
    [1350, 1, 'month-previous', 'فروردین ۱۳۵۰'],
  ])('in %i/%i, %s is disabled', async (year, month, arrowId, expectedTitle) => {
    await launchApp(PERSIAN);
    await jumpToMonth(year, month);
    await tapElements(arrowId);
    expect(screen.getByTestId(arrowId)).toBeDisabled();
    expect(readText('month-title')).toBe(expectedTitle);
  });

  test('days of March 2071 after the range are disabled', async () => {
    await launchApp();
    await jumpToMonth(2071, 3);
    expect(screen.getByTestId('day-2071-03-20')).toBeEnabled();
    expect(screen.getByTestId('day-2071-03-21')).toBeDisabled();
  });

  test('a swipe past the last month gives a haptic tap', async () => {
    const device = await launchApp();
    await jumpToMonth(2071, 3);
    await swipeGrid(-120);
    expect(device.haptics.triggerTap).toHaveBeenCalledTimes(1);
    expect(readText('month-title')).toBe('March 2071');
  });

  test('the month picker names the valid years', async () => {
    await launchApp();
    await tapElements('month-title');
    await fillFields({ 'jump-year': '2072' });
    expect(screen.getByText('Enter a number from 1971 to 2071.')).toBeVisible();
  });

  test('the app starts with a device clock before the range', async () => {
    await launchApp({ time: '1970-01-01T00:00:00Z' });
    expect(readText('month-title')).toBe('March 1971');
  });
});

describe('browsing', () => {
  test.each([
    ['en', -120, 'February 2027'],
    ['en', 120, 'December 2026'],
    ['fa', 120, 'بهمن ۱۴۰۵'],
    ['fa', -120, 'آذر ۱۴۰۵'],
    ['en', -20, 'January 2027'],
  ])('in mode %s, a swipe of %i shows %s', async (mode, translationX, expectedTitle) => {
    await launchApp({ settings: { mode } });
    await swipeGrid(translationX);
    expect(readText('month-title')).toBe(expectedTitle);
  });

  test('Today selects the current day again', async () => {
    await launchApp();
    await tapElements('month-next', 'day-2027-02-10', 'header-back', 'month-today');
    expect(screen.getByTestId('day-2027-01-07')).toHaveStyle(SELECTED_STYLE);
  });

  test('a tapped cell becomes the selected one', async () => {
    await launchApp();
    await tapElements('day-2027-01-20', 'header-back');
    expect(screen.getByTestId('day-2027-01-20')).toHaveStyle(SELECTED_STYLE);
    expect(screen.getByTestId('day-2027-01-07')).not.toBeSelected();
  });

  test('the heading names the other months and the lunar variant', async () => {
    await launchApp({ settings: { lunarVariant: 'ummAlQura' } });
    expect(readText('month-subtitle')).toBe(
      "Dey – Bahman 1405\nRajab – Sha'ban 1448 (Umm al-Qura)",
    );
  });

  test('a cell label reads its weekday, dates, holiday and occasions', async () => {
    await launchApp({ occasions: [createOccasion({ title: 'Sara', month: 10, day: 16 })] });
    expect(screen.getByTestId('day-2027-01-06')).toHaveAccessibleName(
      'Wednesday 6 January 2027, 16 Dey 1405, 27 Rajab 1448, Holiday in Iran, Mab‘ath, Sara',
    );
  });
});

describe('today', () => {
  test("is the device's date and not the city's", async () => {
    await launchApp({ time: '2022-10-14T21:00:00Z', utcOffset: 0 });
    expect(screen.getByLabelText(/^Today,/)).toHaveAccessibleName(/22 Mehr 1401/);
  });

  test('advances on return to the foreground', async () => {
    const device = await launchApp({ ...PERSIAN, time: '2025-03-20T23:59:00+03:30' });
    await resumeAppAt(device, '2025-03-21T00:01:00+03:30');
    expect(screen.getByLabelText(/^امروز،/)).toHaveAccessibleName(/ ۱ فروردین ۱۴۰۴/);
  });

  test('advances at midnight', async () => {
    await launchApp({ time: '2027-01-31T23:59:58+03:30' });
    await advanceTime(2000);
    expect(screen.getByTestId('day-2027-02-01')).toBeSelected();
  });
});

describe('next prayer', () => {
  test.each([
    ['2016-03-29T22:30:00+04:30', 'Midnight 00:26', 'in 1 h 56 min'],
    ['2016-03-30T00:10:00+04:30', 'Midnight 00:26', 'in 16 min'],
    ['2016-03-30T00:28:00+04:30', 'Dawn 05:28', 'in 5 h'],
    ['2027-01-07T13:00:00+03:30', 'Maghrib 17:26', 'in 4 h 26 min'],
  ])('at %s is %s, %s', async (time, expectedPrayer, expectedCountdown) => {
    await launchApp({ time });
    expect(screen.getByText(expectedPrayer)).toBeVisible();
    expect(screen.getByText(expectedCountdown)).toBeVisible();
  });

  test('invites a choice of city on a fresh install', async () => {
    await launchApp();
    await tapElements('location-prompt');
    expect(screen.getByTestId('city-search')).toBeOnTheScreen();
  });
});
