import { REMINDER_LEAD_DAYS } from '../../constants/occasions';
import { useLocale } from '../../hooks/useLocale';
import { useNotifications } from '../../hooks/useNotifications';
import { Columns, DropdownButton, Field, Select, SwitchRow, TextField } from '../common';
import { NotificationAccessNotice } from '../notifications/NotificationAccessNotice';

export function ReminderFields({ draft, errors, onChange }) {
  const { getText } = useLocale();
  const { permission, requestPermission } = useNotifications();

  async function handleToggle(isOn) {
    onChange({ remind: isOn && (await requestPermission()) });
  }

  return (
    <>
      <SwitchRow
        icon="bell"
        label={getText('editor.remind')}
        value={draft.remind}
        disabled={permission === 'denied'}
        onChange={handleToggle}
        testID="occasion-remind"
      />
      <NotificationAccessNotice isRequired={draft.remind} />
      {draft.remind && (
        <>
          <Columns>
            <TextField
              label={getText('editor.hour')}
              isNumeric
              value={draft.hourText}
              error={errors.hour}
              onChangeText={(hourText) => onChange({ hourText })}
              testID="occasion-hour"
            />
            <TextField
              label={getText('editor.minute')}
              isNumeric
              value={draft.minuteText}
              error={errors.minute}
              onChangeText={(minuteText) => onChange({ minuteText })}
              testID="occasion-minute"
            />
          </Columns>
          <Field label={getText('editor.lead')}>
            <Select
              Trigger={DropdownButton}
              label={getText('editor.lead')}
              options={REMINDER_LEAD_DAYS}
              value={draft.remindDaysBefore}
              formatOption={(leadDays) => getText(`editor.leadDays.${leadDays}`)}
              onChange={(remindDaysBefore) => onChange({ remindDaysBefore })}
              testID="occasion-lead"
            />
          </Field>
        </>
      )}
    </>
  );
}
