import { View } from 'react-native';
import { AppText, Button, Card, EmptyState, Screen, Stepper, ValueRow } from '../components/common';
import { NotificationAccessNotice } from '../components/notifications/NotificationAccessNotice';
import { DeleteOccasionButton } from '../components/occasions/DeleteOccasionButton';
import { OccasionPhoto } from '../components/occasions/OccasionPhoto';
import { useLocale } from '../hooks/useLocale';
import { useFindOccasions, useOccasion, useOccasionState } from '../hooks/useOccasions';
import { useSettings } from '../hooks/useSettings';
import { formatYearCount } from '../locales/occasionText';
import { findNextOccurrence, getReminderMinutes } from '../utils/occasions';

/** Steps through the occasions that share `day`. */
function SameDayStepper({ occasion, day, onChange }) {
  const { getText } = useLocale();
  const findOccasions = useFindOccasions();
  const occasions = findOccasions(day);
  const index = occasions.indexOf(occasion);
  if (index === -1 || occasions.length === 1) return null;
  return (
    <Stepper
      previousLabel={getText('occasions.previous')}
      nextLabel={getText('occasions.next')}
      hasPrevious={index > 0}
      hasNext={index < occasions.length - 1}
      onStep={(step) => onChange(occasions[index + step])}
      testID="occasion"
    >
      <AppText variant="label" isCentered>
        {getText('occasions.position', { index: index + 1, total: occasions.length })}
      </AppText>
    </Stepper>
  );
}

function OccasionDetails({ occasion, day }) {
  const locale = useLocale();
  const { getText, joinList } = locale;
  return (
    <>
      <Card>
        <View>
          <AppText variant="heading" isBold isUserText testID="occasion-view-title">
            {occasion.title}
          </AppText>
          <AppText color="secondary" testID="occasion-count">
            {joinList([
              getText(`occasions.kinds.${occasion.kind}`),
              formatYearCount(locale, occasion, day),
            ])}
          </AppText>
        </View>
        {occasion.note !== '' && (
          <AppText isUserText selectable testID="occasion-view-note">
            {occasion.note}
          </AppText>
        )}
      </Card>
      <Card isList>
        <ValueRow
          label={getText('occasions.date')}
          value={locale.formatLongDay(day, occasion.basis)}
          caption={locale.formatDay(day, locale.getOtherBasis(occasion.basis))}
        />
        <ValueRow
          label={getText('editor.basis')}
          value={getText(`calendar.bases.${occasion.basis}`)}
        />
        {occasion.originYear !== null && (
          <ValueRow
            label={getText('occasions.originYear')}
            value={locale.localizeDigits(occasion.originYear)}
            testID="occasion-origin-year"
          />
        )}
        {occasion.remind && (
          <ValueRow
            label={getText('editor.remind')}
            value={locale.formatTime(getReminderMinutes(occasion))}
            caption={getText(`editor.leadDays.${occasion.remindDaysBefore}`)}
          />
        )}
      </Card>
      {occasion.remind && <NotificationAccessNotice isRequired />}
    </>
  );
}

/** Route params: `occasionId`, and `day`, the occurrence to show. */
export function OccasionViewScreen({ navigation, route }) {
  const { occasionId } = route.params;
  const { getText } = useLocale();
  const { status } = useOccasionState();
  const { lunarVariant, corrections } = useSettings();
  const occasion = useOccasion(occasionId);
  // The day in a delivered notification is stale if the occasion's date has changed since.
  const day = occasion && findNextOccurrence(occasion, route.params.day, lunarVariant, corrections);

  return (
    <Screen title={getText('occasions.viewTitle')} testID="occasion-view-screen">
      {!occasion && status !== 'loading' && (
        <EmptyState icon="calendar" title={getText('occasions.missing')} />
      )}
      {occasion && (
        <>
          <SameDayStepper
            occasion={occasion}
            day={day}
            onChange={({ id }) => navigation.setParams({ occasionId: id })}
          />
          <OccasionPhoto occasion={occasion} size="full" testID="occasion-photo" />
          <OccasionDetails occasion={occasion} day={day} />
          <Button
            title={getText('common.edit')}
            icon="edit-2"
            variant="solid"
            onPress={() => navigation.push('OccasionEditor', { occasionId, day })}
            testID="occasion-edit"
          />
          <DeleteOccasionButton
            occasionId={occasionId}
            onDeleted={() => navigation.goBack()}
            testID="occasion-delete"
          />
        </>
      )}
    </Screen>
  );
}
