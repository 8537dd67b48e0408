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

export async function issueToken(db, accountId, { deskOnly = false } = {}) {
  const token = randomBytes(32).toString('base64url');
  const now = Date.now();
  await db.deleteFrom('signInTokens').where('accountId', '=', accountId).where('expiresAt', '<=', now).execute();
  await db
    .insertInto('signInTokens')
    .values({ hash: hashOf(token), accountId, issuedAt: now, expiresAt: now + LIFETIME_MS, deskOnly: Number(deskOnly) })
    .execute();
  return token;
}

const marked = (account, deskOnly) => (deskOnly ? { ...account, deskOnly: true } : account);

/** `{token, account}`. A `deskOnly` sign-in has not shown that it is the owner of the account's mailbox. */
export const startSession = async (trx, account, { deskOnly }) => ({
  token: await issueToken(trx, account.id, { deskOnly }),
  account: marked(account, deskOnly),
});

/** `{account, signedInAt}`, with the role that the account has now. */
export async function sessionOfToken(db, token) {
  const { issuedAt, deskOnly, ...account } = await db
    .selectFrom('signInTokens')
    .innerJoin('accounts', 'accounts.id', 'signInTokens.accountId')
    .select([...ACCOUNT_COLUMNS, 'issuedAt', 'deskOnly'])
    .where('hash', '=', hashOf(token))
    .where('expiresAt', '>', Date.now())
    .executeTakeFirstOrThrow(notSignedIn);
  return { account: marked(account, deskOnly), signedInAt: issuedAt };
}

export const revokeToken = (db, token) =>
  writeTransaction(db, async (trx) => {
    await trx.deleteFrom('signInTokens').where('hash', '=', hashOf(token)).execute();
    await noteAccessChange(trx, 'signOut', hashOf(token));
  });
