import { fit, NO_MATCH, WHOLE } from '../text/spelling.js';
import { isCommon, placesOfCommon } from './gramFilter.js';
import { BLOCK, NONE, withBlock } from './masks.js';
import { BREAK, PARTS } from './records.js';

const nowhere = () => ({ anywhere: NONE, whole: NONE, inTitle: NONE, wholeInTitle: NONE, leading: NONE });
export const NOWHERE = nowhere();

/**
 * Reads the `possible` records, for the sets of those in which the probe matches `anywhere`, as a `whole` word, `inTitle`,
 * `wholeInTitle`, and `leading` a title. Those in `known` may be left out. This is the hot loop, so it reads `bounds`
 * itself: on Hermes every call counts.
 */
export function readCandidates(segment, probe, possible, known = NONE) {
  if (possible === NONE) return NOWHERE;
  if (isCommon(segment.filter, probe)) return placesOfCommon(segment.filter, probe, possible);

  const { text: all, bounds, marks } = segment;
  const { spelling } = probe;
  const { text: word, canBePiece } = spelling;
  // Most Japanese words need no `fit`: their marks, if any count, are just those typed.
  const telling = spelling.longs | spelling.needed;
  const typedMarks = spelling.own & telling;
  const origin = bounds[0];
  const found = nowhere();
  for (let block = 0, blocks = possible.length; block < blocks; block += 1) {
    if (possible[block] === 0) continue;
    let anywhere = 0;
    let whole = 0;
    let inTitle = 0;
    let wholeInTitle = 0;
    let leading = 0;
    for (let left = known === NONE ? possible[block] : possible[block] & ~known[block]; left !== 0; left &= left - 1) {
      const bit = left & -left;
      const part = PARTS * (block * BLOCK + 31 - Math.clz32(bit));
      const start = bounds[part];
      const text = all.slice(start, bounds[part + 2]);
      for (let at = text.indexOf(word); at !== -1; at = text.indexOf(word, at + 1)) {
        const mark = start - origin + at;
        const isSure =
          !canBePiece &&
          (telling === 0 || ((mark & 15) < 15 && ((marks[mark >> 4] >>> ((mark & 15) << 1)) & telling) === typedMarks));
        const grade = isSure ? WHOLE : fit(spelling, text, at, marks, start - origin);
        if (grade === NO_MATCH) continue;
        anywhere |= bit;
        if (grade === WHOLE) whole |= bit;
        if (start + at < bounds[part + 1]) {
          inTitle |= bit;
          if (grade === WHOLE) wholeInTitle |= bit;
          if (at === 0 || text[at - 1] === BREAK) leading |= bit;
          if (wholeInTitle & leading & bit) break;
        } else if (whole & bit) {
          break;
        }
      }
    }
    if (anywhere === 0) continue;
    found.anywhere = withBlock(found.anywhere, blocks, block, anywhere);
    if (inTitle !== 0) found.inTitle = withBlock(found.inTitle, blocks, block, inTitle);
    if (leading !== 0) found.leading = withBlock(found.leading, blocks, block, leading);
    if (canBePiece && whole !== 0) found.whole = withBlock(found.whole, blocks, block, whole);
    if (canBePiece && wholeInTitle !== 0)
      found.wholeInTitle = withBlock(found.wholeInTitle, blocks, block, wholeInTitle);
  }
  if (!canBePiece) {
    found.whole = found.anywhere;
    found.wholeInTitle = found.inTitle;
  }
  return found;
}
