import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { storageCall } from './StorageError.js';

/** The files that the user picks, each with a `name` and a `size`. None if they cancel. */
export async function pickFiles() {
  const { assets } = await getDocumentAsync({ multiple: true });
  return (assets ?? []).map(({ name, size = 0, uri }) => ({ name, size, uri }));
}

/** Picked files as a request's body. */
export function uploadForm(files) {
  const form = new FormData();
  for (const { name, uri } of files) form.append('file', { name, uri, type: 'application/octet-stream' });
  return form;
}

/** Hands text or bytes to the share sheet, which can save them or open them in another app. */
export const saveFile = storageCall(async ({ name, type, content }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: type });
});

/** Only a browser has a page to drop files on. */
export const watchDrops = () => () => {};

/** Only a browser prints. */
export const printPage = null;
