import fc from 'fast-check';
import { bruteForceSearch } from '../testing/bruteForceSearch.js';
import { naiveLetters, naiveMatches } from '../testing/naiveText.js';
import { searchable } from '../testing/searchable.js';
import { congress, piece, queries } from '../testing/searchArbitraries.js';
import { plainText } from '../text/markup.js';
import { matchRanges, queryWords } from '../text/match.js';

test('finds what a brute-force search finds, locked or unlocked', () => {
  let found = 0;
  fc.assert(
    fc.property(congress, queries, fc.boolean(), ({ snapshot, abstracts, notices }, typed, unlocked) => {
      const sources = { abstracts: unlocked ? abstracts : undefined, notices };
      const { find } = searchable(snapshot, sources);
      const expected = bruteForceSearch(snapshot, sources);
      for (const one of typed) {
        expect(find(one).sort()).toEqual(expected(one));
        found += find(one).length;
      }
    }),
    { numRuns: 60 },
  );
  expect(found).toBeGreaterThan(2000);
});

test('talks rank by literal before equivalent, whole word before piece, and then a phrase, titles, abstracts', () => {
  const pairs = fc.array(fc.constantFrom('a', 'f', 'af', 'が', '高', 'かが', '吉'), { minLength: 1, maxLength: 2 });
  fc.assert(
    fc.property(congress, fc.array(pairs, { minLength: 8, maxLength: 8 }), ({ snapshot: full, abstracts }, typed) => {
      const bare = { authorIds: [], speakerIds: [], affiliations: [], affiliationsEn: [], hasAbstract: true };
      const snapshot = { ...full, people: full.people.map((p) => ({ ...p, nameJa: '林', nameKana: '', nameEn: '' })) };
      snapshot.talks = full.talks.map((talk) => ({ ...talk, ...bare, number: '', board: '', keywords: [] }));
      const { find } = searchable(snapshot, { abstracts });
      for (const words of typed) {
        const merits = (place) => {
          const { titleJa, titleEn } = snapshot.talks[place];
          const titles = [titleJa, titleEn].map(plainText).map(naiveLetters);
          const all = [
            ...titles,
            ...[abstracts[place].bodyJa, abstracts[place].bodyEn].map(plainText).map(naiveLetters),
          ];
          const has = (wanted, texts, grade) =>
            wanted.every((word) =>
              texts.some((text) => naiveMatches(naiveLetters(word), text).some((m) => !grade || m.grade === grade)),
            );
          if (!has(words, all)) return '2';
          const phrase = words.length > 1 ? [words.join(' ')] : ['none'];
          return [
            has(words, all, 'whole'),
            has(phrase, titles),
            has(words, titles, 'whole'),
            has(phrase, all),
            has(words, titles),
          ]
            .map((merit) => (merit ? 0 : 1))
            .join('');
        };
        const found = find(words.join(' ')).filter((key) => key.startsWith('talk:'));
        const ranks = found.map((key) => merits(Number(key.slice('talk:t'.length))));
        expect(ranks).toEqual([...ranks].sort());
      }
    }),
    { numRuns: 30 },
  );
});

test('every card marks every word of the query, or what stands for it', () => {
  fc.assert(
    fc.property(congress, queries, fc.constantFrom('ja', 'en'), ({ snapshot, ...sources }, typed, language) => {
      const { ask, find, cards } = searchable(snapshot, sources);
      for (const one of typed) {
        const { words, isKeyed } = ask(one);
        const keys = find(one).map((key) => key.split(':'));
        cards(one, language, 10).forEach(
          ({ record, title, label, stand, alias, place, byline, sponsor, excerpts }, n) => {
            const lines = [
              title,
              label,
              stand,
              alias,
              place,
              byline,
              sponsor,
              ...excerpts.map((excerpt) => excerpt.runs),
            ];
            const marked = lines
              .map((runs = []) => naiveLetters(runs.map((run) => (run.hit ? run.text : '|')).join('')).bare)
              .join('|');
            const personIds = [record.id, ...(record.authorIds ?? record.chairIds ?? [])];
            const isShown = (word) =>
              [...word.spellings, ...word.equivalents].some(({ text }) => marked.includes(text)) ||
              (lines.flat().some((run) => run?.hit) &&
                (isKeyed(word, keys[n][0], record.id) || personIds.some((id) => isKeyed(word, 'person', id))));
            expect(words.filter((word) => !isShown(word))).toEqual([]);
          },
        );
      }
    }),
    { numRuns: 25 },
  );
});

test('a highlight is the whole characters of a match, and none is missed', () => {
  // Only pieces that are at most one letter, since a word can match half of any other.
  const pieces = fc.array(
    piece.filter((one) => naiveLetters(one).bare.length <= 1 && one !== 'カー'),
    { maxLength: 60, size: 'max' },
  );
  fc.assert(
    fc.property(
      pieces,
      fc.constantFrom('が', 'か', 'a', '吉', '高が', 'af', 'a-f', 'かーや', 'かや', '01'),
      (written, word) => {
        const text = written.join('');
        const spans = written.flatMap((one, n) => {
          const start = written.slice(0, n).join('').length;
          // A long mark is part of the kana before it.
          const longMark = /^[かがカｶャや]/.test(one) ? /^[\s\u200b]*ー/.exec(text.slice(start + one.length)) : null;
          return naiveLetters(one).bare ? [[start, start + one.length + (longMark?.[0].length ?? 0)]] : [];
        });
        const expected = [];
        const letters = naiveLetters(word);
        for (const { at } of naiveMatches(letters, naiveLetters(text))) {
          const [from, to] = [spans[at][0], spans[at + letters.bare.length - 1][1]];
          if (expected.at(-1)?.[1] >= from) expected.at(-1)[1] = to;
          else expected.push([from, to]);
        }
        expect(matchRanges(text, queryWords(word))).toEqual(expected);
      },
    ),
    { numRuns: 200 },
  );
});
