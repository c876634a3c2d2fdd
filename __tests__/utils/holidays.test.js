import { withMonthShifted } from '../../utils/calendar';
import { holidaysOn } from '../../utils/holidays';
import { dayOf } from '../support/days';

const namesOn = (iso, corrections) => holidaysOn(dayOf(iso), corrections).map((day) => day.nameEn);

test.each([
  ['2024-02-25', ['Birth of Imam Mahdi']],
  ['2019-05-27', ['Martyrdom of Imam Ali']],
  ['2024-03-20', ['Nowruz']],
  ['2024-04-01', ['Nature Day', 'Martyrdom of Imam Ali']],
  ['2024-09-04', ['Martyrdom of Imam Reza']],
  ['2024-09-03', []],
  ['2026-08-13', ['Martyrdom of Imam Reza']],
  ['2027-01-08', []],
])('%s: %j', (iso, names) => {
  expect(namesOn(iso)).toEqual(names);
});

test.each([
  ['1975-03-21', ['Nowruz']],
  ['1975-04-02', ['Nature Day']],
  ['1975-02-11', []],
  ['1988-06-04', []],
  ['1990-06-04', ['Death of Khomeini']],
  ['2011-09-01', []],
  ['2012-08-20', ['Eid al-Fitr second day']],
])('a holiday shows only from the year it is known to be in force: %s', (iso, names) => {
  expect(namesOn(iso)).toEqual(names);
});

test('lunar holidays follow a correction', () => {
  const corrections = withMonthShifted({ year: 1448, month: 10 }, -1, []);
  expect(namesOn('2027-03-10')).toEqual(['Eid al-Fitr']);
  expect(namesOn('2027-03-09', corrections)).toEqual(['Eid al-Fitr']);
});
