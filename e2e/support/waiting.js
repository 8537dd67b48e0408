// Waits for what Playwright's own waiting cannot see: the app's background work, its fonts, a scroll, and its clock.
import { isDeepStrictEqual } from 'node:util';
import { expect } from './test.js';

const hasTextFonts = () =>
  document.fonts.status === 'loaded' &&
  [...document.fonts].some(({ family, status }) => family.includes('Montserrat') && status === 'loaded');

/** Resolves once the app watches the network and the foreground, and has the fonts that move its text when they come. */
export async function openFully(page, url) {
  await Promise.all([page.waitForResponse(/\/notices(\?|$)/), page.goto(url)]);
  await expect.poll(() => page.evaluate(hasTextFonts)).toBe(true);
}

/** Gives what `read` gives once that stays the same while the page draws several frames. */
export async function settled(page, read) {
  let value = await read();
  await expect
    .poll(async () => {
      await page.evaluate(async () => {
        for (let frames = 0; frames < 10; frames += 1) await new Promise(requestAnimationFrame);
      });
      return isDeepStrictEqual(value, (value = await read()));
    })
    .toBe(true);
  return value;
}

/**
 * Runs an installed clock until the app asks for news, and gives the seconds that took. One long jump could time out a
 * call that is under way, or fall short of a wait that the app has doubled after a slow check.
 */
export async function runClockToNextCheck(page) {
  let hasAsked = false;
  const listen = (request) => (hasAsked ||= request.url().includes('/program/version'));
  page.on('request', listen);
  let seconds = 0;
  for (; !hasAsked; seconds += 1) await page.clock.fastForward(1000);
  page.off('request', listen);
  return seconds;
}
