import { PostgresAdapter, sql } from './kysely.js';

export const MIGRATIONS_TABLE = 'migrations';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** The column type for bytes. */
export const binaryType = (db) => (isPostgres(db) ? 'bytea' : 'blob');

/** A text column as its UTF-8 bytes, for one that is sent on as it is: megabytes of it are slow to turn into a string. */
export const asBytes = (db, column) =>
  (isPostgres(db) ? sql`convert_to(${sql.ref(column)}, 'UTF8')` : sql`cast(${sql.ref(column)} as blob)`).as(column);

/** Every table, oldest first, so that each comes after those that it refers to. */
export async function listTables(db) {
  const query = isPostgres(db)
    ? sql`select relname as name from pg_class
          where relkind = 'r' and relnamespace = (select oid from pg_namespace where nspname = current_schema())
          order by oid`
    : sql`select name from sqlite_master where type = 'table' and name not like 'sqlite_%' order by rowid`;
  return (await query.execute(db)).rows.map((row) => row.name);
}

/** Every row of a table, a few at a time. Call it inside a transaction. */
export async function* readRows(trx, table) {
  if (!isPostgres(trx)) return yield* trx.selectFrom(table).selectAll().stream();
  await sql`declare table_rows no scroll cursor for select * from ${sql.table(table)}`.execute(trx);
  for (;;) {
    const { rows } = await sql`fetch 200 from table_rows`.execute(trx);
    if (rows.length === 0) break;
    yield* rows;
  }
  await sql`close table_rows`.execute(trx);
}

export async function dropAllTables(trx) {
  // First, since read transactions wait on this one.
  await trx.schema.dropTable(MIGRATIONS_TABLE).execute();
  for (const table of (await listTables(trx)).reverse()) await trx.schema.dropTable(table).execute();
}
