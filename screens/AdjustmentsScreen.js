import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, IconButton, Screen } from '../components/common';
import { MAX_ADJUSTMENT_MINUTES } from '../constants/limits';
import { SPACING } from '../constants/themes';
import { useToday } from '../hooks/useClock';
import { useLocale } from '../hooks/useLocale';
import { usePrayerQuery } from '../hooks/usePrayerTimes';
import { useSettings, useUpdateSettings } from '../hooks/useSettings';
import { formatEntryTime, getEntryName } from '../locales/prayerText';
import { getLocalTimes } from '../utils/prayer';

function AdjustmentRow({ entry }) {
  const locale = useLocale();
  const { getText } = locale;
  const { adjustments } = useSettings();
  const updateSettings = useUpdateSettings();
  const minutes = adjustments[entry.name] ?? 0;
  const name = getEntryName(locale, entry.name);

  const setMinutes = (value) =>
    updateSettings({ adjustments: { ...adjustments, [entry.name]: value } });

  return (
    <View style={styles.row}>
      <View style={styles.texts} accessible>
        <AppText>{name}</AppText>
        <AppText variant="caption" color="secondary">
          {`${getText('common.today')} ${formatEntryTime(locale, entry)}`}
        </AppText>
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="minus-circle"
          label={getText('adjustments.earlier', { name })}
          disabled={minutes <= -MAX_ADJUSTMENT_MINUTES}
          onPress={() => setMinutes(minutes - 1)}
          testID={`adjust-${entry.name}-earlier`}
        />
        <AppText isBold isCentered style={styles.value} testID={`adjust-${entry.name}`}>
          {locale.formatSignedInteger(minutes)}
        </AppText>
        <IconButton
          icon="plus-circle"
          label={getText('adjustments.later', { name })}
          disabled={minutes >= MAX_ADJUSTMENT_MINUTES}
          onPress={() => setMinutes(minutes + 1)}
          testID={`adjust-${entry.name}-later`}
        />
      </View>
    </View>
  );
}

export function AdjustmentsScreen() {
  const { getText } = useLocale();
  const { adjustments } = useSettings();
  const updateSettings = useUpdateSettings();
  const { entries } = getLocalTimes(usePrayerQuery(), useToday());
  return (
    <Screen title={getText('adjustments.title')} testID="adjustments-screen">
      <AppText variant="label" color="secondary">
        {getText('adjustments.intro', { max: MAX_ADJUSTMENT_MINUTES })}
      </AppText>
      <Card isList>
        {entries.map((entry) => (
          <AdjustmentRow key={entry.name} entry={entry} />
        ))}
      </Card>
      <Button
        title={getText('adjustments.reset')}
        icon="rotate-ccw"
        disabled={!Object.values(adjustments).some(Boolean)}
        onPress={() => updateSettings({ adjustments: {} })}
        testID="reset-adjustments"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.sm,
  },
  texts: { flexShrink: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 40 },
});
