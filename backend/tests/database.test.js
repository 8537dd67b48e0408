import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { readSettings } from '../config/settings.js';
import { openDatabase } from '../database/connection.js';
import { MIGRATIONS } from '../database/migrations/index.js';
import { writeTransaction } from '../database/transactions.js';
import { runCommand } from './support/command.js';
import { createStorage, DATABASE_KINDS } from './support/databases.js';
import { range } from './support/programs.js';

describe.each(DATABASE_KINDS)('the database (%s)', (kind) => {
  let storage, db;
  const open = () => openDatabase(readSettings(storage.env));
  beforeEach(async () => (storage = await createStorage(kind)));
  afterEach(async () => {
    await db.destroy();
    await storage.remove();
  });

  test('is migrated once when several processes start together', async () => {
    const results = await Promise.all(range(4).map(() => runCommand(['account', 'list'], storage)));
    db = await open();
    expect(results.map((result) => result.code)).toEqual([0, 0, 0, 0]);
    expect(await db.selectFrom('migrations').selectAll().execute()).toHaveLength(Object.keys(MIGRATIONS).length);
    expect(await db.selectFrom('epoch').selectAll().execute()).toHaveLength(1);
  });

  test('runs writers one at a time, and a failed one leaves nothing', async () => {
    db = await open();
    await db.insertInto('counters').values({ key: 'n', count: 0, expiresAt: 0 }).execute();
    const readCount = async (from) => (await from.selectFrom('counters').select('count').executeTakeFirst()).count;
    const addOne = (i) =>
      writeTransaction(db, async (trx) => {
        await trx
          .updateTable('counters')
          .set({ count: (await readCount(trx)) + 1 })
          .execute();
        if (i % 3 === 0) throw new Error('Undone');
      });
    await Promise.allSettled(range(30).map(addOne));
    expect(await readCount(db)).toBe(20);
  });

  test("is refused if it is a newer release's or another program's", async () => {
    db = await open();
    await db.insertInto('migrations').values({ name: '999-later' }).execute();
    await expect(open()).rejects.toThrow('newer release');
    await db.schema.dropTable('migrations').execute();
    await expect(open()).rejects.toThrow('other tables');
  });
});

test("SQLite's files are private, whoever may list their folder", async () => {
  const { env, dataDir, remove } = await createStorage();
  const db = await openDatabase(readSettings(env));
  const modes = readdirSync(dataDir).map((name) => statSync(join(dataDir, name)).mode & 0o777);
  await db.destroy().then(remove);
  expect(modes).toEqual([0o600, 0o600, 0o600]);
});
