import { rm, writeFile } from 'node:fs/promises';
import { extname } from 'node:path';
import { AppError } from '../../errors.js';

const WRITE_FAULTS = {
  EEXIST: {
    en: 'already exists. Choose a new file name, such as program-2.xlsx',
    ja: 'はすでにあります。program-2.xlsx など、別の名前を指定してください',
  },
  EISDIR: {
    en: 'names a folder. Give a file name, such as program.xlsx',
    ja: 'はフォルダーです。program.xlsx のようなファイル名を指定してください',
  },
  ENOENT: {
    en: 'is in a folder that does not exist. Make the folder first',
    ja: 'のフォルダーがありません。先にフォルダーを作ってください',
  },
};

/** Saves the bytes of an .xlsx workbook. It never replaces a file, which may be filled in already. */
export async function writeWorkbookFile(path, bytes) {
  if (!/^(\.xlsx)?$/i.test(extname(path))) {
    throw new AppError('invalid_path', {
      en: 'This is an Excel workbook. Give it a name that ends in .xlsx, such as program.xlsx.',
      ja: 'Excel のブックです。program.xlsx のように、.xlsx で終わる名前を指定してください。',
    });
  }
  try {
    await writeFile(path, bytes, { flag: 'wx' });
  } catch (error) {
    // Half a file would stand in the way of the next try.
    if (error.syscall === 'write') await rm(path, { force: true });
    const fault = WRITE_FAULTS[error.code];
    if (!fault) throw error;
    throw new AppError('invalid_path', {
      en: `Nothing was written: "${path}" ${fault.en}.`,
      ja: `何も書き出していません。「${path}」${fault.ja}。`,
    });
  }
}
