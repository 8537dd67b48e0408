import { setStringAsync } from 'expo-clipboard';
import { serverAddress } from './system.js';

/** Resolves to 'shared', or to 'copied' where the link went to the clipboard instead. */
export async function shareLink(title, path) {
  const url = serverAddress() + path;
  if (navigator.share) {
    await navigator.share({ title, url }).catch((error) => {
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  }
  if (!(await setStringAsync(url))) throw new Error('The clipboard refused the link');
  return 'copied';
}
