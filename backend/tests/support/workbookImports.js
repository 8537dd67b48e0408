import { mkdtempSync, rmSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readWorkbook } from '../../app/services/workbook/readWorkbook.js';
import { writeCsvWorkbook, writeXlsxWorkbook } from './workbooks.js';

let root;
let count = 0;
beforeAll(() => void (root = mkdtempSync(join(tmpdir(), 'workbook-'))));
afterAll(() => rmSync(root, { recursive: true, force: true }));

/** A new path in a folder that is removed after the test file. */
export const scratch = (ending = '') => join(root, `${(count += 1)}${ending}`);

export const session = (cells) => ({
  id: 'S1',
  titleJa: '心不全',
  category: '講演',
  room: '第1会場',
  date: '2027-07-17',
  start: '09:00',
  end: '10:30',
  ...cells,
});

export const talk = (cells) => ({ id: 'T1', sessionId: 'S1', titleJa: '運動療法', ...cells });

/** The smallest workbook, with `sheets` added or replaced. */
export const workbook = (sheets) => ({
  congress: [{ id: 'c2027', nameJa: '学術集会' }],
  sessions: [session()],
  ...sheets,
});

export const withTalk = (cells) => workbook({ talks: [talk(cells)] });

/** A cell of several runs, each a text or `{text, font}`. */
export const rich = (...runs) => ({ richText: runs.map((run) => (typeof run === 'string' ? { text: run } : run)) });
export const raised = (text) => ({ text, font: { vertAlign: 'superscript' } });

export const importCsv = async (sheets, options) => readWorkbook(await writeCsvWorkbook(scratch(), sheets, options));

export const importXlsx = async (sheets, adjust, options) =>
  readWorkbook(await writeXlsxWorkbook(scratch('.xlsx'), sheets, adjust), options);

/** Imports a workbook after `change(xml)` on each of its parts, for what ExcelJS cannot write. */
export async function importEdited(sheets, change) {
  const path = await writeXlsxWorkbook(scratch('.xlsx'), sheets);
  const parts = Object.entries(unzipSync(await readFile(path)));
  await writeFile(
    path,
    zipSync(Object.fromEntries(parts.map(([name, bytes]) => [name, strToU8(change(strFromU8(bytes)))]))),
  );
  return readWorkbook(path);
}

export const FORMATS = [
  ['CSV', importCsv],
  ['.xlsx', importXlsx],
];

/** The content of an import that must have succeeded. */
export function contentOf({ content, errors }) {
  expect(errors).toEqual([]);
  return content;
}

/** Asserts that an import gave nothing but one error, at the place given and with `cause` in its message. */
export function expectRefusal(result, place, cause) {
  expect(result.errors).toEqual([expect.objectContaining({ ...place, message: expect.stringContaining(cause) })]);
  expect(result).toMatchObject({ content: null, abstracts: [], images: [] });
}

/** The start and the end of a PNG file of the given size, which are all that the importer reads. */
export function pngBytes(width, height) {
  const bytes = Buffer.from(
    '89504e470d0a1a0a0000000d494844520000000000000000080600000000000000' + '0000000049454e44ae426082',
    'hex',
  );
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return bytes;
}
