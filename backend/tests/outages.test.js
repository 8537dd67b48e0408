import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { mailedCode, refusal, tokenFor, verify, wrongCode } from './support/accounts.js';
import { startServe } from './support/command.js';
import { DATABASE_KINDS } from './support/databases.js';
import { callServer } from './support/http.js';
import { buildProgram, PASSWORD, range, tally, tryPassword } from './support/programs.js';
import { createTestApp } from './support/testApp.js';

const IMAGE = { name: `${'a'.repeat(16)}.png`, bytes: Buffer.from('picture') };
const OUTAGE = refusal(503, 'database_unreachable');

let api;
const closers = [];
async function start(kind) {
  api = await createTestApp({ kind });
  closers.push(api.close);
  const [content, abstracts] = buildProgram();
  const floorMaps = [{ id: 'f', floorLabel: '1F', floorLabelEn: '', imageUrl: `/images/${IMAGE.name}` }];
  await api.publish({ ...content, floorMaps }, abstracts, [IMAGE]);
  await api.setPassword(PASSWORD);
}
afterEach(async () => {
  while (closers.length > 0) await closers.pop()();
});

/** A `congress serve` process on the same data. */
async function serve(env) {
  const { url, child, finished } = await startServe({ env: { ...api.env, ...env } });
  closers.push(() => child.kill('SIGKILL') && finished);
  return { call: (...request) => callServer(url, ...request) };
}

async function expectProgramServed(server) {
  const { token } = (await tryPassword(server, PASSWORD, { install: 'reader' })).body;
  const paths = ['/program/version', '/program/snapshot', `/images/${IMAGE.name}`, '/program/abstracts'];
  expect(tally(await Promise.all(paths.map((path) => server.call('GET', path, { token }))))).toEqual({ ok: 4 });
}

async function expectGuessesCounted(server) {
  const guesses = await Promise.all(range(20).map(() => tryPassword(server, 'wrong')));
  expect(tally(guesses)).toEqual({ wrong_password: 5, blocked: 15 });
  expect(await tryPassword(server, PASSWORD)).toMatchObject(refusal(429, 'blocked'));
}

test('with SQLite full, guesses still count, the right password unlocks, and /health says so', async () => {
  await start('sqlite');
  const code = await mailedCode(api, 'hana@example.org');
  await sql`pragma max_page_count = 1`.execute(api.db);
  const addCounter = (key) =>
    api.db
      .insertInto('counters')
      .values({ key, count: 1, expiresAt: 2 ** 50 })
      .execute();
  // Keys of every first character, until no page has room for one more.
  for (const first of range(80)) {
    const key = (i) => `${String.fromCharCode(44 + first)}${i}`.padEnd(43, '.');
    for (let i = 0; await addCounter(key(i)).catch(() => false); i++);
  }

  expect(await api.call('GET', '/health')).toMatchObject(OUTAGE);
  await expectProgramServed(api);
  await expectGuessesCounted(api);
  for (const typed of [wrongCode(code), code])
    expect(await verify(api, 'hana@example.org', typed)).toMatchObject(OUTAGE);

  await sql`pragma max_page_count = 100000`.execute(api.db);
  expect((await api.call('GET', '/health')).status).toBe(200);
});

test("another program's write lock on SQLite holds up writes alone, which go through when it ends", async () => {
  await start('sqlite');
  const token = await tokenFor(api, 'hana@example.org');
  const outside = new Database(join(api.dataDir, 'congress.sqlite'));
  closers.push(() => outside.close());
  outside.exec('begin immediate');
  const signOut = api.call('POST', '/auth/sign-out', { token });
  expect(await api.call('GET', '/health')).toMatchObject(OUTAGE);
  for (const path of ['/program/version', '/notices', '/account']) {
    expect((await api.call('GET', path, { token })).status).toBe(200);
  }
  outside.exec('commit');
  expect((await signOut).status).toBe(200);
});

/** A relay to the tests' PostgreSQL that can go silent on the connections open so far, or go down. */
async function startRelay(databaseUrl) {
  const url = new URL(databaseUrl);
  const folder = url.searchParams.get('host');
  const target = folder ? { path: `${folder}/.s.PGSQL.${url.port || 5432}` } : { host: url.hostname, port: url.port };
  const sockets = [];
  const relay = createServer((near) => {
    const far = connect(target);
    for (const socket of [near, far]) sockets.push(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  url.searchParams.delete('host');
  const stop = () => relay.close() && sockets.forEach((socket) => socket.destroy());
  closers.push(stop);
  return { url: url.href, stop, silence: () => sockets.forEach((socket) => socket.unpipe()) };
}

(DATABASE_KINDS.includes('postgres') ? describe : describe.skip)('PostgreSQL', () => {
  let relay, server;
  beforeEach(async () => {
    await start('postgres');
    relay = await startRelay(api.env.DATABASE_URL);
    server = await serve({ DATABASE_URL: relay.url });
  });

  test('a connection that goes silent is given up, and the server carries on with others', async () => {
    relay.silence();
    await expectProgramServed(server);
    await api.publish(...buildProgram({ mark: 'B' }));
    while ((await server.call('GET', '/program/version')).body.version < 2);
    while ((await server.call('GET', '/health')).status !== 200);
    expect((await server.call('GET', '/program/snapshot')).body.version).toBe(2);
  });

  test('while it is down, the program is served and unlocked from memory', async () => {
    await server.call('GET', '/health');
    relay.stop();
    await expectProgramServed(server);
    await expectGuessesCounted(server);
    for (const path of ['/health', '/notices']) expect(await server.call('GET', path)).toMatchObject(OUTAGE);
  });
});
