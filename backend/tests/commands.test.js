import { once } from 'node:events';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { sharedData } from '@congress/core/testing/sharedData.js';
import { SAMPLE_PASSWORD } from '../database/seeders/sample/index.js';
import { runCommand } from './support/command.js';
import { createStorage } from './support/databases.js';
import { startLiveServer } from './support/liveServer.js';
import { buildSheets, PASSWORD, tryPassword } from './support/programs.js';
import { writeCsvWorkbook } from './support/workbooks.js';

let storage, server;
beforeEach(async () => (storage = await createStorage()));
afterEach(async () => {
  await server?.stop();
  server = undefined;
  await storage.remove();
});

const workbook = (options) => writeCsvWorkbook(join(storage.dataDir, 'workbook'), buildSheets(options));
const congress = (args, options) => runCommand(args, { env: storage.env, ...options });
const failure = (text) => ({ code: 1, stderr: expect.stringContaining(text) });

test('staff go from the sample to their own congress while the server runs, and no secret is logged', async () => {
  server = await startLiveServer({ env: { LOG_LEVEL: 'debug' } });
  expect(server.logs()).toContain(SAMPLE_PASSWORD);
  expect(server.logs()).toContain('outbox');
  expect(await server.congress(['password', 'set'], { input: PASSWORD })).toMatchObject(failure('sample'));

  expect((await server.congress(['import', await workbook()])).stdout).toContain('Sessions: 2 added');
  const generated = /^Password: (\S+)$/m.exec((await server.congress(['publish'])).stdout)[1];
  expect((await server.call('GET', '/program/version')).body).toMatchObject({
    version: 2,
    congressId: 'test-congress',
  });
  const { token } = (await tryPassword(server, generated)).body;

  expect(await server.congress(['password', 'set'], { input: 'seven 7\n' })).toMatchObject(failure('8 to'));
  expect(await server.congress(['password', 'set'], { input: 'two long\nlines' })).toMatchObject(failure('one line'));
  const set = await server.congress(['password', 'set'], { input: `\uFEFF${PASSWORD}\r\n` });
  expect(set.stdout).toContain('test-congress');
  expect((await tryPassword(server, PASSWORD)).status).toBe(200);
  expect((await server.call('GET', `/program/abstracts?x=${PASSWORD}`, { token })).status).toBe(200);
  await server.call('POST', '/unlock', { body: `{"password": ${PASSWORD}` });
  await server.congress(['password', 'revoke']);
  expect((await server.call('GET', '/program/abstracts', { token })).status).toBe(401);

  expect(await server.kill('SIGTERM')).toMatchObject({ code: 0 });
  const lines = server
    .logs()
    .split('\n')
    .filter((line) => line.startsWith('{'));
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ path: '/unlock', status: 200 }),
  );
  const stored = await readFile(join(server.dataDir, 'congress.sqlite'), 'latin1');
  for (const secret of [PASSWORD, generated, token]) expect([server.logs(), stored].join()).not.toContain(secret);
  expect(server.logs()).not.toContain('secret A');

  await server.start();
  expect(server.logs()).not.toContain(SAMPLE_PASSWORD);
});

test('a revoke on an empty database fails, since it ends no token', async () => {
  expect(await congress(['password', 'revoke'])).toMatchObject(failure('nothing was revoked'));
});

test('a bad workbook leaves the draft as it was, and a large removal needs --yes', async () => {
  await congress(['import', await workbook({ sessions: 5 })]);
  const path = await workbook();
  await writeFile(join(path, 'sessions.csv'), 'id,titleJa\ns0,x\n');
  expect(await congress(['import', path])).toMatchObject(failure('Nothing was imported'));
  expect((await congress(['publish'])).stdout).toContain('Published version 1');
  expect(await congress(['publish'])).toMatchObject(failure('no draft'));

  expect((await congress(['import', await workbook()])).stdout).toContain('removes 3 of the 5 published sessions');
  expect(await congress(['publish'])).toMatchObject(failure('--yes'));
  expect((await congress(['publish', '--yes'])).stdout).toContain('Published version 2');
});

