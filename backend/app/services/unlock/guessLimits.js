// A whole venue shares one address, so an install is blocked, an address only slowed down, and nothing locks everyone.
import { setTimeout as sleep } from 'node:timers/promises';
import { writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { bookTurn, clearCounter, countEvent, readCounter, uncountEvent } from '../counters.js';
import { busy } from './passwordHash.js';

const INSTALL = { holdAt: 5, holdMs: 60_000, windowMs: 60 * 60_000 };
const ADDRESS = { failures: 300, windowMs: 60_000 };
// Turns are given in order of arrival, so a fast guesser cannot take them all. The app waits 15 seconds for a reply.
const PACE = { everyMs: 1000 / 20, maxWaitMs: 5000 };
const HOLD_BUSY_REPLY_MS = 1000;

const installKey = ({ installId, address }) => (installId ? `unlock install ${installId}` : `unlock caller ${address}`);
const addressKey = ({ address }) => `unlock address ${address}`;

/** The wait for this caller's turn. */
async function takeTurn(trx, caller) {
  if ((await readCounter(trx, addressKey(caller))).count < ADDRESS.failures) return 0;
  const waitMs = await bookTurn(trx, `unlock pace ${caller.address}`, PACE);
  if (waitMs === null) throw busy();
  return waitMs;
}

/**
 * Refuses the guess or gives its wait. Unless it is known to be right, it counts as a failure from here on, so that
 * guesses sent together cannot all be checked before the first is counted.
 */
async function admit(trx, caller, guess) {
  const { count, retryAfter } = await readCounter(trx, installKey(caller));
  if (count >= INSTALL.holdAt) {
    const message = `Too many wrong passwords. Try again in ${retryAfter} seconds.`;
    throw new AppError('blocked', message, { status: 429, retryAfter });
  }
  const waitMs = await takeTurn(trx, caller);
  const counted = !guess.isKnownRight();
  if (counted) {
    await countEvent(trx, installKey(caller), INSTALL);
    await countEvent(trx, addressKey(caller), ADDRESS);
  } else if (count > 0) {
    await clearCounter(trx, installKey(caller));
  }
  return { waitMs, counted };
}

async function uncount(trx, caller) {
  await clearCounter(trx, installKey(caller));
  await uncountEvent(trx, addressKey(caller));
}

async function attempt(db, caller, guess) {
  const { waitMs, counted } = await writeTransaction(db, (trx) => admit(trx, caller, guess)).catch(async (error) => {
    // Otherwise whoever asks again soonest would get every turn that comes free.
    if (error.code === 'busy') await sleep(HOLD_BUSY_REPLY_MS);
    throw error;
  });
  if (waitMs > 0) await sleep(waitMs);
  const right = await guess.check();
  if (right && counted) await writeTransaction(db, (trx) => uncount(trx, caller));
  return right;
}

/** Gives `(caller, guess) => Promise<boolean>`, which checks a verifier's guess within the limits for `{installId, address}`. */
export function createGuessLimits(db) {
  // One caller's guesses run in turn, or right ones still being checked would block the next as failures.
  const latest = new Map();
  return function limit(caller, guess) {
    const key = installKey(caller);
    const run = () => attempt(db, caller, guess);
    const result = (latest.get(key) ?? Promise.resolve()).then(run, run);
    latest.set(key, result);
    return result.finally(() => latest.get(key) === result && latest.delete(key));
  };
}
