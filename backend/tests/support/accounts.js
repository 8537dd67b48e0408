import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';
import { ensureAccount, grantRole, revokeRole } from '../../app/services/accounts/accounts.js';
import { issueToken } from '../../app/services/accounts/tokens.js';
import { codeIn } from './mailServer.js';

export const STAFF = { role: 'staff' };
export const booth = (name) => ({ role: 'exhibitor', booth: name });

export const refusal = (status, code) => ({ status, body: { error: { code } } });

/** A signed-in caller of the stand-in or the backend, without the mail. `role` is STAFF, a booth or nothing. */
export async function tokenFor(api, email, role) {
  if (role) await (api.standIn ? api.standIn.grantRole(email, role) : grantRole(api.db, email, role));
  return api.standIn ? api.standIn.issueToken(email) : issueToken(api.db, (await ensureAccount(api.db, email)).id);
}

export const removeRole = (api, email) => (api.standIn ? api.standIn.revokeRole(email) : revokeRole(api.db, email));

/** Asks for a code, and reads it from the mail that this sent. */
export async function mailedCode(api, email, address = email) {
  const outbox = join(api.dataDir ?? '', 'outbox');
  const list = () => (api.standIn ? [] : readdir(outbox).catch(() => []));
  const before = await list();
  const { status } = await api.call('POST', '/auth/otp/request', { body: { email } });
  if (status !== 200) throw new Error(`The request for a code got ${status}`);
  if (api.standIn) return api.standIn.mailedCode(address);
  const name = (await list()).find((file) => !before.includes(file));
  return codeIn(await simpleParser(await readFile(join(outbox, name))));
}

export const verify = (api, email, code) => api.call('POST', '/auth/otp/verify', { body: { email, code } });

export const wrongCode = (code) => (code === '000000' ? '000001' : '000000');

/** A note with only the fields of the data model, as a client that tracks no changes sends it. */
export const plainNote = (id, text, minute = 0, fields) => ({
  id,
  targetType: 'none',
  text,
  updatedAt: new Date(Date.UTC(2026, 0, 1, 0, minute)).toISOString(),
  deleted: false,
  ...fields,
});
