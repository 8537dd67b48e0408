import { checkExtent, isBlank } from '../grid.js';
import { linesIn, locate, locateRange } from './addresses.js';
import { createCellReader } from './cellValues.js';
import { applyStrikeRules, readStrikeRules } from './strikeRules.js';
import { isTrue, readXml } from './xml.js';

function put({ cells }, column, value) {
  while (cells.length < column) cells.push('');
  cells[column] = value;
}

/** Excel keeps a merged cell's value in its first row alone, but it speaks for every row that it spans. */
function fillMerges(lines, merges) {
  const filledTo = new Map();
  for (const { first, last } of merges.toSorted((a, b) => a.first.row - b.first.row)) {
    const [top] = linesIn(lines, { first, last: first });
    const value = top?.cells[first.column];
    if (isBlank(value) || filledTo.get(first.column) >= first.row) continue;
    filledTo.set(first.column, last.row);
    if (last.column > first.column) top.merged = true;
    for (const line of linesIn(lines, { first, last })) put(line, first.column, value);
  }
}

/** The lines of a worksheet. Only filled cells are kept, so that formatting far from the data costs nothing. */
export function readWorksheet(bytes, book) {
  const readCell = createCellReader(book);
  const byNumber = new Map();
  const merges = [];
  const rules = [];
  // A row or a cell without an address follows the one before it.
  let at = { row: 0, column: -1 };
  let hidden = false;
  let width = 0;

  function startRow({ attributes }) {
    at = { row: Number(attributes.r ?? at.row + 1), column: -1 };
    hidden = isTrue(attributes.hidden) || (Number(attributes.ht) === 0 && isTrue(attributes.customHeight));
  }

  function addCell(cell) {
    at = cell.attributes.r ? locate(cell.attributes.r) : { row: at.row, column: at.column + 1 };
    if (cell.children.length === 0) return;
    const { value, struck } = readCell(cell);
    if (isBlank(value)) return;
    if (!byNumber.has(at.row)) byNumber.set(at.row, { number: at.row, cells: [], hidden });
    width = Math.max(width, at.column + 1);
    checkExtent(byNumber.size, width);
    const line = byNumber.get(at.row);
    put(line, at.column, value);
    if (struck) (line.struck ??= new Set()).add(at.column);
  }

  readXml(bytes, {
    start: { row: startRow, mergeCell: ({ attributes }) => merges.push(locateRange(attributes.ref)) },
    whole: { c: addCell, conditionalFormatting: (element) => rules.push(...readStrikeRules(element, book.styles)) },
  });
  const lines = [...byNumber.values()].sort((a, b) => a.number - b.number);
  applyStrikeRules(lines, rules);
  fillMerges(lines, merges);
  return lines;
}
