import { AppError } from '../app/errors.js';
import { Kysely, sql } from './kysely.js';
import { migrate } from './migrate.js';
import { DatabaseOutage } from './outage.js';

/** Where the data is, without the password that DATABASE_URL may hold. */
export function describeDatabase({ databaseUrl, dataDir }) {
  if (!databaseUrl) return `SQLite in ${dataDir}`;
  if (!URL.canParse(databaseUrl)) return 'PostgreSQL';
  const { host, pathname } = new URL(databaseUrl);
  return `PostgreSQL at ${host}${pathname}`;
}

async function connect(settings, waitMs) {
  const { createDialect } = await (settings.databaseUrl ? import('./postgres.js') : import('./sqlite.js'));
  let db;
  try {
    db = new Kysely({ dialect: await createDialect(settings, waitMs) });
    await sql`select 1`.execute(db);
    return db;
  } catch (error) {
    const cause = error instanceof DatabaseOutage ? error.cause : error;
    await db?.destroy();
    const setting = settings.databaseUrl ? 'DATABASE_URL, and that PostgreSQL is running' : 'CONGRESS_DATA_DIR';
    const reason = cause.message || cause.code;
    const message = {
      en: `Cannot open the database (${describeDatabase(settings)}): ${reason}. Check ${setting}.`,
      ja: `データベース（${describeDatabase(settings)}）を開けません: ${reason}。${settings.databaseUrl ? 'DATABASE_URL と、PostgreSQL が動いていること' : 'CONGRESS_DATA_DIR '}を確認してください。`,
    };
    throw new AppError('database_unreachable', message, { status: 503, cause });
  }
}

/**
 * A Kysely instance on the current schema. A statement that is locked out or unanswered for `waitMs` fails with a
 * DatabaseOutage. The caller ends it with `destroy()`.
 */
export async function openDatabase(settings, { waitMs = 120_000 } = {}) {
  const db = await connect(settings, waitMs);
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** An empty database of the same schema, in this process's memory. */
export async function openMemoryDatabase() {
  const db = new Kysely({ dialect: (await import('./sqlite.js')).createMemoryDialect() });
  await migrate(db);
  return db;
}
