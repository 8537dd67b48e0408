// Kysely's own migrator takes no lock between processes on SQLite, and cannot run inside a restore's transaction.
import { AppError } from '../app/errors.js';
import { listTables, MIGRATIONS_TABLE } from './dialects.js';
import { MIGRATIONS } from './migrations/index.js';
import { writeTransaction } from './transactions.js';

export async function appliedMigrations(db) {
  if (!(await listTables(db)).includes(MIGRATIONS_TABLE)) return [];
  return (await db.selectFrom(MIGRATIONS_TABLE).select('name').execute()).map((row) => row.name);
}

function refuseUnknown(names) {
  if (names.some((name) => !Object.hasOwn(MIGRATIONS, name))) {
    throw new AppError('newer_data', {
      en: 'This data was written by a newer release. Upgrade before using it.',
      ja: `このデータは新しいリリースで作られています。先にソフトウェアを更新してください。`,
    });
  }
}

async function createLedger(trx) {
  const tables = await listTables(trx);
  if (tables.includes(MIGRATIONS_TABLE)) return;
  // A restore replaces every table, so none may be another program's.
  if (tables.length > 0) {
    throw new AppError('database_in_use', {
      en: `The database holds other tables (${tables[0]}). Use an empty one.`,
      ja: `データベースにほかのテーブル（${tables[0]}）があります。空のデータベースを使ってください。`,
    });
  }
  await trx.schema
    .createTable(MIGRATIONS_TABLE)
    .addColumn('name', 'text', (column) => column.primaryKey())
    .execute();
}

/** Applies those of the named migrations that are missing, all or none. */
export async function migrate(db, names = Object.keys(MIGRATIONS)) {
  const findMissing = async (connection) => {
    const applied = await appliedMigrations(connection);
    refuseUnknown([...applied, ...names]);
    return Object.keys(MIGRATIONS).filter((name) => names.includes(name) && !applied.includes(name));
  };
  if ((await findMissing(db)).length === 0) return;
  await writeTransaction(db, async (trx) => {
    await createLedger(trx);
    for (const name of await findMissing(trx)) {
      await MIGRATIONS[name].up(trx);
      await trx.insertInto(MIGRATIONS_TABLE).values({ name }).execute();
    }
  });
}
