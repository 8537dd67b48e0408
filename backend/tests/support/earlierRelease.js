import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { readSettings } from '../../config/settings.js';
import { openDatabase } from '../../database/connection.js';
import { runSql } from './databases.js';

export const fixturePath = (name) => fileURLToPath(new URL(`../../../fixtures/1.2.1/${name}`, import.meta.url));

export const readFixture = (name) => JSON.parse(readFileSync(fixturePath(name), 'utf8'));

const unzipped = (name) => gunzipSync(readFileSync(fixturePath(name)));

/** The fixtures' sign-ins lasted a year from the day that they were made. */
export async function renewSignIns(env) {
  const db = await openDatabase(readSettings(env));
  const renewal = db.updateTable('signInTokens').set({ expiresAt: Date.now() + 86_400_000 });
  await renewal.execute().finally(() => db.destroy());
}

/** Fills an empty storage with the database that 1.2.1 wrote. */
export const layEarlierDatabase = ({ dataDir, env }) =>
  env.DATABASE_URL
    ? runSql(env.DATABASE_URL, unzipped('postgres.sql.gz').toString())
    : writeFile(join(dataDir, 'congress.sqlite'), unzipped('congress.sqlite.gz'));
