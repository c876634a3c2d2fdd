import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { findLayoutFaults } from '../support/layoutFaults';
import { getVisibleElement, openApp, tapElements } from '../support/preview';
import { openCatalogScreen, SCREEN_CATALOG } from '../support/screenCatalog';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SCREEN_NAMES = Object.keys(SCREEN_CATALOG);
const APPEARANCES = [
  { mode: 'fa', palette: 'dark' },
  { mode: 'en', palette: 'light' },
];
/** The first two are the tightest cases of the side-by-side layouts, the third of the stacked. */
const DISPLAYS = [
  { width: 320, fontScale: 1 },
  { width: 360, fontScale: 1.15 },
  { width: 320, fontScale: 2 },
];

for (const appearance of APPEARANCES) {
  test.describe(`${appearance.mode}, ${appearance.palette}`, () => {
    for (const name of SCREEN_NAMES) {
      test(`${name} has no WCAG A or AA violation`, async ({ page }) => {
        await openCatalogScreen(page, name, appearance);
        const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
        expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
      });

      for (const { width, fontScale } of DISPLAYS) {
        test(`${name} fits ${width}x568 at font scale ${fontScale}`, async ({ page }) => {
          await page.setViewportSize({ width, height: 568 });
          await openCatalogScreen(page, name, { ...appearance, fontScale });
          expect(await page.evaluate(findLayoutFaults)).toEqual([]);
        });
      }
    }
  });
}

test('the last field and Save are both visible in the space above a keyboard', async ({ page }) => {
  const keyboardHeight = 253;
  await page.setViewportSize({ width: 320, height: 568 - keyboardHeight });
  await openApp(page);
  await tapElements(page, 'open-occasions', 'add-occasion', 'occasion-note');

  await expect(getVisibleElement(page, 'occasion-note')).toBeInViewport({ ratio: 1 });
  await expect(getVisibleElement(page, 'occasion-save')).toBeInViewport({ ratio: 1 });
});

test('with reduced motion, the dial jumps to a new rotation in one step', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openCatalogScreen(page, 'compass', APPEARANCES[1]);
  const transforms = await page.getByTestId('compass-dial').evaluateHandle((dial) => {
    const values = new Set([dial.style.transform]);
    new MutationObserver(() => values.add(dial.style.transform)).observe(dial, {
      attributes: true,
    });
    return values;
  });

  await tapElements(page, 'north-ref-magnetic');
  await page.waitForTimeout(500);

  expect(await transforms.evaluate((values) => values.size)).toBe(2);
});
