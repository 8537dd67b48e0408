// A loopback server that answers as Google's documentation says its OAuth and Calendar services do.
import { createHash } from 'node:crypto';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';

const EVENTS = '/calendar/v3/calendars/primary/events';
const refusal = (status, reason) => [status, { error: { code: status, errors: [{ reason }] } }];

/** Under Jest, Expo's fetch has no network behind it. This one has, as far as the given server and no further. */
const fetchFrom =
  (origin) =>
  (url, { method, headers, body, signal }) =>
    new Promise((resolve, reject) => {
      if (!url.startsWith(`${origin}/`)) throw new Error(`Not the test server: ${url}`);
      const sent = request(url, { method, headers, agent: false }, async (response) => {
        const reply = await text(response);
        resolve({
          status: response.statusCode,
          headers: { get: (name) => response.headers[name] },
          json: async () => JSON.parse(reply),
        });
      });
      signal?.addEventListener('abort', () => sent.destroy(new Error('Aborted')));
      sent.on('error', reject).end(body);
    });

export async function startGoogleServer() {
  const events = new Map();
  const accessTokens = new Set();
  const refreshTokens = new Set();
  const consents = new Map();
  const planned = [];
  const requests = [];
  let count = 0;

  function issue(tokens) {
    tokens.add(`token-${(count += 1)}`);
    return `token-${count}`;
  }

  function grant(form) {
    const consent = consents.get(form.get('code'));
    const challenge = createHash('sha256')
      .update(form.get('code_verifier') ?? '')
      .digest('base64url');
    if (consent?.get('code_challenge') === challenge && consent.get('redirect_uri') === form.get('redirect_uri')) {
      consents.delete(form.get('code'));
      const tokens = { access_token: issue(accessTokens), refresh_token: issue(refreshTokens) };
      return [200, { ...tokens, scope: consent.get('scope') }];
    }
    if (refreshTokens.has(form.get('refresh_token'))) return [200, { access_token: issue(accessTokens) }];
    return [400, { error: 'invalid_grant' }];
  }

  function changeEvent(method, id, resource) {
    const event = events.get(id);
    if (method === 'POST') {
      if (!/^[0-9a-v]{5,1024}$/.test(resource.id)) return refusal(400, 'invalid');
      if (events.has(resource.id)) return refusal(409, 'duplicate');
      events.set(resource.id, { status: 'confirmed', ...resource });
      return [200, events.get(resource.id)];
    }
    if (!event) return refusal(404, 'notFound');
    if (method === 'PATCH') return [200, Object.assign(event, resource)];
    if (event.status === 'cancelled') return refusal(410, 'deleted');
    event.status = 'cancelled';
    return [204];
  }

  function answer({ method, url, headers }, body) {
    if (url === '/token') return grant(new URLSearchParams(body));
    if (url === '/revoke') {
      const token = new URLSearchParams(body).get('token');
      return [refreshTokens.delete(token) || accessTokens.delete(token) ? 200 : 400, {}];
    }
    if (planned.length > 0) return planned.shift();
    if (!accessTokens.has(headers.authorization?.replace('Bearer ', ''))) return refusal(401, 'authError');
    if (!url.startsWith(EVENTS)) return refusal(404, 'notFound');
    return changeEvent(method, url.slice(EVENTS.length + 1), body && JSON.parse(body));
  }

  const server = createServer(async (incoming, response) => {
    const [status, reply] = answer(incoming, await text(incoming));
    requests.push(`${incoming.method} ${status}`);
    response.writeHead(status).end(typeof reply === 'object' ? JSON.stringify(reply) : reply);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${server.address().port}`;

  return {
    apiUrl: `${origin}/calendar/v3`,
    endpoints: {
      authorizationEndpoint: `${origin}/auth`,
      tokenEndpoint: `${origin}/token`,
      revocationEndpoint: `${origin}/revoke`,
    },
    fetch: fetchFrom(origin),
    requests,
    accessTokens,
    refreshTokens,
    liveEvents: () => [...events.values()].filter((event) => event.status === 'confirmed'),
    /** The next calendar request is refused. */
    refuse: (status, reason) => planned.push(refusal(status, reason)),
    /** The next calendar request gets a web page, as from a captive portal. */
    intercept: (status) => planned.push([status, '<html>Sign in to the Wi-Fi</html>']),
    /** The user agrees on the consent page at this URL. Gives the URL that the browser is sent back to. */
    consent(url) {
      const query = new URL(url).searchParams;
      const back = query.get('redirect_uri');
      if (query.get('response_type') === 'token') {
        return `${back}#state=${query.get('state')}&access_token=${issue(accessTokens)}`;
      }
      consents.set(`code-${(count += 1)}`, query);
      return `${back}?state=${query.get('state')}&code=code-${count}`;
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
