import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import brand from './assets/brand/colours.json';
import { version } from './package.json';

const APP_ID = 'app.yogaposeguide';

// The template and libraries ask for these; the app uses none of them.
const BLOCKED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'com.google.android.c2dm.permission.RECEIVE',
];

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY?.trim() || undefined;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY?.trim() || undefined;

const config: ExpoConfig = {
  name: 'Yoga Pose Guide',
  slug: 'yoga-pose-guide',
  scheme: 'yogaposeguide',
  version,
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/adaptive-icon.png',
      backgroundColor: brand.blue,
    },
  },
  web: { output: 'single', favicon: './assets/brand/favicon.png' },
  // The app cannot read the keys at run time, and mounting a map without one crashes it.
  extra: { hasMapKey: { android: !!androidGoogleMapsApiKey, ios: !!iosGoogleMapsApiKey } },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-status-bar',
    'expo-font',
    'expo-image',
    'expo-background-task',
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is used to find studios near you. The search happens on your phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    '@react-native-community/datetimepicker',
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: brand.blue }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-light.png',
        imageWidth: 200,
        backgroundColor: brand.lightPage,
        dark: { image: './assets/brand/splash-dark.png', backgroundColor: brand.darkPage },
      },
    ],
  ],
};

// Reminders are local, and the push entitlement that expo-notifications adds would need a paid
// Apple account to sign. The first mod to be registered runs last.
export default withEntitlementsPlist(config, (mod) => {
  delete mod.modResults['aps-environment'];
  return mod;
});
