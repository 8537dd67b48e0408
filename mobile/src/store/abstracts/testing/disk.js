// A device's storage, as the store sees it, that can fill up or die between any two writes.
import { StorageError } from '../../../platform/StorageError.js';

const never = () => new Promise(() => {});

export const disk = {
  reset() {
    Object.assign(disk, { entries: new Map(), writesLeft: Infinity, killed: false, full: null, gate: null });
  },
  /** Everything on it, as one text. */
  dump: () => JSON.stringify([...disk.entries]),
  watchers: new Set(),
};

const read = async (key) => (disk.killed ? never() : JSON.parse(disk.entries.get(key) ?? 'null'));

/** Without a value it removes. `disk.full` is a pattern of keys, and `disk.gate` a promise that holds documents up. */
async function write(key, value) {
  if (key.startsWith('document/') && value !== undefined) await disk.gate;
  if (disk.writesLeft-- <= 0) disk.killed = true;
  if (disk.killed) await never();
  if (value === undefined) disk.entries.delete(key);
  else if (disk.full?.test(key)) throw new StorageError('No space left on device');
  else disk.entries.set(key, JSON.stringify(value));
}

export const documents = {
  readDocument: (name) => read(`document/${name}`),
  replaceDocument: (name, text) => write(`document/${name}`, text),
  removeDocument: (name) => write(`document/${name}`),
};

export const secrets = {
  readSecret: (name) => read(`secret/${name}`),
  writeSecret: (name, text) => write(`secret/${name}`, text),
  removeSecret: (name) => write(`secret/${name}`),
};

export const keyValue = {
  readValue: (key) => read(`value/${key}`),
  writeValue: (key, value) => write(`value/${key}`, value),
  removeValue: (key) => write(`value/${key}`),
  readValues: async () => [],
  watchValues(listener) {
    disk.watchers.add(listener);
    return () => disk.watchers.delete(listener);
  },
};

export const bundle = {
  snapshot: null,
  get bundledEdition() {
    const { congress, version, publishedAt } = bundle.snapshot ?? {};
    return congress ? { congressId: congress.id, version, publishedAt } : null;
  },
  loadBundledSnapshot: () => bundle.snapshot,
};
