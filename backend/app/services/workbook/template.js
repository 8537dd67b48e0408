import { EXAMPLES } from './templateRows.js';
import { writeWorkbookFile } from './workbookFile.js';
import { writeXlsx } from './writeXlsx.js';

/** An .xlsx workbook for staff to fill in. */
export const templateBytes = () => writeXlsx(EXAMPLES);

export const writeTemplate = async (path) => writeWorkbookFile(path, await templateBytes());
