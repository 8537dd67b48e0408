import { RECENT_MINUTES } from '@congress/core/accounts/signIn.js';
import { MINUTE } from '@congress/core/time/clock.js';
import { AppError } from '../errors.js';

/** A staff member's phone stays signed in for a year, and may be left on a table. */
export function authorizeAccessChange(signedInAt) {
  if (signedInAt && Date.now() - signedInAt < RECENT_MINUTES * MINUTE) return;
  const texts = {
    en: `Passwords and accounts need a sign-in of the last ${RECENT_MINUTES} minutes. Sign in again.`,
    ja: `パスワードとアカウントの変更には、${RECENT_MINUTES}分以内のサインインが必要です。サインインし直してください。`,
  };
  throw new AppError('sign_in_again', texts, { status: 403 });
}

/** Staff can give any email a role and then a code, so such a sign-in must not reach what is that person's own. */
export function authorizeOwner({ deskOnly }) {
  if (!deskOnly) return;
  throw new AppError('desk_only', 'This needs a sign-in with a code that was mailed to the account.', { status: 403 });
}
