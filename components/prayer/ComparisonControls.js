import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale';
import { formatLocationName } from '../../locales/locationText';
import { DayStepper } from '../calendar/DayStepper';
import { Card, DropdownButton, Field, RadioGroup } from '../common';
import { SchoolSelect } from './SchoolSelect';

const COMPARISON_KINDS = ['school', 'date', 'location'];

/** `comparison` is `{ kind, school, day, location }`. The Location screen sets `location`. */
export function ComparisonControls({ comparison, onChange }) {
  const navigation = useNavigation();
  const locale = useLocale();
  const { getText } = locale;
  const { kind, school, day, location } = comparison;

  const openLocationPicker = () => navigation.navigate('Location', { isForComparison: true });

  function handleKindChange(nextKind) {
    onChange({ kind: nextKind });
    if (nextKind === 'location' && !location) openLocationPicker();
  }

  return (
    <Card>
      <Field label={getText('prayer.compareBy')}>
        <RadioGroup
          label={getText('prayer.compareBy')}
          options={COMPARISON_KINDS}
          value={kind}
          formatOption={(option) => getText(`prayer.compareKinds.${option}`)}
          onChange={handleKindChange}
          testID="compare-kind"
        />
      </Field>
      {kind === 'school' && (
        <SchoolSelect
          value={school}
          onChange={(value) => onChange({ school: value })}
          testID="compare-school"
        />
      )}
      {kind === 'date' && (
        <DayStepper
          day={day}
          onChange={(value) => onChange({ day: value })}
          testID="compare-date"
        />
      )}
      {kind === 'location' && (
        <DropdownButton
          label={getText('location.title')}
          valueText={location ? formatLocationName(locale, location) : getText('location.choose')}
          onPress={openLocationPicker}
          testID="compare-location"
        />
      )}
    </Card>
  );
}
