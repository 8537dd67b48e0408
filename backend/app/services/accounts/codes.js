import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import {
  CODE_MINUTES,
  CODE_REQUESTS_PER_HOUR,
  FAILURES_PER_HOUR,
  LONG_CODE_LENGTH,
  SHORT_CODE_LENGTH,
  TRIES_PER_CODE,
} from '@congress/core/accounts/signIn.js';
import { MINUTE } from '@congress/core/time/clock.js';
import { writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { clearCounter, countEvent, readCounter, uncountEvent } from '../counters.js';
import { admitPaced, countAtAddress } from '../pacing.js';
import { ensureAccount, findRoleHolder } from './accounts.js';
import { startSession } from './tokens.js';

const HOUR = 60 * MINUTE;
const REQUESTS_PER_INSTALL = 30;
// A stranger's wrong codes lock an email for an hour at most, which allows 480 guesses a day. Past a few, codes are
// therefore longer, so that a whole day of guessing wins about once in 70,000.
const FAILURES_A_DAY_FOR_LONG_CODES = 5;

const hourFailuresKey = (email) => `code-failures-hour:${email}`;
const dayFailuresKey = (email) => `code-failures:${email}`;
const hashOf = (code, salt) => createHmac('sha256', salt).update(code).digest('hex');

const makeCode = (length) => String(randomInt(10 ** length)).padStart(length, '0');

/** An email has one code from each source, so that nobody's request can void the code that staff handed out. */
async function storeCode(trx, email, source, code) {
  const now = Date.now();
  const salt = randomBytes(16).toString('hex');
  const fields = { salt, hash: hashOf(code, salt), tries: 0, expiresAt: now + CODE_MINUTES * MINUTE };
  await trx.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await trx
    .insertInto('signInCodes')
    .values({ email, source, ...fields })
    .onConflict((conflict) => conflict.columns(['email', 'source']).doUpdateSet(fields))
    .execute();
}

/** The refusal for an email that is capped, or undefined. */
async function findCap(trx, email) {
  const { count, retryAfter } = await readCounter(trx, hourFailuresKey(email));
  if (count < FAILURES_PER_HOUR) return undefined;
  const message = 'Too many wrong codes. Ask the organizer for a code, or try again within an hour.';
  return new AppError('too_many_failures', message, { status: 429, retryAfter });
}

async function countRequest(trx, { key, limit }) {
  const { count, retryAfter } = await countEvent(trx, key, { windowMs: HOUR });
  if (count <= limit) return;
  throw new AppError('too_many_requests', 'Too many codes were asked for. Try again later.', {
    status: 429,
    retryAfter,
  });
}

const requestLimits = (email, installId) => [
  { key: `code-requests:${email}`, limit: CODE_REQUESTS_PER_HOUR },
  ...(installId ? [{ key: `code-requests-by:${installId}`, limit: REQUESTS_PER_INSTALL }] : []),
];

/**
 * Makes a code, hands it to `deliver`, and gives its length. `caller` is `{installId, address}`.
 * It never looks at the accounts, so it cannot reveal who has one.
 */
export async function requestCode(db, email, { installId, address }, deliver) {
  const limits = requestLimits(email, installId);
  const addressKey = `code address ${address}`;
  const failures = await admitPaced(db, addressKey, async (trx) => {
    const cap = await findCap(trx, email);
    if (cap) throw cap;
    for (const limit of limits) await countRequest(trx, limit);
    await countAtAddress(trx, addressKey);
    return (await readCounter(trx, dayFailuresKey(email))).count;
  });
  const code = makeCode(failures < FAILURES_A_DAY_FOR_LONG_CODES ? SHORT_CODE_LENGTH : LONG_CODE_LENGTH);
  try {
    await deliver(code);
  } catch (error) {
    // Only a refused address uses up a request. The mail server's troubles are not the user's.
    if (error.code !== 'mail_failed') {
      await writeTransaction(db, (trx) => Promise.all(limits.map(({ key }) => uncountEvent(trx, key))));
    }
    throw error;
  }
  // Only now, so that a failed resend leaves the delivered code valid.
  await writeTransaction(db, (trx) => storeCode(trx, email, 'mail', code));
  return code.length;
}

/** A code for whoever runs the server to pass on in person. It also lifts the email's cap on wrong codes. */
export async function issueStaffCode(db, email) {
  const code = makeCode(SHORT_CODE_LENGTH);
  await writeTransaction(db, async (trx) => {
    await clearCounter(trx, hourFailuresKey(email));
    await storeCode(trx, email, 'staff', code);
  });
  return code;
}

/** A code from the staff desk. It works despite the cap and leaves it in place, so it is no help in guessing a mailed one. */
export async function issueDeskCode(db, email) {
  const code = makeCode(SHORT_CODE_LENGTH);
  await writeTransaction(db, async (trx) => {
    await findRoleHolder(trx, email);
    await storeCode(trx, email, 'desk', code);
  });
  return code;
}

const matches = (code, { salt, hash }) => timingSafeEqual(Buffer.from(hashOf(code, salt)), Buffer.from(hash));

/** Trades a right code for `{token, account}`. */
export async function redeemCode(db, { email, code }) {
  // A wrong code returns rather than throws, so that its count is committed.
  const session = await writeTransaction(db, async (trx) => {
    const cap = await findCap(trx, email);
    const open = await trx
      .updateTable('signInCodes')
      .set((row) => ({ tries: row('tries', '+', 1) }))
      .where('email', '=', email)
      .where('tries', '<', TRIES_PER_CODE)
      .where('expiresAt', '>', Date.now())
      .$if(Boolean(cap), (codes) => codes.where('source', '=', 'desk'))
      .returning(['source', 'salt', 'hash'])
      .execute();
    if (open.length === 0 && cap) throw cap;
    if (open.length === 0) return undefined;
    // Counted before it is checked, so that where a count cannot be stored, a right code fails as a wrong one does.
    await countEvent(trx, hourFailuresKey(email), { windowMs: HOUR });
    await countEvent(trx, dayFailuresKey(email), { windowMs: 24 * HOUR });
    const right = open.filter((row) => matches(code, row));
    if (right.length === 0) return undefined;
    await uncountEvent(trx, hourFailuresKey(email));
    await uncountEvent(trx, dayFailuresKey(email));
    await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
    const deskOnly = right.some(({ source }) => source === 'desk');
    return startSession(trx, await ensureAccount(trx, email), { deskOnly });
  });
  if (!session) throw new AppError('wrong_code', 'The code is wrong, used or expired.', { status: 401 });
  return session;
}
