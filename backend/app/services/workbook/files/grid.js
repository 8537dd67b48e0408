import { unformatted } from '../cells/text.js';
import { columnField } from '../layout.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../report.js';

// A sheet, from either kind of file, is a list of its non-empty lines `{number, cells}`, numbered as Excel shows them.
// A CSV line also has the count of cells `written`, and an .xlsx line may be `hidden`, `merged` or have `struck` columns.

const HEADER_SEARCH_LINES = 50;
const LONGEST_HEADING = 60;

export const isBlank = (cell) =>
  cell === null || cell === undefined || (typeof cell === 'string' && cell.trim() === '');

export const headingsOf = ({ cells }) =>
  cells.slice(0, LIMITS.columns).map((cell) => {
    const heading = String(unformatted(cell) ?? '').trim();
    return heading.length > LONGEST_HEADING ? `${heading.slice(0, LONGEST_HEADING)}…` : heading;
  });

/** Gives the function from a header's headings to their fields in that kind of sheet. */
export const fieldsFor = (kind) => (headings) => headings.map((heading) => columnField(kind, heading));

/** The line that names the most columns, as `{at, known}`. Titles and remarks may stand above it. */
export function findHeader(lines, fieldsOf) {
  let best = { at: -1, known: 0 };
  lines.slice(0, HEADER_SEARCH_LINES).forEach((line, at) => {
    const known = new Set(fieldsOf(headingsOf(line)).filter(Boolean)).size;
    if (known > best.known) best = { at, known };
  });
  return best;
}

export function checkExtent(rows, columns) {
  if (rows > LIMITS.rows) throw new Refusal('too_many_rows');
  if (columns > LIMITS.columns) throw new Refusal('too_many_columns');
  if (rows * columns > LIMITS.cells) throw new Refusal('too_many_cells');
}
