import fc from 'fast-check';
import { bruteForceSearch, naiveFold } from '../testing/bruteForceSearch.js';
import { searchable } from '../testing/searchable.js';
import { buildCategory, buildPerson, buildRoom, buildSession, buildSnapshot, buildTalk } from '../testing/snapshots.js';
import { plainText } from '../text/markup.js';
import { matchRanges, queryWords } from '../text/match.js';

// Few pieces, so that words often match, and most of them changed by folding.
const PIECES = [
  'か',
  'が',
  'カ',
  'ｶﾞ',
  'か\u3099',
  'ー',
  '高',
  '髙',
  '𠮷',
  '吉\u{e0100}',
  'a',
  'Ａ',
  'a\u0301',
  'f',
  'ﬁ',
  '(',
];
const piece = fc.constantFrom(...PIECES, ' ', '\u3000', '\u200b', '\n');
const text = fc.string({ unit: piece, maxLength: 5 });
const rich = fc.string({ unit: fc.oneof(piece, piece, fc.constantFrom('<I>', '</I>', '<BR>', '&lt;')), maxLength: 8 });
const long = fc.string({ unit: piece, maxLength: 120, size: 'max' });
const query = fc.string({ unit: fc.constantFrom(...PIECES, ' ', ' ', '<'), minLength: 1, maxLength: 4 });
const personIds = fc.subarray(['p0', 'p1', 'p2']);

// Up to 35 talks, so that the filter has several blocks and a last one that is not full.
const congress = fc
  .record({
    people: fc.array(fc.record({ nameJa: text, nameKana: text, nameEn: text, affiliation: text }), { minLength: 3 }),
    session: fc.record({ titleJa: rich, titleEn: rich, noteJa: text, chairIds: personIds }),
    talks: fc.array(
      fc.record({
        fields: fc.record({
          number: text,
          titleJa: rich,
          titleEn: rich,
          authorIds: personIds,
          hasAbstract: fc.boolean(),
        }),
        affiliation: fc.tuple(text, text),
        abstract: fc.record({ bodyJa: long, bodyEn: rich }),
      }),
      { maxLength: 35, size: 'max' },
    ),
    place: fc.record({ nameJa: text, nameEn: text }),
    notices: fc.array(fc.record({ title: text, body: long, senderName: text }), { maxLength: 3 }),
  })
  .map(({ people, session, talks, place, notices }) => ({
    snapshot: buildSnapshot({
      people: people.map((fields, n) => buildPerson(`p${n}`, fields)),
      rooms: [buildRoom('hall', place)],
      categories: [buildCategory('oral', { nameJa: place.nameEn })],
      sessions: [buildSession('s', session)],
      talks: talks.map(({ fields, affiliation: [ja, en] }, n) =>
        buildTalk(`t${n}`, 's', {
          ...fields,
          affiliations: [ja],
          affiliationsEn: [en],
          authorAffiliations: fields.authorIds.map((_, place) => (place === 0 ? [0] : [])),
        }),
      ),
    }),
    abstracts: talks.map(({ abstract }, n) => ({ talkId: `t${n}`, ...abstract })),
    notices: notices.map((fields, n) => ({ id: `n${n}`, ...fields })),
  }));

const queries = fc.array(query, { minLength: 12, maxLength: 12 });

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
  );
  expect(found).toBeGreaterThan(2000);
});

test('talks rank by exact number, then a leading word, then titles, then authors, then abstracts', () => {
  fc.assert(
    fc.property(congress, queries, ({ snapshot, abstracts }, typed) => {
      const { find } = searchable(snapshot, { abstracts });
      const outsideAbstracts = bruteForceSearch(snapshot);
      for (const one of typed) {
        const words = queryWords(one);
        const notOnlyInAbstract = outsideAbstracts(one);
        const rank = (key) => {
          const talk = snapshot.talks.find(({ id }) => key === `talk:${id}`);
          const titles = [talk.number, talk.titleJa, talk.titleEn].map((title) => naiveFold(plainText(title)));
          if (!words.every((word) => titles.some((title) => title.includes(word)))) {
            return notOnlyInAbstract.includes(key) ? 3 : 4;
          }
          if (titles[0] === naiveFold(one)) return 0;
          return titles.some((title) => title.startsWith(words[0])) ? 1 : 2;
        };
        const talks = find(one).filter((key) => key.startsWith('talk:'));
        const place = (key) => Number(key.slice('talk:t'.length));
        expect(talks).toEqual([...talks].sort((a, b) => rank(a) - rank(b) || place(a) - place(b)));
      }
    }),
    { numRuns: 40 },
  );
});

test('every card marks every word of the query', () => {
  fc.assert(
    fc.property(congress, queries, fc.constantFrom('ja', 'en'), ({ snapshot, ...sources }, typed, language) => {
      const { cards } = searchable(snapshot, sources);
      for (const one of typed) {
        for (const { title, label, alias, place, byline, excerpts } of cards(one, language)) {
          const lines = [title, label, alias, place, byline, ...excerpts.map((excerpt) => excerpt.runs)];
          const marked = lines.map((runs = []) => naiveFold(runs.map((run) => (run.hit ? run.text : '|')).join('')));
          expect(queryWords(one).filter((word) => !marked.some((line) => line.includes(word)))).toEqual([]);
        }
      }
    }),
    { numRuns: 40 },
  );
});

test('a highlight is whole characters that fold to the word, and none is missed', () => {
  // No ligature, of which a word can match half.
  const pieces = fc.array(
    piece.filter((one) => one !== 'ﬁ'),
    { maxLength: 60, size: 'max' },
  );
  fc.assert(
    fc.property(pieces, fc.constantFrom('が', 'か', 'a', '吉', '高が', 'a-'), (written, word) => {
      const expected = [];
      const offset = (count) => written.slice(0, count).join('').length;
      for (let from = 0; from < written.length; from += 1) {
        if (naiveFold(written[from]) === '') continue;
        const to = written.findIndex((_, last) => naiveFold(written.slice(from, last + 1).join('')) === word) + 1;
        if (to === 0) continue;
        if (expected.at(-1)?.[1] === offset(from)) expected.at(-1)[1] = offset(to);
        else expected.push([offset(from), offset(to)]);
      }
      expect(matchRanges(written.join(''), [word])).toEqual(expected);
    }),
    { numRuns: 200 },
  );
});
