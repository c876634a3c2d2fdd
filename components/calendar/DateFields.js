import { useLocale } from '../../hooks/useLocale';
import { range } from '../../utils/numbers';
import { Columns, DropdownButton, Field, NumberInput, Select, TextField } from '../common';

const MONTH_NUMBERS = range(1, 12);

/** Edits a DateInput. `onChange` receives only the changed field. */
export function DateFields({ basis, value, errors, yearLabel, onChange, testID }) {
  const { getText, getMonthName, localizeDigits } = useLocale();
  return (
    <>
      <Field error={errors.day}>
        <Columns>
          <Field label={getText('calendar.day')}>
            <NumberInput
              label={getText('calendar.day')}
              value={value.dayText}
              hasError={Boolean(errors.day)}
              onChangeText={(dayText) => onChange({ dayText })}
              testID={`${testID}-day`}
            />
          </Field>
          <Field label={getText('calendar.month')}>
            <Select
              Trigger={DropdownButton}
              label={getText('calendar.month')}
              layout="grid"
              options={MONTH_NUMBERS}
              value={value.month}
              formatOption={(month) => `${getMonthName(basis, month)} (${localizeDigits(month)})`}
              onChange={(month) => onChange({ month })}
              testID={`${testID}-month`}
            />
          </Field>
        </Columns>
      </Field>
      <TextField
        label={yearLabel}
        isNumeric
        value={value.yearText}
        error={errors.year}
        onChangeText={(yearText) => onChange({ yearText })}
        testID={`${testID}-year`}
      />
    </>
  );
}
