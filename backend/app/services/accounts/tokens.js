import { createHash, randomBytes } from 'node:crypto';
import { writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { noteAccessChange } from '../accessChanges.js';
import { ACCOUNT_COLUMNS } from './accounts.js';

const LIFETIME_MS = 365 * 86_400_000;

const hashOf = (token) => createHash('sha256').update(token).digest('base64url');

export function notSignedIn() {
  return new AppError('not_signed_in', 'Sign in first.', { status: 401 });
}

export async function issueToken(db, accountId) {
  const token = randomBytes(32).toString('base64url');
  const now = Date.now();
  await db.deleteFrom('signInTokens').where('accountId', '=', accountId).where('expiresAt', '<=', now).execute();
  await db
    .insertInto('signInTokens')
    .values({ hash: hashOf(token), accountId, expiresAt: now + LIFETIME_MS })
    .execute();
  return token;
}

/** The token's account, with the role that it has now. */
export const accountOfToken = (db, token) =>
  db
    .selectFrom('signInTokens')
    .innerJoin('accounts', 'accounts.id', 'signInTokens.accountId')
    .select(ACCOUNT_COLUMNS)
    .where('hash', '=', hashOf(token))
    .where('expiresAt', '>', Date.now())
    .executeTakeFirstOrThrow(notSignedIn);

export const revokeToken = (db, token) =>
  writeTransaction(db, async (trx) => {
    await trx.deleteFrom('signInTokens').where('hash', '=', hashOf(token)).execute();
    await noteAccessChange(trx, 'signOut', hashOf(token));
  });
