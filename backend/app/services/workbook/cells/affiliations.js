import { plainText } from '@congress/core/text/markup.js';
import { quote, Refusal } from '../report.js';
import { maskBrackets, splitAt } from './brackets.js';
import { toListText } from './names.js';
import { isNothing, narrow, oneLine } from './text.js';

const MARK = /<sup> ?\(?\d{1,3} ?[).]? ?<\/sup>\)?|\d{1,3}\)|[⁰¹²³⁴-⁹]{1,3}[⁾)]?|[①-⑳]/gi;
// These could be part of a name, so they count only in a list that starts with them, and after a separator.
const WEAK_MARK = /(?<=^|[\s;、､,/・])(?:\d{1,3}[.:](?!\d)|[([]\d{1,3}[)\]])/g;
const SEPARATORS = ' \n\t;、､,/・･';

function trimSeparators(text) {
  const even = narrow(text);
  let start = 0;
  let end = text.length;
  while (start < end && SEPARATORS.includes(even[start])) start += 1;
  while (end > start && SEPARATORS.includes(even[end - 1])) end -= 1;
  return text.slice(start, end);
}

const toName = (text) => oneLine(trimSeparators(plainText(text)));

function findMarks(text) {
  const even = narrow(text);
  const weak = [...even.matchAll(WEAK_MARK)];
  return weak[0]?.index === 0 ? weak : [...maskBrackets(even).matchAll(MARK)];
}

/**
 * `{names, numbers}` of an affiliations cell. The number stands before each name, `1) A 2) B`, or after it, `A1) B2)`.
 * A list without numbers is separated by `;` or line breaks, and has `numbers: null`.
 */
export function toAffiliations(cell) {
  const text = toListText(cell).trim();
  if (isNothing(text)) return { names: [], numbers: null };
  const marks = findMarks(text);
  if (marks.length === 0) {
    return {
      names: splitAt(text, maskBrackets(narrow(text)), /[;\n]/g)
        .map(toName)
        .filter(Boolean),
      numbers: null,
    };
  }

  const ends = [0, ...marks.map((mark) => mark.index + mark[0].length)];
  const between = ends.map((end, index) => toName(text.slice(end, marks[index]?.index)));
  const names = between[0] === '' ? between.slice(1) : between.slice(0, -1);
  if (names.includes('') || (between[0] !== '' && between.at(-1) !== '')) {
    throw new Refusal(`${quote(text)} does not give one number to each affiliation. Write them as 1) A大学 2) B病院.`);
  }
  const numbers = marks.map((mark) => Number(/\d+/.exec(text.substr(mark.index, mark[0].length).normalize('NFKC'))[0]));
  const repeated = numbers.find((number, index) => numbers.indexOf(number) < index);
  if (repeated !== undefined)
    throw new Refusal(`Two affiliations have the number ${repeated}. Number them 1), 2), 3) and so on.`);
  return { names, numbers };
}
