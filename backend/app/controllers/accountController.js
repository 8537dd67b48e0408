import { codeCheckSchema, codeRequestSchema, firstAccountSchema } from '@congress/core/accounts/schema.js';
import { CODE_MINUTES } from '@congress/core/accounts/signIn.js';
import { parseInput } from '../errors.js';
import { bearerToken, browserLanguage, callerOf } from '../middleware/caller.js';
import { eraseAccount } from '../services/accounts/accounts.js';
import { redeemCode, requestCode } from '../services/accounts/codes.js';
import { makeFirstAccount } from '../services/accounts/firstAccount.js';
import { revokeToken } from '../services/accounts/tokens.js';
import { createMailer } from '../services/mail/mailer.js';
import { signInMail } from '../services/mail/signInMail.js';

/** Made when the server starts, so that a malformed SMTP_URL stops it there. */
export function createCodeSender(app) {
  const mailer = createMailer(app.settings, app.log);
  app.addHook('onClose', async () => mailer.close());
  return async (request) => {
    const { email, language = browserLanguage(request) } = parseInput(codeRequestSchema, request.body);
    const deliver = (code) => mailer.send(signInMail(email, code, language));
    const digits = await requestCode(app.db, email, callerOf(request), deliver);
    return { expiresInSeconds: CODE_MINUTES * 60, digits };
  };
}

const withRole = (session) => ({ ...session, role: session.account.role });

export const signIn = async ({ server, body }) =>
  withRole(await redeemCode(server.db, parseInput(codeCheckSchema, body)));

export const signInFirst = async ({ server, body }) =>
  withRole(await makeFirstAccount(server.db, parseInput(firstAccountSchema, body)));

export async function signOut(request) {
  await revokeToken(request.server.db, bearerToken(request));
  return {};
}

export const showAccount = async (request) => request.account;

export async function deleteAccount(request) {
  await eraseAccount(request.server.db, request.account);
  return {};
}
