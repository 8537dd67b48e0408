// Stores the ledgers that core/calendar/ledger.js describes, one value for each calendar and congress.
import { listKeys, readValue, removeValue, writeValue } from '../../platform/keyValue.js';

const prefixOf = (destination) => `calendar/${destination}/`;
const keyOf = (destination, congressId) => prefixOf(destination) + encodeURIComponent(congressId);

export const readLedger = async (destination, congressId) => (await readValue(keyOf(destination, congressId))) ?? {};

/** Over what is on disk, which another browser tab may have written. */
export const addToLedger = async (destination, congressId, entries) =>
  writeValue(keyOf(destination, congressId), { ...(await readLedger(destination, congressId)), ...entries });

export const eraseLedgers = async (destination) =>
  Promise.all((await listKeys(prefixOf(destination))).map(removeValue));
