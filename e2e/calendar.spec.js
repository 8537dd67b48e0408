import { readFile } from 'node:fs/promises';
import ICAL from 'ical.js';
import { button, expect, test } from './support/test.js';

async function downloadEvents(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  const calendar = new ICAL.Component(ICAL.parse(await readFile(await download.path(), 'utf8')));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const [uid, sequence, status] = ['uid', 'sequence', 'status'].map((key) => component.getFirstPropertyValue(key));
    return { uid, sequence, status };
  });
}

async function firstSessions(sample, count) {
  const { sessions } = (await sample.call('GET', '/program/snapshot')).body;
  return sessions.slice(0, count).map(({ id }) => `${sample.url}/sessions/${id}`);
}

test('Sync gives a file with every favorite, though only one had been added', async ({ page, sample }) => {
  for (const url of await firstSessions(sample, 3)) {
    await page.goto(url);
    await button(page, 'Favorite').click();
    await button(page, 'Done').click();
  }
  expect(await downloadEvents(page, 'Add to calendar')).toHaveLength(1);
  await page.goto(`${sample.url}/folder`);
  const events = await downloadEvents(page, 'Sync to calendar');
  expect(events.map(({ status }) => status)).toEqual(Array(3).fill('CONFIRMED'));
  await expect(page.getByText('Open the downloaded file to update your calendar').first()).toBeVisible();
});

test('a cancellation is offered at every sync, and each file outranks the one before', async ({ page, sample }) => {
  const [url] = await firstSessions(sample, 1);
  await page.goto(url);
  const events = await downloadEvents(page, 'Add to calendar');
  await button(page, 'In favorites').click();
  await button(page, 'Remove from favorites').click();
  await expect(page.getByText('to cancel its event').first()).toBeVisible();
  for (let round = 0; round < 2; round += 1) {
    await page.goto(`${sample.url}/folder`);
    events.push(...(await downloadEvents(page, 'Sync to calendar')));
  }
  await page.goto(url);
  events.push(...(await downloadEvents(page, 'Add to calendar')));

  expect(events.map(({ status }) => status)).toEqual(['CONFIRMED', 'CANCELLED', 'CANCELLED', 'CONFIRMED']);
  expect(new Set(events.map(({ uid }) => uid)).size).toBe(1);
  expect(events.slice(1).map(({ sequence }, index) => sequence > events[index].sequence)).toEqual([true, true, true]);
});

test.describe('in Chrome on an iPhone', () => {
  test.use({
    userAgent:
      'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) CriOS/138.0 Mobile/15E148 Safari/604.1',
  });

  test('the message says that the file may not open', async ({ page, sample }) => {
    await page.goto((await firstSessions(sample, 1))[0]);
    await downloadEvents(page, 'Add to calendar');
    await expect(page.getByText('This browser may not open the calendar file').first()).toBeVisible();
  });
});
