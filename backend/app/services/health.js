import { randomBytes } from 'node:crypto';
import { DatabaseOutage, withinMs } from '../../database/outage.js';
import { writeTransaction } from '../../database/transactions.js';

const PATIENCE_MS = 2000;

/** A full disk still reads, and still changes a row in place, so this stores a few new pages and takes them back. */
const tryWriting = (db) =>
  writeTransaction(db, async (trx) => {
    const id = randomBytes(8192).toString('hex');
    await trx.insertInto('epoch').values({ id }).execute();
    await trx.deleteFrom('epoch').where('id', '=', id).execute();
  });

/** Gives a function that rejects unless the database takes a write. Calls that come together share one. */
export function createWriteCheck(db) {
  let writing;
  return () => {
    writing ??= tryWriting(db).finally(() => (writing = undefined));
    return withinMs(PATIENCE_MS, writing).catch((error) => {
      throw error instanceof DatabaseOutage ? error : new DatabaseOutage(error);
    });
  };
}
