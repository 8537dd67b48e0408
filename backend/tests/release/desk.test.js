import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { jest } from '@jest/globals';
import { listVersions, readVersion } from '../../app/services/program/history.js';
import { STAFF, tokenFor } from '../support/accounts.js';
import { startServe } from '../support/command.js';
import { DATABASE_KINDS } from '../support/databases.js';
import { openDesk, retitle, zipSheets } from '../support/desk.js';
import { callServer } from '../support/http.js';
import { buildProgram, buildSheets, range, tally, tryPassword } from '../support/programs.js';
import { createTestApp } from '../support/testApp.js';

jest.setTimeout(300_000);

// When the server is killed, as a share of the time that the same write took before.
const KILLED_AT = [0.3, 0.6, 0.9];

const workbook = (mark) => zipSheets(buildSheets({ sessions: 12, talks: 600, mark }));

describe.each(DATABASE_KINDS)('the desk on two server processes (%s)', (kind) => {
  // The app in this process only arranges and reads the data.
  let api, servers, desks;
  const start = () => startServe({ env: api.env });
  const titles = async () => (await desks[1].get('/program/snapshot')).sessions.map(({ titleJa }) => titleJa);

  beforeEach(async () => {
    api = await createTestApp({ kind });
    await api.publish(...buildProgram());
    servers = await Promise.all([start(), start()]);
    const tokens = [await tokenFor(api, 'a@example.org', STAFF), await tokenFor(api, 'b@example.org', STAFF)];
    desks = tokens.map((token, i) => openDesk({ call: (...request) => callServer(servers[i].url, ...request) }, token));
    await desks[0].upload(workbook('A'));
    await desks[0].post('/admin/program/bump');
  });
  afterEach(async () => {
    await Promise.all(servers.map(({ child, finished }) => child.kill() && finished));
    await api.close();
  });

  test('two staff edit at once, and a workbook older than their edits undoes none unasked', async () => {
    const basedOn = await desks[0].get('/program/version');
    const edit = (i, id) => desks[i % 2].edit(retitle(id, `edit ${i}`), { basedOn });
    expect(tally(await Promise.all(range(10).map((i) => edit(i, `s${i}`))))).toEqual({ ok: 10 });
    const rivals = await Promise.all(range(4).map((i) => edit(i, 's10')));
    expect(tally(rivals)).toEqual({ ok: 1, changed_meanwhile: 3 });

    const [, last] = await Promise.all([desks[0].upload(workbook('A')), edit(11, 's11')]);
    expect(last.status).toBe(200);
    expect((await desks[0].post('/admin/program/bump')).body.undoneEdits).toHaveLength(12);
    const winner = rivals.findIndex(({ status }) => status === 200);
    expect(await titles()).toEqual([...range(10), winner, 11].map((i) => `edit ${i}`));
  });

  /** Sends a write, kills its server part of the way through, and sends it again to the other. */
  async function killDuring(prepare, check) {
    let ms;
    for (const [round, share] of [undefined, ...KILLED_AT].entries()) {
      const send = await prepare(round, randomUUID());
      await desks[0].get('/admin/program/preview');
      const started = performance.now();
      const first = send(desks[0]).catch(() => undefined);
      if (share) {
        await sleep(share * ms);
        servers[0].child.kill('SIGKILL');
        await servers[0].finished;
        servers[0] = await start();
      }
      const acknowledged = await first;
      ms ??= performance.now() - started;
      const again = await send(desks[1]);
      expect(again.status).toBe(200);
      await check(round, again.body, (acknowledged ?? again).body);
    }
    const edition = await api.db.selectFrom('edition').selectAll().executeTakeFirst();
    expect(await readVersion(api.db, edition.version)).toEqual(edition);
    expect(await listVersions(api.db)).toHaveLength(edition.version);
  }

  test('killed during an edit: it is published once, with its notice', () =>
    killDuring(
      async (round, requestId) => {
        const request = {
          requestId,
          basedOn: await desks[1].get('/program/version'),
          notice: { title: '遅延', body: '遅延' },
        };
        return (desk) => desk.edit({ kind: 'delay', type: 'session', id: 's0', minutes: 1 }, request);
      },
      async (round, again, first) => {
        expect([again.version, again]).toEqual([round + 3, first]);
        expect((await desks[1].get('/program/snapshot')).sessions[0].start).toContain(`T09:0${round + 1}`);
        expect((await desks[1].get('/notices')).notices).toHaveLength(round + 1);
      },
    ));

  test('killed during an upload: the draft is one workbook, whole', () =>
    killDuring(
      (round) => async (desk) => {
        if (desk === desks[1] && round > 0) {
          const { content, abstracts } = await api.db.selectFrom('draft').selectAll().executeTakeFirstOrThrow();
          expect(new Set((content + abstracts).match(/(?<=(セッション|secret) )v\d/g)).size).toBe(1);
        }
        return desk.upload(workbook(`v${round}`));
      },
      (round, again) => expect(again.items[0].name).toBe(`セッション v${round}`),
    ));

  test('killed during a publish or a rollback: one version each', async () => {
    const once = (offset) => (round, again, first) => expect([again.version, again]).toEqual([round + offset, first]);
    await killDuring(async (round, requestId) => {
      const { basis } = (await desks[1].upload(workbook(`v${round}`))).body;
      return (desk) => desk.post('/admin/program/bump', { basis, requestId });
    }, once(3));
    await killDuring(
      (round, requestId) => (desk) => desk.post('/admin/program/rollback', { version: round + 2, requestId }),
      once(7),
    );
    expect((await titles())[0]).toBe('セッション v2');
  });

  test('killed while a role is given: it is given once', () =>
    killDuring(
      (round) => (desk) => desk.post('/admin/accounts', { email: `${round}@example.org`, role: 'staff' }),
      async (round, again, first) =>
        expect([(await desks[1].get('/admin/accounts')).accounts.length, again]).toEqual([round + 3, first]),
    ));

  test('killed while the password is set: the one that staff are shown opens the abstracts', () =>
    killDuring(
      (_round, requestId) => (desk) => desk.post('/admin/passwords', { requestId }),
      async (_round, again, first) =>
        expect([(await tryPassword(api, again.password)).status, again]).toEqual([200, first]),
    ));
});
