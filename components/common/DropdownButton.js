import { Button } from './Button';

/** Shows a current value and opens a picker for it. */
export function DropdownButton({ label, valueText, ...props }) {
  return (
    <Button title={valueText} label={`${label}: ${valueText}`} icon="chevron-down" {...props} />
  );
}
