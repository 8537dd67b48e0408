import { BREAK, candidates, isCommon, placesOfCommon } from './gramFilter.js';
import { both, either, lowestPlace, NONE, sizeOf, somePlace, withBlock } from './masks.js';
import { beginsWith, idAt, PARTS } from './records.js';

/**
 * Reads the candidates, for those that hold the word `anywhere`, `inTitle`, and `leading` one of their titles. Those in
 * `known` may be left out. This is the hot loop, so it reads `bounds` itself: on Hermes every call counts.
 */
function confirm(segment, term, possible, known = NONE) {
  if (isCommon(segment.filter, term)) return placesOfCommon(segment.filter, term, possible);

  const { text: whole, bounds } = segment;
  const { word } = term;
  const afterBreak = BREAK + word;
  const found = { anywhere: NONE, inTitle: NONE, leading: NONE };
  for (let block = 0, blocks = possible.length; block < blocks; block += 1) {
    if (possible[block] === 0) continue;
    let anywhere = 0;
    let inTitle = 0;
    let leading = 0;
    for (let left = known === NONE ? possible[block] : possible[block] & ~known[block]; left !== 0; left &= left - 1) {
      const part = PARTS * lowestPlace(block, left);
      const start = bounds[part];
      const text = whole.slice(start, bounds[part + 2]);
      const at = text.indexOf(word);
      if (at === -1) continue;
      const bit = left & -left;
      anywhere |= bit;
      const titleEnd = bounds[part + 1] - start;
      if (at >= titleEnd) continue;
      inTitle |= bit;
      const before = at === 0 ? 0 : text.indexOf(afterBreak, at - 1);
      if (before !== -1 && before + 1 < titleEnd) leading |= bit;
    }
    if (anywhere !== 0) found.anywhere = withBlock(found.anywhere, blocks, block, anywhere);
    if (inTitle !== 0) found.inTitle = withBlock(found.inTitle, blocks, block, inTitle);
    if (leading !== 0) found.leading = withBlock(found.leading, blocks, block, leading);
  }
  return found;
}

/** Nested sets, from the best matches to all of them, or undefined if no record holds every word. */
function rankRecords(segment, bodies, terms) {
  // The filters go first for every word, so that a rare word spares reading for a frequent one.
  let all;
  const possible = [];
  for (let n = 0; n < terms.length; n += 1) {
    const own = candidates(segment.filter, terms[n], all);
    const body = bodies ? candidates(bodies.filter, terms[n], all) : NONE;
    all = either(own, body);
    if (all === NONE) return undefined;
    possible.push({ own, body });
  }

  let leading, inTitle, withoutBodies;
  for (let n = 0; n < terms.length; n += 1) {
    // A lone word's candidates have nothing to be narrowed by.
    const left = terms.length > 1 ? all : undefined;
    const found = confirm(segment, terms[n], both(left, possible[n].own));
    const inBody = bodies ? confirm(bodies, terms[n], both(left, possible[n].body), found.anywhere).anywhere : NONE;
    all = either(found.anywhere, inBody);
    if (all === NONE) return undefined;
    withoutBodies = bodies ? both(withoutBodies, found.anywhere) : all;
    inTitle = both(inTitle, found.inTitle);
    leading = leading ? both(leading, inTitle) : found.leading;
  }
  return { leading, inTitle, withoutBodies, all };
}

/**
 * The records of a segment that hold every word of `terms`, which are from `termOf`, or undefined if there are none.
 * `bodies`, if given, is a segment of more text for the same records in the same order. `exact`, if given, is a folded
 * first title that outranks the rest.
 *
 * Gives their `count`, whether one `isExact`, whether one has every word `inTitle`, and `ids(limit)`, the best first.
 */
export function matchRecords(segment, terms, { bodies, exact }) {
  const ranks = rankRecords(segment, bodies, terms);
  if (!ranks) return undefined;
  const { leading, inTitle, withoutBodies, all } = ranks;

  const exactPlaces = [];
  if (exact) {
    somePlace(leading, (place) => {
      if (beginsWith(segment, place, exact + BREAK)) exactPlaces.push(place);
    });
  }
  const count = sizeOf(all);

  function ids(limit = count) {
    const wanted = Math.min(limit, count);
    // Each rank holds those before it, and a Set keeps a record where it first came.
    const places = new Set(exactPlaces);
    [leading, inTitle, withoutBodies, all].some((set) => somePlace(set, (place) => places.add(place).size >= wanted));
    return [...places].slice(0, wanted).map((place) => idAt(segment, place));
  }
  return { count, isExact: exactPlaces.length > 0, inTitle: inTitle !== NONE, ids };
}
