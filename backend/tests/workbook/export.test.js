import { existsSync, readdirSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { contentSchema } from '@congress/core/program/schema.js';
import { buildSession, buildSnapshot, buildTalk } from '@congress/core/testing/snapshots.js';
import ExcelJS from 'exceljs';
import fc from 'fast-check';
import { readPublished } from '../../app/services/program/editions.js';
import { exportArchive, exportWorkbook } from '../../app/services/workbook/export/exportWorkbook.js';
import { readUpload, readWorkbook } from '../../app/services/workbook/readWorkbook.js';
import { templateBytes } from '../../app/services/workbook/template.js';
import { readSettings } from '../../config/settings.js';
import { openDatabase } from '../../database/connection.js';
import { writeSampleWorkbook } from '../../database/seeders/sample/index.js';
import { layEarlierDatabase } from '../support/earlierRelease.js';
import { contentOf, importCsv, scratch, session, talk, workbook } from '../support/workbookImports.js';

const PROGRAMS = fileURLToPath(new URL('../../../../shared/programs', import.meta.url));
const OUTSIDE = existsSync(PROGRAMS) ? readdirSync(PROGRAMS).filter((name) => !name.includes('.')) : [];

const imagesOf =
  ({ images = [] }) =>
  async (name) =>
    images.find((image) => image.name === name)?.bytes;

async function expectRoundTrip(program, storedImage = imagesOf(program)) {
  const again = await readUpload([{ bytes: await exportWorkbook(program) }], { storedImage });
  expect(contentOf(again)).toEqual(program.content);
  expect(again.abstracts).toEqual(program.abstracts);
  return again;
}

async function imported(sheets) {
  const program = await importCsv(sheets);
  contentOf(program);
  return program;
}

test('the sample comes back whole, from the bare workbook and from the .zip with its images', async () => {
  const folder = scratch();
  await writeSampleWorkbook(folder);
  const sample = await readWorkbook(folder);
  expect((await expectRoundTrip(sample)).warnings).toEqual([]);
  const unpacked = await readUpload([{ bytes: await exportArchive(sample, imagesOf(sample)) }]);
  expect([contentOf(unpacked), unpacked.abstracts]).toEqual([sample.content, sample.abstracts]);
}, 120_000);

describe('a real program comes back whole', () => {
  for (const name of OUTSIDE) {
    test(`${name}`, async () => {
      const program = await readWorkbook(join(PROGRAMS, name));
      expect(contentOf(program).sessions.length).toBeGreaterThan(20);
      await expectRoundTrip(program);
    }, 120_000);
  }
});

test("the program in 1.2.1's database comes back whole", async () => {
  const dataDir = scratch();
  await mkdir(dataDir);
  await layEarlierDatabase({ dataDir, env: {} });
  const db = await openDatabase(readSettings({ CONGRESS_DATA_DIR: dataDir }));
  try {
    const { snapshotJson, abstractsJson } = await readPublished(db);
    const content = contentSchema.parse(JSON.parse(snapshotJson));
    const images = await db.selectFrom('images').select(['name', 'bytes']).execute();
    expect(content.floorMaps).toHaveLength(1);
    await expectRoundTrip({ content, abstracts: JSON.parse(abstractsJson).abstracts, images });
  } finally {
    await db.destroy();
  }
});

test("the template's examples, published for a trial, come back whole", async () => {
  await expectRoundTrip(await readUpload([{ bytes: await templateBytes() }]));
});

test('a text that starts like a formula is a text cell, and stays one when it is edited', async () => {
  const texts = ['=1+1', '=HYPERLINK("https://example.org","x")', '+81-3', '-5 kg', '@SUM(A1)'];
  const program = await imported(workbook({ talks: texts.map((titleJa, id) => talk({ id: `T${id}`, titleJa })) }));
  const book = await new ExcelJS.Workbook().xlsx.load(await exportWorkbook(program));
  const cells = texts.map((_, index) => book.getWorksheet('演題').getCell(`D${index + 3}`));
  expect(cells.map(({ value, type, numFmt }) => [value, type, numFmt])).toEqual(
    texts.map((text) => [text, ExcelJS.ValueType.String, '@']),
  );
  await expectRoundTrip(program);
});

test.each([
  ['an hour that is repeated', { date: '2027-10-31', start: '1:10 UTC+01:00', end: '1:05 UTC+00:00' }, {}],
  ['a session past midnight', { start: '23:30', end: '25:00' }, { start: '0:15', end: '24:30' }],
  ['a talk long before such a session', { start: '23:30', end: '25:00' }, { start: '2027-07-17 0:15' }],
  ['a talk on the day before its session', { start: '24:30', end: '25:00' }, { start: '23:50' }],
  ['midnight', { start: '0:00', end: '24:00' }, { start: '0:00' }],
])('times come back: %s', async (_, times, talkTimes) => {
  const congress = [{ id: 'c', nameJa: '学会', timeZone: 'Europe/London' }];
  await expectRoundTrip(await imported({ congress, sessions: [session(times)], talks: [talk(talkTimes)] }));
});

test.each(['会場', '合計', '※別館'])('a room called %s is not taken for part of the layout', async (room) => {
  await expectRoundTrip(await imported(workbook({ sessions: [session({ room }), session({ id: 'S2' })] })));
});

test("a published title that today's checks would refuse comes back as it is", async () => {
  const titles = ['M?ller法', '0', '#N/A', '【目的】調べた。【方法】測った。', '心\ufffd不全', 'ç¸ºã‚'];
  const talks = titles.map((titleJa, index) => buildTalk(`T${index}`, 'S1', { titleJa }));
  const content = buildSnapshot({ sessions: [buildSession('S1')], talks });
  const again = await readUpload([{ bytes: await exportWorkbook({ content, abstracts: [] }) }]);
  expect(contentOf(again).talks.map(({ titleJa }) => titleJa)).toEqual(titles);
});

test("talks are written in their session's order", async () => {
  const program = await imported(workbook({ talks: [talk(), talk({ id: 'T2' })] }));
  program.content.sessions[0].talkIds.reverse();
  const again = await readUpload([{ bytes: await exportWorkbook(program) }]);
  expect(contentOf(again).sessions[0].talkIds).toEqual(['T2', 'T1']);
});

describe('whatever imports', () => {
  const PIECES = [
    ...'心あｱＡa1𠮷≥,;"\'=+-<>&#※、，　 \t\n',
    ...['<sup>', '</SUP>', '<br>', '&lt;', '&amp;', '&ge;', '&#13;', 'lt;', 'amp;', 'ge;', '_x000D_', '共催：'],
  ];
  const text = fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 6 });
  const filled = text.map((start) => `${start}題`);
  const texts = (...fields) => Object.fromEntries(fields.map((field) => [field, text]));
  const oneOf = fc.constantFrom;
  const talks = fc.record({
    titleJa: filled,
    ...texts('titleEn', 'number', 'abstractJa', 'abstractEn', 'keywords', 'keyword1', 'board'),
    start: oneOf('', '9:10', '24:15'),
    authors: oneOf('', '山田 太郎 (A大学)', '林 花 (B病院); ○山田 太郎#2 (C病院)'),
    withdrawn: oneOf('', '', '○'),
  });
  const sessions = fc.record({
    titleJa: filled,
    category: filled,
    ...texts('titleEn', 'room', 'code', 'codeEn', 'labels', 'sponsor', 'sponsorEn', 'noteJa', 'descriptionJa', '単位'),
    end: oneOf('9:00', '10:30', '25:00'),
    chairs: oneOf('', '山田 太郎 (A大学); コメンテーター: 林 花'),
    cancelled: oneOf('', '中止'),
    talkMinutes: oneOf('', '7.5', '発表6分・質疑2分'),
  });
  const numbered = (records, prefix, base) =>
    fc
      .array(records, { minLength: 1, maxLength: 3 })
      .map((rows) => rows.map((row, at) => base({ ...row, id: prefix + at })));
  const workbooks = fc.record({
    congress: fc.tuple(
      fc.record({ id: oneOf('c'), nameJa: filled, ...texts('shortNameJa', 'contact'), color: oneOf('', '#1a2') }),
    ),
    sessions: numbered(sessions, 'S', session),
    talks: numbered(talks, 'T', (cells) => talk({ ...cells, sessionId: 'S0' })),
    exhibitors: fc.tuple(fc.record({ nameEn: filled, ...texts('nameJa', 'booth', 'descriptionEn', 'room') })),
    guide: fc.array(fc.record({ kind: oneOf('概要', 'access', '託児'), titleJa: filled, bodyJa: text }), {
      maxLength: 3,
    }),
    terms: fc.tuple(fc.record({ words: text })),
  });

  test(
    'is exported to a workbook that imports to the same program',
    () =>
      fc.assert(
        fc.asyncProperty(workbooks, async (sheets) => {
          const program = await importCsv(sheets);
          fc.pre(program.content !== null);
          await expectRoundTrip(program);
        }),
        { numRuns: 30 },
      ),
    120_000,
  );
});
