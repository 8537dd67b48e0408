import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const BIN = fileURLToPath(new URL('../../bin/congress.js', import.meta.url));

// Whatever the shell has set, a test never reaches a real database or mail server, and reads English.
const ISOLATED = { DATABASE_URL: '', SMTP_URL: '', TRUST_PROXY: '', HOST: '127.0.0.1', PORT: '0', LC_ALL: 'C' };

/** Starts the command. `finished` resolves to `{code, signal, stdout, stderr}`; `output()` is all it has printed. */
export function startCommand(args, { env, input = '', bin = BIN, cwd } = {}) {
  const child = spawn(process.execPath, [bin, ...args], { cwd, env: { ...process.env, ...ISOLATED, ...env } });
  const printed = { stdout: '', stderr: '' };
  for (const name of Object.keys(printed))
    child[name].setEncoding('utf8').on('data', (text) => (printed[name] += text));
  child.stdin.on('error', () => {}).end(input);
  const finished = once(child, 'close').then(([code, signal]) => ({ code, signal, ...printed }));
  return { child, finished, output: () => printed.stdout + printed.stderr };
}

export const runCommand = (args, options) => startCommand(args, options).finished;

/** Resolves once `congress serve` listens. */
export function startServe(options) {
  const serving = startCommand(['serve'], options);
  return new Promise((resolve, reject) => {
    serving.child.stdout.on('data', function watch() {
      const url = /^Ready at (\S+)\n/m.exec(serving.output())?.[1];
      if (!url) return;
      serving.child.stdout.off('data', watch);
      resolve({ ...serving, url });
    });
    serving.finished.then(() => reject(new Error(`congress serve stopped:\n${serving.output()}`)));
  });
}
