import { formatLocationName } from '../locales/locationText';
import { getSchoolName } from '../locales/prayerText';
import { getLocalTimes, prayerQuery } from '../utils/prayer';
import { useLocale } from './useLocale';
import { useActiveLocation } from './useLocation';
import { useSettings } from './useSettings';

/** For each comparison kind: the input that differs between the columns, and their title. */
const COMPARISON_KINDS = {
  school: { field: 'school', formatTitle: getSchoolName },
  date: { field: 'day', formatTitle: (locale, day) => locale.formatDay(day) },
  location: { field: 'location', formatTitle: formatLocationName },
};

/** Returns the columns of a TimesTable. `comparison` is `{ kind, school, day, location }` or null. */
export function useTimesColumns({ day, school }, comparison) {
  const locale = useLocale();
  const settings = useSettings();
  const mainInput = { day, school, location: useActiveLocation() };

  const calculateTimes = (input) =>
    getLocalTimes(prayerQuery(input.location, { ...settings, school: input.school }), input.day);

  const mainColumn = { times: calculateTimes(mainInput), testIDPrefix: 'time' };
  if (comparison === null) return [mainColumn];

  const { field, formatTitle } = COMPARISON_KINDS[comparison.kind];
  if (comparison[field] === undefined) return [mainColumn];

  const otherTimes = calculateTimes({ ...mainInput, [field]: comparison[field] });
  const haveSameOffset = mainColumn.times.offset === otherTimes.offset;
  function formatColumnTitle(value, times) {
    const title = formatTitle(locale, value);
    return haveSameOffset ? title : `${title}\n${locale.formatUtcOffset(times.offset)}`;
  }

  return [
    { ...mainColumn, title: formatColumnTitle(mainInput[field], mainColumn.times) },
    {
      times: otherTimes,
      title: formatColumnTitle(comparison[field], otherTimes),
      testIDPrefix: 'compare-time',
    },
  ];
}
