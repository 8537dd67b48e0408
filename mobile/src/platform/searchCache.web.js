import { createStore, del, get, set } from 'idb-keyval';
import { STORAGE_FORMAT } from '../constants/storage.js';

const store = createStore(`${STORAGE_FORMAT}-search`, 'indexes');

/** `{text, bytes}`, or null unless what is stored was written with a key that `fits`. */
export async function readIndex(name, fits) {
  const stored = await get(name, store);
  return stored && fits(stored.key) ? stored : null;
}

export const removeIndex = async (name) => del(name, store);

export const writeIndex = async (name, key, packed) => set(name, { key, ...packed }, store);
