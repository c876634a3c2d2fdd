import { expect, test } from '@playwright/test';
import { tapElements } from '../support/preview';

// Metro cannot serve a lazy bundle from outside dev/, which the exported preview does not reveal.
test('"npm run dev" serves the app with its city list', async ({ page }, { config }) => {
  test.slow();
  await page.goto(config.metadata.devServerUrl);
  await tapElements(page, 'location-prompt');
  await expect(page.getByTestId('city-0')).toContainText('تهران');
});
