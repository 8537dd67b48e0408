const project = (name) => ({
  displayName: name,
  roots: [`<rootDir>/${name}`],
  testMatch: ['**/*.test.js'],
  transform: {},
  setupFiles: ['<rootDir>/core/testing/seed.js'],
});

export default { projects: [project('core'), project('backend')], testTimeout: 60_000 };
