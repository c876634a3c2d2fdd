import { createCityLocation } from '../../__tests__/support/storedData';
import { createOccasion } from '../../dev/sampleOccasions';
import { openApp, tapElements } from './preview';

const TITLES = {
  en: ['Mother’s birthday', 'Our wedding', 'Grandfather'],
  fa: ['تولد مادر', 'سالگرد ازدواج', 'پدربزرگ'],
};
const NOTES = { en: 'Order the cake a day ahead.', fa: 'کیک را از روز قبل سفارش بده.' };

function createOccasions(mode) {
  const [birthday, anniversary, memorial] = TITLES[mode];
  return [
    { id: 'a', title: birthday, note: NOTES[mode], originYear: 1345, remind: true },
    {
      id: 'b',
      title: anniversary,
      kind: 'anniversary',
      basis: 'gregorian',
      month: 5,
      originYear: 2015,
    },
    { id: 'c', title: memorial, kind: 'memorial', basis: 'lunar', month: 9, originYear: 1436 },
  ].map(createOccasion);
}

const HIGH_LATITUDE_SETTINGS = {
  location: createCityLocation('Reykjavík'),
  use24h: false,
  adjustments: { dawn: -2 },
};
const MIDSUMMER = '2027-06-21T12:00:00Z';

/** Every screen and sheet, with the test ids to tap to reach it from Month. */
export const SCREEN_CATALOG = {
  month: { taps: [] },
  'month-picker': { taps: ['month-title'] },
  day: { taps: ['day-2027-01-12'] },
  converter: { taps: ['open-converter'] },
  'new-year': { taps: ['open-new-year'] },
  times: { taps: ['open-times'] },
  'times-compare': {
    taps: ['open-times', 'compare-toggle'],
    settings: HIGH_LATITUDE_SETTINGS,
    time: MIDSUMMER,
  },
  'date-picker': { taps: ['open-times', 'times-date'] },
  'school-picker': { taps: ['open-times', 'times-school'] },
  timetable: { taps: ['open-times', 'open-ramadan'] },
  'timetable-high-latitude': {
    taps: ['open-times', 'open-timetable'],
    settings: { ...HIGH_LATITUDE_SETTINGS, use24h: true },
    time: MIDSUMMER,
  },
  location: { taps: ['open-times', 'open-location'] },
  'location-denied': { taps: ['open-times', 'open-location', 'use-gps'], scenario: 'denied' },
  coordinates: { taps: ['open-times', 'open-location', 'open-coordinates', 'coordinates-submit'] },
  compass: { taps: ['open-compass'] },
  'compass-no-location': {
    taps: ['open-compass'],
    settings: { location: null },
    scenario: 'no-magnetometer',
  },
  'compass-stationary': {
    taps: ['open-compass'],
    settings: { compassMode: 'gps' },
    scenario: 'stationary',
  },
  'gps-info': { taps: ['open-compass', 'open-gps-info'], scenario: 'walking' },
  occasions: { taps: ['open-occasions'] },
  'occasions-empty': { taps: ['open-occasions'], occasions: [] },
  'occasion-view': { taps: ['mark-2027-01-12'] },
  'occasion-delete': { taps: ['mark-2027-01-12', 'occasion-delete'] },
  'occasion-editor': { taps: ['mark-2027-01-12', 'occasion-edit'] },
  'occasion-editor-invalid': { taps: ['day-2027-01-07', 'add-occasion', 'occasion-save'] },
  settings: { taps: ['open-settings'] },
  alerts: {
    taps: ['open-settings', 'setting-alerts'],
    settings: { alerts: { dawn: 30, maghrib: 0 } },
  },
  adjustments: { taps: ['open-settings', 'setting-adjustments'] },
  correction: {
    taps: ['open-settings', 'setting-corrections', 'correction-next', 'correction-earlier'],
  },
  about: { taps: ['open-settings', 'open-about'] },
};

export async function openCatalogScreen(page, name, { mode, palette, fontScale = 1 }) {
  const {
    taps,
    settings,
    time,
    scenario = 'default',
    occasions = createOccasions(mode),
  } = SCREEN_CATALOG[name];
  await openApp(page, {
    settings: { mode, palette, location: createCityLocation('Tehran'), ...settings },
    occasions,
    search: `?scenario=${scenario}&fontScale=${fontScale}`,
    time,
  });
  await tapElements(page, ...taps);
  // Lets sheets fade in, the dial settle and the city list load.
  await page.waitForTimeout(500);
}
