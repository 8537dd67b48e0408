import { SAMPLE_CONGRESS_ID } from '@congress/core/program/edition.js';
import { zipSync } from 'fflate';
import { SAMPLE_PASSWORD } from '../backend/database/seeders/sample/index.js';
import { buildSheets, tryPassword } from '../backend/tests/support/programs.js';
import { writeXlsxWorkbook } from '../backend/tests/support/workbooks.js';
import { DESKTOP } from './support/browser.js';
import { controls } from './support/controls.js';
import { EMAIL, chooseFile, download, makeFirstAccount, scan } from './support/desk.js';
import { expect, test } from './support/test.js';

const byId = (records, id) => records.find((record) => record.id === id);

test.describe('on a phone, in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('each same-day edit is published, and an older workbook undoes one only after a yes @slow', async ({
    page,
    startServer,
  }) => {
    test.slow();
    const server = await startServer();
    const desk = controls(page, 'ja');
    const { press, type, text, named } = desk;
    const published = async () => (await server.call('GET', '/program/snapshot')).body;
    const first = await published();
    let { version } = first;
    async function edit(kind, fillIn) {
      await press('account.edit');
      await press(`staff.edit.kinds.${kind}`);
      await fillIn?.();
      await press('staff.edit.publish');
      await expect(text('staff.publish.done', { version: ++version })).toBeVisible();
      return published();
    }
    await makeFirstAccount(desk, server);

    await page.goto(`${server.url}/sessions/SY1`);
    const session = byId(first.sessions, 'SY1');
    const delayed = await edit('delay', async () => {
      await desk.choose('staff.edit.delay.other');
      await page.getByRole('textbox').fill('２５');
      await named('checkbox')('staff.edit.delay.restOfRoom').click();
      await expect(page.getByRole('dialog').getByText(/^ランチョンセミナー1 /)).toBeVisible();
    });
    const follows = ({ roomIds, start }) =>
      roomIds.includes(session.roomId) && start >= session.start && start.startsWith(session.start.slice(0, 10));
    const minutesLate = ({ id, start }) => (Date.parse(byId(delayed.sessions, id).start) - Date.parse(start)) / 60_000;
    expect(first.sessions.filter(follows).length).toBeGreaterThan(2);
    expect(first.sessions.map(minutesLate)).toEqual(first.sessions.map((other) => (follows(other) ? 25 : 0)));

    const room = first.rooms[2];
    await edit('room', async () => {
      await page.getByRole('radio', { name: room.nameJa }).click();
      await expect(page.getByText(/^第3会場：.*が重なります/).first()).toBeVisible();
    });
    await edit('chair', async () => {
      await type('staff.edit.fields.nameJa', '新井　一郎');
      await type('staff.edit.fields.affiliation', '架空新病院');
    });
    await edit('title', () => type('staff.edit.fields.titleJa', '訂正後のセッション'));
    await expect(page.getByRole('heading', { name: '訂正後のセッション' })).toBeVisible();

    await page.getByTestId('talk-SY1-1').click();
    const standIn = first.people[0];
    await edit('speaker', async () => {
      await type('staff.edit.fields.nameJa', standIn.nameKana);
      await page.getByRole('radio', { name: standIn.nameJa }).click();
    });
    await edit('abstract', () => type('staff.edit.fields.bodyJa', '【目的】訂正後の抄録。\n【結果】VO<sub>2</sub>'));
    await page.goBack();
    await page.getByTestId('talk-SY1-2').click();
    const edited = await edit('withdraw');

    const { chairIds, ...rest } = byId(edited.sessions, 'SY1');
    expect(rest).toMatchObject({ roomIds: [room.id], titleJa: '訂正後のセッション', titleEn: session.titleEn });
    expect(byId(edited.people, chairIds[0])).toMatchObject({ nameJa: '新井　一郎', affiliation: '架空新病院' });
    expect(chairIds.slice(1)).toEqual(session.chairIds.slice(1));
    expect(byId(edited.talks, 'SY1-1')).toMatchObject({ speakerIds: [standIn.id], authorIds: [standIn.id] });
    expect(byId(edited.talks, 'SY1-2')).toMatchObject({ withdrawn: true, hasAbstract: false });
    const { abstracts } = (await server.call('POST', '/unlock', { body: { password: SAMPLE_PASSWORD } })).body;
    expect(abstracts.filter(({ talkId }) => ['SY1-1', 'SY1-2'].includes(talkId))).toMatchObject([
      { talkId: 'SY1-1', bodyJa: expect.stringMatching(/訂正後の抄録。(\n|<BR>)【結果】VO<sub>2<\/sub>$/) },
    ]);

    await page.goto(`${server.url}/staff/upload`);
    const workbook = await download(desk, 'staff.upload.workbook');
    expect(workbook.name).toBe(`${SAMPLE_CONGRESS_ID}.xlsx`);
    await page.goto(`${server.url}/sessions/SY1`);
    expect(byId((await edit('cancel')).sessions, 'SY1').cancelled).toBe(true);

    await page.goto(`${server.url}/staff/upload`);
    const buffer = Buffer.from(zipSync({ [`大会/${workbook.name}`]: workbook.bytes }));
    await chooseFile(desk, { name: '大会.zip', mimeType: 'application/zip', buffer });
    await expect(text('staff.changes.title', { number: 1 })).toBeVisible();
    const publish = named('button')('staff.publish.as', { version: ++version });
    await expect(publish).toBeDisabled();
    await page.getByRole('checkbox', { name: /当日の変更1件が取り消されます.*中止/ }).click();
    await publish.click();
    await expect(text('staff.publish.done', { version })).toBeVisible();
    await expect(text('staff.publish.noticesStay')).toBeVisible();
    expect(await published()).toMatchObject({ version, sessions: edited.sessions, talks: edited.talks });
  });
});

