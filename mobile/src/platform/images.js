import { Directory, File, Paths } from 'expo-file-system';
import { bundledImages } from '../../assets/program/index.js';
import { STORAGE_FORMAT } from '../constants/storage.js';
import { storageCall } from './StorageError.js';

// The program's images by their URL, whose last part is a hash of the content.

const folder = () => new Directory(Paths.document, `${STORAGE_FORMAT}-images`);
const nameOf = (url) => url.slice(url.lastIndexOf('/') + 1);
const fileOf = (url) => new File(folder(), nameOf(url));

export const hasImage = async (url) => url in bundledImages || fileOf(url).exists;

/** A `source` for Image, or null if the device lacks it. */
export async function storedImageSource(url) {
  if (url in bundledImages) return bundledImages[url];
  const file = fileOf(url);
  return file.exists ? { uri: file.uri } : null;
}

export const storeImage = storageCall(async (url, bytes) => {
  folder().create({ intermediates: true, idempotent: true });
  const draft = new File(folder(), 'draft');
  draft.create({ overwrite: true });
  draft.write(bytes);
  draft.moveSync(fileOf(url), { overwrite: true });
});

export async function keepOnlyImages(urls) {
  const wanted = new Set(urls.map(nameOf));
  for (const file of folder().exists ? folder().list() : []) {
    if (!wanted.has(file.name)) file.delete();
  }
}
