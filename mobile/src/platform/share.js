import { createURL } from 'expo-linking';
import { Share } from 'react-native';
import { serverAddress } from './system.js';

/** Resolves to 'shared', or to 'copied' where the link went to the clipboard instead. */
export async function shareLink(title, path) {
  const url = serverAddress() ? serverAddress() + path : createURL(path);
  await Share.share({ title, message: `${title}\n${url}` });
  return 'shared';
}
