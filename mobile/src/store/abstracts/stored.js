import { nanoid } from '@reduxjs/toolkit';
import { readDocument, removeDocument, replaceDocument } from '../../platform/documents.js';
import { readValue, removeValue, writeValue } from '../../platform/keyValue.js';
import { readSecret, removeSecret, writeSecret } from '../../platform/secrets.js';
import { UNLOCK_FLAG } from './restore.js';

const TOKEN = 'unlock';
const DOCUMENT = 'abstracts';
const INSTALL_ID = 'install-id';

export const readFlag = () => readValue(UNLOCK_FLAG);
export const removeFlag = () => removeValue(UNLOCK_FLAG);
export const readToken = () => readSecret(TOKEN);

export async function storeGrant({ token, ...edition }) {
  await writeSecret(TOKEN, token);
  await writeValue(UNLOCK_FLAG, edition);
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

/** Lets the server count this device's failures apart from the rest of the venue's. Sent with nothing else. */
export async function readInstallId() {
  const known = await readValue(INSTALL_ID);
  if (known) return known;
  const id = nanoid();
  await writeValue(INSTALL_ID, id);
  return id;
}
