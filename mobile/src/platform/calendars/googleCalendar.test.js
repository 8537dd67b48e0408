import { checkExchange } from '@congress/core/testing/googleContract.js';
import { startGoogleServer } from '@congress/core/testing/googleServer.js';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createGoogleAccount } from './googleAccount.js';
import { createGoogleApi } from './googleApi.js';
import { createGoogleCalendar } from './googleCalendar.js';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => require('./testing/crypto.js'));

const SCOPE = 'https://www.googleapis.com/auth/calendar.events.owned';

const event = {
  key: '0123456789abcdef0123456789abcdef',
  title: 'シンポジウム <1>',
  location: '第1会場',
  notes: 'O-1 p<0.05 & <b>\n学術集会',
  start: '2027-07-17T09:00:00+09:00',
  end: '2027-07-17T10:00:00+09:00',
  timeZone: 'Asia/Tokyo',
};
const moved = { ...event, start: '2027-07-17T09:30:00+09:00' };

let google;
let stored;
let pauses;

beforeEach(async () => {
  google = await startGoogleServer();
  jest.spyOn(globalThis, 'fetch').mockImplementation(google.fetch);
  openAuthSessionAsync.mockImplementation(async (url) => ({ type: 'success', url: google.consent(url) }));
  stored = null;
  pauses = [];
});
afterEach(() => google.close());

const createAccount = (options) =>
  createGoogleAccount({
    clientId: 'test-client',
    redirectUri: 'org.example.congress:/oauthredirect',
    endpoints: google.endpoints,
    vault: { read: async () => stored, write: async (tokens) => (stored = tokens) },
    ...options,
  });

async function connectedWriter(options) {
  const account = createAccount(options);
  expect(await account.connect()).toBe(true);
  google.requests.length = 0;
  const wait = async (pause) => pauses.push(pause);
  const calendar = createGoogleCalendar(createGoogleApi({ apiUrl: google.apiUrl, account, wait }));
  // Each step is a run of its own.
  const run = (action) => async (step) =>
    (await calendar.open({ days: ['2027-07-17'] }))[action]({ mayAdd: true, ...step });
  return { save: run('save'), remove: run('remove') };
}

test('after consent to the narrowest scope, an event is written with its description escaped', async () => {
  await (await connectedWriter()).save({ event });
  const [consentUrl] = openAuthSessionAsync.mock.lastCall;
  expect(new URL(consentUrl).searchParams.get('scope')).toBe(SCOPE);
  expect(google.liveEvents()).toMatchObject([
    {
      id: event.key,
      summary: 'シンポジウム <1>',
      location: '第1会場',
      description: 'O-1 p&lt;0.05 &amp; &lt;b&gt;<br>学術集会',
      start: { dateTime: event.start, timeZone: 'Asia/Tokyo' },
      end: { dateTime: event.end, timeZone: 'Asia/Tokyo' },
    },
  ]);
});

test('409: a deleted event is brought back, or if Google refuses that, made under the next id', async () => {
  const writer = await connectedWriter();
  await writer.save({ event });
  await writer.remove({ event });
  await writer.save({ event: moved });
  expect(google.liveEvents()).toMatchObject([{ id: event.key, start: { dateTime: moved.start } }]);

  await writer.remove({ event });
  google.refuse(403, 'forbidden', 'PATCH');
  await writer.save({ event });
  await writer.save({ event: moved });
  expect(google.liveEvents()).toMatchObject([{ id: `${event.key}1`, start: { dateTime: moved.start } }]);
  await writer.remove({ event });
  expect(google.liveEvents()).toEqual([]);
});

test('a live event that Google refuses to change is not made twice', async () => {
  const writer = await connectedWriter();
  await writer.save({ event });
  google.refuse(403, 'forbidden', 'PATCH');
  await expect(writer.save({ event: moved })).rejects.toThrow('403 forbidden');
  expect(google.liveEvents()).toHaveLength(1);
});

test('an event that the user moved off the days is still found by the id remembered', async () => {
  const writer = await connectedWriter();
  const { eventId } = await writer.save({ event });
  const later = { dateTime: '2027-09-01T09:00:00+09:00' };
  Object.assign(google.liveEvents()[0], { start: later, end: later });
  expect(await writer.save({ event, eventId })).toEqual({ eventId });
  await writer.remove({ event, eventId });
  expect(google.liveEvents()).toEqual([]);
});

