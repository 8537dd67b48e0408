import { fold } from '../text/fold.js';
import { BLOCK, buildFilter, candidates } from './gramFilter.js';

// Folding removes control characters from text and query alike, so no match can cross this.
const BREAK = '\n';
const BREAK_CODE = 10;

/** How well a record matches, best first. */
export const Rank = { EXACT: 0, LEADING: 1, TITLE: 2, DETAIL: 3, BODY: 4 };
const { EXACT, LEADING, TITLE, DETAIL, BODY } = Rank;
const MISS = 5;

const joinFolded = (fields) => fields.map((field) => fold(field) + BREAK).join('');

/**
 * A generator that returns a segment: the folded text of some records, as plain data that can be stored as JSON.
 * `fieldsOf(record)` gives `{titles, details}`, two lists of plain texts. It pauses often, so that a caller can spread
 * the work over frames.
 */
export function* buildSegment(records, fieldsOf) {
  const texts = [];
  const titleEnds = [];
  for (const record of records) {
    const { titles = [], details = [] } = fieldsOf(record);
    const title = joinFolded(titles);
    titleEnds.push(title.length);
    texts.push(title + joinFolded([...new Set(details)].filter(Boolean)));
    if (texts.length % BLOCK === 0) yield;
  }
  return { ids: records.map((record) => record.id), texts, titleEnds, filter: yield* buildFilter(texts) };
}

/** Runs one of the building generators to its end. */
export function finish(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}

/** For each word the candidates in the segment and in the bodies, and `all` that are left after the last word. */
function narrow(segment, bodies, words) {
  const own = [];
  const inBody = [];
  let all;
  for (const word of words) {
    if (all && !all.some(Boolean)) break;
    const here = candidates(segment.filter, word, all);
    const there = bodies && candidates(bodies.filter, word, all);
    own.push(here);
    inBody.push(there);
    all = there ? here.map((mask, block) => mask | there[block]) : here;
  }
  return { own, inBody, all };
}

/**
 * The ids of the records that hold every word, by rank and then in the segment's order, and the best rank among them.
 * `whole` is the folded query. `bodies`, if given, is a segment of more text for the same records in the same order.
 */
export function searchSegment(segment, words, whole, bodies) {
  const { ids, texts, titleEnds } = segment;
  const { own, inBody, all } = narrow(segment, bodies, words);
  const exact = whole + BREAK;
  const wordCount = words.length;
  const ranked = [[], [], [], [], []];

  // One flat loop: Hermes interprets, so a call for each candidate would cost as much as the matching.
  for (let block = 0; block < all.length; block += 1) {
    for (let left = all[block], bit = 1, place = block * BLOCK; left !== 0; left >>= 1, bit <<= 1, place += 1) {
      if ((left & 1) === 0) continue;
      const text = texts[place];
      let rank = TITLE;
      let first = -1;
      for (let w = 0; w < wordCount && rank !== MISS; w += 1) {
        const at = own[w][block] & bit ? text.indexOf(words[w]) : -1;
        if (at === -1) {
          rank = bodies && inBody[w][block] & bit && bodies.texts[place].includes(words[w]) ? BODY : MISS;
        } else if (at >= titleEnds[place]) {
          if (rank === TITLE) rank = DETAIL;
        } else if (w === 0) {
          first = at;
        }
      }
      if (rank === TITLE) {
        if (first === 0) rank = text.startsWith(exact) ? EXACT : LEADING;
        else if (text.charCodeAt(first - 1) === BREAK_CODE) rank = LEADING;
      }
      if (rank !== MISS) {
        const list = ranked[rank];
        list[list.length] = ids[place];
      }
    }
  }
  return { ids: [].concat(...ranked), best: ranked.findIndex((list) => list.length > 0) };
}
