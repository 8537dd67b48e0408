// What a restore does not take back: whatever has been ended since the backup stays ended.
import { adoptAccessChanges, readAccessChanges } from '../accessChanges.js';
import { removeAccount } from '../accounts/accounts.js';
import { withdrawNotice } from '../notices/notices.js';
import { readEdition } from '../program/editions.js';

// A change that the backup lacks, though it published later, was made on another server: as when next year's program is
// prepared elsewhere under the same id. Last year's password and tokens must not open it.
const updatePassword = (column) => async (trx, congressId, value, madeAt) => {
  if (madeAt < Date.parse((await readEdition(trx))?.publishedAt)) return;
  await trx.updateTable('passwords').set(column, value).where('congressId', '=', congressId).execute();
};

const REPEAT = {
  password: updatePassword('hash'),
  tokenKey: updatePassword('tokenKey'),
  signOut: (trx, hash) => trx.deleteFrom('signInTokens').where('hash', '=', hash).execute(),
  // A role is taken or lowered again, but none is given.
  role: (trx, id, fields) =>
    fields.role !== 'staff' &&
    trx.updateTable('accounts').set(fields).where('id', '=', id).where('role', '!=', 'attendee').execute(),
  accountDeleted: removeAccount,
};

async function withdrawnIds(trx) {
  const rows = await trx.selectFrom('notices').select(['id', 'notice']).execute();
  return rows.filter(({ notice }) => JSON.parse(notice).status === 'withdrawn').map(({ id }) => id);
}

/** Call it before the tables are replaced. */
export const readEndings = async (trx) => ({
  changes: await readAccessChanges(trx),
  withdrawn: await withdrawnIds(trx),
});

/** Call it afterwards. */
export async function repeatEndings(trx, { changes, withdrawn }) {
  for (const { kind, subject, value, madeAt } of await adoptAccessChanges(trx, changes))
    await REPEAT[kind](trx, subject, value, madeAt);
  const restored = new Set((await trx.selectFrom('notices').select('id').execute()).map(({ id }) => id));
  for (const id of withdrawn) if (restored.has(id)) await withdrawNotice(trx, { role: 'staff' }, id);
  // The backup's codes and links may have been used since.
  await trx.deleteFrom('setupKeys').execute();
  await trx.deleteFrom('signInCodes').execute();
}
