// The text of a cell that lists people or affiliations, made ready for patterns.
import { plainText } from '@congress/core/text/markup.js';
import { narrow, oneLine, resolveReferences, toTagged } from '../cells/text.js';

const OPENING = '([{【〔';
const CLOSING = ')]}】〕';
const HAS_BRACKET = /[()[\]{}【】〔〕]/;
const SEPARATORS = ' \n\t;、､,/・･';

// What is written in {braces} is taken as it stands. So that no rule can see into it, it travels between two control
// characters, which no cell holds, with each byte moved to the private use area.
const BRACED = /[{｛]([^{}｛｝]*)[}｝]/g;
const SEALED = /\x01([^\x02]*)\x02/g;
const PRIVATE_USE = 0xe000;

function seal(_braced, inner) {
  const bytes = Buffer.from(resolveReferences(inner), 'utf16le');
  return `\x01${Array.from(bytes, (byte) => String.fromCharCode(PRIVATE_USE + byte)).join('')}\x02`;
}

const open = (_sealed, inner) =>
  Buffer.from(Array.from(inner, (character) => character.charCodeAt(0) - PRIVATE_USE)).toString('utf16le');

// Each of these counts from 1, as ① does.
const FIRST_NUMERALS = ['➊', '➀', '❶', '⒈', '⑴'];
const NUMERALS = /[⑴-⒛❶-➓]/g;

function toCircled(numeral) {
  const first = FIRST_NUMERALS.find((one) => one <= numeral);
  return String.fromCharCode('①'.charCodeAt(0) + numeral.charCodeAt(0) - first.charCodeAt(0));
}

export const isSealed = (text) => text.includes('\x01');

export const unseal = (text) => (isSealed(text) ? text.replace(SEALED, open) : text);

/** Of Excel's own formatting, only raised marks mean something here. */
export function toListText(cell) {
  const tagged = cell.marked?.replace(/<\/?(I|SUB)>/g, '') ?? toTagged(cell);
  const text = resolveReferences(tagged.replace(BRACED, seal)).replace(NUMERALS, toCircled);
  if (!text.includes('<')) return text.trim();
  return (
    text
      .replace(/<br ?\/?>/gi, '\n')
      .replace(/<\/sup>( ?[,，]? ?)<sup>/gi, '$1')
      // Whatever is typed after a raised number comes out raised too.
      .replace(/([\s,，、・;；]{1,5})(<\/sup>)/gi, '$2$1')
      .replace(/(?<=\d)[,，]?([*＊†‡§]{1,3})(<\/sup>)/gi, '$2$1')
      .replace(/<sup>(?![a-z](?:,[a-z])*\)?<)([^\d０-９<>]{0,5})<\/sup>/gi, '$1')
      // A bracket among raised marks opens and closes nothing.
      .replace(/<sup>[^<>]{1,120}<\/sup>/gi, (marks) => marks.replace(/[()（）]/g, ' '))
      .trim()
  );
}

/**
 * A half-width text with the inside of each outermost pair of brackets blanked out by `_`, so that a pattern run on it
 * sees only what is outside brackets, at the same positions. A closing bracket with nothing to close stays.
 */
export function maskBrackets(text) {
  if (!HAS_BRACKET.test(text)) return text;
  let masked = '';
  let position = 0;
  let depth = 0;
  for (const { 0: bracket, index } of text.matchAll(/[()[\]{}【】〔〕]/g)) {
    if (OPENING.includes(bracket)) {
      if (depth === 0) {
        masked += text.slice(position, index + 1);
        position = index + 1;
      }
      depth += 1;
    } else if (depth > 0 && (depth -= 1) === 0) {
      masked += '_'.repeat(index - position);
      position = index;
    }
  }
  return masked + text.slice(position);
}

export function isBalanced(text) {
  if (!HAS_BRACKET.test(text)) return true;
  const opened = [];
  for (const [bracket] of text.matchAll(/[()[\]{}【】〔〕]/g)) {
    if (OPENING.includes(bracket)) opened.push(OPENING.indexOf(bracket));
    else if (opened.pop() !== CLOSING.indexOf(bracket)) return false;
  }
  return opened.length === 0;
}

/** The parts of `text` between the matches of a global pattern outside brackets. */
export function splitOutside(text, pattern) {
  const parts = [];
  let position = 0;
  for (const match of maskBrackets(narrow(text)).matchAll(pattern)) {
    parts.push(text.slice(position, match.index));
    position = match.index + match[0].length;
  }
  return [...parts, text.slice(position)].map((part) => part.trim()).filter(Boolean);
}

export function trimSeparators(text) {
  const even = narrow(text);
  let start = 0;
  let end = text.length;
  while (start < end && SEPARATORS.includes(even[start])) start += 1;
  while (end > start && SEPARATORS.includes(even[end - 1])) end -= 1;
  return text.slice(start, end);
}

/** An affiliation or a role without tags and line breaks. */
export const tidy = (text) => oneLine(plainText(text));
