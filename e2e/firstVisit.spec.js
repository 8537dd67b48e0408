import { startLink } from './support/link.js';
import { storedFiles } from './support/offlineCopy.js';
import { test as base, button, expect, openTab, waitUntilReadyOffline } from './support/test.js';

const test = base.extend({
  link: async ({ sample }, provide) => {
    const link = await startLink(sample.url);
    await provide(link);
    link.stop();
  },
});
test.use({ serviceWorkers: 'allow' });

const isExtra = (path) => /\/fonts\/|ZoomableMap/.test(path);
const firstBlock = (page) => page.getByTestId(/^block-/).first();

async function expectWholeApp(page, url) {
  await page.goto(url);
  await firstBlock(page).click();
  await expect(page.getByRole('heading', { name: 'Session', exact: true })).toBeVisible();
  await openTab(page, 'More');
  await expect(button(page, 'Floor maps')).toBeVisible();
}

test('with no font and no map code, the app is ready within 1,000 kB, has its icons and reopens', async ({
  page,
  link,
}) => {
  link.isCut = isExtra;
  await page.goto(link.url);
  await waitUntilReadyOffline(page);
  expect(link.bytes()).toBeLessThan(1_000_000);
  await expect(page.getByText('saving for offline use')).toBeHidden();

  link.isCut = () => true;
  await expectWholeApp(page, link.url);
  const loaded = await page.evaluate(() => [...document.fonts].filter((font) => font.status === 'loaded').length);
  expect(loaded).toBe(1);
});

test('an interrupted copy says so and goes on from where it was, and the extras follow it @slow', async ({
  page,
  link,
}) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/lateParts-*.js', (route) => held.then(() => route.continue()));
  link.isCut = (path) => path.includes('/google-');
  await page.goto(link.url, { waitUntil: 'commit' });
  await expect(firstBlock(page)).toBeVisible();
  await expect(page.getByText('Still saving for offline use…')).toBeVisible();
  release();
  await expect(page.getByText('Not saved for offline use yet')).toBeVisible({ timeout: 60_000 });
  const stored = await storedFiles(page);
  expect(stored).not.toEqual([]);
  expect(stored.filter(isExtra)).toEqual([]);

  link.isCut = (path) => stored.includes(path);
  await waitUntilReadyOffline(page);
  for (const extra of ['ZoomableMap', 'montserrat-latin'])
    await expect.poll(() => storedFiles(page)).toContainEqual(expect.stringContaining(extra));
});

test('a visit that lost its signal before the other screens came goes on by itself @slow', async ({ page, link }) => {
  link.isCut = (path) => path.includes('/lateParts-');
  await page.goto(`${link.url}/more`);
  await expect(button(page, 'Retry')).toBeVisible();
  link.isCut = () => false;
  await waitUntilReadyOffline(page);
});

test('cut at any of ten moments, a first visit reopens whole or had not said that it would @slow', async ({
  browser,
  sample,
}) => {
  test.slow();
  /** Gives the bytes that had come when the app said that it was ready, or null if it never did. */
  async function visit(cutAt) {
    const link = await startLink(sample.url);
    const context = await browser.newContext();
    try {
      let isOver = false;
      let onCut;
      const cut = new Promise((resolve) => (onCut = resolve));
      link.isCut = (path) => {
        if (link.bytes() >= cutAt) onCut((isOver = true));
        return isOver || isExtra(path);
      };
      const page = await context.newPage();
      await page.goto(link.url, { waitUntil: 'commit' }).catch(() => {});
      const ready = page.getByText('Ready offline', { exact: true });
      await Promise.race([cut, ready.waitFor({ timeout: 60_000 })]);
      isOver = true;
      // Once the worker has been asked for, the app must come to say one thing or the other.
      if (link.carried.some(({ path }) => path === '/sw.js'))
        await ready.or(page.getByText('Not saved for offline use yet')).waitFor({ timeout: 60_000 });
      if (!(await ready.isVisible())) return null;
      await expectWholeApp(await context.newPage(), link.url);
      return link.bytes();
    } finally {
      await context.close();
      link.stop();
    }
  }

  const whole = await visit(Infinity);
  expect(whole).toBeGreaterThan(0);
  // Most are late, when the app is on the screen and looks as if it were all there.
  for (const share of [0.01, 0.2, 0.5, 0.8, 0.93, 0.95, 0.97, 0.98, 0.99, 1]) await visit(whole * share);
});
