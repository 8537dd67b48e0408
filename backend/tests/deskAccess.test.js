import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { FAILURES_PER_HOUR } from '@congress/core/accounts/signIn.js';
import { passwordSetSchema, passwordsSchema } from '@congress/core/publishing/schema.js';
import { issueSetupKey } from '../app/services/accounts/firstAccount.js';
import { countEvent } from '../app/services/counters.js';
import { booth, mailedCode, plainNote, refusal, removeRole, STAFF, tokenFor, verify } from './support/accounts.js';
import { DATABASE_KINDS } from './support/databases.js';
import { openDesk } from './support/desk.js';
import { buildProgram, PASSWORD, range, tryPassword } from './support/programs.js';
import { createTestApp } from './support/testApp.js';

const HANA = 'hana@example.org';

describe.each(DATABASE_KINDS)('who may use the desk (%s)', (kind) => {
  let api, routes;
  const signIn = async () => openDesk(api, await tokenFor(api, 'office@example.org', STAFF));

  beforeEach(async () => {
    routes = [];
    const watch = ({ fastify }) => fastify.addHook('onRoute', ({ method, url }) => void routes.push([method, url]));
    subscribe('fastify.initialization', watch);
    api = await createTestApp({ kind }).finally(() => unsubscribe('fastify.initialization', watch));
    await api.publish(...buildProgram());
    await api.setPassword(PASSWORD);
  });
  afterEach(() => api.close());

  test('every staff route refuses strangers, unlock tokens, attendees, exhibitors and former staff', async () => {
    const tokens = [
      undefined,
      (await tryPassword(api, PASSWORD)).body.token,
      await tokenFor(api, HANA),
      await tokenFor(api, 'booth@example.org', booth('Booth 7')),
      await tokenFor(api, 'former@example.org', STAFF),
    ];
    await removeRole(api, 'former@example.org');
    const staffRoutes = routes.filter(([, url]) => url.startsWith('/admin'));
    expect(staffRoutes.filter(([method]) => method !== 'HEAD')).toHaveLength(21);
    for (const [method, url] of staffRoutes) {
      const replies = await Promise.all(tokens.map((token) => api.call(method, url.replace(/:\w+/, 't0'), { token })));
      expect([method, url, ...replies.map(({ status }) => status)]).toEqual([method, url, 401, 401, 403, 403, 403]);
    }
  });

  test('changing passwords and accounts needs a recent sign-in, and listing them does not', async () => {
    const desk = await signIn();
    const changes = routes.filter(([method, url]) => method === 'POST' && /^\/admin\/(passwords|accounts)/.test(url));
    expect(changes).toHaveLength(5);
    for (const issuedAt of [Date.now() - 31 * 60_000, null]) {
      await api.db.updateTable('signInTokens').set({ issuedAt }).execute();
      for (const [, url] of changes) expect(await desk.post(url, {})).toMatchObject(refusal(403, 'sign_in_again'));
    }
    expect((await desk.get('/admin/accounts')).accounts).toMatchObject([{ email: 'office@example.org' }]);
    expect(passwordsSchema.parse(await desk.get('/admin/passwords')).congresses).toMatchObject([
      { congressId: 'test-congress', isPublished: true, hasPassword: true },
    ]);
  });

  test('a password is generated or typed, and a late repeat does not bring an old one back', async () => {
    const desk = await signIn();
    const request = { requestId: randomUUID() };
    const { password } = passwordSetSchema.parse((await desk.post('/admin/passwords', request)).body);
    expect((await desk.post('/admin/passwords', request)).body.password).toBe(password);
    const { token } = (await tryPassword(api, password)).body;

    expect(await desk.post('/admin/passwords', { password: 'short' })).toMatchObject(refusal(400, 'invalid_password'));
    expect((await desk.post('/admin/passwords', { password: ' Ｈｅａｒｔ-4567 ' })).body.password).toBe('Heart-4567');
    expect(await desk.post('/admin/passwords', request)).toMatchObject(refusal(409, 'changed_meanwhile'));
    expect((await tryPassword(api, 'Heart-4567')).status).toBe(200);

    expect((await api.call('GET', '/program/abstracts', { token })).status).toBe(200);
    await desk.post('/admin/passwords/revoke');
    expect((await api.call('GET', '/program/abstracts', { token })).status).toBe(401);
  });

  test("no role and no code from the desk opens an attendee's folder, or deletes her account", async () => {
    const [desk, hana] = [await signIn(), openDesk(api, await tokenFor(api, HANA))];
    await hana.post('/sync', { changes: { notes: [plainNote('n1', 'private')] } });
    expect(await desk.post('/admin/accounts/code', { email: HANA })).toMatchObject(refusal(404, 'not_found'));

    await desk.post('/admin/accounts', { email: HANA, role: 'exhibitor', booth: 'Booth 7' });
    const { code } = (await desk.post('/admin/accounts/code', { email: HANA })).body;
    const { token, account } = (await verify(api, HANA, code)).body;
    expect(account).toMatchObject({ role: 'exhibitor', deskOnly: true });
    const borrowed = openDesk(api, token);
    expect((await borrowed.post('/notices', { title: '実演', body: '14時から' })).status).toBe(201);
    for (const change of [() => {}, () => desk.post('/admin/accounts/remove', { email: HANA })]) {
      await change();
      expect(await borrowed.post('/sync', {})).toMatchObject(refusal(403, 'desk_only'));
      expect(await borrowed.call('DELETE', '/account')).toMatchObject(refusal(403, 'desk_only'));
    }
    expect((await hana.post('/sync', {})).body.changes.notes).toMatchObject([{ text: 'private' }]);
  });

  test("the desk's code works for a capped email, and lets nobody try the mailed one", async () => {
    const desk = await signIn();
    await desk.post('/admin/accounts', { email: HANA, role: 'staff' });
    const mailed = await mailedCode(api, HANA);
    const countFailure = () => countEvent(api.db, `code-failures-hour:${HANA}`, { windowMs: 3_600_000 });
    await Promise.all(range(FAILURES_PER_HOUR).map(countFailure));
    const { code } = (await desk.post('/admin/accounts/code', { email: HANA })).body;
    expect(await verify(api, HANA, mailed)).toMatchObject(refusal(401, 'wrong_code'));
    expect((await verify(api, HANA, code)).body.role).toBe('staff');
  });

  test('the last staff account stays', async () => {
    const [desk, email] = [await signIn(), 'office@example.org'];
    expect(await desk.post('/admin/accounts/remove', { email })).toMatchObject(refusal(409, 'last_staff'));
    const lowered = await desk.post('/admin/accounts', { email, role: 'exhibitor', booth: 'B' });
    expect(lowered).toMatchObject(refusal(409, 'last_staff'));
    expect((await desk.get('/account')).role).toBe('staff');
  });

  test('the link makes one account, and only that request can be repeated', async () => {
    const keys = [await issueSetupKey(api.db), await issueSetupKey(api.db)];
    const use = (body) => api.call('POST', '/auth/first-account', { body });
    const request = { key: keys[0], email: HANA, requestId: randomUUID() };
    expect(await use({ ...request, key: 'guess' })).toMatchObject(refusal(401, 'wrong_key'));
    for (const { body } of [await use(request), await use(request)]) {
      expect(await openDesk(api, body.token).get('/account')).toMatchObject({ role: 'staff', deskOnly: true });
    }
    expect(await issueSetupKey(api.db)).toBeUndefined();
    await removeRole(api, HANA);
    for (const key of keys) expect(await use({ key, email: HANA })).toMatchObject(refusal(401, 'wrong_key'));
  });
});
