import { getStringAsync, setStringAsync } from 'expo-clipboard';

/** Empty if the clipboard holds no text, or if the user does not allow reading it. */
export const readClipboard = () => getStringAsync().catch(() => '');

export async function writeClipboard(text) {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
}
