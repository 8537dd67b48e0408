// Ways to take a document out of the app.
import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const canShareText = () => true;

export async function shareText(title, message) {
  await Share.share({ title, message });
}

/** One file is kept in the cache, since the other app may read it later. */
export async function saveFile(name, bytes, mimeType) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

export async function printPage(html) {
  // iOS rejects when the user closes its dialog without printing.
  await printAsync({ html }).catch((error) => {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
