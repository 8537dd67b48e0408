// Equivalent terms: `terms` is the program's sets of spellings, such as ['心臓リハビリテーション', '心リハ'].
import { loosen, packMarks } from './loose.js';
import { fit, spellingOf, WHOLE } from './spelling.js';

// "Heart failure with preserved ejection fraction" has six.
const MAX_WORDS = 8;
const MAX_WORD_LENGTH = 60;

const NO_ENTRIES = [];
const dictionaries = new WeakMap();

/** By first character, each spelling with the `others` of its set, the longest first. */
function dictionaryOf(terms) {
  if (!dictionaries.has(terms)) {
    const dictionary = new Map();
    for (const set of terms) {
      for (const written of set) {
        const spelling = spellingOf(written);
        if (!dictionary.has(spelling.text[0])) dictionary.set(spelling.text[0], []);
        dictionary.get(spelling.text[0]).push({ spelling, others: set.filter((other) => other !== written) });
      }
    }
    dictionary.forEach((entries) => entries.sort((a, b) => b.spelling.text.length - a.spelling.text.length));
    dictionaries.set(terms, dictionary);
  }
  return dictionaries.get(terms);
}

/** The entries of the longest term that stands whole `at` this place of a loose text. A term can be in several sets. */
function entriesAt(dictionary, { text, marks }, at) {
  const found = [];
  const entries = dictionary.get(text[at]);
  for (let n = 0; entries && n < entries.length; n += 1) {
    const entry = entries[n];
    const { spelling } = entry;
    if (found.length > 0 && spelling.text.length < found[0].spelling.text.length) break;
    if (text.startsWith(spelling.text, at) && fit(spelling, text, at, packMarks(marks), 0) === WHOLE) found.push(entry);
  }
  return found;
}

/** The word with one term in it replaced, in every way: 外来心リハ gives 外来心臓リハビリテーション. */
function reworded(dictionary, word, loose) {
  const others = [];
  for (let at = 0; at < loose.text.length; at += 1) {
    const entries = dictionary.has(loose.text[at]) ? entriesAt(dictionary, loose, at) : NO_ENTRIES;
    if (entries.length === 0) continue;
    const before = word.slice(0, loose.starts[at]);
    at += entries[0].spelling.text.length - 1;
    const after = word.slice(loose.ends[at]);
    others.push(...entries.flatMap((entry) => entry.others).map((other) => before + other + after));
  }
  return others;
}

/** For each of the typed `words`, what else it may be written as. A term of several words stands in for each of them. */
export function equivalentsOf(words, terms) {
  if (terms.length === 0 || words.length > MAX_WORDS) return words.map(() => []);
  const dictionary = dictionaryOf(terms);
  const loose = words.map(loosen);
  const equivalents = words.map((word, n) =>
    word.length > MAX_WORD_LENGTH ? [] : reworded(dictionary, word, loose[n]),
  );
  for (let from = 0; from < words.length; from += 1) {
    for (let to = from + 2; to <= words.length && dictionary.has(loose[from].text[0]); to += 1) {
      const phrase = loosen(words.slice(from, to).join(' '));
      const entries = entriesAt(dictionary, phrase, 0).filter(({ spelling }) => spelling.text === phrase.text);
      for (let n = from; n < to; n += 1) equivalents[n].push(...entries.flatMap((entry) => entry.others));
    }
  }
  return equivalents;
}
