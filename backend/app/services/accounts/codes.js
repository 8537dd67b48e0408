import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_MINUTES,
  CODE_REQUESTS_PER_HOUR,
  FAILURES_PER_DAY,
  TRIES_PER_CODE,
} from '@congress/core/accounts/signIn.js';
import { MINUTE } from '@congress/core/time/clock.js';
import { writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { clearCounter, countEvent, readCounter, uncountEvent } from '../counters.js';
import { ensureAccount } from './accounts.js';
import { issueToken } from './tokens.js';

// Loose, because a whole venue shares one address.
export const CODE_REQUESTS_PER_ADDRESS = { limit: 1000, windowMs: 10 * MINUTE };
const CODE_REQUESTS_PER_EMAIL = { limit: CODE_REQUESTS_PER_HOUR, windowMs: 60 * MINUTE };

const requestsKey = (email) => `code-requests:${email}`;
const failuresKey = (email) => `code-failures:${email}`;
const hashOf = (code, salt) => createHmac('sha256', salt).update(code).digest('hex');

const makeCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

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

async function refuseIfCapped(trx, email) {
  const { count, retryAfter } = await readCounter(trx, failuresKey(email));
  if (count < FAILURES_PER_DAY) return;
  const message = 'Too many wrong codes today. Ask the organizer for a code, or try again tomorrow.';
  throw new AppError('too_many_failures', message, { status: 429, retryAfter });
}

async function countRequest(trx, key, { limit, windowMs }) {
  const { count, retryAfter } = await countEvent(trx, key, { windowMs });
  if (count <= limit) return;
  throw new AppError('too_many_requests', 'Too many codes were asked for. Try again later.', {
    status: 429,
    retryAfter,
  });
}

/** Makes a code and hands it to `deliver`. It never looks at the accounts, so it cannot reveal who has one. */
export async function requestCode(db, { email, address }, deliver) {
  const code = makeCode();
  await writeTransaction(db, async (trx) => {
    await refuseIfCapped(trx, email);
    await countRequest(trx, `code-requests-from:${address}`, CODE_REQUESTS_PER_ADDRESS);
    await countRequest(trx, requestsKey(email), CODE_REQUESTS_PER_EMAIL);
    await storeCode(trx, email, 'mail', code);
  });
  try {
    await deliver(code);
  } catch (error) {
    // An outage of the mail server must not use up the user's requests.
    await uncountEvent(db, requestsKey(email));
    throw error;
  }
}

/** A code for staff to pass on in person. It also lifts the email's daily cap. */
export async function issueStaffCode(db, email) {
  const code = makeCode();
  await writeTransaction(db, async (trx) => {
    await clearCounter(trx, failuresKey(email));
    await storeCode(trx, email, 'staff', code);
  });
  return code;
}

const matches = (code, { salt, hash }) => timingSafeEqual(Buffer.from(hashOf(code, salt)), Buffer.from(hash));

/** Trades a right code for `{token, account}`. */
export async function redeemCode(db, { email, code }) {
  // A wrong code returns rather than throws, so that its count is committed.
  const session = await writeTransaction(db, async (trx) => {
    await refuseIfCapped(trx, email);
    const open = await trx
      .updateTable('signInCodes')
      .set((row) => ({ tries: row('tries', '+', 1) }))
      .where('email', '=', email)
      .where('tries', '<', TRIES_PER_CODE)
      .where('expiresAt', '>', Date.now())
      .returning(['salt', 'hash'])
      .execute();
    if (!open.some((row) => matches(code, row))) {
      if (open.length > 0) await countEvent(trx, failuresKey(email), { windowMs: 24 * 60 * MINUTE });
      return undefined;
    }
    await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
    const account = await ensureAccount(trx, email);
    return { token: await issueToken(trx, account.id), account };
  });
  if (!session) throw new AppError('wrong_code', 'The code is wrong, used or expired.', { status: 401 });
  return session;
}
