import { BASES } from '../constants/calendars';
import { OCCASION_KINDS } from '../constants/occasions';

const TITLES = ['Birthday', 'سالگرد', 'یادبود'];

export function createOccasion(overrides = {}) {
  const { id = 'sample', remind = false } = overrides;
  return {
    id,
    title: 'Birthday',
    note: '',
    kind: 'birthday',
    basis: 'solar',
    month: 10,
    day: 22,
    originYear: null,
    photoPath: null,
    remind,
    remindTime: '09:00',
    remindDaysBefore: 0,
    notificationId: remind ? `occasion:${id}` : null,
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}

/** Creates `count` occasions with reminders, spread evenly over the bases and months. */
export const createSampleOccasions = (count) =>
  Array.from({ length: count }, (_, index) =>
    createOccasion({
      id: `sample-${index}`,
      title: `${TITLES[index % 3]} ${index + 1}`,
      kind: OCCASION_KINDS[index % 3],
      basis: BASES[Math.floor(index / 12) % 3],
      month: 1 + (index % 12),
      day: 1 + ((index * 7) % 29),
      remind: true,
      createdAt: index,
    }),
  );
