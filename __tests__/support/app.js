import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { App } from '../../App';
import { createTestDevice, listPendingRequests } from './testDevice';

/** 16:44 in Tehran on Thursday 17 Dey 1405. */
const DEFAULT_TIME = '2027-01-07T13:14:00Z';
const FRAME_MS = 16;
const BIDI_ISOLATES = /[\u2066-\u2069]/g;

// The preset's ImageLoader mock has an outdated signature, so getSize would throw.
jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(300, 400));

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Completes pending promises, then the frame after which a new screen mounts its content. */
async function flushUpdates() {
  await advanceTime(0);
  await advanceTime(FRAME_MS);
}

export async function renderApp(device, time = DEFAULT_TIME) {
  jest.useFakeTimers({ now: new Date(time) });
  render(<App device={device} />);
  await flushUpdates();
}

/** Starts the app in English unless `settings.mode` says otherwise, and returns its Device. */
export async function launchApp({ time, settings, ...options } = {}) {
  const device = createTestDevice({ settings: { mode: 'en', ...settings }, ...options });
  await renderApp(device, time);
  return device;
}

export async function restartApp(device) {
  screen.unmount();
  await renderApp(device, Date.now());
}

/** Sends the app to the background, sets the clock to `time` and returns it to the foreground. */
export async function resumeAppAt(device, time) {
  await act(async () => device.appState.setForeground(false));
  jest.setSystemTime(new Date(time));
  await act(async () => device.appState.setForeground(true));
  await flushUpdates();
}

export async function tapElements(...testIds) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await flushUpdates();
  }
}

/** @param {Record<string, string>} textsByTestId */
export async function fillFields(textsByTestId) {
  for (const [testId, text] of Object.entries(textsByTestId)) {
    fireEvent.changeText(screen.getByTestId(testId), text);
  }
  await flushUpdates();
}

const collectText = (node) =>
  typeof node === 'string' ? node : node.children.map(collectText).join('');

export const readText = (testId, queryOptions) =>
  collectText(screen.getByTestId(testId, queryOptions)).replace(BIDI_ISOLATES, '');

export async function jumpToMonth(year, month) {
  await tapElements('month-title');
  await fillFields({ 'jump-year': String(year) });
  await tapElements(`jump-month-${month}`);
}

/** Selects the first search result on the Location screen. */
export async function pickCity(query) {
  await fillFields({ 'city-search': query });
  await tapElements('city-0');
}

export async function tapFirstNotification(device) {
  await act(async () => device.notifications.tapNotification(listPendingRequests(device)[0]));
  await flushUpdates();
}
