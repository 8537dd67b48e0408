import { rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Encoding from 'encoding-japanese';
import { readWorkbook } from '../../app/services/workbook/readWorkbook.js';
import { formatReport } from '../../app/services/workbook/reportText.js';
import {
  contentOf,
  expectRefusal,
  FORMATS,
  importCsv,
  scratch,
  session,
  talk,
  workbook,
} from '../support/workbookImports.js';
import { toLines, writeCsvWorkbook } from '../support/workbooks.js';

const SHEETS = workbook({
  sessions: [
    session({ chairs: '髙橋 一郎 (A大学); 山﨑 花子; 林 健; 森 恵' }),
    session({ id: 'S2', titleJa: '①ｶﾅ～"引用", 表; 能', room: '' }),
  ],
  talks: [talk({ number: 'O-1', authors: '山田 太郎; 佐藤 花子', abstractJa: '【目的】一行目\n二行目,\t"三"' })],
});

const program = (result) => ({ ...contentOf(result), abstracts: result.abstracts });
const eachSheet = (change) =>
  Object.fromEntries(Object.entries(SHEETS).map(([name, rows]) => [name, change(toLines(rows))]));
const eachHeading = (change) => eachSheet(([header, ...rows]) => [header.map(change), ...rows]);
const wide = (text) => text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
const shiftJis = (text) => Buffer.from(Encoding.convert(text, { from: 'UNICODE', to: 'SJIS', type: 'array' }));
const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

const JAPANESE = {
  大会: [['大会ID', '大会名'], ...toLines(SHEETS.congress).slice(1)],
  セッション: [
    ['セッションID', 'セッション名', 'カテゴリ', '会場', '日付', '開始', '終了', '座長'],
    ...toLines(SHEETS.sessions).slice(1),
  ],
  演題一覧: [
    ['演題ＩＤ', 'ｾｯｼｮﾝID', '演題名\n（日本語）', '演題番号', '著者', '抄録'],
    ...toLines(SHEETS.talks).slice(1),
  ],
};

let clean;
beforeAll(async () => void (clean = program(await importCsv(SHEETS))));

test('the clean file keeps its text as written', () => {
  expect(clean.sessions[1].titleJa).toBe('①ｶﾅ～"引用", 表; 能');
  expect(clean.abstracts).toEqual([{ talkId: 'T1', bodyJa: '【目的】一行目\n二行目,\t"三"', bodyEn: '' }]);
  expect(clean.people.map((person) => person.nameJa)).toEqual([
    '髙橋 一郎',
    '山﨑 花子',
    '林 健',
    '森 恵',
    '山田 太郎',
    '佐藤 花子',
  ]);
});

describe.each(FORMATS)('%s gives the same program', (_format, importSheets) => {
  test.each([
    ['as it is', SHEETS],
    [
      'with a title above the header',
      eachSheet((lines) => [['第33回 学術集会, 日程; 確定版'], [''], ['更新', '2027/6/1'], ...lines]),
    ],
    ['with empty rows', eachSheet((lines) => lines.flatMap((line) => [[''], line.map(() => ' '), line]))],
    ['with an empty first column', eachSheet((lines) => lines.map((line) => ['', ...line]))],
    ['with columns in reverse order', eachSheet((lines) => lines.map((line) => line.toReversed()))],
    ['with upper-case headings', eachHeading((heading) => heading.toUpperCase())],
    ['with full-width headings', eachHeading(wide)],
    ['with spaced headings', eachHeading((heading) => ` ${heading.replace(/[A-Z]/, ' $&')} *`)],
    ['with Japanese sheet and column names', JAPANESE],
    [
      'with sheet names in another case and width',
      { Congress: SHEETS.congress, ＳＥＳＳＩＯＮＳ: SHEETS.sessions, TALKS: SHEETS.talks },
    ],
    ['with spaces around cells', eachSheet((lines) => lines.map((line) => line.map((cell) => `\u3000${cell}\u00a0 `)))],
    [
      'with the header repeated and a footnote',
      eachSheet((lines) => [...lines, lines[0], ['※予定は変わることがあります']]),
    ],
    ['with optional sheets left empty', { ...SHEETS, rooms: [['nameJa']], guide: [['']] }],
  ])('%s', async (_form, sheets) => {
    expect(program(await importSheets(sheets))).toEqual(clean);
  });

  test('with unknown columns and sheets, which are named and never stored or echoed', async () => {
    const talks = [{ ...SHEETS.talks[0], パスワード: 'hunter2', 備考: '\ufffd#REF!hunter2', '': 'hunter2' }];
    const result = await importSheets({ ...SHEETS, talks, 会計: [{ id: 'hunter2' }] });
    expect(program(result)).toEqual(clean);
    expect(formatReport(result)).toMatch(/会計.*not read[^]*"パスワード", "備考", I \(no heading\)/);
    expect(JSON.stringify(result)).not.toContain('hunter2');
  });
});

describe.each([',', ';', '\t'])('CSV separated by %j gives the same program', (delimiter) => {
  test.each([
    ['UTF-8 with a BOM', (text) => `\ufeff${text}`],
    ['Shift_JIS', shiftJis],
    ['UTF-16LE', utf16],
    ['UTF-16BE', (text) => utf16(text).swap16()],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['CR', (text) => text.replaceAll('\n', '\r')],
    ['a file with a sep= line', (text) => `sep=${delimiter}\n${text}`],
  ])('in %s', async (_form, encode) => {
    expect(program(await importCsv(SHEETS, { delimiter, encode }))).toEqual(clean);
    expect(program(await importCsv(JAPANESE, { delimiter, encode }))).toEqual(clean);
  });
});

async function importSessionsFile(bytes) {
  const folder = await writeCsvWorkbook(scratch(), workbook());
  await writeFile(join(folder, 'sessions.csv'), bytes);
  return readWorkbook(folder);
}

const HEADER = 'id,category,room,date,start,end,titleJa\n';
const ROW = 'S1,a,b,2027/7/17,9:00,10:00,';

test("Windows' additions to Shift_JIS are read from their own bytes", async () => {
  const result = await importSessionsFile(
    Buffer.concat([Buffer.from(HEADER + ROW), Buffer.from('fbfcfab1eee0ed95874087548160', 'hex')]),
  );
  expect(contentOf(result).sessions[0].titleJa).toBe('髙﨑髙﨑①Ⅰ～');
});

test('a user-defined character of Shift_JIS in a name is warned of', async () => {
  const start = shiftJis(`${HEADER.trim()},chairs\n${ROW}学会,渡`);
  const { warnings } = await importSessionsFile(Buffer.concat([start, Buffer.from('f040', 'hex')]));
  expect(warnings).toMatchObject([{ column: 'chairs', message: expect.stringContaining('渡?') }]);
});

// As Latin-1, \x92 is written as the byte that Windows-1252 has for ’, \x85 for … and \x96 for –.
test.each([
  'P\xe9rez',
  'Schr\xf6der',
  '\xe9l\xe9ments',
  'Reabilita\xe7\xe3o',
  'Don\x92t stop',
  'I\x92m',
  'Wait\x85 what',
  'Wait\x85what',
  'Heart\x96lung',
  '5 \xb5g \xb1 2 at 37\xb0C',
  '\xab\xc9cole\xbb',
])('%j in Windows-1252 is refused, and never published as Japanese', async (title) => {
  const result = await importSessionsFile(Buffer.from(`${HEADER}${ROW}${title}\n`, 'latin1'));
  expectRefusal(result, { row: 2, column: 'titleJa' }, 'CSV UTF-8');
});

test.each([
  ['Müller', Buffer.from('Müller', 'latin1')],
  ['Café', Buffer.from('Café', 'latin1')],
  ['心臓リハビリ', Buffer.from('bfb4c2a1a5eaa5cfa5d3a5ea', 'hex')],
])('%s is read from a code page that no other resembles', async (title, bytes) => {
  const result = await importSessionsFile(Buffer.concat([Buffer.from(HEADER + ROW), bytes, Buffer.from('\n')]));
  expect(contentOf(result).sessions[0].titleJa).toBe(title);
});

test.each(['学会', '第1会場', 'Q＆A', 'CPXのABC', 'ﾘﾊﾋﾞﾘ', 'COPD患者'])(
  'a Shift_JIS file with no more Japanese than %s is read',
  async (title) => {
    expect(contentOf(await importSessionsFile(shiftJis(HEADER + ROW + title))).sessions[0].titleJa).toBe(title);
  },
);

test.each([
  ['第1会場', '第2会場'],
  ['ﾒｲﾝﾎｰﾙ', 'ﾎﾟｽﾀｰ会場'],
  ['会議室①', '301～303'],
])('a two-row sheet of the rooms %s and %s is read from Shift_JIS', async (...names) => {
  const sheets = workbook({
    sessions: [session({ room: names.join(';') })],
    rooms: names.map((nameJa) => ({ nameJa })),
  });
  expect(contentOf(await importCsv(sheets, { encode: shiftJis })).rooms.map((room) => room.nameJa)).toEqual(names);
});

test.each([Buffer.from, utf16])('characters beyond the basic plane survive (%#)', async (encode) => {
  expect(contentOf(await importSessionsFile(encode(`${HEADER}${ROW}𠮷田`))).sessions[0].titleJa).toBe('𠮷田');
});

test('Excel\'s "Unicode text" files end in .txt', async () => {
  const folder = await writeCsvWorkbook(scratch(), SHEETS, { delimiter: '\t', encode: utf16 });
  await rename(join(folder, 'talks.csv'), join(folder, '演題.TXT'));
  expect(program(await readWorkbook(folder))).toEqual(clean);
});

test.each([
  [
    'damaged UTF-8',
    Buffer.concat([Buffer.from(`${HEADER}${ROW}心不全の治療`), Buffer.from([0xff])]),
    { row: 2, column: 'titleJa' },
    'garbled',
  ],
  ['text garbled before it was saved', `${HEADER}${ROW}心不全\ufffd`, { row: 2, column: 'titleJa' }, 'garbled'],
  ['a NUL byte between kanji', `${HEADER}${ROW}学\0会`, { sheet: 'sessions.csv' }, 'Line 2 of the file holds a NUL'],
  ['a control character', `${HEADER}${ROW}学会\x02`, { sheet: 'sessions.csv' }, 'Line 2 of the file holds a control'],
  ['a NUL in UTF-16', utf16(`${HEADER}${ROW}a\0b`), { sheet: 'sessions.csv' }, 'garbled'],
  ['an unquoted comma', `${HEADER}${ROW}one, two`, { row: 2 }, 'has 8 cells but the header has 7'],
  ['an unclosed quotation mark', `${HEADER}${ROW}a\n${ROW}"b\n${ROW}c`, { sheet: 'sessions.csv' }, 'In row 3'],
  ['no header', `${ROW}title`, { sheet: 'sessions.csv' }, 'No header row'],
  ['no header, in UTF-16', utf16(`${ROW}title`), { sheet: 'sessions.csv' }, 'No header row'],
  [
    'a missing column',
    'id,titleJa,category,room,date,start\nS1,a,b,c,2027/7/17,9:00',
    { column: 'end (終了)' },
    'no such column',
  ],
  ['one column twice', `開始,${HEADER}9:00,${ROW}a`, { column: 'start' }, 'Column A, "開始"'],
  ['data sorted above the header', `${ROW}a\n${HEADER}${ROW.replace('S1', 'S2')}b`, { row: 1 }, 'above the header'],
  ['only a header', HEADER, { sheet: 'sessions.csv' }, 'no rows'],
  ['nothing in it', '', { sheet: 'sessions.csv' }, 'no rows'],
])('a file with %s is refused', async (_fault, bytes, place, cause) => {
  expectRefusal(await importSessionsFile(bytes), place, cause);
});

describe.each([
  ['UTF-8', (text) => text],
  ['UTF-8 with a BOM', (text) => `\ufeff${text}`],
  ['Shift_JIS', shiftJis],
])('a NUL byte in %s is named with its place', (_encoding, encode) => {
  test.each([
    ['in the header', `\0${HEADER}${ROW}学会`, 1],
    ['in a row', `${HEADER}${ROW}学会\n${ROW}a\0b\n`, 3],
    ['at the end', `${HEADER}${ROW}学会\n\0\0\0`, 3],
    ['in a file of megabytes', `${HEADER}${ROW}a\0b\n${`${ROW}学会\n`.repeat(70_000)}`, 2],
    ['in place of all text', '\0'.repeat(100), 1],
  ])('%s', async (_where, text, line) => {
    const cause = `Line ${line} of the file holds a NUL byte`;
    expectRefusal(await importSessionsFile(encode(text)), { sheet: 'sessions.csv' }, cause);
  });
});

test('a wrong path is explained', async () => {
  const folder = await writeCsvWorkbook(scratch(), { congress: SHEETS.congress });
  expectRefusal(await readWorkbook(scratch()), {}, 'does not exist');
  expectRefusal(await readWorkbook(join(folder, 'congress.csv')), {}, 'path of the folder');
  expectRefusal(await readWorkbook(folder), { sheet: 'sessions (セッション)' }, 'no such sheet');
  expectRefusal(await importCsv({ ...SHEETS, 演題: SHEETS.talks }), { sheet: '演題.csv' }, 'already the talks sheet');
});
