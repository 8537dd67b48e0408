import { v4 as randomId } from 'uuid';
import { codeCheckSchema, codeRequestSchema } from '../../accounts/schema.js';
import { CODE_MINUTES, CODE_REQUESTS_PER_HOUR, FAILURES_PER_HOUR, TRIES_PER_CODE } from '../../accounts/signIn.js';
import { ok, refuse } from './replies.js';

/** A handler that gets `input`, the body as `schema` reads it. */
export const taking = (schema, handler) => (request) => {
  const { data, error } = schema.safeParse(request.body);
  return error ? refuse(400, 'invalid_request') : handler({ ...request, input: data });
};

export function createSignIn({ onErase }) {
  const accounts = new Map();
  const tokens = new Map();
  const mailboxes = new Map();
  let codesSent = 0;

  function ensureAccount(email, fields) {
    if (!accounts.has(email)) accounts.set(email, { id: randomId(), email, role: 'attendee', booth: '' });
    return Object.assign(accounts.get(email), fields);
  }

  function issueToken(email) {
    const token = randomId();
    tokens.set(token, ensureAccount(email));
    return token;
  }

  /** A handler that gets `account`, and is reached only with one of `roles` if there are any. */
  const signedIn = (handler, roles) => (request) => {
    const account = tokens.get(request.token);
    if (!account || accounts.get(account.email) !== account) return refuse(401, 'not_signed_in');
    return roles && !roles.includes(account.role) ? refuse(403, 'forbidden') : handler({ ...request, account });
  };

  function requestCode({ input: { email } }) {
    const box = mailboxes.get(email) ?? { requests: 0, failures: 0 };
    if (box.failures >= FAILURES_PER_HOUR) return refuse(429, 'too_many_failures', { 'retry-after': '3600' });
    if (++box.requests > CODE_REQUESTS_PER_HOUR) return refuse(429, 'too_many_requests', { 'retry-after': '3600' });
    const code = String(135790 + ++codesSent);
    mailboxes.set(email, { ...box, code, tries: 0, expiresAt: Date.now() + CODE_MINUTES * 60_000 });
    return ok({ expiresInSeconds: CODE_MINUTES * 60, digits: code.length });
  }

  function checkCode({ input: { email, code } }) {
    const box = mailboxes.get(email);
    if (box?.failures >= FAILURES_PER_HOUR) return refuse(429, 'too_many_failures', { 'retry-after': '3600' });
    const open = box && box.tries++ < TRIES_PER_CODE && box.expiresAt > Date.now();
    if (!open || code !== box.code) {
      if (open) box.failures++;
      return refuse(401, 'wrong_code');
    }
    box.expiresAt = 0;
    const account = ensureAccount(email);
    return ok({ token: issueToken(email), role: account.role, account });
  }

  return {
    signedIn,
    routes: {
      'POST /auth/otp/request': taking(codeRequestSchema, requestCode),
      'POST /auth/otp/verify': taking(codeCheckSchema, checkCode),
      'POST /auth/sign-out': signedIn(({ token }) => {
        tokens.delete(token);
        return ok({});
      }),
      'GET /account': signedIn(({ account }) => ok(account)),
      'DELETE /account': signedIn(({ account }) => {
        onErase(account);
        accounts.delete(account.email);
        return ok({});
      }),
    },
    controls: {
      /** The code in the last mail to that address. */
      mailedCode: (email) => mailboxes.get(email)?.code,
      grantRole: (email, { role, booth = '' }) => void ensureAccount(email, { role, booth }),
      revokeRole: (email) => void ensureAccount(email, { role: 'attendee', booth: '' }),
      /** A token without the mail. */
      issueToken,
      endSessions: () => tokens.clear(),
    },
  };
}
