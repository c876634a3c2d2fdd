import { BASES } from '../../constants/calendars';
import { useLocale } from '../../hooks/useLocale';
import { RadioGroup } from '../common';

export function BasisPicker(props) {
  const { getText } = useLocale();
  return (
    <RadioGroup
      label={getText('calendar.label')}
      options={BASES}
      formatOption={(basis) => getText(`calendar.bases.${basis}`)}
      {...props}
    />
  );
}
