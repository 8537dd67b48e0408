// Content comes before controls: how much of a phone's screen the grid, the talks and the abstract get.
import { SAMPLE_PASSWORD } from '../backend/database/seeders/sample/index.js';
import { controls } from './support/controls.js';
import { expect, test } from './support/test.js';
import { openFully } from './support/waiting.js';

const DURING = new Date('2027-07-17T10:30:00+09:00');
const BEFORE = new Date('2027-07-01T10:30:00+09:00');

const gridBox = (page) => page.getByTestId('timeline').boundingBox();

for (const language of ['en', 'ja']) {
  test.describe(language, () => {
    test.use({ locale: language });

    test('the grid starts in the top fifth, and at 320 px with 200% text has half the screen @slow', async ({
      page,
      context,
      sample,
    }) => {
      async function inEveryState(check) {
        for (const time of [BEFORE, DURING]) {
          await page.clock.setFixedTime(time);
          await openFully(page, sample.url);
          check(await gridBox(page));
          await context.setOffline(true);
          await page.getByText(/^(Offline ·|オフライン（)/).waitFor();
          check(await gridBox(page));
          await context.setOffline(false);
        }
      }
      await inEveryState(({ y }) => expect(y).toBeLessThanOrEqual(844 / 5));

      await page.setViewportSize({ width: 320, height: 568 });
      await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      await inEveryState(({ height }) => expect(height).toBeGreaterThanOrEqual(568 / 2));
    });

    test('a session shows three talks, and a talk the first lines of its abstract', async ({ page, sample }) => {
      const { press, type, text } = controls(page, language);
      for (const id of ['SY1', 'O1', 'P1']) {
        await page.goto(`${sample.url}/sessions/${id}`);
        await expect(page.getByTestId(/^talk-/).nth(2)).toBeInViewport({ ratio: 1 });
      }

      // Eight authors, four affiliations and a board.
      await page.goto(`${sample.url}/talks/P6-8`);
      await press('abstracts.enterPassword');
      await type('abstracts.password', SAMPLE_PASSWORD);
      await press('abstracts.unlock');
      await text('abstracts.unlocked').waitFor();
      await openFully(page, page.url());
      const firstLine = await page.locator('main [lang]').first().boundingBox();
      const tabs = await page.getByRole('tablist').boundingBox();
      expect(tabs.y - firstLine.y).toBeGreaterThan(4 * 26);
    });
  });
}
