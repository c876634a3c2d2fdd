import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { NewYearCountdown } from '../components/calendar/NewYearCountdown';
import { YearField } from '../components/calendar/YearField';
import { AppText, Card, Screen, ValueRow } from '../components/common';
import { LocationCard } from '../components/location/LocationCard';
import { FIRST_YEAR, LAST_YEAR } from '../constants/calendars';
import { useToday } from '../hooks/useClock';
import { useDevice } from '../hooks/useDevice';
import { useLocale } from '../hooks/useLocale';
import { useActiveLocation } from '../hooks/useLocation';
import { nowruzDay } from '../utils/calendar';
import { getNewYearTime, listUpcomingNewYears } from '../utils/newYear';
import { parseWholeNumber } from '../utils/typedNumbers';
import { roundToMinute, wallClock } from '../utils/zones';

/** Both of these hours read "12" on a 12-hour clock. */
const AMBIGUOUS_HOUR_KEYS = { 0: 'newYear.afterMidnight', 12: 'newYear.afterNoon' };

function NewYearMoment({ year }) {
  const { getText, formatTime, formatLongDay, formatDay } = useLocale();
  const { tz } = useActiveLocation();
  const { day, minutes, offset } = wallClock(tz, roundToMinute(getNewYearTime(year)));
  const hourKey = AMBIGUOUS_HOUR_KEYS[Math.floor(minutes / 60)];
  return (
    <>
      <Card style={styles.moment} accessible testID="new-year-moment">
        <AppText variant="label" color="secondary" isCentered>
          {getText('newYear.moment', { year })}
        </AppText>
        <AppText variant="displayLarge" isBold isCentered testID="new-year-time">
          {formatTime(minutes)}
        </AppText>
        {hourKey && (
          <AppText variant="label" color="secondary" isCentered>
            {getText(hourKey)}
          </AppText>
        )}
        <AppText variant="subtitle" isBold isCentered testID="new-year-date">
          {formatLongDay(day, 'solar')}
        </AppText>
        <AppText variant="label" color="secondary" isCentered testID="new-year-gregorian">
          {formatDay(day, 'gregorian')}
        </AppText>
      </Card>
      {day !== nowruzDay(year) && (
        <Card isList>
          <ValueRow
            label={getText('newYear.firstDay')}
            value={formatLongDay(nowruzDay(year), 'solar')}
            caption={formatDay(nowruzDay(year), 'gregorian')}
            testID="new-year-first-day"
          />
        </Card>
      )}
      <LocationCard utcOffset={offset} />
    </>
  );
}

export function NewYearScreen() {
  const { clock } = useDevice();
  const { getText } = useLocale();
  const today = useToday();
  const [yearText, setYearText] = useState(() => {
    const next = listUpcomingNewYears(today).find(({ time }) => time > clock.getTime());
    return String(next?.year ?? LAST_YEAR);
  });
  const year = parseWholeNumber(yearText);

  return (
    <Screen title={getText('newYear.title')} testID="new-year-screen">
      <Card>
        <YearField
          label={getText('newYear.solarYear')}
          value={yearText}
          minYear={FIRST_YEAR}
          maxYear={LAST_YEAR}
          onChangeText={setYearText}
          testID="new-year-input"
        />
      </Card>
      {year >= FIRST_YEAR && year <= LAST_YEAR && <NewYearMoment year={year} />}
      <NewYearCountdown />
    </Screen>
  );
}

const styles = StyleSheet.create({
  moment: { gap: 0 },
});
