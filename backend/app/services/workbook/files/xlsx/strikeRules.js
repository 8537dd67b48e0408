// Conditional formats that strike text through. A file holds the rule but not its outcome, so a plain comparison is
// worked out here, and any other rule is reported for the cells that it covers.
import { unformatted } from '../../cells/text.js';
import { LIMITS } from '../../limits.js';
import { Refusal } from '../../report.js';
import { isBlank } from '../grid.js';
import { linesIn, locate, locateRange } from './addresses.js';
import { strikes } from './styles.js';
import { childOf, childrenOf } from './xml.js';

const CONSTANT = String.raw`"(?:[^"]|"")*"|\d+|TRUE|FALSE`;
const COMPARISON = new RegExp(String.raw`^(\$?)([A-Z]{1,3})(\$?)(\d{1,7}) *(=|<>) *(${CONSTANT})(?:\(\))?$`);
const OPERATORS = { equal: '=', notEqual: '<>' };

/** The striking rules of a `conditionalFormatting` element, in its older or its 2010 form. */
export function readStrikeRules(element, styles) {
  return childrenOf(element, 'cfRule')
    .filter((rule) => styles.conditional[rule.attributes.dxfId] || strikes(childOf(rule, 'dxf')))
    .map((rule) => {
      const { type, operator } = rule.attributes;
      const range = (element.attributes.sqref ?? childOf(element, 'sqref').text).trim();
      const condition = (childOf(rule, 'formula') ?? childOf(rule, 'f'))?.text ?? type;
      const onItself = `${range.split(/[: ]/)[0].replaceAll('$', '')}${OPERATORS[operator] ?? ` ${operator} `}`;
      return { range, formula: type === 'cellIs' ? onItself + condition : condition };
    });
}

/** Excel's `=`: text is compared without case, and an empty cell equals "", 0 and FALSE. */
function equals(cell, constant) {
  if (constant[0] === '"') {
    return typeof cell === 'string' && cell.toLowerCase() === constant.slice(1, -1).replaceAll('""', '"').toLowerCase();
  }
  const value = /^\d/.test(constant) ? Number(constant) : constant === 'TRUE';
  return cell === value || (cell === '' && !value);
}

/** A test of `(row, column)`, or undefined for a formula that is more than one comparison. */
function compile(formula, origin, byNumber) {
  const [, fixedColumn, letters, fixedRow, digits, operator, constant] = COMPARISON.exec(formula) ?? [];
  if (!operator) return undefined;
  const target = locate(letters + digits);
  return (row, column) => {
    const line = byNumber.get(target.row + (fixedRow ? 0 : row - origin.row));
    const cell = line?.cells[target.column + (fixedColumn ? 0 : column - origin.column)] ?? '';
    return equals(unformatted(cell), constant) === (operator === '=');
  };
}

/** Adds to each line's `struck`, or to its `maybeStruck`, which holds by column the rule that could not be worked out. */
export function applyStrikeRules(lines, rules) {
  const byNumber = new Map(rules.length > 0 ? lines.map((line) => [line.number, line]) : []);
  let visited = 0;
  for (const rule of rules) {
    const ranges = rule.range.split(/\s+/).map(locateRange);
    const test = compile(rule.formula, ranges[0].first, byNumber);
    for (const range of ranges) {
      for (const line of linesIn(lines, range)) {
        visited += line.cells.length;
        if (visited > LIMITS.cells) throw new Refusal('strike_rule_unknown', rule);
        line.cells.forEach((cell, column) => {
          if (column < range.first.column || column > range.last.column || isBlank(cell)) return;
          if (!test) (line.maybeStruck ??= new Map()).set(column, rule);
          else if (test(line.number, column)) (line.struck ??= new Set()).add(column);
        });
      }
    }
  }
}
