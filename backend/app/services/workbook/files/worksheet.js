import { escapeUTF8 } from 'entities/escape';
import { UNCALCULATED } from '../cells/text.js';
import { checkExtent, isBlank } from './grid.js';
import { hasStruckRun, markRuns, unmarkRuns } from './richText.js';
import { element, findAll, parseAttributes } from './xml.js';

const CELL = element('c');
const VALUE = /[<:]v>([^<]+)</;

/** `{row, column}` of an address such as B7, the row from 1 and the column from 0. */
function locate(address) {
  const [, letters, row] = /^([A-Z]{1,3})(\d{1,7})$/.exec(address);
  return {
    row: Number(row),
    column: [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1,
  };
}

/** The text that a cell shows, in the cases where read-excel-file would give something else; otherwise undefined. */
function shownText(type, value, content, style) {
  // It takes errors for empty cells, and dates written out in full for times in the computer's own zone.
  if (type === 'e' || type === 'd') return value;
  if (value === undefined) return type !== 'str' && /[<:]f[\s/>]/.test(content) ? escapeUTF8(UNCALCULATED) : undefined;
  return type === 'n' && style?.label && /^\d+$/.test(value) ? escapeUTF8(style.label(value)) : undefined;
}

/**
 * Rewrites a worksheet to its filled cells, so that formatting far below the data costs nothing and the limits are checked
 * before any table is built. Gives `{xml, merges, struck}`; the last holds the columns of struck cells by row.
 */
export function prepareWorksheet(source, styles) {
  const parts = [];
  const struck = new Map();
  let lastRow = 0;
  let width = 0;
  for (const [cell, attributeText, content] of markRuns(source).matchAll(CELL)) {
    if (!content) continue;
    const { r: address, s: styleId, t: type = 'n' } = parseAttributes(attributeText);
    const { row, column } = locate(address);
    width = Math.max(width, column + 1);
    checkExtent(row, width);
    if (row !== lastRow) parts.push(`${lastRow ? '</row>' : ''}<row r="${row}">`);
    lastRow = row;
    if (styles[styleId]?.struck) struck.set(row, (struck.get(row) ?? new Set()).add(column));
    const text = shownText(type, VALUE.exec(content)?.[1], content, styles[styleId]);
    parts.push(text === undefined ? cell : `<c r="${address}" t="str"><v>${text}</v></c>`);
  }
  if (!/<\/(\w+:)?worksheet>\s*$/.test(source.slice(-200))) throw new Error('The worksheet is cut short');
  return {
    xml: `<worksheet><sheetData>${parts.join('')}${lastRow ? '</row>' : ''}</sheetData></worksheet>`,
    merges: findAll(source, 'mergeCell').map(({ attributes }) => attributes.ref.split(':').map(locate)),
    struck,
  };
}

/** Excel keeps a merged cell's value in its first row alone, but it speaks for every row that it spans. */
function fillMerges(lines, merges) {
  const byNumber = new Map(lines.map((line) => [line.number, line]));
  const lastRow = lines.at(-1)?.number ?? 0;
  const filledTo = new Map();
  for (const [first, last = first] of merges.toSorted(([a], [b]) => a.row - b.row)) {
    const value = byNumber.get(first.row)?.cells[first.column];
    if (isBlank(value) || filledTo.get(first.column) >= first.row) continue;
    filledTo.set(first.column, last.row);
    for (let row = first.row + 1; row <= Math.min(last.row, lastRow); row += 1) {
      if (byNumber.has(row)) byNumber.get(row).cells[first.column] = value;
    }
  }
}

/** The lines of a sheet from the library's rows. `struck` holds the columns whose text is struck through. */
export function toLines(data, { merges, struck }) {
  const lines = [];
  data.forEach((cells, index) => {
    if (cells.every(isBlank)) return;
    const line = { number: index + 1, cells: cells.map(unmarkRuns), struck: struck.get(index + 1) };
    cells.forEach((cell, column) => hasStruckRun(cell) && (line.struck ??= new Set()).add(column));
    lines.push(line);
  });
  fillMerges(lines, merges);
  return lines;
}
