import writeXlsxFile from 'write-excel-file/node';
import { SHEETS } from './layout.js';

/** Writes an .xlsx workbook for staff to fill in. */
export async function writeTemplate(path) {
  const sheets = Object.values(SHEETS).map(({ names, columns }) => ({
    sheet: names[0],
    data: [Object.values(columns).map(([heading]) => heading)],
  }));
  await writeXlsxFile(sheets).toFile(path);
}
