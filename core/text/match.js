import { fold, foldWithOffsets } from './fold.js';

/** The distinct folded words of what a user typed. Spaces alone give none. */
export const queryWords = (query) => [...new Set(query.split(/\s+/).map(fold))].filter(Boolean);

/**
 * Where the words of `queryWords` occur in a plain text: sorted, disjoint `[start, end)` ranges of the text as it is
 * written, ready for `markRuns`. Matches that overlap or touch become one range.
 */
export function matchRanges(text, words) {
  if (words.length === 0) return [];
  const { folded, starts, ends } = foldWithOffsets(text);
  const found = [];
  for (const word of words) {
    for (let at = folded.indexOf(word); at !== -1; at = folded.indexOf(word, at + 1)) {
      found.push([starts[at], ends[at + word.length - 1]]);
    }
  }
  found.sort((a, b) => a[0] - b[0]);

  const ranges = [];
  for (const range of found) {
    const last = ranges[ranges.length - 1];
    if (last && range[0] <= last[1]) last[1] = Math.max(last[1], range[1]);
    else ranges.push(range);
  }
  return ranges;
}
