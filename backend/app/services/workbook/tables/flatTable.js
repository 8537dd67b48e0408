import { toClock } from '../cells/times.js';
import { spellingKey, toTagged, unformatted } from '../cells/text.js';
import { isBlank } from '../files/grid.js';
import { idKey } from '../sheets/schedule.js';
import { flatFields, OF_SESSION } from './flatColumns.js';
import { Row } from './row.js';
import { dataLines, hasRequired, openTable } from './table.js';

const TIMES = ['start', 'end'];
const MISSING_FOR_TALKS = { id: 'talk_id_column_missing', sessionId: 'session_id_column_missing' };

function splitColumns({ columns, ...sheet }) {
  const entries = [...columns];
  const own = entries.filter(([field]) => !field.startsWith(OF_SESSION));
  const repeated = entries.flatMap(([field, column]) => {
    if (field === 'sessionId') return [['id', column]];
    return field.startsWith(OF_SESSION) ? [[field.slice(OF_SESSION.length), column]] : [];
  });
  const [talks, sessions] = [new Map(own), new Map(repeated)];
  const sharedTimes = TIMES.filter((field) => !sessions.has(field) && talks.has(field));
  for (const field of sharedTimes) sessions.set(field, talks.get(field));
  return {
    talks: { ...sheet, kind: 'talks', columns: talks },
    sessions: { ...sheet, kind: 'sessions', columns: sessions },
    sharedTimes,
  };
}

/** Minutes, for comparing the times of one session. The day matters only to a cell that names one. */
const minutesOf = (row, field) => row.peek(field, (cell) => toClock(cell, '2000-01-01')?.minutes);

/** What two cells of a column must share to say the same. */
function meaningOf(row, field) {
  const cell = row.raw(field);
  const minutes = TIMES.includes(field) ? minutesOf(row, field) : undefined;
  if (minutes !== undefined) return minutes;
  const text = cell instanceof Date ? cell.toJSON()?.slice(0, field === 'date' ? 10 : 16) : spellingKey(toTagged(cell));
  return field === 'date' ? String(text?.match(/\d+/g)?.map(Number) ?? text) : text;
}

const filledIn = (rows, field) => rows.filter((row) => !isBlank(row.raw(field)));

function findDiffering(rows, field) {
  const [first, ...others] = filledIn(rows, field);
  const meaning = first && meaningOf(first, field);
  return others.filter((row) => row.raw(field) !== first.raw(field) && meaningOf(row, field) !== meaning);
}

/** Whether a session's rows have times that follow one another. A slip in a repeated time overlaps the others. */
function takeTurns(rows) {
  const slots = rows
    .map((row) => TIMES.map((field) => minutesOf(row, field)))
    .filter((slot) => slot.every(Number.isFinite));
  const distinct = [...new Map(slots.map((slot) => [String(slot), slot])).values()].sort(([a], [b]) => a - b);
  return distinct.length > 1 && distinct.slice(1).every(([start], index) => start >= distinct[index][1]);
}

/** The row whose cell speaks for the session: the first that is filled in or, of talks' own times, the outermost. */
function chooseRow(rows, field, spanned) {
  const filled = filledIn(rows, field);
  if (spanned.includes(field)) {
    const rank = (row) => (field === 'start' ? 1 : -1) * minutesOf(row, field);
    return filled.reduce((best, row) => (rank(row) < rank(best) ? row : best), filled[0]);
  }
  for (const row of findDiffering(rows, field)) {
    row.error(field, 'session_rows_differ', { id: String(unformatted(row.raw('id'))), firstRow: filled[0].number });
  }
  return filled[0];
}

function toSessionRow(table, rows, spanned) {
  const line = { number: rows[0].number, cells: [], numbers: [] };
  for (const [field, { index }] of table.columns) {
    const row = chooseRow(rows, field, spanned) ?? rows[0];
    line.cells[index] = row.raw(field);
    line.numbers[index] = row.number;
  }
  return new Row(table, line);
}

function groupBySession(table, lines) {
  const groups = new Map();
  for (const row of lines.filter(({ shifted }) => !shifted).map((line) => new Row(table, line))) {
    const key = idKey(String(unformatted(row.raw('id'))).trim());
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(row);
  }
  // The talks of rows without a session id report that themselves.
  groups.delete('');
  return [...groups.values()];
}

/** `{sessions, talks}` from one sheet, as rows like those of two sheets; each null if they cannot be read. */
export function readFlatTable(sheet, report, options) {
  const unread = { sessions: null, talks: null };
  const opened = openTable('talks', sheet, report, flatFields);
  if (!opened) return unread;
  const { talks, sessions, sharedTimes } = splitColumns(opened.table);
  const complete = [
    hasRequired(talks, opened.header, (field) => MISSING_FOR_TALKS[field] ?? 'column_missing'),
    hasRequired(sessions, opened.header, (field) => field !== 'id' && 'column_missing'),
  ];
  const lines = !complete.includes(false) && dataLines(opened, options);
  if (!lines) return unread;

  // One pair of time columns holds the sessions' times, unless a session's rows take turns: then it holds the talks'.
  const groups = groupBySession(sessions, lines);
  const varies = sharedTimes.length > 0 && groups.some(takeTurns);
  if (!varies) for (const field of sharedTimes) talks.columns.delete(field);

  // A ceremony or a break has a row with no talk in it.
  const ofTalk = [...talks.columns.keys()].filter((field) => !['sessionId', ...TIMES].includes(field));
  const isTalk = (row) => isBlank(row.raw('sessionId')) || ofTalk.some((field) => !isBlank(row.raw(field)));
  return {
    sessions: groups.map((rows) => toSessionRow(sessions, rows, varies ? sharedTimes : [])),
    talks: lines.map((line) => new Row(talks, line)).filter(isTalk),
  };
}
