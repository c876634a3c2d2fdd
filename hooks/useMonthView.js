import { useCallback, useMemo, useState } from 'react';
import { containsDay, getAnchorDay, getMonthContaining } from '../utils/months';
import { useToday } from './useClock';
import { useLocale } from './useLocale';

/** A null day tracks today, so that the view advances at midnight. */
const TODAY_VIEW = { selectedDay: null, anchorDay: null };

/** Holds the selected day and the visible month of the primary calendar. */
export function useMonthView() {
  const today = useToday();
  const { primaryCalendar } = useLocale();
  const [view, setView] = useState(TODAY_VIEW);
  const selectedDay = view.selectedDay ?? today;
  const anchorDay = view.anchorDay ?? selectedDay;

  const [previousCalendar, setPreviousCalendar] = useState(primaryCalendar);
  if (previousCalendar !== primaryCalendar) {
    const visibleDay = getAnchorDay(getMonthContaining(previousCalendar, anchorDay), selectedDay);
    setPreviousCalendar(primaryCalendar);
    setView({ ...view, anchorDay: visibleDay === selectedDay ? null : visibleDay });
  }

  const month = useMemo(
    () => getMonthContaining(primaryCalendar, anchorDay),
    [primaryCalendar, anchorDay],
  );

  const selectDay = useCallback(
    (day) => setView(day === today ? TODAY_VIEW : { selectedDay: day, anchorDay: null }),
    [today],
  );

  function showMonthContaining(day) {
    const containsSelectedDay = containsDay(getMonthContaining(primaryCalendar, day), selectedDay);
    setView({ ...view, anchorDay: containsSelectedDay ? null : day });
  }

  return { month, selectedDay, selectDay, showMonthContaining };
}
