import { CalendarError } from './CalendarError.js';

const TIMEOUT_MS = 15_000;
const BACKOFF_MS = [1000, 2000, 4000];
const RATE_LIMITS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const sleep = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

async function send(url, method, token, body) {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method,
      headers: { Authorization: `Bearer ${token}`, ...(body && { 'Content-Type': 'application/json' }) },
      body: body && JSON.stringify(body),
      signal: timeout.signal,
    });
    // Every reply of Google's but that to a deletion is JSON. Any other comes from something in between.
    const reply = response.status === 204 ? {} : await response.json().catch(() => null);
    if (!reply && response.status < 500) throw new Error(`A reply of status ${response.status} was not JSON`);
    return { status: response.status, reason: reply?.error?.errors?.[0]?.reason, body: reply };
  } catch (error) {
    throw new CalendarError('unavailable', error);
  } finally {
    clearTimeout(timer);
  }
}

const isLimited = ({ status, reason }) => status === 429 || (status === 403 && RATE_LIMITS.includes(reason));

/**
 * Gives `call(method, path, {body, expected})` on the events of the user's primary calendar. It resolves to
 * `{ok, body}` for a success, or a status that is `expected`.
 */
export function createGoogleApi({ apiUrl, account, wait = sleep }) {
  let serverErrors = 0;

  return async function call(method, path, { body, expected = [] } = {}) {
    const url = `${apiUrl}/calendars/primary/events${path}`;
    const attempt = async (token) => {
      let reply = await send(url, method, token, body);
      for (const pause of BACKOFF_MS) {
        if (!isLimited(reply) && reply.status < 500) break;
        await wait(pause * (1 + Math.random() / 2));
        reply = await send(url, method, token, body);
      }
      return reply;
    };

    let reply = await attempt(await account.accessToken());
    if (reply.status === 401) reply = await attempt(await account.renewToken());
    if (reply.status === 401 || reply.reason === 'insufficientPermissions') throw new CalendarError('signIn');
    // One event may fail on Google's side. Two calls in a row mean that the service is down.
    serverErrors = reply.status >= 500 ? serverErrors + 1 : 0;
    if (isLimited(reply) || serverErrors > 1) throw new CalendarError('unavailable');
    const ok = reply.status < 300;
    if (ok || expected.includes(reply.status)) return { ok, body: reply.body };
    throw new Error(`Google refused ${method} with ${reply.status} ${reply.reason}`);
  };
}
