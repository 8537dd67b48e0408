import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const ROOT = join(__dirname, '../..');

// What the libraries that Gradle fetches declare in their own manifests.
const FROM_GRADLE = {
  'androidx.biometric:biometric': ['USE_BIOMETRIC', 'USE_FINGERPRINT'],
  'com.android.installreferrer': ['BIND_GET_INSTALL_REFERRER_SERVICE'],
};

const shortName = (permission) => permission.split('.').pop();
const textOf = (path) => (existsSync(path) ? readFileSync(path, 'utf8') : '');

/** Introspection shows the app's manifest alone. A build merges each installed package's into it. */
function permissionsOfPackages() {
  const { packages } = JSON.parse(textOf(join(ROOT, 'package-lock.json')));
  return Object.keys(packages).flatMap((folder) => {
    const manifest = textOf(join(ROOT, folder, 'android/src/main/AndroidManifest.xml'));
    const gradle = textOf(join(ROOT, folder, 'android/build.gradle'));
    return [
      ...[...manifest.matchAll(/<uses-permission\s[^>]*android:name="([^"]+)"/g)].map(([, name]) => shortName(name)),
      ...Object.entries(FROM_GRADLE).flatMap(([library, names]) => (gradle.includes(library) ? names : [])),
    ];
  });
}

let android;
let ios;

beforeAll(() => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const printed = execFileSync(process.execPath, command, { cwd: join(ROOT, 'mobile'), env });
  ({ android, ios } = JSON.parse(printed)._internal.modResults);
});

test('a store build asks for the calendar and the network only', () => {
  const asked = new Set(permissionsOfPackages());
  for (const { $ } of android.manifest.manifest['uses-permission']) {
    asked[$['tools:node'] === 'remove' ? 'delete' : 'add'](shortName($['android:name']));
  }
  expect([...asked].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'READ_CALENDAR',
    'WRITE_CALENDAR',
  ]);

  const explained = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(explained.sort()).toEqual(['NSCalendarsFullAccessUsageDescription', 'NSCalendarsUsageDescription']);
});

test("the folder has room on Android, and is in both systems' backups", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '100',
  });
  const [{ $: application }] = android.manifest.manifest.application;
  expect(application['android:allowBackup']).toBe('true');
  expect(Object.keys(application).filter((key) => /fullBackupContent|dataExtractionRules/.test(key))).toEqual([]);
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});
