import { queryWords } from '../text/match.js';
import { spellingOf } from '../text/spelling.js';
import { codeKeysOf } from './codes.js';
import { probeOf } from './gramFilter.js';
import { findNames } from './naming.js';

// Longer queries were pasted, and have too few results to need ranking.
const MAX_RANKED_LENGTH = 200;
// A word with no digit is not yet a code, or P would be under every poster.
const DIGIT = /[0-9０-９]/;

/** All that a query is looked up by, worked out once for every segment. `names` is the table of names.js, if at hand. */
export function planQuery(query, names, terms) {
  const { words, named } = findNames(names, queryWords(query, terms));
  const phrase = words.map((word) => (word.whole.length > 0 && word.stem) || word.typed).join(' ');
  const isRanked = phrase.length <= MAX_RANKED_LENGTH;
  const isPhrase = words.length > 1 || (words.length === 1 && phrase !== words[0].typed);
  words.forEach((word) => {
    word.probes = word.spellings.map(probeOf);
    word.equivalentProbes = word.equivalents.map(probeOf);
    word.strictProbe = isRanked && word.spellings[0].isParticular && probeOf(spellingOf(word.typed, true));
    word.codeKeys = DIGIT.test(word.typed) ? codeKeysOf(word.typed) : [];
  });
  return {
    words,
    named,
    codeKeys: codeKeysOf(phrase),
    phraseProbes: isRanked && isPhrase ? [probeOf(spellingOf(phrase))] : [],
  };
}
