import * as SecureStore from 'expo-secure-store';
import { STORAGE_FORMAT } from '../constants/storage.js';
import { readValue, removeValue, writeValue } from './keyValue.js';
import { storageCall } from './StorageError.js';

// Tokens, as text. On iOS the secure store outlives an uninstall, so a secret counts only while its mark in ordinary
// storage exists.

const markOf = (name) => `secret/${name}`;
// The secure store's keys may hold only letters, digits, ".", "-" and "_".
const keyOf = (name) =>
  `${STORAGE_FORMAT}.${name.replace(/[^A-Za-z0-9-]/g, (c) => `_${c.charCodeAt(0).toString(16)}.`)}`;

/** Null if there is none, or if it came from another phone's backup and cannot be decrypted. */
export async function readSecret(name) {
  if (!(await readValue(markOf(name)))) return null;
  return SecureStore.getItemAsync(keyOf(name)).catch(() => null);
}

export const writeSecret = storageCall(async (name, text) => {
  // By default iOS hides a secret while the phone is locked, and a sync on the way into a pocket would find none.
  await SecureStore.setItemAsync(keyOf(name), text, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK });
  await writeValue(markOf(name), true);
});

export const removeSecret = storageCall(async (name) => {
  await removeValue(markOf(name));
  await SecureStore.deleteItemAsync(keyOf(name));
});
