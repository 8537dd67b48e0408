import { writeCsvWorkbook } from '../backend/tests/support/workbooks.js';
import { sharedData } from '../core/testing/sharedData.js';
import { DESKTOP } from './support/browser.js';
import { expect, expectAccessible, openTab, test, waitUntilReadyOffline } from './support/test.js';
import { block, expectEverySessionOnTimeline, showDay } from './support/timeline.js';
import { openFully } from './support/waiting.js';

const snapshotOf = async (server) => (await fetch(`${server.url}/program/snapshot`)).json();
const clock = (minutes) => `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
const row = (id, room, start, end, date = '2027-07-17') => ({
  id,
  titleEn: `Title ${id}`,
  category: 'Oral',
  room,
  date,
  start,
  end,
});

const HARD_CASES = {
  congress: [{ id: 'cases', nameJa: '難しい日程' }],
  sessions: [
    row('early', 'Hall A', '07:10', '08:00'),
    row('short', 'Hall A', '08:55', '09:00'),
    row('after', 'Hall A', '09:00', '10:00'),
    row('late', 'Hall A', '23:30', '24:30'),
    ...Array.from({ length: 20 }, (_, n) => row(`flash${n}`, 'Hall B', clock(720 + n * 8), clock(728 + n * 8))),
    row('three', 'Hall B', '15:00', '17:00'),
    ...[1, 2, 3].map((n) => row(`poster${n}`, 'Posters', '13:00', '14:00')),
    row('morning', 'Hall A', '08:30', '09:30', '2027-07-18'),
  ],
};

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 1: after one visit, both days show all sessions, and any address reloads', async ({
    page,
    context,
    startServer,
  }) => {
    const server = await startServer();
    const snapshot = await snapshotOf(server);
    await page.goto(server.url);
    await waitUntilReadyOffline(page);
    await server.kill('SIGKILL');
    await context.setOffline(true);

    await page.goto(`${server.url}/timeline`);
    await expectEverySessionOnTimeline(page, snapshot);
    await expect(page.getByText(/^Offline · program published/)).toBeVisible();
    await page.goto(`${server.url}/talks/O1-1`);
    await expect(page.getByRole('heading', { name: 'Talk', exact: true })).toBeVisible();
  });
});

test.describe('hard cases', () => {
  async function openAt(time, { page, startServer }) {
    const server = await startServer({
      workbook: await writeCsvWorkbook(test.info().outputPath('workbook'), HARD_CASES),
    });
    await page.clock.setFixedTime(new Date(time));
    await openFully(page, server.url);
  }

  test('blocks lie at their times, side by side where they meet, and each can be tapped', async ({
    page,
    startServer,
  }) => {
    await openAt('2027-08-17T10:00:00+09:00', { page, startServer });
    await expect(block(page, 'three')).toBeAttached();
    await expect(page.getByTestId('now-line')).toHaveCount(0);
    const line = await page.getByTestId('timeline').getByText('15:00', { exact: true }).boundingBox();
    expect(Math.abs((await block(page, 'three').boundingBox()).y - line.y)).toBeLessThanOrEqual(1);

    const widthOf = async (id) => (await block(page, id).boundingBox()).width;
    expect([await widthOf('short'), await widthOf('flash7'), await widthOf('three')]).toEqual([112, 112, 112]);

    for (const id of ['early', 'short', 'after', 'flash7', 'poster1', 'poster2', 'poster3']) {
      const { width, height } = await block(page, id).boundingBox();
      expect([width >= 80, height >= 24]).toEqual([true, true]);
      await block(page, id).click();
      await expect(page.getByRole('heading', { name: `Title ${id}` })).toBeVisible();
      await page.goBack();
    }
  });

  test('a session past midnight is one block on its first day, crossed by the now line', async ({
    page,
    startServer,
  }) => {
    await openAt('2027-07-18T00:10:00+09:00', { page, startServer });
    await expect(page.getByTestId('now-line')).toBeInViewport();
    const [line, late] = [await page.getByTestId('now-line').boundingBox(), await block(page, 'late').boundingBox()];
    expect((line.y + 1 - late.y) / late.height).toBeCloseTo(40 / 60, 1);

    await showDay(page, 2);
    await expect(block(page, 'late')).toHaveCount(0);
    await page.getByRole('button', { name: 'Title morning, 08:30–09:30, Hall A' }).click();
    await expect(page.getByText('Sun, Jul 18 08:30–09:30')).toBeVisible();
  });

  test('the position survives Back, another tab and another day, and the keyboard stops once on each block', async ({
    page,
    startServer,
  }) => {
    await openAt('2027-07-17T10:00:00+09:00', { page, startServer });
    const grid = page.getByTestId('timeline');
    const top = () => grid.evaluate((node) => node.scrollTop);
    await expect(page.getByTestId('now-line')).toBeInViewport();
    await grid.evaluate((node) => node.scrollTo(0, 900));
    await block(page, 'three').click();
    await page.getByRole('button', { name: 'Back' }).click();
    await openTab(page, 'More');
    await openTab(page, 'Timeline');
    await expect.poll(top).toBe(900);
    await showDay(page, 2);
    await showDay(page, 1);
    await expect.poll(top).toBe(900);
    await expect(grid.getByText('Hall A', { exact: true })).toBeInViewport();

    await block(page, 'early').focus();
    const stops = [];
    while (stops.length < HARD_CASES.sessions.length - 1) {
      stops.push(await page.evaluate(() => document.activeElement.dataset.testid));
      await page.keyboard.press('Tab');
    }
    expect(stops).toEqual(HARD_CASES.sessions.slice(0, -1).map(({ id }) => `block-${id}`));
  });
});

test('a session near its end still shows its title when the timeline opens', async ({ page, sample }) => {
  await page.clock.setFixedTime(new Date('2027-07-17T11:29:00+09:00'));
  await openFully(page, sample.url);
  const room = await page.getByTestId('timeline').getByText('Room 1', { exact: true }).boundingBox();
  expect((await block(page, 'SY1').boundingBox()).y).toBeLessThan(room.y);
  const title = await block(page, 'SY1')
    .getByText(/^Rethinking/)
    .boundingBox();
  expect(title.y).toBeGreaterThan(room.y + room.height);
});

test('zoom goes from three rooms to one and to six, and the legend leads to a category', async ({ page, sample }) => {
  await page.goto(sample.url);
  const roomsInView = async () => Math.round((390 - 42) / (await block(page, 'KL1').boundingBox()).width);
  const zoom = async (name, times) => {
    for (let n = 0; n < times; n++) await page.getByRole('button', { name }).click();
  };
  await expect.poll(roomsInView).toBe(3);
  await expectAccessible(page);
  await zoom('Zoom in', 2);
  await expect.poll(roomsInView).toBe(1);
  await zoom('Zoom out', 4);
  await expect.poll(roomsInView).toBe(6);

  await page.getByRole('button', { name: 'Category legend' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Symposi/ })
    .click();
  await expect(page.getByTestId('session-SY1')).toBeVisible();
});

for (const [name, count] of Object.entries({ nlp2025: 70, fosdem2021: 773, '36c3-before': 1028, '36c3-after': 1348 })) {
  test(`every session of ${name} is on the timeline @slow`, async ({ page, startServer }) => {
    const workbook = sharedData(`programs/${name}`);
    test.skip(!workbook, 'The shared data is not here.');
    const server = await startServer({ workbook });
    const snapshot = await snapshotOf(server);
    expect(snapshot.sessions).toHaveLength(count);
    await page.setViewportSize(DESKTOP);
    await page.goto(server.url);
    await expectEverySessionOnTimeline(page, snapshot);
  });
}
