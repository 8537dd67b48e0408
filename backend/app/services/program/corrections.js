// The diff names the changes that matter to attendees. Staff also need to see that any other corrected word was read.
import { isDeepStrictEqual } from 'node:util';

const OTHER_PARTS = {
  congress: 'congress',
  eventTimeZone: 'time zone',
  rooms: 'rooms',
  categories: 'categories',
  labels: 'labels',
  people: 'people',
  floorMaps: 'floor maps',
  guidePages: 'guide',
  exhibitors: 'exhibitors',
  terms: 'terms',
};

/** The ids of records in both lists whose `wording(record, its counterpart)` differs. */
function reworded(before, after, key, wording = (record) => record) {
  const earlier = new Map(before.map((record) => [record[key], record]));
  const differs = (was, is) => was && !isDeepStrictEqual(wording(was, is), wording(is, was));
  return after.filter((record) => differs(earlier.get(record[key]), record)).map((record) => record[key]);
}

function sessionWording({ start, end, roomId, roomIds, talkIds, cancelled, ...wording }, counterpart) {
  const shared = new Set(counterpart.talkIds);
  return { ...wording, talkOrder: talkIds.filter((id) => shared.has(id)) };
}

const talkWording = ({ start, end, hasAbstract, withdrawn, ...wording }) => wording;

/** Ids of corrected `sessions`, `talks` and `abstracts`, and names of `otherParts` that differ. */
export const findCorrections = (before, after) => ({
  sessions: reworded(before.sessions, after.sessions, 'id', sessionWording),
  talks: reworded(before.talks, after.talks, 'id', talkWording),
  abstracts: reworded(before.abstracts, after.abstracts, 'talkId'),
  otherParts: Object.keys(OTHER_PARTS)
    .filter((part) => !isDeepStrictEqual(before[part], after[part]))
    .map((part) => OTHER_PARTS[part]),
});
