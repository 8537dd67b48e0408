import { readdir, readFile, realpath, stat } from 'node:fs/promises';
import { basename, dirname, isAbsolute, join, relative, sep } from 'node:path';
import { LIMITS } from '../limits.js';
import { Refusal } from '../report.js';
import { sheetKindOfFile } from './readSheets.js';
import { EXCEL_FILE, isLitter, readBounded, TEXT_FILE } from './sourceFiles.js';

const CAUSES = { ENOENT: 'file_missing', ENOTDIR: 'file_missing', EACCES: 'file_forbidden', EBUSY: 'file_locked' };

/** Waits for a file operation, and words its failure for whoever named the file. */
async function onDisk(name, operation) {
  try {
    return await operation;
  } catch (error) {
    throw new Refusal(CAUSES[error.code] ?? 'file_unreadable', { name, cause: error.code });
  }
}

async function fileAt(path, name) {
  const info = await onDisk(name, stat(path));
  async function read() {
    if (!info.isFile()) throw new Refusal('not_a_file', { name });
    return onDisk(name, readFile(path));
  }
  return { name, size: info.size, read };
}

const imagesIn = (folder) => async (name) => {
  const root = await onDisk(folder, realpath(folder));
  // Files copied from a Mac have their voiced marks stored apart.
  const found = realpath(join(root, name)).catch(() => realpath(join(root, name.normalize('NFD'))));
  const path = await onDisk(name, found);
  const inner = relative(root, path);
  if (isAbsolute(inner) || inner.split(sep)[0] === '..') throw new Refusal('image_outside', { name });
  return fileAt(path, name);
};

async function listFolder(folder) {
  const names = (await onDisk(folder, readdir(folder))).filter((name) => !isLitter(name)).sort();
  const textNames = names.filter((name) => TEXT_FILE.test(name));
  const name = names.find((candidate) => EXCEL_FILE.test(candidate));
  if (name && !textNames.some(sheetKindOfFile)) throw new Refusal('folder_without_sheets', { name });
  return Promise.all(textNames.map((textName) => fileAt(join(folder, textName), textName)));
}

/** The source at a path, which is an .xlsx file, a folder of CSV files, or a .zip such as the desk takes. */
export async function openPath(path) {
  if ((await onDisk(path, stat(path))).isDirectory()) {
    return { textFiles: await listFolder(path), findImage: imagesIn(path) };
  }
  if (TEXT_FILE.test(path)) throw new Refusal('single_csv');
  const file = await fileAt(path, basename(path));
  if (!/\.zip$/i.test(path)) return { workbook: file, findImage: imagesIn(dirname(path)) };
  const { openUpload } = await import('./upload.js');
  return openUpload([{ name: file.name, bytes: await readBounded(file, LIMITS.uploadBytes) }]);
}
