import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from './kysely.js';

const WAIT_FOR_WRITER_MS = 30_000;
const MAX_KEPT_STATEMENTS = 200;

// A plain BEGIN that reads and then writes fails at once if another process wrote in between. IMMEDIATE waits its turn.
class WaitingDriver extends SqliteDriver {
  async beginTransaction(connection, { accessMode }) {
    await connection.executeQuery(CompiledQuery.raw(accessMode === 'read only' ? 'begin' : 'begin immediate'));
  }
}

// Switching a new file to WAL does not wait for other processes that are doing the same.
async function switchToWal(database) {
  for (let attempt = 1; ; attempt++) {
    try {
      return database.pragma('journal_mode = wal');
    } catch (error) {
      if (error.code !== 'SQLITE_BUSY' || attempt === 100) throw error;
      await sleep(50);
    }
  }
}

// Kysely prepares every statement anew. Keeping them serves a quarter to a half more unlocks, notices and syncs.
function reuseStatements(database) {
  const prepare = database.prepare.bind(database);
  const statements = new Map();
  database.prepare = (text) => {
    if (statements.size >= MAX_KEPT_STATEMENTS) statements.clear();
    if (!statements.has(text)) statements.set(text, prepare(text));
    return statements.get(text);
  };
}

// SQLite would let every user of the machine read the file, and a folder that exists already may not stop them.
function privateFile(dataDir) {
  const path = join(dataDir, 'congress.sqlite');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  try {
    writeFileSync(path, '', { flag: 'wx', mode: 0o600 });
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  }
  return path;
}

export async function createDialect({ dataDir }) {
  const database = new Database(privateFile(dataDir), { timeout: WAIT_FOR_WRITER_MS });
  await switchToWal(database);
  database.pragma('synchronous = full');
  database.pragma('foreign_keys = on');
  reuseStatements(database);
  return Object.assign(new SqliteDialect({ database }), { createDriver: () => new WaitingDriver({ database }) });
}
