import { View } from 'react-native';
import { ENTRY_NAMES } from '../../constants/schools';
import { RADIUS, SPACING } from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { createStylesHook } from '../../hooks/useTheme';
import { formatEntryNote, formatEntryTime, getEntryName } from '../../locales/prayerText';
import { isObserved } from '../../utils/prayer';
import { AppText, Card } from '../common';

function getTextColor(isNext, isMuted) {
  if (isNext) return 'onNext';
  return isMuted ? 'secondary' : 'text';
}

function TimeCell({ times, entryIndex, isNext, testIDPrefix }) {
  const styles = useStyles();
  const locale = useLocale();
  const entry = times.entries[entryIndex];
  const isMuted = !isObserved(entry.name, times.school);
  const note = formatEntryNote(locale, entry, times);
  return (
    <View style={styles.timeColumn}>
      <AppText
        color={getTextColor(isNext, isMuted)}
        isBold={!isMuted}
        isCentered
        testID={`${testIDPrefix}-${entry.name}`}
      >
        {formatEntryTime(locale, entry)}
      </AppText>
      {note !== '' && (
        <AppText variant="caption" color={getTextColor(isNext, true)} isCentered>
          {note}
        </AppText>
      )}
    </View>
  );
}

function EntryRow({ columns, entryIndex, isNext }) {
  const styles = useStyles();
  const locale = useLocale();
  const name = ENTRY_NAMES[entryIndex];
  const caption = locale.joinList([
    isNext && locale.getText('prayer.next'),
    columns.some(({ times }) => !isObserved(name, times.school)) &&
      locale.getText('prayer.nonShia'),
  ]);
  const isMuted = columns.every(({ times }) => !isObserved(name, times.school));
  return (
    <View style={[styles.row, isNext && styles.nextRow]} accessible testID={`entry-${name}`}>
      <View style={styles.nameColumn}>
        <AppText color={getTextColor(isNext, isMuted)}>{getEntryName(locale, name)}</AppText>
        {caption !== '' && (
          <AppText variant="caption" color={getTextColor(isNext, true)}>
            {caption}
          </AppText>
        )}
      </View>
      {columns.map(({ times, testIDPrefix }) => (
        <TimeCell
          key={testIDPrefix}
          times={times}
          entryIndex={entryIndex}
          isNext={isNext}
          testIDPrefix={testIDPrefix}
        />
      ))}
    </View>
  );
}

/** Each of the one or two `columns` is `{ times, title, testIDPrefix }`; see `getLocalTimes`. */
export function TimesTable({ columns, nextPrayer }) {
  const styles = useStyles();
  const nextName = nextPrayer?.day === columns[0].times.day ? nextPrayer.name : null;
  return (
    <Card isList style={styles.card}>
      {columns.length > 1 && (
        <View style={styles.row} accessible testID="column-titles">
          <View style={styles.nameColumn} />
          {columns.map(({ title, testIDPrefix }) => (
            <AppText
              key={testIDPrefix}
              variant="caption"
              color="secondary"
              isCentered
              style={styles.timeColumn}
            >
              {title}
            </AppText>
          ))}
        </View>
      )}
      {ENTRY_NAMES.map((name, entryIndex) => (
        <EntryRow key={name} columns={columns} entryIndex={entryIndex} isNext={name === nextName} />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  card: { paddingHorizontal: SPACING.xs },
  row: {
    minHeight: 42,
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.row,
  },
  nextRow: { backgroundColor: colors.next },
  nameColumn: {
    ...(isLargeText ? { width: '100%' } : { flex: 1 }),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  timeColumn: isLargeText ? { flex: 1 } : { width: '29%' },
}));
