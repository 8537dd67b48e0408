import { jest } from '@jest/globals';
import { describeContract } from '../support/contract.js';
import { buildProgram, PASSWORD, range, tally, tryPassword } from '../support/programs.js';

describeContract('unlock', (api) => {
  const [content, abstracts] = buildProgram();
  const edition = { version: 1, congressId: 'test-congress', publishedAt: expect.any(String) };
  const getToken = async () => (await tryPassword(api, PASSWORD)).body.token;
  const download = (token) => api.call('GET', '/program/abstracts', { token });
  const mistype = (times, options) => Promise.all(range(times).map(() => tryPassword(api, 'wrong', options)));
  const invalidToken = { status: 401, body: { error: { code: 'invalid_token' } } };

  beforeEach(async () => {
    await api.publish(content, abstracts);
    await api.setPassword(PASSWORD);
  });
  afterEach(() => jest.restoreAllMocks());

  test('a wrong password gets 401, and the right one the abstracts', async () => {
    const send = (password) => api.call('POST', '/unlock', { body: { password } });
    expect(await send('wrong')).toMatchObject({ status: 401, body: { error: { code: 'wrong_password' } } });
    const { body } = await send(PASSWORD);
    expect(body).toEqual({ ...edition, abstracts, token: expect.any(String) });
    expect((await download(body.token)).body).toEqual({ ...edition, abstracts });
  });

  test('a minimal reply holds the token without the abstracts', async () => {
    expect((await tryPassword(api, PASSWORD)).body).toEqual({ ...edition, token: expect.any(String) });
  });

  test('width and surrounding space are forgiven, and case is not', async () => {
    const typed = ['pocket-2027', '　Ｐｏｃｋｅｔ－２０２７ \n', 'POCKET-2027', 'Pocket -2027', '', ` ${PASSWORD}`];
    const statuses = [];
    for (const password of typed) statuses.push((await tryPassword(api, password)).status);
    expect(statuses).toEqual([401, 200, 401, 401, 401, 200]);
  });

  test.each([{}, { password: 12345678 }, { password: [PASSWORD] }])('%j is a bad request', async (body) => {
    expect(await api.call('POST', '/unlock', { body })).toMatchObject({ status: 400 });
  });

  test('five failures block that install alone, even with the right password, for 60 seconds', async () => {
    const start = Date.now();
    const now = jest.spyOn(Date, 'now').mockReturnValue(start);
    await mistype(4);
    now.mockReturnValue(start + 120_000);
    expect(tally(await mistype(1))).toEqual({ wrong_password: 1 });
    const blocked = (seconds) => ({
      status: 429,
      headers: { 'retry-after': seconds },
      body: { error: { code: 'blocked' } },
    });
    expect(await tryPassword(api, PASSWORD)).toMatchObject(blocked('60'));
    expect((await tryPassword(api, PASSWORD, { install: 'other' })).status).toBe(200);
    now.mockReturnValue(start + 179_000);
    expect(await tryPassword(api, PASSWORD)).toMatchObject(blocked('1'));
    now.mockReturnValue(start + 180_000);
    expect((await tryPassword(api, PASSWORD)).status).toBe(200);
  });

  test.each(['install-1', null])(
    'of fifty wrong guesses at once (install id %s), five are checked',
    async (install) => {
      expect(tally(await mistype(50, { install }))).toEqual({ wrong_password: 5, blocked: 45 });
    },
  );

  test('the right password on the fifth try unlocks, and forgets the failures', async () => {
    await mistype(4);
    expect((await tryPassword(api, PASSWORD)).status).toBe(200);
    expect(tally(await mistype(5))).toEqual({ wrong_password: 5 });
  });

  test('a token outlives a new version and a new password', async () => {
    const token = await getToken();
    const [next, nextAbstracts] = buildProgram({ mark: 'B' });
    await api.publish({ ...next, version: 2 }, nextAbstracts);
    await api.setPassword('another password');
    expect((await download(token)).body).toMatchObject({ version: 2, abstracts: nextAbstracts });
    expect((await tryPassword(api, PASSWORD)).status).toBe(401);
  });

  test('a revoked token gets 401, and the password gives a new one', async () => {
    const token = await getToken();
    await api.revokeTokens();
    expect(await download(token)).toMatchObject(invalidToken);
    expect((await download(await getToken())).status).toBe(200);
  });

  test("a missing token, a forged one and another congress's get 401", async () => {
    const token = await getToken();
    for (const forged of [undefined, 'x', `${token.slice(0, -1)}!`, `${token}A`, PASSWORD]) {
      expect(await download(forged)).toMatchObject(invalidToken);
    }
    await api.publish(...buildProgram({ congressId: 'next-year' }));
    expect(await download(token)).toMatchObject(invalidToken);
  });
});
