import { SAMPLE_PASSWORD } from '../backend/database/seeders/sample/index.js';
import { expect, expectAccessible, openTab, test } from './support/test.js';
import { settled } from './support/waiting.js';

const field = (page) => page.getByRole('searchbox');
const snapshotOf = async (server) => (await fetch(`${server.url}/program/snapshot`)).json();
const toKatakana = (text) => text.replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + 0x60));

/** Rows are recycled, so the page's order is not the order shown. */
const inShownOrder = (rows) =>
  rows.evaluateAll((nodes) =>
    nodes
      .map((node) => ({ text: node.innerText, top: Math.round(node.getBoundingClientRect().top) }))
      .sort((a, b) => a.top - b.top),
  );

/** Every text that the search cache holds. */
const cachedText = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const found = (await indexedDB.databases()).find(({ name }) => name.endsWith('-search'));
    if (!found) return '';
    const database = await done(indexedDB.open(found.name));
    const stored = await done(database.transaction('indexes').objectStore('indexes').getAll());
    return stored.map((index) => index.text).join();
  });

test('the query and the place in an expanded group survive Back, and the query a reload @phone', async ({
  page,
  sample,
}) => {
  await page.goto(`${sample.url}/search`);
  await expect(page.getByText('Search the whole program')).toBeVisible();
  await expectAccessible(page);
  await field(page).fill('HEART');
  await expect(page.getByText('Abstracts are locked and were not searched')).toBeVisible();
  await expect(page.getByTestId('hit').first()).toHaveText(/heart/i);
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Show all \d+ talks$/ }).click();
  await page.mouse.move(195, 500);
  await expect(page.getByTestId('result-session')).toHaveCount(0);
  const talks = page.getByTestId('result-talk');
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect((await settled(page, () => inShownOrder(talks)))[0].top).toBeLessThan(0);
  }).toPass();
  const onScreen = async () => (await inShownOrder(talks)).filter(({ top }) => top > 250 && top < 600);
  await expect.poll(onScreen).not.toEqual([]);
  const before = await settled(page, onScreen);
  await page.mouse.click(195, before[0].top + 10);
  await expect(page).toHaveURL(/\/talks\/.+q=HEART/);

  await page.goBack();
  await expect(field(page)).toHaveValue('HEART');
  await expect.poll(onScreen).toEqual(before);
  await page.getByRole('button', { name: 'Back to all results' }).click();
  await expect(page.getByRole('button', { name: /^Show all \d+ talks$/ })).toBeVisible();

  await expect(page).toHaveURL(/\/search\?q=HEART$/);
  await page.reload();
  await expect(field(page)).toHaveValue('HEART');
  await page.getByRole('button', { name: 'Clear text' }).click();
  await page.getByRole('button', { name: 'HEART' }).click();
  await expect(talks.first()).toBeVisible();
});

test('an exact number comes first, and rooms and affiliations lead on', async ({ page, sample }) => {
  const { rooms, people } = await snapshotOf(sample);
  await page.goto(`${sample.url}/search`);
  await field(page).fill('ｏ１ー１');
  await expect.poll(async () => (await inShownOrder(page.getByTestId(/^result-/)))[0]?.text).toMatch(/^O1-1 ·/);

  await field(page).fill(rooms[0].nameJa);
  await page.getByTestId('result-room').click();
  await expect(page).toHaveURL(new RegExp(`/rooms/${rooms[0].id}`));
  await page.goBack();

  await field(page).fill(people[0].affiliation);
  await page.getByTestId('result-affiliation').first().click();
  await page.getByTestId('name-row').first().click();
  await expect(page).toHaveURL(/\/people\/./);
});

test('Japanese composition survives the results that it brings up', async ({ page, sample }) => {
  await page.goto(`${sample.url}/search`);
  await field(page).focus();
  const devtools = await page.context().newCDPSession(page);
  for (const text of ['し', 'しん', 'しんぞ', 'しんぞう', '心臓']) {
    await devtools.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
    await expect(page).toHaveURL(`${sample.url}/search?q=${encodeURIComponent(text)}`);
  }
  await devtools.send('Input.insertText', { text: '心臓' });
  await expect(field(page)).toHaveValue('心臓');
  await expect(field(page)).toBeFocused();
  await expect(page.getByTestId('hit').first()).toHaveText('心臓');
});

test('odd and very long queries are taken literally', async ({ page, sample }) => {
  await page.goto(`${sample.url}/search`);
  for (const query of ['.*', '\\', '<img src=x>', '%E0%A4%A', 'あ'.repeat(10_000)]) {
    await field(page).fill(query);
    await expect(page.getByText('No results')).toBeVisible();
    await field(page).fill(' 　');
    await expect(page.getByText('Search the whole program')).toBeVisible();
  }
});

test('acceptance check 8: katakana finds hiragana in an abstract, until Lock again', async ({ page, sample }) => {
  const word = 'ふらつき';
  await page.goto(`${sample.url}/search?q=${toKatakana(word)}`);
  await expect(page.getByText('No results')).toBeVisible();
  await page.getByRole('button', { name: 'Unlock' }).click();
  await page.getByRole('dialog').locator('input').fill(SAMPLE_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('hit').first()).toHaveText(word);
  await expect.poll(() => cachedText(page)).toContain(word);

  await page.goto(`${sample.url}/more/settings`);
  await page.getByRole('button', { name: 'Lock again' }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Lock/ }).click();
  await expect.poll(() => cachedText(page)).not.toContain(word);
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('the name index jumps to a kana row and filters by reading', async ({ page, sample }) => {
    await page.goto(`${sample.url}/people`);
    await page.getByRole('button', { name: 'ま行へ移動' }).click();
    await expect(page.getByRole('heading', { name: 'ま行' })).toBeInViewport();
    await expectAccessible(page);
    await field(page).fill('ﾔﾏﾀﾞ ﾀﾛｳ');
    await expect(page.getByTestId('name-row').first()).toContainText('山田 太郎');
    await page.getByTestId('name-row').first().click();
    await expect(page).toHaveURL(/\/people\/./);
  });
});

test('acceptance check 9: at 10:30 on Day 1, Now in session lists what spans it', async ({ page, sample }) => {
  const { days, sessions } = await snapshotOf(sample);
  const instant = (clock) => Date.parse(`${days[0]}T${clock}:00+09:00`);
  const spanning = (now) =>
    sessions.filter(({ start, end }) => Date.parse(start) <= now && now < Date.parse(end)).map(({ id }) => id);
  const listed = () =>
    page
      .getByTestId('running')
      .getByTestId(/^session-/)
      .evaluateAll((nodes) => nodes.map((node) => node.dataset.testid.slice('session-'.length)).sort());

  // Tall enough for the list to draw every row.
  await page.setViewportSize({ width: 390, height: 4000 });
  await page.clock.install({ time: instant('10:30') });
  await page.goto(sample.url);
  await page.getByTestId('now-banner').click();
  expect(spanning(instant('10:30')).length).toBeGreaterThan(1);
  await expect.poll(listed).toEqual(spanning(instant('10:30')).sort());
  await expectAccessible(page);

  await page.clock.fastForward('04:00:00');
  await expect.poll(listed).toEqual(spanning(instant('14:30')).sort());

  await page.goBack();
  await page.clock.setSystemTime(instant('10:30') + 31 * 86_400_000);
  await page.clock.fastForward('01:00');
  await expect(page.getByTestId('now-banner')).toHaveCount(0);
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Now in session' }).click();
  await expect(page.getByText('No sessions are running now')).toBeVisible();
});
