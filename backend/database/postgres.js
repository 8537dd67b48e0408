import pg from 'pg';
import { PostgresDialect } from './kysely.js';

// Our bigints are counts and times in milliseconds, which SQLite also gives as numbers.
const types = {
  getTypeParser: (oid, format) => (oid === pg.types.builtins.INT8 ? Number : pg.types.getTypeParser(oid, format)),
};

export function createDialect({ databaseUrl }) {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000, keepAlive: true, types });
  // Without listeners, a dropped connection would end the process. The pool replaces it, and a query on it fails.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
