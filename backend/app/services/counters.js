// Rate limits that every process shares. Each call is one atomic statement, inside a transaction or not.
import { createHash } from 'node:crypto';
import { sql } from '../../database/kysely.js';

// Keys name emails and addresses, which need not be kept readable.
const stored = (key) => createHash('sha256').update(key).digest('base64url');
const COUNT = sql.ref('counters.count');
const EXPIRES_AT = sql.ref('counters.expiresAt');
const time = (milliseconds) => sql`cast(${milliseconds} as bigint)`;

function stateOf(row, now) {
  if (!row || row.expiresAt <= now) return { count: 0, retryAfter: 0 };
  return { count: row.count, retryAfter: Math.ceil((row.expiresAt - now) / 1000) };
}

/**
 * Counts one event, and gives `{count, retryAfter}`: the events so far, this one included, and the seconds until they
 * are forgotten. That is `windowMs` after the first, or `holdMs` after event number `holdAt`.
 * To limit guesses, count before checking and take back a right one: otherwise a burst is all checked.
 */
export async function countEvent(db, key, { windowMs, holdAt = 0, holdMs = 0 }) {
  const now = Date.now();
  const expired = sql`${EXPIRES_AT} <= ${now}`;
  const row = await db
    .insertInto('counters')
    .values({ key: stored(key), count: 1, expiresAt: now + windowMs })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${expired} then 1 else ${COUNT} + 1 end`,
        expiresAt: sql`case when ${expired} then ${time(now + windowMs)}
          when ${COUNT} + 1 = ${holdAt} then ${time(now + holdMs)} else ${EXPIRES_AT} end`,
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  return stateOf(row, now);
}

/** `{count, retryAfter}` without counting. */
export async function readCounter(db, key) {
  const row = await db.selectFrom('counters').selectAll().where('key', '=', stored(key)).executeTakeFirst();
  return stateOf(row, Date.now());
}

export const uncountEvent = (db, key) =>
  db
    .updateTable('counters')
    .set({ count: sql`${COUNT} - 1` })
    .where('key', '=', stored(key))
    .where('count', '>', 0)
    .execute();

export const clearCounter = (db, key) => db.deleteFrom('counters').where('key', '=', stored(key)).execute();

/** Books the next of a row of turns `everyMs` apart. Gives the wait for it, or null if that is over `maxWaitMs`. */
export async function bookTurn(db, key, { everyMs, maxWaitMs }) {
  const now = Date.now();
  const row = await db
    .insertInto('counters')
    .values({ key: stored(key), count: 0, expiresAt: now + everyMs })
    .onConflict((conflict) =>
      conflict
        .column('key')
        .doUpdateSet({
          expiresAt: sql`case when ${EXPIRES_AT} < ${now} then ${time(now)} else ${EXPIRES_AT} end + ${everyMs}`,
        })
        .where(EXPIRES_AT, '<=', now + maxWaitMs),
    )
    .returning('expiresAt')
    .executeTakeFirst();
  return row ? row.expiresAt - everyMs - now : null;
}

export const sweepCounters = (db) => db.deleteFrom('counters').where('expiresAt', '<=', Date.now()).execute();
