import { createHash } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { writeBundle } from '../app/services/program/bundle.js';
import { runCommand } from './support/command.js';
import { buildProgram } from './support/programs.js';
import { createTestApp } from './support/testApp.js';

// The files that a build copies as they are.
const PUBLIC = fileURLToPath(new URL('../../mobile/public', import.meta.url));
const [RED, BLUE, WHITE] = [
  [255, 0, 0],
  [0, 0, 255],
  [255, 255, 255],
];

let api;
beforeEach(async () => {
  api = await createTestApp({ env: { CONGRESS_WEB_DIR: PUBLIC } });
});
afterEach(() => api.close());

const get = (path, headers) => api.call('GET', path, { headers: { accept: '*/*', ...headers } });

async function manifestIn(language) {
  const { body } = await get('/manifest.webmanifest', { 'accept-language': language });
  return Buffer.isBuffer(body) ? JSON.parse(body) : body;
}

const wideLogo = ([r, g, b], format) =>
  sharp({ create: { width: 300, height: 100, channels: 4, background: { r, g, b } } })
    .toFormat(format, { lossless: true })
    .toBuffer();

function publish(fields, logo, extension = 'png') {
  const [content, abstracts] = buildProgram();
  const name = logo && `${createHash('sha256').update(logo).digest('hex').slice(0, 32)}.${extension}`;
  const logoUrl = logo ? `/images/${name}` : null;
  const imageSizes = logo ? { [logoUrl]: { width: 300, height: 100 } } : {};
  const congress = { ...content.congress, ...fields, logoUrl };
  return api.publish({ ...content, congress, imageSizes }, abstracts, logo ? [{ name, bytes: logo }] : []);
}

async function describeIcon(png) {
  const { data, info } = await sharp(png).raw().toBuffer({ resolveWithObject: true });
  const pixel = (at) => [...data.subarray(at * info.channels, (at + 1) * info.channels)];
  return { size: [info.width, info.height], corner: pixel(0), center: pixel(((info.height + 1) * info.width) / 2) };
}

test("the page and the manifest carry the congress's names and color, as text", async () => {
  const shortNameEn = '</title><script>"$&"</script>';
  await publish({ nameJa: '第33回学術集会', shortNameJa: '心リハ2027', shortNameEn, color: '#B0245A' });

  const page = String((await get('/timeline')).body);
  expect(page).toContain('<title>心リハ2027</title>');
  expect(page).toContain('name="apple-mobile-web-app-title" content="心リハ2027"');
  expect(page).toContain('name="theme-color" content="#B0245A"');
  expect(String((await get('/', { 'accept-language': 'en-US' })).body)).toContain(
    '<title>&lt;/title&gt;&lt;script&gt;&quot;$&amp;&quot;&lt;/script&gt;</title>',
  );
  expect(await manifestIn('ja')).toMatchObject({
    name: '第33回学術集会',
    short_name: '心リハ2027',
    theme_color: '#B0245A',
    start_url: '/timeline',
  });
  expect((await manifestIn('en')).short_name).toBe(shortNameEn);
});

test('the icons are made from the logo, and follow each publish', async () => {
  await publish({}, await wideLogo(RED, 'png'));
  const [{ src }] = (await manifestIn('ja')).icons;
  const first = await get(src);
  expect(first.headers).toMatchObject({ 'content-type': 'image/png', 'cache-control': 'no-cache' });
  expect(await describeIcon(first.body)).toEqual({ size: [192, 192], corner: WHITE, center: RED });
  const again = { 'if-none-match': first.headers.etag };
  expect((await get(src, again)).status).toBe(304);

  await publish({}, await wideLogo(BLUE, 'webp'), 'webp');
  expect((await manifestIn('ja')).icons[0].src).not.toBe(src);
  expect((await describeIcon((await get(src, again)).body)).center).toEqual(BLUE);
  expect((await describeIcon((await get('/apple-touch-icon.png')).body)).size).toEqual([180, 180]);
});

test('with no program, no logo or one that cannot be drawn, the default icon serves', async () => {
  const plain = await readFile(join(PUBLIC, 'icon-512.png'));
  expect((await get('/icon-512.png')).body).toEqual(plain);
  expect((await manifestIn('ja')).short_name).toBe('学術集会');

  await publish({ nameJa: '第33回学術集会' });
  expect((await get('/icon-512.png')).body).toEqual(plain);
  expect(await manifestIn('ja')).toMatchObject({ short_name: '第33回学術集会', theme_color: '#215878' });

  await publish({}, Buffer.from('damaged'));
  expect((await get('/icon-512.png')).body).toEqual(plain);
});

test("a bundle holds the logo and a store's icons, until the logo goes", async () => {
  const dir = join(api.dataDir, 'bundle');
  const icon = async (name) => describeIcon(await readFile(join(dir, 'icons', name)));
  await publish({}, await wideLogo(RED, 'png'));
  await writeBundle(api.db, dir);
  expect(await readdir(join(dir, 'images'))).toHaveLength(1);
  expect(await icon('icon.png')).toEqual({ size: [1024, 1024], corner: WHITE, center: RED });
  expect((await icon('adaptive-icon.png')).center).toEqual(RED);
  expect((await icon('splash-icon.png')).corner[3]).toBe(0);

  await publish({});
  await writeBundle(api.db, dir);
  expect(await readdir(dir)).not.toContain('icons');
});

test('whoever adds an exhibitor is told when the program has no such booth', async () => {
  const [content, abstracts] = buildProgram();
  const texts = { nameJa: '医学書店', nameEn: '', url: '', descriptionJa: '', descriptionEn: '' };
  const exhibitors = [{ id: 'books', booth: 'A-1', logoUrl: null, roomId: null, ...texts }];
  await api.publish({ ...content, exhibitors }, abstracts);
  const add = (booth) =>
    runCommand(['account', 'add', 'booth@example.org', '--role', 'exhibitor', '--booth', booth], { env: api.env });
  expect((await add('A-2')).stdout).toContain('No exhibitor in the program');
  expect(await add('ａ－１')).toMatchObject({ code: 0, stdout: expect.not.stringContaining('No exhibitor') });
});
