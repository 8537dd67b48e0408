import { readDocument, replaceDocument } from './documents.js';

// A browser loads all of localStorage, notes and all, when its first key is read. The few values that the first frame
// needs are therefore copied to IndexedDB. Nothing is lost with the copy, so its failures are ignored.

export const readLaunchCopy = () =>
  readDocument('launch')
    .then(JSON.parse)
    .catch(() => null);

export const writeLaunchCopy = (values) => replaceDocument('launch', JSON.stringify(values)).catch(() => {});
