import { readDocument, removeDocument, replaceDocument } from '../../platform/documents.js';
import { readValue, removeValue, writeValue } from '../../platform/keyValue.js';
import { readSecret, removeSecret, writeSecret } from '../../platform/secrets.js';
import { UNLOCK_FLAG } from './restore.js';

const TOKEN = 'unlock';
const DOCUMENT = 'abstracts';

export const readFlag = () => readValue(UNLOCK_FLAG);
export const storeFlag = (flag) => writeValue(UNLOCK_FLAG, flag);
export const removeFlag = () => removeValue(UNLOCK_FLAG);
export const readToken = () => readSecret(TOKEN);

export async function storeGrant({ token, ...edition }) {
  await writeSecret(TOKEN, token);
  await storeFlag(edition);
}

export const storeAbstracts = (set) => replaceDocument(DOCUMENT, JSON.stringify(set));

/** They were validated when they were downloaded. Null if they are another congress's or cannot be read. */
export async function readStoredAbstracts(congressId) {
  try {
    const set = JSON.parse(await readDocument(DOCUMENT));
    return set.congressId === congressId && Array.isArray(set.abstracts) ? set : null;
  } catch {
    return null;
  }
}

export const eraseUnlock = () => Promise.all([removeFlag(), removeDocument(DOCUMENT), removeSecret(TOKEN)]);
