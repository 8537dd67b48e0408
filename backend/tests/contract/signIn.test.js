import { jest } from '@jest/globals';
import { CODE_REQUESTS_PER_HOUR, FAILURES_PER_HOUR } from '@congress/core/accounts/signIn.js';
import { booth, mailedCode, plainNote, refusal, STAFF, tokenFor, verify, wrongCode } from '../support/accounts.js';
import { describeContract } from '../support/contract.js';
import { buildProgram, range, tally } from '../support/programs.js';

const EMAIL = 'hana@example.org';

describeContract('sign-in', (api) => {
  const request = (email) => api.call('POST', '/auth/otp/request', { body: { email } });
  const guess = (code, times) => Promise.all(range(times).map(() => verify(api, EMAIL, wrongCode(code))));
  afterEach(() => jest.restoreAllMocks());

  test('a mailed code signs in once', async () => {
    const code = await mailedCode(api, EMAIL);
    const replies = await Promise.all(range(3).map(() => verify(api, EMAIL, code)));
    expect(tally(replies)).toEqual({ ok: 1, wrong_code: 2 });
    const { body } = replies.find(({ status }) => status === 200);
    const account = { id: expect.any(String), email: EMAIL, role: 'attendee', booth: '' };
    expect(body).toEqual({ token: expect.any(String), role: 'attendee', account });
    expect((await api.call('GET', '/account', { token: body.token })).body).toEqual(body.account);
  });

  test('an email and a code typed full-width, in capitals or with spaces reach the same account', async () => {
    await tokenFor(api, EMAIL, booth('Acme'));
    const code = await mailedCode(api, ' Ｈａｎａ＠Example.org　', EMAIL);
    const typed = [...code].map((digit) => '０１２３４５６７８９'[digit]).join(' ');
    expect((await verify(api, 'HANA@example.org', typed)).body).toMatchObject({
      role: 'exhibitor',
      account: { booth: 'Acme' },
    });
  });

  test("a Japanese keyboard's ー and 。 are a hyphen and a dot", async () => {
    const code = await mailedCode(api, 'hanaーs＠exampleｰu。ac｡jp', 'hana-s@example-u.ac.jp');
    expect((await verify(api, 'hana-s@example-u.ac.jp', `${code.slice(0, 3)}ー${code.slice(3)}`)).status).toBe(200);
  });

  test('replies do not tell who has an account', async () => {
    await tokenFor(api, EMAIL, STAFF);
    const outcome = async (email) =>
      [await verify(api, email, '000000'), await request(email)].map(({ status, body }) => [status, body]);
    expect(await outcome(EMAIL)).toEqual(await outcome('nobody@example.org'));
  });

  test("a code is void after ten minutes, after a newer one, and for another's email", async () => {
    const first = await mailedCode(api, EMAIL);
    const second = await mailedCode(api, EMAIL);
    if (first !== second) expect(await verify(api, EMAIL, first)).toMatchObject(refusal(401, 'wrong_code'));
    expect(await verify(api, 'other@example.org', second)).toMatchObject(refusal(401, 'wrong_code'));
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 10 * 60_000);
    expect(await verify(api, EMAIL, second)).toMatchObject(refusal(401, 'wrong_code'));
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const code = await mailedCode(api, EMAIL);
    await guess(code, tries);
    expect((await verify(api, EMAIL, code)).status).toBe(status);
  });

  test('new codes do not reset the cap on failures', async () => {
    for (let failures = 0; failures < FAILURES_PER_HOUR - 4; failures += 4)
      await guess(await mailedCode(api, EMAIL), 4);
    const code = await mailedCode(api, EMAIL);
    await guess(code, 4);
    expect(await verify(api, EMAIL, code)).toMatchObject(refusal(429, 'too_many_failures'));
    const refused = await request(EMAIL);
    expect(refused).toMatchObject(refusal(429, 'too_many_failures'));
    expect(Number(refused.headers['retry-after'])).toBeLessThanOrEqual(3600);
    expect((await request('other@example.org')).status).toBe(200);
  });

  test('requests are limited by email', async () => {
    const replies = await Promise.all(range(CODE_REQUESTS_PER_HOUR + 2).map(() => request(EMAIL)));
    expect(tally(replies)).toEqual({ ok: CODE_REQUESTS_PER_HOUR, too_many_requests: 2 });
    expect(Number(replies.find(({ status }) => status === 429).headers['retry-after'])).toBeGreaterThan(3500);
  });

  test.each([
    'hana@example.org\r\nBcc: spy@example.org',
    'hana@example.org, spy@example.org',
    '"Hana" <hana@example.org>',
    '<b>hana</b>@example.org',
    'root@localhost',
    `${'a'.repeat(65)}@example.org`,
    '',
    null,
    ['hana@example.org'],
  ])('%j is no email address', async (email) => {
    expect(await request(email)).toMatchObject(refusal(400, 'invalid_request'));
  });

  test('signing out ends that token alone', async () => {
    const [phone, tablet] = [await tokenFor(api, EMAIL), await tokenFor(api, EMAIL)];
    const headers = { 'content-type': 'application/json' };
    expect((await api.call('POST', '/auth/sign-out', { token: phone, headers })).status).toBe(200);
    expect(await api.call('GET', '/account', { token: phone })).toMatchObject(refusal(401, 'not_signed_in'));
    expect((await api.call('GET', '/account', { token: tablet })).status).toBe(200);
  });

  test("deleting an account ends its tokens and role, erases its folder and withdraws its booth's notices", async () => {
    await api.publish(...buildProgram());
    const [phone, tablet] = [await tokenFor(api, EMAIL, booth('Acme')), await tokenFor(api, EMAIL)];
    await api.call('POST', '/sync', { token: phone, body: { changes: { notes: [plainNote('n', 'private')] } } });
    const notice = (await api.call('POST', '/notices', { token: phone, body: { title: 'Demo', body: 'At noon' } }))
      .body;

    expect((await api.call('DELETE', '/account', { token: phone })).status).toBe(200);
    expect((await api.call('GET', '/account', { token: tablet })).status).toBe(401);
    expect((await api.call('GET', '/notices')).body).toMatchObject({ notices: [], withdrawnIds: [notice.id] });
    if (api.db) expect(await api.db.selectFrom('folderRecords').selectAll().execute()).toEqual([]);
    const { token, role } = (await verify(api, EMAIL, await mailedCode(api, EMAIL))).body;
    expect(role).toBe('attendee');
    expect((await api.call('POST', '/sync', { token, body: {} })).body.changes.notes).toEqual([]);
  });
});
