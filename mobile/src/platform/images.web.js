import { createStore, delMany, get, keys, set } from 'idb-keyval';
import { STORAGE_FORMAT } from '../constants/storage.js';
import { storageCall } from './StorageError.js';

// The program's images by their URL, whose last part is a hash of the content.

const store = createStore(`${STORAGE_FORMAT}-images`, 'images');
const sources = new Map();

export const hasImage = async (url) => (await keys(store)).includes(url);

/** A `source` for Image, or null if the device lacks it. */
export async function storedImageSource(url) {
  if (!sources.has(url)) {
    const bytes = await get(url, store);
    if (!bytes) return null;
    sources.set(url, { uri: URL.createObjectURL(new Blob([bytes])) });
  }
  return sources.get(url);
}

export const storeImage = storageCall((url, bytes) => set(url, bytes, store));

export async function keepOnlyImages(urls) {
  const unwanted = (await keys(store)).filter((url) => !urls.includes(url));
  await delMany(unwanted, store);
}
