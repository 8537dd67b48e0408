import { join } from 'node:path';
import { backUp, restore } from '../app/services/backup/backups.js';
import { booth, mailedCode, plainNote, removeRole, STAFF, tokenFor, verify } from './support/accounts.js';
import { runCommand } from './support/command.js';
import { DATABASE_KINDS } from './support/databases.js';
import { buildProgram, PASSWORD, tryPassword } from './support/programs.js';
import { createTestApp } from './support/testApp.js';

describe.each(DATABASE_KINDS)('access after a restore (%s)', (kind) => {
  let api;
  beforeEach(async () => {
    api = await createTestApp({ kind });
    await api.publish(...buildProgram());
    await api.setPassword(PASSWORD);
  });
  afterEach(() => api.close());

  async function backUpAs(name) {
    await backUp(api.db, join(api.dataDir, name));
    return join(api.dataDir, name);
  }
  const roleOf = async (token) => (await api.call('GET', '/account', { token })).body.role ?? 'signed out';

  test('whatever was ended since the backup stays ended, through any number of restores', async () => {
    const empty = await backUpAs('empty.backup');
    const [phone, tablet] = [await tokenFor(api, 'hana@example.org'), await tokenFor(api, 'hana@example.org')];
    const [removed, demoted, kept] = await Promise.all(
      ['a', 'b', 'c'].map((n) => tokenFor(api, `${n}@example.org`, STAFF)),
    );
    const deleted = await tokenFor(api, 'booth@example.org', booth('Acme'));
    await api.call('POST', '/sync', { token: deleted, body: { changes: { notes: [plainNote('n', 'private')] } } });
    const post = (token) => api.call('POST', '/notices', { token, body: { title: 'Demo', body: 'At noon' } });
    const [notice] = [(await post(kept)).body, await post(deleted)];
    const unlock = (await tryPassword(api, PASSWORD)).body.token;
    const code = await mailedCode(api, 'ken@example.org');
    const file = await backUpAs('full.backup');

    await api.call('POST', '/auth/sign-out', { token: phone });
    await removeRole(api, 'a@example.org');
    await tokenFor(api, 'b@example.org', booth('B'));
    await api.call('DELETE', '/account', { token: deleted });
    await api.call('POST', `/notices/${notice.id}/withdraw`, { token: kept });
    await verify(api, 'ken@example.org', code);
    await api.setPassword('after the leak');
    await api.revokeTokens();

    for (const earlier of [file, empty]) {
      await restore(api.db, earlier, api);
      await restore(api.db, file, api);
      const roles = await Promise.all([phone, tablet, removed, demoted, kept, deleted].map(roleOf));
      expect(roles).toEqual(['signed out', 'attendee', 'attendee', 'exhibitor', 'staff', 'signed out']);
      expect(await api.db.selectFrom('folderRecords').selectAll().execute()).toEqual([]);
      expect([
        await api.call('GET', '/program/abstracts', { token: unlock }),
        await tryPassword(api, PASSWORD),
        await tryPassword(api, 'after the leak'),
        await verify(api, 'ken@example.org', code),
      ]).toMatchObject([401, 401, 200, 401].map((status) => ({ status })));
      if (earlier === file) expect((await api.call('GET', '/notices')).body.notices).toEqual([]);
    }
  });

  test('a program prepared on another server keeps its own password, and earlier tokens do not open it', async () => {
    await api.revokeTokens();
    const { token } = (await tryPassword(api, PASSWORD)).body;
    const other = await createTestApp();
    const { password } = await other.publish(...buildProgram({ mark: 'next year' }));
    const file = join(api.dataDir, 'other.backup');
    await backUp(other.db, file).finally(other.close);

    await restore(api.db, file, api);
    expect([
      await api.call('GET', '/program/abstracts', { token }),
      await tryPassword(api, PASSWORD),
      await tryPassword(api, password),
    ]).toMatchObject([401, 401, 200].map((status) => ({ status })));
  });

  test('an account that the replaced database merely lacks comes back, and the command says what goes back', async () => {
    const early = await backUpAs('early.backup');
    const token = await tokenFor(api, 'staff@example.org', STAFF);
    const { replacedPath } = await restore(api.db, early, api);
    expect(await roleOf(token)).toBe('signed out');
    const { stdout } = await runCommand(['restore', replacedPath], { env: api.env });
    expect(stdout).toMatch(/Back to that moment: the program.*Still in force/s);
    expect(await roleOf(token)).toBe('staff');
  });
});
