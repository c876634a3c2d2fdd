import { useLocale } from '../../hooks/useLocale';
import { getAdjacentDay } from '../../utils/months';
import { Stepper } from '../common';

/** Calls `onChange` with a day of the previous or next month. */
export function MonthStepper({ month, onChange, testID, children }) {
  const { getText } = useLocale();
  return (
    <Stepper
      previousLabel={getText('calendar.previousMonth')}
      nextLabel={getText('calendar.nextMonth')}
      hasPrevious={getAdjacentDay(month, -1) !== null}
      hasNext={getAdjacentDay(month, 1) !== null}
      onStep={(step) => onChange(getAdjacentDay(month, step))}
      testID={testID}
    >
      {children}
    </Stepper>
  );
}
