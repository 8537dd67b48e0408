import { readFile, writeFile } from 'node:fs/promises';
import ExcelJS from 'exceljs';
import { SHEETS } from '../../app/services/workbook/layout.js';
import { STANDARD_TERMS } from '../../app/services/workbook/standardTerms.js';
import { HELP } from '../../app/services/workbook/templateRows.js';
import { readWorkbook } from '../../app/services/workbook/readWorkbook.js';
import { writeTemplate } from '../../app/services/workbook/template.js';
import { contentOf, expectRefusal, importCsv, scratch } from '../support/workbookImports.js';

async function openTemplate() {
  const path = scratch('.xlsx');
  await writeTemplate(path);
  return { path, book: await new ExcelJS.Workbook().xlsx.load(await readFile(path)) };
}

/** Imports the template with rows typed in, given as `{sheet: {rowNumber: cells}}`. */
async function importFilled(typed) {
  const { path, book } = await openTemplate();
  for (const [name, rows] of Object.entries(typed)) {
    for (const [number, cells] of Object.entries(rows)) book.getWorksheet(name).getRow(Number(number)).values = cells;
  }
  await writeFile(path, await book.xlsx.writeBuffer());
  return readWorkbook(path);
}

const CONGRESS = { 3: ['jacr2027', '第33回 学術集会'] };
const SESSION = ['S1', '開会式', '', '式典', '第1会場', '2027/7/17', '8:50', '9:00'];

test('every column has a Japanese heading and a line of help, and every sheet an example', async () => {
  const { book } = await openTemplate();
  expect(book.worksheets.map(({ name }) => name)).toEqual([
    '大会',
    'セッション',
    '演題',
    '会場',
    'カテゴリ',
    'ラベル',
    '出展者',
    '人名',
    'フロア',
    '案内',
    '同義語',
  ]);
  Object.keys(SHEETS).forEach((kind, index) => {
    const cells = (row) => book.worksheets[index].getRow(row).values.slice(1);
    const each = (pattern) => Object.keys(HELP[kind]).map(() => expect.stringMatching(pattern));
    expect(cells(1)).toEqual(each(/[ぁ-鿿]/));
    expect(cells(2)).toEqual(each(/^※ .*[ぁ-鿿]/));
    expect(cells(3).join()).toContain(kind === 'terms' ? '心リハ' : '（例）');
  });
});

test('id and number columns are text all the way down', async () => {
  const { book } = await openTemplate();
  const columns = [
    ['大会', 'A'],
    ['セッション', 'A'],
    ['演題', 'A'],
    ['演題', 'B'],
    ['演題', 'C'],
  ];
  const formats = columns.flatMap(([sheet, letter]) =>
    [3, 5000].map((row) => book.getWorksheet(sheet).getCell(`${letter}${row}`).numFmt),
  );
  expect(formats).toEqual(Array(10).fill('@'));
});

test('untouched, it imports as its examples and says so', async () => {
  const result = await readWorkbook((await openTemplate()).path);
  expect(contentOf(result).sessions.map(({ start }) => start)).toEqual([
    '2027-07-17T09:00:00+09:00',
    '2027-07-17T10:30:00+09:00',
  ]);
  expect(JSON.stringify(result.content)).not.toContain('※');
  expect(result.warnings).toMatchObject([{ code: 'template_unfilled' }]);
});

test('filled in, its help and remaining examples stay out of the program', async () => {
  const result = await importFilled({ 大会: CONGRESS, セッション: { 3: SESSION } });
  expect(contentOf(result)).toMatchObject({
    sessions: [{ id: 'S1' }],
    talks: [],
    people: [],
    floorMaps: [],
    guidePages: [],
    terms: STANDARD_TERMS,
  });
  expect(JSON.stringify(result.content)).not.toMatch(/例|※/);
  expect(result.warnings).toContainEqual(
    expect.objectContaining({ sheet: 'セッション', row: 4, code: 'example_left_out' }),
  );
});

test('half filled in, it says what is left to do', async () => {
  const sessions = { 5: SESSION };
  expectRefusal(await importFilled({ セッション: sessions }), { sheet: '大会' }, 'no rows of your own');
  expectRefusal(
    await importFilled({ 大会: { 3: ['template-example', '学術集会'] }, セッション: sessions }),
    { cell: 'A3' },
    "template's example",
  );
  expectRefusal(
    await importFilled({ 大会: CONGRESS, セッション: { 3: [...SESSION, '', '（例）共催：C株式会社'] } }),
    { cell: 'J3' },
    "template's example",
  );
});

test('a real row that happens to begin like an example is read', async () => {
  const sheets = {
    congress: [['id', 'nameJa'], CONGRESS[3]],
    sessions: [Object.keys(SHEETS.sessions.columns), SESSION.with(1, '（例）から学ぶ')],
  };
  expect(contentOf(await importCsv(sheets)).sessions[0].titleJa).toBe('（例）から学ぶ');
});

test('it never replaces an existing file', async () => {
  const path = scratch('.xlsx');
  await writeFile(path, 'a week of work');
  await expect(writeTemplate(path)).rejects.toThrow('already exists');
  await expect(writeTemplate(scratch('.csv'))).rejects.toThrow('ends in .xlsx');
  expect(await readFile(path, 'utf8')).toBe('a week of work');
});

test('it asks for a file name when given a folder', async () => {
  await expect(writeTemplate(scratch('/'))).rejects.toThrow('Nothing was written');
});
