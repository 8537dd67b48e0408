import { fold } from './fold.js';
import { loosen, packMarks } from './loose.js';
import { fit, NO_MATCH, spellingOf } from './spelling.js';
import { equivalentsOf } from './terms.js';

// Not the comma of 1,000.
const SEPARATORS = /(?:[\s、､;；]|[,，](?![0-9０-９]{3}))+/;
// Around a pasted word or one meant as a phrase, or put in by dictation. Alone they are searched for.
const WRAPPING = /^[「『“”"]+|[」』“”"。？?]+$/g;
// The counter of 3か所 and 6ヶ月, which has as many spellings as writers.
const HAS_COUNTER = /[かけカケｶｹヵヶゕゖ箇个][月所国年条]/;
const COUNTER = /(^|[0-9〇一二三四五六七八九十百千数何幾])[かけ箇个](?=[月所国年条])/g;
const COUNTERS = ['か', 'け', '箇', '个'];
// Beyond this a query was pasted, and its order and repeats mean nothing.
const MAX_TYPED_WORDS = 12;
const NO_TERMS = [];

function ownSpellings(typed) {
  if (!HAS_COUNTER.test(typed)) return [spellingOf(typed)];
  const folded = fold(typed);
  const others = COUNTERS.map((counter) => folded.replace(COUNTER, `$1${counter}`)).filter((one) => one !== folded);
  return [typed, ...others].map((one) => spellingOf(one));
}

/**
 * The words of what a user typed. Spaces and separators alone give none. Each has the text as `typed`, its `spellings`,
 * and its `equivalents` from the program's `terms`.
 */
export function queryWords(query, terms = NO_TERMS) {
  const pieces = query.split(SEPARATORS).map((piece) => piece.replace(WRAPPING, '') || piece);
  const words = (pieces.length > MAX_TYPED_WORDS ? [...new Set(pieces)] : pieces)
    .map((typed) => ({ typed, spellings: ownSpellings(typed) }))
    .filter((word) => word.spellings[0].text !== '');
  const equivalents = equivalentsOf(
    words.map((word) => word.typed),
    terms,
  );
  return words.map((word, n) => ({
    typed: word.typed,
    spellings: word.spellings,
    equivalents: equivalents[n].map((other) => spellingOf(other, true)).filter((other) => other.text !== ''),
  }));
}

/** For each word, the `[start, end)` ranges of a plain text at which it matches. */
function matchesIn(written, words) {
  if (words.length === 0) return [];
  const { text, marks, starts, ends } = loosen(written);
  const packed = packMarks(marks);
  return words.map(({ spellings, equivalents }) => {
    const found = [];
    for (const spelling of [...spellings, ...equivalents]) {
      for (let at = text.indexOf(spelling.text); at !== -1; at = text.indexOf(spelling.text, at + 1)) {
        if (fit(spelling, text, at, packed, 0) !== NO_MATCH)
          found.push([starts[at], ends[at + spelling.text.length - 1]]);
      }
    }
    return found;
  });
}

/** Those of the `queryWords` that a plain text holds. */
export function wordsIn(text, words) {
  const matches = matchesIn(text, words);
  return words.filter((_, n) => matches[n].length > 0);
}

/**
 * The `queryWords` for marking a record with these texts. Where it has "AT" itself, neither "at" nor "Association" is why
 * it was found, so a Latin word is narrowed to the closest form that the record holds.
 */
export function closestForms(words, textsOf) {
  let text;
  return words.map((word) => {
    const [spelling] = word.spellings;
    if (!spelling.canBePiece || spelling.text.length === 1 || word.spellings.length > 1) return word;
    // The sign keeps a match from running on into the next text.
    text ??= textsOf().join('\ufffc');
    const forms = [spellingOf(word.typed, true), { ...spelling, isStrict: true }];
    const [closest] = wordsIn(
      text,
      forms.map((form) => ({ spellings: [form], equivalents: [] })),
    );
    return closest ? { ...word, spellings: closest.spellings } : word;
  });
}

/**
 * Where the `queryWords` occur in a plain text: sorted, disjoint `[start, end)` ranges of the text as it is written,
 * ready for `markRuns`. Matches that overlap or touch become one range.
 */
export function matchRanges(text, words) {
  const ranges = [];
  for (const range of matchesIn(text, words)
    .flat()
    .sort((a, b) => a[0] - b[0])) {
    const last = ranges[ranges.length - 1];
    if (last && range[0] <= last[1]) last[1] = Math.max(last[1], range[1]);
    else ranges.push(range);
  }
  return ranges;
}
