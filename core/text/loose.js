// The form in which search holds text. It is looser than `fold`: small kana become large, and hyphens, ・ and long marks
// go the way of spaces. What was left out, and case, are kept as a two-bit mark on each character, so that a match can
// be checked against them.
import { foldUnits, fromUnits } from './fold.js';

/** On a Latin letter or digit: a space, hyphen or ・ stood between it and the one before. */
export const GAP = 1;
/** On a Latin letter. */
export const CAPITAL = 2;
/** On a kana: a long mark followed it. */
export const LONG = 1;
/** On a kana, with LONG: that was a dash, which people type both for a long mark and between words. */
export const UNSURE = 2;

const DASH = 0x2d;
const DOT = 0x30fb;
const DOUBLE_HYPHEN = 0x30a0;
const SPACE = /\s/;
const unitsOf = (text) => Array.from(text, (character) => character.charCodeAt(0));
// Each comes just before its large form.
const SMALL_KANA = new Set(unitsOf('ぁぃぅぇぉっゃゅょゎ'));
const LONG_MARKS = new Set(unitsOf('ーｰ'));

export const isDigit = (unit) => unit >= 0x30 && unit <= 0x39;
export const isLatin = (unit) => (unit >= 0x61 && unit <= 0x7a) || (unit >= 0x30 && unit <= 0x39);
export const isKana = (unit) => unit >= 0x3041 && unit <= 0x3096;
const isCapital = (unit) => (unit >= 0x41 && unit <= 0x5a) || (unit >= 0xff21 && unit <= 0xff3a);

/** Gives `{text, marks, starts, ends}`, where `text[i]` has `marks[i]` and came from `source.slice(starts[i], ends[i])`. */
export function loosen(source) {
  const starts = [];
  const ends = [];
  const units = foldUnits(source, starts, ends);
  const marks = [];
  let count = 0;
  let previous = 0;
  let isApart = false;
  for (let i = 0, length = units.length; i < length; i += 1) {
    let unit = units[i];
    const start = starts[i];
    let mark = 0;
    if (unit === DASH || unit === DOT || unit === DOUBLE_HYPHEN) {
      if (unit === DASH && !isApart && isKana(previous)) {
        const isLongMark = LONG_MARKS.has(source.charCodeAt(start));
        marks[count - 1] = isLongMark ? LONG : LONG | UNSURE;
        if (isLongMark) ends[count - 1] = ends[i];
      }
      isApart = true;
      continue;
    }
    if (unit < 0x7b) {
      if (isCapital(source.charCodeAt(start)) && isLatin(unit)) mark = CAPITAL;
      const hasGap = isApart || (ends[count - 1] < start && SPACE.test(source.slice(ends[count - 1], start)));
      if (hasGap && isLatin(unit) && isLatin(previous)) mark |= GAP;
    } else if (unit < 0x3090 && SMALL_KANA.has(unit)) {
      unit += 1;
    }
    units[count] = previous = unit;
    marks[count] = mark;
    starts[count] = start;
    ends[count++] = ends[i];
    isApart = false;
  }
  units.length = starts.length = ends.length = count;
  return { text: fromUnits(units), marks, starts, ends };
}

/** Room for the marks of a text of this length, 16 to a number, and for `marksFrom` to read past the last. */
export const createMarks = (length) => new Int32Array((length >> 4) + 2);

/** Writes a list of marks into the `packed` ones, from the character at `offset`. */
export function packMarks(marks, packed = createMarks(marks.length), offset = 0) {
  for (let i = 0, length = marks.length; i < length; i += 1) {
    if (marks[i] !== 0) packed[(offset + i) >> 4] |= marks[i] << (((offset + i) & 15) << 1);
  }
  return packed;
}

/** The marks of 16 characters as one number, the first in the lowest two bits. */
export function marksFrom(packed, at) {
  const shift = (at & 15) << 1;
  return shift === 0 ? packed[at >> 4] : (packed[at >> 4] >>> shift) | (packed[(at >> 4) + 1] << (32 - shift));
}
