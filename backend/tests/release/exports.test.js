// Builds the app for all three platforms, which takes minutes.
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { readWorkbook } from '../../app/services/workbook/readWorkbook.js';
import { SAMPLE_PASSWORD, writeSampleWorkbook } from '../../database/seeders/sample/index.js';
import { findTexts } from '../support/leaks.js';

const MOBILE = fileURLToPath(new URL('../../../mobile', import.meta.url));
const EXPO = createRequire(join(MOBILE, 'package.json')).resolve('expo/bin/cli');

let dir;
let sample;
let files;

beforeAll(async () => {
  dir = await mkdtemp(join(tmpdir(), 'congress-exports-'));
  await writeSampleWorkbook(join(dir, 'sample'));
  sample = await readWorkbook(join(dir, 'sample'));

  const output = join(dir, 'export');
  // Expo's Hermes compiler for Linux is built for x64 alone.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await promisify(execFile)(
    process.execPath,
    [EXPO, 'export', '--platform', 'all', '--source-maps', '--output-dir', output, ...bytecode],
    { cwd: MOBILE, env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const entries = await readdir(output, { recursive: true, withFileTypes: true });
  const paths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
  files = await Promise.all(paths.map(async (path) => ({ name: relative(output, path), bytes: await readFile(path) })));
}, 1_200_000);

afterAll(() => rm(dir, { recursive: true, force: true }));

/** The longest stretch that every format writes as it is: no markup, and nothing that JSON would escape. */
const plainStretch = (body) =>
  body
    .split(/<[^<>]*>|[<>&"'\\\n]/)
    .sort((a, b) => b.length - a.length)[0]
    .slice(0, 60);

describe.each(['ios', 'android', 'web'])('the %s export', (platform) => {
  const own = (pattern) => files.filter(({ name }) => name.includes(`/js/${platform}/`) && pattern.test(name));

  test.each([
    ['code', /\.(hbc|js)$/],
    ['source maps', /\.map$/],
  ])('has %s in which public text is found, in both languages', (_, pattern) => {
    const texts = ['Incorrect password', 'パスワードが正しくありません'];
    expect(new Set(own(pattern).flatMap(({ bytes }) => findTexts(bytes, texts)))).toEqual(new Set(texts));
  });
});

test('no exported file holds the password or any abstract', () => {
  const bodies = sample.abstracts.flatMap(({ bodyJa, bodyEn }) => [bodyJa, bodyEn]).filter(Boolean);
  expect(bodies.length).toBeGreaterThan(500);
  const secrets = [SAMPLE_PASSWORD, ...new Set(bodies.map(plainStretch))];
  const leaks = files.flatMap(({ name, bytes }) => findTexts(bytes, secrets).map((text) => `${name}: ${text}`));
  expect(leaks).toEqual([]);
}, 300_000);
