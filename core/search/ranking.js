// The order of results. `merits` are from `matchRecords`.
import { lowestPlace, NONE } from './masks.js';

/** Of two records, the one with the first merit that only one has comes first. Ties keep the segment's order. */
const RECORD_ORDER = [
  // The query is its code.
  'exact',
  // No word was found through an equivalent term only.
  'direct',
  // An abbreviation has its capitals: AT, not "at".
  'asTypedInTitle',
  'asTyped',
  // No word is a piece of a longer Latin word.
  'whole',
  'phraseInTitle',
  'wholeInTitle',
  // Each word is a whole part of a name: 山田, not 小山田.
  'called',
  // A name is written as it was typed.
  'literal',
  'phrase',
  'inTitle',
  'leading',
  'outsideBody',
  'equivalentInTitle',
];

// Groups swap places only for a clear reason, so that the list holds still while a word is typed.
const GROUP_ORDER = ['exact', 'asTypedInTitle', 'asTyped', 'wholeInTitle', 'whole', 'inTitle', 'direct'];

function anyHas(set, sets) {
  if (sets.includes(NONE)) return false;
  for (let block = 0, blocks = set.length; block < blocks; block += 1) {
    let mask = set[block];
    for (let n = 0; mask !== 0 && n < sets.length; n += 1) mask &= sets[n][block];
    if (mask !== 0) return true;
  }
  return false;
}

/** A number by which groups sort, from the best merit of any record in the set. */
export function groupRank(set, merits) {
  const rank = GROUP_ORDER.findIndex((name) => anyHas(set, merits[name]));
  return rank === -1 ? GROUP_ORDER.length : rank;
}

/** The first `limit` places of a set. It is split by one merit after another, and only as far as the limit needs. */
export function bestPlaces(set, merits, limit) {
  const telling = RECORD_ORDER.map((name) => merits[name]).filter(
    (sets) => !sets.includes(NONE) && sets.some((one) => one !== set),
  );
  const places = [];

  // `pairs` is a block and its mask, for each block that is not empty.
  function collect(pairs, level) {
    const sets = telling[level];
    if (!sets || (pairs.length === 2 && (pairs[1] & (pairs[1] - 1)) === 0)) {
      for (let i = 0; i < pairs.length && places.length < limit; i += 2) {
        for (let left = pairs[i + 1]; left !== 0 && places.length < limit; left &= left - 1) {
          places.push(lowestPlace(pairs[i], left));
        }
      }
      return;
    }
    const having = [];
    const lacking = [];
    for (let i = 0, length = pairs.length, count = sets.length; i < length; i += 2) {
      const block = pairs[i];
      const mask = pairs[i + 1];
      let has = mask;
      for (let n = 0; n < count; n += 1) has &= sets[n][block];
      if (has !== 0) having.push(block, has);
      if (has !== mask) lacking.push(block, mask & ~has);
    }
    if (having.length > 0) collect(having, level + 1);
    if (lacking.length > 0 && places.length < limit) collect(lacking, level + 1);
  }

  const pairs = [];
  for (let block = 0, blocks = set.length; block < blocks; block += 1)
    if (set[block] !== 0) pairs.push(block, set[block]);
  collect(pairs, 0);
  return places;
}
