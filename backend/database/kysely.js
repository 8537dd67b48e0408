// Nearly every command loads Kysely, whose hundreds of files Node reads much faster as CommonJS than as ES modules.
import { createRequire } from 'node:module';

export const { CompiledQuery, Kysely, PostgresAdapter, PostgresDialect, sql, SqliteDialect, SqliteDriver } =
  createRequire(import.meta.url)('kysely');
