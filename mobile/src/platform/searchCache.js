import { Directory, File, Paths } from 'expo-file-system';
import { STORAGE_FORMAT } from '../constants/storage.js';

// Packed search indexes. They can be rebuilt, so they live where the system neither backs up nor promises to keep.

const folderOf = (name) => new Directory(Paths.cache, STORAGE_FORMAT, 'search', name);
const filesOf = (name) => ['key', 'text', 'bytes'].map((part) => new File(folderOf(name), part));

/** `{text, bytes}`, or null unless what is stored was written with a key that `fits`. */
export async function readIndex(name, fits) {
  const [keyFile, textFile, bytesFile] = filesOf(name);
  if (!keyFile.exists || !fits(await keyFile.text())) return null;
  const [text, bytes] = await Promise.all([textFile.text(), bytesFile.bytes()]);
  return { text, bytes };
}

export async function removeIndex(name) {
  const folder = folderOf(name);
  if (folder.exists) folder.delete();
}

export async function writeIndex(name, key, { text, bytes }) {
  const folder = folderOf(name);
  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });
  const [keyFile, textFile, bytesFile] = filesOf(name);
  // The key goes last, so that a write cut short leaves nothing that would be read.
  for (const [file, content] of [
    [textFile, text],
    [bytesFile, bytes],
    [keyFile, key],
  ]) {
    file.create();
    file.write(content);
  }
}
