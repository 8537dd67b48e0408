import { readFile } from 'node:fs/promises';
import ICAL from 'ical.js';
import { writeCsvWorkbook } from '../backend/tests/support/workbooks.js';
import { buildFolder, noteInput, openSegment, storeFolder } from './support/folder.js';
import { button, expect, expectAccessible, openTab, test } from './support/test.js';

const headings = (page) => page.getByRole('heading', { level: 2 });
const tagName = (page) => page.getByRole('textbox', { name: 'Tag name' });

test('acceptance checks 4 and 5: a favorite stands under its tag, then under Untagged', async ({ page, sample }) => {
  await page.goto(`${sample.url}/folder`);
  await expect(page.getByText('Tap ☆ on a session to save it here')).toBeVisible();
  await openSegment(page, 'Tags');
  await button(page, 'New tag').click();
  await tagName(page).fill('Must see');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(button(page, 'Edit tag Must see')).toBeVisible();
  await expectAccessible(page);

  await page.goto(`${sample.url}/sessions/SY1`);
  await button(page, 'Favorite').click();
  await page.getByRole('checkbox', { name: 'Must see' }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await openTab(page, 'My Folder');
  await expect(headings(page)).toHaveText(['Must see']);
  await expect(page.getByTestId('session-SY1')).toBeVisible();
  await expectAccessible(page);

  await openSegment(page, 'Tags');
  await button(page, 'Delete tag Must see').click();
  await button(page, 'Delete').click();
  await openSegment(page, 'Favorites');
  await expect(headings(page)).toHaveText(['Untagged']);
  await expect(page.getByTestId('session-SY1')).toBeVisible();

  await page.goto(`${sample.url}/timeline`);
  await expect(page.getByTestId('block-SY1')).toHaveAccessibleName(/, starred$/);
});

test('a known tag name applies that tag, and a long name or a 31st tag gets a message and stays typed', async ({
  page,
  sample,
}) => {
  await page.goto(`${sample.url}/program/version`);
  const snapshot = await (await fetch(`${sample.url}/program/snapshot`)).json();
  await storeFolder(page, buildFolder(snapshot, { tags: 29 }));
  await page.goto(`${sample.url}/sessions/SY1`);
  await button(page, 'Favorite').click();

  async function expectRefused(name, message) {
    await tagName(page).fill(name);
    await button(page, 'Done').click();
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(tagName(page)).toHaveValue(name);
  }
  await expectRefused('あ'.repeat(21), 'up to 20 characters');
  await tagName(page).fill('ＴＡＧ １');
  await tagName(page).press('Enter');
  await expect(page.getByRole('checkbox', { name: 'Tag 1', exact: true })).toBeChecked();
  await expect(tagName(page)).toHaveValue('');
  await tagName(page).fill('あ'.repeat(20));
  await tagName(page).press('Enter');
  await expect(page.getByRole('checkbox', { name: 'あ'.repeat(20) })).toBeChecked();
  await expectRefused('One too many', 'up to 30 tags');
});

test.describe('when the program changes', () => {
  const session = { id: 's1', titleJa: '運動負荷試験, 基礎', category: 'Oral', room: '第1会場', date: '2027-07-17' };
  const first = { ...session, start: '09:00', end: '10:00' };
  const others = ['11', '12', '13', '14', '15'].map((hour) => ({
    ...session,
    id: `at${hour}`,
    titleJa: `At ${hour}`,
    start: `${hour}:00`,
    end: `${hour}:30`,
  }));
  const workbook = (name, sessions) =>
    writeCsvWorkbook(test.info().outputPath(name), { congress: [{ id: 'folder-test', nameJa: '学術集会' }], sessions });
  let server;

  test.beforeEach(async ({ page, startServer }) => {
    server = await startServer({ workbook: await workbook('first', [first, ...others]) });
    await page.goto(`${server.url}/sessions/s1`);
    await button(page, 'Favorite').click();
    await button(page, 'Done').click();
    await button(page, 'Add note').click();
    await noteInput(page).fill('Ask about the ramp protocol');
  });

  async function update(page, name, sessions) {
    await openTab(page, 'More');
    await page.getByRole('button', { name: /^Settings/ }).click();
    await server.publish(await workbook(name, sessions));
    await button(page, 'Check for program update').click();
    await openTab(page, 'My Folder');
  }

  async function downloadEvents(page, name) {
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
    const calendar = new ICAL.Component(ICAL.parse(await readFile(await download.path(), 'utf8')));
    return calendar.getAllSubcomponents('vevent').map((component) => {
      const { uid, sequence, summary, location, startDate } = new ICAL.Event(component);
      return { uid, sequence, summary, location, start: startDate.toString() };
    });
  }

  test('acceptance check 11: a moved favorite shows as Updated, and its note and event follow', async ({ page }) => {
    await openTab(page, 'My Folder');
    const [event] = await downloadEvents(page, 'Export all to calendar');
    expect(event).toMatchObject({ summary: session.titleJa, location: '第1会場', start: '2027-07-17T00:00:00Z' });

    await update(page, 'moved', [...others, { ...first, start: '09:30', end: '10:30' }]);
    const row = page.getByTestId('session-s1');
    await expect(row).toContainText('09:30–10:30');
    await expect(row).toContainText('Updated');
    const synced = await downloadEvents(page, 'Sync to calendar');
    expect(synced).toEqual([{ ...event, sequence: expect.any(Number), start: '2027-07-17T00:30:00Z' }]);
    expect(synced[0].sequence).toBeGreaterThan(event.sequence);

    await row.click();
    await expect(page.getByText('Ask about the ramp protocol')).toBeVisible();
    await page.goBack();
    await expect(row).not.toContainText('Updated');
  });

  test('a favorite outlives shuffled rows, a corrected title, its removal and its return', async ({ page }) => {
    const corrected = { ...first, titleJa: '心肺運動負荷試験' };
    await update(page, 'corrected', [...others.toReversed(), corrected]);
    await expect(page.getByTestId('session-s1')).toContainText(corrected.titleJa);

    await update(page, 'removed', others);
    await expect(page.getByText('No longer in program')).toBeVisible();
    await expect(page.getByRole('main').getByText(corrected.titleJa)).toBeVisible();
    await expectAccessible(page);
    await openSegment(page, 'Notes');
    await expect(page.getByRole('button', { name: /ramp protocol/ })).toContainText('No longer in program');

    await update(page, 'restored', [corrected, ...others]);
    await expect(page.getByRole('button', { name: /ramp protocol/ })).not.toContainText('No longer in program');
    await openSegment(page, 'Favorites');
    await expect(page.getByTestId('session-s1')).toContainText(corrected.titleJa);
  });
});
