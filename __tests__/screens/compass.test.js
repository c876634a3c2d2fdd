import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { SCENARIOS } from '../../dev/scenarios';
import { advanceTime, launchApp, readText, tapElements } from '../support/app';
import { createCityLocation } from '../support/storedData';

/** WMM2025's declination for Tehran in January 2027. */
const TEHRAN_DECLINATION = 5;
const SETTLING_TIME_MS = 1500;
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function openCompass({ settings, ...options } = {}) {
  const device = await launchApp({
    settings: { location: createCityLocation('Tehran'), ...settings },
    ...options,
  });
  await tapElements('open-compass');
  await advanceTime(100);
  await advanceTime(SETTLING_TIME_MS);
  return device;
}

const openGpsCompass = (scenario) => openCompass({ scenario, settings: { compassMode: 'gps' } });

async function turnDevice(device, trueHeading, tilt) {
  device.sensors.orientation.setValue({ heading: trueHeading - TEHRAN_DECLINATION, ...tilt });
  await advanceTime(SETTLING_TIME_MS);
}

const findDialPart = (testId) => screen.queryByTestId(testId, INCLUDE_HIDDEN);
const readDialRotation = () =>
  parseFloat(getAnimatedStyle(findDialPart('compass-dial')).transform[0].rotate);
const countListeners = ({ gps, sensors }) => gps.state.watchCount + sensors.state.listenerCount;

