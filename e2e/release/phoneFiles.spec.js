// What only the phones' scroller, list and stack do. The acceptance checks and the walk run on this build too.
import { createRequire } from 'node:module';
import { button, expect, openTab, test } from '../support/test.js';
import { block } from '../support/timeline.js';

const { congressPalette } = createRequire(import.meta.url)('../../mobile/src/styles/congressPalette.js');

const topOf = async (locator) => Math.round((await locator.boundingBox()).y);

test("the grid opens at now, and its header, axis and titles follow the phones' two scroll views", async ({
  page,
  sample,
}) => {
  await page.clock.setFixedTime(new Date('2027-07-17T11:29:00+09:00'));
  await page.goto(sample.url);
  const [down, across] = [page.getByTestId('timeline-down'), page.getByTestId('timeline-across')];
  await expect(page.getByTestId('now-line')).toBeInViewport();
  await expect.poll(async () => (await topOf(block(page, 'SY1'))) < (await topOf(down))).toBe(true);
  await expect(block(page, 'SY1').getByText('10:00–11:30')).toBeInViewport({ ratio: 1 });

  const room = page.getByText('Room 1', { exact: true });
  const gap = async () => Math.round((await room.boundingBox()).x - (await block(page, 'SY1').boundingBox()).x);
  const before = await gap();
  await across.evaluate((node) => (node.scrollLeft = 60));
  await expect.poll(gap).toBe(before);
  await expect(down.getByText('12:00', { exact: true })).toBeInViewport({ ratio: 1 });

  await openTab(page, 'More');
  await expect(button(page, 'Settings')).toBeVisible();
  await openTab(page, 'Timeline');
  await expect(page.getByTestId('now-line')).toBeInViewport();
});

test("NativeWind's phone runtime styles the app, and follows a change to dark", async ({ page, sample }) => {
  await page.goto(`${sample.url}/more`);
  const heading = page.getByRole('heading', { name: 'More' });
  const { congress } = (await sample.call('GET', '/program/snapshot')).body;
  for (const colorScheme of ['light', 'dark']) {
    const { brand } = congressPalette(colorScheme, congress.color);
    await page.emulateMedia({ colorScheme });
    const channels = brand.match(/\w\w/g).map((hex) => parseInt(hex, 16));
    await expect(heading).toHaveAttribute('style', new RegExp(`color: rgb\\(${channels.join(', ')}\\)`));
  }
});
