import { recordsCoded } from './codes.js';
import { recordsOf } from './links.js';
import { both, NONE, placesOf, sizeOf, without } from './masks.js';
import { matchRecords } from './matches.js';
import { planQuery } from './query.js';
import { bestPlaces, groupRank } from './ranking.js';
import { idAt } from './records.js';

const TYPES = ['session', 'talk', 'person', 'affiliation', 'room', 'category', 'exhibitor', 'guide', 'notice', 'note'];
const NO_GROUPS = [];
const NAMED_RANK = -1;
const REST_RANK = 100;

const sourceOf = (segments, type) => ({
  segment: segments[type],
  bodies: type === 'talk' ? segments.abstract : undefined,
  isPeople: type === 'person',
});

function groupsOfType(segments, type, plan, within) {
  const segment = segments[type];
  const found = segment?.filter.blocks > 0 && within !== NONE && matchRecords(sourceOf(segments, type), plan, within);
  if (!found) return NO_GROUPS;
  const { all, merits } = found;
  const group = (set, rank, isRest = false) => ({
    key: isRest ? `${type} rest` : type,
    type,
    isRest,
    rank,
    count: sizeOf(set),
    ids: (limit = Infinity) => bestPlaces(set, merits, limit).map((place) => idAt(segment, place)),
  });
  if (plan.named.length === 0 || !segment.links) return [group(all, groupRank(all, merits))];

  const theirs = both(all, recordsOf(segment, plan.named));
  const rest = without(all, theirs);
  return [
    theirs !== NONE && group(theirs, type === 'person' ? NAMED_RANK : 0),
    rest !== NONE && group(rest, REST_RANK, true),
  ].filter(Boolean);
}

/** Gives a test of whether a word is a form of a person's name or of a record's code, whatever their text holds. */
function keyTest(segments, plan) {
  const known = new Map();
  function idsOf(word, type) {
    const segment = segments[type];
    if (type === 'person') return [...word.whole, ...word.begun].map((place) => idAt(segment, place));
    const sets = [recordsCoded(segment, word.codeKeys, false), recordsCoded(segment, plan.codeKeys, true)];
    return sets.flatMap(placesOf).map((place) => idAt(segment, place));
  }
  return (word, type, id) => {
    const key = `${word.typed} ${type}`;
    if (!known.has(key)) known.set(key, new Set(idsOf(word, type)));
    return known.get(key).has(id);
  };
}

/**
 * Finds the records that hold every word of a query. `segments` is the indexes of programIndex.js merged into one
 * object, with or without abstracts, notices and notes. `terms` is the program's, and `within`, from narrowing.js, has for each
 * type to search the set to keep to.
 *
 * Gives `groups` of `{key, type, isRest, count, ids(limit)}`, the best first, and the `words` and `isKeyed` that their
 * cards need. When the query names someone in full, what matches without being theirs is in groups of its own, `isRest`.
 */
export function search(segments, query, { terms, within, types = TYPES } = {}) {
  const plan = planQuery(query, segments.person?.names, terms);
  const groupsOf = (type) => groupsOfType(segments, type, plan, within && (within[type] ?? NONE));
  const groups = plan.words.length > 0 ? types.flatMap(groupsOf) : [];
  groups.sort((a, b) => a.rank - b.rank || TYPES.indexOf(a.type) - TYPES.indexOf(b.type));
  return { words: plan.words, isKeyed: keyTest(segments, plan), groups };
}

/** As `search`, with the set of the `ids` of the people found in place of groups. */
export function searchPeople(segments, query) {
  const { groups, ...marks } = search(segments, query, { types: ['person'] });
  return { ...marks, ids: new Set(groups.flatMap((group) => group.ids())) };
}
