import { readTable } from './sourceTable';

const CALENDARS = { solar: 'solar', lunar: 'shia' };

export const build = () =>
  readTable('iran-holidays.csv', (row, check) => {
    const holiday = {
      ...row,
      calendar: CALENDARS[row.calendar],
      month: Number(row.month),
      day: row.day === 'last' ? row.day : Number(row.day),
      sinceSolarYear: Number(row.sinceSolarYear),
    };
    check(holiday.calendar, 'the calendar is solar or lunar');
    check(holiday.month >= 1 && holiday.month <= 12, 'the month is from 1 to 12');
    check(
      holiday.day === 'last' || (holiday.day >= 1 && holiday.day <= 31),
      'the day is from 1 to 31, or "last"',
    );
    check(holiday.nameFa && holiday.nameEn, 'both names are needed');
    check(Number.isInteger(holiday.sinceSolarYear), 'sinceSolarYear is a year, or empty');
    return holiday;
  });
