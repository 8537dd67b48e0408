// An in-memory API for tests. The contract suite holds it to the real backend's behaviour.
import { createAccounts } from './accounts.js';
import { createProgram } from './program.js';
import { refuse } from './replies.js';
import { createUnlock } from './unlock.js';

// Each part is `(state) => ({routes, controls})`. A route's key is like 'PUT /notices/:id', and its handler turns
// `{params, query, headers, token, body}` into a reply. Controls become methods of the stand-in.
const PARTS = [createProgram, createUnlock, createAccounts];

const copy = (value) => (value === undefined ? undefined : JSON.parse(JSON.stringify(value)));

function readRequest({ method, url, headers: given = {}, body }) {
  const [path, search = ''] = url.replace(/^\w+:\/\/[^/]*/, '').split('?');
  const headers = Object.fromEntries(Object.entries(given).map(([name, value]) => [name.toLowerCase(), value]));
  return {
    method: method.toUpperCase(),
    path,
    query: Object.fromEntries(new URLSearchParams(search)),
    headers,
    token: (headers.authorization ?? '').replace(/^Bearer /, ''),
    body: typeof body === 'string' && body ? JSON.parse(body) : copy(body),
  };
}

function dispatch(routes, request) {
  for (const [pattern, handler] of routes) {
    const values = new RegExp(`^${pattern.replace(/:\w+/g, '([^/]+)')}$`).exec(`${request.method} ${request.path}`);
    if (!values) continue;
    const names = pattern.match(/:\w+/g) ?? [];
    const params = Object.fromEntries(names.map((name, i) => [name.slice(1), decodeURIComponent(values[i + 1])]));
    return handler({ ...request, params });
  }
  return refuse(404, 'not_found');
}

export function createStandIn({ snapshot, abstracts = [], password = 'pocket-program' } = {}) {
  const state = { snapshot, abstracts, password };
  const parts = PARTS.map((create) => create(state));
  const routes = parts.flatMap((part) => Object.entries(part.routes));
  const faults = { delayMs: 0, offline: false, refusals: [] };
  const requests = [];

  /** Gives `{status, headers, body}` with the body as data. Offline, it rejects. */
  async function handle(given) {
    const request = readRequest(given);
    requests.push(request);
    if (faults.delayMs) await new Promise((resolve) => setTimeout(resolve, faults.delayMs));
    if (faults.offline) throw new Error('Network Error');
    const refusal = faults.refusals.find(({ path, times }) => times > 0 && request.path.startsWith(path));
    if (refusal) refusal.times--;
    const reply = copy(refusal ? refusal.reply : await dispatch(routes, request));
    return { ...reply, headers: { 'content-type': 'application/json', ...reply.headers } };
  }

  return {
    ...Object.assign({}, ...parts.map((part) => part.controls)),
    handle,
    requests,
    setDelay: (delayMs) => void (faults.delayMs = delayMs),
    setOffline: (offline = true) => void (faults.offline = offline),
    /** Answers calls under `path` with an error, or with `body` (such as a captive portal's HTML), `times` times. */
    refuse({ path = '/', times = Infinity, status = 500, code = 'server_error', headers, body } = {}) {
      const reply = refuse(status, code, headers);
      faults.refusals.push({ path, times, reply: body === undefined ? reply : { ...reply, body } });
    },
    stopRefusing: () => void (faults.refusals = []),
  };
}
