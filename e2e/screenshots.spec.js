import { expect, test } from '@playwright/test';
import { openCatalogScreen } from './support/screenCatalog';

const README_SCREENSHOTS = {
  month: { mode: 'fa', palette: 'dark' },
  times: { mode: 'en', palette: 'light' },
  compass: { mode: 'en', palette: 'dark' },
  timetable: { mode: 'fa', palette: 'light' },
};

for (const [name, appearance] of Object.entries(README_SCREENSHOTS)) {
  test(`captures ${name} for the README`, async ({ page }) => {
    await openCatalogScreen(page, name, appearance);
    await expect(page.getByTestId(`${name}-screen`)).toBeVisible();
    await page.screenshot({ path: `docs/images/${name}.png` });
  });
}
