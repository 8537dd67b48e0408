import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Encoding from 'encoding-japanese';
import { zipSync } from 'fflate';
import { LIMITS } from '../../app/services/workbook/limits.js';
import { readUpload, readWorkbook } from '../../app/services/workbook/readWorkbook.js';
import { contentOf, expectRefusal, pngBytes, scratch, withTalk } from '../support/workbookImports.js';
import { writeCsvWorkbook, writeXlsxWorkbook } from '../support/workbooks.js';

const MAP = pngBytes(8, 6);
const sheetsWith = (image) => ({ ...withTalk({ abstractJa: '本文' }), floors: [{ label: '1F', image }] });
const xlsxOf = async (sheets) => readFile(await writeXlsxWorkbook(scratch('.xlsx'), sheets));
const zipped = (entries, level = 6) => [{ bytes: zipSync(entries, { level }) }];

let expected;
let csvFiles;
let xlsx;
beforeAll(async () => {
  const folder = await writeCsvWorkbook(scratch(), sheetsWith('地図.png'));
  await writeFile(join(folder, '地図.png'), MAP);
  expected = await readWorkbook(folder);
  csvFiles = Object.fromEntries(
    await Promise.all((await readdir(folder)).map(async (name) => [name, await readFile(join(folder, name))])),
  );
  xlsx = await xlsxOf(sheetsWith('地図.png'));
});

test.each([
  [
    'an .xlsx file beside its image',
    () => [
      { name: 'p.xlsx', bytes: xlsx },
      { name: '地図.PNG', bytes: MAP },
    ],
  ],
  ['a .zip of both', () => zipped({ 'p.xlsx': xlsx, '~$p.xlsx': MAP, '地図.png': MAP })],
  ["a Mac's .zip of a folder of CSV files", () => zipped({ 大会: csvFiles, '__MACOSX/大会/._talks.csv': MAP })],
])('%s gives what the folder gives', async (_form, files) => {
  expect(contentOf(expected).floorMaps).toHaveLength(1);
  expect(await readUpload(files())).toEqual(expected);
});

test('a .zip on the disk is read as an uploaded one is', async () => {
  const path = scratch('.zip');
  await writeFile(path, zipSync({ 'p.xlsx': xlsx, '地図.png': MAP }));
  expect(await readWorkbook(path)).toEqual(expected);
});

test('the names in a .zip from Japanese Windows are read', async () => {
  const bytes = Buffer.from(zipSync({ 'p.xlsx': xlsx, 'XXXX.png': MAP }));
  const name = Buffer.from(Encoding.convert('地図', { from: 'UNICODE', to: 'SJIS', type: 'array' }));
  for (let at; (at = bytes.indexOf('XXXX.png')) >= 0;) name.copy(bytes, at);
  expect(await readUpload([{ bytes }])).toEqual(expected);
});

test('problems are plain data, in the language asked for', async () => {
  const { errors } = await readUpload([{ bytes: new Uint8Array(xlsx) }], { language: 'ja' });
  expect(JSON.parse(JSON.stringify(errors))).toEqual([
    {
      code: 'image_not_uploaded',
      sheet: 'floors',
      row: 2,
      column: 'image',
      cell: 'B2',
      params: { name: '地図.png' },
      message: expect.stringContaining('アップロード'),
    },
  ]);
});

test.each([
  ['upload_with_several', () => zipped({ 'a.xlsx': xlsx, 'b.xlsx': xlsx })],
  ['upload_with_several', () => zipped({ 'a.xlsx': xlsx, ...csvFiles })],
  ['upload_without_workbook', () => zipped({ 'a.png': MAP })],
  ['other_format', () => zipped({ 'content.xml': MAP })],
  ['not_xlsx', () => [{ bytes: Buffer.from('id,nameJa') }]],
  ['archive_damaged', () => [{ bytes: xlsx.subarray(0, 500) }]],
  [
    'too_many_files',
    () => zipped(Object.fromEntries(Array.from({ length: LIMITS.archiveEntries + 1 }, (_, index) => [index, MAP])), 0),
  ],
  ['image_outside', async () => zipped({ 'in/p.xlsx': await xlsxOf(sheetsWith('../a.png')), 'a.png': MAP })],
  ['image_too_heavy', () => zipped({ 'p.xlsx': xlsx, '地図.png': new Uint8Array(LIMITS.imageBytes + 1) }, 0)],
])('an upload is refused as %s', async (code, files) => {
  expectRefusal(await readUpload(await files()), { code }, '');
});

describe.each([
  ['PNG', MAP],
  // A comment that holds an end marker, as a thumbnail does, then the frame, the scan and the end.
  ['JPEG', Buffer.from('ffd8fffe0004ffd9ffc0000b080006000801011100ffda0008010100003f00aabbccddffd9', 'hex')],
  ['WebP', Buffer.from('524946461a000000574542505650384c0d0000002f07400100071011118888fe0700', 'hex')],
])('a %s image', (_format, bytes) => {
  const upload = (image) => readUpload(zipped({ 'p.xlsx': xlsx, '地図.png': image }));
  test('is read whole, and refused when cut off', async () => {
    expect(Object.values(contentOf(await upload(bytes)).imageSizes)).toEqual([{ width: 8, height: 6 }]);
    expectRefusal(await upload(bytes.subarray(0, -3)), { column: 'image' }, 'cut off');
  });
});
