import { useMemo, useState } from 'react';
import { BasisPicker } from '../components/calendar/BasisPicker';
import { MonthStepper } from '../components/calendar/MonthStepper';
import { AppText, Card, Screen, ScreenList, ShareButton } from '../components/common';
import { TimesFootnotes } from '../components/prayer/TimesFootnotes';
import { TimetableHeader, TimetableRow } from '../components/prayer/TimetableRow';
import { useToday } from '../hooks/useClock';
import { useLocale } from '../hooks/useLocale';
import { useActiveLocation } from '../hooks/useLocation';
import { usePrayerQuery } from '../hooks/usePrayerTimes';
import { useSettings } from '../hooks/useSettings';
import { formatMonthShareText, formatTimesSource } from '../locales/shareText';
import { calendarOfBasis } from '../utils/calendar';
import { getMonthContaining, listBrowsableDays } from '../utils/months';
import { getTimetableTimes } from '../utils/prayer';

const HEADER_ITEM = 'header';
/** Index 0 is the list's header component, and index 1 is HEADER_ITEM. */
const STICKY_INDICES = [1];

function TimetableFootnotes({ timesByDay }) {
  const { getText } = useLocale();
  const hasDayShift = timesByDay.some(({ entries }) =>
    entries.some(({ dayShift }) => dayShift !== 0),
  );
  return (
    <>
      {hasDayShift && (
        <AppText variant="caption" color="secondary">
          {getText('prayer.dayShiftLegend')}
        </AppText>
      )}
      <TimesFootnotes timesList={timesByDay} />
    </>
  );
}

/** Route params: `day` (in the first month to show), `basis` and `school`. */
export function TimetableScreen({ route }) {
  const locale = useLocale();
  const location = useActiveLocation();
  const { lunarVariant, corrections, adjustments } = useSettings();
  const today = useToday();
  const query = usePrayerQuery(route.params.school);
  const [basis, setBasis] = useState(route.params.basis);
  const [anchorDay, setAnchorDay] = useState(route.params.day);

  const month = useMemo(
    () => getMonthContaining(calendarOfBasis(basis, lunarVariant), anchorDay, corrections),
    [basis, lunarVariant, anchorDay, corrections],
  );
  const timesByDay = useMemo(
    () => listBrowsableDays(month).map((day) => getTimetableTimes(query, day)),
    [month, query],
  );
  const lunarStatus = locale.formatLunarStatus(anchorDay, basis);
  const entryNames = timesByDay[0].entries.map(({ name }) => name);

  const renderItem = ({ item }) =>
    item === HEADER_ITEM ? (
      <TimetableHeader entryNames={entryNames} />
    ) : (
      <TimetableRow times={item} basis={basis} isToday={item.day === today} />
    );
  const createShareText = () =>
    formatMonthShareText(locale, { basis, timesByDay, location, adjustments });

  return (
    <Screen
      title={locale.getText('timetable.title')}
      endAction={<ShareButton createText={createShareText} testID="share-month" />}
      hasList
      testID="timetable-screen"
    >
      <ScreenList
        data={[HEADER_ITEM, ...timesByDay]}
        renderItem={renderItem}
        stickyHeaderIndices={STICKY_INDICES}
        initialNumToRender={13}
        ListFooterComponent={<TimetableFootnotes timesByDay={timesByDay} />}
        testID="timetable-screen-content"
      >
        <BasisPicker value={basis} onChange={setBasis} testID="timetable-basis" />
        <Card isList>
          <MonthStepper month={month} onChange={setAnchorDay} testID="timetable">
            <AppText variant="title" isBold isCentered testID="timetable-title">
              {locale.formatMonth(basis, month)}
            </AppText>
            {lunarStatus && (
              <AppText variant="caption" isCentered testID="timetable-status">
                {lunarStatus}
              </AppText>
            )}
          </MonthStepper>
          <AppText variant="caption" color="secondary" isCentered testID="timetable-source">
            {formatTimesSource(locale, location, timesByDay)}
          </AppText>
        </Card>
      </ScreenList>
    </Screen>
  );
}