test.describe('on a laptop', () => {
  test.use({ viewport: DESKTOP });

  test('a draft is discarded, the password changed and revoked, the QR code saved and a role removed @slow', async ({
    page,
    startServer,
  }) => {
    const server = await startServer();
    const desk = controls(page, 'en');
    const { press, type, text } = desk;
    const confirm = (key) =>
      page
        .getByRole('dialog')
        .getByRole('button', { name: desk.t(key) })
        .click();
    async function upload(congressId) {
      await page.goto(`${server.url}/staff/upload`);
      await chooseFile(desk, await writeXlsxWorkbook(test.info().outputPath('p.xlsx'), buildSheets({ congressId })));
    }
    await makeFirstAccount(desk, server);

    await upload(SAMPLE_CONGRESS_ID);
    await expect(page.getByRole('checkbox', { name: /Anyone could read your abstracts/ })).toBeVisible();
    await press('staff.otherLanguage');
    await expect(page.getByRole('checkbox', { name: /誰でも抄録を読めます/ })).toBeVisible();
    await controls(page, 'ja').press('staff.otherLanguage');
    await press('staff.draft.discard.label');
    await confirm('staff.draft.discard.label');
    await expect(text('staff.draft.none')).toBeVisible();
    expect((await server.call('GET', '/program/version')).body.version).toBe(1);

    await upload('test-congress');
    await press('staff.publish.as', { version: 2 });
    const leaked = await page.getByTestId('secret').textContent();
    const { token } = (await tryPassword(server, leaked)).body;
    const abstractsStatus = async () => (await server.call('GET', '/program/abstracts', { token })).status;
    await press('staff.toMenu');
    await press('staff.menu.password.title');
    await page.getByText(desk.t('staff.password.ways.typed')).click();
    await type('staff.password.field', 'Ｓａｋｕｒａ-2027 ');
    await press('staff.password.replace');
    await confirm('staff.password.replace');
    await expect(page.getByTestId('secret')).toHaveText('Sakura-2027');
    expect((await tryPassword(server, leaked)).status).toBe(401);
    expect(await abstractsStatus()).toBe(200);
    await press('staff.password.revoke.label');
    await confirm('staff.password.revoke.label');
    await expect(text('staff.password.revoked')).toBeVisible();
    expect(await abstractsStatus()).toBe(401);
    expect((await tryPassword(server, 'Sakura-2027')).status).toBe(200);

    await press('staff.password.toSheet');
    await expect(page.getByText('Sakura-2027').filter({ visible: true })).toBeVisible();
    expect(await scan((await download(desk, 'staff.sheet.saveCode')).bytes)).toBe(
      `${server.url}/?openExternalBrowser=1`,
    );

    const email = 'booth@example.com';
    await server.congress(['account', 'add', email, '--role', 'exhibitor', '--booth', 'A Medical']);
    await page.goto(`${server.url}/staff/accounts`);
    await press('staff.accounts.removeNamed', { email });
    await confirm('staff.accounts.remove');
    await expect(page.getByTestId(`account-${email}`)).toBeHidden();
    const { stdout } = await server.congress(['account', 'list']);
    expect(stdout.match(/\S+@\S+/g)).toEqual([EMAIL]);

    // No app would follow a return to the sample.
    await page.goto(`${server.url}/staff/version?version=1`);
    await expect(text('staff.history.kinds.sample')).toBeVisible();
    await expect(desk.named('button')('staff.history.goBack')).toBeHidden();
  });
});
