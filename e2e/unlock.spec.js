import { SAMPLE_PASSWORD } from '../backend/database/seeders/sample/index.js';
import { lockAgain, MARKS, PASSWORD, passwordField, submit, test, unlock } from './support/abstracts.js';
import { BEFORE_THE_SAMPLE, button, expect, expectAccessible, waitUntilReadyOffline } from './support/test.js';

const PROMPT = 'Enter the password printed in the pocket program';

test.describe('with the offline cache', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 2: a wrong password, the right one, then a restart offline', async ({
    page,
    context,
    marked,
  }) => {
    await page.goto(`${marked.url}/talks/T1`);
    await waitUntilReadyOffline(page);
    await expect(page.getByText(PROMPT)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Enter password').click();
    await expect(passwordField(page)).toBeFocused();
    await submit(page, PASSWORD.toLowerCase());
    await expect(page.getByText('Incorrect password')).toBeVisible();
    await expectAccessible(page);

    await submit(page, ` ${PASSWORD} `);
    await expect(page.getByText('Abstracts unlocked')).toBeVisible();
    await expect(page.getByText(MARKS[0])).toBeVisible();
    await expectAccessible(page);

    await marked.kill();
    await context.setOffline(true);
    await page.reload();
    await expect(page.getByText(MARKS[0])).toBeVisible();
  });
});

test('acceptance check 8: katakana finds a hiragana word of an abstract, and the reader marks it', async ({
  page,
  marked,
}) => {
  await page.goto(`${marked.url}/search?q=フラツキ`);
  await expect(page.getByText('Abstracts are locked and were not searched')).toBeVisible();
  await expect(page.getByText('Talk T1')).toHaveCount(0);
  await button(page, 'Unlock').click();
  await submit(page, PASSWORD);
  await page.getByText('Talk T1').click();

  // The app is in English, but the word is in the Japanese text.
  const japanese = page.locator('[lang=ja]').filter({ visible: true });
  await expect(japanese).toHaveText(['目的', '歩行時のふらつきを調べた。', '結果', `peak VO2が改善した。${MARKS[1]}`]);
  await expect(japanese.getByTestId('hit')).toHaveText('ふらつき');
  await expect(japanese.getByText('2', { exact: true })).toHaveCSS('vertical-align', 'sub');
  await expect(japanese.last()).toHaveCSS('user-select', 'text');
  await page.getByText('English', { exact: true }).click();
  await expect(page.getByText('To study unsteadiness.', { exact: true })).toBeVisible();
});

test('a talk without an abstract does not look locked', async ({ page, sample }) => {
  await page.goto(`${sample.url}/talks/O14-4`);
  await expect(page.getByText('No abstract')).toBeVisible();
  await expect(page.getByText(PROMPT)).toHaveCount(0);
});

test('the hint on Timeline opens the sheet, which pastes, shows, and tries again on reconnect', async ({
  page,
  context,
  sample,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.clock.setSystemTime(BEFORE_THE_SAMPLE);
  await page.goto(sample.url);
  await page.getByText('Unlock while you are online').click();
  await page.evaluate((text) => navigator.clipboard.writeText(text), `${SAMPLE_PASSWORD}\n`);
  await button(page, 'Paste').click();
  await expect(passwordField(page)).toHaveValue(SAMPLE_PASSWORD);
  await expect(passwordField(page)).toHaveAttribute('type', 'password');
  await button(page, 'Show what I typed').click();
  await expect(passwordField(page)).not.toHaveAttribute('type', 'password');

  await context.setOffline(true);
  await button(page, 'Unlock').click();
  await expect(page.getByText('Connect to the internet to unlock')).toBeVisible();
  await expect(passwordField(page)).toHaveValue(SAMPLE_PASSWORD);
  await context.setOffline(false);
  await expect(page.getByText('Abstracts unlocked')).toBeVisible();
  await expect(page.getByText('Unlock while you are online')).toHaveCount(0);
});

test('the dismissed hint stays away', async ({ page, sample }) => {
  await page.clock.setSystemTime(BEFORE_THE_SAMPLE);
  await page.goto(sample.url);
  await button(page, 'Dismiss this hint').click();
  await page.reload();
  await expect(page.getByTestId('block-SY1')).toBeVisible();
  await expect(page.getByText('Unlock while you are online')).toHaveCount(0);
});

test('five failures start a countdown that outlasts a reload, ends with the clock, and the server holds to', async ({
  page,
  marked,
}) => {
  await page.goto(`${marked.url}/talks/T1`);
  await button(page, 'Enter password').click();
  for (let tries = 1; tries <= 5; tries += 1) {
    await Promise.all([page.waitForResponse('**/unlock'), submit(page, `wrong ${tries}`)]);
    await expect(page.getByText('Incorrect password')).toBeVisible();
  }
  await expect(page.getByRole('timer')).toHaveText(/^Try again in (60|[45]\d) seconds$/);
  await expectAccessible(page);

  await page.reload();
  await button(page, 'Enter password').click();
  await expect(page.getByRole('timer')).toHaveText(/^Try again in [1-5]\d seconds$/);
  await expect(button(page, 'Unlock')).toBeDisabled();

  await page.clock.setSystemTime(Date.now() + 480_000);
  await page.reload();
  await button(page, 'Enter password').click();
  await expect(button(page, 'Unlock')).toBeEnabled();
  // Only the device's clock has moved.
  await submit(page, PASSWORD);
  await expect(page.getByRole('timer')).toBeVisible();
});

test('a download that is cut goes on after a reload, without the password', async ({ page, sample }) => {
  await page.route('**/program/abstracts', (route) => route.abort());
  await page.goto(`${sample.url}/talks/O1-1`);
  await button(page, 'Enter password').click();
  await submit(page, SAMPLE_PASSWORD);
  await expect(page.getByRole('dialog').getByText('The download was interrupted')).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll();
  await page.goto(`${sample.url}/talks/O1-1`);
  await expect(page.getByText('目的', { exact: true })).toBeVisible();
});

test('another tab follows in unlocking and in Lock again', async ({ page, context, marked }) => {
  const other = await context.newPage();
  await other.goto(`${marked.url}/talks/T1`);
  await expect(other.getByText(PROMPT)).toBeVisible();
  await unlock(page, marked);
  await expect(other.getByText(MARKS[0])).toBeVisible();
  await lockAgain(page, marked);
  await expect(other.getByText(PROMPT)).toBeVisible();
});

test('the text size follows keyboard and pointer, in the preview and in the reader @slow', async ({ page, marked }) => {
  await unlock(page, marked);
  await page.goto(`${marked.url}/more/settings`);
  const slider = page.getByRole('slider', { name: 'Abstract text size' });
  const preview = page.getByText('Abstracts appear at this size');
  for (const [key, name, scale] of [
    ['Home', 'Small', 0.9],
    ['ArrowRight', 'Medium', 1],
    ['End', 'Extra large', 1.5],
    ['ArrowLeft', 'Large', 1.25],
  ]) {
    await slider.press(key);
    await expect(slider).toHaveAttribute('aria-valuetext', name);
    await expect(preview).toHaveCSS('font-size', `${15 * scale}px`);
  }
  await expectAccessible(page);
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width - 4, y: height / 2 } });
  await expect(slider).toHaveAttribute('aria-valuetext', 'Extra large');
  await page.goto(`${marked.url}/talks/T1`);
  await expect(page.getByText(MARKS[0])).toHaveCSS('font-size', '22.5px');
});
