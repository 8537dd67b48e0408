import { editionOf } from '../../program/edition.js';
import { replySince } from './patches.js';
import { ok, refuse } from './replies.js';

const MAX_FAILURES = 5;
const BLOCK_MS = 60_000;

const typed = (password) => password.normalize('NFKC').trim();

export function createUnlock(state) {
  const failures = new Map();
  const congressByToken = new Map();
  let issued = 0;

  function unlock({ headers, body }) {
    if (typeof body?.password !== 'string') return refuse(400, 'invalid_request');
    if (!state.snapshot) return refuse(404, 'no_program');
    const install = headers['x-install-id'] ?? '';
    const { count, lastAt } = failures.get(install) ?? { count: 0 };
    const retryAfter = count === MAX_FAILURES ? Math.ceil((lastAt + BLOCK_MS - Date.now()) / 1000) : 0;
    if (retryAfter > 0) return refuse(429, 'blocked', { 'retry-after': String(retryAfter) });
    if (typed(body.password) !== typed(state.password)) {
      failures.set(install, { count: (count % MAX_FAILURES) + 1, lastAt: Date.now() });
      return refuse(401, 'wrong_password');
    }
    failures.delete(install);
    const token = `unlock-${++issued}`;
    congressByToken.set(token, state.snapshot.congress.id);
    const reply = { ...editionOf(state.snapshot), token };
    return ok(headers.prefer === 'return=minimal' ? reply : { ...reply, abstracts: state.abstracts });
  }

  function showAbstracts({ token, query }) {
    if (!state.snapshot || congressByToken.get(token) !== state.snapshot.congress.id) {
      return refuse(401, 'invalid_token');
    }
    return ok(replySince(state, 'abstracts', query.since));
  }

  return {
    routes: { 'POST /unlock': unlock, 'GET /program/abstracts': showAbstracts },
    controls: {
      setPassword: (password) => void (state.password = password),
      revokeTokens: () => congressByToken.clear(),
    },
  };
}
