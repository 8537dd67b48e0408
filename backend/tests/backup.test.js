import { randomBytes } from 'node:crypto';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { gunzipSync, gzipSync } from 'node:zlib';
import { backUp, restore } from '../app/services/backup/backups.js';
import { countEvent } from '../app/services/counters.js';
import { readEpoch } from '../app/services/epoch.js';
import { saveDraft } from '../app/services/program/drafts.js';
import { listTables } from '../database/dialects.js';
import { readTransaction } from '../database/transactions.js';
import { plainNote, STAFF, tokenFor } from './support/accounts.js';
import { DATABASE_KINDS } from './support/databases.js';
import { buildProgram, PASSWORD, range, tryPassword } from './support/programs.js';
import { createTestApp } from './support/testApp.js';

// A restore replaces the first three on purpose, and adds to the last.
const NOT_RESTORED = ['epoch', 'signInCodes', 'setupKeys', 'accessChanges'];

async function contentsOf(db) {
  const contents = {};
  for (const table of (await listTables(db)).filter((name) => !NOT_RESTORED.includes(name))) {
    contents[table] = (await db.selectFrom(table).selectAll().execute()).map((row) => JSON.stringify(row)).sort();
  }
  return contents;
}

async function fill(api) {
  const image = { name: `${'a'.repeat(16)}.png`, bytes: randomBytes(3000) };
  await api.publish(...buildProgram({ mark: '𠮷\u2028\r\n\0"' }), [image]);
  await api.setPassword(PASSWORD);
  const [content, abstracts] = buildProgram({ mark: 'draft' });
  await saveDraft(api.db, { content, abstracts });
  const token = await tokenFor(api, 'staff@example.org', STAFF);
  await api.call('POST', '/sync', { token, body: { changes: { notes: [plainNote('n', 'メモ')] } } });
  await api.call('POST', '/notices', { token, body: { title: 'お知らせ', body: '本文' } });
  for (const i of range(250)) await countEvent(api.db, `key ${i}`, { windowMs: 600_000 });
}

const PAIRS = DATABASE_KINDS.flatMap((from) => DATABASE_KINDS.map((to) => [from, to]));

describe.each(PAIRS)('a backup of %s, restored to %s', (from, to) => {
  let source, target, file;
  beforeEach(async () => {
    [source, target] = [await createTestApp({ kind: from }), await createTestApp({ kind: to })];
    file = join(source.dataDir, 'congress.backup');
    await fill(source);
    await backUp(source.db, file);
    await target.publish(...buildProgram({ congressId: 'other' }));
  });
  afterEach(() => Promise.all([source.close(), target.close()]));

  test('gives an equal database with a new epoch, which the running server serves at once', async () => {
    const epochs = [await readEpoch(source.db), await readEpoch(target.db)];
    await target.call('GET', '/program/snapshot');
    await restore(target.db, file, target);
    const contents = await contentsOf(source.db);
    expect(Object.keys(contents).filter((table) => contents[table].length === 0)).toEqual([]);
    expect(await contentsOf(target.db)).toEqual(contents);
    expect(epochs).not.toContain(await readEpoch(target.db));
    expect((await target.call('GET', '/program/version')).body.congressId).toBe('test-congress');
    const { token } = (await tryPassword(source, PASSWORD)).body;
    expect((await target.call('GET', '/program/abstracts', { token })).status).toBe(200);
  });

  test('never shows a reader a half-restored database', async () => {
    const countEditions = (trx) => trx.selectFrom('edition').select('version').execute();
    const counts = new Set();
    let restoring = true;
    const restored = restore(target.db, file, target).finally(() => (restoring = false));
    while (restoring) {
      counts.add((await readTransaction(target.db, countEditions)).length);
      await nextTurn();
    }
    await restored;
    expect(counts).toEqual(new Set([1]));
  });

  test('can be undone from the copy that it leaves', async () => {
    const before = await contentsOf(target.db);
    const { replacedPath } = await restore(target.db, file, target);
    await restore(target.db, replacedPath, target);
    expect(await contentsOf(target.db)).toEqual(before);
  });

  test("changes nothing if the file is cut, damaged, missing, not a backup or a newer release's", async () => {
    const before = await contentsOf(target.db);
    const whole = await readFile(file);
    const newer = gzipSync(String(gunzipSync(whole)).replace('"migrations":[', '"migrations":["999-later",'));
    const damaged = Buffer.concat([whole.subarray(0, -8), Buffer.alloc(8)]);
    for (const bytes of [whole.subarray(0, -4), whole.subarray(0, 900), damaged, '', 'text', gzipSync('{}\n'), newer]) {
      await writeFile(file, bytes);
      await expect(restore(target.db, file, target)).rejects.toThrow(/not a whole backup|newer release/);
    }
    await expect(restore(target.db, `${file}.missing`, target)).rejects.toThrow('cannot be read (ENOENT)');
    expect(await contentsOf(target.db)).toEqual(before);
    expect((await readdir(target.dataDir)).filter((name) => name.includes('restore'))).toEqual([]);
  });
});

describe('a backup file', () => {
  let api;
  beforeEach(async () => (api = await createTestApp()));
  afterEach(() => api.close());

  test('is private, and replaces an older backup but no other file', async () => {
    const file = join(api.dataDir, 'congress.backup');
    await backUp(api.db, file);
    await backUp(api.db, file);
    expect((await stat(file)).mode & 0o077).toBe(0);
    await expect(backUp(api.db, join(api.dataDir, 'congress.sqlite'))).rejects.toThrow('is not a backup');
    await expect(backUp(api.db, join(api.dataDir, 'no/such/folder'))).rejects.toThrow('Cannot write');
  });

  test('is not replaced from a database without its congress, as when the data folder is not set', async () => {
    const other = await createTestApp();
    const file = join(api.dataDir, 'congress.backup');
    await api.publish(...buildProgram());
    await backUp(api.db, file);
    const bytes = await readFile(file);
    await expect(backUp(other.db, file).finally(other.close)).rejects.toThrow('is a backup of test-congress');
    expect(await readFile(file)).toEqual(bytes);
    await api.publish(...buildProgram());
    expect((await backUp(api.db, file)).edition.version).toBe(2);
  });

  test('from before a migration restores to the current schema', async () => {
    const file = join(api.dataDir, 'old.backup');
    const header = { format: 'congress-backup', formatVersion: 1, migrations: ['001-foundation'] };
    await writeFile(file, gzipSync(`${JSON.stringify(header)}\n["epoch",{"id":"old"}]\n`));
    const empty = await contentsOf(api.db);
    await api.publish(...buildProgram());
    await restore(api.db, file, api);
    expect(await contentsOf(api.db)).toEqual(empty);
  });
});
