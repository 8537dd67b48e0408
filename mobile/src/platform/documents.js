import { Directory, File, Paths } from 'expo-file-system';
import { STORAGE_FORMAT } from '../constants/storage.js';
import { storageCall } from './StorageError.js';

// Large texts, each replaced in one step. A document is a folder of numbered files, and the highest number counts.
// A new file gets its number only after it has been written and read back, so a kill at any point leaves a whole one.

const folderOf = (name) => new Directory(Paths.document, STORAGE_FORMAT, name);

const generationOf = (file) => (/^\d+$/.test(file.name) ? Number(file.name) : 0);

const filesOf = (folder) => (folder.exists ? folder.list().sort((a, b) => generationOf(b) - generationOf(a)) : []);

/** Null if there is none. */
export const readDocument = storageCall(async (name) => {
  const [newest] = filesOf(folderOf(name));
  return newest && generationOf(newest) ? newest.text() : null;
});

export const replaceDocument = storageCall(async (name, text) => {
  const folder = folderOf(name);
  folder.create({ intermediates: true, idempotent: true });
  const earlier = filesOf(folder).filter(generationOf);
  const draft = new File(folder, 'draft');
  try {
    draft.create({ overwrite: true });
    draft.write(text);
    if (draft.textSync() !== text) throw new Error(`"${name}" was not written whole`);
  } catch (error) {
    if (draft.exists) draft.delete();
    throw error;
  }
  draft.rename(String(earlier.length ? generationOf(earlier[0]) + 1 : 1));
  for (const file of earlier) file.delete();
});

export const removeDocument = storageCall(async (name) => {
  const folder = folderOf(name);
  if (folder.exists) folder.delete();
});
