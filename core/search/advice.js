// What to say when a query finds nothing.
import { search } from './search.js';

// A longer query was pasted, and leaving out one word will not mend it.
const MAX_WORDS = 8;
const MAX_OFFERS = 3;

/**
 * For a `query` with no results; the other arguments are those of `search`. Gives `unfound`, the words that find nothing
 * even alone, `offers` of `{without, query, count}` for shorter queries that have results, and `countUnnarrowed`, the
 * results that `within` keeps out.
 */
export function adviceFor(segments, query, options) {
  const countOf = (text, given = options) =>
    search(segments, text, given).groups.reduce((sum, group) => sum + group.count, 0);
  const countUnnarrowed = options.within ? countOf(query, { ...options, within: undefined }) : 0;
  const words = [...new Set(search(segments, query, { types: [] }).words.map((word) => word.typed))];
  if (words.length < 2 || words.length > MAX_WORDS) return { unfound: [], offers: [], countUnnarrowed };

  const unfound = words.filter((word) => countOf(word) === 0);
  const offers = (unfound.length > 0 ? [unfound] : words.map((word) => [word]).reverse())
    .map((without) => {
      const shorter = words.filter((word) => !without.includes(word)).join(' ');
      return { without, query: shorter, count: countOf(shorter) };
    })
    .filter((offer) => offer.count > 0);
  return { unfound, offers: offers.slice(0, MAX_OFFERS), countUnnarrowed };
}
