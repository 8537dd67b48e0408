import { writeCsvWorkbook } from '../backend/tests/support/workbooks.js';
import { sharedData } from '../core/testing/sharedData.js';
import { button, expect, expectAccessible, openTab, test } from './support/test.js';
import { openFully, settled } from './support/waiting.js';

const pill = (page, name) => page.getByRole('checkbox', { name, exact: typeof name === 'string' });
const listed = (page) =>
  page
    .locator('[data-testid^="session-"]')
    .evaluateAll((nodes) => nodes.map((node) => node.dataset.testid.slice(8)).sort());

test('acceptance check 3: filters combine, and Clear filters restores the list', async ({ page, sample }) => {
  const { sessions, categories, rooms, days } = await (await fetch(`${sample.url}/program/snapshot`)).json();
  const { categoryId, roomId } = sessions.find(
    (session) => session.id.startsWith('SY') && session.start.startsWith(days[1]),
  );
  const wanted = sessions.filter(
    (s) => s.categoryId === categoryId && s.roomIds.includes(roomId) && s.start.startsWith(days[1]),
  );

  await page.goto(`${sample.url}/sessions`);
  await pill(page, categories.find(({ id }) => id === categoryId).nameEn).click();
  await pill(page, /^Day 2/).click();
  await pill(page, rooms.find(({ id }) => id === roomId).nameEn).click();
  await expect.poll(() => listed(page)).toEqual(wanted.map(({ id }) => id).sort());
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(page.getByText(`${sessions.length} sessions`)).toBeVisible();
});

test('labels filter and explain themselves, and stars from rows mark the timeline, all without a signal', async ({
  page,
  context,
  sample,
}) => {
  await openFully(page, `${sample.url}/sessions`);
  await context.setOffline(true);
  await pill(page, 'Booking required').click();
  await pill(page, /^Day 2/).click();
  await expect.poll(() => listed(page)).toEqual(['HS4', 'HS5', 'HS6']);
  await expect(page.getByTestId('session-HS6')).toContainText('Cancelled');
  await page.getByTestId('session-HS4').click();
  await button(page, 'Booking required').click();
  await expect(page.getByRole('dialog')).toContainText('Places are limited');
  await page.getByRole('button', { name: /sessions with this label$/ }).click();
  await expect(pill(page, /^Day 2/)).not.toBeChecked();

  await page.getByTestId('star-session-HS1').click();
  await button(page, 'Tags').click();
  await button(page, 'Done').click();
  await openTab(page, 'Timeline');
  await page.getByTestId('block-EL1').click();
  await page.getByTestId(/^star-talk-/).click();
  await button(page, 'Back').click();
  await expect(page.getByTestId('block-EL1')).toHaveAccessibleName(/, 1 starred talk$/);
  const subject = await page.getByTestId('block-EL1').locator('.some-lines').boundingBox();
  const mark = await page.getByTestId('block-EL1').getByTestId('star-mark').boundingBox();
  expect(mark.y + mark.height).toBeLessThanOrEqual(subject.y);

  await page.getByRole('switch', { name: 'Highlight my plan' }).click();
  await expect(page.getByTestId('block-KL1')).toHaveCSS('background-color', 'rgb(240, 242, 244)');
  await expect(page.getByTestId('block-EL1')).not.toHaveCSS('background-color', 'rgb(240, 242, 244)');
  await expectAccessible(page);
});

test('a room chosen in the sheet comes into view, and stays there when it is turned off', async ({ page, sample }) => {
  await openFully(page, `${sample.url}/sessions`);
  await page.getByRole('button', { name: 'Choose: Room' }).click();
  await pill(page.getByRole('dialog'), 'Exhibition Hall').click();
  await page.getByRole('button', { name: 'Show 2 sessions' }).click();
  await expect(pill(page, 'Exhibition Hall')).toBeInViewport({ ratio: 1 });
  const place = () => settled(page, async () => (await pill(page, 'Exhibition Hall').boundingBox()).x);
  const before = await place();
  await pill(page, 'Exhibition Hall').uncheck();
  expect(await place()).toBeLessThanOrEqual(before);
});

