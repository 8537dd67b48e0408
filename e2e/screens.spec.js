import { findClipped } from './support/clipping.js';
import { button, expect, expectAccessible, test } from './support/test.js';
import { tour } from './support/tour.js';

test('at 320 px and 200% text, every screen is accessible and nothing is clipped @slow', async ({
  page,
  context,
  startServer,
}) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 568 });
  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  const look = (name) =>
    test.step(name, async () => {
      await expect.poll(() => findClipped(page)).toEqual([]);
      await expectAccessible(page);
    });
  await tour({ page, server: await startServer(), language: 'en', look });
});

for (const [locale, last] of [
  ['ja-JP', 'わ行へ移動'],
  ['en-US', 'Jump to Y'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('the whole jump bar is in view at 390 px, with keys that fit a thumb', async ({ page, sample }) => {
      await page.goto(`${sample.url}/people`);
      await button(page, last).waitFor();
      const keys = page
        .getByRole('navigation')
        .filter({ has: button(page, last) })
        .getByRole('button');
      const boxes = await keys.evaluateAll((nodes) => nodes.map((node) => node.getBoundingClientRect().toJSON()));
      expect(boxes.length).toBeGreaterThanOrEqual(10);
      expect(boxes.filter(({ right, width, height }) => right > 390 || width < 44 || height < 44)).toEqual([]);
    });
  });
}

test("a session's and a talk's names and labels fit a thumb", async ({ page, sample }) => {
  for (const path of ['/sessions/SY1', '/talks/P6-8']) {
    await page.goto(sample.url + path);
    await button(page, 'Add note').waitFor();
    const heights = await page.getByRole('button').evaluateAll((nodes) => nodes.map((node) => node.offsetHeight));
    expect(Math.min(...heights)).toBeGreaterThanOrEqual(44);
  }
});
