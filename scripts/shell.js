// Only Node's own modules: this runs before anything is installed.
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Runs a command as a named step, saying how long it has run while it lasts. Rejects if it fails. */
export function step(title, command, args, options = {}) {
  console.log(`\n== ${title}`);
  const began = Date.now();
  const seconds = () => Math.round((Date.now() - began) / 1000);
  const ticker = setInterval(() => console.log(`   ${title}: ${seconds()} s so far`), 20_000);
  return new Promise((resolve, reject) => {
    spawn(command, args, {
      cwd: ROOT,
      stdio: 'inherit',
      shell: command === 'npm' && process.platform === 'win32',
      ...options,
    })
      .on('error', reject)
      .on('close', (code) => (code === 0 ? resolve() : reject(new Error(`${title} failed.`))));
  })
    .then(() => console.log(`   ${title}: done in ${seconds()} s`))
    .finally(() => clearInterval(ticker));
}

export async function installPackages() {
  const stamp = join(ROOT, 'node_modules', '.installed');
  const wanted = createHash('sha256')
    .update(readFileSync(join(ROOT, 'package-lock.json')))
    .digest('hex');
  // Packages that someone installed by hand have npm's own record and no stamp of ours.
  const installed = existsSync(stamp)
    ? readFileSync(stamp, 'utf8') === wanted
    : existsSync(join(ROOT, 'node_modules', '.package-lock.json'));
  if (!installed)
    await step('Installing packages (a few minutes, once)', 'npm', ['ci', '--include=dev', '--no-audit', '--no-fund']);
  if (!installed || !existsSync(stamp)) writeFileSync(stamp, wanted);
}

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs a script's work, and ends with a plain message if it fails. */
export const main = (work) =>
  work().catch((error) => {
    console.error(error.message);
    process.exit(1);
  });
