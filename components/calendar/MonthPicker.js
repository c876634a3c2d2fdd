import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale';
import { FIRST_DAY, LAST_DAY, monthSpan, nearestBrowsable } from '../../utils/calendar';
import { range } from '../../utils/numbers';
import { parseWholeNumber } from '../../utils/typedNumbers';
import { RadioGroup } from '../common';
import { YearField } from './YearField';

/** Picks a browsable month of the primary calendar and calls `onPick` with one of its days. */
export function MonthPicker({ month, onPick }) {
  const { getText, getDate, getMonthName, primaryCalendar } = useLocale();
  const [yearText, setYearText] = useState(String(month.year));
  const year = parseWholeNumber(yearText);
  const first = getDate(FIRST_DAY);
  const last = getDate(LAST_DAY);

  function handleChange(monthNumber) {
    onPick(nearestBrowsable(monthSpan(primaryCalendar, { year, month: monthNumber }).firstDay));
  }

  return (
    <>
      <YearField
        label={getText('calendar.year')}
        value={yearText}
        minYear={first.year}
        maxYear={last.year}
        onChangeText={setYearText}
        testID="jump-year"
      />
      {year >= first.year && year <= last.year && (
        <RadioGroup
          label={getText('calendar.month')}
          layout="grid"
          options={range(
            year === first.year ? first.month : 1,
            year === last.year ? last.month : 12,
          )}
          value={year === month.year ? month.month : null}
          formatOption={(monthNumber) => getMonthName(primaryCalendar, monthNumber)}
          onChange={handleChange}
          testID="jump-month"
        />
      )}
    </>
  );
}
