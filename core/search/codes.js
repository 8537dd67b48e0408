// Talk numbers, boards, booths and sessions' codes as people recall them: O7-1, o 07 1 and 07-1 are all O07-1.
import { fold } from '../text/fold.js';
import { buildTable, rowsBeginning } from './keyTable.js';
import { NONE, withPlace } from './masks.js';

const MAX_LENGTH = 40;
const END = '-';

/** Each run of digits without its leading zeros, and each run of anything else, followed by END. */
const keyOf = (folded) =>
  (folded.replace(/(\D)[-・._]+/g, '$1').match(/\d+|[^\d・._-]+/g) ?? [])
    .map((run) => run.replace(/^0+(?=\d)/, '') + END)
    .join('');

const foldCode = (code) => fold(code.trim().replace(/\s+/g, '-'));

/** A generator that returns the table of a segment whose records have these lists of codes. */
export const buildCodes = (codes) =>
  buildTable(
    codes.flatMap((own, place) => own.map((code) => [keyOf(foldCode(code)), place])).filter(([key]) => key !== ''),
  );

/** What a typed text may be the code of. Print makes the O of "oral" look like a zero. */
export function codeKeysOf(typed) {
  if (typed.length > MAX_LENGTH) return [];
  const folded = foldCode(typed);
  return (/^0[^.]/.test(folded) ? [folded, `o${folded.slice(1)}`] : [folded]).map(keyOf).filter(Boolean);
}

/** Whether a typed text is this code, or one that it is under. */
export const isUnder = (code, typed) => codeKeysOf(typed).some((key) => keyOf(foldCode(code)).startsWith(key));

/** The set of the records with one of these codes or, unless `isExact`, with a code under it, as O07-1 is under O7. */
export function recordsCoded({ codes, filter }, keys, isExact) {
  let found = NONE;
  for (let n = 0; codes && n < keys.length; n += 1) {
    const key = keys[n];
    const { from, to } = rowsBeginning(codes, key);
    for (let row = from; row < to; row += 1) {
      if (isExact && codes.bounds[row + 1] - codes.bounds[row] > key.length) break;
      found = withPlace(found, filter.blocks, codes.values[row]);
    }
  }
  return found;
}
