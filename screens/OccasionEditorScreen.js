import { BasisPicker } from '../components/calendar/BasisPicker';
import { DateFields } from '../components/calendar/DateFields';
import {
  Button,
  Card,
  ConfirmSheet,
  Field,
  Notice,
  RadioGroup,
  Screen,
  TextField,
} from '../components/common';
import { DeleteOccasionButton } from '../components/occasions/DeleteOccasionButton';
import { PhotoField } from '../components/occasions/PhotoField';
import { ReminderFields } from '../components/occasions/ReminderFields';
import { MAX_OCCASIONS } from '../constants/limits';
import { OCCASION_KINDS } from '../constants/occasions';
import { useToday } from '../hooks/useClock';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useLocale } from '../hooks/useLocale';
import { useOccasionEditor } from '../hooks/useOccasionEditor';
import { useSettings } from '../hooks/useSettings';
import { isBrowsable, nearestBrowsable } from '../utils/calendar';
import { findNextOccurrence } from '../utils/occasions';

/** Route params: `day`, and either `occasionId` or, for a new one, `basis` and `includeYear`. */
export function OccasionEditorScreen({ navigation, route }) {
  const { occasionId, day, includeYear } = route.params;
  const { getText } = useLocale();
  const { lunarVariant, corrections } = useSettings();
  const today = useToday();
  const { draft, errors, failureKey, isDirty, updateDraft, changeBasis, saveDraft } =
    useOccasionEditor(route.params);
  const guard = useDiscardGuard(isDirty);

  function returnToMonth(params) {
    guard.disableGuard();
    navigation.popTo('Month', params);
  }

  /** Returns the day that the user was viewing if it has the mark, else the next occurrence. */
  function getMarkedDay(fields) {
    const viewedDay = !includeYear && isBrowsable(day) ? day : today;
    if (findNextOccurrence(fields, viewedDay, lunarVariant, corrections) === viewedDay)
      return viewedDay;
    return nearestBrowsable(findNextOccurrence(fields, today, lunarVariant, corrections));
  }

  async function handleSave() {
    const fields = await saveDraft();
    if (fields !== null) returnToMonth({ day: getMarkedDay(fields) });
  }

  const footer = (
    <>
      {failureKey && (
        <Notice
          message={getText(`editor.failures.${failureKey}`, { max: MAX_OCCASIONS })}
          isCompact
          isAlert
          testID="save-failure"
        />
      )}
      <Button
        title={getText('common.save')}
        icon="check"
        variant="solid"
        onPress={handleSave}
        testID="occasion-save"
      />
    </>
  );

  return (
    <Screen
      title={getText(occasionId ? 'occasions.editTitle' : 'occasions.add')}
      footer={footer}
      testID="occasion-editor-screen"
    >
      <Card>
        <TextField
          label={getText('editor.title')}
          value={draft.title}
          error={errors.title}
          enterKeyHint="done"
          onChangeText={(title) => updateDraft({ title })}
          testID="occasion-title"
        />
        <RadioGroup
          label={getText('editor.kind')}
          options={OCCASION_KINDS}
          value={draft.kind}
          formatOption={(kind) => getText(`occasions.kinds.${kind}`)}
          onChange={(kind) => updateDraft({ kind })}
          testID="occasion-kind"
        />
        <PhotoField draft={draft} onChange={updateDraft} />
      </Card>
      <Card>
        <Field label={getText('editor.basis')}>
          <BasisPicker value={draft.basis} onChange={changeBasis} testID="occasion-basis" />
        </Field>
        {draft.wasDateCleared && <Notice message={getText('editor.dateCleared')} isAlert />}
        <DateFields
          basis={draft.basis}
          value={draft}
          errors={errors}
          yearLabel={getText('editor.originYear')}
          onChange={updateDraft}
          testID="occasion"
        />
      </Card>
      <Card>
        <ReminderFields draft={draft} errors={errors} onChange={updateDraft} />
      </Card>
      <Card>
        <TextField
          label={getText('editor.note')}
          multiline
          value={draft.note}
          error={errors.note}
          onChangeText={(note) => updateDraft({ note })}
          testID="occasion-note"
        />
      </Card>
      {occasionId && (
        <DeleteOccasionButton
          occasionId={occasionId}
          onDeleted={() => returnToMonth()}
          testID="editor-delete"
        />
      )}
      {guard.isConfirming && (
        <ConfirmSheet
          title={getText('editor.discardTitle')}
          message={getText('editor.discardBody')}
          confirmTitle={getText('editor.discard')}
          cancelTitle={getText('editor.keepEditing')}
          onConfirm={guard.confirmDiscard}
          onCancel={guard.cancelDiscard}
        />
      )}
    </Screen>
  );
}
