import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver } from './kysely.js';
import { DatabaseOutage } from './outage.js';

const OUTAGE_CODES = /^SQLITE_(BUSY|FULL|IOERR|READONLY|CANTOPEN|CORRUPT|NOTADB)/;
const RETRY_MS = 5;
const MAX_KEPT_STATEMENTS = 200;

/** SQLite's own wait for another process's write would stop this whole process, so the driver waits instead. */
class WaitingDriver extends SqliteDriver {
  constructor(database, waitMs) {
    super({ database });
    Object.assign(this, { database, waitMs });
  }

  async acquireConnection() {
    const connection = await super.acquireConnection();
    return {
      executeQuery: (query) => this.#execute(connection, query),
      streamQuery: (query) => connection.streamQuery(query),
    };
  }

  async #execute(connection, query) {
    for (const deadline = performance.now() + this.waitMs; ;) {
      try {
        return await connection.executeQuery(query);
      } catch (error) {
        if (!OUTAGE_CODES.test(error.code)) throw error;
        const mayWait = error.code.startsWith('SQLITE_BUSY') && !this.database.inTransaction;
        if (!mayWait || performance.now() > deadline) throw new DatabaseOutage(error);
      }
      // Readers have the one connection meanwhile.
      await super.releaseConnection();
      await sleep(RETRY_MS);
      await super.acquireConnection();
    }
  }

  // A plain BEGIN that reads and then writes fails at once if another process wrote in between. IMMEDIATE waits its turn.
  async beginTransaction(connection, { accessMode }) {
    await connection.executeQuery(CompiledQuery.raw(accessMode === 'read only' ? 'begin' : 'begin immediate'));
  }

  // On a full disk, SQLite has rolled back already.
  async rollbackTransaction(connection) {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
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

export async function createDialect({ dataDir }, waitMs) {
  const database = new Database(privateFile(dataDir), { timeout: waitMs });
  await switchToWal(database);
  database.pragma('synchronous = full');
  database.pragma('foreign_keys = on');
  database.pragma('busy_timeout = 0');
  reuseStatements(database);
  return Object.assign(new SqliteDialect({ database }), { createDriver: () => new WaitingDriver(database, waitMs) });
}

export const createMemoryDialect = () => new SqliteDialect({ database: new Database(':memory:') });
