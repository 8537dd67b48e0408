import { startGoogleServer } from '@congress/core/testing/googleServer.js';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createGoogleAccount } from './googleAccount.js';
import { createGoogleCalendar } from './googleCalendar.js';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) => createHash(algorithm).update(text).digest(encoding),
  };
});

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
    vault: { read: async () => stored, write: async (tokens) => (stored = tokens), erase: async () => (stored = null) },
    ...options,
  });

async function connectedWriter(options) {
  const account = createAccount(options);
  expect(await account.connect()).toBe(true);
  google.requests.length = 0;
  return createGoogleCalendar({ apiUrl: google.apiUrl, account, wait: async (pause) => pauses.push(pause) }).open();
}

test('after consent to the narrowest scope, an event is written with its description escaped', async () => {
  await (await connectedWriter()).save({ event });
  const [consentUrl] = openAuthSessionAsync.mock.lastCall;
  expect(new URL(consentUrl).searchParams.get('scope')).toBe('https://www.googleapis.com/auth/calendar.events.owned');
  expect(google.liveEvents()).toEqual([
    {
      id: event.key,
      status: 'confirmed',
      summary: 'シンポジウム <1>',
      location: '第1会場',
      description: 'O-1 p&lt;0.05 &amp; &lt;b&gt;<br>学術集会',
      start: { dateTime: event.start, timeZone: 'Asia/Tokyo' },
      end: { dateTime: event.end, timeZone: 'Asia/Tokyo' },
    },
  ]);
});

test('409: saving again rewrites the one event, also after it was deleted', async () => {
  const writer = await connectedWriter();
  await writer.save({ event });
  await writer.remove({ event });
  await writer.save({ event: moved });
  expect(google.requests).toEqual(['POST 200', 'DELETE 204', 'POST 409', 'PATCH 200']);
  expect(google.liveEvents()).toMatchObject([{ start: { dateTime: moved.start } }]);
});

test('an unchanged event keeps what the user wrote in it', async () => {
  const writer = await connectedWriter();
  await writer.save({ event });
  google.liveEvents()[0].description = 'Ask about the dose';
  await writer.save({ event, unchanged: true });
  expect(google.liveEvents()).toMatchObject([{ description: 'Ask about the dose' }]);
});

test('404 and 410: removing what is gone is done', async () => {
  const writer = await connectedWriter();
  await writer.remove({ event });
  await writer.save({ event });
  await writer.remove({ event });
  await writer.remove({ event });
  expect(google.requests).toEqual(['DELETE 404', 'POST 200', 'DELETE 204', 'DELETE 410']);
});

test('401: the token is refreshed, and consent is asked for only when that fails', async () => {
  const writer = await connectedWriter();
  google.accessTokens.clear();
  await writer.save({ event });
  google.accessTokens.clear();
  await writer.remove({ event });
  expect(google.requests).toEqual(['POST 401', 'POST 200', 'POST 200', 'DELETE 401', 'POST 200', 'DELETE 204']);

  google.accessTokens.clear();
  google.refreshTokens.clear();
  await expect(writer.save({ event })).rejects.toMatchObject({ reason: 'signIn' });
});

test('a browser gets an access token alone, and needs consent again when it runs out', async () => {
  const writer = await connectedWriter({ tokenOnly: true, redirectUri: 'http://127.0.0.1/oauthredirect' });
  await writer.save({ event });
  google.accessTokens.clear();
  await expect(writer.save({ event })).rejects.toMatchObject({ reason: 'signIn' });
  expect(google.requests).toEqual(['POST 200', 'POST 401']);
});

test('429, 403 for a rate limit and 500 are tried again after growing pauses', async () => {
  const writer = await connectedWriter();
  google.refuse(429, 'rateLimitExceeded');
  google.refuse(403, 'userRateLimitExceeded');
  google.refuse(500, 'backendError');
  await writer.save({ event });
  expect(google.requests).toEqual(['POST 429', 'POST 403', 'POST 500', 'POST 200']);
  expect(pauses[0] < pauses[1] && pauses[1] < pauses[2]).toBe(true);

  for (let count = 0; count < 4; count += 1) google.refuse(429, 'rateLimitExceeded');
  await expect(writer.save({ event })).rejects.toMatchObject({ reason: 'unavailable' });
});

test.each([
  ['forbidden', 'unavailable'],
  ['insufficientPermissions', 'signIn'],
])('403 %s fails at once', async (googleReason, reason) => {
  const writer = await connectedWriter();
  google.refuse(403, googleReason);
  await expect(writer.save({ event })).rejects.toMatchObject({ reason });
  expect(google.requests).toEqual(['POST 403']);
});

test("a captive portal's page is neither a saved event nor a removed one", async () => {
  const writer = await connectedWriter();
  google.intercept(200);
  await expect(writer.save({ event })).rejects.toMatchObject({ reason: 'unavailable' });
  google.intercept(404);
  await expect(writer.remove({ event })).rejects.toMatchObject({ reason: 'unavailable' });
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

test('disconnecting forgets the tokens and revokes them', async () => {
  const account = createAccount();
  await account.connect();
  await account.disconnect();
  await Promise.all(fetch.mock.results.slice(-1).map((result) => result.value));
  expect([stored, google.refreshTokens.size]).toEqual([null, 0]);
});
