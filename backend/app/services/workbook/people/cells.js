// Reads whole columns of people, since the style of a column settles its doubtful cells.
import { isNothing, narrow } from '../cells/text.js';
import { Refusal } from '../report.js';
import { NO_LIST, toList, withoutList } from './affiliations.js';
import { toLine } from './line.js';
import { toListText, unseal } from './listText.js';
import { toPieces } from './pieces.js';
import { surveyPieces, surveySharing } from './style.js';

const POINTS = /[\d０-９*＊†‡§]/;
const WHOLE_NAME_AND_NUMBER = /(\p{L} \p{L}+|\p{sc=Han}{3}) ?\d/u;

/** Runs `work` on a cell that was read before. If that refuses it, the error is reported and the result is undefined. */
function attempt(row, field, work) {
  try {
    return work();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return row.refuse(field, error);
  }
}

/** The text of a cell of people, with the family name if that has a column of its own. */
function readNames(row, { field, family }, { givenNameFirst }) {
  if (!row.has(family)) return row.read(field, toListText);
  const parts = [family, field].filter((part) => row.has(part)).map((part) => row.read(part, toListText));
  return parts.includes(undefined) ? undefined : (givenNameFirst ? parts.reverse() : parts).join(' ');
}

/** The lists of one row and its cells in pieces, or null if any is refused. */
function cutRow(row, layout, otherList) {
  const cells = layout.cells
    .filter(({ field, family }) => row.has(field) || row.has(family))
    .map((cell) => ({ row, field: cell.field, listField: cell.list, written: readNames(row, cell, layout) }));
  const pointedAt = cells.some(({ written }) => POINTS.test(written ?? ''));
  const readList = (field) =>
    field && row.has(field) ? row.read(field, (cell) => toList(toListText(cell), pointedAt)) : NO_LIST;
  const list = readList(layout.list);
  for (const cell of cells) {
    const beside = readList(cell.listField);
    if (cell.written === undefined || !beside || !list) continue;
    cell.pieces = attempt(row, cell.field, () => {
      const [names, inside] = isNothing(cell.written) ? ['', ''] : withoutList(cell.written);
      const own = inside ? toList(inside, true) : beside;
      cell.list = own.names.length > 0 ? own : null;
      const serving = cell.list ?? (list.names.length > 0 ? list : (otherList?.(row) ?? list));
      cell.hasList = serving.names.length > 0;
      return toPieces(names, Boolean(serving.labels) || (cell.hasList && WHOLE_NAME_AND_NUMBER.test(narrow(names))));
    });
  }
  return list && cells.every((cell) => cell.pieces) ? { list, cells } : null;
}

/** 山田 太郎、佐藤 花子（A大学）: a bracket also serves those before it who have none, unless the style says otherwise. */
function shareBrackets({ people, doubts }, sharing) {
  const repeats = people.some(
    ({ places }, at) => places.length > 0 && String(places) === String(people[at - 1]?.places),
  );
  for (let at = people.length - 2; at >= 0; at -= 1) {
    const [person, next] = [people[at], people[at + 1]];
    if (person.places.length > 0 || person.unaffiliated || next.places.length === 0) continue;
    const together = sharing === 'groups' || (!sharing && !';\n'.includes(next.gap));
    if (together && !repeats && person.role === next.role) person.places = next.places;
    else doubts.add('affiliation_doubtful');
  }
}

/**
 * For each row `{list, cells}`, or null where a cell is refused. `list` is the row's affiliations, and each cell is
 * `{row, field, written, people, doubts, list, sharing}`, with a `list` only if it has its own. `otherList` gives a row's
 * affiliations in the other language, which serve where it has none.
 */
export function readColumns(rows, layout, { chairs = false, otherList } = {}) {
  const read = new Map(rows.map((row) => [row, cutRow(row, layout, otherList)]));
  for (const { field } of layout.cells) {
    const column = [...read.values()].flatMap((cut) => cut?.cells.find((one) => one.field === field) ?? []);
    const style = surveyPieces(column.map((cell) => cell.pieces));
    const lines = [];
    for (const cell of column) {
      const { row } = cell;
      const line = attempt(row, field, () => toLine(cell.pieces, { style, chairs, hasList: cell.hasList }));
      if (line) lines.push(Object.assign(cell, line, { pieces: null, written: unseal(cell.written) }));
      else read.set(row, null);
      for (const person of line?.people ?? []) person.cell = cell;
    }
    const sharingOf = (key) =>
      surveySharing(
        lines.map(({ people }) => people),
        (person) => person[key],
      );
    const [ofBrackets, ofMarks] = [sharingOf('places'), sharingOf('labels')];
    for (const line of lines) {
      if (!line.hasList) shareBrackets(line, ofBrackets);
      line.sharing = ofMarks;
    }
  }
  return read;
}
