import { button, expect, openTab, test } from './support/test.js';
import { block, showDay } from './support/timeline.js';
import { openFully } from './support/waiting.js';

const at = (day, clock) => new Date(`2027-07-${16 + day}T${clock}:00+09:00`);
const nowLine = (page) => page.getByTestId('now-line');

const setHidden = (page, hidden) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    hidden ? 'hidden' : 'visible',
  );

async function leaveUntil(page, time) {
  await setHidden(page, true);
  await page.clock.setFixedTime(time);
  await setHidden(page, false);
}

async function openAt(page, url, time) {
  await page.clock.setFixedTime(time);
  await openFully(page, url);
}

test('the timeline keeps its place over a short absence, and goes to now after a long one or a tap', async ({
  page,
  sample,
}) => {
  await openAt(page, sample.url, at(1, '08:40'));
  const grid = page.getByTestId('timeline');
  await grid.evaluate((node) => node.scrollTo(0, 400));
  await leaveUntil(page, at(1, '08:50'));
  await expect(page.getByRole('img', { name: 'Now, 08:50' })).toBeAttached();
  expect(await grid.evaluate((node) => node.scrollTop)).toBe(400);

  await grid.evaluate((node) => node.scrollTo(0, 10));
  await leaveUntil(page, at(1, '15:30'));
  await expect(page.getByRole('img', { name: 'Now, 15:30' })).toBeInViewport();

  await showDay(page, 2);
  await button(page, 'Go to now').click();
  await expect(nowLine(page)).toBeInViewport();

  // The absence may also begin on a page above the timeline, or be spent on another tab.
  await block(page, 'SY2').click();
  await expect(button(page, 'Back')).toBeVisible();
  await leaveUntil(page, at(2, '16:00'));
  await expect(nowLine(page)).toHaveAttribute('aria-label', 'Now, 16:00');
  // As when Chromium drops the scroll of a covered screen, which it does about one time in five.
  await grid.evaluate((node) => node.scrollTo(0, 0));
  await button(page, 'Back').click();
  await expect(page.getByRole('img', { name: 'Now, 16:00' })).toBeInViewport();
  await grid.evaluate((node) => node.scrollTo(0, 0));
  await openTab(page, 'More');
  await page.clock.setFixedTime(at(2, '16:30'));
  await openTab(page, 'Timeline');
  await expect(nowLine(page)).toBeInViewport();
});

test('the now line is in view at launch until the end of the day, and on a timeline left open', async ({
  page,
  sample,
}) => {
  await page.clock.install({ time: at(2, '16:15') });
  await page.goto(sample.url);
  await expect(nowLine(page)).toBeInViewport();

  await page.clock.setSystemTime(at(2, '09:00'));
  await page.reload();
  await expect(nowLine(page)).toBeInViewport();
  for (let step = 0; step < 24; step += 1) await page.clock.fastForward('15:00');
  await expect(page.getByRole('img', { name: /^Now, 15:0/ })).toBeInViewport();
});

test('the program list opens above every running session, and comes back to now @phone', async ({ page, sample }) => {
  const { sessions } = await (await fetch(`${sample.url}/program/snapshot`)).json();
  const firstRunning = (time) => {
    // The exhibition is open all day.
    const running = sessions.filter(
      ({ id, start, end }) => !id.startsWith('EX') && new Date(start) <= time && time < new Date(end),
    );
    const { start } = running.sort((a, b) => a.start.localeCompare(b.start))[0];
    return page.getByRole('heading', { name: new RegExp(`Jul ${start.slice(8, 10)}\\s+${start.slice(11, 16)}`) });
  };
  await openAt(page, `${sample.url}/sessions`, at(1, '10:30'));
  await expect(firstRunning(at(1, '10:30'))).toBeInViewport();

  await leaveUntil(page, at(2, '14:30'));
  await expect(firstRunning(at(2, '14:30'))).toBeInViewport();

  await page.getByRole('checkbox', { name: /^Day 1/ }).click();
  await button(page, 'Go to now').click();
  await expect(firstRunning(at(2, '14:30'))).toBeInViewport();
});
