import { zipSync } from 'fflate';
import { SHEETS } from '../layout.js';
import { isRemark, isTotal } from '../tables/furniture.js';
import { writeXlsx } from '../writeXlsx.js';
import { imageName, programRows } from './programRows.js';
import { asReference } from './texts.js';

/** A row that is only a name, such as a room called 会場, must not pass for a repeated header, a remark or a total. */
function asData(kind, row) {
  if (!row.nameJa) return row;
  const fields = Object.keys(row);
  const columns = new Map(fields.map((field, index) => [field, { index, heading: SHEETS[kind].columns[field][0] }]));
  const isFurniture = [isRemark, isTotal].some((is) => is({ kind, columns }, { cells: Object.values(row) }));
  return isFurniture ? { ...row, nameJa: row.nameJa.replace(/^./u, asReference) } : row;
}

/** The bytes of an .xlsx workbook that imports as this `{content, abstracts}`. It names its images and holds none. */
export function exportWorkbook(program) {
  const sheets = Object.entries(programRows(program));
  return writeXlsx(Object.fromEntries(sheets.map(([kind, rows]) => [kind, rows.map((row) => asData(kind, row))])));
}

/** The bytes of a .zip of that workbook with its images, each from `storedImage(name)`. */
export async function exportArchive(program, storedImage) {
  const files = { 'program.xlsx': await exportWorkbook(program) };
  for (const name of Object.keys(program.content.imageSizes).map(imageName)) {
    files[name] = await storedImage(name);
    if (!files[name]) throw new Error(`The image ${name} of the program is not stored`);
  }
  // Workbooks and images are compressed already.
  return Buffer.from(zipSync(files, { level: 0 }));
}
