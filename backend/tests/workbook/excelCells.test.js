import { writeFile } from 'node:fs/promises';
import { strToU8, zipSync } from 'fflate';
import { readWorkbook } from '../../app/services/workbook/readWorkbook.js';
import {
  contentOf,
  expectRefusal,
  importCsv,
  importEdited,
  importXlsx,
  raised,
  rich,
  scratch,
  session,
  talk,
  withTalk,
  workbook,
} from '../support/workbookImports.js';

describe('codes that Excel has rewritten', () => {
  test.each([
    [new Date('2027-01-02'), 'into a date'],
    [1.1, 'digits may be lost'],
    [1e20, 'digits may be lost'],
  ])('the cell %j is refused', async (value, cause) => {
    expectRefusal(
      await importXlsx(withTalk({ id: value })),
      { sheet: 'talks', row: 2, column: 'id', cell: 'A2' },
      cause,
    );
    expectRefusal(await importXlsx(withTalk({ number: value })), { column: 'number' }, cause);
  });

  test.each(['1月2日', '2-Jan', 'Jan-45', '2001/2/3', '1/2/2027', '1.00E+05'])(
    '%s in a CSV file is refused',
    async (id) => {
      expectRefusal(await importCsv(withTalk({ id })), { row: 2, column: 'id' }, 'Format the column as Text');
    },
  );

  test('other ids reach the program unchanged', async () => {
    const ids = ['1-2', '007', '1.10', 'Ｏ－１', 'a/b c', 'A&amp;B', '__proto__', '1E5', 'o-1'];
    const { talks } = contentOf(await importCsv(workbook({ talks: ids.map((id) => talk({ id })) })));
    expect(talks.map(({ id }) => id)).toEqual(ids);
  });

  test('whole numbers read as the cell shows them', async () => {
    const sessions = [session({ id: 101, room: { value: 2, numFmt: '"第"0"会場"' } })];
    const talks = [talk({ id: { value: 7, numFmt: '000' }, sessionId: 101, number: { value: 7, numFmt: '\\O\\-00' } })];
    const content = contentOf(await importXlsx(workbook({ sessions, talks })));
    expect(content.talks[0]).toMatchObject({ id: '007', sessionId: '101', number: 'O-07' });
    expect(content.rooms[0].nameJa).toBe('第2会場');
  });
});

test('a formula gives its result, and an error or a missing result is refused', async () => {
  const content = contentOf(await importXlsx(withTalk({ titleJa: { formula: 'A1&"x"', result: 'R&D <1>' } })));
  expect(content.talks[0].titleJa).toBe('R&D <1>');
  const failed = { formula: 'VLOOKUP(1,A:A,2)', result: { error: '#N/A' } };
  expectRefusal(await importXlsx(withTalk({ authors: failed })), { column: 'authors' }, '#N/A');
  expectRefusal(await importCsv(withTalk({ authors: '#NAME?' })), { column: 'authors' }, '#NAME?');
  expectRefusal(await importXlsx(withTalk({ authors: { formula: 'A1' } })), { column: 'authors' }, 'no result');
});

test('a cell merged over several rows speaks for each', async () => {
  const sessions = [session(), session({ id: 'S2', room: '', date: '' }), session({ id: 'S3', room: '', date: '' })];
  const result = await importXlsx(workbook({ sessions }), (book) =>
    ['D2:D3', 'E2:E4'].forEach((range) => book.getWorksheet('sessions').mergeCells(range)),
  );
  const content = contentOf(result);
  expect(content.sessions.map(({ roomId }) => roomId)).toEqual([content.rooms[0].id, content.rooms[0].id, null]);
});

