import { createStore, del, get, set } from 'idb-keyval';
import { STORAGE_FORMAT } from '../constants/storage.js';
import { storageCall } from './StorageError.js';

// Large texts. IndexedDB replaces each in one transaction.

const store = createStore(STORAGE_FORMAT, 'documents');

/** Null if there is none. */
export const readDocument = storageCall(async (name) => (await get(name, store)) ?? null);

export const replaceDocument = storageCall(async (name, text) => set(name, text, store));

export const removeDocument = storageCall(async (name) => del(name, store));
