import { CalendarError } from './CalendarError.js';

const TIMEOUT_MS = 15_000;
const BACKOFF_MS = [1000, 2000, 4000];
const RATE_LIMITS = ['rateLimitExceeded', 'userRateLimitExceeded'];
const GONE = [404, 410];

const sleep = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

// Google reads a description as HTML.
const asHtml = (text) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/\n/g, '<br>');

const resourceOf = ({ title, location, notes, start, end, timeZone }) => ({
  summary: title,
  location,
  description: asHtml(notes),
  start: { dateTime: start, timeZone },
  end: { dateTime: end, timeZone },
});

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
    return { status: response.status, reason: reply?.error?.errors?.[0]?.reason };
  } catch (error) {
    throw new CalendarError('unavailable', error);
  } finally {
    clearTimeout(timer);
  }
}

const isBusy = ({ status, reason }) =>
  status === 429 || status >= 500 || (status === 403 && RATE_LIMITS.includes(reason));

/** The user's primary Google calendar. An event's key is its id there, so no device can add it twice. */
export function createGoogleCalendar({ apiUrl, account, wait = sleep }) {
  /** Gives the status if it is a success or one of `expected`. */
  async function call(method, path, body, expected = []) {
    const url = `${apiUrl}/calendars/primary/events${path}`;
    const attempt = async (token) => {
      let reply = await send(url, method, token, body);
      for (const pause of BACKOFF_MS) {
        if (!isBusy(reply)) break;
        await wait(pause * (1 + Math.random() / 2));
        reply = await send(url, method, token, body);
      }
      return reply;
    };

    let reply = await attempt(await account.accessToken());
    if (reply.status === 401) reply = await attempt(await account.renewToken());
    if (reply.status < 300 || expected.includes(reply.status)) return reply.status;
    const needsConsent = reply.status === 401 || reply.reason === 'insufficientPermissions';
    throw new CalendarError(needsConsent ? 'signIn' : 'unavailable');
  }

  const writer = {
    async save({ event, unchanged }) {
      const resource = resourceOf(event);
      // An id stays taken after its event is deleted. Confirming the event brings it back.
      if ((await call('POST', '', { id: event.key, ...resource }, [409])) === 409) {
        await call('PATCH', `/${event.key}`, { status: 'confirmed', ...(!unchanged && resource) });
      }
      return event.key;
    },
    async remove({ event }) {
      await call('DELETE', `/${event.key}`, undefined, GONE);
    },
    async close() {},
  };
  return { isFile: false, open: async () => writer };
}
