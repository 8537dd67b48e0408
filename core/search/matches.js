import { BREAK, candidates, isCommon, titlesWithCommon } from './gramFilter.js';
import { both, either, isEmpty, lowestPlace, sizeOf, somePlace } from './masks.js';

/** Reads the candidates, for those that hold the word `anywhere`, `inTitle`, and `leading` one of their titles. */
function confirm({ texts, titleEnds, filter }, word, possible) {
  if (isCommon(filter, word)) return { anywhere: possible, ...titlesWithCommon(filter, word, possible) };

  const { blocks } = filter;
  const anywhere = new Int32Array(blocks);
  const inTitle = new Int32Array(blocks);
  const leading = new Int32Array(blocks);
  const afterBreak = BREAK + word;
  for (let block = 0; block < blocks; block += 1) {
    for (let left = possible[block]; left !== 0; left &= left - 1) {
      const place = lowestPlace(block, left);
      const at = texts[place].indexOf(word);
      if (at === -1) continue;
      const bit = left & -left;
      anywhere[block] |= bit;
      if (at >= titleEnds[place]) continue;
      inTitle[block] |= bit;
      const before = at === 0 ? 0 : texts[place].indexOf(afterBreak, at - 1);
      if (before !== -1 && before + 1 < titleEnds[place]) leading[block] |= bit;
    }
  }
  return { anywhere, inTitle, leading };
}

/** Nested sets, from the best matches to all of them, or undefined if no record holds every word. */
function rankRecords(segment, bodies, words) {
  // The filters go first for every word, so that a rare word spares reading for a frequent one.
  let all;
  const possible = [];
  for (const word of words) {
    const own = candidates(segment.filter, word, all);
    const body = bodies && candidates(bodies.filter, word, all);
    all = bodies ? either(own, body) : own;
    if (isEmpty(all)) return undefined;
    possible.push({ word, own, body });
  }

  let leading, inTitle, withoutBodies;
  for (const { word, own, body } of possible) {
    const found = confirm(segment, word, own === all ? own : both(own, all));
    all = bodies ? either(found.anywhere, confirm(bodies, word, both(body, all)).anywhere) : found.anywhere;
    withoutBodies = bodies ? both(withoutBodies, found.anywhere) : all;
    inTitle = both(inTitle, found.inTitle);
    leading = leading ? both(leading, inTitle) : found.leading;
  }
  return isEmpty(all) ? undefined : { leading, inTitle, withoutBodies, all };
}

/**
 * The records of a segment that hold every word, or undefined if there are none. `bodies`, if given, is a segment of
 * more text for the same records in the same order. `exact`, if given, is a folded first title that outranks the rest.
 *
 * Gives their `count`, whether one `isExact`, whether one has every word `inTitle`, and `ids(limit)`, the best first.
 */
export function matchRecords(segment, words, { bodies, exact }) {
  const ranks = rankRecords(segment, bodies, words);
  if (!ranks) return undefined;
  const { leading, inTitle, withoutBodies, all } = ranks;

  const exactPlaces = [];
  if (exact) {
    somePlace(leading, (place) => {
      if (segment.texts[place].startsWith(exact + BREAK)) exactPlaces.push(place);
    });
  }
  const count = sizeOf(all);

  function ids(limit = count) {
    const wanted = Math.min(limit, count);
    // Each rank holds those before it, and a Set keeps a record where it first came.
    const places = new Set(exactPlaces);
    [leading, inTitle, withoutBodies, all].some((set) => somePlace(set, (place) => places.add(place).size >= wanted));
    return [...places].slice(0, wanted).map((place) => segment.ids[place]);
  }
  return { count, isExact: exactPlaces.length > 0, inTitle: !isEmpty(inTitle), ids };
}
