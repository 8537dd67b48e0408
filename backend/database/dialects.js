import { PostgresAdapter, sql } from 'kysely';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** The column type for bytes. */
export const binaryType = (db) => (isPostgres(db) ? 'bytea' : 'blob');

/** Every table, oldest first, so that each comes after those that it refers to. */
export async function listTables(db) {
  const query = isPostgres(db)
    ? sql`select relname as name from pg_class
          where relkind = 'r' and relnamespace = (select oid from pg_namespace where nspname = current_schema())
          order by oid`
    : sql`select name from sqlite_master where type = 'table' and name not like 'sqlite_%' order by rowid`;
  return (await query.execute(db)).rows.map((row) => row.name);
}
