import { mkdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { SAMPLE_CONGRESS_ID } from '@congress/core/program/edition.js';
import { dropAllTables, listTables, MIGRATIONS_TABLE, readRows } from '../../../database/dialects.js';
import { appliedMigrations, migrate } from '../../../database/migrate.js';
import { readTransaction, writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { startNewEpoch } from '../epoch.js';
import { readEdition } from '../program/editions.js';
import { waitForServers } from '../program/freshness.js';
import { readBackupFile, readBackupHeader, writeBackupFile } from './backupFile.js';
import { readEndings, repeatEndings } from './carryOver.js';

const ROWS_PER_INSERT = 200;

const dataTables = async (trx) => (await listTables(trx)).filter((table) => table !== MIGRATIONS_TABLE);

async function* allRows(trx) {
  for (const table of await dataTables(trx)) for await (const row of readRows(trx, table)) yield [table, row];
}

/** A command run without the server's settings sees another database, whose backup must not replace the real one. */
async function refuseToOverwriteOthers(path, edition) {
  if (!(await stat(path).catch(() => null))?.size) return;
  const existing = await readBackupHeader(path).catch(() => null);
  if (!existing)
    throw new AppError('file_exists', {
      en: `${path} exists and is not a backup. Give the name of a new file.`,
      ja: `${path} はすでにあり、バックアップではありません。新しいファイル名を指定してください。`,
    });
  const congressId = existing.edition?.congressId;
  if (congressId && congressId !== SAMPLE_CONGRESS_ID && congressId !== edition?.congressId) {
    throw new AppError('file_exists', {
      en:
        `${path} is a backup of ${congressId}, which is not what this database has published. ` +
        'Check CONGRESS_DATA_DIR and DATABASE_URL, or give the name of a new file.',
      ja: `${path} は ${congressId} のバックアップで、このデータベースで公開中の大会と違います。CONGRESS_DATA_DIR と DATABASE_URL を確認するか、新しいファイル名を指定してください。`,
    });
  }
}

/** Writes every table as of one moment. Gives the file's header, `{createdAt, edition, migrations}`. */
export async function backUp(db, path) {
  await refuseToOverwriteOthers(path, await readEdition(db));
  return readTransaction(db, async (trx) => {
    const [edition, migrations] = [await readEdition(trx), await appliedMigrations(trx)];
    const header = { createdAt: new Date().toISOString(), edition, migrations };
    await writeBackupFile(path, header, allRows(trx));
    return header;
  });
}

async function insertRows(trx, entries) {
  let batch = { rows: [] };
  const flush = () => batch.rows.length > 0 && trx.insertInto(batch.table).values(batch.rows).execute();
  for await (const [table, row] of entries) {
    if (table !== batch.table || batch.rows.length === ROWS_PER_INSERT) {
      await flush();
      batch = { table, rows: [] };
    }
    batch.rows.push(row);
  }
  await flush();
}

/** Builds the schema as it was at the backup, fills it, and brings it up to date, so old backups stay good. */
async function replaceAll(trx, path) {
  const endings = await readEndings(trx);
  const entries = readBackupFile(path);
  const { value: header } = await entries.next();
  try {
    await dropAllTables(trx);
    await migrate(trx, header.migrations);
    for (const table of (await dataTables(trx)).reverse()) await trx.deleteFrom(table).execute();
    await insertRows(trx, entries);
  } finally {
    await entries.return();
  }
  await migrate(trx);
  await startNewEpoch(trx);
  await repeatEndings(trx, endings);
}

/** Replaces the whole database, or on any failure nothing. What it replaces is first backed up in `dataDir`. */
export async function restore(db, path, { dataDir }) {
  const header = await readBackupHeader(path);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const replacedPath = join(dataDir, `before-restore-${new Date().toISOString().replaceAll(':', '')}.backup`);
  await writeTransaction(db, async (trx) => {
    await backUp(trx, replacedPath);
    await replaceAll(trx, path).catch(async (error) => {
      await rm(replacedPath);
      throw error;
    });
  });
  await waitForServers();
  return { ...header, replacedPath };
}
