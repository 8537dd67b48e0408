const EXPLAINED = [
  'wrong_code',
  'too_many_failures',
  'too_many_requests',
  'mail_failed',
  'not_signed_in',
  'forbidden',
  'withdrawn',
  'needs_confirmation',
  'changed_meanwhile',
];

/** The key of the text that tells the user about an error. One that is not the API's came from storage. */
export function problemOf(error) {
  if (error.name !== 'ApiError') return 'common.storageFull';
  if (error.kind === 'offline') return 'common.offline';
  return `account.problems.${EXPLAINED.includes(error.code) ? error.code : 'server'}`;
}
