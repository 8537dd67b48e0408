import { readFileSync, readdirSync } from 'node:fs';
import sharp from 'sharp';
import { startMailServer } from '../backend/tests/support/mailServer.js';
import { buildSheets } from '../backend/tests/support/programs.js';
import { writeXlsxWorkbook } from '../backend/tests/support/workbooks.js';
import { DESKTOP, PHONE } from './support/browser.js';
import { controls } from './support/controls.js';
import { EMAIL, chooseFile, download, dropFiles, makeFirstAccount, scan } from './support/desk.js';
import { button, expect, expectAccessible, test, waitUntilReadyOffline } from './support/test.js';
import { openFully, runClockToNextCheck } from './support/waiting.js';

test.describe('on a laptop, in Japanese', () => {
  test.use({ viewport: DESKTOP, locale: 'ja-JP' });

  test('from an empty server to an attendee who unlocks with the printed sheet', async ({
    page,
    browser,
    startServer,
  }) => {
    const server = await startServer();
    const desk = controls(page, 'ja');
    const { press, text } = desk;
    await makeFirstAccount(desk, server);
    await expect(page).toHaveURL(/\/staff$/);
    await expect(text('staff.menu.sample')).toBeVisible();
    await expectAccessible(page);

    const sheets = buildSheets();
    sheets.talks[0].authors = '山田 太郎 佐藤 花子';
    sheets.congress[0].logo = 'ロゴ.png';
    const logo = test.info().outputPath('ロゴ.png');
    await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } }).toFile(logo);
    const faulty = { ...sheets, sessions: [sheets.sessions[0], { ...sheets.sessions[1], end: '昼ごろ' }] };
    const path = test.info().outputPath('プログラム.xlsx');
    await press('staff.menu.upload.title');
    expect((await download(desk, 'staff.upload.template')).bytes.toString('latin1')).toMatch(/^PK/);
    await dropFiles(page, [await writeXlsxWorkbook(path, faulty), logo]);
    await expect(page.getByText(/^sessions\s+G3$/)).toBeVisible();
    await expect(page.getByText(/昼ごろ.*[ぁ-ん]/)).toBeVisible();
    await expectAccessible(page);

    await writeXlsxWorkbook(path, sheets);
    await chooseFile(desk, path);
    await expect(text('staff.findings.readAs')).toBeVisible();
    await expectAccessible(page);

    await press('staff.draft.look');
    const draft = page.getByRole('dialog');
    await expect(draft.locator('img[src^="data:image/png"]').first()).toBeAttached();
    await draft.getByTestId('block-s0').click();
    await draft.getByTestId('talk-t0').click();
    await expect(draft.getByText(/^secret A/)).toBeVisible();
    await press('staff.draft.leave');
    await expect(page).toHaveURL(/\/staff\/draft$/);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('test-congress');

    await press('staff.publish.as', { version: 2 });
    const password = await page.getByTestId('secret').textContent();
    await press('staff.password.toSheet');
    await expect(text('staff.sheet.print')).toBeVisible();
    await page.emulateMedia({ media: 'print' });
    const printed = () => page.locator('body').innerText();
    for (const part of ['テスト学術集会', password, 'QRコードを読み取り', 'Scan the QR code'])
      await expect.poll(printed).toContain(part);
    expect(await printed()).not.toContain(desk.t('staff.sheet.print'));
    const address = await scan(await page.screenshot());
    expect(address).toBe(`${server.url}/?openExternalBrowser=1`);
    expect((await page.pdf({ format: 'A4' })).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);

    const attendee = controls(await (await browser.newContext({ viewport: PHONE })).newPage(), 'ja');
    await attendee.page.goto(address);
    await attendee.page.getByTestId('block-s0').click();
    await attendee.page.getByTestId('talk-t0').click();
    await attendee.press('abstracts.enterPassword');
    await attendee.type('abstracts.password', password);
    await attendee.press('abstracts.unlock');
    await expect(attendee.page.getByText(/^secret A/)).toBeVisible();
    await attendee.page.context().close();
  });
});

