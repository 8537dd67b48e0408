const { congress } = require('./assets/program/snapshot.json');
const { storeBrand } = require('./storeBrand.js');

const brand = storeBrand(congress);

const applicationId = process.env.CONGRESS_APP_ID ?? 'org.example.congress';

// A store takes an upload only if its number is above every earlier one's. Minutes since 2020 are, with nothing to keep.
const buildNumber = Number(process.env.CONGRESS_BUILD_NUMBER || Math.floor((Date.now() - Date.UTC(2020, 0)) / 60_000));
if (!Number.isInteger(buildNumber) || buildNumber < 1 || buildNumber > 2_100_000_000) {
  throw new Error('CONGRESS_BUILD_NUMBER must be a whole number from 1 to 2100000000.');
}

const fontFamily = (name, packageName, files) => ({
  fontFamily: name,
  fontDefinitions: files.map((file) => ({
    path: require.resolve(`@expo-google-fonts/${packageName}/${file}/${name.replaceAll(' ', '')}_${file}.ttf`),
    weight: parseInt(file, 10),
  })),
});

const fonts = [
  fontFamily('Montserrat', 'montserrat', ['400Regular', '500Medium', '600SemiBold', '700Bold']),
  fontFamily('Noto Sans JP', 'noto-sans-jp', ['400Regular', '700Bold']),
];

const calendarPermission = 'The app adds the sessions you choose to your calendar, and keeps them up to date.';
const calendarPermissionJa = '選んだセッションをカレンダーに登録し、変更を反映するために使います。';

const locale = (name, ios) => ({ ios: { CFBundleDisplayName: name, ...ios }, android: { app_name: name } });

const unusedPermissions = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  // Gradle merges these in from libraries that expo-secure-store and expo-application depend on.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // And these from expo-notifications', for push messages and for counts on the icon. Reminders need neither.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

module.exports = {
  // The native projects' name. Users see the one in `locales`.
  name: 'Congress',
  slug: 'congress-companion',
  version: require('./package.json').version,
  // The second scheme takes Google's OAuth redirect.
  scheme: ['congress', applicationId],
  userInterfaceStyle: 'automatic',
  icon: `${brand.icons}/icon.png`,
  locales: {
    en: locale(brand.nameEn),
    ja: locale(brand.nameJa, {
      NSCalendarsUsageDescription: calendarPermissionJa,
      NSCalendarsFullAccessUsageDescription: calendarPermissionJa,
    }),
  },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    // The app encrypts nothing itself. Without this, App Store Connect holds every upload until it is asked.
    config: { usesNonExemptEncryption: false },
    // Without this, a signed-out user's folder would not reach their next phone.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: applicationId,
    versionCode: buildNumber,
    adaptiveIcon: { foregroundImage: `${brand.icons}/adaptive-icon.png`, backgroundColor: brand.iconGround },
    // Without this, Android may hold a reminder back until its talk is over.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: unusedPermissions,
  },
  web: { output: 'single' },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle is stopped at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: `${brand.icons}/splash-icon.png`, imageWidth: 160, backgroundColor: brand.splashGround },
    ],
    [
      'expo-font',
      { android: { fonts }, ios: { fonts: fonts.flatMap((font) => font.fontDefinitions.map((file) => file.path)) } },
    ],
    ['expo-calendar', { calendarPermission, remindersPermission: false }],
    // Its backup rules would leave the folder out of Android's backups.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    './plugins/withStorageSize.js',
    './plugins/withoutPush.js',
  ],
};
