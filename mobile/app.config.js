const { palettes } = require('./src/styles/colors.js');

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

const unusedPermissions = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  // Gradle merges these in from libraries that expo-secure-store and expo-application depend on.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

module.exports = {
  name: 'Congress',
  slug: 'congress-companion',
  version: require('./package.json').version,
  // The second scheme takes Google's OAuth redirect.
  scheme: ['congress', applicationId],
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: { ja: './assets/locales/ja.json' },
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
    adaptiveIcon: { foregroundImage: './assets/icons/adaptive-icon.png', backgroundColor: palettes.light.bar },
    blockedPermissions: unusedPermissions,
  },
  web: { output: 'single' },
  plugins: [
    // Built with Xcode 27, an app without the scene life cycle is stopped at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash-icon.png', imageWidth: 160, backgroundColor: palettes.light.splash },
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
  ],
};
