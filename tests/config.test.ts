import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import brand from '@/assets/brand/colours.json';

type ManifestEntry = { $: Record<string, string> };

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        GOOGLE_MAPS_ANDROID_KEY: 'android-test-key',
        GOOGLE_MAPS_IOS_KEY: ' ',
      },
    }
  )
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

function permissions(blocked: boolean) {
  return (manifest['uses-permission'] as ManifestEntry[])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === blocked)
    .map(({ $ }) => $['android:name'].split('.').pop());
}

test('Android keeps user data out of cloud backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('the Android manifest asks for no needless permission, and blocks those of libraries', () => {
  expect(permissions(false).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
  expect(permissions(true)).toEqual(
    expect.arrayContaining([
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
    ])
  );
});

test('iOS has no push entitlement, and asks only for location while in use', () => {
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
});

test('a map key goes from the environment to the manifest, and a blank one counts as none', () => {
  expect(manifest.application[0]['meta-data'].map(({ $ }) => $['android:value'])).toContain(
    'android-test-key'
  );
  expect(config.extra.hasMapKey).toEqual({ android: true, ios: false });
});

test('the app has its name and link scheme, and follows the system theme', () => {
  expect(ios.infoPlist.CFBundleDisplayName).toBe('Yoga Pose Guide');
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('yogaposeguide');
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

test('every picture that the configuration names exists', () => {
  const pictures = JSON.stringify(config).match(/\.\/assets\/[^"]+\.png/g) ?? [];
  expect(new Set(pictures).size).toBe(6);
  expect(pictures.filter((file) => !existsSync(file))).toEqual([]);
});

test('the icon and splash use colours of the theme', () => {
  const theme = readFileSync('theme.ts', 'utf8').toUpperCase();
  expect(Object.values(brand).filter((colour) => !theme.includes(colour))).toEqual([]);
});

// In a packed tarball, the lock file is whatever the first install wrote.
const testInClone = existsSync('.git') ? test : test.skip;

testInClone('the lock file names no registry', () => {
  expect(readFileSync('package-lock.json', 'utf8')).not.toContain('"resolved"');
});
