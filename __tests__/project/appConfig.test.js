import { execSync } from 'node:child_process';

const config = JSON.parse(
  execSync('npm run --silent expo:offline -- config --type introspect --json', {
    encoding: 'utf8',
    stdio: 'pipe',
  }),
);
const { android, ios } = config._internal.modResults;

const listAndroidPermissions = (isRemoved) =>
  android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();

test('Android requests only the expected permissions', () => {
  expect(listAndroidPermissions(false)).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

test.each([
  'CAMERA',
  'RECORD_AUDIO',
  'ACCESS_BACKGROUND_LOCATION',
  'ACTIVITY_RECOGNITION',
  'com.google.android.c2dm.permission.RECEIVE',
])('Android removes %s from library manifests', (permission) => {
  expect(listAndroidPermissions(true)).toContain(permission);
});

test('Android raises the AsyncStorage limit', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '32',
  });
});

describe('iOS', () => {
  const usageKeys = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

  test('declares no camera, microphone or background location use', () => {
    expect(usageKeys).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('has no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('has no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('includes AsyncStorage in backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test.each(['CFBundleDisplayName', ...usageKeys])('has %s in both languages', (key) => {
    expect(config.locales.en.ios[key]).toContain('Gahnama');
    expect(config.locales.fa.ios[key]).toContain('گاه‌نما');
  });
});

test('Android has the app name in both languages', () => {
  expect([config.locales.en.android, config.locales.fa.android]).toEqual([
    { app_name: 'Gahnama' },
    { app_name: 'گاه‌نما' },
  ]);
});
