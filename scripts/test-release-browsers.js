// The browser checks of .ci/run: the slow tests, the phones' files in Chromium, dark mode, and WebKit.
// Arguments go to Playwright.
import { buildPhoneFiles } from '../e2e/release/phoneFiles/build.js';
import { main, step } from './shell.js';
import { buildWeb } from './web/build.js';

await main(async () => {
  await buildWeb();
  await buildPhoneFiles();
  const playwright = ['playwright', 'test', '--config', 'e2e/release/playwright.config.js', ...process.argv.slice(2)];
  await step('Release checks in browsers', 'npm', ['exec', '--', ...playwright]);
});
