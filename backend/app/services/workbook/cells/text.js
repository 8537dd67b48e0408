import { createHash } from 'node:crypto';
import { plainText } from '@congress/core/text/markup.js';
import { decodeHTMLStrict } from 'entities/decode';
import { Refusal } from '../report.js';
import { isGarbled } from './garbled.js';

// A cell is a string, number, boolean or Date, or `{text, marked}`: Excel's formatted text, without and with tags.

const EXCEL_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!|#{2,})$/;
const LINE_BREAK = /\r\n?|[\v\f\u2028\u2029]/g;
const CONTROL = /[\0-\x08\x0e-\x1f\x7f\ufeff]/g;
const REFERENCE = /&(#\d{1,7}|#x[\da-f]{1,6}|[a-z][a-z\d]{1,31});/gi;

/** Stands for a formula whose result the file does not hold. */
export const UNCALCULATED = '#UNCALCULATED!';

/** The cell without Excel's formatting, if it has any. */
export const unformatted = (cell) => cell?.text ?? cell;

const tidy = (text) => text.replace(LINE_BREAK, '\n').replace(CONTROL, '').trim();

/** Trims a cell and evens out its line breaks, and refuses what Excel or a wrong encoding has already destroyed. */
export function cleanCell(cell) {
  if (cell.marked) return cleanCell(cell.text) && { text: tidy(cell.text), marked: tidy(cell.marked) };
  if (typeof cell !== 'string' || cell === '') return cell;
  if (cell.includes('\0')) throw new Refusal('cell_nul');
  if (isGarbled(cell)) {
    throw new Refusal('text_garbled');
  }
  const text = tidy(cell);
  if (text === UNCALCULATED) throw new Refusal('formula_uncalculated');
  if (EXCEL_ERROR.test(text)) {
    throw new Refusal('excel_error', { text });
  }
  return text;
}

/** The cell's characters as they were typed. */
export function toText(cell) {
  if (cell instanceof Date) throw new Refusal('text_became_date');
  if (typeof cell === 'boolean') return cell ? 'TRUE' : 'FALSE';
  // Excel shows 15 digits, which hides the rounding errors of formulas.
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  return unformatted(cell);
}

/** The cell's characters, with Excel's own formatting written as tags. */
export const toTagged = (cell) => cell.marked ?? toText(cell);

const resolveReference = (reference) => decodeHTMLStrict(reference).replace(CONTROL, '');

export const resolveReferences = (text) => (text.includes('&') ? text.replace(REFERENCE, resolveReference) : text);

/** Text that is shown as it stands. */
export const toPlain = (cell) => resolveReferences(toText(cell)).trim();

export const oneLine = (text) => text.replace(/\s{2,}|[^\S \u3000]/g, ' ').trim();

export const toLine = (cell) => oneLine(toPlain(cell));

/** A title or an abstract: tags stay, and references are resolved unless the result would be read as markup. */
export function toMarkup(cell) {
  const source = toTagged(cell);
  if (!source.includes('&')) return source;
  const resolvedAt = new Set();
  let shift = 0;
  const text = source.replace(REFERENCE, (reference, _name, index) => {
    const characters = resolveReference(reference);
    if (characters !== reference) resolvedAt.add(index + shift);
    shift += characters.length - reference.length;
    return characters;
  });
  const escaped = text.replace(/<[^<>&]*>|&[a-z]+;/gi, (token, index) => {
    const madeByReference = token.split('').some((_, offset) => resolvedAt.has(index + offset));
    if (!madeByReference || plainText(token) === token) return token;
    return (token[0] === '<' ? '&lt;' : '&amp;') + token.slice(1);
  });
  return escaped.trim();
}

/** Full-width ASCII as half-width, and every kind of space as a plain one. Unlike NFKC, this keeps every position. */
export const narrow = (text) =>
  text.replace(/[！-～]|[^\S\n ]/g, (wide) =>
    wide < '！' || wide > '～' ? ' ' : String.fromCharCode(wide.charCodeAt(0) - 0xfee0),
  );

/** A dash stands for "none" in a printed table. */
export const isNothing = (text) => /^[-‐–—―−ー－]*$/.test(text);

/** A name without its width and spaces. */
export const spellingKey = (name) => name.normalize('NFKC').replace(/[\s\p{Cf}]/gu, '');

/** A name without its width, spaces and case. */
export const nameKey = (name) => spellingKey(name).toLowerCase();

/** An id that stays the same from one import to the next, and is safe in a URL. */
export const derivedId = (prefix, key) => `${prefix}-${createHash('sha256').update(key).digest('hex').slice(0, 12)}`;
