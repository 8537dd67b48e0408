// Staff hide or strike out what is dropped. Publishing it as it stands would say the opposite.
import { toWithdrawn } from '../cells/values.js';
import { isBlank } from '../files/grid.js';

/** Row numbers as `[first, last]` runs. */
function toSpans(lines) {
  const spans = [];
  for (const { number } of lines) {
    if (spans.at(-1)?.[1] === number - 1) spans.at(-1)[1] = number;
    else spans.push([number, number]);
  }
  return spans;
}

/** The lines to read. A filter hides good rows too, so only staff can say whether `hidden` ones belong. */
export function settleHidden({ name, report }, lines, hidden) {
  const spans = toSpans(lines.filter((line) => line.hidden));
  if (spans.length === 0) return lines;
  const place = { sheet: name, row: spans[0][0] };
  if (hidden) report.warn(place, hidden === 'skip' ? 'hidden_rows_skipped' : 'hidden_rows_included', { spans });
  else report.error(place, 'hidden_rows', { spans });
  return hidden === 'skip' ? lines.filter((line) => !line.hidden) : lines;
}

/** Gives a function that refuses a row with struck text. A rule that may strike is named once, where it first applies. */
export function createStrikeCheck({ kind, columns }) {
  const named = new Set();
  return (row, { struck, maybeStruck }) => {
    if ((!struck && !maybeStruck) || row.peek('withdrawn', toWithdrawn) !== false) return;
    const firstIn = (marked) =>
      [...columns].find(([field, { index }]) => marked?.has(index) && !isBlank(row.raw(field)));
    const [field] = firstIn(struck) ?? [];
    if (field) row.error(field, 'text_struck', { kind });
    const [doubtful, column] = firstIn(maybeStruck) ?? [];
    const rule = column && maybeStruck.get(column.index);
    if (rule && !named.has(rule)) row.error(doubtful, 'strike_rule_unknown', rule);
    named.add(rule);
  };
}
