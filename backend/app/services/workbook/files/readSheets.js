import { parse } from 'node:path';
import { sheetKind } from '../layout.js';
import { isFlat } from '../tables/flatColumns.js';
import { readCsv } from './csv.js';
import { readBounded } from './sourceFiles.js';

export const sheetKindOfFile = (name) => sheetKind(parse(name).name);

/** Each sheet as `{name, kind?, hidden?, read}`. */
async function listSheets({ workbook, textFiles }) {
  if (!workbook) {
    return textFiles.map((file) => ({
      name: file.name,
      kind: sheetKindOfFile(file.name),
      read: async (kind) => readCsv(kind, await readBounded(file)),
    }));
  }
  const { openXlsx } = await import('./xlsx/openXlsx.js');
  return openXlsx(await readBounded(workbook)).map((sheet) => ({ ...sheet, kind: sheetKind(sheet.name) }));
}

/** A submission system names its export as it likes. Where no sheet is named for the program, its header tells. */
async function findExports(sheets) {
  if (sheets.some(({ kind }) => kind === 'sessions' || kind === 'talks')) return;
  for (const sheet of sheets.filter(({ kind }) => !kind)) {
    const lines = await sheet.read('talks').catch(() => []);
    if (isFlat(lines)) Object.assign(sheet, { kind: 'talks', read: async () => lines });
  }
}

/** Whether to read a hidden sheet. Staff hide both what they dropped and what they merely want out of the way. */
function admitHidden({ name }, report, hidden) {
  if (hidden) report.warn({ sheet: name }, hidden === 'skip' ? 'hidden_sheet_skipped' : 'hidden_sheet_included');
  else report.error({ sheet: name }, 'hidden_sheet');
  return hidden !== 'skip';
}

/** From bytes to cells: a source's sheets by kind, as `{name, lines}`. One that could not be read has no `lines`. */
export async function readSheets(source, report, { hidden }) {
  const listed = await listSheets(source);
  await findExports(listed);
  const sheets = {};
  for (const sheet of listed) {
    const { name, kind, read } = sheet;
    if (kind && sheet.hidden && !admitHidden(sheet, report, hidden)) continue;
    if (!kind) report.warn({ sheet: name }, 'sheet_unknown');
    else if (sheets[kind]) report.error({ sheet: name }, 'sheet_twice', { kind, first: sheets[kind].name });
    else sheets[kind] = { name, lines: await read(kind).catch((error) => report.refuse({ sheet: name }, error)) };
  }
  return sheets;
}
