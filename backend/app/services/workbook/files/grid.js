import { columnField } from '../layout.js';
import { grouped, LIMITS } from '../limits.js';
import { Refusal } from '../report.js';

// A sheet, from either kind of file, is a list of its non-empty lines `{number, cells}`, numbered as Excel shows them.

const HEADER_SEARCH_LINES = 50;

export const isBlank = (cell) =>
  cell === null || cell === undefined || (typeof cell === 'string' && cell.trim() === '');

/** The line that names the most columns, as `{at, known}`. Titles and remarks may stand above it. */
export function findHeader(kind, lines) {
  let best = { at: -1, known: 0 };
  lines.slice(0, HEADER_SEARCH_LINES).forEach(({ cells }, at) => {
    const fields = cells.slice(0, LIMITS.columns).map((cell) => columnField(kind, cell));
    const known = new Set(fields.filter(Boolean)).size;
    if (known > best.known) best = { at, known };
  });
  return best;
}

export function checkExtent(rows, columns) {
  const refuse = (limit) => {
    throw new Refusal(
      `The sheet has more than ${limit}. Delete the rows and columns that are not part of the program.`,
    );
  };
  if (rows > LIMITS.rows) refuse(`${grouped(LIMITS.rows)} rows`);
  if (columns > LIMITS.columns) refuse(`${grouped(LIMITS.columns)} columns`);
  if (rows * columns > LIMITS.cells) refuse(`${grouped(LIMITS.cells)} cells`);
}
