// A whole venue shares one address, so an install is blocked, an address only slowed down, and nothing locks everyone.
import { openMemoryDatabase } from '../../../database/connection.js';
import { DatabaseOutage } from '../../../database/outage.js';
import { writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { clearCounter, countEvent, readCounter, sweepCounters, uncountEvent } from '../counters.js';
import { admitPaced, countAtAddress } from '../pacing.js';

const INSTALL = { holdAt: 5, holdMs: 60_000, windowMs: 60 * 60_000 };
const IN_MEMORY_FOR_MS = 60_000;

const installKey = ({ installId, address }) => (installId ? `unlock install ${installId}` : `unlock caller ${address}`);
const addressKey = ({ address }) => `unlock address ${address}`;

/**
 * Refuses the guess, or says whether it was counted. Unless it is known to be right, it is a failure from here on, so
 * that guesses sent together cannot all be checked before the first is counted.
 */
async function admit(trx, caller, guess) {
  const { count, retryAfter } = await readCounter(trx, installKey(caller));
  if (count >= INSTALL.holdAt) {
    const message = `Too many wrong passwords. Try again in ${retryAfter} seconds.`;
    throw new AppError('blocked', message, { status: 429, retryAfter });
  }
  const counted = !guess.isKnownRight();
  if (counted) {
    await countEvent(trx, installKey(caller), INSTALL);
    await countAtAddress(trx, addressKey(caller));
  } else if (count > 0) {
    await clearCounter(trx, installKey(caller));
  }
  return counted;
}

async function uncount(trx, caller) {
  await clearCounter(trx, installKey(caller));
  await uncountEvent(trx, addressKey(caller));
}

async function attempt(db, caller, guess) {
  const counted = await admitPaced(db, addressKey(caller), (trx) => admit(trx, caller, guess));
  const right = await guess.check();
  if (right && counted) await writeTransaction(db, (trx) => uncount(trx, caller));
  return right;
}

/**
 * Gives `run(work)`, where `work` gets the database, or for a minute after an outage one in memory. Right guesses go
 * there too: they write nothing, so they would pass on a full disk however many wrong ones came before.
 */
function withSpareInMemory(db) {
  let spare;
  let spareUntil = 0;
  return async (work) => {
    if (performance.now() >= spareUntil) {
      try {
        return await work(db);
      } catch (error) {
        if (!(error instanceof DatabaseOutage)) throw error;
        spareUntil = performance.now() + IN_MEMORY_FOR_MS;
        await sweepCounters(await (spare ??= openMemoryDatabase()));
      }
    }
    return work(await (spare ??= openMemoryDatabase()));
  };
}

/** Gives `(caller, guess) => Promise<boolean>`, which checks a verifier's guess within the limits for `{installId, address}`. */
export function createGuessLimits(db) {
  const withCounters = withSpareInMemory(db);
  // One caller's guesses run in turn, or right ones still being checked would block the next as failures.
  const latest = new Map();
  return function limit(caller, guess) {
    const key = installKey(caller);
    const run = () => withCounters((store) => attempt(store, caller, guess));
    const result = (latest.get(key) ?? Promise.resolve()).then(run, run);
    latest.set(key, result);
    return result.finally(() => latest.get(key) === result && latest.delete(key));
  };
}
