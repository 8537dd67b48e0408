import { join } from 'node:path';
import { sql } from 'kysely';
import { readSettings } from '../../config/settings.js';
import { openDatabase } from '../../database/connection.js';
import { SAMPLE_PASSWORD } from '../../database/seeders/sample/index.js';
import { plainNote, tokenFor } from '../support/accounts.js';
import { runCommand, startServe } from '../support/command.js';
import { createStorage, DATABASE_KINDS } from '../support/databases.js';
import { callServer } from '../support/http.js';
import { buildSheets, range, tally, tryPassword } from '../support/programs.js';
import { writeCsvWorkbook } from '../support/workbooks.js';

describe.each(DATABASE_KINDS)('two servers started together on one empty database (%s)', (kind) => {
  let storage, db, servers;
  const either = (i) => servers[i % 2];
  const fromBoth = (path, options) => Promise.all(servers.map((server) => server.call('GET', path, options)));
  const congress = async (...args) => expect(await runCommand(args, storage)).toMatchObject({ code: 0 });

  beforeEach(async () => {
    storage = await createStorage(kind);
    const env = { ...storage.env, PGAPPNAME: storage.dataDir };
    const started = await Promise.all(range(2).map(() => startServe({ env })));
    servers = started.map((server) => ({ ...server, call: (...request) => callServer(server.url, ...request) }));
    db = await openDatabase(readSettings(storage.env));
  });
  afterEach(async () => {
    await Promise.all(servers.map(({ child, finished }) => child.kill() && finished));
    await db.destroy();
    await storage.remove();
  });

  test('serve the same sample and images, and a publish shows on both', async () => {
    const [first, second] = await fromBoth('/program/snapshot');
    expect([first.body.version, first.headers.etag]).toEqual([1, second.headers.etag]);
    expect(await fromBoth(first.body.floorMaps[0].imageUrl)).toMatchObject([{ status: 200 }, { status: 200 }]);

    await congress('import', await writeCsvWorkbook(join(storage.dataDir, 'workbook'), buildSheets()));
    await congress('publish');
    const body = { version: 2, congressId: 'test-congress' };
    expect(await fromBoth('/program/version')).toMatchObject([{ body }, { body }]);
  });

  test("accept each other's tokens until a revoke, and five failures across both block", async () => {
    const { token } = (await tryPassword(either(0), SAMPLE_PASSWORD)).body;
    expect(tally(await fromBoth('/program/abstracts', { token }))).toEqual({ ok: 2 });
    await congress('password', 'revoke');
    expect(tally(await fromBoth('/program/abstracts', { token }))).toEqual({ invalid_token: 2 });

    const guesses = await Promise.all(range(50).map((i) => tryPassword(either(i), 'wrong')));
    expect(tally(guesses)).toEqual({ wrong_password: 5, blocked: 45 });
    expect(tally(await Promise.all(servers.map((server) => tryPassword(server, SAMPLE_PASSWORD))))).toEqual({
      blocked: 2,
    });
  });

  test('lose nothing of concurrent syncs', async () => {
    const token = await tokenFor({ db }, 'hana@example.org');
    const sync = (i, changes) => either(i).call('POST', '/sync', { token, body: { changes } });
    const ids = range(100).map((i) => `note-${i}`);
    await Promise.all(ids.map((id, i) => sync(i, { notes: [plainNote(id, 'メモ')] })));
    expect((await sync(0, {})).body.changes.notes.map((note) => note.id).sort()).toEqual(ids.sort());
  });

  test('keep answering through a backup and a restore', async () => {
    const file = join(storage.dataDir, 'congress.backup');
    const token = await tokenFor({ db }, 'hana@example.org');
    const replies = [];
    let working = true;
    async function use(i) {
      while (working) {
        replies.push(await either(i).call('POST', '/sync', { token, body: {} }));
        replies.push(await tryPassword(either(i), SAMPLE_PASSWORD, { install: `install-${i}` }));
      }
    }
    const users = Promise.all(range(6).map(use));
    try {
      await congress('backup', file);
      for (let i = 0; i < 3; i++) await congress('restore', file);
    } finally {
      working = false;
      await users;
    }
    expect(tally(replies)).toEqual({ ok: replies.length });
  });

  if (kind !== 'postgres') return;
  test('outlive the loss of their connections', async () => {
    await fromBoth('/health');
    const ours = sql`from pg_stat_activity where application_name = ${storage.dataDir}`;
    expect((await sql`select pg_terminate_backend(pid, 5000) ${ours}`.execute(db)).rows.length).toBeGreaterThan(1);
    await fromBoth('/health');
    expect(tally(await fromBoth('/health'))).toEqual({ ok: 2 });
  });
});
