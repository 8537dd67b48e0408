import { syncReplySchema } from '@congress/core/folder/schema.js';
import { bytesOf } from '@congress/core/folder/syncServer.js';
import { readEpoch } from '../app/services/epoch.js';
import { syncFolder } from '../app/services/folder/sync.js';
import { dropAllTables } from '../database/dialects.js';
import { migrate } from '../database/migrate.js';
import { MIGRATIONS } from '../database/migrations/index.js';
import { writeTransaction } from '../database/transactions.js';
import { plainNote } from './support/accounts.js';
import { DATABASE_KINDS } from './support/databases.js';
import { createTestApp } from './support/testApp.js';

const tag = {
  id: 'g',
  name: '必見',
  color: '#C0392B',
  createdAt: '+010000-01-01T08:59:59.000Z',
  updatedAt: '2026-01-01T00:00:00.000Z',
  deleted: false,
  history: [['change', 1]],
};

test.each(DATABASE_KINDS)(
  'on %s, a folder of 1.2.1 is measured, keeps its cursors, and can be read again',
  async (kind) => {
    const { db, close } = await createTestApp({ kind });
    try {
      await writeTransaction(db, async (trx) => {
        await dropAllTables(trx);
        await migrate(trx, Object.keys(MIGRATIONS).slice(0, 4));
        const account = {
          id: 'a',
          email: 'a@example.org',
          role: 'attendee',
          booth: '',
          folderPosition: 1,
          folderCount: 1,
        };
        const row = {
          accountId: 'a',
          congressId: 'c',
          kind: 'tags',
          id: 'g',
          position: 1,
          record: JSON.stringify(tag),
        };
        await trx.insertInto('accounts').values(account).execute();
        await trx.insertInto('folderRecords').values(row).execute();
        await migrate(trx);
      });
      const sync = (since, notes = []) =>
        syncFolder(db, 'a', { congressId: 'c', since, changes: { tags: [], favorites: [], notes } });

      const [repaired] = syncReplySchema.parse(await sync()).changes.tags;
      expect(repaired).toEqual({ ...tag, createdAt: tag.updatedAt });
      expect(await db.selectFrom('accounts').select('folderBytes').execute()).toEqual([
        { folderBytes: bytesOf(repaired) },
      ]);
      await sync(null, [plainNote('n', 'new')]);
      expect(await sync(`${await readEpoch(db)}.1`)).toMatchObject({
        reset: false,
        changes: { tags: [], notes: [{ id: 'n' }] },
      });
    } finally {
      await close();
    }
  },
);
