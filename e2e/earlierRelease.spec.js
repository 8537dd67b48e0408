import { layEarlierDatabase, readFixture, renewSignIns } from '../backend/tests/support/earlierRelease.js';
import { isApiPath } from '../backend/config/paths.js';
import { openSegment } from './support/folder.js';
import { expect, openTab, test } from './support/test.js';

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

test("1.2.1's storage opens whole with no signal, and then syncs with 1.2.1's database", async ({
  page,
  context,
  startServer,
}) => {
  const server = await startServer({
    prepare: (empty) => layEarlierDatabase(empty).then(() => renewSignIns(empty.env)),
  });
  await context.setStorageState({ cookies: [], origins: [{ origin: server.url, ...readFixture('browser.json') }] });
  const api = (url) => isApiPath(url.pathname);
  await page.route(api, (route) => route.abort());

  await page.goto(`${server.url}/timeline`);
  await expect(page.getByTestId('block-S2')).toHaveAccessibleName(/13:30.*starred/);
  await page.goto(`${server.url}/search?q=frailty`);
  await shown(page, 'Peak Oxygen Uptake and Prognosis').click();
  await expect(shown(page, 'A fictional abstract on')).toBeVisible();
  await openTab(page, 'My Folder');
  for (const text of ['Must see', 'Community Care', 'Updated']) await expect(shown(page, text)).toBeVisible();
  await openSegment(page, 'Notes');
  for (const text of ['Ask about the dose', 'Not yet sent from the browser'])
    await expect(shown(page, text)).toBeVisible();
  await page.goto(`${server.url}/more/changes`);
  await expect(shown(page, 'Community Care')).toBeVisible();
  await page.goto(`${server.url}/more/notices`);
  await expect(shown(page, 'Cloakroom hours')).toBeVisible();

  await page.unroute(api);
  // The program is downloaded again, for the fields that 1.2.1 dropped.
  await Promise.all([page.waitForResponse('**/program/snapshot'), page.reload()]);
  const token = readFixture('phone.json').secrets['congress-1.sign-in'];
  const notes = async () => (await server.call('POST', '/sync', { token, body: {} })).body.changes.notes;
  await expect
    .poll(async () => (await notes()).map(({ text }) => text).sort())
    .toEqual(['Ask about the dose', 'Not yet sent from the browser']);
});
