import { createHmac, timingSafeEqual } from 'node:crypto';
import { AppError } from '../../errors.js';
import { createGuessLimits } from './guessLimits.js';
import { busy, createVerifier } from './passwordHash.js';
import { readPassword } from './passwords.js';

// A token says no more than the printed password did, so everyone gets the same one until it is revoked.
const tokenFor = (congressId, { tokenKey }) =>
  `unlock.${createHmac('sha256', tokenKey).update(congressId).digest('base64url')}`;

export function createUnlocking(db) {
  const verifier = createVerifier();
  const limit = createGuessLimits(db);

  return {
    /** The unlock token for the right password. `caller` is `{installId, address}`. */
    async exchangePassword(congressId, password, caller) {
      if (verifier.isBusy()) throw busy();
      const stored = await readPassword(db, congressId);
      const right = stored && (await limit(caller, verifier.guess(password, stored.hash)));
      if (!right) throw new AppError('wrong_password', 'Incorrect password', { status: 401 });
      return tokenFor(congressId, stored);
    },

    async requireToken(congressId, token) {
      const stored = await readPassword(db, congressId);
      const [given, valid] = [Buffer.from(token), stored && Buffer.from(tokenFor(congressId, stored))];
      if (given.length !== valid?.length || !timingSafeEqual(given, valid)) {
        throw new AppError('invalid_token', 'Enter the password printed in the pocket program.', { status: 401 });
      }
    },
  };
}
