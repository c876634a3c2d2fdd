import { screen } from '@testing-library/react-native';
import { createSampleOccasions } from '../../dev/sampleOccasions';
import { launchApp, pickCity, readText, tapElements, tapFirstNotification } from '../support/app';
import { createCityLocation } from '../support/storedData';
import { listPendingRequests, listPendingTimes } from '../support/testDevice';

const TEHRAN = createCityLocation('Tehran');
const FIVE_ALERTS = { dawn: 0, sunrise: 0, noon: 0, maghrib: 0, isha: 0 };

const launchAppWithAlerts = (alerts, { settings, ...options } = {}) =>
  launchApp({ settings: { location: TEHRAN, alerts, ...settings }, ...options });

test('alerts are off by default', async () => {
  expect(listPendingRequests(await launchApp({ settings: { location: TEHRAN } }))).toEqual([]);
});

test('the screen asks for a location first', async () => {
  await launchApp();
  await tapElements('open-times', 'open-alerts');
  expect(screen.getByTestId('choose-city')).toBeOnTheScreen();
  expect(screen.queryByTestId('alert-dawn')).toBeNull();
});

test.each([
  ['en', 0, '15:07', { title: 'Maghrib', body: 'Maghrib at 18:37, Tehran' }],
  ['en', 10, '14:57', { title: 'Maghrib in 10 min', body: 'Maghrib at 18:37, Tehran' }],
  ['fa', 0, '15:07', { title: 'اذان مغرب', body: 'اذان مغرب ساعت ۱۸:۳۷، تهران' }],
])(
  'in mode %s with a lead of %i minutes, a device on +04:30 alerts at %s UTC',
  async (mode, leadMinutes, expectedUtcTime, expectedContent) => {
    const device = await launchAppWithAlerts(
      {},
      {
        time: '2024-03-23T08:00:00Z',
        utcOffset: 270,
        notificationPermission: 'undetermined',
        settings: { mode },
      },
    );
    await tapElements('open-times', 'open-alerts', 'alert-maghrib', `alert-maghrib-${leadMinutes}`);
    expect(listPendingRequests(device)[0]).toMatchObject({
      time: Date.parse(`2024-03-23T${expectedUtcTime}Z`),
      ...expectedContent,
    });
  },
);

test('turning an alert off cancels it', async () => {
  const device = await launchAppWithAlerts({ dawn: 0 });
  await tapElements('open-times', 'open-alerts', 'alert-dawn', 'alert-dawn-off');
  expect(listPendingRequests(device)).toEqual([]);
});

test('only the last pending alert asks the user to open the app', async () => {
  const requests = listPendingRequests(await launchAppWithAlerts(FIVE_ALERTS));
  expect(requests.filter(({ body }) => body.includes('Open Gahnama'))).toEqual([requests.at(-1)]);
});

test('Settings states the date of the last alert', async () => {
  // Two alerts remain today, and the other 62 slots cover 12 days and two alerts.
  await launchAppWithAlerts(FIVE_ALERTS);
  await tapElements('open-settings');
  expect(readText('last-alert-date')).toContain('Wednesday 20 January 2027');
});

test('replanning a full list never exceeds the limit', async () => {
  // The fake rejects request 65, which would show the error banner.
  const device = await launchAppWithAlerts(FIVE_ALERTS, { occasions: createSampleOccasions(200) });
  await tapElements('open-times', 'open-alerts', 'alert-midnight', 'alert-midnight-0');
  expect(listPendingRequests(device)).toHaveLength(64);
  expect(screen.queryByTestId('error-banner')).toBeNull();
});

test('a tap opens Times', async () => {
  const device = await launchAppWithAlerts({ dawn: 0 });
  await tapFirstNotification(device);
  expect(screen.getByTestId('times-screen')).toBeOnTheScreen();
});

describe('the alerts move', () => {
  test('with the location', async () => {
    const device = await launchAppWithAlerts({ sunset: 0 }, { time: '2027-06-21T08:00:00Z' });
    await tapElements('open-times', 'open-location');
    await pickCity('Helsinki');
    expect(listPendingTimes(device)[0]).toBe('2027-06-21T19:50:00.000Z');
  });

  test('with the school', async () => {
    const device = await launchAppWithAlerts({ maghrib: 0 }, { time: '2024-06-21T08:00:00Z' });
    await tapElements('open-settings', 'setting-school', 'setting-school-shia');
    expect(listPendingTimes(device)[0]).toBe('2024-06-21T16:12:00.000Z');
  });

  test('with an adjustment', async () => {
    const device = await launchAppWithAlerts({ maghrib: 0 }, { time: '2024-03-23T08:00:00Z' });
    await tapElements('open-settings', 'setting-adjustments', 'adjust-maghrib-later');
    expect(listPendingTimes(device)[0]).toBe('2024-03-23T15:08:00.000Z');
  });
});
