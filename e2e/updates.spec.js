import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sharedData } from '@congress/core/testing/sharedData.js';
import { MARKS, PASSWORD, submit, test, unlock } from './support/abstracts.js';
import { storedFiles, whileWorkersIdle } from './support/offlineCopy.js';
import { button, expect, expectAccessible, openTab, waitUntilReadyOffline } from './support/test.js';
import { openFully } from './support/waiting.js';

const NEW_BUILD = 'A new version of the app is ready';

const check = (page) => button(page, 'Check for program update').click();

test('a quiet check brings the update and its abstracts, and its toast leads to what changed', async ({
  page,
  marked,
}) => {
  await unlock(page, marked);
  await marked.revise();
  await page.reload();
  await expect(page.getByText('A corrected abstract.')).toBeVisible();
  await button(page, 'What changed').click();
  await expect(page.getByText('1 added, 1 with a new time, 1 with a new room')).toBeVisible();

  await page.reload();
  const moved = page.getByRole('button', { name: /Session S2/ });
  await expect(moved).toContainText('Sat, Jul 17 10:30–11:30Was: Sat, Jul 17 10:00–11:00Hall AWas: Hall B');
  await expect(page.getByRole('heading', { name: 'Withdrawn talks (1)' })).toBeVisible();
  await expectAccessible(page);
  await moved.click();
  await expect(page).toHaveURL(/\/sessions\/S2$/);
});

test('a manual check says "up to date" only when the server said so', async ({ page, marked }) => {
  await page.goto(`${marked.url}/more/settings`);
  await check(page);
  await expect(page.getByText('The program is up to date')).toBeVisible();

  await page.route('**/program/*', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );
  await marked.revise();
  await check(page);
  await expect(page.getByText('Could not reach the server. You still have version 1.')).toBeVisible();

  await page.unrouteAll();
  await check(page);
  await button(page, 'Dismiss this message').click();
  // The click itself takes it away. A wait would also pass once it had left by itself.
  expect(await page.getByText('The program was updated').count()).toBe(0);
  await expect(page.getByText('Data version 2')).toBeVisible();
});

test('after a revoke the stored abstracts stay, and the password refreshes them', async ({ page, marked }) => {
  await unlock(page, marked);
  await marked.congress(['password', 'revoke']);
  await marked.revise();
  await page.reload();
  await expect(page.getByText('Enter the password again to refresh them')).toBeVisible();
  await expect(page.getByText(MARKS[0])).toBeVisible();
  await button(page, 'Enter password').click();
  await submit(page, PASSWORD);
  await expect(page.getByText('A corrected abstract.')).toBeVisible();
});

test('36c3, before and after: the app counts what the import preview counts @slow', async ({ page, startServer }) => {
  const [before, after] = ['before', 'after'].map((name) => sharedData(`programs/36c3-${name}`));
  test.skip(!before, 'The real programs are not at hand');
  const server = await startServer({ workbook: before });
  await page.goto(`${server.url}/more/settings`);
  await expect(page.getByText('Data version 1')).toBeVisible();

  const { stdout } = await server.congress(['import', after]);
  expect(stdout).toMatch(/345 added[^]*25 removed[^]*79 with a new time[^]*29 with a new room/);
  await server.congress(['publish', '--yes']);
  await check(page);
  await expect(page.getByText('Updated to version 2')).toBeVisible();
  await button(page, 'What changed').first().click();
  await expect(page.getByText('345 added, 25 removed, 79 with a new time, 29 with a new room')).toBeVisible();
  expect(await page.getByRole('button').count()).toBeLessThan(60);
});

/** Makes `dir` look like the next build: every script has a new name, and the page says so. */
async function rebuild(dir) {
  for (const name of await readdir(dir, { recursive: true })) {
    if (/\.(br|gz)$/.test(name)) await rm(join(dir, name));
    if (!/\.(html|js)$/.test(name)) continue;
    const rename = (text) => text.replace(/-([0-9a-f]{32})\.js/g, '-next$1.js');
    const text = rename(await readFile(join(dir, name), 'utf8'))
      .replace('<html', '<html data-build="next"')
      .replace(/(url:"index\.html",revision:")/, '$1next');
    await rm(join(dir, name));
    await writeFile(join(dir, rename(name)), text);
  }
}

test.describe('with the offline cache', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a new build replaces the cached one, and an open tab goes on working @slow', async ({
    page,
    context,
    startServer,
  }, info) => {
    const dir = info.outputPath('web');
    await cp(fileURLToPath(new URL('../mobile/dist', import.meta.url)), dir, { recursive: true });
    const server = await startServer({ env: { CONGRESS_WEB_DIR: dir } });
    await page.goto(server.url);
    await waitUntilReadyOffline(page);
    await expect.poll(() => storedFiles(page)).toContainEqual(expect.stringContaining('ZoomableMap'));
    const other = await context.newPage();
    for (const tab of [page, other]) await openFully(tab, server.url);

    await context.setOffline(true);
    await expect(other.getByText(/^Offline ·/)).toBeVisible();
    await server.kill();
    await rebuild(dir);
    await server.start();
    await whileWorkersIdle(page, async () => {
      await context.setOffline(false);
      await Promise.all([page, other].map((tab) => expect(tab.getByText(NEW_BUILD)).toBeVisible({ timeout: 60_000 })));
    });

    // The first tab's scripts are now gone from both the server and the cache.
    await server.kill();
    await openTab(page, 'More');
    await button(page, 'Floor maps').click();
    await expect(button(page, 'Zoom in')).toBeVisible();
    await page.goBack();
    await page.getByText('Settings').click();
    await expect(page.getByText('Data version 1')).toBeVisible();
    await expect(page.locator('html')).not.toHaveAttribute('data-build');
    await page.reload();
    await expect(page.locator('html')).toHaveAttribute('data-build', 'next');
    await expect(page.getByText('Data version 1')).toBeVisible();
  });
});
