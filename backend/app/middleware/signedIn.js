// These run before the body is read, so a stranger cannot make the server parse a large one.
import { AppError } from '../errors.js';
import { authorizeAccessChange, authorizeOwner } from '../policies/accountPolicy.js';
import { sessionOfToken } from '../services/accounts/tokens.js';
import { bearerToken } from './caller.js';

export async function requireAccount(request) {
  Object.assign(request, await sessionOfToken(request.server.db, bearerToken(request)));
}

/** For what is the person's own: their folder, and the account itself. */
export async function requireOwner(request) {
  await requireAccount(request);
  authorizeOwner(request.account);
}

/** Comes after `requireRole`. */
export const requireRecentSignIn = async (request) => authorizeAccessChange(request.signedInAt);

export const requireRole =
  (...roles) =>
  async (request) => {
    await requireAccount(request);
    if (!roles.includes(request.account.role)) {
      throw new AppError('forbidden', `This needs the role of ${roles.join(' or ')}.`, { status: 403 });
    }
  };
