import path from 'node:path';
import { createStoredValues } from '../../__tests__/support/storedData';

export const PHOTO_FILE = path.join(__dirname, '../../assets/images/logo.png');

/** 16:44 in Tehran on Thursday 17 Dey 1405. */
const DEFAULT_TIME = '2027-01-07T13:14:00Z';

export async function seedStorage(page, { settings, occasions }) {
  await page.addInitScript((valuesByKey) => {
    // The script also runs on each reload, which must keep what the app has stored.
    if (localStorage.length > 0) return;
    for (const key in valuesByKey) localStorage.setItem(key, valuesByKey[key]);
  }, createStoredValues({ settings, occasions }));
}

/** Opens the preview with seeded storage. A `time` of null leaves the real clock in use. */
export async function openApp(
  page,
  { settings, occasions, search = '', time = DEFAULT_TIME } = {},
) {
  if (time !== null) await page.clock.install({ time });
  await seedStorage(page, { settings, occasions });
  await page.goto(`/${search}`);
  await page.getByTestId('month-title').waitFor();
}

export const getVisibleElement = (page, testId) =>
  page.getByTestId(testId).filter({ visible: true });

export async function tapElements(page, ...testIds) {
  for (const testId of testIds) await getVisibleElement(page, testId).click();
}

export async function performSwipe(page, { startX, endX, y }) {
  const stepCount = 6;
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [{ x: startX, y }]);
  for (let step = 1; step <= stepCount; step += 1) {
    await sendTouch('touchMove', [{ x: startX + ((endX - startX) * step) / stepCount, y }]);
  }
  // Without a pause before release, Chromium starts a fling that absorbs the next tap.
  await page.waitForTimeout(150);
  await sendTouch('touchEnd', []);
  await session.detach();
}
