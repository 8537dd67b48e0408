import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { saveDraft } from '../app/services/program/drafts.js';
import { refusal, STAFF, tokenFor } from './support/accounts.js';
import { runCommand, startCommand } from './support/command.js';
import { DATABASE_KINDS } from './support/databases.js';
import { openDesk } from './support/desk.js';
import { buildProgram, PASSWORD, tryPassword } from './support/programs.js';
import { createTestApp } from './support/testApp.js';

/** The program with its three sessions on those days. */
function programOn(days, options) {
  const [content, abstracts] = buildProgram({ sessions: 3, ...options });
  const sessions = content.sessions.map((session, i) => {
    const day = days[i] ?? days[0];
    return { ...session, start: day + session.start.slice(10), end: day + session.end.slice(10) };
  });
  return [{ ...content, days: [...new Set(days)].sort(), sessions }, abstracts];
}

describe.each(DATABASE_KINDS)('the next congress (%s)', (kind) => {
  let api, token;
  beforeEach(async () => {
    api = await createTestApp({ kind });
    await api.publish(...programOn(['2027-07-17']));
    await api.setPassword(PASSWORD);
    token = (await tryPassword(api, PASSWORD)).body.token;
  });
  afterEach(() => api.close());

  const congress = (args, input) => runCommand(args, { env: api.env, input });
  const draft = ([content, abstracts]) => saveDraft(api.db, { content, abstracts });
  const opens = async (password) => (await tryPassword(api, password)).status === 200;
  const oldAccess = async () => [
    await opens(PASSWORD),
    (await api.call('GET', '/program/abstracts', { token })).status === 200,
  ];

  test.each([
    ['180 days later', ['2028-01-13'], false],
    ['181 days later', ['2028-01-14'], true],
    ['a year earlier', ['2026-07-17'], true],
    ['with one mistyped year', ['2027-07-17', '2028-07-17'], false],
    ['a year later, with one row left over', ['2028-07-15', '2027-07-17'], true],
  ])('the same id %s', async (_title, days, moves) => {
    const { concerns } = await draft(programOn(days));
    expect(concerns.map(({ code }) => code)).toEqual(moves ? ['moves_congress'] : []);
  });

  test('a talk that comes back does not get the abstract that its id had last year', async () => {
    const desk = openDesk(api, await tokenFor(api, 'staff@example.org', STAFF));
    const withdraw = (withdrawn) => desk.edit({ kind: 'withdraw', type: 'talk', id: 't1', withdrawn });
    await withdraw(true);
    const [content, abstracts] = programOn(['2028-07-15'], { abstracts: 1 });
    const talks = content.talks.map((talk) => ({ ...talk, withdrawn: talk.id === 't1' }));
    await api.publish({ ...content, talks }, abstracts);
    expect((await withdraw(false)).status).toBe(200);
    expect((await desk.get('/admin/program/abstracts/t1')).bodyJa).toBe('');
  });

  test("in last year's workbook it asks, and a yes ends the old password and tokens", async () => {
    await draft(programOn(['2028-07-15']));
    const staff = await tokenFor(api, 'staff@example.org', STAFF);
    expect(await api.call('POST', '/admin/program/bump', { token: staff })).toMatchObject(
      refusal(409, 'needs_confirmation'),
    );
    expect(await congress(['publish'])).toMatchObject({ code: 1, stderr: expect.stringContaining('over 180 days') });
    expect(await oldAccess()).toEqual([true, true]);

    const { stdout } = await congress(['publish', '--yes']);
    expect(await oldAccess()).toEqual([false, false]);
    expect(await opens(/^Password: (\S+)$/m.exec(stdout)[1])).toBe(true);
  });

  test('an id that comes back keeps its password for the same days alone', async () => {
    const returnOn = async (day) => {
      await api.publish(...programOn(['2028-03-01'], { congressId: 'other' }));
      await api.publish(...programOn([day]));
      return oldAccess();
    };
    expect(await returnOn('2027-07-17')).toEqual([true, true]);
    expect(await returnOn('2029-07-14')).toEqual([false, false]);
  });

  test("with another congress's draft waiting, a password is set only for the one named", async () => {
    await draft(programOn(['2028-07-15'], { congressId: 'next-year' }));
    const unnamed = await congress(['password', 'set'], 'after the leak');
    expect(unnamed).toMatchObject({ code: 1, stderr: expect.stringMatching(/test-congress.*next-year.*--congress/s) });
    expect((await congress(['password', 'set', '--congress', 'typo'], 'after the leak')).code).toBe(1);

    await congress(['password', 'set', '--congress', 'test-congress'], 'after the leak');
    await congress(['password', 'revoke']);
    expect([...(await oldAccess()), await opens('after the leak')]).toEqual([false, false, true]);
  });

  test('every command names its database and the program there', async () => {
    const file = join(api.dataDir, 'congress.backup');
    const named = new RegExp(
      `^Database: ${kind === 'sqlite' ? `SQLite in ${api.dataDir}` : 'PostgreSQL at'}.*test-congress`,
    );
    for (const args of [
      ['password', 'revoke'],
      ['account', 'add', 'a@example.org', '--role', 'staff'],
      ['backup', file],
    ]) {
      expect((await congress(args)).stdout).toMatch(named);
    }
    const { stdout, stderr } = await congress(['account', 'code', 'a@example.org']);
    expect([stdout, stderr]).toEqual([expect.stringMatching(/^\d{6}\n$/), expect.stringMatching(named)]);
  });

  test('a publish whose password cannot be shown publishes nothing', async () => {
    await draft(programOn(['2028-07-15'], { congressId: 'next-year' }));
    const command = startCommand(['publish', '--yes'], { env: api.env });
    command.child.stdout.destroy();
    expect((await command.finished).code).toBe(1);
    expect((await api.call('GET', '/program/version')).body.version).toBe(1);
  });

  test('a password whose reply was lost is given again, until it is changed', async () => {
    await api.db.deleteFrom('passwords').execute();
    const call = { token: await tokenFor(api, 'staff@example.org', STAFF), body: { requestId: randomUUID() } };
    const publish = async () => (await api.call('POST', '/admin/program/bump', call)).body;
    const lost = await publish();
    expect([await publish(), await opens(lost.password)]).toEqual([lost, true]);
    await api.setPassword(PASSWORD);
    expect(await publish()).toEqual({ ...lost, password: undefined });
  });
});
