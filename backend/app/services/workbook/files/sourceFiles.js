// A source is what a workbook comes in: `{workbook?, textFiles?, findImage}`. It has one .xlsx file, or a file for each
// sheet. A file is `{name, size, read}`, and `findImage(path)` gives the one at a path from the workbook's folder.
import { LIMITS } from '../limits.js';
import { Refusal } from '../report.js';

// Excel gives its tab-separated files, UTF-16 among them, the ending .txt.
export const TEXT_FILE = /\.(csv|tsv|txt)$/i;
export const EXCEL_FILE = /\.xls[xm]$/i;

/** Hidden files, and the lock file that Excel keeps beside an open workbook. */
export const isLitter = (name) => /^(\.|~\$|__MACOSX$)/.test(name);

export function readBounded({ name, size, read }, limit = LIMITS.fileBytes, code = 'file_too_large') {
  if (size > limit) throw new Refusal(code, { name, size, limit });
  return read();
}
