import { buildFolder, storeFolder } from './support/folder.js';
import { button, expect, test } from './support/test.js';

const FIRST_BLOCK = '[data-testid^="block-"]';

/** The device's copy of what the first frame needs. */
const launchCopy = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('congress-1').onsuccess = ({ target }) => {
          const read = target.result.transaction('documents').objectStore('documents').get('launch');
          read.onsuccess = () => resolve(JSON.parse(read.result ?? null));
        };
      }),
  );

test('the first frame is in the chosen language before localStorage is read, and the stars follow', async ({
  page,
  sample,
}) => {
  await page.goto(`${sample.url}/more/settings`);
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect.poll(async () => (await launchCopy(page))?.settings.language).toBe('ja');
  const snapshot = await (await fetch(`${sample.url}/program/snapshot`)).json();
  await storeFolder(page, buildFolder(snapshot, { favorites: 1 }));

  await page.addInitScript((selector) => {
    const storage = localStorage;
    Object.defineProperty(window, 'localStorage', {
      get() {
        window.atFirstRead ??= document.querySelector(selector)?.ariaLabel ?? 'no block';
        return storage;
      },
    });
  }, FIRST_BLOCK);
  await page.goto(`${sample.url}/timeline`);
  await expect(page.locator(FIRST_BLOCK).first()).toHaveAccessibleName(/^開会式.*お気に入り/);
  expect(await page.evaluate(() => window.atFirstRead)).toBe('開会式, 08:30–08:50, 第1会場');
});

test('stored settings win over an outdated launch copy', async ({ page, sample }) => {
  await page.goto(sample.url);
  await expect.poll(async () => (await launchCopy(page))?.settings.language).toBe('system');
  await page.evaluate(() => localStorage.setItem('congress-1/setting/language', '"ja"'));
  await page.reload();
  await expect(page.getByRole('tab', { name: '日程表' })).toBeVisible();
  await expect.poll(async () => (await launchCopy(page)).settings.language).toBe('ja');
});

test('without an offline copy, only the fonts of what is shown take bandwidth', async ({ page, sample }) => {
  const fonts = [];
  page.on('request', (request) => request.url().endsWith('.woff2') && fonts.push(request.url()));
  await page.goto(`${sample.url}/talks/SY1-1`);
  await page.locator('.font-sample').first().waitFor({ state: 'attached' });
  // Nothing marks the end of the background work.
  await page.waitForTimeout(3000);
  expect(fonts.length).toBeLessThan(30);
});

test('a link to a page of More has the More tab under it', async ({ page, sample }) => {
  await page.goto(`${sample.url}/more/guide`);
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('More');
  await button(page, 'Back').click();
  await expect(page).toHaveURL(`${sample.url}/more`);
});
