import { createHmac, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { createLanes } from '../pacing.js';

const COST = 2 ** 14;
// Node has four worker threads, and compression and file reads need the others.
const MAX_RUNNING = 2;
const MAX_WAITING = 400;

const derive = (password, salt, cost) => promisify(scrypt)(password, salt, 32, { N: cost });

/** A Japanese keyboard types full-width letters and spaces. Case is kept. */
export const normalizePassword = (typed) => typed.normalize('NFKC').trim();

export async function hashPassword(password) {
  const salt = randomBytes(16).toString('base64url');
  const key = await derive(normalizePassword(password), salt, COST);
  return ['scrypt', COST, salt, key.toString('base64url')].join('$');
}

/** Checks guesses against a hash. Once one is right, its HMAC under a key held in memory decides the rest at once. */
export function createVerifier() {
  const secret = randomBytes(32);
  const lanes = createLanes(MAX_RUNNING);
  let known;

  function guess(typed, hash) {
    const password = normalizePassword(typed);
    const digest = createHmac('sha256', secret).update(password).digest();
    const recall = () => (known?.hash === hash ? timingSafeEqual(digest, known.digest) : undefined);
    async function compute() {
      const [, cost, salt, key] = hash.split('$');
      const right = timingSafeEqual(await derive(password, salt, Number(cost)), Buffer.from(key, 'base64url'));
      if (right) known = { hash, digest };
      return right;
    }
    return {
      isKnownRight: () => recall() === true,
      check: async () => recall() ?? lanes.run(() => recall() ?? compute()),
    };
  }

  return { guess, isBusy: () => lanes.waiting() >= MAX_WAITING };
}
