export const SHORT_CODE_LENGTH = 6;
/** For an email whose codes someone has been guessing. */
export const LONG_CODE_LENGTH = 8;
export const CODE_MINUTES = 10;
export const TRIES_PER_CODE = 5;
export const FAILURES_PER_HOUR = 20;
export const CODE_REQUESTS_PER_HOUR = 10;
/** How old a sign-in may be for passwords and accounts to be changed with it. */
export const RECENT_MINUTES = 30;
export const MAX_BOOTH_NAME = 80;

// As browsers check an email field, which admits the `a..b@` and `a.@` of older Japanese mobile addresses.
// It admits no space, quote, comma or angle bracket, so an address can never become a list or another header.
const EMAIL = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]{1,64}@[a-z0-9][a-z0-9-]{0,62}(\.[a-z0-9][a-z0-9-]{0,62})+$/;

/** A Japanese keyboard types letters full-width, ー for a hyphen and 。 for a dot. Pasted text can hold unseen marks. */
const asAscii = (text) =>
  text
    .normalize('NFKC')
    .replace(/[ー−‐-―]/g, '-')
    .replace(/。/g, '.')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060]/g, '');

/** The address in the one spelling that names its account, or null. */
export function readEmail(text) {
  const email = asAscii(text).trim().toLowerCase();
  return email.length <= 254 && EMAIL.test(email) ? email : null;
}

/** The digits of a code as it was typed or pasted, or null. */
export function readCode(text) {
  const code = asAscii(text).replace(/[\s-]/g, '');
  return [SHORT_CODE_LENGTH, LONG_CODE_LENGTH].includes(code.length) && /^\d+$/.test(code) ? code : null;
}
