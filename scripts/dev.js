// One address for development. It passes the API to a backend that restarts when a file changes, and the rest to Expo's
// server, which refreshes the page in place. The app so finds its server on its own origin, as it does in production.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { createRequire } from 'node:module';
import { connect } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { isApiPath } from '../backend/config/paths.js';
import { readSettings } from '../backend/config/settings.js';
import { freePort, installPackages, main, ROOT } from './shell.js';
import { allIcons } from './web/icons.js';
import { addFonts } from './web/page.js';

const BACKEND_READY = /^Ready at /;
const EXPO_READY = /^Waiting on /;

const children = [];

function stop(code) {
  for (const child of children) child.kill();
  process.exit(code);
}

/** Starts a server, and has `print` show all that it says but the line with its private address. Resolves at that line. */
function startServer(args, { cwd, env, ready, print = console.log }) {
  const stdio = ['ignore', 'pipe', 'inherit'];
  const child = spawn(process.execPath, args, { cwd, env: { ...process.env, ...env }, stdio });
  children.push(child.on('exit', (code) => stop(code ?? 0)));
  return new Promise((resolve) => {
    createInterface(child.stdout).on('line', (line) => (ready.test(line) ? resolve() : print(line)));
  });
}

/** Its link for the first account must lead to `url`, where the app is, and it need not ask for a build. */
const startBackend = (port, url) =>
  startServer(['--watch', '--watch-preserve-output', 'backend/bin/congress.js', 'serve'], {
    cwd: ROOT,
    env: { PORT: port, HOST: '127.0.0.1', LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn' },
    ready: BACKEND_READY,
    print: (line) => line.includes('npm run build') || console.log(line.replace(`http://127.0.0.1:${port}`, url)),
  });

const startExpo = (port) =>
  startServer([createRequire(import.meta.url).resolve('expo/bin/cli'), 'start', '--localhost', '--port', port], {
    cwd: join(ROOT, 'mobile'),
    // With CI set, Expo watches no files.
    env: { CI: '0', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    ready: EXPO_READY,
  });

/** Holds a request while the backend restarts, for as long as the app would wait for it. */
async function untilListening({ host, port }) {
  for (const deadline = Date.now() + 15_000; Date.now() < deadline; await sleep(100)) {
    const socket = connect(port, host);
    const isUp = await once(socket, 'connect').catch(() => false);
    socket.destroy();
    if (isUp) return;
  }
}

/** The font files by URL, which a build would have put beside the page. */
function readFonts() {
  const files = new Map([['/fonts/icons.css', allIcons()]]);
  addFonts((name, content) => {
    files.set(`/fonts/${name}`, content);
    return `/fonts/${name}`;
  });
  return files;
}

async function createFront({ backend, expo }) {
  const { createProxyServer } = await import('httpxy');
  const proxy = createProxyServer();
  const fonts = readFonts();
  async function pass(request, response) {
    if (fonts.has(request.url)) {
      const type = request.url.endsWith('.css') ? 'text/css' : 'application/octet-stream';
      response.writeHead(200, { 'content-type': type }).end(fonts.get(request.url));
      return;
    }
    const target = isApiPath(request.url) ? backend : expo;
    if (target === backend) await untilListening(backend);
    await proxy.web(request, response, { target });
  }
  return createServer((request, response) => pass(request, response).catch(() => response.destroy())).on(
    'upgrade',
    (request, socket, head) => proxy.ws(request, socket, { target: expo }, head).catch(() => socket.destroy()),
  );
}

await main(async () => {
  const { port, host } = readSettings();
  await installPackages();
  const backend = { host: '127.0.0.1', port: await freePort() };
  const expo = { host: 'localhost', port: await freePort() };
  const front = (await createFront({ backend, expo })).listen(port, host);
  await once(front, 'listening');
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stop(0));
  const url = `http://${host}:${front.address().port}`;
  await Promise.all([startBackend(backend.port, url), startExpo(expo.port)]);
  console.log(`Ready at ${url}\nThe first page takes a minute or two to build.`);
});
