const project = (name) => ({
  displayName: name,
  roots: [`<rootDir>/${name}`],
  testMatch: ['**/*.test.js'],
  // Minutes long: .ci/run sets RELEASE_TESTS.
  testPathIgnorePatterns: process.env.RELEASE_TESTS ? [] : ['/tests/release/'],
  transform: {},
  setupFiles: ['<rootDir>/core/testing/seed.js'],
});

export default {
  projects: [project('core'), project('backend')],
  testSequencer: '<rootDir>/scripts/test-order.js',
  testTimeout: 120_000,
  // By default Jest leaves one core idle, which on two cores doubles the time.
  maxWorkers: '100%',
};
