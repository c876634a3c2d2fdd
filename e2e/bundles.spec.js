import { readFileSync, statSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { getBundlePath } from './support/bundles';

const listSources = (platform) =>
  JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8')).sources;

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle contains the real adapters`, () => {
    expect(listSources(platform)).toEqual(
      expect.arrayContaining(['/device/gps.js', '/device/notifications.js', '/device/sensors.js']),
    );
  });

  test(`the ${platform} bundle contains no development code`, () => {
    const pattern = /^\/(dev|__tests__|e2e|bench|scripts|node_modules\/react-native-web)\//;
    expect(listSources(platform).filter((source) => pattern.test(source))).toEqual([]);
  });
}

test('the Android bytecode is under 6.5 MB', () => {
  expect(statSync(getBundlePath('android')).size).toBeLessThan(6.5e6);
});
