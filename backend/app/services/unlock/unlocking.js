import { createHmac, timingSafeEqual } from 'node:crypto';
import { AppError } from '../../errors.js';
import { busy } from '../pacing.js';
import { createGuessLimits } from './guessLimits.js';
import { createVerifier } from './passwordHash.js';

// A token says no more than the printed password did, so everyone gets the same one until it is revoked.
const tokenFor = ({ edition, password }) =>
  `unlock.${createHmac('sha256', password.tokenKey).update(edition.congressId).digest('base64url')}`;

export function createUnlocking(db) {
  const verifier = createVerifier();
  const limit = createGuessLimits(db);

  return {
    /** The unlock token for the right password of a served program. `caller` is `{installId, address}`. */
    async exchangePassword(program, typed, caller) {
      if (verifier.isBusy()) throw busy();
      const right = program.password && (await limit(caller, verifier.guess(typed, program.password.hash)));
      if (!right) throw new AppError('wrong_password', 'Incorrect password', { status: 401 });
      return tokenFor(program);
    },

    requireToken(program, token) {
      const [given, valid] = [Buffer.from(token), program.password && Buffer.from(tokenFor(program))];
      if (given.length !== valid?.length || !timingSafeEqual(given, valid)) {
        throw new AppError('invalid_token', 'Enter the password printed in the pocket program.', { status: 401 });
      }
    },
  };
}
