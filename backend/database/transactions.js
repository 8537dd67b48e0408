import { setImmediate as nextTurn } from 'node:timers/promises';
import { isPostgres, MIGRATIONS_TABLE } from './dialects.js';
import { sql } from './kysely.js';
import { DatabaseOutage } from './outage.js';

const WRITER_LOCK = 20270717;
const queues = new WeakMap();

/**
 * Runs `work(trx)` as the only write transaction of any process, on either database, so it may read and then write
 * what follows from that, and transactions commit in the order they ran. Throwing rolls back.
 * Inside, query `trx` alone (SQLite has one connection, so `db` would wait forever), and do nothing slow.
 * Given a transaction, it joins that one.
 */
export function writeTransaction(db, work) {
  if (db.isTransaction) return work(db);
  if (!queues.has(db)) queues.set(db, { last: Promise.resolve() });
  const queue = queues.get(db);
  const earlierOutage = queue.outage;

  async function run() {
    // Writers that queued behind an outage share it. Each waiting it out in turn, the last would wait for minutes.
    if (queue.outage !== earlierOutage) throw queue.outage;
    try {
      return await db.transaction().execute(async (trx) => {
        if (isPostgres(trx)) await sql`select pg_advisory_xact_lock(${sql.lit(WRITER_LOCK)})`.execute(trx);
        return work(trx);
      });
    } catch (error) {
      if (error instanceof DatabaseOutage) queue.outage = error;
      throw error;
    }
  }
  // Writers queue here and not at the lock, where they would take every pooled connection from readers.
  const result = queue.last.then(run);
  // SQLite never waits, so without a pause a long queue would keep the process from answering anything else.
  const pause = () => nextTurn();
  queue.last = result.then(pause, pause);
  return result;
}

/** Runs `work(trx)` on one unchanging view of the database, without holding up other processes' writers. */
export function readTransaction(db, work) {
  if (db.isTransaction) return work(db);
  const transaction = db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read');
  return transaction.execute(async (trx) => {
    // A view taken during a restore would see the rebuilt tables as empty. This waits for it before taking one.
    if (isPostgres(trx)) await sql`lock table ${sql.table(MIGRATIONS_TABLE)} in access share mode`.execute(trx);
    return work(trx);
  });
}
