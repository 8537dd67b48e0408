import { writeCsvWorkbook } from '../backend/tests/support/workbooks.js';
import { DESKTOP, PHONE } from './support/browser.js';
import { expect, test, waitUntilReadyOffline } from './support/test.js';
import { openFully } from './support/waiting.js';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Version/18.0 Mobile/15E148 Safari/604.1';

const drawing = (page) => page.locator('#first-screen');
const drawn = (page, name) => drawing(page).locator(`[data-name="${name}"]`).first();

/** Opens the page without the app's script. Gives a function that lets the app start, and waits until it has. */
async function openBeforeApp(page, url) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/index-*.js', (route) => held.then(() => route.continue()));
  await page.goto(url, { waitUntil: 'commit' });
  await expect(drawing(page)).toBeVisible();
  // So that the two are compared in one font and at one step of saving.
  for (const held of ['**/lateParts-*.js', '**/*.woff2']) await page.route(held, () => {});
  return async () => {
    release();
    await expect(drawing(page)).toHaveCount(0);
  };
}

/** Where each block in view and each bar is, by its `attribute`. */
const boxes = (root, attribute) =>
  root.evaluate((element, name) => {
    const found = [...element.querySelectorAll(`[${name}^="block-"], [${name}="timeline"], nav, h1`)];
    return found
      .map((node) => ({
        id: node.matches('nav, h1') ? node.tagName : node.getAttribute(name),
        ...node.getBoundingClientRect().toJSON(),
      }))
      .filter(({ left }) => left < innerWidth - 2)
      .map(({ id, left, top, width, height }) => ({ id, left, top, width, height }));
  }, attribute);

async function expectNoJump(page, startApp) {
  const before = await boxes(drawing(page), 'data-name');
  expect(before.length).toBeGreaterThan(4);
  await expect(page.getByRole('button').or(page.getByTestId('timeline'))).toHaveCount(0);
  await startApp();
  // Within a pixel and a half.
  const near = (value) => (typeof value === 'number' ? expect.closeTo(value, -Math.log10(3)) : value);
  const expected = before.map((box) => Object.fromEntries(Object.entries(box).map(([key, at]) => [key, near(at)])));
  expect(await boxes(page.locator('#root'), 'data-testid')).toEqual(expected);
}

for (const [name, options] of [
  ['a phone', { viewport: PHONE }],
  ['a small dark iPhone', { viewport: { width: 360, height: 640 }, colorScheme: 'dark', userAgent: IPHONE }],
  ['a wide window in Japanese', { viewport: DESKTOP, locale: 'ja' }],
  ['a window wider than the day', { viewport: { width: 2400, height: 900 } }],
]) {
  test.describe(name, () => {
    test.use(options);
    test('the app takes over from the page without a jump', async ({ page, sample }) =>
      expectNoJump(page, await openBeforeApp(page, sample.url)));
  });
}

/** A congress that is on now, in a zone where it is about noon. */
function congressOfToday(title) {
  const offset = 12 - new Date().getUTCHours();
  const date = new Date(Date.now() + offset * 3_600_000).toISOString().slice(0, 10);
  const timeZone = `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset)}`;
  const sessions = [...'ABCDEFGHI'].flatMap((room) =>
    [7, 10, 12, 15, 18].map((hour) => {
      const times = { date, start: `${hour}:00`, end: `${hour + 2}:00` };
      return { id: room + hour, titleEn: `${title} ${room}${hour}`, category: 'Oral', room, ...times };
    }),
  );
  return { congress: [{ id: 'today', nameJa: '本日', timeZone }], sessions };
}

const serveToday = async (startServer, title) =>
  startServer({ workbook: await writeCsvWorkbook(test.info().outputPath('workbook'), congressOfToday(title)) });

test('during the congress the page opens at now, and its titles stay text', async ({ page, startServer }) => {
  const title = '</template><img src=x> "$&" role="tab"';
  const server = await serveToday(startServer, title);
  await page.clock.setFixedTime(Date.now());
  const startApp = await openBeforeApp(page, server.url);
  await expect(drawn(page, 'block-A12')).toContainText(`${title} A12`);
  await expectNoJump(page, startApp);
  expect(await page.getByTestId('timeline').evaluate((grid) => grid.scrollTop)).toBeGreaterThan(400);
});

test('an early swipe and tap are not lost', async ({ page, sample }) => {
  const startApp = await openBeforeApp(page, sample.url);
  await page.unroute('**/lateParts-*.js');
  const id = await drawing(page)
    .locator('[data-name^="block-"]')
    .evaluateAll((blocks) => blocks.find((block) => block.offsetLeft > 800).dataset.name.slice('block-'.length));
  await drawn(page, `block-${id}`).click();
  const position = (grid) => [grid.scrollLeft, grid.scrollTop];
  const scrolled = await drawn(page, 'timeline').evaluate(position);
  expect(scrolled[0]).toBeGreaterThan(400);
  await startApp();
  await expect(page).toHaveURL(`${sample.url}/sessions/${id}`);
  await page.goBack();
  await expect.poll(() => page.getByTestId('timeline').evaluate(position)).toEqual(scrolled);
});

test('a page that cannot get the program says so in place of its drawing', async ({ page, sample }) => {
  await page.route('**/program/snapshot', (route) => route.abort());
  await page.goto(sample.url);
  await expect(page.getByText('Could not get the program')).toBeVisible();
  await expect(drawing(page)).toHaveCount(0);
});

for (const serviceWorkers of ['allow', 'block']) {
  test.describe(`with service workers on "${serviceWorkers}"`, () => {
    test.use({ serviceWorkers });

    test('a device that has a program is never shown a drawing', async ({ page, sample }) => {
      await Promise.all([openFully(page, sample.url), serviceWorkers === 'allow' && waitUntilReadyOffline(page)]);
      await page.addInitScript(() => {
        const watcher = new MutationObserver(
          () => (window.wasDrawn ||= Boolean(document.querySelector('#first-screen'))),
        );
        watcher.observe(document, { childList: true, subtree: true });
      });
      const reply = await page.reload();
      await expect(page.getByTestId('timeline')).toBeVisible();
      expect(await page.evaluate(() => window.wasDrawn)).toBe(false);
      expect((await reply.text()).includes('<template')).toBe(serviceWorkers === 'block');
    });
  });
}
