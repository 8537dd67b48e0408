// Prints the snapshot that publishing a workbook would give.
import { readWorkbook } from '../../../backend/app/services/workbook/readWorkbook.js';

const { content } = await readWorkbook(process.argv[2]);
process.stdout.write(JSON.stringify({ ...content, version: 1, publishedAt: new Date().toISOString() }));
