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

/** The sets of one merit that leave out any of `set`, or undefined if no record can have it. */
function setsOf(merits, name, set) {
  let sets;
  for (let n = 0; n < merits.length; n += 1) {
    const one = merits[n][name];
    if (one === NONE) return undefined;
    if (one === undefined) continue;
    sets ??= [];
    if (one !== set) sets.push(one);
  }
  return sets;
}

function anyHas(set, sets) {
  if (!sets) return false;
  for (let block = 0, blocks = set.length; block < blocks; block += 1) {
    let mask = set[block];
    for (let n = 0; mask !== 0 && n < sets.length; n += 1) mask &= sets[n][block];
    if (mask !== 0) return true;
  }
  return false;
}

/** A number by which groups sort, from the best merit of any record in the set. */
export function groupRank(set, merits) {
  const rank = GROUP_ORDER.findIndex((name) => anyHas(set, setsOf(merits, name, set)));
  return rank === -1 ? GROUP_ORDER.length : rank;
}

/** Of `pairs` of a block and its mask, the records that are in all the `sets`, or else those that are not. */
function split(pairs, sets, isIn) {
  const kept = [];
  const first = sets[0];
  for (let i = 0, size = 0, length = pairs.length, count = sets.length; i < length; i += 2) {
    const block = pairs[i];
    let shared = first[block];
    for (let n = 1; n < count; n += 1) shared &= sets[n][block];
    const mask = pairs[i + 1] & (isIn ? shared : ~shared);
    if (mask === 0) continue;
    kept[size++] = block;
    kept[size++] = mask;
  }
  return kept;
}

/** The first `limit` places of a set. It is split by one merit after another, and only as far as the limit needs. */
export function bestPlaces(set, merits, limit) {
  const places = [];

  // `pairs` is a block and its mask, for each block that is not empty.
  function collect(pairs, firstLevel) {
    const isOne = pairs.length === 2 && (pairs[1] & (pairs[1] - 1)) === 0;
    let level = firstLevel;
    let sets;
    while (!isOne && !sets?.length && level < RECORD_ORDER.length) sets = setsOf(merits, RECORD_ORDER[level++], set);
    if (!sets?.length) {
      for (let i = 0; i < pairs.length && places.length < limit; i += 2) {
        for (let left = pairs[i + 1]; left !== 0 && places.length < limit; left &= left - 1) {
          places.push(lowestPlace(pairs[i], left));
        }
      }
      return;
    }
    const having = split(pairs, sets, true);
    if (having.length > 0) collect(having, level);
    const lacking = places.length < limit ? split(pairs, sets, false) : [];
    if (lacking.length > 0) collect(lacking, level);
  }

  const pairs = [];
  for (let block = 0, blocks = set.length; block < blocks; block += 1)
    if (set[block] !== 0) pairs.push(block, set[block]);
  collect(pairs, 0);
  return places;
}
