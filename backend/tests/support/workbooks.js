import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Papa from 'papaparse';

/** Rows given as objects become a header and lines of cells. Rows given as arrays are lines already. */
export function toLines(rows) {
  if (rows.every(Array.isArray)) return rows;
  const header = [...new Set(rows.flatMap(Object.keys))];
  return [header, ...rows.map((row) => header.map((column) => row[column] ?? ''))];
}

/** Writes `{congress: [row], sessions: [rows], ...}` as a folder of CSV files, and returns the folder. */
export async function writeCsvWorkbook(dir, sheets, { delimiter = ',', newline = '\n', encode = (text) => text } = {}) {
  await mkdir(dir, { recursive: true });
  for (const [name, rows] of Object.entries(sheets)) {
    await writeFile(join(dir, `${name}.csv`), encode(Papa.unparse(toLines(rows), { delimiter, newline }) + newline));
  }
  return dir;
}

/**
 * Writes the same as an .xlsx file, with a library other than the importer's, and returns its path.
 * A cell `{value, numFmt}` gets that number format. `adjust` may change the ExcelJS workbook before it is saved.
 */
export async function writeXlsxWorkbook(path, sheets, adjust = () => {}) {
  const { default: ExcelJS } = await import('exceljs');
  const book = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) {
    const sheet = book.addWorksheet(name);
    toLines(rows).forEach((cells, row) =>
      cells.forEach((cell, column) => {
        if (cell !== '') Object.assign(sheet.getCell(row + 1, column + 1), cell?.numFmt ? cell : { value: cell });
      }),
    );
  }
  adjust(book);
  await writeFile(path, await book.xlsx.writeBuffer());
  return path;
}
