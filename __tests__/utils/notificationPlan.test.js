import * as fc from 'fast-check';
import { createOccasion, createSampleOccasions } from '../../dev/sampleOccasions';
import { DEFAULT_SETTINGS } from '../../storage/settings';
import { planNotifications } from '../../utils/notifications';
import { offsetMinutes } from '../../utils/zones';
import { createCityLocation } from '../support/storedData';

const DAY_MS = 86400000;
const NOW = Date.parse('2027-01-07T13:14:00Z');
const FIVE_ALERTS = { dawn: 30, sunrise: 0, noon: 0, maghrib: 0, isha: 0 };

const createPlan = ({ alerts = FIVE_ALERTS, cityName = 'Tehran', ...input }) =>
  planNotifications({
    occasions: [],
    now: NOW,
    getOffset: () => 210,
    limit: 64,
    settings: { ...DEFAULT_SETTINGS, alerts, location: createCityLocation(cityName) },
    ...input,
  });

const filterAlerts = (plan) => plan.filter(({ channel }) => channel === 'prayer');

describe('with five alerts a day and 200 occasions on iOS', () => {
  const inputArbitrary = fc.record({
    now: fc.integer({ min: NOW, max: NOW + 3650 * DAY_MS }),
    occasions: fc
      .array(
        fc.record({
          basis: fc.constantFrom('solar', 'gregorian', 'lunar'),
          month: fc.integer({ min: 1, max: 12 }),
          day: fc.integer({ min: 1, max: 30 }),
          remindDaysBefore: fc.constantFrom(0, 1, 7),
        }),
        { minLength: 200, maxLength: 200 },
      )
      .map((items) =>
        items.map((fields, index) => createOccasion({ ...fields, id: `${index}`, remind: true })),
      ),
  });

  test.each([
    ['at most 64 are pending', (plan) => plan.length <= 64],
    ['no id is duplicated', (plan) => new Set(plan.map(({ id }) => id)).size === plan.length],
    ['none is in the past', (plan, now) => plan.every(({ time }) => time > now)],
    ['at least 15 are alerts', (plan) => filterAlerts(plan).length >= 15],
  ])('%s', (_description, isValidPlan) => {
    const property = fc.property(inputArbitrary, (input) =>
      isValidPlan(createPlan(input), input.now),
    );
    fc.assert(property, { seed: 1448, numRuns: 40 });
  });
});

describe('slot allocation', () => {
  const createOccasionsInMonth = (count, month) =>
    createSampleOccasions(count).map(({ id }) =>
      createOccasion({ id: `${id}-${month}`, month, remind: true }),
    );

  test.each([
    [200, 200, { nearTerm: 44, alerts: 15, longTerm: 5 }],
    [10, 200, { nearTerm: 10, alerts: 49, longTerm: 5 }],
    [200, 0, { nearTerm: 49, alerts: 15, longTerm: 0 }],
  ])(
    '%i near-term and %i long-term occasions get %j',
    (nearTermCount, longTermCount, expectedCounts) => {
      const plan = createPlan({
        now: Date.parse('2027-01-25T13:00:00Z'),
        occasions: [
          ...createOccasionsInMonth(nearTermCount, 11),
          ...createOccasionsInMonth(longTermCount, 5),
        ],
      });
      const countRemindersInMonth = (month) =>
        plan.filter(({ occasion }) => occasion?.month === month).length;
      expect({
        nearTerm: countRemindersInMonth(11),
        alerts: filterAlerts(plan).length,
        longTerm: countRemindersInMonth(5),
      }).toEqual(expectedCounts);
    },
  );

  test('three days of alerts are reserved when planning in the minute of an alert', () => {
    // Maghrib is at 17:26 today and later on each following day.
    const plan = createPlan({
      now: Date.parse('2027-01-07T17:26:00+03:30'),
      occasions: createOccasionsInMonth(200, 10),
    });
    expect(filterAlerts(plan)).toHaveLength(15);
  });
});

test('a reminder uses the device offset of its own date', () => {
  const [reminder] = createPlan({
    alerts: {},
    occasions: [createOccasion({ basis: 'gregorian', month: 7, day: 1, remind: true })],
    getOffset: (time) => offsetMinutes('Europe/Berlin', time),
  });
  expect(reminder.time).toBe(Date.parse('2027-07-01T09:00:00+02:00'));
});

test('a lunar occasion that falls twice within the year gets both reminders', () => {
  const plan = createPlan({
    alerts: {},
    now: Date.parse('2025-03-21T00:00:00Z'),
    occasions: [createOccasion({ basis: 'lunar', month: 9, day: 21, remind: true })],
  });
  expect(plan.map(({ time }) => new Date(time).toISOString())).toEqual([
    '2025-03-22T05:30:00.000Z',
    '2026-03-11T05:30:00.000Z',
  ]);
});

test('an undefined time gets no alert', () => {
  const now = Date.parse('2027-06-01T00:00:00Z');
  expect(createPlan({ alerts: { maghrib: 0 }, cityName: 'Longyearbyen', now })).toEqual([]);
});

test('a Shia school gets no afternoon alert', () => {
  expect(createPlan({ alerts: { afternoon: 0 } })).toEqual([]);
});