test('the preview shows that corrected words were read', async () => {
  await congress(['import', await workbook()]);
  await congress(['publish']);
  const sheets = buildSheets();
  Object.assign(sheets.sessions[1], { titleJa: '訂正', start: '09:30' });
  sheets.talks[0].abstractJa = '訂正';
  sheets.talks[1].authors = '山田 太郎';
  const { stdout } = await congress(['import', await writeCsvWorkbook(join(storage.dataDir, 'workbook'), sheets)]);
  expect(stdout.slice(stdout.indexOf('Sessions:')).split('\n').slice(0, -2)).toEqual([
    'Sessions: 0 added, 0 removed, 1 with a new time, 0 with a new room, 1 corrected',
    '  moved s1 訂正: 2027-07-17 09:00–10:00 会場 s1 -> 2027-07-17 09:30–10:00 会場 s1',
    '  corrected s1',
    '  changed s1 title: セッション A -> 訂正',
    'Talks: 0 added, 0 removed, 0 with a new time, 0 with a new room, 1 corrected',
    '  corrected t1',
    '  changed t1 speakers: (none) -> 山田 太郎',
    'Abstracts: 0 added, 0 removed, 1 corrected',
    '  corrected t0',
    'Also changed: people',
  ]);
});

const before = sharedData('programs/36c3-before');
(before ? test : test.skip)('the preview of a real update gives its counts', async () => {
  await congress(['import', before]);
  await congress(['publish']);
  const { stdout } = await congress(['import', sharedData('programs/36c3-after')]);
  expect(stdout).toContain('Sessions: 345 added, 25 removed, 79 with a new time, 29 with a new room');
});

test('a backup made while serving brings the program back', async () => {
  server = await startLiveServer({ workbook: await workbook() });
  const file = join(storage.dataDir, 'congress.backup');
  const snapshot = (await server.call('GET', '/program/snapshot')).body;
  expect((await server.congress(['backup', file])).stdout).toContain('version 1 of test-congress');
  await server.publish(await workbook({ mark: 'B' }));
  expect((await server.congress(['restore', file])).code).toBe(0);
  expect((await server.call('GET', '/program/snapshot')).body).toEqual(snapshot);
  expect(await readdir(server.dataDir)).toContainEqual(expect.stringMatching(/^before-restore/));
});

test('on SIGTERM the server finishes a request under way, then exits', async () => {
  server = await startLiveServer({ workbook: await workbook(), password: PASSWORD });
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const sent = request(`${server.url}/unlock`, { method: 'POST', headers });
  await once(sent, 'continue');
  const exited = server.kill('SIGTERM');
  while (!server.logs().includes('stopping')) await sleep(10);
  const [reply] = await once(sent.end(JSON.stringify({ password: PASSWORD })), 'response');
  expect(reply.resume().statusCode).toBe(200);
  expect(await exited).toMatchObject({ code: 0 });
});

test('a busy port, an unreachable database and a bad setting each get one plain line', async () => {
  server = await startLiveServer({ workbook: await workbook() });
  const { port } = new URL(server.url);
  const serve = (env) => runCommand(['serve'], { env: { ...server.env, ...env } });
  const results = [
    [await serve({ PORT: port }), `Port ${port} is already in use`],
    // PostgreSQL's client is sent to a folder of ours that has no socket in it.
    [
      await serve({ DATABASE_URL: `postgres://user:hunter2@localhost/db?host=${storage.dataDir}` }),
      'Cannot open the database',
    ],
    [await serve({ DATABASE_URL: 'mysql://user:hunter2@localhost/db' }), 'must start with postgres://'],
    [await serve({ PORT: 'eighty' }), 'PORT must be a number'],
    [await serve({ TRUST_PROXY: 'nginx' }), 'TRUST_PROXY must be'],
  ];
  for (const [result, message] of results) {
    expect(result).toMatchObject(failure(message));
    expect(result.stderr).toMatch(/^[^\n]+\n$/);
    expect(result.stderr).not.toContain('hunter2');
  }
});