test('an old sign-in is renewed in place, and a code from the desk signs an exhibitor in @slow', async ({
  page,
  startServer,
}) => {
  const smtp = await startMailServer();
  try {
    const server = await startServer({ env: { SMTP_URL: smtp.url } });
    const desk = controls(page, 'en');
    const { press, type, text } = desk;
    await server.congress(['account', 'add', EMAIL, '--role', 'staff']);
    async function signIn() {
      await press('account.sendCode');
      await page.getByLabel('6-digit code').waitFor();
      await page.getByLabel('6-digit code').fill(smtp.codeFor(EMAIL));
      await press('account.signIn');
    }
    await page.goto(`${server.url}/staff/accounts`);
    await type('account.email', EMAIL);
    await signIn();
    await type('staff.accounts.booth', 'A Medical');
    await type('account.email', 'booth@example.com');
    const tooOld = { status: 403, json: { error: { code: 'sign_in_again' } } };
    await expect(page.getByTestId(`account-${EMAIL}`)).toBeVisible();
    await page.route('**/admin/accounts', (route) => route.fulfill(tooOld), { times: 1 });
    await press('staff.accounts.add');
    await expect(text('staff.signInAgain.title')).toBeVisible();
    await signIn();
    await button(page.getByTestId('account-booth@example.com'), 'Issue a code').click();
    const code = await page.getByTestId('secret').textContent();

    await page.goto(`${server.url}/staff`);
    await press('account.signOut');
    await press('account.leave.remove');
    await type('account.email', 'booth@example.com');
    await press('account.haveCode');
    await page.getByLabel('6-digit code').fill(code);
    await press('account.signIn');
    await expect(text('staff.signIn.notStaff', { email: 'booth@example.com' })).toBeVisible();
    await page.goto(`${server.url}/more/settings`);
    await expect(text('account.deskOnly')).toBeVisible();
    await expect(button(page, 'Sign out')).toBeVisible();
  } finally {
    await smtp.stop();
  }
});

test("a delay takes four taps, reaches an attendee's open screen, and is rolled back @slow", async ({
  page,
  browser,
  startServer,
}) => {
  const server = await startServer();
  const desk = controls(page, 'en');
  const { press, text } = desk;
  await makeFirstAccount(desk, server);
  const { body: program } = await server.call('GET', '/program/snapshot');
  const { start } = program.sessions.find(({ id }) => id === 'SY1');
  const delayed = new Date(Date.parse(`${start.slice(0, 19)}Z`) + 20 * 60_000).toISOString().slice(11, 16);
  const newTime = (screen) => screen.getByText(`${delayed}–`).filter({ visible: true }).first();

  const attendee = await (await browser.newContext()).newPage();
  await attendee.clock.install({ time: new Date('2027-07-17T08:00:00+09:00') });
  await openFully(attendee, `${server.url}/sessions/SY1`);
  await expect(attendee.getByTestId('talk-SY1-1')).toBeVisible();
  await expect(newTime(attendee)).toBeHidden();
  await expect(button(attendee, 'Same-day edit')).toBeHidden();
  await attendee.clock.pauseAt(new Date('2027-07-17T08:10:00+09:00'));
  await runClockToNextCheck(attendee);

  await page.goto(`${server.url}/sessions/SY1`);
  await press('account.edit');
  await press('staff.edit.kinds.delay');
  await page.getByRole('radio', { name: '+20 min' }).click();
  await expectAccessible(page);
  await press('staff.edit.publish');
  await expect(text('staff.publish.done', { version: 2 })).toBeVisible();

  // Under 30 seconds pass on her clock, however slow the machine.
  expect(await runClockToNextCheck(attendee)).toBeLessThanOrEqual(27);
  await expect(async () => {
    await attendee.clock.runFor(50);
    await expect(newTime(attendee)).toBeVisible({ timeout: 500 });
  }).toPass();
  await attendee.context().close();

  await page.goto(`${server.url}/staff/history`);
  await expect(page.getByTestId('version-2')).toContainText(EMAIL);
  await page.getByTestId('version-1').click();
  await press('staff.history.goBack');
  await expect(newTime(page)).toBeVisible();
  for (const question of await page.getByRole('checkbox').all()) await question.click();
  await press('staff.publish.as', { version: 3 });
  await expect(text('staff.publish.done', { version: 3 })).toBeVisible();
  expect((await server.call('GET', '/program/snapshot')).body.sessions).toEqual(program.sessions);
});

test.describe('with the offline copy', () => {
  test.use({ serviceWorkers: 'allow' });

  test("the desk's code and texts are in one script, which no attendee downloads or keeps", async ({
    page,
    sample,
  }) => {
    const folder = new URL('../mobile/dist/_expo/static/js/web/', import.meta.url);
    const scripts = readdirSync(folder).filter((name) => name.endsWith('.js'));
    for (const mark of ['/admin/', 'Drop the workbook here', 'createSvgTag', 'restOfRoom', 'undoneEdits']) {
      const holders = scripts.filter((name) => readFileSync(new URL(name, folder), 'utf8').includes(mark));
      expect(holders, mark).toEqual([expect.stringMatching(/^staffDesk-/)]);
    }

    const requested = [];
    page.context().on('request', (request) => requested.push(request.url()));
    await page.goto(`${sample.url}/sessions/SY1`);
    await waitUntilReadyOffline(page);
    const kept = await page.evaluate(async () => {
      const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
      return (await Promise.all(stores.map((store) => store.keys()))).flat().map(({ url }) => url);
    });
    expect(kept.join()).toContain('lateParts-');
    expect([...requested, ...kept, await page.content()].join()).not.toContain('staffDesk-');
  });
});
