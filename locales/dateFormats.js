import { calendarOfBasis, fromDay, shiaMonthStatus, weekdayOf } from '../utils/calendar';

/** Each `calendar` parameter also accepts the basis "lunar", which means `lunarVariant`. */
export function createDateFormats(locale, { afghanMonthsEnabled, lunarVariant, corrections }) {
  const { names, localizeDigits, getText, joinList } = locale;
  const [primaryCalendar, ...secondaryBases] = locale.bases;
  const monthNames = {
    solar: afghanMonthsEnabled ? names.afghanMonths : names.solarMonths,
    gregorian: names.gregorianMonths,
  };

  const getDate = (day, calendar = primaryCalendar) =>
    fromDay(calendarOfBasis(calendar, lunarVariant), day, corrections);

  const getMonthName = (calendar, month) => (monthNames[calendar] ?? names.lunarMonths)[month - 1];
  const getWeekdayName = (day) => names.weekdays[weekdayOf(day)];

  const formatMonth = (calendar, { year, month }) =>
    `${getMonthName(calendar, month)} ${localizeDigits(year)}`;
  const formatDayAndMonth = (calendar, { month, day }) =>
    `${localizeDigits(day)} ${getMonthName(calendar, month)}`;
  const formatDate = (calendar, date) =>
    `${localizeDigits(date.day)} ${formatMonth(calendar, date)}`;

  const formatShortDay = (day, calendar = primaryCalendar) =>
    formatDayAndMonth(calendar, getDate(day, calendar));
  const formatDay = (day, calendar = primaryCalendar) =>
    formatDate(calendar, getDate(day, calendar));
  const formatLongDay = (day, calendar) => `${getWeekdayName(day)} ${formatDay(day, calendar)}`;

  /** Formats the months of `calendar` that overlap a span, such as "Dey – Bahman 1405". */
  function formatMonthRange(calendar, { firstDay, lastDay }) {
    const first = getDate(firstDay, calendar);
    const last = getDate(lastDay, calendar);
    const end = formatMonth(calendar, last);
    if (first.year !== last.year) return `${formatMonth(calendar, first)} – ${end}`;
    return first.month === last.month ? end : `${getMonthName(calendar, first.month)} – ${end}`;
  }

  /** Returns the qualifier of a Shia date, such as "estimated"; null if it needs none. */
  function formatLunarStatus(day, calendar = 'lunar') {
    if (calendarOfBasis(calendar, lunarVariant) !== 'shia') return null;
    const status = shiaMonthStatus(getDate(day, 'shia'), corrections);
    return status === 'confirmed' ? null : getText(`calendar.status.${status}`);
  }

  function formatDayWithStatus(day, calendar) {
    const status = formatLunarStatus(day, calendar);
    return status ? `${formatDay(day, calendar)} (${status})` : formatDay(day, calendar);
  }

  return {
    primaryCalendar,
    secondaryBases,
    /** Returns the calendar to show beside a date in `basis`. */
    getOtherBasis: (basis) => locale.bases.find((candidate) => candidate !== basis),
    getDate,
    getMonthName,
    getWeekdayName,
    formatMonth,
    formatMonthRange,
    formatDate,
    formatShortDay,
    formatDay,
    formatLongDay,
    formatLunarStatus,
    formatSecondaryDates: (day) =>
      joinList(secondaryBases.map((basis) => formatDayWithStatus(day, basis))),
  };
}
