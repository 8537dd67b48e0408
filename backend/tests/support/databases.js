import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const DATABASE_KINDS = POSTGRES_URL ? ['sqlite', 'postgres'] : ['sqlite'];

export async function runSql(url, statement) {
  const { default: pg } = await import('pg');
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty place for data: `{dataDir, env, remove()}`. On PostgreSQL it is a schema of its own. */
export async function createStorage(kind = 'sqlite') {
  const dataDir = await mkdtemp(join(tmpdir(), 'congress-'));
  const env = { CONGRESS_DATA_DIR: dataDir, DATABASE_URL: '' };
  const schema = kind === 'postgres' && `test_${randomUUID().replaceAll('-', '')}`;
  if (schema) {
    await runSql(POSTGRES_URL, `create schema ${schema}`);
    const url = new URL(POSTGRES_URL);
    url.searchParams.set('options', `-c search_path=${schema}`);
    env.DATABASE_URL = url.href;
  }
  async function remove() {
    if (schema) await runSql(POSTGRES_URL, `drop schema ${schema} cascade`);
    await rm(dataDir, { recursive: true, force: true });
  }
  return { dataDir, env, remove };
}
