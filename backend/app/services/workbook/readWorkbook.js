import { contentSchema } from '@congress/core/program/schema.js';
import { openPath } from './files/disk.js';
import { createImageStore } from './files/images.js';
import { readSheets } from './files/readSheets.js';
import { readProgram } from './readProgram.js';
import { createReport } from './report.js';
import { createDayReader } from './sheets/years.js';
import { readTables } from './tables/readTables.js';

const awaitsChoice = ({ errors }) => errors.some(({ code }) => code === 'hidden_rows' || code === 'hidden_sheet');

const STORED_NAME = /^[0-9a-f]{32}\.(png|jpg|webp)$/;

/** An exported workbook names its images as the server stores them, so it needs no files beside it there. */
const orStored = (findImage, storedImage) => (name) =>
  findImage(name).catch(async (error) => {
    const bytes = STORED_NAME.test(name) && (await storedImage?.(name));
    if (!bytes) throw error;
    return { name, size: bytes.length, read: () => bytes };
  });

async function readSource(open, report, options) {
  const source = await open();
  const sheets = await readSheets(source, report, options);
  const tables = readTables(sheets, report, options);
  // What else is wrong depends on whether the hidden rows belong.
  if (awaitsChoice(report.problems())) return undefined;
  const images = createImageStore(orStored(source.findImage, options.storedImage));
  const program = await readProgram(tables, { images, readDay: createDayReader(tables, sheets) });
  const cellsOf = () => new Map(program.content.talks.map(({ id }, at) => [id, tables.talks[at].place('start')]));
  return { ...program, images: images.list(), ...(options.withCells && { startCells: cellsOf() }) };
}

async function read(open, { language = 'en', ...options } = {}) {
  const report = createReport(language);
  const program = await readSource(open, report, options).catch((error) => report.refuse({}, error));
  const problems = report.problems();
  if (problems.errors.length > 0) return { content: null, abstracts: [], images: [], ...problems };
  return { ...program, content: contentSchema.parse(program.content), ...problems };
}

/**
 * Reads an .xlsx file, a .zip or a folder of CSV files into `{content, abstracts, images, errors, warnings}`, all plain data.
 * A fault in the workbook never throws: it is listed in `errors`, and then `content` is null. The options are the
 * messages' `language`, 'en' or 'ja', and whether to 'include' or 'skip' `hidden` rows and sheets.
 * `storedImage(name)` gives the bytes of an image that the server has. `withCells` adds `startCells`: the place of each talk's start, by id.
 */
export const readWorkbook = (path, options) => read(() => openPath(path), options);

/** The same from `{name?, bytes}` files: a workbook or its CSV files, with their images, or one .zip of them. */
export const readUpload = (files, options) =>
  read(async () => (await import('./files/upload.js')).openUpload(files), options);
