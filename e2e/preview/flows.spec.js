import { expect, test } from '@playwright/test';
import { createOccasion } from '../../dev/sampleOccasions';
import {
  getVisibleElement,
  openApp,
  PHOTO_FILE,
  performSwipe,
  tapElements,
} from '../support/preview';

const getLeftEdge = async (page, testId) => (await page.getByTestId(testId).boundingBox()).x;

async function createBirthday(page) {
  await openApp(page, { time: '2026-10-01T08:00:00Z' });
  page.on('filechooser', (chooser) => chooser.setFiles(PHOTO_FILE));
  await tapElements(page, 'day-2026-10-02', 'add-occasion', 'occasion-pick-photo');
  await page.getByTestId('draft-photo').waitFor();
  await page.getByTestId('occasion-title').fill('Birthday');
  await tapElements(page, 'occasion-save');
  await getVisibleElement(page, 'mark-2026-10-02').waitFor();
}

const countStoredPhotos = (page) =>
  page.evaluate(async () => (await (await caches.open('photos')).keys()).length);

test('the mode toggle reverses the grid without a reload', async ({ page }) => {
  const getNextDayOffset = async () =>
    (await getLeftEdge(page, 'day-2027-01-05')) - (await getLeftEdge(page, 'day-2027-01-04'));
  await openApp(page);
  expect(await getNextDayOffset()).toBeLessThan(0);
  await tapElements(page, 'mode-toggle');
  expect(await getNextDayOffset()).toBeGreaterThan(0);
});

test('a touch swipe changes the month', async ({ page }) => {
  await openApp(page);
  await performSwipe(page, { startX: 80, endX: 300, y: 330 });
  await expect(getVisibleElement(page, 'month-title')).toHaveText('بهمن ۱۴۰۵');
});

test('a mouse drag changes the month without opening a day', async ({ page }) => {
  await openApp(page);
  await page.mouse.move(80, 330);
  await page.mouse.down();
  await page.mouse.move(200, 330, { steps: 6 });
  await page.mouse.up();
  await expect(getVisibleElement(page, 'month-title')).toHaveText('بهمن ۱۴۰۵');
});

test('a photo shows from its mark after a reload, 12 months later', async ({ page }) => {
  await createBirthday(page);
  await page.reload();
  await tapElements(page, ...Array(12).fill('month-next'), 'mark-2027-10-02');
  await expect(page.getByTestId('occasion-photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    216,
  );
});

test('deleting an occasion removes its mark and its photo', async ({ page }) => {
  await createBirthday(page);
  await tapElements(page, 'mark-2026-10-02', 'occasion-delete', 'confirm-accept');
  await getVisibleElement(page, 'month-title').waitFor();
  await expect(page.getByTestId('mark-2026-10-02')).toHaveCount(0);
  expect(await countStoredPhotos(page)).toBe(0);
});

test('the timetable scrolls to its last day under a fixed header row', async ({ page }) => {
  await openApp(page, { settings: { mode: 'en' } });
  await tapElements(page, 'open-times', 'open-ramadan', 'timetable-row-5');
  await page.mouse.wheel(0, 2000);
  await page.getByTestId('timetable-row-30').scrollIntoViewIfNeeded();
  await expect(page.getByText('Magh.')).toBeInViewport();
});

test('the city list is not loaded until the picker opens', async ({ page }) => {
  const scriptUrls = [];
  page.on(
    'request',
    (request) => request.resourceType() === 'script' && scriptUrls.push(request.url()),
  );
  await openApp(page);
  await tapElements(page, 'open-times');
  expect(scriptUrls).toHaveLength(1);
  await tapElements(page, 'open-location', 'city-1');
  expect(scriptUrls).toHaveLength(2);
});

test('the app starts if the fonts fail to load', async ({ page }) => {
  await page.route('**/*.ttf', (route) => route.abort());
  await openApp(page);
  await expect(page.getByTestId('month-title')).toHaveText('دی ۱۴۰۵');
});

test('no feature makes an outside request', async ({ page, baseURL }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await createBirthday(page);
  await tapElements(page, 'open-times', 'open-location', 'use-gps', 'share-day', 'header-back');
  for (const tileId of ['open-compass', 'open-converter', 'open-occasions', 'open-new-year']) {
    await tapElements(page, tileId, 'header-back');
  }
  await tapElements(page, 'open-settings', 'open-about');
  expect([...origins]).toEqual([baseURL]);
});

test('at phone width there is no panel', async ({ page }) => {
  await openApp(page);
  await expect(page.getByRole('complementary')).toHaveCount(0);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('a sheet stays inside the phone frame', async ({ page }) => {
    await openApp(page);
    await tapElements(page, 'month-title');
    expect((await page.getByTestId('sheet').boundingBox()).width).toBe(390);
  });

  test('the panel turns the phone', async ({ page }) => {
    await openApp(page, { settings: { mode: 'en' } });
    await tapElements(page, 'open-compass');
    await page.getByRole('slider', { name: 'heading' }).fill('90');
    await expect(page.getByTestId('compass-subtitle')).toHaveText('Facing 90° from magnetic north');
  });

  test('the panel switches the scenario', async ({ page }) => {
    await openApp(page, { settings: { mode: 'en' } });
    await page.getByLabel('Scenario').selectOption('interference');
    await page.waitForURL(/interference/);
    await tapElements(page, 'open-compass');
    await expect(page.getByTestId('compass-title')).toHaveText('Magnetic interference');
  });

  test('a pending reminder in the panel opens its occasion', async ({ page }) => {
    await openApp(page, { occasions: [createOccasion({ title: 'Sara', day: 29, remind: true })] });
    await tapElements(page, 'mark-2027-01-19', 'enable-notifications', 'header-back');
    await page.getByTestId('pending-notifications').getByRole('button').click();
    await expect(page.getByTestId('occasion-view-title')).toHaveText('Sara');
  });
});
