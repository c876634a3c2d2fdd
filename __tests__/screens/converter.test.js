import { screen } from '@testing-library/react-native';
import { fillFields, launchApp, readText, tapElements } from '../support/app';

async function convertDate(basis, [yearText, month, dayText], settings) {
  await launchApp({ settings });
  await tapElements(
    'open-converter',
    `converter-basis-${basis}`,
    'converter-month',
    `converter-month-${month}`,
  );
  await fillFields({ 'converter-year': yearText, 'converter-day': dayText });
}

test('Gregorian 2024-03-20 is Wednesday 1 Farvardin 1403', async () => {
  await convertDate('gregorian', ['2024', 3, '20']);
  expect(readText('date-solar')).toBe('1 Farvardin 1403');
  expect(readText('date-weekday')).toBe('Wednesday');
});

test.each(['1403', '۱۴۰۳', '١٤٠٣', ' 1403 ', '\u200f14 03'])(
  'the year %j is 1403',
  async (yearText) => {
    await convertDate('solar', [yearText, 12, '30']);
    expect(readText('date-gregorian')).toBe('20 March 2025');
  },
);

test('shows all three lunar variants', async () => {
  await convertDate('gregorian', ['2019', 6, '4']);
  expect(readText('date-shia')).toBe('29 Ramadan 1440');
  expect(readText('date-islamicWestern')).toBe('30 Ramadan 1440');
  expect(readText('date-ummAlQura')).toBe('1 Shawwal 1440');
});

test('a lunar input uses the variant in Settings', async () => {
  await convertDate('lunar', ['1440', 10, '1'], { lunarVariant: 'ummAlQura' });
  expect(readText('date-gregorian')).toBe('4 June 2019');
});

test('converts a date before the browsable range', async () => {
  await convertDate('solar', ['1332', 7, '10']);
  expect(readText('date-weekday')).toBe('Friday');
  expect(readText('date-gregorian')).toBe('2 October 1953');
  expect(readText('date-shia')).toBe('22 Muharram 1373');
});

test.each([
  ['2027', 'subject to sighting'],
  ['2030', 'estimated'],
])('a Shia date in June %s reads "%s"', async (yearText, expectedStatus) => {
  await convertDate('gregorian', [yearText, 6, '1']);
  expect(readText('date-shia-row')).toContain(expectedStatus);
});

test.each([
  [['1404', 12, '30'], 'Esfand 1404 has 29 days.'],
  [['1404', 1, '0'], 'Enter a number from 1 to 31.'],
  [['1404', 1, ''], 'Enter a number.'],
  [['14o4', 1, '1'], 'Use digits only.'],
  [['1303', 12, '29'], 'Dates run from 1 Farvardin 1304 to 30 Esfand 1449.'],
])('the solar input %j shows the error "%s" and no result', async (input, expectedError) => {
  await convertDate('solar', input);
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(screen.queryByTestId('date-weekday')).toBeNull();
});

test.each([
  ['en', ['1403', 7, '10'], '2 years 3 months 7 days ago'],
  ['en', ['1405', 10, '18'], 'in 1 day'],
  ['fa', ['1403', 7, '10'], '۲ سال و ۳ ماه و ۷ روز پیش'],
])('in mode %s, %j is "%s"', async (mode, input, expectedText) => {
  await convertDate('solar', input, { mode });
  expect(readText('date-caption')).toBe(expectedText);
});

test.each(['en', 'fa'])('"Show in calendar" selects the day in mode %s', async (mode) => {
  await convertDate('gregorian', ['2024', 3, '20'], { mode });
  await tapElements('show-in-calendar');
  expect(screen.getByTestId('day-2024-03-20')).toBeSelected();
});

test('"Show in calendar" is disabled before the browsable range', async () => {
  await convertDate('solar', ['1332', 7, '10']);
  expect(screen.getByTestId('show-in-calendar')).toBeDisabled();
});

test.each([
  ['en', '1332'],
  ['fa', '۱۳۳۲'],
])('"Add occasion" prefills the origin year in mode %s', async (mode, expectedYear) => {
  await convertDate('solar', ['1332', 7, '10'], { mode });
  await tapElements('add-occasion');
  expect(screen.getByTestId('occasion-year')).toHaveDisplayValue(expectedYear);
});
