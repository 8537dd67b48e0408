import { fold } from '../text/fold.js';
import { queryWords } from '../text/match.js';
import { Rank, searchSegment } from './segment.js';

const TYPES = ['session', 'talk', 'person', 'affiliation', 'room', 'category', 'guide', 'notice'];

/** Groups swap places only for a clear reason, so that the list holds still while a word is typed. */
function standing(type, best) {
  if (best === Rank.EXACT) return type === 'talk' ? -1 : best;
  return Math.max(best, Rank.TITLE);
}

/**
 * Finds the records that hold every word of a query. `program`, and the optional `abstracts` and `notices`, are the
 * indexes of programIndex.js. Gives the folded `words`, and `groups` of `{type, ids}` with the best first in both.
 */
export function search({ program, abstracts, notices }, query) {
  const words = queryWords(query);
  const groups = [];
  if (words.length === 0) return { words, groups };

  const whole = fold(query);
  TYPES.forEach((type, order) => {
    const segment = type === 'notice' ? notices : program[type];
    if (!segment) return;
    const { ids, best } = searchSegment(segment, words, whole, type === 'talk' ? abstracts : undefined);
    if (ids.length > 0) groups.push({ type, ids, place: standing(type, best) * TYPES.length + order });
  });
  return { words, groups: groups.sort((a, b) => a.place - b.place).map(({ type, ids }) => ({ type, ids })) };
}
