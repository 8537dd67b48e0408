// What the app does for Safari and for browsers inside other apps, as far as Chromium can play them.
import { BEFORE_THE_SAMPLE, button, expect, openTab, test } from './support/test.js';
import { block } from './support/timeline.js';

const WEBKIT = 'AppleWebKit/605.1.15 (KHTML, like Gecko)';
const IPHONE = `Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X) ${WEBKIT}`;
const hint = (page, name) => page.getByRole('button', { name });

test.describe('on a small iPhone', () => {
  test.use({ userAgent: `${IPHONE} Version/17.5 Mobile/15E148 Safari/604.1`, viewport: { width: 375, height: 548 } });

  test('the Home Screen is offered while nothing would be left behind, and then explained', async ({
    page,
    sample,
  }) => {
    await page.goto(sample.url);
    await hint(page, /^Add to your Home Screen first/).click();
    await expect(page.getByText(/^While you are online, open it from the Home Screen/)).toBeVisible();
    await expect(page.getByText(/^First, bring along/)).toHaveCount(0);

    // As in Safari 17, where a covered screen is still drawn.
    await page.addStyleTag({ content: '* { content-visibility: visible !important }' });
    await block(page, 'KL1').focus();
    await expect(block(page, 'KL1')).not.toBeFocused();

    await page.goto(`${sample.url}/sessions/KL1`);
    await button(page, 'Favorite').click();
    await button(page, 'Done').click();
    await openTab(page, 'Timeline');
    await expect(block(page, 'KL1')).toBeVisible();
    await expect(hint(page, /^Add to your Home Screen first/)).toHaveCount(0);
    await openTab(page, 'More');
    await button(page, 'Add to Home Screen').click();
    await expect(page.getByText(/^First, bring along/)).toBeVisible();
  });

  test("a sheet's buttons stay above a keyboard that lies over the page", async ({ page, sample }) => {
    await page.goto(`${sample.url}/talks/SY1-1`);
    await button(page, 'Enter password').click();
    await page.evaluate(() => {
      Object.defineProperties(visualViewport, { offsetTop: { value: 40 }, height: { value: 290 } });
      visualViewport.dispatchEvent(new Event('resize'));
    });
    await expect(async () => {
      await button(page, 'Unlock').scrollIntoViewIfNeeded();
      const [top, last] = [await button(page, 'Close').boundingBox(), await button(page, 'Unlock').boundingBox()];
      expect([top.y >= 40, last.y + last.height <= 330]).toEqual([true, true]);
    }).toPass();
  });
});

test.describe('on an iPad', () => {
  test.use({ userAgent: `Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) ${WEBKIT} Version/17.5 Safari/605.1.15` });

  test('the hint about the password waits for the one about the Home Screen', async ({ page, sample }) => {
    await page.clock.setSystemTime(BEFORE_THE_SAMPLE);
    await page.addInitScript(() => Object.defineProperty(navigator, 'maxTouchPoints', { value: 5 }));
    await page.goto(sample.url);
    await expect(hint(page, /^Add to your Home Screen first/)).toBeVisible();
    await expect(hint(page, /^Unlock while/)).toHaveCount(0);
    await button(page, 'Dismiss this hint').click();
    await expect(hint(page, /^Unlock while/)).toBeVisible();
  });
});

test.describe('inside LINE', () => {
  test.use({ userAgent: `${IPHONE} Mobile/15E148 Safari Line/15.9.0` });

  test('a first visit asks for the real browser, and if it stays, the app says why to leave', async ({
    page,
    sample,
  }) => {
    const asked = (path) => page.waitForRequest(`${sample.url}${path}?openExternalBrowser=1`);
    await Promise.all([asked('/sessions/KL1'), page.goto(`${sample.url}/sessions/KL1`, { waitUntil: 'commit' })]);
    await expect(button(page, 'Add note')).toBeVisible();
    await openTab(page, 'Timeline');
    await hint(page, /^Open in your browser to use it offline/).click();
    await Promise.all([asked('/timeline'), button(page, 'Open in your browser').click()]);
    await expect(block(page, 'KL1')).toBeVisible();
  });
});
