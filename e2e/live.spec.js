import { writeCsvWorkbook } from '../backend/tests/support/workbooks.js';
import { PASSWORD, submit } from './support/abstracts.js';
import { button, expect, expectAccessible, openTab, test } from './support/test.js';
import { block } from './support/timeline.js';
import { openFully, runClockToNextCheck, settled } from './support/waiting.js';

const STAFF = 'staff@example.org';
const range = (length) => Array.from({ length }, (_, n) => n);
const clock = (hour) => `${String(hour).padStart(2, '0')}:00`;

// Eight rooms, with a session in each at every hour from 9 to 18.
const SHEETS = {
  congress: [{ id: 'live', nameJa: '試験学会', nameEn: 'Live Congress' }],
  sessions: range(80).map((n) => ({
    id: `S${n}`,
    titleEn: `Session ${n}.`,
    category: 'Oral',
    room: `Hall ${n % 8}`,
    date: '2027-07-17',
    start: clock(9 + (n >> 3)),
    end: clock(10 + (n >> 3)),
  })),
  talks: range(40).map((n) => ({
    id: `T${n}`,
    sessionId: `S${n}`,
    titleEn: `Talk ${n}.`,
    abstractEn: `${'Patients walked every day. '.repeat(120)}<BR>Ending ${n}.`,
  })),
};

/** An attendee's page on a congress day, and `change(path, body)`, which staff send before its next check. */
async function openHall({ page, startServer }, info, path) {
  const workbook = await writeCsvWorkbook(info.outputPath('workbook'), SHEETS);
  const server = await startServer({ workbook, password: PASSWORD });
  await server.congress(['account', 'add', STAFF, '--role', 'staff']);
  const [code] = /\b\d{6,8}\b/.exec((await server.congress(['account', 'code', STAFF])).stdout);
  const { token } = (await server.call('POST', '/auth/otp/verify', { body: { email: STAFF, code } })).body;

  await page.clock.install({ time: new Date('2027-07-17T08:00:00+09:00') });
  await openFully(page, server.url + path);

  async function change(url, body) {
    expect((await server.call('POST', url, { token, body })).status).toBeLessThan(300);
    await runClockToNextCheck(page);
  }
  async function edit(fields) {
    const basedOn = (await server.call('GET', '/program/version')).body;
    const taken = page.waitForResponse(/\/program\/snapshot\?since=/);
    await change('/admin/program/edits', { basedOn, edit: fields });
    await taken;
    await button(page, 'Dismiss this message').click();
  }
  return { change, edit };
}

/** Runs `update`, and expects what `locator` finds to be where it was. */
async function expectStill(locator, update) {
  const place = async () => Object.values(await locator.boundingBox()).map(Math.round);
  const before = await settled(locator.page(), place);
  await update();
  await expect.poll(place).toEqual(before);
}

const delay = (id, minutes) => ({ kind: 'delay', type: 'session', id, minutes });

test('an edit and an urgent notice reach the open timeline and list, and move neither @slow', async ({
  page,
  startServer,
}, info) => {
  const { change, edit } = await openHall({ page, startServer }, info, '/sessions/S0');
  await page
    .getByRole('button', { name: /favorite/ })
    .first()
    .click();
  await openTab(page, 'Timeline');
  await block(page, 'S52').evaluate((element) => element.scrollIntoView({ block: 'center', inline: 'center' }));

  await expectStill(block(page, 'S52'), async () => {
    await edit(delay('S0', -30));
    await expect(page.getByRole('alert')).toContainText('Starred: new time or roomTalk 0.Sat, Jul 17 08:30–09:30');
    await change('/notices', { title: 'Fire drill at noon', body: 'Use the east stairs', urgent: true });
    await expect(page.getByText('Fire drill at noon')).toBeVisible();
  });
  await expectAccessible(page);

  await openTab(page, 'Program');
  const row = (n) => page.getByText(`Session ${n}.`, { exact: true }).filter({ visible: true });
  await row(1).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await settled(page, () =>
      page.getByTestId(/^session-/).evaluateAll((rows) => rows.map((r) => r.getBoundingClientRect().top)),
    );
    await expect(row(20)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await expectStill(row(20), () => edit(delay('S2', 400)));

  await page.getByText('Fire drill at noon').click();
  await expect(page.getByText('Use the east stairs')).toBeVisible();
  await button(page, 'Mark these changes as read').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a corrected abstract comes alone, and moves neither the one being read nor a search', async ({
  page,
  startServer,
}, info) => {
  const { edit } = await openHall({ page, startServer }, info, '/talks/T1');
  await button(page, 'Enter password').click();
  await submit(page, PASSWORD);
  const ending = page.getByText('Ending 1.');
  await ending.evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await expectStill(ending, () =>
    edit({ kind: 'title', type: 'talk', id: 'T1', titleJa: '', titleEn: 'A far longer title. '.repeat(8) }),
  );

  await openTab(page, 'Search');
  const field = page.getByRole('textbox').or(page.getByRole('searchbox'));
  await field.fill('walked');
  const result = page.getByTestId('result-talk').nth(1);
  await result.evaluate((element) => (window.kept = element));
  await expectStill(result, async () => {
    const reply = page.waitForResponse(/\/program\/abstracts\?since=/);
    await edit({ kind: 'abstract', type: 'talk', id: 'T30', bodyJa: '', bodyEn: 'Patients cycled.' });
    expect(await (await reply).text()).not.toContain('walked');
    await expect(page.getByText('39 results')).toBeVisible();
  });
  expect(await page.evaluate(() => window.kept.isConnected)).toBe(true);
  await field.fill('cycled');
  await expect(page.getByTestId('result-talk')).toContainText('Talk 30.');
});
