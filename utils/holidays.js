import holidays from '../assets/data/iranHolidays.json';
import { fromDay } from './calendar';

/**
 * Iran's public holidays on a day, without plain Fridays. Lunar ones follow Iran's own months,
 * whichever lunar variant is shown.
 * @returns {{ nameFa: string, nameEn: string }[]}
 */
export function holidaysOn(day, corrections) {
  const dates = { solar: fromDay('solar', day), shia: fromDay('shia', day, corrections) };
  return holidays.filter((holiday) => {
    const date = dates[holiday.calendar];
    if (holiday.month !== date.month || dates.solar.year < holiday.sinceSolarYear) return false;
    return holiday.day === 'last'
      ? fromDay(holiday.calendar, day + 1, corrections).day === 1
      : holiday.day === date.day;
  });
}
