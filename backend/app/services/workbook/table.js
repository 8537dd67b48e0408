import { unformatted } from './cells/text.js';
import { toWithdrawn } from './cells/values.js';
import { findHeader, isBlank } from './files/grid.js';
import { columnField, columnLabel, columnLetter, SHEETS } from './layout.js';
import { grouped, LIMITS } from './limits.js';
import { quote } from './report.js';
import { Row } from './row.js';
import { REMARK } from './templateRows.js';

function mapColumns({ kind, name, report }, header, body) {
  const columns = new Map();
  const unknown = [];
  const width = body.reduce((widest, line) => Math.max(widest, line.cells.length), header.cells.length);
  for (let index = 0; index < Math.min(width, header.written ?? width); index += 1) {
    const heading = String(unformatted(header.cells[index]) ?? '').trim();
    const field = columnField(kind, heading);
    if (columns.has(field)) {
      const first = columns.get(field);
      report.error(
        { sheet: name, row: header.number, column: heading, cell: `${columnLetter(index)}${header.number}` },
        `Column ${columnLetter(first.index)}, ${quote(first.heading)}, is already the ${field} column. Remove or rename one of the two.`,
      );
    } else if (field) {
      columns.set(field, { index, heading });
    } else if (heading) {
      unknown.push(quote(heading));
    } else if (body.some((line) => !isBlank(line.cells[index]))) {
      unknown.push(`${columnLetter(index)} (no heading)`);
    }
  }
  return { columns, unknown };
}

/** A remark, such as the template's line of help, or the header repeated for printing. */
function isFurniture({ kind, columns }, { cells }) {
  for (const [field, { index }] of columns) {
    const cell = unformatted(cells[index]);
    if (isBlank(cell)) continue;
    if (typeof cell !== 'string' || !(cell.trimStart().startsWith(REMARK) || columnField(kind, cell) === field))
      return false;
  }
  return true;
}

/** Staff strike out what is cancelled. Publishing it as it stands would say the opposite. */
function checkStruck({ kind, columns }, row, struck) {
  if (row.read('withdrawn', toWithdrawn) !== false) return;
  const [field] = [...columns].find(([name, { index }]) => struck.has(index) && !isBlank(row.raw(name))) ?? [];
  const orWithdraw = kind === 'talks' ? ', mark the talk as withdrawn (取り下げ)' : '';
  if (field)
    row.error(
      field,
      `Text is struck through, but the app would show it as valid. Delete it${orWithdraw} or remove the line.`,
    );
}

function textLength({ columns }, lines) {
  let length = 0;
  for (const { cells } of lines) {
    for (const { index } of columns.values()) length += unformatted(cells[index])?.length ?? 0;
  }
  return length;
}

/** Sorting a sheet can move its header down, and what is above the header is not read. */
function checkAboveHeader(table, above, body) {
  const id = table.columns.get('id')?.index;
  const shape = ({ cells }) => String(cells[id]).replace(/\d+/g, '0');
  const lookAlike = (line) =>
    body.some((other) => other.cells.length === line.cells.length && shape(other) === shape(line));
  for (const line of above.filter((candidate) => !isBlank(candidate.cells[id]) && candidate.cells.length > 2)) {
    if (isFurniture(table, line) || !lookAlike(line)) continue;
    new Row(table, line).error('id', 'This row looks like data, but it is above the header. Move the header above it.');
  }
}

function toRow(table, header, line) {
  const shifted = line.cells.length > header.written;
  const row = new Row(table, line, { shifted });
  if (shifted) {
    table.report.error(
      { sheet: table.name, row: line.number, column: columnLetter(line.cells.length - 1) },
      `The row has ${line.cells.length} cells but the header has ${header.written}. Put "..." around any cell that holds the file's separator (comma, semicolon or tab).`,
    );
  }
  if (line.struck) checkStruck(table, row, line.struck);
  return row;
}

/** The rows under a sheet's header, or null, with the reason reported, if they cannot be read. */
export function readTable(kind, { name, lines }, report) {
  if (!lines) return null;
  if (lines.length === 0) {
    report.warn({ sheet: name }, 'The sheet is empty, without even a header. If it should hold data, export it again.');
    return [];
  }
  const { required } = SHEETS[kind];
  const labels = (fields) => fields.map((field) => columnLabel(kind, field)).join(' or ');
  const { at, known } = findHeader(kind, lines);
  // With so few headings, the best line is data that happens to hold a heading's word.
  if (known < required.length / 2) {
    report.error(
      { sheet: name },
      `No header row was found. Put a row above the data that names the columns: ${required.map(labels).join(', ')}. If it is there, the text is garbled: save as .xlsx or "CSV UTF-8".`,
    );
    return null;
  }

  const header = lines[at];
  const body = lines.slice(at + 1);
  const place = { sheet: name, row: header.number };
  const { columns, unknown } = mapColumns({ kind, name, report }, header, body);
  const table = { kind, name, report, columns };
  if (unknown.length > 0) {
    report.warn(
      place,
      `Unknown columns, neither read nor stored: ${unknown.join(', ')}. If one is part of the program, correct its heading.`,
    );
  }
  const missing = required.filter((fields) => !fields.some((field) => columns.has(field)));
  for (const fields of missing) {
    report.error(
      { ...place, column: labels(fields) },
      'The header has no such column. Add it, or correct its heading.',
    );
  }
  if (missing.length > 0) return null;
  if (textLength(table, body) > LIMITS.sheetLength) {
    report.error(
      { sheet: name },
      `The sheet has more than ${grouped(LIMITS.sheetLength)} characters. Delete what is not part of the program.`,
    );
    return null;
  }
  checkAboveHeader(table, lines.slice(0, at), body);
  return body.filter((line) => !isFurniture(table, line)).map((line) => toRow(table, header, line));
}
