// Runs a command with TEST_DATABASE_URL pointing at a private PostgreSQL cluster, which is removed afterwards.
// Example: node scripts/with-postgres.js npm run test:server -- backend/tests/contract
import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { freePort } from './shell.js';

const DEBIAN_DIR = '/usr/lib/postgresql';

function findBinaries() {
  const versions = existsSync(DEBIAN_DIR) ? readdirSync(DEBIAN_DIR).sort((a, b) => b - a) : [];
  const dirs = [...process.env.PATH.split(delimiter), ...versions.map((version) => join(DEBIAN_DIR, version, 'bin'))];
  return dirs.find((dir) => existsSync(join(dir, 'initdb')));
}

// PostgreSQL refuses to run as root.
function clusterOwner() {
  if (process.getuid() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: id('-u'), gid: id('-g') };
}

const [command, ...args] = process.argv.slice(2);
const binaries = findBinaries();
if (!command || !binaries) {
  console.error(
    command ? 'PostgreSQL is not installed (Debian: apt-get install postgresql).' : 'Give a command to run.',
  );
  process.exit(1);
}

const owner = clusterOwner();
const dir = mkdtempSync(join(tmpdir(), 'congress-postgres-'));
const data = join(dir, 'data');
const password = randomBytes(16).toString('hex');
const run = (name, ...options) =>
  execFileSync(join(binaries, name), ['-D', data, ...options], {
    ...owner,
    cwd: dir,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

try {
  writeFileSync(join(dir, 'password'), password);
  if (owner.uid) for (const path of [dir, join(dir, 'password')]) chownSync(path, owner.uid, owner.gid);
  run(
    'initdb',
    '-U',
    'congress',
    '--pwfile=password',
    '--auth=scram-sha-256',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  const port = await freePort();
  run('pg_ctl', '--wait', '--log=log', '-o', `-h 127.0.0.1 -p ${port} -k ''`, 'start');

  const env = { ...process.env, TEST_DATABASE_URL: `postgres://congress:${password}@127.0.0.1:${port}/postgres` };
  const child = spawn(command, args, { env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  process.exitCode = (await once(child, 'exit'))[0] ?? 1;
} finally {
  if (existsSync(join(data, 'postmaster.pid'))) run('pg_ctl', '--wait', '--mode=immediate', 'stop');
  rmSync(dir, { recursive: true, force: true });
}
