import { Field } from './Field';
import { Input, NumberInput } from './Input';

export function TextField({ label, error, isNumeric = false, ...props }) {
  const InputComponent = isNumeric ? NumberInput : Input;
  return (
    <Field label={label} error={error}>
      <InputComponent label={label} hasError={Boolean(error)} {...props} />
    </Field>
  );
}
