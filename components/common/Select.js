import { useState } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from './AppText';
import { RadioGroup } from './RadioGroup';
import { Sheet } from './Sheet';

/**
 * A single choice made in a bottom sheet. `Trigger` is the control that opens it, and receives
 * `label`, `valueText`, `onPress`, `testID` and any props not listed here.
 */
export function Select({
  Trigger,
  label,
  hint,
  options,
  value,
  formatOption,
  onChange,
  layout = 'column',
  testID,
  ...triggerProps
}) {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleChange(option) {
    setIsOpen(false);
    onChange(option);
  }

  return (
    <>
      <Trigger
        label={label}
        valueText={formatOption(value)}
        onPress={openSheet}
        testID={testID}
        {...triggerProps}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {hint && (
            <AppText variant="label" color="secondary">
              {hint}
            </AppText>
          )}
          <RadioGroup
            label={label}
            layout={layout}
            options={options}
            value={value}
            formatOption={formatOption}
            onChange={handleChange}
            testID={testID}
          />
        </Sheet>
      )}
    </>
  );
}
