import { emailRequestSchema, roleRequestSchema } from '@congress/core/accounts/schema.js';
import { CODE_MINUTES } from '@congress/core/accounts/signIn.js';
import { passwordRequestSchema } from '@congress/core/publishing/schema.js';
import { parseInput } from '../errors.js';
import { sendJob } from '../middleware/jobReplies.js';
import { grantRole, keepingStaff, listRoles, revokeRole } from '../services/accounts/accounts.js';
import { issueDeskCode } from '../services/accounts/codes.js';
import { listPasswords } from '../services/desk/passwords.js';
import { revokeTokens } from '../services/unlock/passwords.js';

export const showPasswords = async ({ server }) => ({ congresses: await listPasswords(server.db) });

export const setPassword = (request, reply) =>
  sendJob(request, reply, 'changePassword', parseInput(passwordRequestSchema, request.body ?? {}));

export const endUnlocks = async ({ server }) => ({ congressIds: await revokeTokens(server.db) });

export const showAccounts = async ({ server }) => ({ accounts: await listRoles(server.db) });

export async function giveRole({ server, body }) {
  const { email, ...role } = parseInput(roleRequestSchema, body);
  return keepingStaff(server.db, (trx) => grantRole(trx, email, role));
}

export async function takeRole({ server, body }) {
  const { email } = parseInput(emailRequestSchema, body);
  return keepingStaff(server.db, (trx) => revokeRole(trx, email));
}

export async function issueCode({ server, body }) {
  const code = await issueDeskCode(server.db, parseInput(emailRequestSchema, body).email);
  return { code, expiresInSeconds: CODE_MINUTES * 60 };
}
