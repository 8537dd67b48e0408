// Each install compiles SQLite's driver where npm finds no prebuilt one, and the git one also builds the web app.
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { jest } from '@jest/globals';
import { SAMPLE_PASSWORD } from '../../database/seeders/sample/index.js';
import { startLiveServer } from '../support/liveServer.js';
import { tryPassword } from '../support/programs.js';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
// Jest sets NODE_ENV, which would change the web build, and "npm run" ties any npm below it to this checkout.
const env = { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined, npm_config_local_prefix: undefined };

jest.setTimeout(20 * 60_000);

const run = async (command, args, cwd) =>
  (await promisify(execFile)(command, args, { cwd, env, maxBuffer: 2 ** 26 })).stdout.trim();

async function packedFile(dir) {
  return join(dir, await run('npm', ['pack', '--silent', '--pack-destination', dir], ROOT));
}

const gitUrl = async () =>
  `git+${pathToFileURL(ROOT).href.replace(/\/$/, '')}#${await run('git', ['rev-parse', 'HEAD'], ROOT)}`;

let dir, server;
beforeEach(async () => (dir = await mkdtemp(join(tmpdir(), 'congress-install-'))));
afterEach(async () => {
  await server?.stop();
  await rm(dir, { recursive: true });
});

test.each([
  ['the packed file', packedFile],
  ['a git URL', gitUrl],
])('installed from %s, it serves the app and publishes a workbook', async (_source, prepare) => {
  await writeFile(join(dir, 'package.json'), '{"private": true}');
  await run('npm', ['install', '--no-audit', '--no-fund', '--prefer-offline', await prepare(dir)], dir);
  const bin = join(dir, 'node_modules/.bin/congress');
  server = await startLiveServer({ bin, cwd: dir, env: { CONGRESS_DATA_DIR: '', HOME: dir } });
  expect(existsSync(join(dir, '.congress/congress.sqlite'))).toBe(true);
  expect((await tryPassword(server, SAMPLE_PASSWORD)).status).toBe(200);

  const page = String((await server.call('GET', '/timeline')).body);
  const files = [...page.matchAll(/(?:src|href)="(\/[^"]+)"/g)].map(([, path]) => path);
  expect(files).toContainEqual(expect.stringMatching(/^\/_expo\/.*\.js$/));
  for (const path of [...files, '/sw.js']) expect([path, (await server.call('GET', path)).status]).toEqual([path, 200]);
  // npm leaves some names out of a package.
  const assets = await readdir(join(dir, 'node_modules/congress-companion/mobile/dist'), { recursive: true });
  expect(assets).toEqual(expect.arrayContaining([expect.stringMatching(/\.woff2$/), '.firstScreen.mjs']));

  expect((await server.congress(['template', 'program.xlsx'])).code).toBe(0);
  await server.publish('program.xlsx');
  expect((await server.call('GET', '/program/version')).body.version).toBe(2);
  expect(await server.congress(['bundle'])).toMatchObject({ code: 1, stderr: expect.stringContaining('checkout') });
});
