const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  // They take minutes, and have a config of their own.
  testPathIgnorePatterns: ['/tests/builds/'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { configFile: `${__dirname}/babel.config.js`, caller: { name: 'metro', bundler: 'jest', platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  setupFiles: ['<rootDir>/../core/testing/seed.js', 'react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000, maxWorkers: '100%' };
