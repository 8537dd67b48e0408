/**
 * Why something failed, as a user can act on it: 'offline', 'server', 'invalid' or 'storage'. Anything else is a fault
 * of the app's own, which is logged and called 'unexpected'.
 */
export function problemOf(error) {
  if (error?.name === 'ApiError') return error.kind === 'refused' ? 'server' : error.kind;
  if (error?.name === 'StorageError') return 'storage';
  console.error(error);
  return 'unexpected';
}

const TEXTS = {
  offline: 'common.offline',
  server: 'account.problems.server',
  invalid: 'account.problems.server',
  storage: 'common.storageFull',
  unexpected: 'common.unexpected',
};

/** The key of the general text for an error. */
export const problemText = (error) => TEXTS[problemOf(error)];
