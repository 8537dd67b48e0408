import { posix } from 'node:path';
import { LIMITS } from '../limits.js';
import { Refusal } from '../report.js';
import { isArchive, openArchive } from './archive.js';
import { sheetKindOfFile } from './readSheets.js';
import { EXCEL_FILE, isLitter, readBounded, TEXT_FILE } from './sourceFiles.js';
import { isDocument } from './xlsx/openXlsx.js';

// Windows and macOS match names in any case, and a Mac stores voiced marks apart.
const pathKey = (path) => path.normalize('NFC').toLowerCase();

function orDamaged(read) {
  try {
    return read();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('archive_damaged');
  }
}

/** A lone file may come without a name, so its bytes tell a .zip from a workbook. */
function unpack(file) {
  const bytes = readBounded(file, LIMITS.uploadBytes);
  const archive = isArchive(bytes) && orDamaged(() => openArchive(bytes, LIMITS.uploadBytes));
  if (!archive || isDocument(archive.names)) return undefined;
  return archive.names.map((name) => ({
    name: name.replaceAll('\\', '/'),
    size: archive.sizeOf(name),
    read: () => orDamaged(() => archive.read(name)),
  }));
}

function chooseSheets(files) {
  const workbooks = files.filter(({ name }) => EXCEL_FILE.test(name));
  const texts = files.filter(({ name }) => TEXT_FILE.test(name));
  const sheets = texts.filter(({ name }) => sheetKindOfFile(posix.basename(name)));
  const oneOfEachFolder = new Map(sheets.map((file) => [posix.dirname(file.name), file]));
  const candidates = [...workbooks, ...oneOfEachFolder.values()].map(({ name }) => name);
  if (candidates.length === 0) throw new Refusal('upload_without_workbook');
  if (candidates.length > 1) throw new Refusal('upload_with_several', { names: candidates });
  const folder = posix.dirname(candidates[0]);
  const textFiles = texts
    .filter(({ name }) => posix.dirname(name) === folder)
    .map((file) => ({ ...file, name: posix.basename(file.name) }));
  return { folder, workbook: workbooks[0], textFiles };
}

/**
 * The source in uploaded `{name, bytes}`: an .xlsx file, CSV files, either with their images, or one .zip of those.
 * A name is only ever a key, and nothing is read from the disk.
 */
export function openUpload(uploaded) {
  const given = uploaded.map(({ name = '', bytes }) => ({
    name,
    size: bytes.length,
    read: () => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
  }));
  const lone = given.length === 1 && !TEXT_FILE.test(given[0].name) ? given[0] : undefined;
  const unpacked = lone ? unpack(lone) : given;
  const files = (unpacked ?? []).filter(({ name }) => !name.split('/').some((part) => part !== '.' && isLitter(part)));
  const { folder = '.', ...sheets } = unpacked ? chooseSheets(files) : { workbook: lone };
  const hasFolders = files.some(({ name }) => name.includes('/'));
  const byPath = new Map(files.map((file) => [pathKey(posix.normalize(file.name)), file]));
  async function findImage(name) {
    // Files that were picked one by one come without their folders.
    const file = byPath.get(pathKey(posix.join(folder, lone || hasFolders ? name : posix.basename(name))));
    if (!file) throw new Refusal('image_not_uploaded', { name });
    return file;
  }
  return { ...sheets, findImage };
}
