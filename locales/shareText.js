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

function formatEntry(locale, entry, times) {
  const text = `${getEntryName(locale, entry.name)} ${formatEntryTime(locale, entry)}`;
  const note = formatEntryNote(locale, entry, times);
  return note ? `${text} (${note})` : text;
}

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
    bodyLines: times.entries.map((entry) => formatEntry(locale, entry, times)),
    timesByDay: [times],
    location,
    adjustments,
  });

/** Formats one day of a timetable in `basis` as a single line. */
export function formatTimetableLine(locale, times, basis) {
  const otherBasis = locale.bases.find((candidate) => candidate !== basis);
  const date = `${locale.getWeekdayName(times.day)} ${locale.formatShortDay(times.day, basis)}`;
  const entries = times.entries.map((entry) => formatEntry(locale, entry, times));
  return `${date} (${locale.formatShortDay(times.day, otherBasis)}): ${locale.joinList(entries)}`;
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
