import { expect, test } from '@playwright/test';
import seedrandom from 'seedrandom';
import { createSampleOccasions } from '../../dev/sampleOccasions';
import { openApp, PHOTO_FILE } from '../support/preview';
import { performRandomAction } from '../support/randomActions';

const STEP_COUNT = Number(process.env.MONKEY_STEPS ?? 400);
const SEED = process.env.MONKEY_SEED ?? '1405';
const TIMEOUT_PER_STEP_MS = 1000;

/** Runs in the page. */
async function readAppState() {
  // A new screen mounts its content after its first frame.
  await new Promise(requestAnimationFrame);
  const errorSelector = ['error-screen', 'error-banner', 'unreadable-notice']
    .map((testId) => `[data-testid="${testId}"]`)
    .join();
  const records = Object.fromEntries(
    Object.entries(localStorage).filter(([key]) => key.startsWith('occasion/')),
  );
  const photoPaths = Object.values(records)
    .map((json) => JSON.parse(json).data.photoPath)
    .filter(Boolean);
  const photos = await Promise.all(photoPaths.map((path) => caches.match(`/${path}`)));
  const isSnapshotCurrent = Object.keys(records).every((key) => records[key] === localStorage[key]);
  return {
    records,
    faults: [
      document.querySelector(errorSelector)?.textContent,
      document.body.innerText.match(/\[missing.*|NaN|undefined|null|Infinity/)?.[0],
      isSnapshotCurrent && photos.includes(undefined) && 'a record references a missing photo',
    ].filter(Boolean),
  };
}

/** Asserts after each action that there is no error and no lost record. Returns the actions. */
async function runRandomActions(page, errors) {
  const random = seedrandom(SEED);
  const actions = [];
  let { records: previousRecords } = await page.evaluate(readAppState);
  while (actions.length < STEP_COUNT) {
    actions.push(await performRandomAction(page, random));
    const { records, faults } = await page.evaluate(readAppState);

    // A write is asynchronous, so it can complete during the action after its own.
    const canChangeOneRecord = actions
      .slice(-2)
      .some((action) => /occasion-save|confirm-accept/.test(action));
    const changedKeys = Object.keys(previousRecords).filter(
      (key) => records[key] !== previousRecords[key],
    );
    const lostKeys = changedKeys.slice(canChangeOneRecord ? 1 : 0);
    const context = `step ${actions.length}, after: ${actions.slice(-12).join(', ')}`;
    expect({ errors, faults, lostKeys }, context).toEqual({ errors: [], faults: [], lostKeys: [] });
    previousRecords = records;
  }
  return actions;
}

test(`${STEP_COUNT} random actions cause no error and lose no data`, async ({ page }) => {
  test.setTimeout(STEP_COUNT * TIMEOUT_PER_STEP_MS);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.stack));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  // A restart can destroy the chooser before its file is set.
  page.on('filechooser', (chooser) => chooser.setFiles(PHOTO_FILE).catch(() => {}));
  await openApp(page, { occasions: createSampleOccasions(24), search: '?scenario=walking' });

  // Outside a step, Playwright's bookkeeping for each call grows with the number of calls.
  const actions = await test.step('random actions', () => runRandomActions(page, errors));

  const countActions = (prefix) => actions.filter((action) => action.startsWith(prefix)).length;
  const counts = ['tap', 'type', 'swipe', 'restart', 'tap occasion-save'].map(
    (prefix) => `${prefix}: ${countActions(prefix)}`,
  );
  console.log(`${counts.join(', ')}, distinct: ${new Set(actions).size}`);
});
