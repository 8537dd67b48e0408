export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;
export const TRIES_PER_CODE = 5;
export const FAILURES_PER_DAY = 20;
export const CODE_REQUESTS_PER_HOUR = 10;

// As browsers check an email field, which admits the `a..b@` and `a.@` of older Japanese mobile addresses.
// It admits no space, quote, comma or angle bracket, so an address can never become a list or another header.
const EMAIL = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]{1,64}@[a-z0-9][a-z0-9-]{0,62}(\.[a-z0-9][a-z0-9-]{0,62})+$/;

/** The address in the one spelling that names its account, or null. A Japanese keyboard types it full-width. */
export function readEmail(text) {
  const email = text.normalize('NFKC').trim().toLowerCase();
  return email.length <= 254 && EMAIL.test(email) ? email : null;
}

/** The digits of a code as it was typed or pasted, or null. */
export function readCode(text) {
  const code = text.normalize('NFKC').replace(/[\s-]/g, '');
  return code.length === CODE_LENGTH && /^\d+$/.test(code) ? code : null;
}
