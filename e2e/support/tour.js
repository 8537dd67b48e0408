import { join } from 'node:path';
import { buildSheets } from '../../backend/tests/support/programs.js';
import { writeCsvWorkbook } from '../../backend/tests/support/workbooks.js';
import { controls } from './controls.js';
import { expect } from './test.js';

async function browse({ page, press, tab, text, see }) {
  await see('timeline', page.getByTestId('block-SY1'));
  await press('program.legend');
  await see('legend', page.getByRole('dialog'));
  await page.getByRole('dialog').getByRole('button').nth(1).click();
  await see('category', page.getByTestId(/^session-/));
  await tab('Program');
  await see('program', page.getByTestId(/^session-/));
  await page.getByRole('group').last().getByRole('button').click();
  await page.getByRole('dialog').getByRole('checkbox').last().click();
  await see('filter sheet');
  await press('common.close');
  await page.getByRole('group').nth(1).getByRole('checkbox').first().click();
  await see('no match', text('program.noMatch'));
  await tab('Folder');
  await see('empty folder', text('folder.empty.hint'));
}

async function planAndRead({ page, press, tab, choose, type, text, see }) {
  await tab('Timeline');
  await page.getByTestId('block-SY1').click();
  await see('session', page.getByTestId('talk-SY1-4'));
  await page.getByRole('button', { name: /^(Instructor credits|指導士単位)$/ }).click();
  await see('label', page.getByRole('dialog'));
  await press('common.close');
  await page.getByTestId('star-talk-SY1-2').click();
  await see('starred from a row', text('program.star.added'));
  await page.getByTestId('star-talk-SY1-2').last().press('Enter');
  await press('common.dismiss');
  await press('folder.favorite');
  await type('folder.tags.name', '必見 Must see');
  await press('folder.tags.add');
  await see('tag picker', page.getByRole('checkbox'));
  await type('folder.tags.name', 'Later');
  await press('common.close');
  await see('discard typing', text('common.discardQuestion'));
  await press('common.discard');
  await page.getByTestId('talk-SY1-1').click();
  await see('locked talk', text('abstracts.prompt'));
  await press('abstracts.enterPassword');
  await type('abstracts.password', 'wrong');
  await press('abstracts.unlock');
  await see('unlock sheet', text('abstracts.problems.incorrect'));
  await type('abstracts.password', 'Heart2027');
  await press('abstracts.unlock');
  await see('talk', text('abstracts.unlocked'));
  await press('folder.addNote');
  await type('folder.notes.text', '運動処方について質問する。 Ask about the ramp protocol.');
  await see('note editor', text('folder.notes.status.saved'));
  await press('folder.notes.delete');
  await see('delete a note');
  await press('common.cancel');
  await tab('Folder');
  await see('favorites', page.getByTestId('session-SY1'));
  await choose('folder.byTime');
  await see('my day', page.getByTestId('day-session-SY1'));
  await press('reminders.title');
  await see('reminders', text('reminders.inBrowser'));
  await press('common.close');
  await press('report.open');
  await see('trip report', text('report.hint'));
  await press('common.back');
  await choose('folder.segments.notes');
  await see('notes', page.getByTestId('note'));
  await choose('folder.segments.tags');
  await see('tags');
  await press('folder.tags.editNamed', { name: '必見 Must see' });
  await see('tag editor');
  await press('common.close');
}

async function lookUp({ page, press, tab, more, type, text, see }) {
  await tab('Search');
  await see('search', text('search.introTitle'));
  await type('search.field', '循環器');
  await see('results', page.getByTestId('result-affiliation'));
  await page.getByTestId('result-affiliation').last().locator('+ [role=button]').click();
  await see('one group in full', text('search.showFewer'));
  await page.getByTestId('result-affiliation').first().click();
  await see('affiliation', page.getByTestId('name-row'));
  await tab('More');
  await see('more', text('shell.more.sample'));
  await more('now.title');
  await see('now', page.getByTestId('running'));
  await more('people.title');
  await see('name index', page.getByTestId('name-row'));
  // With little height, the jump bar's keys are in a sheet.
  const jumpBar = page.getByRole('navigation').first().getByRole('button');
  if ((await jumpBar.count()) === 1) {
    await jumpBar.click();
    await see('jump keys', page.getByRole('dialog'));
    await page.getByRole('dialog').getByRole('button').nth(1).click();
  }
  await page.getByTestId('name-row').first().click();
  await see('person', page.getByTestId(/^talk-/));
  await more('privacy.title');
  await see('privacy', text('privacy.sections.device.title'));
  await press('privacy.deletion.title');
  await see('delete an account', text('privacy.deletion.why'));
  await more('guide.title');
  await see('guide', text('guide.contents'));
  await page.getByTestId('guide-picture').first().click();
  await see('picture', page.getByTestId('map-frame'));
  await press('common.back');
  await press('guide.floorMaps');
  await page.getByRole('radiogroup').last().getByRole('radio').first().click();
  await see('floor map', page.getByTestId('selected-hotspot'));
  await page.getByRole('button').last().click();
  await see('room', page.getByTestId(/^session-/));
  await more('exhibitors.title');
  await see('exhibitors', page.getByTestId('exhibitor'));
  await page.getByTestId('exhibitor').first().click();
  await see('exhibitor', page.getByRole('link'));
}

