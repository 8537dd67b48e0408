import { writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { exportArchive, exportWorkbook } from '../workbook/export/exportWorkbook.js';
import { writeWorkbookFile } from '../workbook/workbookFile.js';
import { noProgram, parseProgram, readImage } from './editions.js';

async function readWhole(db) {
  const row = await db.selectFrom('edition').selectAll().executeTakeFirstOrThrow(noProgram);
  return { version: row.version, congressId: row.congressId, program: parseProgram(row) };
}

/** The published program as the bytes of an .xlsx workbook, or of a 'zip' of that and its images. */
export async function exportPublished(db, { format }) {
  const { program } = await readWhole(db);
  return format === 'zip' ? exportArchive(program, (name) => readImage(db, name)) : exportWorkbook(program);
}

/** Writes the workbook with its images beside it, where any server's import finds them. */
export async function savePublished(db, path) {
  const { program, ...edition } = await readWhole(db);
  await writeWorkbookFile(path, await exportWorkbook(program));
  // An image's name is the hash of its bytes, so a file of that name is the same image.
  const names = Object.keys(program.content.imageSizes).map((url) => basename(url));
  for (const name of names) await writeFile(join(dirname(path), name), await readImage(db, name));
  return { ...edition, imageCount: names.length };
}
