// The checks on what Expo builds for the stores. They take minutes, so .ci/run runs them and `npm test` does not.
const { projects } = require('../../jest.config.js');

const common = { roots: [__dirname], testPathIgnorePatterns: [] };

module.exports = {
  projects: [
    // jest-expo's fakes of the native modules, without the app tests' own.
    ...projects.map((project) => ({ ...project, ...common, setupFilesAfterEnv: [], testMatch: ['**/*.test.js'] })),
    { ...common, displayName: 'files', rootDir: __dirname, transform: {}, testMatch: ['**/*.test.mjs'] },
  ],
  globalSetup: `${__dirname}/support/exportApps.mjs`,
  transform: {},
  testTimeout: 300_000,
  // Two Metro commands must not run in one checkout at once.
  maxWorkers: 1,
};