async function work({ server, press, more, type, text, see }) {
  const email = 'congress.secretariat@cardiac-rehabilitation.example.org';
  await server.congress(['account', 'add', email, '--role', 'staff']);
  const { stdout: code } = await server.congress(['account', 'code', email]);
  await more('shell.more.settings');
  await see('settings', text('account.staffSignIn'));
  await press('account.staffSignIn');
  await type('account.email', email);
  await see('sign in');
  await press('account.haveCode');
  await type('account.code', code.trim(), { digits: 6 });
  await see('code');
  await press('account.signIn');
  await see('folder question', text('account.offer.decline'));
  await press('account.offer.accept');
  await see('folder added', text('account.offer.added'));
  await see('account', text('account.syncNow'));
  await press('account.signOut');
  await see('sign out');
  await press('common.cancel');
  await text('notices.write').click();
  await type('notices.fields.title', '第2会場は満席です Room 2 is full');
  await press('notices.publish');
  await see('composer', text('notices.length', { max: 2000 }));
  await type('notices.fields.body', '第5会場で中継します。\nhttps://cardiac-rehabilitation.example.org/relay/room2');
  await press('notices.publish');
  await see('own notices', text('notices.edit'));
  await more('notices.title');
  await see('notices', text('notices.edit'));
}

async function runTheDesk({ page, server, press, tab, more, text, see }) {
  await tab('Timeline');
  await page.getByTestId('block-SY1').click();
  await press('account.edit');
  await see('same-day edits', text('staff.edit.kinds.delay'));
  await press('staff.edit.kinds.delay');
  await page.getByRole('dialog').getByRole('radio').first().click();
  await see('delay', text('staff.edit.notice.reword'));
  await press('common.close');

  const sheets = buildSheets();
  sheets.talks[0].authors = '山田 太郎 佐藤 花子';
  await server.congress(['import', await writeCsvWorkbook(join(server.dataDir, 'draft'), sheets)]);
  await more('account.desk');
  await see('staff desk', text('staff.draft.waiting'));
  const landmarks = {
    upload: text('staff.upload.kinds'),
    draft: text('staff.findings.readAs'),
    password: text('staff.password.sample'),
    sheet: page.getByRole('img'),
    history: page.getByTestId('version-1'),
    accounts: page.getByTestId(/^account-/),
  };
  for (const [name, landmark] of Object.entries(landmarks)) {
    await press(`staff.menu.${name}.title`);
    await see(`desk ${name}`, landmark);
    await press('common.back');
  }
}

async function receiveUpdate({ page, server, press, more, tab, choose, text, see }) {
  const { body: snapshot } = await server.call('GET', '/program/snapshot');
  const edition = { version: 2, publishedAt: new Date(Date.parse(snapshot.publishedAt) + 1000).toISOString() };
  snapshot.sessions.find(({ id }) => id === 'SY1').end = '2027-07-17T11:45:00+09:00';
  await page.route('**/program/{version,snapshot}*', (route) =>
    route.fulfill({ json: { ...snapshot, ...edition, congressId: snapshot.congress.id } }),
  );
  await more('shell.more.settings');
  await press('updates.check');
  await see('update toast', text('updates.announced'));
  await press('updates.whatChanged');
  await see('changes', text('updates.groups.sessions.moved'));
  await page.context().setOffline(true);
  await tab('Folder');
  await choose('folder.segments.favorites');
  await see('updated favorite, offline', text('folder.updated'));
  await page.context().setOffline(false);
  await page.goto(`${server.url}/more/install`);
  await see('add to the Home Screen', text('install.bring.title'));
  await page.goto(`${server.url}/nowhere`);
  await see('not found', text('shell.notFound.hint'));
}

/**
 * Walks through every screen, sheet and kind of dialog as a new user on the morning of Day 1, and calls `look(name)`
 * at each. `server` must be a sample server of the test's own.
 */
export async function tour({ page, server, language, look }) {
  async function see(name, landmark) {
    if (landmark) await expect(landmark.filter({ visible: true }).first()).toBeVisible();
    await look(name);
  }
  await page.clock.setSystemTime(new Date('2027-07-17T10:30:00+09:00'));
  await page.goto(server.url);
  const user = { ...controls(page, language), server, see };
  for (const part of [browse, planAndRead, lookUp, work, runTheDesk, receiveUpdate]) await part(user);
}
