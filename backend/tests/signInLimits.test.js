import { CODE_REQUESTS_PER_HOUR, FAILURES_PER_HOUR } from '@congress/core/accounts/signIn.js';
import { jest } from '@jest/globals';
import { mailedCode, refusal, verify, wrongCode } from './support/accounts.js';
import { DATABASE_KINDS } from './support/databases.js';
import { range, tally } from './support/programs.js';
import { createTestApp } from './support/testApp.js';

const EMAIL = 'staff@example.org';
const HOUR = 3_600_000;

describe.each(DATABASE_KINDS)('sign-in limits (%s)', (kind) => {
  let api, clock;
  beforeEach(async () => {
    api = await createTestApp({ kind });
    clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  });
  afterEach(() => {
    jest.restoreAllMocks();
    return api.close();
  });

  const pass = (ms) => clock.mockReturnValue(Date.now() + ms);
  const request = (email, { install, address = '192.0.2.1' } = {}) =>
    api.call('POST', '/auth/otp/request', {
      body: { email },
      address,
      headers: install && { 'x-install-id': install },
    });

  test("a stranger's wrong codes lock an email for an hour, and make its codes longer for a day", async () => {
    let code;
    for (const failures of range(FAILURES_PER_HOUR)) {
      if (failures % 5 === 0) code = await mailedCode(api, EMAIL);
      expect(code).toHaveLength(failures < 5 ? 6 : 8);
      await verify(api, EMAIL, wrongCode(code));
    }
    expect(await request(EMAIL)).toMatchObject(refusal(429, 'too_many_failures'));
    pass(HOUR);
    expect((await request(EMAIL)).body.digits).toBe(8);
    expect((await verify(api, EMAIL, await mailedCode(api, EMAIL))).status).toBe(200);
    pass(23 * HOUR);
    expect(await mailedCode(api, EMAIL)).toHaveLength(6);
  });

  test('an address that asks too much is paced, and a busy reply uses up no request', async () => {
    const crowd = await Promise.all(range(420).map((i) => request(`guest${i}@example.org`)));
    expect(Object.keys(tally(crowd)).sort()).toEqual(['busy', 'ok']);
    const retries = await Promise.all(range(CODE_REQUESTS_PER_HOUR + 1).map(() => request(EMAIL)));
    expect(tally(retries)).toEqual({ busy: CODE_REQUESTS_PER_HOUR + 1 });
    expect((await request('elsewhere@example.org', { address: '192.0.2.2' })).status).toBe(200);
    pass(5000);
    expect((await request(EMAIL)).status).toBe(200);
  });

  test('one install cannot ask for codes without end', async () => {
    const replies = await Promise.all(range(32).map((i) => request(`guest${i}@example.org`, { install: 'one' })));
    expect(tally(replies)).toEqual({ ok: 30, too_many_requests: 2 });
    expect((await request(EMAIL, { install: 'another' })).status).toBe(200);
  });

  test('forwarded requests without TRUST_PROXY are logged once', async () => {
    const warn = jest.spyOn(api.app.log, 'warn');
    await api.call('GET', '/notices');
    expect(warn).not.toHaveBeenCalled();
    for (const path of ['/program/version', '/notices']) {
      await api.call('GET', path, { headers: { 'x-forwarded-for': '192.0.2.7' } });
    }
    expect(warn.mock.calls).toEqual([[expect.stringContaining('TRUST_PROXY')]]);
  });
});
