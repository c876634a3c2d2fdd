import { useCallback, useMemo } from 'react';
import { isBrowsable } from '../utils/calendar';
import { holidaysOn } from '../utils/holidays';
import { range } from '../utils/numbers';
import { useFindOccasions } from './useOccasions';
import { useSettings } from './useSettings';

const EMPTY_LIST = [];
const NO_EVENTS = { holidays: EMPTY_LIST, occasions: EMPTY_LIST };

/** Lets a memoized cell without events skip the render that follows a change of occasions. */
const reuseEmptyList = (list) => (list.length === 0 ? EMPTY_LIST : list);

/** Returns `getDayEvents(day)`, which gives `{ holidays, occasions }` under the current settings. */
export function useGetDayEvents() {
  const { holidaysEnabled, corrections } = useSettings();
  const findOccasions = useFindOccasions();
  return useCallback(
    (day) => {
      if (!isBrowsable(day)) return NO_EVENTS;
      const holidays = holidaysEnabled ? holidaysOn(day, corrections) : [];
      return { holidays: reuseEmptyList(holidays), occasions: reuseEmptyList(findOccasions(day)) };
    },
    [holidaysEnabled, corrections, findOccasions],
  );
}

/** Returns `{ day, holidays, occasions }` for each day of a month. */
export function useMonthEvents({ firstDay, lastDay }) {
  const getDayEvents = useGetDayEvents();
  return useMemo(
    () => range(firstDay, lastDay).map((day) => ({ day, ...getDayEvents(day) })),
    [firstDay, lastDay, getDayEvents],
  );
}
