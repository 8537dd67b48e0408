const LAST = { row: 1_048_576, column: 16_383 };

/** `{row, column}` of an address such as B7, the row from 1 and the column from 0. A:A and 3:3 take the rest from `edge`. */
export function locate(address, edge = { row: 1, column: 0 }) {
  const [, letters, row] = /^\$?([A-Z]{0,3})\$?(\d{0,7})$/.exec(address);
  return {
    row: row ? Number(row) : edge.row,
    column: letters ? [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1 : edge.column,
  };
}

/** `{first, last}` of a range such as A2:G3. */
export function locateRange(range) {
  const [first, last = first] = range.split(':');
  return { first: locate(first), last: locate(last, LAST) };
}

/** The lines, which are in order, that a range crosses. */
export function linesIn(lines, { first, last }) {
  function countBefore(row) {
    let [low, high] = [0, lines.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (lines[middle].number < row) low = middle + 1;
      else high = middle;
    }
    return low;
  }
  return lines.slice(countBefore(first.row), countBefore(last.row + 1));
}
