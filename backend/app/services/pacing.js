// A whole venue shares one address, so an address that asks too much is slowed down and never blocked.
import { setTimeout as sleep } from 'node:timers/promises';
import { writeTransaction } from '../../database/transactions.js';
import { AppError } from '../errors.js';
import { bookTurn, countEvent, readCounter } from './counters.js';

const UNPACED = { events: 300, windowMs: 60_000 };
// Turns are given in order of arrival, so a fast caller cannot take them all. The app waits 15 seconds for a reply.
const PACE = { everyMs: 1000 / 20, maxWaitMs: 5000 };
const HOLD_BUSY_REPLY_MS = 1000;

/** Nothing was done and nothing counted. The app asks again by itself. */
export const busy = () =>
  new AppError('busy', 'Many people are asking at once. Try again in a moment.', { status: 429, retryAfter: 1 });

export const countAtAddress = (trx, addressKey) => countEvent(trx, addressKey, UNPACED);

/** Writes `admit(trx)`, and gives its result once it is this address's turn. If either refuses, nothing is written. */
export async function admitPaced(db, addressKey, admit) {
  try {
    const { result, waitMs } = await writeTransaction(db, async (trx) => {
      const isPaced = (await readCounter(trx, addressKey)).count >= UNPACED.events;
      const result = await admit(trx);
      const waitMs = isPaced ? await bookTurn(trx, `${addressKey} pace`, PACE) : 0;
      if (waitMs === null) throw busy();
      return { result, waitMs };
    });
    if (waitMs > 0) await sleep(waitMs);
    return result;
  } catch (error) {
    // Otherwise whoever asks again soonest would get every turn that comes free.
    if (error.code === 'busy') await sleep(HOLD_BUSY_REPLY_MS);
    throw error;
  }
}

/** Runs up to `count` jobs at a time, and the rest in order of arrival. */
export function createLanes(count) {
  const waiting = [];
  let running = 0;
  return {
    waiting: () => waiting.length,
    async run(job) {
      if (running < count) running++;
      else await new Promise((resolve) => waiting.push(resolve));
      try {
        return await job();
      } finally {
        if (waiting.length > 0) waiting.shift()();
        else running--;
      }
    },
  };
}
