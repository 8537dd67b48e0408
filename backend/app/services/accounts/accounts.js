import { randomUUID } from 'node:crypto';
import { writeTransaction } from '../../../database/transactions.js';
import { AppError } from '../../errors.js';
import { noteAccessChange } from '../accessChanges.js';
import { withdrawBoothNotices } from '../notices/notices.js';

export const ACCOUNT_COLUMNS = ['id', 'email', 'role', 'booth'];

const ATTENDEE = { role: 'attendee', booth: '' };

/** The account of that email, made if there is none, with `fields` set on it. */
export const ensureAccount = (db, email, fields = {}) =>
  db
    .insertInto('accounts')
    .values({ id: randomUUID(), email, ...ATTENDEE, folderPosition: 0, ...fields })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email, ...fields }))
    .returning(ACCOUNT_COLUMNS)
    .executeTakeFirstOrThrow();

export const grantRole = (db, email, { role, booth = '' }) =>
  writeTransaction(db, async (trx) => {
    const account = await ensureAccount(trx, email, { role, booth });
    await noteAccessChange(trx, 'role', account.id, { role, booth });
    if (role === 'staff') await trx.deleteFrom('setupKeys').execute();
    return account;
  });

/** The staff or exhibitor account of that email. */
export async function findRoleHolder(db, email) {
  const account = await db.selectFrom('accounts').select(ACCOUNT_COLUMNS).where('email', '=', email).executeTakeFirst();
  if (account && account.role !== ATTENDEE.role) return account;
  const texts = {
    en: `${email} is neither staff nor an exhibitor.`,
    ja: `${email} は事務局でも出展者でもありません。`,
  };
  throw new AppError('not_found', texts, { status: 404 });
}

/** The person stays an attendee: taking their role must not take their notes. */
export const revokeRole = (db, email) =>
  writeTransaction(db, async (trx) => {
    await findRoleHolder(trx, email);
    return grantRole(trx, email, ATTENDEE);
  });

export const hasStaff = async (db) =>
  Boolean(await db.selectFrom('accounts').select('id').where('role', '=', 'staff').limit(1).executeTakeFirst());

/** Writes `change(trx)`, unless that would leave nobody who can open the desk. */
export const keepingStaff = (db, change) =>
  writeTransaction(db, async (trx) => {
    const result = await change(trx);
    if (await hasStaff(trx)) return result;
    const texts = {
      en: 'This is the last staff account. Add another first.',
      ja: '最後のスタッフアカウントです。先に別のスタッフを追加してください。',
    };
    throw new AppError('last_staff', texts, { status: 409 });
  });

export const listRoles = (db) =>
  db
    .selectFrom('accounts')
    .select(ACCOUNT_COLUMNS)
    .where('role', '!=', ATTENDEE.role)
    .orderBy('role', 'desc')
    .orderBy('email')
    .execute();

/** Removes the account with its folders and tokens, and withdraws what it posted for a booth. */
export async function removeAccount(trx, id) {
  await withdrawBoothNotices(trx, id);
  await trx.deleteFrom('accounts').where('id', '=', id).execute();
  await trx.deleteFrom('accessChanges').where('kind', '=', 'role').where('subject', '=', id).execute();
}

/** All that stays of it is its random id. */
export const eraseAccount = (db, { id, email }) =>
  writeTransaction(db, async (trx) => {
    await removeAccount(trx, id);
    await trx.deleteFrom('signInCodes').where('email', '=', email).execute();
    await noteAccessChange(trx, 'accountDeleted', id);
  });