describe('qibla bearing', () => {
  test.each([
    ['Tehran', '218.5°'],
    ['Mashhad', '234.6°'],
  ])('from %s is %s', async (cityName, expectedBearing) => {
    await openCompass({ settings: { location: createCityLocation(cityName) } });
    expect(readText('qibla-bearing')).toBe(expectedBearing);
  });

  test('comes with the distance to the Kaaba', async () => {
    await openCompass();
    expect(readText('kaaba-distance')).toBe('1,946 km');
  });

  test('is shown without a sensor', async () => {
    await openCompass({ scenario: 'no-magnetometer' });
    expect(readText('qibla-bearing')).toBe('218.5°');
  });

  test('changes with the north reference, while the turn to the qibla does not', async () => {
    await turnDevice(await openCompass(), 180.2);
    await tapElements('north-ref-magnetic');
    expect(readText('qibla-bearing')).toBe('213.5°');
    expect(readText('compass-title')).toBe('Turn 38° right');
  });

  test("uses a live fix, with the chosen city's bearing beside it", async () => {
    await openCompass({
      scenario: 'stationary',
      settings: { location: createCityLocation('Mashhad') },
    });
    expect(readText('qibla-card')).toContain('Qibla from your position218.');
    expect(readText('chosen-location-bearing')).toBe('Qibla from Mashhad: 234.6°');
  });

  test.each([
    ['no location', null, 'The qibla depends on where you are.'],
    ['Mecca', createCityLocation('Mecca'), 'In Mecca the qibla differs'],
  ])('is replaced by a message for %s', async (_description, location, expectedMessage) => {
    await openCompass({ settings: { location } });
    expect(findDialPart('qibla-needle')).toBeNull();
    expect(readText('no-qibla')).toContain(expectedMessage);
  });

  test.each([
    [10, /^180/],
    [500, /too rough to give a direction/],
  ])(
    '500 m north of the Kaaba with an accuracy of %i m reads %s',
    async (accuracyM, expectedText) => {
      const device = await openCompass({ scenario: 'stationary' });
      device.gps.state.fixes = [
        { ...SCENARIOS.stationary.fixes[0], lat: 21.427, lon: 39.8262, accuracyM },
      ];
      await advanceTime(SETTLING_TIME_MS);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('appears after "Use GPS" on a fresh install', async () => {
    await openCompass({ settings: { location: null } });
    await tapElements('use-gps');
    await advanceTime(SETTLING_TIME_MS);
    expect(readText('qibla-bearing')).toMatch(/^218\./);
  });

  test.each([
    // At noon the sun is due south, so the turn is the bearing minus 180°.
    ['2027-01-07T12:11:00+03:30', ['Check by the sun: face it, then turn 38° right.']],
    ['2027-01-07T22:00:00+03:30', []],
  ])('at %s has the sun hint %j', async (time, expectedHints) => {
    await openCompass({ time });
    expect(screen.queryAllByText(/by the sun/).map(({ props }) => props.children)).toEqual(
      expectedHints,
    );
  });
});

describe('magnetic mode', () => {
  test('requests no location permission', async () => {
    const device = await openCompass();
    expect(device.gps.state.requestCount).toBe(0);
  });

  test('announces the direction and the turn', async () => {
    await turnDevice(await openCompass(), 180.2);
    await advanceTime(SETTLING_TIME_MS);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'South; qibla 38° to the right',
    );
  });

  test('compensates for tilt', async () => {
    await turnDevice(await openCompass(), 90, { pitch: 20 });
    expect(readText('compass-subtitle')).toBe('Facing 90° from true north');
  });

  test('asks for a flat phone when it is upright', async () => {
    await turnDevice(await openCompass(), 90, { pitch: 88 });
    expect(readText('compass-title')).toBe('Hold the phone flat');
  });

  test('rotates the dial by 2° from a heading of 359° to 1°', async () => {
    const device = await openCompass();
    await turnDevice(device, 359);
    const initialRotation = readDialRotation();
    await turnDevice(device, 1);
    expect(readDialRotation() - initialRotation).toBeCloseTo(-2, 0);
  });

  test('does not re-render the dial for a sensor reading', async () => {
    const device = await openCompass();
    // Each render creates a new props object.
    const initialProps = findDialPart('qibla-needle').props;
    await turnDevice(device, 90);
    expect(findDialPart('qibla-needle').props).toBe(initialProps);
  });

  test('gives one haptic tap while the heading jitters around the qibla', async () => {
    const device = await openCompass();
    for (const heading of [218, 214, 218, 223]) await turnDevice(device, heading);
    expect(device.haptics.triggerTap).toHaveBeenCalledTimes(1);
  });

  test('warns of a 150 µT field instead of confirming the qibla', async () => {
    const device = await openCompass({ scenario: 'interference' });
    await turnDevice(device, 218);
    expect(readText('compass-title')).toBe('Magnetic interference');
    expect(readText('interference-notice')).toContain('figure of eight');
    expect(device.haptics.triggerTap).not.toHaveBeenCalled();
  });

  test('offers GPS mode without a magnetometer', async () => {
    await openCompass({ scenario: 'no-magnetometer' });
    await tapElements('switch-to-gps');
    expect(screen.getByTestId('compass-mode-gps')).toBeChecked();
  });
});

describe('GPS mode', () => {
  test('follows the course while walking', async () => {
    await openGpsCompass('walking');
    expect(readText('compass-subtitle')).toBe('Facing 197° from true north');
  });

  test('subtracts the declination for magnetic north', async () => {
    await openGpsCompass('walking');
    await tapElements('north-ref-magnetic');
    expect(readText('compass-subtitle')).toBe('Facing 192° from magnetic north');
  });

  test('dims the needles and shows the hint while stationary', async () => {
    await openGpsCompass('stationary');
    expect(readText('compass-title')).toBe('Keep moving in an open place');
    expect(findDialPart('needles-dimmed')).not.toBeNull();
  });

  test.each([
    ['a speed of 1.4 m/s', [{ ...SCENARIOS.walking.fixes[0], courseDeg: 20, speedMps: 1.4 }]],
    ['an accuracy of 21 m', [{ ...SCENARIOS.walking.fixes[0], courseDeg: 20, accuracyM: 21 }]],
    ['no further fixes', []],
  ])('freezes the dial at the last course after %s', async (_description, fixes) => {
    const device = await openGpsCompass('walking');
    device.gps.state.fixes = fixes;
    await advanceTime(6000);
    await advanceTime(SETTLING_TIME_MS);
    expect(readDialRotation()).toBeCloseTo(360 - 197, 0);
    expect(readText('compass-title')).toBe('Keep moving in an open place');
  });

  test('shows "No GPS signal" after 60 s without a fix', async () => {
    await openGpsCompass('no-fix');
    await advanceTime(58000);
    expect(screen.queryByText('No GPS signal')).toBeNull();
    await advanceTime(500);
    expect(screen.getByText('No GPS signal')).toBeOnTheScreen();
  });
});

describe('the sensors and the GPS stop', () => {
  test('in the background', async () => {
    const device = await openCompass({ scenario: 'walking' });
    expect(countListeners(device)).toBe(2);
    await act(async () => device.appState.setForeground(false));
    expect(countListeners(device)).toBe(0);
  });

  test('under another screen', async () => {
    const device = await openCompass({ scenario: 'no-fix', settings: { location: null } });
    await tapElements('choose-city');
    expect(countListeners(device)).toBe(0);
  });

  test('after 100 quick visits', async () => {
    const device = await launchApp({ scenario: 'walking' });
    for (let visit = 0; visit < 100; visit += 1) {
      await tapElements('open-compass', 'header-back');
      await advanceTime(100);
    }
    expect(countListeners(device)).toBe(0);
  });
});

test('the sensors and the GPS restart on return from another screen', async () => {
  const device = await openCompass({ scenario: 'walking' });
  await tapElements('open-gps-info', 'header-back');
  await advanceTime(1000);
  expect(countListeners(device)).toBe(2);
});
