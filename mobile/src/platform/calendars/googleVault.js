import { readSecret, removeSecret, writeSecret } from '../secrets.js';

/** Google's tokens on this device. */
export const googleVault = {
  read: async () => JSON.parse(await readSecret('google')),
  write: (tokens) => writeSecret('google', JSON.stringify(tokens)),
  erase: () => removeSecret('google'),
};
