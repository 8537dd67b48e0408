import { createHash } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { createTestApp } from './support/testApp.js';

const PAGE = '<!doctype html><script>early()</script><script src="/_expo/app-1a.js" defer></script>';
const FILES = {
  'dist/index.html': PAGE,
  'dist/sw.js': 'worker()',
  'dist/.build-stamp': 'private',
  'dist/_expo/app-1a.js': 'app()',
  'dist/_expo/app-1a.js.gz': gzipSync('app()'),
  'dist/assets/__node_modules/@expo/font.2b.ttf': 'font',
  'outside.txt': 'private',
};

let api, root;
beforeAll(async () => {
  root = await mkdtemp(join(tmpdir(), 'congress-web-'));
  api = await createTestApp({ env: { CONGRESS_WEB_DIR: join(root, 'dist') } });
});
beforeEach(async () => {
  for (const [name, content] of Object.entries(FILES)) {
    await mkdir(dirname(join(root, name)), { recursive: true });
    await writeFile(join(root, name), content);
  }
});
afterAll(() => Promise.all([api.close(), rm(root, { recursive: true })]));

const visit = (path, accept = 'text/html,*/*;q=0.8') => api.call('GET', path, { headers: { accept } });

test.each([
  '/',
  '/index.html',
  '/timeline',
  '/sessions/1.2',
  '/talks/O-1%2F2.js',
  '/search?q=%E5%BF%83',
  '/more/notices',
])('%s opens the app', async (path) => {
  for (const reply of [await visit(path), await visit(path, '*/*')]) {
    expect(reply).toMatchObject({ status: 200, body: Buffer.from(PAGE), headers: { 'cache-control': 'no-cache' } });
  }
});

test.each([
  ['/_expo/app-old.js', undefined],
  ['/program/other', undefined],
  ['/missing.js', '*/*'],
  ['/timeline', 'application/json, */*'],
  ['/.build-stamp', '*/*'],
  ['/assets/../../outside.txt', '*/*'],
  ['/assets/..%2F..%2Foutside.txt', '*/*'],
])('%s is not found', async (path, accept) => {
  expect(await visit(path, accept)).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
});

test('hashed files are kept for good and sent precompressed, and the worker is always checked', async () => {
  expect(await api.call('GET', '/_expo/app-1a.js', { headers: { 'accept-encoding': 'br, gzip' } })).toMatchObject({
    body: FILES['dist/_expo/app-1a.js.gz'],
    headers: {
      'content-encoding': 'gzip',
      'content-type': expect.stringContaining('javascript'),
      'cache-control': 'public, max-age=31536000, immutable',
      vary: 'accept-encoding',
    },
  });
  expect((await visit('/assets/__node_modules/%40expo/font.2b.ttf')).body).toEqual(Buffer.from('font'));
  expect((await visit('/sw.js')).headers['cache-control']).toBe('no-cache');
});

test("the page may run its own scripts alone, works over plain HTTP, and keeps a popup's opener", async () => {
  const { headers } = await visit('/');
  const policy = headers['content-security-policy'].split(';');
  expect(policy).toContain(`script-src 'self' 'sha256-${createHash('sha256').update('early()').digest('base64')}'`);
  expect(policy).toContain("frame-ancestors 'none'");
  expect(policy).not.toContain('upgrade-insecure-requests');
  expect(headers['cross-origin-opener-policy']).toBe('unsafe-none');
});

test('without a build, it says what to run', async () => {
  await rm(join(root, 'dist'), { recursive: true });
  const reply = await visit('/timeline');
  expect([reply.status, String(reply.body)]).toEqual([503, expect.stringContaining('npm run build')]);
});
