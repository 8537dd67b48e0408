// A loopback server that answers as Google's documentation says its OAuth and Calendar services do.
import { createHash } from 'node:crypto';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';

const EVENTS = '/calendar/v3/calendars/primary/events';
const timeOf = ({ dateTime }) => Date.parse(dateTime);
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
  const exchanges = [];
  let count = 0;

  const liveEvents = () => [...events.values()].filter((event) => event.status === 'confirmed');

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

  /** Two to a page, which Google may do whatever `maxResults` says. */
  function list(query) {
    const during = liveEvents().filter(
      ({ start, end }) =>
        timeOf(end) > Date.parse(query.get('timeMin')) && timeOf(start) < Date.parse(query.get('timeMax')),
    );
    const from = Number(query.get('pageToken'));
    const items = during.slice(from, from + 2).map(({ id, extendedProperties }) => ({ id, extendedProperties }));
    return [200, { items, ...(from + 2 < during.length && { nextPageToken: String(from + 2) }) }];
  }

  function insert(resource) {
    if (!/^[0-9a-v]{5,1024}$/.test(resource.id)) return refusal(400, 'invalid');
    if (!resource.start || !resource.end) return refusal(400, 'required');
    if (events.has(resource.id)) return refusal(409, 'duplicate');
    events.set(resource.id, { status: 'confirmed', ...resource });
    return [200, events.get(resource.id)];
  }

  function answerFor(event, method, resource) {
    if (!event) return refusal(404, 'notFound');
    if (method === 'GET') return [200, event];
    if (method === 'PATCH') return [200, Object.assign(event, resource)];
    if (event.status === 'cancelled') return refusal(410, 'deleted');
    event.status = 'cancelled';
    return [204];
  }

  function answerCalendar(method, url, resource) {
    const { pathname, searchParams } = new URL(url, origin);
    if (pathname === EVENTS) return method === 'GET' ? list(searchParams) : insert(resource);
    if (!pathname.startsWith(`${EVENTS}/`)) return refusal(404, 'notFound');
    return answerFor(events.get(pathname.slice(EVENTS.length + 1)), method, resource);
  }

  function answer({ method, url, headers }, body) {
    if (url === '/token') return grant(new URLSearchParams(body));
    const index = planned.findIndex((plan) => !plan.method || plan.method === method);
    const plan = index < 0 ? {} : planned.splice(index, 1)[0];
    if (plan.reply) return plan.reply;
    if (!accessTokens.has(headers.authorization?.replace('Bearer ', ''))) return refusal(401, 'authError');
    const resource = body ? JSON.parse(body) : undefined;
    const [status, reply] = answerCalendar(method, url, resource);
    exchanges.push(JSON.parse(JSON.stringify({ method, url, resource, status, reply })));
    return plan.isLost ? [] : [status, reply];
  }

  const server = createServer(async (incoming, response) => {
    const [status, reply] = answer(incoming, await text(incoming));
    requests.push(`${incoming.method} ${status ?? 'lost'}`);
    if (!status) response.destroy();
    else response.writeHead(status).end(typeof reply === 'object' ? JSON.stringify(reply) : reply);
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const origin = `http://127.0.0.1:${server.address().port}`;

  return {
    apiUrl: `${origin}/calendar/v3`,
    endpoints: {
      authorizationEndpoint: `${origin}/auth`,
      tokenEndpoint: `${origin}/token`,
    },
    fetch: fetchFrom(origin),
    requests,
    accessTokens,
    refreshTokens,
    /** Every calendar request that was carried out, with its reply. */
    exchanges,
    events,
    liveEvents,
    /** The next calendar request, or the next of that method, is refused. */
    refuse: (status, reason, method) => planned.push({ method, reply: refusal(status, reason) }),
    /** The next request of that method gets a web page, as from a captive portal. */
    intercept: (status, method) => planned.push({ method, reply: [status, '<html>Sign in to the Wi-Fi</html>'] }),
    /** The next request of that method is carried out, and its reply never arrives. */
    loseReply: (method) => planned.push({ method, isLost: true }),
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
