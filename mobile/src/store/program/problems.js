/** Why a download failed, as a user can act on it: 'offline', 'server', 'invalid' or 'storage'. */
export function problemOf(error) {
  if (error?.name !== 'ApiError') return 'storage';
  return error.kind === 'refused' ? 'server' : error.kind;
}
