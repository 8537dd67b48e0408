import { readFile } from 'node:fs/promises';
import { sharedData } from '@congress/core/testing/sharedData.js';
import ExcelJS from 'exceljs';
import ICAL from 'ical.js';
import { noteInput, openSegment, storeStars } from './support/folder.js';
import { button, expect, expectAccessible, openTab, test } from './support/test.js';
import { openFully } from './support/waiting.js';

test.use({ timezoneId: 'America/Los_Angeles', permissions: ['clipboard-read', 'clipboard-write'] });

async function openAt(page, server, time, ids, path = '/folder') {
  await page.clock.setSystemTime(new Date(`${time}:00+09:00`));
  await storeStars(page, server, ids);
  await page.goto(server.url + path);
}

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFile(await file.path());
}

test('her day opens at now, leads to the map, and reminds her by banner and calendar alarm', async ({
  page,
  sample,
}) => {
  const { sessions } = await (await fetch(`${sample.url}/program/snapshot`)).json();
  const inRoom = sessions.filter(
    ({ roomId, start }) => roomId === sessions.find(({ id }) => id === 'SY1').roomId && start < '2027-07-18',
  );
  const last = inRoom.at(-1);
  const shortlyBefore = new Date(Date.parse(last.start) + (9 * 60 - 4) * 60_000).toISOString().slice(0, 16);
  await openAt(
    page,
    sample,
    shortlyBefore,
    inRoom.map(({ id }) => id),
  );
  const row = page.getByTestId(`day-session-${last.id}`);
  await expect(row).toContainText(/Next, in [34] min/);
  await expect(row).toBeInViewport();
  await expect(page.getByTestId('day-now')).toBeInViewport();
  await expectAccessible(page);
  await row.getByRole('button', { name: /map/ }).click();
  await expect(page.getByTestId('selected-hotspot')).toBeVisible();
  await page.goBack();

  await expect(row).toBeVisible();
  await expect(page.getByTestId('reminder')).toHaveCount(0);
  await button(page, 'Reminders').click();
  await expect(page.getByText(/only while this page is open/)).toBeVisible();
  await openSegment(page, '5 minutes before');
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL(/\/folder$/);
  await expect(page.getByTestId('reminder')).toContainText(last.start.slice(11, 16));

  const calendar = new ICAL.Component(ICAL.parse(String(await download(page, 'Sync to calendar'))));
  const triggers = calendar
    .getAllSubcomponents('vevent')
    .map((event) => String(event.getFirstSubcomponent('valarm').getFirstPropertyValue('trigger')));
  expect(triggers).toEqual(inRoom.map(() => '-PT5M'));
  await button(page, 'Go to now').click();
  await page.getByTestId(`star-session-${last.id}`).click();
  await expect(page.getByTestId('reminder')).toHaveCount(0);
  // The sheet has left no step behind in the history.
  await page.evaluate(() => history.back());
  await expect(page).toHaveURL(/\/program\/version$/);
});

test('a note is found by search and stays text in the report, and a cleared one is gone', async ({ page, sample }) => {
  const text = '=1+1 <b>ランプ負荷</b>';
  await openAt(page, sample, '2027-07-20T10:00', [], '/talks/SY1-2');
  await button(page, 'Add note').click();
  await noteInput(page).fill(text);
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('らんぷ負荷 =1+1');
  await expect(page.getByTestId('result-note')).toContainText(text);
  await openTab(page, 'My Folder');
  await button(page, 'Report').click();
  await expect(page.getByTestId('report-entry')).toContainText(text);

  await button(page, 'Copy').click();
  await expect(page.getByText('Report copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(`\n> ${text}\n`);
  const [sheet] = (await new ExcelJS.Workbook().xlsx.load(await download(page, 'Excel'))).worksheets;
  expect([sheet.getCell('C2').value, sheet.getCell('L2').value]).toEqual(['SY1-2', text]);
  await button(page, 'Print').click();
  await expect(page.frameLocator('iframe').locator('blockquote')).toHaveText(text);

  await button(page, 'Back').click();
  await openSegment(page, 'Notes');
  await expect(page.getByTestId('note')).toContainText('SY1-2');
  await page.getByTestId('note').click();
  await noteInput(page).fill('');
  await button(page, 'Back').click();
  await expect(page.getByText('No notes yet')).toBeVisible();
});

/** Its halves carry one time, however slow the machine, and the second comes once `shown` is there. */
async function doubleTap(page, control, shown) {
  await control.click({ trial: true });
  const { x, y } = await control.boundingBox();
  const input = await page.context().newCDPSession(page);
  const place = { x: x + 20, y: y + 20, button: 'left', timestamp: Date.now() / 1000 };
  for (const clickCount of [1, 2]) {
    await input.send('Input.dispatchMouseEvent', { ...place, clickCount, type: 'mousePressed' });
    await input.send('Input.dispatchMouseEvent', { ...place, clickCount, type: 'mouseReleased' });
    await expect(shown).toBeVisible();
  }
}

test('a double tap opens one screen or sheet, and Back closes a sheet before it leaves the screen', async ({
  page,
  sample,
}) => {
  await openFully(page, `${sample.url}/timeline`);
  await page.evaluate(() => document.body.addEventListener('click', () => (window.taps = (window.taps ?? 0) + 1)));
  await doubleTap(page, page.getByTestId('block-SY1'), page.getByTestId('talk-SY1-1'));
  expect(await page.evaluate(() => window.taps)).toBe(1);

  await doubleTap(page, button(page, 'Favorite'), page.getByRole('dialog'));
  await page.getByRole('textbox', { name: 'Tag name' }).fill('Typed');
  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL(/\/sessions\/SY1$/);
  await page.goBack();
  await expect(page.getByTestId('block-SY1')).toBeVisible();
});

const nlp2025 = sharedData('programs/nlp2025');

test('planning a real meeting that prints no times for talks', async ({ page, startServer }) => {
  test.skip(!nlp2025, 'The real programs are not here');
  await openAt(page, await startServer({ workbook: nlp2025 }), '2025-03-11T08:00', [
    'P1-10',
    'P1-2',
    'A1-2',
    'B1-2',
    'C1-3',
  ]);
  const rows = page.getByTestId(/^day-talk-/);
  await expect(rows).toHaveText([
    /^08:30–10:00.*P1-2/,
    /P1-10/,
    /^about 08:45Clash/,
    /^about 08:45Clash/,
    /^about 09:00(?!Clash)/,
  ]);
  await page
    .getByTestId('day-talk-B1-2')
    .getByRole('button', { name: /^Choose/ })
    .click();
  await expect(page.getByTestId('day-talk-A1-2')).toContainText('Set aside');
  await page.reload();
  await expect(page.getByTestId('day-talk-B1-2')).toContainText('Going');
  await expect(rows).toHaveCount(5);
});
