// Which people a query speaks of. All people here are places in the person segment.
import { withoutHonorific } from '../people/nameParts.js';
import { peopleCalled } from './names.js';

const MAX_WORDS = 8;
const NOBODY = [];
// The last two ranges are the halves of a kanji such as 𠮷.
const KANJI = '([\\u3400-\\u9fff\\uf900-\\ufaff々\\ud840-\\ud8bf\\udc00-\\udfff]+)';
const KANA = '([ぁ-ー]{2,})';
const KANJI_AND_KANA = new RegExp(`^${KANJI}${KANA}$|^${KANA}${KANJI}$`);

const inBoth = (people, others) => {
  if (people.length === 0 || others.length === 0) return NOBODY;
  const set = new Set(others);
  return people.filter((person) => set.has(person));
};

/** Those called 山田たろう by someone who does not know how the given name is written. */
function calledInTwoScripts(table, typed) {
  const match = KANJI_AND_KANA.exec(typed);
  const byKanji = match ? peopleCalled(table, match[1] ?? match[4]).whole : NOBODY;
  return byKanji.length > 0 ? inBoth(byKanji, peopleCalled(table, match[2] ?? match[3]).whole) : NOBODY;
}

/** A word with the people who have it as a `full` name, or a `whole` name or part, or whose name has `begun` with it. */
function withPeople(table, word) {
  const stem = withoutHonorific(word.typed);
  const { full, whole, begun } = peopleCalled(table, word.typed, { written: word.spellings[0].text });
  if (stem !== '' && stem !== word.typed) {
    // 林様 may be a person, but 多様 is not everyone whose name begins with 多.
    const polite = peopleCalled(table, stem, { needsKnownPart: word.typed.length <= 2 });
    full.push(...polite.full);
    whole.push(...polite.whole);
  }
  const mixed = whole.length > 0 ? NOBODY : calledInTwoScripts(table, stem);
  return Object.assign(word, { stem, full: full.concat(mixed), whole: whole.concat(mixed), begun });
}

/** The people whose full name is the longest run of the words. Each word of that run then stands for them. */
function namedByRun(table, words) {
  for (let size = words.length; size > 1; size -= 1) {
    for (let from = 0; from + size <= words.length; from += 1) {
      const run = words.slice(from, from + size);
      const typed = run.map((word) => word.typed).join('');
      const stems = run.map((word) => word.stem).join('');
      const { full, begun } = peopleCalled(table, typed);
      const named = stems === typed ? full : full.concat(peopleCalled(table, stems).full);
      if (named.length === 0 && begun.length === 0) continue;
      // Run together, Tarō Yamada and Taro Oyamada are the same. Typed apart, the parts tell.
      const partForPart = run.reduce((people, word) => inBoth(people, word.whole), named);
      for (const word of run) {
        word.whole = word.whole.concat(named);
        // The rest of the name may be still to come.
        if (size === words.length) word.begun = word.begun.concat(begun);
      }
      if (named.length > 0) return partForPart.length > 0 ? partForPart : named;
    }
  }
  return NOBODY;
}

/** Two neighbouring words that are parts of one person's name in different scripts, or less a middle name. */
const namedByParts = (words) => words.slice(1).flatMap((word, n) => inBoth(word.whole, words[n].whole));

/**
 * Gives the `words` of `queryWords`, each with the people for whom it is a `whole` name or part and those whose name
 * has `begun` with it, and the people who are `named` in full. A title that stands beside a name is left out.
 */
export function findNames(table, typedWords) {
  if (!table || typedWords.length > MAX_WORDS) {
    return { words: typedWords.map((word) => ({ ...word, whole: NOBODY, begun: NOBODY })), named: NOBODY };
  }
  const words = typedWords.map((word) => withPeople(table, word));
  const isTitle = (word) => word.stem === '' && word.whole.length === 0;
  const names = words.filter((word) => !isTitle(word));
  let named = namedByRun(table, names);
  if (named.length === 0) named = names.flatMap((word) => word.full);
  if (named.length === 0) named = namedByParts(names);
  return { words: names.some((word) => word.whole.length > 0) ? names : words, named };
}
