import { buildFolder, openSegment, storeFolder } from './support/folder.js';
import { expect, test } from './support/test.js';

/** Prints as the browser's menu does. Gives the number of sheets, and the text that the page held for them. */
async function print(page) {
  await page.evaluate(() =>
    addEventListener('beforeprint', () => (window.printed = document.querySelector('main').textContent), {
      once: true,
    }),
  );
  const pdf = await page.pdf({ format: 'A4' });
  return { sheets: pdf.toString('latin1').match(/\/Type\s*\/Page\b/g).length, text: await page.evaluate('printed') };
}

test('the program, a session and My Folder print whole, and the screen stays as it was @slow', async ({
  page,
  sample,
}) => {
  const { body: snapshot } = await sample.call('GET', '/program/snapshot');
  const missingIn = (text, records) =>
    records.filter(({ titleEn }) => !titleEn.includes('<') && !text.includes(titleEn));
  await page.emulateMedia({ colorScheme: 'dark' });

  await page.goto(`${sample.url}/sessions`);
  const cards = page.getByTestId(/^session-/);
  await cards.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByTestId(`session-${snapshot.sessions[0].id}`)).not.toBeInViewport({ timeout: 1000 });
  }).toPass();
  const place = () => page.evaluate(() => Math.max(...[...document.querySelectorAll('div')].map((d) => d.scrollTop)));
  await expect.poll(place).toBeGreaterThan(1000);
  const program = await print(page);
  expect(missingIn(program.text, snapshot.sessions)).toEqual([]);
  expect(program.sheets).toBeGreaterThan(snapshot.sessions.length / 20);
  await expect.poll(place).toBeGreaterThan(1000);
  await expect.poll(() => cards.count()).toBeLessThan(40);
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');

  const longest = snapshot.sessions.reduce((a, b) => (b.talkIds.length > a.talkIds.length ? b : a));
  await storeFolder(page, buildFolder(snapshot, { favorites: 40, notes: 30, noteText: `${'メモ'.repeat(200)}以上` }));
  await page.goto(`${sample.url}/sessions/${longest.id}`);
  await page
    .getByTestId(/^talk-/)
    .first()
    .waitFor();
  const session = await print(page);
  const talks = snapshot.talks.filter(({ sessionId }) => sessionId === longest.id);
  expect(missingIn(session.text, talks)).toEqual([]);
  expect(session.sheets).toBeGreaterThan(1);

  await page.goto(`${sample.url}/folder`);
  await cards.first().waitFor();
  expect((await print(page)).sheets).toBeGreaterThan(2);
  await page.emulateMedia({ media: 'print' });
  await expect(cards.filter({ visible: true })).toHaveCount(40);
  await expect(page.getByRole('tablist')).toBeHidden();
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
  await page.emulateMedia({ media: null });
  await openSegment(page, 'Notes');
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByText(/以上$/).filter({ visible: true })).toHaveCount(30);
});
