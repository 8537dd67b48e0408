import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_FORMAT } from '../constants/storage.js';
import { storageCall } from './StorageError.js';

// Small JSON values. A write that fails rejects, and its caller tells the user.

const PREFIX = `${STORAGE_FORMAT}/`;

function parse(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Null if there is none. */
export const readValue = storageCall(async (key) => parse(await AsyncStorage.getItem(PREFIX + key)));

export const writeValue = storageCall((key, value) => AsyncStorage.setItem(PREFIX + key, JSON.stringify(value)));

export const removeValue = storageCall((key) => AsyncStorage.removeItem(PREFIX + key));

export const listKeys = storageCall(async (prefix) => {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(PREFIX + prefix)).map((key) => key.slice(PREFIX.length));
});

/** `[key, value]` for each key that starts with `prefix`. */
export const readValues = storageCall(async (prefix) => {
  const keys = await listKeys(prefix);
  const pairs = keys.length ? await AsyncStorage.multiGet(keys.map((key) => PREFIX + key)) : [];
  return pairs.map(([key, text]) => [key.slice(PREFIX.length), parse(text)]).filter(([, value]) => value !== null);
});

/** Calls `listener(key, value)` when another browser tab writes or removes a value. Returns a function that stops it. */
export function watchValues(listener) {
  const onStorage = ({ key, newValue }) => {
    if (key?.startsWith(PREFIX)) listener(key.slice(PREFIX.length), parse(newValue));
  };
  globalThis.addEventListener?.('storage', onStorage);
  return () => globalThis.removeEventListener?.('storage', onStorage);
}
