const en = require('./locales/en.json');
const fa = require('./locales/fa.json');
const { version } = require('./package.json');

/** The dark palette's page colour; this file cannot import ES modules. */
const BACKGROUND_COLOR = '#06382F';
const APPLICATION_ID = 'app.gahnama';

const createNativeStrings = ({ appName, permissions }) => ({
  ios: {
    CFBundleDisplayName: appName,
    NSLocationWhenInUseUsageDescription: permissions.location,
    NSMotionUsageDescription: permissions.motion,
    NSPhotoLibraryUsageDescription: permissions.photos,
  },
  android: { app_name: appName },
});

module.exports = {
  name: en.appName,
  slug: 'gahnama',
  version,
  platforms: ['ios', 'android'],
  // The heading is calculated for the top edge of a phone in portrait orientation.
  orientation: 'portrait',
  icon: './assets/images/icon.png',
  locales: { en: createNativeStrings(en), fa: createNativeStrings(fa) },
  updates: { enabled: false },

  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Otherwise a restored backup has the photos but not the occasions.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },

  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: [
      // "Use GPS", the GPS compass and GPS info, in the foreground only.
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      // Android 12 and later otherwise sample the compass at about 5 Hz.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      // Reminders and prayer alerts, which must survive a reboot.
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      // On-time delivery: the first applies to Android 12, the second to 13 and later.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      // Haptic taps.
      'android.permission.VIBRATE',
    ],
    blockedPermissions: [
      // Photos come from the system picker, which needs no permission.
      'android.permission.CAMERA',
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // The position is never read in the background.
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      // Added by expo-sensors for its pedometer.
      'android.permission.ACTIVITY_RECOGNITION',
      // Added by the project template for debug overlays.
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Added by expo-notifications for push messages.
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },

  plugins: [
    // Mods run in reverse order, so this must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    './plugins/withAsyncStorageSize',
    [
      'expo-splash-screen',
      {
        image: './assets/images/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.permissions.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: en.permissions.motion,
      },
    ],
    ['expo-sensors', { motionPermission: en.permissions.motion }],
    [
      'expo-image-picker',
      {
        photosPermission: en.permissions.photos,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: BACKGROUND_COLOR },
    ],
  ],
};
