import { buildFolder, storeFolder } from './support/folder.js';
import { button, expect, test } from './support/test.js';

const FIRST_BLOCK = '[data-testid^="block-"]';

test("a launch's first timeline has the stars and the chosen language", async ({ page, sample }) => {
  await page.goto(`${sample.url}/more/settings`);
  await page.getByRole('radio', { name: '日本語' }).click();
  await expect(page.getByRole('tab', { name: '日程表' })).toBeVisible();
  const snapshot = await (await fetch(`${sample.url}/program/snapshot`)).json();
  await storeFolder(page, buildFolder(snapshot, { favorites: 1 }));

  await page.addInitScript((selector) => {
    new MutationObserver(() => {
      window.asFirstDrawn ??= document.querySelector(selector)?.ariaLabel;
    }).observe(document, { childList: true, subtree: true });
  }, FIRST_BLOCK);
  // The later scripts read the whole folder, and would hide a launch that had not read the stars.
  await page.route('**/lateParts-*.js', () => {});
  await page.goto(`${sample.url}/timeline`, { waitUntil: 'commit' });
  await expect(page.locator(FIRST_BLOCK).first()).toHaveAccessibleName(/^開会式.*お気に入り/);
  expect(await page.evaluate(() => window.asFirstDrawn)).toMatch(/^開会式.*お気に入り/);
});

test('a device with a Japanese font of its own draws with that', async ({ page, sample }) => {
  const fonts = [];
  page.on('request', (request) => request.url().endsWith('.woff2') && fonts.push(request.url()));
  await page.goto(`${sample.url}/talks/SY1-1`);
  const hasFont = await page.evaluate(() =>
    new FontFace('probe', 'local("NotoSansCJKjp-Regular")').load().then(Boolean, () => false),
  );
  test.skip(!hasFont, 'Noto Sans CJK JP is not installed');
  await expect(page.getByText(/[ぁ-ん]/).last()).toBeVisible();
  await expect.poll(() => fonts.join()).toContain('montserrat');
  await page.evaluate(() => document.fonts.ready);
  expect(fonts.filter((url) => url.includes('noto-sans-jp'))).toEqual([]);
});

test('a screen that was asked for without a signal opens once its script can be had', async ({ page, sample }) => {
  await page.route('**/lateParts-*.js', (route) => route.abort());
  await page.goto(`${sample.url}/more`);
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unroute('**/lateParts-*.js');
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'More' })).toBeVisible();
});

test('a link to a page of More has the More tab under it, until another is chosen', async ({ page, sample }) => {
  await page.goto(`${sample.url}/more/guide`);
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('More');
  await button(page, 'Back').click();
  await expect(page).toHaveURL(`${sample.url}/more`);

  await page.goto(`${sample.url}/more/guide`);
  await page.getByRole('tab', { name: 'Timeline' }).click();
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Timeline');
});

test('a session is read before the later scripts have come, and nothing moves when they do', async ({
  page,
  sample,
}) => {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/lateParts-*.js', (route) => held.then(() => route.continue()));
  // Our own fonts would come at about the same time, and rewrap the text.
  await page.route('**/*text.css', (route) => route.abort());
  await page.goto(`${sample.url}/sessions/SY1`, { waitUntil: 'commit' });
  const talk = page.getByTestId('talk-SY1-2');
  await expect(talk).toBeVisible();
  await expect(button(page, 'Favorite')).toHaveCount(0);
  const before = await talk.boundingBox();
  release();
  await expect(button(page, 'Favorite')).toBeVisible();
  await expect(page.getByTestId('star-talk-SY1-2')).toBeVisible();
  expect(await talk.boundingBox()).toEqual(before);
});
