// Rows that lay a sheet out for the eye, and are no part of the program.
import { toText, unformatted } from '../cells/text.js';
import { isBlank } from '../files/grid.js';
import { columnField } from '../layout.js';
import { REMARK } from '../templateRows.js';

const DAY = String.raw`第?[\d一二三四五]+日目?|初日|最終日|day ?\d+|午前|午後|(\d{4}[年/-])?\d\d?[月/]\d\d?日?|[日月火水木金土]曜?日?`;
const DAY_BAND = new RegExp(`^(?=.*(日|day|午))(${DAY}|の部|[\\s()【】<>■●◆:・-]){1,20}$`, 'i');
const TOTAL = /^(合計|総計|小計|計|総数|件数|(sub ?|grand )?totals?|sum)[\s:]*([\d,]+ ?[^\d\s]{0,8})?$/i;
const AMOUNT = /^[\d,.:]+ ?(件|題|演題|名|人|分|時間|セッション|talks|sessions)?$/;
const LONGEST_LABEL = 40;

const knownCells = ({ columns }, { cells }) =>
  [...columns.values()].map(({ index }) => unformatted(cells[index])).filter((cell) => !isBlank(cell));
const matches = (pattern, cell) =>
  !(cell instanceof Date) &&
  toText(cell).length <= LONGEST_LABEL &&
  pattern.test(toText(cell).normalize('NFKC').trim());

/** A remark, such as the template's line of help, or the header repeated for printing. */
export function isRemark({ kind, columns }, { cells }) {
  for (const [field, { index, heading }] of columns) {
    const cell = unformatted(cells[index]);
    if (isBlank(cell)) continue;
    const text = typeof cell === 'string' ? cell.trim() : '';
    if (!text.startsWith(REMARK) && text !== heading && columnField(kind, text) !== field) return false;
  }
  return true;
}

/** 合計, and nothing after it but amounts. */
export function isTotal(table, line) {
  const [label] = line.cells.filter((cell) => !isBlank(cell)).map(unformatted);
  if (!matches(TOTAL, label)) return false;
  return knownCells(table, line).every((cell) => cell === label || cell instanceof Date || matches(AMOUNT, cell));
}

/** 'day' for a row that only says 第1日目 or the like, 'merged' for any other that is one wide cell. */
export function bandOf(table, line) {
  // Elsewhere a name is all that a row needs.
  if (table.kind !== 'sessions' && table.kind !== 'talks') return undefined;
  const cells = knownCells(table, line);
  if (cells.length <= 2 && cells.every((cell) => matches(DAY_BAND, cell))) return 'day';
  return line.merged && cells.length === 1 ? 'merged' : undefined;
}
