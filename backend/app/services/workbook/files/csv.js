import Papa from 'papaparse';
import { grouped, LIMITS } from '../limits.js';
import { Refusal } from '../report.js';
import { decodeText } from './decode.js';
import { checkExtent, findHeader, isBlank } from './grid.js';

const DELIMITERS = [',', '\t', ';'];
const PREVIEW_LENGTH = 100_000;
const EXCEL_ROWS = 1_048_576;
const UTF16_MARKS = ['fffe', 'feff'];
const LINE_FEED = 0x0a;
// The parser splits a whole line before its cells can be counted.
const OVERLONG_LINE = new RegExp(`^.{${LIMITS.lineLength + 1}}`, 'm');

// Lists of people are full of semicolons and commas, so counting delimiters misleads. The header tells.
function chooseDelimiter(kind, text) {
  const known = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, PREVIEW_LENGTH), { delimiter, newline: '\n', skipEmptyLines: 'greedy' });
    return findHeader(
      kind,
      data.map((cells) => ({ cells })),
    ).known;
  });
  const most = Math.max(...known);
  return { delimiter: DELIMITERS[known.indexOf(most)], hasHeading: most > 0 };
}

// One stray NUL byte makes a whole file pass for UTF-16, and then not even its header is legible.
function refuseStrayNul(bytes) {
  const at = bytes.indexOf(0);
  if (at < 0 || UTF16_MARKS.includes(bytes.toString('hex', 0, 2))) return;
  const line = bytes.subarray(0, at).reduce((count, byte) => count + (byte === LINE_FEED), 1);
  throw new Refusal(
    `Line ${line} of the file holds a NUL byte, so the file is damaged or is not CSV text. Save the sheet again as "CSV UTF-8", or the workbook as .xlsx.`,
  );
}

export function readCsv(kind, bytes) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const { delimiter, hasHeading } = chooseDelimiter(kind, text);
  if (!hasHeading) refuseStrayNul(bytes);
  if (OVERLONG_LINE.test(text)) {
    throw new Refusal(
      `A line of the file has more than ${grouped(LIMITS.lineLength)} characters. Save the sheet again as CSV.`,
    );
  }
  const lines = [];
  let number = 0;
  let width = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole file before any limit can stop it.
    fastMode: false,
    step({ data: cells, errors }) {
      number += 1;
      if (errors.length > 0) {
        throw new Refusal(
          `In row ${number}, a cell that opens with a quotation mark does not end with one, so the rows from there on cannot be told apart. Put the whole cell in "...", and write each " inside it twice.`,
        );
      }
      const used = cells.findLastIndex((cell) => !isBlank(cell)) + 1;
      // Excel may write empty rows down to its own last one.
      if (used === 0 && number <= EXCEL_ROWS) return;
      width = Math.max(width, used);
      checkExtent(number > EXCEL_ROWS ? number : lines.length + 1, width);
      lines.push({ number, cells: cells.slice(0, used), written: cells.length });
    },
  });
  return lines;
}
