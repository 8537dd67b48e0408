// The browser checks that only .ci/run makes. scripts/test-release-browsers.js prepares what they need.
import { defineConfig } from '@playwright/test';
import everyday from '../playwright.config.js';
import { PHONE_FILES_DIR } from './phoneFiles/build.js';

export default defineConfig({
  ...everyday,
  testDir: '..',
  testIgnore: [],
  outputDir: '../../test-results',
  fullyParallel: true,
  projects: [
    {
      name: 'phone files',
      grep: /acceptance check|@phone|walk\.spec|phoneFiles\.spec/,
      use: { webDir: PHONE_FILES_DIR },
    },
    { name: 'web', grep: /@slow|walk\.spec.* dark/ },
    { name: 'WebKit', testMatch: 'webkit.spec.js' },
  ],
});
