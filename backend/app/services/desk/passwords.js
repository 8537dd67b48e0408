import { randomUUID } from 'node:crypto';
import { isSample } from '@congress/core/program/edition.js';
import { AppError } from '../../errors.js';
import { propose, renewsPassword } from '../program/preview.js';
import { findReceipt, storeReceipt } from '../program/receipts.js';
import { normalizePassword } from '../unlock/passwordHash.js';
import { findPasswordOwner, generatePassword, listCongresses, readPassword, setPassword } from '../unlock/passwords.js';

export async function listPasswords(db) {
  const describe = async (congress) => ({
    ...congress,
    isSample: isSample(congress),
    hasPassword: Boolean(await readPassword(db, congress.congressId)),
  });
  return Promise.all((await listCongresses(db)).map(describe));
}

const setSince = () =>
  new AppError(
    'changed_meanwhile',
    { en: 'Someone has set another password since.', ja: 'その後、ほかの人が別のパスワードを設定しました。' },
    { status: 409 },
  );

/** Sets the typed password, or else one that follows from `requestId`. A repeat never undoes a later change. */
export async function changePassword(db, { congressId: named, password: typed, requestId = randomUUID() }) {
  const owner = await findPasswordOwner(db, named);
  const password = typed === undefined ? generatePassword(requestId) : normalizePassword(typed);
  const keepReceipt = (trx, hash) => storeReceipt(trx, requestId, owner, hash);
  await setPassword(db, owner.congressId, password, keepReceipt).catch(async (error) => {
    const receipt = await findReceipt(db, requestId);
    if (!receipt?.password) throw receipt ? setSince() : error;
  });
  const { preview } = await propose(db);
  return { ...owner, password, replacedOnPublish: preview.congressId === owner.congressId && renewsPassword(preview) };
}
