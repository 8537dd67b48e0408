// Whether a place where a word's loose text occurs is a match. The rules are masks over the marks of loose.js, so that
// checking one takes no loop.
import { CAPITAL, GAP, isDigit, isKana, isLatin, LONG, loosen, marksFrom, UNSURE } from './loose.js';

export const NO_MATCH = 0;
/** Inside a longer Latin word or number. */
export const PIECE = 1;
export const WHOLE = 2;

// As many as one number holds. Beyond them the characters alone must agree.
const CHECKED = 16;
// A long mark tells ビール from ビル. From a word's third sound on it is a matter of style, as in センター and センタ.
const TELLING_SOUNDS = 2;
// Across a gap, so few letters are an accident: "AT" in "a T cell".
const MAX_ACCIDENT = 3;

/**
 * One way to write a word, for `fit`. A strict one matches only as a whole word, with a short word's final long mark,
 * and with its capitals if it has several.
 */
export function spellingOf(written, isStrict = false) {
  const { text, marks } = loosen(written);
  const last = text.length - 1;
  let [own, gaps, digitGaps, longs, capitals, finalLong] = [0, 0, 0, 0, 0, 0];
  for (let i = 0, sounds = 1; i <= last && i < CHECKED; i += 1, sounds += 1) {
    const unit = text.charCodeAt(i);
    const shift = i << 1;
    own |= marks[i] << shift;
    if (isLatin(unit)) {
      capitals |= (marks[i] & CAPITAL) << shift;
      if (i > 0) gaps |= GAP << shift;
      if (isDigit(unit) && isDigit(text.charCodeAt(i - 1))) digitGaps |= GAP << shift;
    } else if (isKana(unit) && sounds <= TELLING_SOUNDS) {
      if (i === last) finalLong = marks[i] === LONG ? LONG << shift : 0;
      else if (!(marks[i] & UNSURE)) longs |= LONG << shift;
      if (marks[i] === LONG) sounds += 1;
    }
  }
  const abbreviation = capitals & (capitals - 1) ? capitals : 0;
  const startsLatin = isLatin(text.charCodeAt(0));
  const endsLatin = isLatin(text.charCodeAt(last));
  const needed = isStrict ? abbreviation | finalLong : last === 0 ? finalLong : 0;
  return {
    text,
    own,
    gaps,
    digitGaps,
    longs,
    needed,
    startsLatin,
    endsLatin,
    isStrict,
    canBePiece: startsLatin || endsLatin || gaps !== 0,
    /** Whether the strict spelling would ask for more than a whole word. */
    isParticular: (abbreviation | finalLong) !== 0 && last > 0,
    /** Whether it matches just where its bare `text` would. */
    isBare: !isStrict && (own & ~capitals & (last === 0 || !isKana(text.charCodeAt(last)) ? -1 : 3)) === 0,
  };
}

/**
 * NO_MATCH, PIECE or WHOLE, for a loose `text` that has the spelling's own `at` this place. Its first character has the
 * mark at `firstMark` of the packed `marks`.
 */
export function fit(spelling, text, at, marks, firstMark) {
  const theirs = marksFrom(marks, firstMark + at);
  const differing = theirs ^ spelling.own;
  // O1-12 is not O11-2.
  if (differing & (spelling.digitGaps | (spelling.longs & ~(theirs >>> 1))) || spelling.needed & ~theirs)
    return NO_MATCH;
  if (!spelling.canBePiece) return WHOLE;

  const crossesGap = (differing & theirs & spelling.gaps) !== 0;
  const startsWord = !spelling.startsLatin || theirs & GAP || !isLatin(text.charCodeAt(at - 1));
  // NTproBNP is NT-proBNP, but heart is not in "the art".
  if (!startsWord) return crossesGap || spelling.isStrict ? NO_MATCH : PIECE;

  const end = at + spelling.text.length;
  const endsWord = !spelling.endsLatin || !isLatin(text.charCodeAt(end)) || marksFrom(marks, firstMark + end) & GAP;
  if (endsWord && !(crossesGap && end - at <= MAX_ACCIDENT)) return WHOLE;
  return spelling.isStrict ? NO_MATCH : PIECE;
}
