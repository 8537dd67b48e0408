import { createStore, del, get, set } from 'idb-keyval';
import { STORAGE_FORMAT } from '../constants/storage.js';

const store = createStore(`${STORAGE_FORMAT}-search`, 'indexes');

/** `{text, bytes}`, or null unless what is stored was written with this key. */
export async function readIndex(name, key) {
  const stored = await get(name, store);
  return stored?.key === key ? stored : null;
}

export const removeIndex = async (name) => del(name, store);

export const writeIndex = async (name, key, packed) => set(name, { key, ...packed }, store);
