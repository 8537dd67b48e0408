import { setTimeout as sleep } from 'node:timers/promises';
import { jest } from '@jest/globals';
import { saveDraft } from '../../app/services/program/drafts.js';
import { plainNote, STAFF, tokenFor } from '../support/accounts.js';
import { startCommand, startServe } from '../support/command.js';
import { DATABASE_KINDS } from '../support/databases.js';
import { callServer } from '../support/http.js';
import { buildProgram, PASSWORD, range, tryPassword } from '../support/programs.js';
import { createTestApp } from '../support/testApp.js';

const ROUNDS = 20;

jest.setTimeout(300_000);

// Large enough that writing it takes a while. Its mark is the version that it is meant to become.
const programFor = (version) => buildProgram({ talks: 1500, mark: `v${version}` });

function signal() {
  let send;
  const sent = new Promise((resolve) => (send = resolve));
  return { send, sent };
}

describe.each(DATABASE_KINDS)('killed with SIGKILL (%s)', (kind) => {
  // The app in this process only arranges the data. What is killed is a process of its own.
  let api, staff, serving;
  const server = { call: (...request) => callServer(serving.url, ...request) };

  beforeEach(async () => {
    api = await createTestApp({ kind });
    await api.publish(...programFor(1));
    await api.setPassword(PASSWORD);
    staff = await tokenFor(api, 'staff@example.org', STAFF);
    serving = await startServe({ env: api.env });
  });
  afterEach(async () => {
    serving.child.kill();
    await serving.finished;
    await api.close();
  });

  /**
   * Runs each of `clients` until the server, killed `afterMs` after `underWay` has resolved, cuts it off. Then starts
   * the server again.
   */
  async function killDuring(afterMs, clients, underWay) {
    const cutOff = (error) => expect(error.code).toMatch(/^(ECONNRESET|ECONNREFUSED|EPIPE)$/);
    const running = Promise.all(clients.map((client) => client().catch(cutOff)));
    await Promise.race([underWay, running]);
    await sleep(afterMs);
    serving.child.kill('SIGKILL');
    await Promise.all([running, serving.finished]);
    serving = await startServe({ env: api.env });
  }

  async function draft(version) {
    const [content, abstracts] = programFor(version);
    await saveDraft(api.db, { content, abstracts });
  }

  /** Gives the version, having checked that all that is served is of it, and that an unpublished draft still waits. */
  async function expectWhole(token, drafted) {
    const { version } = (await server.call('GET', '/program/version')).body;
    const [content, abstracts] = programFor(version);
    expect((await server.call('GET', '/program/snapshot')).body).toMatchObject({ version, sessions: content.sessions });
    const reply = (await server.call('GET', '/program/abstracts', { token })).body;
    expect([reply.version, reply.abstracts]).toEqual([version, abstracts]);
    expect(await api.db.selectFrom('draft').select('id').execute()).toHaveLength(drafted - version);
    return version;
  }

  /** `publishAndKill(afterMs)` says whether the publish was acknowledged. The kills close in on the commit. */
  async function killAroundCommit(firstMs, publishAndKill) {
    const { token } = (await tryPassword(server, PASSWORD)).body;
    const outcomes = new Set();
    let [version, afterMs] = [1, firstMs];
    for (const round of range(ROUNDS)) {
      await draft(version + 1);
      const acknowledged = await publishAndKill(afterMs);
      // PostgreSQL may still be finishing a commit that it had received, and a server may be 50 ms behind.
      await sleep(200);
      const published = (await expectWhole(token, version + 1)) > version;
      expect(published || !acknowledged).toBe(true);
      outcomes.add(published);
      if (published) version++;
      afterMs *= (outcomes.size < 2 ? 1.6 : 1 + 1 / (round + 4)) ** (published ? -1 : 1);
    }
    expect(outcomes).toEqual(new Set([true, false]));
  }

  test('the server, publishing: one whole version, and none that was acknowledged is lost', () =>
    killAroundCommit(40, async (afterMs) => {
      let reply;
      await killDuring(afterMs, [
        async () => (reply = await server.call('POST', '/admin/program/bump', { token: staff })),
      ]);
      return reply?.status === 200;
    }));

  test('the command, publishing: the same', () =>
    killAroundCommit(400, async (afterMs) => {
      const command = startCommand(['publish'], { env: api.env });
      await sleep(afterMs);
      command.child.kill('SIGKILL');
      return (await command.finished).stdout.includes('Published');
    }));

  test('the server, unlocking: every token given still works, and every failure still counts', async () => {
    for (const round of range(ROUNDS)) {
      const [tokens, failures] = [new Set(), new Map()];
      const firstFailure = signal();
      const from = (install) => ({ install: `${round} ${install}` });
      tokens.add((await tryPassword(server, PASSWORD)).body.token);
      async function unlock() {
        for (;;) tokens.add((await tryPassword(server, PASSWORD, from('right'))).body.token);
      }
      const guess = (install) => async () => {
        while ((await tryPassword(server, 'wrong', from(install))).status === 401) {
          failures.set(install, (failures.get(install) ?? 0) + 1);
          firstFailure.send();
        }
      };
      await killDuring(round * 4, [unlock, guess('a'), guess('b')], firstFailure.sent);

      expect(failures.size).toBeGreaterThan(0);
      for (const token of tokens) expect((await server.call('GET', '/program/abstracts', { token })).status).toBe(200);
      for (const install of failures.keys()) {
        await guess(install)();
        expect(failures.get(install)).toBeLessThanOrEqual(5);
      }
    }
  });

  test('the server, syncing: every acknowledged note is kept, and a request is applied whole or not at all', async () => {
    for (const round of range(ROUNDS)) {
      const token = await tokenFor(api, `round${round}@example.org`);
      const sync = async (body) => (await server.call('POST', '/sync', { token, body })).body;
      const acknowledged = [];
      const firstReply = signal();
      const device = (name) => async () => {
        for (let batch = 0; ; batch++) {
          const notes = range(3).map((i) => plainNote(`${name}-${batch}-${i}`, 'メモ'));
          expect(await sync({ changes: { notes } })).toHaveProperty('cursor');
          acknowledged.push(...notes.map((note) => note.id));
          firstReply.send();
        }
      };
      await killDuring(round * 10, ['a', 'b', 'c'].map(device), firstReply.sent);

      const stored = [];
      for (let reply = await sync({}); reply.changes.notes.length > 0; reply = await sync({ since: reply.cursor })) {
        stored.push(...reply.changes.notes.map((note) => note.id));
      }
      expect(acknowledged).not.toHaveLength(0);
      expect(stored).toEqual(expect.arrayContaining(acknowledged));
      expect(stored.length % 3).toBe(0);
    }
  });
});
