import { i18n } from '../../locales/i18n.js';
import { accountProblemText } from '../account/problems.js';

const EXPLAINED = [
  'unconfirmed',
  'changed_meanwhile',
  'needs_confirmation',
  'wrong_key',
  'too_large',
  'unreadable_file',
  'no_draft',
];

/** Whether signing in, and then trying again, would get past an error. */
export const needsSignIn = (error) => ['sign_in_again', 'not_signed_in'].includes(error?.code);

/** What to tell staff about an error. Any other refusal of the desk's calls comes in their language from the server. */
export function describeProblem(error) {
  if (EXPLAINED.includes(error.code)) return i18n.t(`staff.problems.${error.code}`);
  const isWorded = error.kind === 'refused' && [400, 404, 409, 422].includes(error.status);
  return isWorded ? error.message : i18n.t(accountProblemText(error));
}
