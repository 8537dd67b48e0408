import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { ROOT, step } from '../shell.js';
import { writeFirstScreen } from './firstScreen.js';
import { DESK_SCRIPT, finishPage } from './page.js';

const APP = join(ROOT, 'mobile');
const DIST = join(APP, 'dist');
const STAMP = '.sources';
const BRANDED = /\/(favicon|apple-touch-icon|icon-\d+|manifest)\.(png|webmanifest)/;
const MAP_SCRIPT = /\/ZoomableMap-\w+\.js$/;

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();

function hashSources(quick) {
  const hash = createHash('sha256');
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  hash.update(JSON.stringify([quick, settings.sort()]));
  const files = [
    join(ROOT, 'package-lock.json'),
    ...readdirSync(APP)
      .filter((name) => /\.(js|css)$/.test(name))
      .map((name) => join(APP, name)),
    ...['core', 'mobile/src', 'mobile/public', 'scripts/web'].flatMap((folder) => filesIn(join(ROOT, folder))),
  ];
  for (const file of files.filter((name) => !name.endsWith('.test.js')))
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}

export function exportWeb(title, folder, env) {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  return step(title, process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', folder], {
    cwd: APP,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

export async function writeServiceWorker(folder) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    // Only what the app cannot open without, since a first visit is not ready offline until all of it has arrived.
    globPatterns: ['**/*.{html,js,css,png}'],
    globIgnores: ['*.png', 'assets/fonts/*', '**/ZoomableMap-*', `**/${DESK_SCRIPT}*`],
    runtimeCaching: [
      // A publish can change the icons and the manifest, so their stored copies serve only when the server cannot.
      { urlPattern: BRANDED, handler: 'NetworkFirst', options: { networkTimeoutSeconds: 15 } },
      // The extras are kept once they have been asked for: see platform/appCache.web.js.
      { urlPattern: /\/assets\/fonts\//, handler: 'CacheFirst', options: { cacheName: 'fonts' } },
      { urlPattern: MAP_SCRIPT, handler: 'CacheFirst', options: { cacheName: 'map', expiration: { maxEntries: 2 } } },
    ],
    swDest: join(folder, 'sw.js'),
    mode: 'production',
    sourcemap: false,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(program|images|notices|health)(\/|\?|$)/, BRANDED],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  });
  // Workbox only warns of a file it left out, and the app would then fail offline.
  if (warnings.length) throw new Error(warnings.join('\n'));
}

const compress = (folder, quick) =>
  Promise.all(
    filesIn(folder)
      .filter((file) => /\.(html|js|css|webmanifest)$/.test(file))
      .map(async (file) => {
        const bytes = readFileSync(file);
        const params = { [constants.BROTLI_PARAM_QUALITY]: quick ? 4 : 11 };
        writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
        writeFileSync(`${file}.gz`, await promisify(gzip)(bytes));
      }),
  );

/** Builds mobile/dist, unless it was built from the same sources. `quick` compresses less. */
export async function buildWeb({ quick = false } = {}) {
  const sources = hashSources(quick);
  if (existsSync(join(DIST, STAMP)) && readFileSync(join(DIST, STAMP), 'utf8') === sources) return;

  const next = join(APP, 'dist-next');
  await exportWeb('Building the web app (about a minute)', next);
  rmSync(join(next, 'metadata.json'), { force: true });
  await finishPage(next);
  await writeFirstScreen(next);
  await writeServiceWorker(next);
  await compress(next, quick);
  writeFileSync(join(next, STAMP), sources);
  rmSync(DIST, { recursive: true, force: true });
  renameSync(next, DIST);
}
