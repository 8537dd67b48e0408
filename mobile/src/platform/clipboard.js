import { getStringAsync } from 'expo-clipboard';

/** Empty if the clipboard holds no text, or if the user does not allow reading it. */
export const readClipboard = () => getStringAsync().catch(() => '');
