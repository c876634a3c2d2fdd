import { formatLocationName } from './locationText';
import {
  formatAdjustments,
  formatEndorsement,
  formatEntryNote,
  formatEntryTime,
  getEntryName,
  getSchoolName,
  listLegendLines,
} from './prayerText';

export const listEntryTexts = (locale, times) =>
  times.entries.map((entry) => {
    const text = `${getEntryName(locale, entry.name)} ${formatEntryTime(locale, entry)}`;
    const note = formatEntryNote(locale, entry, times);
    return note ? `${text} (${note})` : text;
  });

/** Names the location, the school and each UTC offset in `timesByDay`. */
export function formatTimesSource(locale, location, timesByDay) {
  const offsets = new Set(timesByDay.map(({ offset }) => offset));
  return locale.joinList([
    formatLocationName(locale, location),
    getSchoolName(locale, timesByDay[0].school),
    [...offsets].map(locale.formatUtcOffset).join(' / '),
  ]);
}

function formatDocument(locale, { titleLines, bodyLines, timesByDay, location, adjustments }) {
  const footnotes = [
    ...listLegendLines(
      locale,
      timesByDay.flatMap(({ entries }) => entries),
    ),
    formatAdjustments(locale, adjustments),
    formatEndorsement(locale, [timesByDay[0].school]),
    locale.getText('appName'),
  ];
  const header = [...titleLines, formatTimesSource(locale, location, timesByDay)];
  return [header, bodyLines, footnotes]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}

export const formatDayShareText = (locale, { times, location, adjustments }) =>
  formatDocument(locale, {
    titleLines: [locale.formatLongDay(times.day), locale.formatSecondaryDates(times.day)],
    bodyLines: listEntryTexts(locale, times),
    timesByDay: [times],
    location,
    adjustments,
  });

export function formatTimetableDate(locale, day, basis) {
  const otherDate = locale.formatShortDay(day, locale.getOtherBasis(basis));
  return `${locale.getWeekdayName(day)} ${locale.formatShortDay(day, basis)} (${otherDate})`;
}

export function formatTimetableLine(locale, times, basis) {
  const entriesText = locale.joinList(listEntryTexts(locale, times));
  return `${formatTimetableDate(locale, times.day, basis)}: ${entriesText}`;
}

export function formatMonthShareText(locale, { basis, timesByDay, location, adjustments }) {
  const { day } = timesByDay[0];
  const title = locale.formatMonth(basis, locale.getDate(day, basis));
  return formatDocument(locale, {
    titleLines: [locale.joinList([title, locale.formatLunarStatus(day, basis)])],
    bodyLines: timesByDay.map((times) => formatTimetableLine(locale, times, basis)),
    timesByDay,
    location,
    adjustments,
  });
}
