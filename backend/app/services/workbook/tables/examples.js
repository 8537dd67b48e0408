import { unformatted } from '../cells/text.js';
import { SHEETS } from '../layout.js';
import { EXAMPLE, KNOWN_EXAMPLES } from '../templateRows.js';

const textOf = (row, field) => String(unformatted(row.raw(field))).trim();

/** Whether a cell holds a text that only the template would, unlike its ids and times. */
function isMarked(kind, row, field) {
  const text = textOf(row, field);
  const telling = text.includes(EXAMPLE) || (kind === 'congress' && field === 'id');
  return telling && KNOWN_EXAMPLES[kind].some((example) => example[field] === text);
}

// Dates and times are not compared, as a spreadsheet may write them anew when it saves.
const isUntouched = (kind, row, fields) =>
  KNOWN_EXAMPLES[kind].some((example) =>
    fields.every(
      (field) =>
        !row.has(field) || ['date', 'start', 'end'].includes(field) || textOf(row, field) === (example[field] ?? ''),
    ),
  );

/** Whether every row is named as an example is. That holds for their export too, which lists its people one by one. */
function isUnfilled({ terms, people, ...tables }) {
  const isExample = (kind) => (row) =>
    kind === 'congress'
      ? isUntouched(kind, row, Object.keys(SHEETS[kind].columns))
      : ['titleJa', 'nameJa', 'label'].some((field) => isMarked(kind, row, field));
  return (
    Object.values(tables).some((rows) => rows?.length > 0) &&
    Object.entries(tables).every(([kind, rows]) => rows?.every(isExample(kind)))
  );
}

/**
 * Keeps the template's examples out of a real program: an untouched row is left out, and one that is partly filled in
 * is an error. Only a template with nothing of the user's in it is read as it is, so that the commands can be tried.
 */
export function withoutExamples(tables, report) {
  if (isUnfilled(tables)) {
    report.warn({}, 'template_unfilled', { mark: EXAMPLE });
    // The example floor names an image that is not there.
    return { ...tables, floors: [] };
  }
  const own = { ...tables };
  const leftOut = [];
  for (const [kind, rows] of Object.entries(tables).filter(([, rows]) => rows)) {
    const fields = Object.keys(SHEETS[kind].columns);
    own[kind] = rows.filter((row) => {
      const marked = fields.filter((field) => isMarked(kind, row, field));
      if (marked.length > 0 && isUntouched(kind, row, fields)) {
        leftOut.push({ sheet: row.place(marked[0]).sheet, row: row.number });
        return false;
      }
      for (const field of marked) row.error(field, 'example_in_cell');
      return true;
    });
  }
  for (const place of leftOut) report.warn(place, 'example_left_out');
  return own;
}
