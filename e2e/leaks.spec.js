import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { loosen } from '@congress/core/text/loose.js';
import { SAMPLE_PASSWORD } from '../backend/database/seeders/sample/index.js';
import { findTexts } from '../backend/tests/support/leaks.js';
import { lockAgain, MARKS, PASSWORD, storedText, test, unlock } from './support/abstracts.js';
import { expect, waitUntilReadyOffline } from './support/test.js';

test.use({ serviceWorkers: 'allow' });

// The search index holds folded text.
const FOLDED = loosen(MARKS[0]).text;
const SECRETS = [PASSWORD, ...MARKS, FOLDED];

test('a marked abstract and password reach only an unlocked browser, and leave with Lock again', async ({
  page,
  context,
  marked,
}) => {
  const replies = [];
  const logged = [];
  context.on('requestfinished', (request) => {
    const read = async () => {
      const reply = await request.response();
      const body = await reply.body().catch(() => '');
      return { path: new URL(reply.url()).pathname, headers: reply.headers(), found: findTexts(body, SECRETS) };
    };
    replies.push(read());
  });
  page.on('console', (message) => logged.push(message.text()));
  const stored = async () => findTexts(await storedText(page), SECRETS);
  async function search(outcome) {
    await page.goto(`${marked.url}/search?q=unsteadiness`);
    await expect(page.getByText(outcome).first()).toBeVisible();
  }

  await page.goto(`${marked.url}/talks/T1`);
  await waitUntilReadyOffline(page);
  await search('No results');
  expect(findTexts(await storedText(page), ['Talk T1', 'Incorrect password'])).toHaveLength(2);
  expect(await stored()).toEqual([]);

  await unlock(page, marked);
  await search('Talk T1');
  await expect.poll(stored).toEqual([...MARKS, FOLDED]);

  await lockAgain(page, marked);
  await expect.poll(stored).toEqual([]);
  expect(await storedText(page)).not.toContain('secret/unlock');
  await search('No results');

  const telling = (await Promise.all(replies)).filter(({ found }) => found.length);
  expect(telling).toMatchObject([
    { path: '/program/abstracts', headers: { 'cache-control': 'no-store' }, found: MARKS },
  ]);
  expect(findTexts(marked.logs() + logged.join(), SECRETS)).toEqual([]);
});

test("the web build holds neither the sample's password nor its abstracts", async ({ sample }) => {
  const { body } = await sample.call('POST', '/unlock', { body: { password: SAMPLE_PASSWORD } });
  const openings = body.abstracts.flatMap(({ bodyJa }) => /[^<>]{30}/.exec(bodyJa) ?? []);
  expect(openings.length).toBeGreaterThan(500);

  const control = 'パスワードが正しくありません';
  const texts = [control, SAMPLE_PASSWORD, ...new Set(openings)];
  const entries = await readdir(fileURLToPath(new URL('../mobile/dist', import.meta.url)), {
    recursive: true,
    withFileTypes: true,
  });
  const found = new Set();
  for (const entry of entries.filter((each) => each.isFile() && !/\.(br|gz|woff2|ttf|png)$/.test(each.name))) {
    findTexts(await readFile(join(entry.parentPath, entry.name)), texts).forEach((text) => found.add(text));
  }
  expect([...found]).toEqual([control]);
});
