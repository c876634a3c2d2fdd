import { SCHOOL_NAMES } from '../../constants/schools';
import { useLocale } from '../../hooks/useLocale';
import { getSchoolName } from '../../locales/prayerText';
import { DropdownButton, Select } from '../common';

export function SchoolSelect(props) {
  const locale = useLocale();
  return (
    <Select
      Trigger={DropdownButton}
      label={locale.getText('prayer.school')}
      options={SCHOOL_NAMES}
      formatOption={(school) => getSchoolName(locale, school)}
      {...props}
    />
  );
}
