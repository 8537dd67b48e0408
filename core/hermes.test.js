import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import { bruteForceSearch } from './testing/bruteForceSearch.js';
import probe from './testing/engineProbe.js';
import { bundleForHermes, compileForHermes, hermesRunsHere } from './testing/hermes.js';
import { congress, queries } from './testing/searchArbitraries.js';
import { at, buildPerson, buildSession, buildSnapshot, buildTalk } from './testing/snapshots.js';
import { EQUIVALENTS } from './text/foldTables.js';
import { MINUTE, writeTime } from './time/clock.js';

const WORDS = [
  '心不全',
  'ﾘﾊﾋﾞﾘ',
  'りはびり',
  '頸部',
  'ＣＴ',
  'VO<SUB>2</SUB>',
  'Müller',
  '𠮷田',
  '髙橋',
  'か\u3099ん',
  ' ',
];
const phrase = (maxLength) => fc.string({ unit: fc.constantFrom(...WORDS), minLength: 1, maxLength, size: 'max' });
const instant = (minutes) => Date.parse(at('08:00')) + minutes * 5 * MINUTE;
const time = (minutes) => writeTime(instant(minutes), 540);

const names = fc.sample(fc.record({ nameJa: phrase(2), nameKana: phrase(2), nameEn: phrase(2) }), 50);
const slots = fc.sample(fc.noBias(fc.tuple(fc.nat(450), fc.nat(30), fc.subarray(['a', 'b', 'c']), phrase(3))), 60);
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, n) => String.fromCharCode(from + n)).join('');

const input = {
  snapshot: buildSnapshot({
    people: names.map((fields, n) => buildPerson(`p${n}`, fields)),
    sessions: slots.map(([start, length, roomIds, titleJa], n) =>
      buildSession(`s${n}`, { titleJa, roomIds, start: time(start), end: time(start + length) }),
    ),
    talks: slots.map(([start, , , titleJa], n) =>
      buildTalk(`t${n}`, `s${n}`, { titleJa, start: time(start), authorIds: [`p${n % 50}`], hasAbstract: true }),
    ),
  }),
  abstracts: fc.sample(phrase(60), 60).map((bodyJa, n) => ({ talkId: `t${n}`, bodyJa, bodyEn: '' })),
  queries: ['り', 'リハビリ', 'ct 頚部', 'vo2', 'muller', '吉', 'がん 高橋', 't7', '(', ' '],
  congresses: fc.sample(fc.tuple(congress, queries), 25).map(([one, typed]) => ({ ...one, typed })),
  instants: Array.from({ length: 60 }, (_, n) => instant(n * 9 - 20)),
  // Latin, Greek, kana, enclosed and squared signs, full and half width, and every variant.
  characters: [
    range(0x20, 0x24f),
    range(0x391, 0x3c9),
    range(0x3000, 0x32fe),
    range(0x3300, 0x33ff),
    range(0xff01, 0xffee),
    ...EQUIVALENTS.keys(),
  ].join(''),
};

const runsHere = hermesRunsHere();
const title = runsHere
  ? 'Hermes gives the same results as Node'
  : `Hermes is not compared with Node: its binary does not run on ${process.platform} ${process.arch}`;

(runsHere ? describe : describe.skip)(title, () => {
  let onHermes;
  let onNode;
  beforeAll(() => {
    const dir = mkdtempSync(join(tmpdir(), 'hermes-'));
    try {
      const bundle = bundleForHermes(fileURLToPath(new URL('testing/engineProbe.js', import.meta.url)));
      onHermes = compileForHermes(bundle, input, join(dir, 'probe'))();
    } finally {
      rmSync(dir, { recursive: true });
    }
    onNode = JSON.parse(JSON.stringify(probe(input)));
  });

  test.each(['folding', 'search', 'generated', 'names', 'time', 'layout'])('%s', (part) => {
    expect(onNode[part].length).toBeGreaterThan(1);
    expect(onHermes[part]).toEqual(onNode[part]);
  });

  test('search finds what a brute-force search finds', () => {
    const expected = input.congresses.map(({ typed, snapshot, ...sources }) =>
      typed.map(bruteForceSearch(snapshot, sources)),
    );
    expect(onHermes.generated.map((results) => results.map(({ found }) => [...found].sort()))).toEqual(expected);
  });
});
