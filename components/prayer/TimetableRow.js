import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { formatEntryDigits } from '../../locales/prayerText';
import { formatTimetableDate, formatTimetableLine, listEntryTexts } from '../../locales/shareText';
import { weekdayOf } from '../../utils/calendar';
import { AppText } from '../common';

export function TimetableHeader({ entryNames }) {
  const styles = useStyles();
  const { getText } = useLocale();
  if (useTheme().isLargeText) return null;
  return (
    // Hidden from screen readers, because each row's label names its entries.
    <View style={[styles.row, styles.header]} aria-hidden>
      <View style={styles.dateColumn} />
      {entryNames.map((name) => (
        <AppText
          key={name}
          variant="fixedCaption"
          color="secondary"
          isCentered
          style={styles.timeColumn}
        >
          {getText(`prayer.shortEntries.${name}`)}
        </AppText>
      ))}
    </View>
  );
}

function formatCell(locale, entry) {
  const digits = formatEntryDigits(locale, entry);
  return entry.dayShift === 0 ? digits : `${digits}\n${locale.formatSignedInteger(entry.dayShift)}`;
}

/** One day of the timetable. At a large font scale, it lists the entries instead of columns. */
export const TimetableRow = memo(function TimetableRow({ times, basis, isToday }) {
  const styles = useStyles();
  const locale = useLocale();
  const { isLargeText, isNarrow, fontScale } = useTheme();
  const { day, entries } = times;
  const color = isToday ? 'onNext' : 'text';
  const dayOfMonth = locale.getDate(day, basis).day;
  const containerProps = {
    accessible: true,
    role: 'group',
    'aria-label': formatTimetableLine(locale, times, basis),
    testID: `timetable-row-${dayOfMonth}`,
  };
  const backgroundStyle = [styles.day, isToday && styles.today];

  if (isLargeText) {
    return (
      <View style={[backgroundStyle, styles.stacked]} {...containerProps}>
        <AppText variant="label" color={color} isBold>
          {formatTimetableDate(locale, day, basis)}
        </AppText>
        <AppText variant="label" color={color}>
          {listEntryTexts(locale, times).join('\n')}
        </AppText>
      </View>
    );
  }

  return (
    <View style={[backgroundStyle, styles.row]} {...containerProps}>
      <View style={styles.dateColumn}>
        <AppText variant="fixedCaption" color={color} isBold>
          {`${locale.localizeDigits(dayOfMonth)} ${locale.names.shortWeekdays[weekdayOf(day)]}`}
        </AppText>
        <AppText variant="fixedCaption" color={isToday ? 'onNext' : 'secondary'}>
          {locale.formatShortDay(day, locale.getOtherBasis(basis))}
        </AppText>
      </View>
      {entries.map((entry) => (
        <AppText
          key={entry.name}
          variant={isNarrow || fontScale > 1 ? 'caption' : 'label'}
          color={color}
          isCentered
          style={styles.timeColumn}
        >
          {formatCell(locale, entry)}
        </AppText>
      ))}
    </View>
  );
});

const useStyles = createStylesHook(({ colors, isNarrow }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.xs },
  header: { backgroundColor: colors.page },
  day: { marginBottom: 2, borderRadius: RADIUS.row, backgroundColor: colors.card },
  today: { backgroundColor: colors.next },
  stacked: { padding: SPACING.md },
  dateColumn: isNarrow
    ? { width: 66, paddingStart: SPACING.xs }
    : { width: 84, paddingStart: SPACING.sm },
  timeColumn: { flex: 1 },
}));
