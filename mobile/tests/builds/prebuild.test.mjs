// Writes both native projects in a copy of the app, and reads what Xcode and Gradle would be given.
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expo, MOBILE } from './support/expo.mjs';

const require = createRequire(import.meta.url);
const { AndroidConfig, XML } = require('expo/config-plugins');
const { default: plist } = require('@expo/plist');

const APP_ID = 'org.example.congress2027';
const { version } = require('../../package.json');

let root;
let info;
let manifest;

const pathOf = (file) => join(root, 'mobile', file);
const read = (file) => readFileSync(pathOf(file), 'utf8');
const minutesSince2020 = () => Math.floor((Date.now() - Date.UTC(2020, 0)) / 60_000);
const startedAt = minutesSince2020();

beforeAll(async () => {
  root = mkdtempSync(join(tmpdir(), 'congress-prebuild-'));
  for (const name of ['app.config.js', 'storeBrand.js', 'package.json', 'index.js', 'assets', 'plugins', 'src']) {
    cpSync(join(MOBILE, name), pathOf(name), { recursive: true });
  }
  symlinkSync(join(MOBILE, '../node_modules'), join(root, 'node_modules'));
  writeFileSync(pathOf('.env'), `CONGRESS_APP_ID=${APP_ID}\n`);
  await expo(['prebuild', '--no-install'], { cwd: pathOf(''), env: { EXPO_NO_DOTENV: '0' } });
  info = plist.parse(read('ios/Congress/Info.plist'));
  manifest = await XML.readXMLAsync({ path: pathOf('android/app/src/main/AndroidManifest.xml') });
});

afterAll(() => rmSync(root, { recursive: true, force: true }));

test("prebuild leaves the project's package.json as it is", () => {
  expect(JSON.parse(read('package.json'))).toEqual(require('../../package.json'));
});

describe('iOS', () => {
  test('the app uses the scene life cycle, without which iOS 27 stops it at launch', () => {
    const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(scene.UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate');
    expect(read('ios/Congress/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(read('ios/Congress/AppDelegate.swift')).not.toContain('UIWindow(frame:');
  });

  test('it has the id from mobile/.env, the version, and a build number above every earlier build', () => {
    const ids = [...read('ios/Congress.xcodeproj/project.pbxproj').matchAll(/PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g)];
    expect(ids.map(([, id]) => id)).toEqual([APP_ID, APP_ID]);
    expect(info.CFBundleShortVersionString).toBe(version);
    expect(Number(info.CFBundleVersion)).toBeGreaterThanOrEqual(startedAt);
  });

  test("it opens its links and Google's redirect, turns with the phone, and follows dark mode", () => {
    expect(info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toEqual(
      expect.arrayContaining(['congress', APP_ID]),
    );
    expect(info.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
    expect(info.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('it explains the calendar permission in both languages, asks for no other, and allows HTTPS alone', () => {
    const explained = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(explained.sort()).toEqual(['NSCalendarsFullAccessUsageDescription', 'NSCalendarsUsageDescription']);
    for (const key of explained) expect(read('ios/Congress/Supporting/ja.lproj/InfoPlist.strings')).toContain(key);
    expect([info.NSAppTransportSecurity.NSAllowsArbitraryLoads, info.ITSAppUsesNonExemptEncryption]).toEqual([
      false,
      false,
    ]);
  });

  test('it is not entitled to push notifications', () => {
    expect(plist.parse(read('ios/Congress/Congress.entitlements'))).not.toHaveProperty('aps-environment');
    expect(info.UIBackgroundModes).toBeUndefined();
  });

  test("the folder is in the phone's backup", () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('it has its six fonts, and an icon with no alpha channel, which the store would refuse', () => {
    expect(info.UIAppFonts).toHaveLength(6);
    const folder = 'ios/Congress/Images.xcassets/AppIcon.appiconset';
    const icon = readFileSync(pathOf(`${folder}/${JSON.parse(read(`${folder}/Contents.json`)).images[0].filename}`));
    // A PNG's header has the width at byte 16, and at 25 the color type, in which 4 is the bit for alpha.
    expect([icon.readUInt32BE(16), icon[25] & 4]).toEqual([1024, 0]);
  });
});

describe('Android', () => {
  // What the libraries that Gradle fetches declare in their own manifests.
  const FROM_GRADLE = {
    'androidx.biometric:biometric': ['USE_BIOMETRIC', 'USE_FINGERPRINT'],
    'com.android.installreferrer': ['BIND_GET_INSTALL_REFERRER_SERVICE'],
    'com.google.firebase:firebase-messaging': ['RECEIVE', 'WAKE_LOCK'],
    'me.leolin:ShortcutBadger': ['READ_APP_BADGE', 'READ_SETTINGS', 'WRITE_SETTINGS'],
  };
  const shortName = (permission) => permission.split('.').pop();
  const textOf = (path) => (existsSync(path) ? readFileSync(path, 'utf8') : '');

  /** Gradle merges each installed package's manifest into the app's. */
  const permissionsOfPackages = () =>
    Object.keys(require('../../../package-lock.json').packages).flatMap((folder) => {
      const declared = textOf(join(MOBILE, '..', folder, 'android/src/main/AndroidManifest.xml'));
      const gradle = textOf(join(MOBILE, '..', folder, 'android/build.gradle'));
      return [
        ...[...declared.matchAll(/<uses-permission\s[^>]*android:name="([^"]+)"/g)].map(([, name]) => shortName(name)),
        ...Object.entries(FROM_GRADLE).flatMap(([library, names]) => (gradle.includes(library) ? names : [])),
      ];
    });

  test('it has the id from mobile/.env, the version, and a build number above every earlier build', () => {
    const gradle = read('android/app/build.gradle');
    expect(gradle).toContain(`applicationId '${APP_ID}'`);
    expect(gradle).toContain(`versionName "${version}"`);
    expect(Number(/versionCode (\d+)/.exec(gradle)[1])).toBeGreaterThanOrEqual(startedAt);
  });

  test('it asks for the calendar, the network and reminders only', () => {
    const asked = new Set(permissionsOfPackages());
    for (const { $ } of manifest.manifest['uses-permission']) {
      asked[$['tools:node'] === 'remove' ? 'delete' : 'add'](shortName($['android:name']));
    }
    expect([...asked].sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'WRITE_CALENDAR',
    ]);
  });

  test('it neither starts the push library nor listens to it', () => {
    const { service, provider } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const removed = [...service, ...provider].filter(({ $ }) => $['tools:node'] === 'remove');
    expect(removed.map(({ $ }) => shortName($['android:name']))).toEqual([
      'ExpoFirebaseMessagingService',
      'FirebaseInitProvider',
    ]);
    expect(read('android/app/build.gradle')).not.toContain('google-services');
  });

  test("it opens its links and Google's redirect, and has its Japanese name and font", () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual(['congress', APP_ID]);
    expect(read('android/app/src/main/res/values-b+ja/strings.xml')).toContain(
      require('../../app.config.js').locales.ja.android.app_name,
    );
    expect(read('android/app/src/main/res/font/xml_noto_sans_jp.xml').match(/<font /g)).toHaveLength(2);
  });

  test("the folder has room, and is in the phone's backup", () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=100$/m);
    const { $: application } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    expect(application['android:allowBackup']).toBe('true');
    expect(
      Object.keys(application).filter((key) => /fullBackupContent|dataExtractionRules|Cleartext/.test(key)),
    ).toEqual([]);
  });
});
