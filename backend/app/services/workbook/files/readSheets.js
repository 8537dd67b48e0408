import { readdir, stat } from 'node:fs/promises';
import { basename, dirname, extname, join } from 'node:path';
import { sheetKind, sheetLabel, SHEETS } from '../layout.js';
import { LIMITS } from '../limits.js';
import { quote, Refusal } from '../report.js';
import { readCsv } from './csv.js';
import { onDisk, readBounded } from './disk.js';

// Excel gives its tab-separated files, UTF-16 among them, the ending .txt.
const TEXT_FILE = /\.(csv|tsv|txt)$/i;
const EXCEL_FILE = /\.xls[xm]$/i;

const readWhole = (path) =>
  readBounded(
    path,
    basename(path),
    LIMITS.fileBytes,
    'Delete the sheets, columns and pictures that are not part of the program.',
  );

async function listFolder(folder) {
  const names = (await onDisk(folder, readdir(folder))).filter((name) => !/^(\.|~\$)/.test(name)).sort();
  const sources = names
    .filter((name) => TEXT_FILE.test(name))
    .map((name) => ({
      name,
      kind: sheetKind(basename(name, extname(name))),
      read: async (kind) => readCsv(kind, await readWhole(join(folder, name))),
    }));
  const excelFile = names.find((name) => EXCEL_FILE.test(name));
  if (excelFile && !sources.some((source) => source.kind)) {
    throw new Refusal(`The folder has no CSV sheets. To import ${quote(excelFile)}, give the path of that file.`);
  }
  return sources;
}

async function listFile(path) {
  if (TEXT_FILE.test(path)) {
    throw new Refusal(
      'A CSV file is only one sheet. Give the path of the folder that holds congress.csv and sessions.csv.',
    );
  }
  const bytes = await readWhole(path);
  const { openXlsx } = await import('./xlsx.js');
  return openXlsx(bytes);
}

/**
 * The folder that holds the workbook's images, and its sheets by kind as `{name, lines}`.
 * A sheet that could not be read is reported and has no `lines`.
 */
export async function readSheets(path, report) {
  const isFolder = (await onDisk(path, stat(path))).isDirectory();
  const sheets = {};
  for (const { name, kind, read } of await (isFolder ? listFolder(path) : listFile(path))) {
    if (!kind) {
      const known = Object.keys(SHEETS).map(sheetLabel).join(', ');
      report.warn({ sheet: name }, `This sheet was not read. If it is part of the program, name it one of: ${known}.`);
    } else if (sheets[kind]) {
      report.error(
        { sheet: name },
        `${quote(sheets[kind].name)} is already the ${kind} sheet. Remove or rename one of the two.`,
      );
    } else {
      sheets[kind] = { name, lines: await read(kind).catch((error) => report.refuse({ sheet: name }, error)) };
    }
  }
  return { folder: isFolder ? path : dirname(path), sheets };
}
