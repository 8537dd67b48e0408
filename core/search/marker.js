import { markRuns } from '../text/markup.js';
import { matchRanges, wordsIn } from '../text/match.js';
import { snippet } from './snippet.js';

const MAX_EXCERPTS = 3;

const textOf = (runs) => runs.map((run) => run.text).join('');

/** Marks the lines of one card, keeps track of the words that they show, and quotes other texts for those left unseen. */
export function createMarker({ words, isKeyed }) {
  let unseen = words;
  const excerpts = [];
  const heldBy = (text) => wordsIn(text, unseen);
  const see = (runs) => {
    const seen = heldBy(textOf(runs));
    unseen = unseen.filter((word) => !seen.includes(word));
    return runs;
  };
  const keyedTo = (type, id) => unseen.filter((word) => isKeyed?.(word, type, id));
  return {
    excerpts,
    holdsUnseen: (text) => heldBy(text).length > 0,
    isKeyed: (type, id) => keyedTo(type, id).length > 0,
    mark: (runs) => markRuns(see(runs), matchRanges(textOf(runs), words)),
    /** Marks all of a name or code if a word found it by a form that no text has, such as romaji. */
    markKey(runs, type, id) {
      const keyed = keyedTo(type, id);
      unseen = unseen.filter((word) => !keyed.includes(word));
      return keyed.length > 0 ? runs.map((run) => ({ ...run, hit: true })) : runs;
    },
    quote(runs, fromAbstract = false) {
      const text = textOf(runs);
      for (const word of heldBy(text)) {
        if (excerpts.length === MAX_EXCERPTS || !unseen.includes(word)) continue;
        const [focus] = matchRanges(text, [word]);
        excerpts.push({ fromAbstract, runs: see(snippet(runs, text, matchRanges(text, words), focus)) });
      }
    },
  };
}
