// Reads the exports of all three platforms, and has Hermes compile the phones'.
import { execFileSync } from 'node:child_process';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { readWorkbook } from '../../../backend/app/services/workbook/readWorkbook.js';
import { SAMPLE_PASSWORD, writeSampleWorkbook } from '../../../backend/database/seeders/sample/index.js';
import { findTexts } from '../../../backend/tests/support/leaks.js';
import { expo } from './support/expo.mjs';

// React Native's Hermes compiler for Linux is built for x64 alone.
const HERMES_FOLDER = { 'linux x64': 'linux64-bin', 'darwin x64': 'osx-bin', 'darwin arm64': 'osx-bin' }[
  `${process.platform} ${process.arch}`
];

let dir;
let sample;
let files;

beforeAll(async () => {
  dir = await mkdtemp(join(tmpdir(), 'congress-sample-'));
  await writeSampleWorkbook(join(dir, 'sample'));
  sample = await readWorkbook(join(dir, 'sample'));

  const entries = await readdir(process.env.CONGRESS_EXPORTS, { recursive: true, withFileTypes: true });
  const paths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
  files = await Promise.all(paths.map(async (name) => ({ name, bytes: await readFile(name) })));
});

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
    ['code', /\.js$/],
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
});

(HERMES_FOLDER ? test : test.skip).each(['ios', 'android'])('Hermes compiles the %s bundle', async (platform) => {
  const compiler = join(
    dirname(createRequire(import.meta.url).resolve('hermes-compiler/package.json')),
    'hermesc',
    HERMES_FOLDER,
    'hermesc',
  );
  const { name } = files.find((file) => file.name.includes(`/js/${platform}/`) && file.name.endsWith('.js'));
  execFileSync(compiler, ['-emit-binary', '-w', '-Og', '-out', join(dir, platform), name]);
  expect(findTexts(await readFile(join(dir, platform)), ['Incorrect password'])).toHaveLength(1);
});

test('the command that Xcode and Gradle run refuses a release with no server address and the sample in it', async () => {
  const command = [
    'export:embed',
    '--platform',
    'android',
    '--dev',
    'false',
    '--minify',
    'false',
    '--bundle-output',
    join(dir, 'app.js'),
  ];
  await expect(expo(command, { env: { EXPO_PUBLIC_API_URL: '', CONGRESS_TRIAL_BUILD: '' } })).rejects.toThrow(
    /no server address.*holds the sample.*CONGRESS_TRIAL_BUILD=1/s,
  );
});