test('an old un-starring leaves an event that another device has saved since', async () => {
  const writer = await connectedWriter();
  await writer.save({ event });
  await writer.remove({ event, unstarredAt: '2020-01-01T00:00:00.000Z' });
  expect(google.liveEvents()).toHaveLength(1);
});

test.each([404, 410])('%s: removing what has just gone is done', async (status) => {
  const writer = await connectedWriter();
  await writer.save({ event });
  google.refuse(status, 'deleted', 'DELETE');
  expect(await writer.remove({ event })).toEqual({ outcome: 'removed' });
});

test('a browser gets an access token alone, and needs consent again when it runs out', async () => {
  const writer = await connectedWriter({ tokenOnly: true, redirectUri: 'http://127.0.0.1/oauthredirect' });
  await writer.save({ event });
  google.accessTokens.clear();
  await expect(writer.save({ event })).rejects.toMatchObject({ reason: 'signIn' });
  expect(google.requests).toEqual(['GET 200', 'POST 200', 'GET 401']);
});

test('a token that is renewed while the user disconnects is not stored', async () => {
  const account = createAccount();
  await account.connect();
  const renewal = account.renewToken();
  stored = null;
  await expect(renewal).rejects.toMatchObject({ reason: 'signIn' });
  expect([google.accessTokens.size, stored]).toEqual([2, null]);
});

test('429, 403 for a rate limit and 500 are tried again after growing pauses', async () => {
  const writer = await connectedWriter();
  google.refuse(429, 'rateLimitExceeded', 'POST');
  google.refuse(403, 'userRateLimitExceeded', 'POST');
  google.refuse(500, 'backendError', 'POST');
  await writer.save({ event });
  expect(google.requests).toEqual(['GET 200', 'POST 429', 'POST 403', 'POST 500', 'POST 200']);
  expect(pauses[0] < pauses[1] && pauses[1] < pauses[2]).toBe(true);

  for (let count = 0; count < 4; count += 1) google.refuse(429, 'rateLimitExceeded');
  await expect(writer.save({ event })).rejects.toMatchObject({ reason: 'unavailable' });
});

test('403 for a permission that the user took back asks for consent at once', async () => {
  const writer = await connectedWriter();
  google.refuse(403, 'insufficientPermissions');
  await expect(writer.save({ event })).rejects.toMatchObject({ reason: 'signIn' });
  expect(google.requests).toEqual(['GET 403']);
});

test("a captive portal's page is neither a saved event nor a removed one", async () => {
  const writer = await connectedWriter();
  google.intercept(200, 'POST');
  await expect(writer.save({ event })).rejects.toMatchObject({ reason: 'unavailable' });
  await writer.save({ event });
  google.intercept(404, 'DELETE');
  await expect(writer.remove({ event })).rejects.toMatchObject({ reason: 'unavailable' });
});

test("the app's calls and the stand-in's replies agree with Google's own client", async () => {
  const writer = await connectedWriter();
  for (const digit of '123') await writer.save({ event: { ...event, key: digit.repeat(32) } });
  await writer.save({ event });
  await writer.save({ event: moved });
  await writer.remove({ event });
  await writer.save({ event });

  const checked = google.exchanges.map((exchange) => checkExchange(exchange, SCOPE));
  expect(checked.flatMap(({ faults }) => faults)).toEqual([]);
  expect([...new Set(checked.map(({ name }) => name))].sort()).toEqual(['delete', 'get', 'insert', 'list', 'patch']);

  const wrong = {
    method: 'POST',
    url: '/calendar/v3/calendars/primary/events?q=1',
    resource: { title: '', start: { dateTime: '09:00' }, end: { dateTime: 9 } },
  };
  expect(checkExchange(wrong, 'https://www.googleapis.com/auth/calendar.readonly').faults).toEqual([
    'not in scope',
    'no parameter q',
    'request.title is unknown',
    'request.start.dateTime is no date-time',
    'request.end.dateTime is no string',
  ]);
});

test('closing or declining the consent page connects nothing, and a reply to another request is refused', async () => {
  const account = createAccount();
  const replyWith = (edit) =>
    openAuthSessionAsync.mockImplementationOnce(async (url) => ({ type: 'success', url: edit(google.consent(url)) }));

  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  expect(await account.connect()).toBe(false);
  replyWith((url) => url.replace(/code=.*/, 'error=access_denied'));
  expect(await account.connect()).toBe(false);
  replyWith((url) => url.replace('state=', 'state=other'));
  await expect(account.connect()).rejects.toMatchObject({ reason: 'unavailable' });
  expect(stored).toBeNull();
});