test('one room among 106 is found by name, and filters that nothing meets say so', async ({ page, startServer }) => {
  const workbook = sharedData('programs/fosdem2021');
  test.skip(!workbook, 'The shared data is not here.');
  await page.goto(`${(await startServer({ workbook })).url}/sessions`);
  await page.getByRole('button', { name: 'Choose: Room' }).click();
  await page.getByRole('searchbox').fill('ＰＹＴＨＯＮ');
  await pill(page.getByRole('dialog'), 'D.python').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Show \d+ sessions/ }).click();
  await expect(pill(page, 'D.python')).toBeChecked();

  await pill(page, 'FOSDEM').click();
  await expect(page.getByText('No sessions match')).toBeVisible();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(page.getByText('773 sessions')).toBeVisible();
});

test('details link to each other, and Back and reload work on each', async ({ page, context, sample }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(sample.url);
  await openTab(page, 'Program');
  await page.getByTestId('session-O1').or(page.getByTestId('session-KL1')).first().waitFor();
  await page.goto(`${sample.url}/sessions/O1`);
  await page.getByTestId('talk-O1-1').waitFor();
  await expectAccessible(page);
  await page.getByTestId('talk-O1-1').click();
  await page.getByRole('button', { name: 'Next talk' }).click();
  await expect(page).toHaveURL(/\/talks\/O1-2$/);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Share link' }).click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(`${sample.url}/talks/O1-2`);

  await page.getByRole('button', { name: /^Speaker/ }).click();
  await expect(page).toHaveURL(/\/people\//);
  await page.reload();
  await expect(page.getByRole('button', { name: /^Speaker\s+·\s+O1-2/ })).toBeVisible();
  await expectAccessible(page);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Talk', exact: true })).toBeVisible();

  await page.goto(`${sample.url}/sessions/unknown`);
  await page.getByRole('button', { name: 'Open the timeline' }).click();
  await expect(page).toHaveURL(/\/timeline$/);
});

test('at 320 px and 200% text, a 100-character title wraps and every action can be reached', async ({
  page,
  context,
  startServer,
}) => {
  const title = '心臓リハビリテーション'.repeat(10).slice(0, 100);
  const workbook = await writeCsvWorkbook(test.info().outputPath('workbook'), {
    congress: [{ id: 'long', nameJa: '長い題名' }],
    sessions: [
      {
        id: 'a/b 1',
        titleJa: title,
        category: '口演',
        room: '第1会場',
        date: '2027-07-17',
        start: '9:00',
        end: '10:00',
      },
    ],
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.goto((await startServer({ workbook })).url);
  await page.getByTestId('block-a/b 1').click();
  await expect(page).toHaveURL(/\/sessions\//);
  await openFully(page, page.url());

  const heading = page.getByRole('heading', { name: title });
  await expect(heading).toHaveCSS('font-size', '34px');
  expect(
    await heading.evaluate(
      (node) => node.scrollWidth <= node.clientWidth && node.scrollHeight <= node.clientHeight + 1,
    ),
  ).toBe(true);
  for (const control of await page.getByRole('button').all()) {
    await control.click({ trial: true });
    const { x, width } = await control.boundingBox();
    expect(x + width).toBeLessThanOrEqual(320);
  }
});

test('during the congress the list opens at the current time, and its heading stays in view @phone', async ({
  page,
  sample,
}) => {
  await page.clock.setFixedTime(new Date('2027-07-17T14:15:00+09:00'));
  await page.goto(`${sample.url}/sessions`);
  const session = page.getByTestId('session-SY2');
  await expect(session).toBeInViewport({ ratio: 1 });
  await session.hover();
  // The list holds its opening row until the rows around it are measured, and so can undo a scroll that comes at once.
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(session).not.toBeInViewport({ timeout: 3000 });
  }).toPass();
  await expect(page.locator('[aria-hidden]').getByText('Sat, Jul 17 14:10')).toBeInViewport();
});
