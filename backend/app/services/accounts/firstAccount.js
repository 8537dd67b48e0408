// Until there is a staff account, whoever can read the server's output may make one.
import { createHash, randomBytes } from 'node:crypto';
import { CODE_MINUTES } from '@congress/core/accounts/signIn.js';
import { MINUTE } from '@congress/core/time/clock.js';
import { writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { findRoleHolder, grantRole, hasStaff } from './accounts.js';
import { startSession } from './tokens.js';

const KEY_MINUTES = 7 * 24 * 60;

const hashOf = (...parts) => createHash('sha256').update(JSON.stringify(parts)).digest('base64url');

const keep = (trx, hash, minutes) =>
  trx
    .insertInto('setupKeys')
    .values({ hash, expiresAt: Date.now() + minutes * MINUTE })
    .execute();

const holds = (trx, hash) =>
  trx
    .selectFrom('setupKeys')
    .select('hash')
    .where('hash', '=', hash)
    .where('expiresAt', '>', Date.now())
    .executeTakeFirst();

/** A key for the link, or undefined if there is a staff account. Each server process prints its own. */
export async function issueSetupKey(db) {
  if (await hasStaff(db)) return undefined;
  const key = randomBytes(24).toString('base64url');
  await writeTransaction(db, async (trx) => {
    await trx.deleteFrom('setupKeys').where('expiresAt', '<=', Date.now()).execute();
    await keep(trx, hashOf(key), KEY_MINUTES);
  });
  return key;
}

const wrongKey = () =>
  new AppError('wrong_key', 'This link has been used or has expired. Ask a staff member, or restart the server.', {
    status: 401,
  });

/** Gives `{token, account}`. With no mail there is no other way in, so a request whose reply was lost can be repeated. */
export const makeFirstAccount = (db, { key, email, requestId }) =>
  writeTransaction(db, async (trx) => {
    const repeat = hashOf(key, email, requestId);
    if (!(await holds(trx, repeat))) {
      if (!(await holds(trx, hashOf(key))) || (await hasStaff(trx))) throw wrongKey();
      await grantRole(trx, email, { role: 'staff' });
      if (requestId) await keep(trx, repeat, CODE_MINUTES);
    }
    const account = await findRoleHolder(trx, email);
    return startSession(trx, account, { deskOnly: true });
  });
