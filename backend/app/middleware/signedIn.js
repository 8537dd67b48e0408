// These run before the body is read, so a stranger cannot make the server parse a large one.
import { AppError } from '../errors.js';
import { accountOfToken } from '../services/accounts/tokens.js';
import { bearerToken } from './caller.js';

export async function requireAccount(request) {
  request.account = await accountOfToken(request.server.db, bearerToken(request));
}

export const requireRole =
  (...roles) =>
  async (request) => {
    await requireAccount(request);
    if (!roles.includes(request.account.role)) {
      throw new AppError('forbidden', `This needs the role of ${roles.join(' or ')}.`, { status: 403 });
    }
  };
