import { fold } from '../text/fold.js';
import { queryWords } from '../text/match.js';
import { termOf } from './gramFilter.js';
import { matchRecords } from './matches.js';

const TYPES = ['session', 'talk', 'person', 'affiliation', 'room', 'category', 'guide', 'notice'];

/**
 * Finds the records that hold every word of a query. `segments` is the indexes of programIndex.js merged into one
 * object, with or without abstracts and notices.
 * Gives the folded `words`, and `groups` of `{type, count, ids(limit)}`, the best first.
 */
export function search(segments, query) {
  const words = queryWords(query);
  if (words.length === 0) return { words, groups: [] };
  const terms = words.map(termOf);

  // Groups swap places only for a clear reason, so that the list holds still while a word is typed.
  const [byNumber, byTitle, others] = [[], [], []];
  for (const type of TYPES) {
    const options = type === 'talk' ? { bodies: segments.abstract, exact: fold(query) } : {};
    const found = segments[type] && matchRecords(segments[type], terms, options);
    if (!found) continue;
    (found.isExact ? byNumber : found.inTitle ? byTitle : others).push({ type, count: found.count, ids: found.ids });
  }
  return { words, groups: [...byNumber, ...byTitle, ...others] };
}

/** The ids of the people whose names or affiliations hold every word. */
export const searchPeople = (segments, words) => matchRecords(segments.person, words.map(termOf), {})?.ids() ?? [];
