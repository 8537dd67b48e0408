import { nanoid } from '@reduxjs/toolkit';
import { readValue, writeValue } from '../platform/keyValue.js';

const INSTALL_ID = 'install-id';

/** Lets the server count this device's passwords and code requests apart from the venue's. Sent with nothing else. */
export async function readInstallId() {
  const known = await readValue(INSTALL_ID);
  if (known) return known;
  const id = nanoid();
  await writeValue(INSTALL_ID, id);
  return id;
}
