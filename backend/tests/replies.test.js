import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { buildProgram, PASSWORD, tryPassword } from './support/programs.js';
import { createTestApp } from './support/testApp.js';

let api, token;
beforeEach(async () => {
  api = await createTestApp();
  await api.publish(...buildProgram());
  await api.setPassword(PASSWORD);
  ({ token } = (await tryPassword(api, PASSWORD)).body);
});
afterEach(() => api.close());

describe.each([
  ['GET', '/program/snapshot', 'no-cache'],
  ['GET', '/program/abstracts', 'no-store'],
  ['POST', '/unlock', 'no-store', { password: PASSWORD }],
])('%s %s', (method, path, caching, body) => {
  test('is compressed as the client allows, and states its decoded length and caching', async () => {
    const call = (accepted) => api.call(method, path, { token, body, headers: { 'accept-encoding': accepted } });
    const plain = await call('gzip;q=0');
    expect(plain.headers).toMatchObject({ 'cache-control': caching, 'x-content-type-options': 'nosniff' });
    for (const [accepted, encoding, decode] of [
      ['gzip, deflate, br', 'br', brotliDecompressSync],
      ['br;q=0, gzip;q=0.5', 'gzip', gunzipSync],
    ]) {
      const reply = await call(accepted);
      const decoded = decode(reply.body);
      expect(JSON.parse(decoded)).toEqual(plain.body);
      expect(reply.headers).toMatchObject({ 'content-encoding': encoding, 'x-content-length': String(decoded.length) });
    }
  });
});

test.each(['/program/version', '/program/snapshot'])('%s answers 304 until the next publish', async (path) => {
  const headers = { 'if-none-match': (await api.call('GET', path)).headers.etag };
  expect(await api.call('GET', path, { headers })).toMatchObject({ status: 304, body: Buffer.alloc(0) });
  await api.publish(...buildProgram());
  expect((await api.call('GET', path, { headers })).body.version).toBe(2);
});

test.each([
  ['POST', '/unlock', { body: `{"password": ${PASSWORD}` }, 400],
  ['POST', '/unlock', { body: 'null' }, 400],
  [
    'POST',
    '/unlock',
    { body: `password=${PASSWORD}`, headers: { 'content-type': 'application/x-www-form-urlencoded' } },
    415,
  ],
  ['GET', '/images/%E0%A4%A', {}, 400],
  ['GET', '/images/%00.png', {}, 404],
  ['DELETE', '/program/version', {}, 404],
])('%s %s %j gets a JSON error that does not quote it', async (method, path, options, status) => {
  const reply = await api.call(method, path, options);
  expect(reply).toMatchObject({ status, headers: { 'cache-control': 'no-store' } });
  expect(reply.body).toEqual({ error: { code: expect.any(String), message: expect.not.stringContaining('Pocket') } });
});

test('health follows the database, and a fault shows no detail', async () => {
  expect(await api.call('GET', '/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
  await api.db.destroy();
  expect((await api.call('GET', '/health')).status).toBe(503);
  expect(await api.call('GET', '/account', { token: 'any' })).toMatchObject({
    status: 500,
    body: { error: { code: 'server_error', message: 'Something went wrong on the server. Try again.' } },
  });
});
