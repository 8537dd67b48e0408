import { defineConfig } from '@playwright/test';
import { PHONE, launchOptions } from './support/browser.js';

export default defineConfig({
  testDir: '.',
  testMatch: '*.spec.js',
  testIgnore: 'release/**',
  outputDir: '../test-results',
  // These only end a test that is stuck. None should come near them on a busy machine.
  timeout: 180_000,
  expect: { timeout: 30_000, toPass: { timeout: 30_000 } },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: PHONE,
    locale: 'en-US',
    // Far from the event's zone, so that every test also shows that the device's does not matter.
    timezoneId: 'America/Los_Angeles',
    // Filling the offline cache is slow. Tests of it opt in with test.use({serviceWorkers: 'allow'}).
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    // Without background tile drawing, in which Chromium can deadlock: see docs/testing.md.
    launchOptions: launchOptions(['--disable-best-effort-tasks']),
  },
});
