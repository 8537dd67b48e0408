import Papa from 'papaparse';
import { LIMITS } from '../limits.js';
import { Refusal } from '../report.js';
import { decodeText } from './decode.js';
import { checkExtent, fieldsFor, findHeader, isBlank } from './grid.js';

const DELIMITERS = [',', '\t', ';'];
const PREVIEW_LENGTH = 100_000;
const EXCEL_ROWS = 1_048_576;
const UTF16_MARKS = ['fffe', 'feff'];
// The parser splits a whole line before its cells can be counted.
const OVERLONG_LINE = new RegExp(`^.{${LIMITS.lineLength + 1}}`, 'm');

// Lists of people are full of semicolons and commas, so counting delimiters misleads. The header tells.
function chooseDelimiter(kind, text) {
  const known = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, PREVIEW_LENGTH), { delimiter, newline: '\n', skipEmptyLines: 'greedy' });
    return findHeader(
      data.map((cells) => ({ cells })),
      fieldsFor(kind),
    ).known;
  });
  const most = Math.max(...known);
  return { delimiter: DELIMITERS[known.indexOf(most)], hasHeading: most > 0 };
}

/** One stray control byte makes a whole file pass for UTF-16, or for no text at all. Its line is the cause to name. */
function refuseControlCharacter(text) {
  const at = text.search(/[\0-\x07\x1b]/);
  if (at < 0) return;
  const line = text.slice(0, at).split('\n').length;
  throw new Refusal('csv_control_character', { line, isNul: text[at] === '\0' });
}

export function readCsv(kind, bytes) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const { delimiter, hasHeading } = chooseDelimiter(kind, text);
  if (hasHeading) refuseControlCharacter(text);
  else if (!UTF16_MARKS.includes(bytes.toString('hex', 0, 2))) refuseControlCharacter(bytes.toString('latin1'));
  if (OVERLONG_LINE.test(text)) {
    throw new Refusal('csv_line_too_long');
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
        throw new Refusal('csv_open_quote', { row: number });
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
