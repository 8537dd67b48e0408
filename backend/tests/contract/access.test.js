import { booth, plainNote, removeRole, STAFF, tokenFor } from '../support/accounts.js';
import { describeContract } from '../support/contract.js';
import { buildProgram, PASSWORD, tryPassword } from '../support/programs.js';

const CALLERS = ['nobody', 'unlock', 'attendee', 'attendee2', 'exhibitor', 'exhibitor2', 'staff', 'removedStaff'];
const TEXT = { title: 'Title', body: 'Body' };

// One status for each of CALLERS. :booth is a notice of `exhibitor`, and :organizer one that removedStaff wrote.
const TABLE = `
  GET    /program/version             200 200 200 200 200 200 200 200
  GET    /program/snapshot            200 200 200 200 200 200 200 200
  GET    /program/abstracts           401 200 401 401 401 401 401 401
  POST   /unlock                      401 401 401 401 401 401 401 401
  POST   /auth/otp/request            200 200 200 200 200 200 200 200
  POST   /auth/otp/verify             401 401 401 401 401 401 401 401
  POST   /auth/sign-out               401 401 200 200 200 200 200 200
  GET    /account                     401 401 200 200 200 200 200 200
  DELETE /account                     401 401 200 200 200 200 200 200
  POST   /sync                        401 401 200 200 200 200 200 200
  GET    /notices                     200 200 200 200 200 200 200 200
  POST   /notices                     401 401 403 403 201 201 201 403
  PUT    /notices/:booth              401 401 403 403 200 403 403 403
  PUT    /notices/:organizer          401 401 403 403 403 403 200 403
  POST   /notices/:booth/withdraw     401 401 403 403 200 403 200 403
  POST   /notices/:organizer/withdraw 401 401 403 403 403 403 200 403
  GET    /admin/program/preview       401 401 403 403 403 403 200 403
  POST   /admin/program/bump          401 401 403 403 403 403 200 403
`
  .trim()
  .split('\n')
  .map((line) => line.trim().split(/ +/));

describeContract('who may call what', (api) => {
  const tokens = {};
  const ids = {};

  beforeEach(async () => {
    await api.publish(...buildProgram());
    await api.setPassword(PASSWORD);
    tokens.unlock = (await tryPassword(api, PASSWORD)).body.token;
    const roles = { exhibitor: booth('Acme'), exhibitor2: booth('Acme'), staff: STAFF, removedStaff: STAFF };
    for (const name of CALLERS.slice(2)) tokens[name] = await tokenFor(api, `${name}@example.org`, roles[name]);
    const publish = async (token) => (await api.call('POST', '/notices', { token, body: TEXT })).body.id;
    Object.assign(ids, { booth: await publish(tokens.exhibitor), organizer: await publish(tokens.removedStaff) });
    await removeRole(api, 'removedStaff@example.org');
  });

  test.each(TABLE)('%s %s', async (method, pattern, ...statuses) => {
    const path = pattern.replace(/:(\w+)/, (_, name) => ids[name]);
    const found = {};
    for (const caller of CALLERS) {
      const fields = { ...TEXT, password: 'wrong', email: 'someone@example.org', code: '000000' };
      const body = method === 'GET' || method === 'DELETE' ? undefined : fields;
      const reply = await api.call(method, path, { token: tokens[caller], body, headers: { 'x-install-id': caller } });
      found[caller] = reply.status;
      if (caller !== 'unlock') expect(JSON.stringify(reply.body)).not.toContain('secret');
    }
    expect(found).toEqual(Object.fromEntries(CALLERS.map((caller, i) => [caller, Number(statuses[i])])));
  });

  test("nobody reads or changes another's folder, even with its record ids and its cursor", async () => {
    const sync = async (caller, body) => (await api.call('POST', '/sync', { token: tokens[caller], body })).body;
    const { cursor: since } = await sync('attendee', {});
    await sync('attendee', { changes: { notes: [plainNote('n', 'private')] } });
    for (const caller of CALLERS.filter((name) => name !== 'attendee')) {
      const changes = { notes: [plainNote('n', caller, 5)] };
      expect(JSON.stringify([await sync(caller, { since }), await sync(caller, { changes })])).not.toContain('private');
    }
    expect((await sync('attendee', {})).changes.notes).toMatchObject([{ text: 'private' }]);
  });
});
