import { unformatted } from '../cells/text.js';
import { fieldsFor, findHeader, headingsOf, isBlank } from '../files/grid.js';
import { columnLabel, columnLetter, SHEETS } from '../layout.js';
import { LIMITS } from '../limits.js';
import { bandOf, isRemark, isTotal } from './furniture.js';
import { createStrikeCheck, settleHidden } from './markings.js';
import { Row } from './row.js';

// A table is `{kind, name, report, columns}`, where `columns` gives `{index, heading}` by field.

/** `fields` has the field of each heading, or undefined for an unknown one. */
function mapColumns({ name, report }, header, body, fields) {
  const columns = new Map();
  const unknown = [];
  const headings = headingsOf(header);
  const width = body.reduce((widest, line) => Math.max(widest, line.cells.length), header.cells.length);
  for (let index = 0; index < Math.min(width, header.written ?? width); index += 1) {
    const [heading, field, letter] = [headings[index], fields[index], columnLetter(index)];
    if (columns.has(field)) {
      const first = columns.get(field);
      const place = { sheet: name, row: header.number, column: heading, cell: `${letter}${header.number}` };
      report.error(place, 'column_twice', { letter: columnLetter(first.index), heading: first.heading, field });
    } else if (field) {
      columns.set(field, { index, heading });
    } else if (heading || body.some((line) => !isBlank(line.cells[index]))) {
      unknown.push({ heading, letter });
    }
  }
  if (unknown.length > 0) report.warn({ sheet: name, row: header.number }, 'columns_unknown', { columns: unknown });
  return columns;
}

/** Reports the columns that a table must have and lacks, and tells whether it has them all. */
export function hasRequired({ kind, name, report, columns }, header, codeOf = () => 'column_missing') {
  const missing = SHEETS[kind].required.filter((fields) => !fields.some((field) => columns.has(field)));
  for (const fields of missing) {
    const column = fields.map((field) => columnLabel(kind, field)).join(' / ');
    const code = codeOf(fields[0]);
    if (code) report.error({ sheet: name, row: header.number, column }, code);
  }
  return missing.length === 0;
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
    if (!isRemark(table, line) && lookAlike(line)) new Row(table, line).error('id', 'row_above_header');
  }
}

function isData(table, line) {
  if (isRemark(table, line) || isTotal(table, line)) return false;
  const band = bandOf(table, line);
  if (band === 'merged') table.report.warn({ sheet: table.name, row: line.number }, 'band_passed_over');
  return !band;
}

/** A sheet's `{table, header, above, body}`, with `fieldsOf(headings)` naming its columns; or null if it has no header. */
export function openTable(kind, { name, lines }, report, fieldsOf) {
  const { at, known } = findHeader(lines, fieldsOf);
  // With so few headings, the best line is data that happens to hold a heading's word.
  if (known < SHEETS[kind].required.length / 2) {
    report.error({ sheet: name }, 'header_missing', { kind });
    return null;
  }
  const [header, body] = [lines[at], lines.slice(at + 1)];
  const columns = mapColumns({ name, report }, header, body, fieldsOf(headingsOf(header)));
  return { table: { kind, name, report, columns }, header, above: lines.slice(0, at), body };
}

/** The lines of an opened table that hold data, checked as rows; or null if there is too much of it. */
export function dataLines({ table, header, above, body }, { hidden }) {
  const { name, report } = table;
  if (textLength(table, body) > LIMITS.sheetLength) {
    report.error({ sheet: name }, 'too_many_characters');
    return null;
  }
  checkAboveHeader(table, above, body);
  const checkStruck = createStrikeCheck(table);
  const data = body.filter((line) => isData(table, line));
  return settleHidden(table, data, hidden).map((line) => {
    checkStruck(new Row(table, line), line);
    if (!(line.cells.length > header.written)) return line;
    const place = { sheet: name, row: line.number, column: columnLetter(line.cells.length - 1) };
    report.error(place, 'row_too_long', { cells: line.cells.length, headings: header.written });
    return { ...line, shifted: true };
  });
}

/** The rows under a sheet's header, or null, with the reason reported, if they cannot be read. */
export function readTable(kind, sheet, report, options) {
  if (!sheet.lines) return null;
  if (sheet.lines.length === 0) {
    report.warn({ sheet: sheet.name }, 'sheet_empty');
    return [];
  }
  const opened = openTable(kind, sheet, report, fieldsFor(kind));
  if (!opened || !hasRequired(opened.table, opened.header)) return null;
  return dataLines(opened, options)?.map((line) => new Row(opened.table, line)) ?? null;
}
