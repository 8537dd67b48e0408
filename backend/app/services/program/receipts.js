// A publish that is sent again under its request id gets its first result, so a lost reply loses nothing.
import { createHash, randomUUID } from 'node:crypto';
import { generatePassword, readPassword } from '../unlock/passwords.js';
import { waitForServers } from './freshness.js';

// A password that the publish made follows from the id, so the id itself is not kept.
const hashOf = (requestId) => createHash('sha256').update(requestId).digest('base64url');

export const storeReceipt = (trx, requestId, edition, passwordHash = null) =>
  trx
    .insertInto('publishReceipts')
    .values({ requestHash: hashOf(requestId), edition: JSON.stringify(edition), passwordHash })
    .execute();

/** `{edition, password}` or undefined. The password is there if that publish made it and it still holds. */
export async function findReceipt(db, requestId) {
  const query = db.selectFrom('publishReceipts').selectAll().where('requestHash', '=', hashOf(requestId));
  const receipt = await query.executeTakeFirst();
  if (!receipt) return undefined;
  const edition = JSON.parse(receipt.edition);
  const holds = receipt.passwordHash === (await readPassword(db, edition.congressId))?.hash;
  return { edition, password: holds ? generatePassword(requestId) : undefined };
}

/** Gives `{edition, password}` from `publish(requestId)`, which stores its receipt, or else from an earlier receipt. */
export async function publishOnce(db, requestId = randomUUID(), publish) {
  const result = await publish(requestId).catch(async (error) => {
    // A repeat fails, at the latest on its receipt. So can a commit that went through, if the database's reply is lost.
    return (await findReceipt(db, requestId)) ?? Promise.reject(error);
  });
  await waitForServers();
  return result;
}
