import pg from 'pg';
import { PostgresDialect } from './kysely.js';
import { DatabaseOutage, withinMs } from './outage.js';

// Our bigints are counts and times in milliseconds, which SQLite also gives as numbers.
const types = {
  getTypeParser: (oid, format) => (oid === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(oid, format)),
};

// A lost connection, a read-only server, an idle or cancelled session, a full disk, and a failed write.
const OUTAGE_CODES = /^(08|25006|25P03|53|57|58)/;
// A writer that has gone silent holds every other writer's lock until PostgreSQL ends its session.
const SILENT_WRITER_MS = 15_000;

/** PostgreSQL ends a statement after `waitMs`. A connection that does not even report that is dropped. */
const clientClass = (waitMs) =>
  class extends pg.Client {
    async query(...query) {
      try {
        return await withinMs(waitMs + 1000, super.query(...query));
      } catch (error) {
        const answered = error instanceof pg.DatabaseError;
        if (answered && !OUTAGE_CODES.test(error.code)) throw error;
        if (!answered) this.end();
        throw new DatabaseOutage(error instanceof DatabaseOutage ? error.cause : error);
      }
    }
  };

class Pool extends pg.Pool {
  connect = () => super.connect().catch((cause) => Promise.reject(new DatabaseOutage(cause)));
}

export function createDialect({ databaseUrl }, waitMs) {
  const pool = new Pool({
    Client: clientClass(waitMs),
    connectionString: databaseUrl,
    connectionTimeoutMillis: Math.min(waitMs, 10_000),
    keepAlive: true,
    types,
    onConnect: (client) =>
      client.query(`set statement_timeout = ${waitMs}; set idle_in_transaction_session_timeout = ${SILENT_WRITER_MS}`),
  });
  // Without listeners, a dropped connection would end the process. The pool replaces it, and a query on it fails.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
