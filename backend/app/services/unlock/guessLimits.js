// A whole venue shares one address, so an install is blocked, an address only slowed down, and nothing locks everyone.
import { setTimeout as sleep } from 'node:timers/promises';
import { writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { bookTurn, clearCounter, countEvent, uncountEvent } from '../counters.js';
import { busy } from './passwordHash.js';

const INSTALL = { holdAt: 5, holdMs: 60_000, windowMs: 60 * 60_000 };
const ADDRESS = { failures: 300, windowMs: 60_000 };
// Turns are given in order of arrival, so a fast guesser cannot take them all. The app waits 15 seconds for a reply.
const PACE = { everyMs: 1000 / 20, maxWaitMs: 5000 };
const HOLD_BUSY_REPLY_MS = 1000;

const installKey = ({ installId, address }) => (installId ? `unlock install ${installId}` : `unlock caller ${address}`);
const addressKey = ({ address }) => `unlock address ${address}`;

/** Counts a failure before the guess is checked, and gives the wait for its turn. A refusal rolls the count back. */
async function charge(trx, caller) {
  const { count, retryAfter } = await countEvent(trx, installKey(caller), INSTALL);
  if (count > INSTALL.holdAt) {
    throw new AppError('blocked', `Too many wrong passwords. Try again in ${retryAfter} seconds.`, {
      status: 429,
      retryAfter,
    });
  }
  if ((await countEvent(trx, addressKey(caller), ADDRESS)).count <= ADDRESS.failures) return 0;
  const waitMs = await bookTurn(trx, `unlock pace ${caller.address}`, PACE);
  if (waitMs === null) throw busy();
  return waitMs;
}

async function refund(trx, caller) {
  await clearCounter(trx, installKey(caller));
  await uncountEvent(trx, addressKey(caller));
}

async function attempt(db, caller, check) {
  const waitMs = await writeTransaction(db, (trx) => charge(trx, caller)).catch(async (error) => {
    // Otherwise whoever asks again soonest would get every turn that comes free.
    if (error.code === 'busy') await sleep(HOLD_BUSY_REPLY_MS);
    throw error;
  });
  if (waitMs > 0) await sleep(waitMs);
  const right = await check();
  if (right) await writeTransaction(db, (trx) => refund(trx, caller));
  return right;
}

/** Gives `(caller, check) => Promise<boolean>`, which runs `check` within the limits for `{installId, address}`. */
export function createGuessLimits(db) {
  // One caller's guesses run in turn, or right ones still being checked would block the next as failures.
  const latest = new Map();
  return function limit(caller, check) {
    const key = installKey(caller);
    const run = () => attempt(db, caller, check);
    const result = (latest.get(key) ?? Promise.resolve()).then(run, run);
    latest.set(key, result);
    return result.finally(() => latest.get(key) === result && latest.delete(key));
  };
}
