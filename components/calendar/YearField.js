import { useLocale } from '../../hooks/useLocale';
import { validateInteger } from '../../utils/dateInput';
import { parseWholeNumber } from '../../utils/typedNumbers';
import { Field, NumberInput, Stepper } from '../common';

export function YearField({ label, value, minYear, maxYear, onChangeText, testID }) {
  const { getText } = useLocale();
  const error = validateInteger(value, minYear, maxYear);
  const year = parseWholeNumber(value);
  return (
    <Field label={label} error={error}>
      <Stepper
        previousLabel={getText('calendar.previousYear')}
        nextLabel={getText('calendar.nextYear')}
        hasPrevious={!error && year > minYear}
        hasNext={!error && year < maxYear}
        onStep={(step) => onChangeText(String(year + step))}
        testID={testID}
      >
        <NumberInput
          label={label}
          value={value}
          hasError={Boolean(error)}
          onChangeText={onChangeText}
          testID={testID}
        />
      </Stepper>
    </Field>
  );
}
