import { createLocale } from '../../locales';
import en from '../../locales/en.json';
import fa from '../../locales/fa.json';

/** Maps each key path to its placeholder names, or to its length if it is a list. */
function describeKeys(node, keyPath = '') {
  if (Array.isArray(node)) return { [keyPath]: node.length };
  const text = typeof node === 'string' ? node : node.other;
  if (text !== undefined) return { [keyPath]: (text.match(/%\{\w+\}/g) ?? []).sort() };
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, child]) => describeKeys(child, `${keyPath}.${key}`)),
  );
}

test('Persian and English have the same keys and placeholders', () => {
  // Persian divides the day into five periods instead of AM and PM.
  expect(describeKeys(fa)).toEqual({ ...describeKeys(en), '.names.dayPeriods': 5 });
});

test('Persian strings contain no Arabic yeh or kaf', () => {
  expect(JSON.stringify(fa)).not.toMatch(/[يك]/);
});

test.each([
  ['en', true, 5, '00:05'],
  ['en', false, 5, '12:05 AM'],
  ['en', false, 725, '12:05 PM'],
  ['fa', true, 1046, '۱۷:۲۶'],
  ['fa', false, 725, '۱۲:۰۵ ظهر'],
  ['fa', false, 1406, '۱۱:۲۶ شب'],
])('in mode %s with use24h %s, minute %i is "%s"', (mode, use24h, minutes, expectedText) => {
  expect(createLocale({ mode, use24h }).formatTime(minutes)).toBe(expectedText);
});

test.each([
  [210, 'UTC+3:30'],
  [-210, 'UTC−3:30'],
  [840, 'UTC+14'],
])('an offset of %i minutes is "%s"', (offset, expectedText) => {
  expect(createLocale({ mode: 'en' }).formatUtcOffset(offset)).toBe(expectedText);
});

test('a negative angle is isolated from right-to-left text', () => {
  expect(createLocale({ mode: 'fa' }).formatDegrees(-33.9, 1)).toBe('\u2066−۳۳٫۹°\u2069');
});