test('real superscripts, subscripts and italics become tags, and point to affiliations', async () => {
  const titleJa = rich('VO', { text: '2', font: { vertAlign: 'subscript' } }, ' & 10', raised('-'), raised('6 '), {
    text: 'in vivo',
    font: { italic: true },
  });
  const authors = rich(
    { text: '山田 太郎', font: { underline: true, italic: true } },
    raised('1,2）、'),
    '佐藤 花子',
    raised('2'),
  );
  const affiliations = rich(raised('1'), 'A大学 ', raised('2'), 'B病院');
  const sessions = [session({ room: rich('第', raised('1'), '会場') })];
  const content = contentOf(await importXlsx({ ...withTalk({ titleJa, authors, affiliations }), sessions }));
  expect(content.talks[0]).toMatchObject({
    titleJa: 'VO<SUB>2</SUB> & 10<SUP>-6</SUP> <I>in vivo</I>',
    affiliations: ['A大学', 'B病院'],
    authorAffiliations: [[0, 1], [1]],
  });
  expect(content.people.map(({ nameJa }) => nameJa)).toEqual(['山田 太郎', '佐藤 花子']);
  expect(content.rooms[0].nameJa).toBe('第1会場');
});

test('struck-through text is refused, except in a withdrawn talk', async () => {
  const strike = (book) => (book.getWorksheet('talks').getRow(2).font = { strike: true });
  expectRefusal(await importXlsx(withTalk(), strike), { row: 2 }, 'struck through');
  const authors = rich({ text: '山田 太郎', font: { strike: true } }, '佐藤 花子');
  expectRefusal(await importXlsx(withTalk({ authors })), { column: 'authors' }, 'struck through');
  expect(contentOf(await importXlsx(withTalk({ withdrawn: true }), strike)).talks[0].withdrawn).toBe(true);
});

test("Japanese Excel's phonetic guides stay out of the text", async () => {
  const guide = '<rPh sb="0" eb="2"><t>ウンドウ</t></rPh><phoneticPr fontId="1"/>';
  const result = await importEdited(withTalk(), (xml) => xml.replace('運動療法</t>', `運動_x000D_\n療法</t>${guide}`));
  expect(contentOf(result).talks[0].titleJa).toBe('運動\n療法');
});

test('inline strings, dates written in full and namespace prefixes are read', async () => {
  const result = await importEdited(workbook(), (xml) =>
    xml.includes('r="G2"')
      ? xml
          .replace(
            /<c r="B2".*?<\/c>/,
            '<c r="B2" t="inlineStr"><is><r><t>m</t></r><r><rPr><vertAlign val="superscript"/></rPr><t>2</t></r></is></c>',
          )
          .replace(/<c r="E2".*?<\/c>/, '<c r="E2" t="d"><v>2027-07-18T00:00:00</v></c>')
          .replace(/<(\/?)(?=\w)/g, '<$1x:')
      : xml,
  );
  expect(contentOf(result).sessions[0]).toMatchObject({ titleJa: 'm<SUP>2</SUP>', start: '2027-07-18T09:00:00+09:00' });
});

test('a link gives its text, and formatting far from the data is no obstacle', async () => {
  const far = '<row r="1048576"><c r="XFD1048576" s="0"/></row></sheetData>';
  const result = await importEdited(withTalk({ titleJa: { text: '題', hyperlink: 'https://example.org' } }), (xml) =>
    xml.replace('</sheetData>', far),
  );
  expect(contentOf(result).talks[0].titleJa).toBe('題');
});

test.each([
  ['an old or locked workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'password'],
  ['text', 'id,nameJa', 'not an .xlsx workbook'],
  ['nothing', '', 'not an .xlsx workbook'],
  ['an OpenDocument spreadsheet', zipSync({ 'content.xml': strToU8('<a/>') }), 'OpenDocument (.ods)'],
  ['another archive', zipSync({ 'a.xml': strToU8('<a/>') }), 'not an .xlsx workbook'],
])('a file that is %s is refused', async (_kind, bytes, cause) => {
  const path = scratch('.xlsx');
  await writeFile(path, bytes);
  expectRefusal(await readWorkbook(path), {}, cause);
});

test('a sheet that is cut short is refused, not read in part', async () => {
  const sheets = workbook({ sessions: [session(), session({ id: 'S2' })] });
  expectRefusal(await importEdited(sheets, (xml) => xml.replace(/<row r="3".*/s, '')), {}, 'damaged');
});
