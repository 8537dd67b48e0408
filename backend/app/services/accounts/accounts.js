import { randomUUID } from 'node:crypto';
import { writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { withdrawBoothNotices } from '../notices/notices.js';

export const ACCOUNT_COLUMNS = ['id', 'email', 'role', 'booth'];

const ATTENDEE = { role: 'attendee', booth: '' };

/** The account of that email, made if there is none, with `fields` set on it. */
export const ensureAccount = (db, email, fields = {}) =>
  db
    .insertInto('accounts')
    .values({ id: randomUUID(), email, ...ATTENDEE, folderPosition: 0, folderCount: 0, ...fields })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email, ...fields }))
    .returning(ACCOUNT_COLUMNS)
    .executeTakeFirstOrThrow();

export const grantRole = (db, email, { role, booth = '' }) => ensureAccount(db, email, { role, booth });

/** The person stays an attendee: taking their role must not take their notes. */
export async function revokeRole(db, email) {
  const account = await db
    .updateTable('accounts')
    .set(ATTENDEE)
    .where('email', '=', email)
    .where('role', '!=', ATTENDEE.role)
    .returning('id')
    .executeTakeFirst();
  if (!account) throw new AppError('not_found', `${email} is neither staff nor an exhibitor.`, { status: 404 });
}

export const listRoles = (db) =>
  db
    .selectFrom('accounts')
    .select(ACCOUNT_COLUMNS)
    .where('role', '!=', ATTENDEE.role)
    .orderBy('role', 'desc')
    .orderBy('email')
    .execute();

/** Erases the account with its folders, tokens and codes, and withdraws what it posted for a booth. */
export const eraseAccount = (db, { id, email }) =>
  writeTransaction(db, async (trx) => {
    await withdrawBoothNotices(trx, id);
    await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
    await trx.deleteFrom('accounts').where('id', '=', id).execute();
  });
