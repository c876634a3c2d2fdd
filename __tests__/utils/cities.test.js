import { searchCities, surroundingsOf } from '../../utils/cities';
import { cityRows } from '../support/tables';

const best = (text) => searchCities(text)[0];
const names = (text) => searchCities(text).map((city) => city.nameEn);

test('a row has all that a city needs', () => {
  expect(best('tehran')).toEqual({
    id: 112931,
    nameFa: 'تهران',
    nameEn: 'Tehran',
    country: 'IR',
    countryFa: 'ایران',
    countryEn: 'Iran',
    provinceFa: 'تهران',
    provinceEn: 'Tehran',
    lat: 35.6944,
    lon: 51.4215,
    elevationM: 1178,
    tz: 'Asia/Tehran',
  });
});

test.each(['nameFa', 'nameEn'])('each of the 10,910 cities is found by its %s', (column) => {
  const isFound = (row) =>
    searchCities(row[column], 30).some((city) =>
      ['id', 'lat', 'lon', 'tz'].every((field) => city[field] === row[field]),
    );
  expect(cityRows.filter(isFound)).toHaveLength(10910);
});

test.each([
  ['Kerman', ['کرمان', 'كرمان', 'کِرمان', 'کرمـــان', '\u200fکرمان ', 'ﻛﺮﻣﺎﻥ', 'KERMAN']],
  ['Shiraz', ['شیراز', 'شيراز', 'شىراز', 'Shīrāz']],
  ['Abadan', ['آبادان', 'ابادان', 'أبادان']],
  ['Mecca', ['مکه', 'مكة', 'مکۀ', 'makkah']],
  ['Khorramabad', ['خرم‌آباد', 'خرم آباد', 'خرماباد', 'khorram abad']],
  ['Bandar Abbas', ['بندر عباس', 'Bandar-e Abbas', 'bandar e abbas', 'Bandar-e ‘Abbās']],
  ['Bandar-e Kong', ['Bandar Kong', 'bandare kong']],
  ['Isfahan', ['Esfahan', ' isfahan  ']],
  ['São Paulo', ['sao paulo', 'SÃO PAULO']],
  ['Łódź', ['lodz']],
])('%s is found however it is typed', (nameEn, spellings) => {
  expect(spellings.map((text) => best(text)?.nameEn)).toEqual(spellings.map(() => nameEn));
});

test('ئ and ی are equal', () => {
  expect(best('نائین').id).toBe(best('نایین').id);
});

test('exact names come before prefixes, and prefixes before later words', () => {
  const york = names('york');
  expect(york[0]).toBe('York');
  expect(york.findIndex((name) => name.startsWith('New York'))).toBeGreaterThan(
    york.findLastIndex((name) => name.startsWith('York')),
  );
  expect(names('kerman').slice(0, 2)).toEqual(['Kerman', 'Kermanshah']);
});

test("an Iranian place counts twentyfold, which still leaves Afghanistan's Herat first", () => {
  expect(names('badan').indexOf('Abadan')).toBeLessThan(names('badan').indexOf('Ibadan'));
  expect(searchCities('هرات', 2).map((city) => city.country)).toEqual(['AF', 'IR']);
});

test.each(['', '  ', '|', '.*', 'zzzzqq'])('%j finds nothing', (text) => {
  expect(searchCities(text)).toEqual([]);
});

describe('the surroundings of a position', () => {
  const now = Date.parse('2027-01-07T12:00Z');
  const inTehran = { lat: 35.7, lon: 51.42 };

  test("a phone left on another country's zone does not move the times", () => {
    expect(surroundingsOf(inTehran, 'Europe/Berlin', now)).toEqual({
      tz: 'Asia/Tehran',
      nameFa: 'تهران',
      nameEn: 'Tehran',
    });
    expect(surroundingsOf(inTehran, 'GMT+03:30', now).tz).toBe('Asia/Tehran');
  });

  test('at a border, the phone says which side', () => {
    const dogharun = { lat: 34.7, lon: 61.0 };
    expect(surroundingsOf(dogharun, 'Asia/Kabul', now).tz).toBe('Asia/Kabul');
    expect(surroundingsOf(dogharun, 'Asia/Tehran', now).tz).toBe('Asia/Tehran');
  });

  test('far from any city there is a zone but no name', () => {
    expect(surroundingsOf({ lat: 30.9, lon: 59.1 }, 'UTC', now)).toEqual({
      tz: 'Asia/Tehran',
      nameFa: null,
      nameEn: null,
    });
  });
});
