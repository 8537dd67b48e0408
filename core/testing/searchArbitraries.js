// Small congresses and queries for search's property tests, made of few pieces so that words often match.
import fc from 'fast-check';
import { buildCategory, buildPerson, buildRoom, buildSession, buildSnapshot, buildTalk } from './snapshots.js';

// Most of them are changed by folding, or bear on one of the rules for gaps, long marks, capitals and counters.
const PIECES = [
  ...['か', 'が', 'カ', 'ｶﾞ', 'か\u3099', 'ー', 'カー', 'ャ', 'や', 'ヶ月', 'か月', '・', '-'],
  ...['高', '髙', '𠮷', '吉\u{e0100}', 'a', 'Ａ', 'a\u0301', 'f', 'AF', 'ﬁ', '(', '0', '1'],
];
export const piece = fc.constantFrom(...PIECES, ' ', '\u3000', '\u200b', '\n');
const or = fc.oneof;
const text = fc.string({ unit: piece, maxLength: 5 });
const rich = fc.string({ unit: or(piece, piece, fc.constantFrom('<I>', '</I>', '<BR>', '&lt;')), maxLength: 8 });
const long = fc.string({ unit: piece, maxLength: 120, size: 'max' });
const word = fc.string({ unit: fc.constantFrom(...PIECES), minLength: 1, maxLength: 2 });
const personIds = fc.subarray(['p0', 'p1', 'p2']);

const joined = (parts, between, maxLength = 2) =>
  fc
    .tuple(fc.array(fc.constantFrom(...parts), { minLength: 1, maxLength }), fc.constantFrom(...between))
    .map(([chosen, one]) => chosen.join(one));
const WRITTEN = ['大野', '小野', '祥吾', '愛'];
const READINGS = ['おおの', 'おの', 'しょうご', 'アイ'];
const ROMAJI = ['Ono', 'Ohno', 'Ōno', 'Shogo', 'syougo', 'Ai'];
const [written, reading, romaji] = [WRITTEN, READINGS, ROMAJI].map((parts) => joined(parts, [' ', ' ', '']));
const number = joined(['O', 'O01', '01', '1', '11'], ['-', ''], 3);

const query = or(
  {
    weight: 3,
    arbitrary: fc.string({ unit: fc.constantFrom(...PIECES, ' ', ' ', ' ', '、', '<'), minLength: 1, maxLength: 4 }),
  },
  joined([...WRITTEN, ...READINGS, ...ROMAJI, '先生', 'Dr.', 'sho'], [' ', ', ', ''], 3),
  joined(['o', 'O1', '001', '0', '1'], ['-', ' ', ''], 3),
);
export const queries = fc.array(query, { minLength: 20, maxLength: 20 });

// Up to 35 talks, so that the filter has several blocks and a last one that is not full.
export const congress = fc
  .record({
    people: fc.array(
      fc.record({
        nameJa: or(word, written),
        nameKana: or(text, reading),
        nameEn: or(text, romaji),
        affiliation: text,
      }),
      { minLength: 3 },
    ),
    session: fc.record({
      titleJa: rich,
      titleEn: rich,
      noteJa: text,
      code: or(text, number),
      sponsor: text,
      descriptionEn: text,
      chairIds: personIds,
    }),
    talks: fc.array(
      fc.record({
        fields: fc.record({
          number: or(text, number),
          board: or(fc.constant(''), number),
          keywords: fc.array(word, { maxLength: 2 }),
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
    terms: fc.array(fc.array(word, { minLength: 2, maxLength: 3 }), { maxLength: 4 }),
    exhibitors: fc.array(fc.record({ nameJa: text, booth: number, descriptionJa: text }), { maxLength: 2 }),
    place: fc.record({ nameJa: text, nameEn: text }),
    notices: fc.array(fc.record({ title: text, body: long, senderName: text }), { maxLength: 3 }),
  })
  .map(({ people, session, talks, place, notices, terms, exhibitors }) => ({
    snapshot: buildSnapshot({
      terms,
      labels: [
        { id: 'label', nameJa: place.nameJa, nameEn: '', color: '#215878', descriptionJa: '', descriptionEn: '' },
      ],
      exhibitors: exhibitors.map((fields, n) => ({
        id: `e${n}`,
        nameEn: '',
        descriptionEn: '',
        url: '',
        logoUrl: null,
        roomId: null,
        ...fields,
      })),
      people: people.map((fields, n) => buildPerson(`p${n}`, fields)),
      rooms: [buildRoom('hall', place)],
      categories: [buildCategory('oral', { nameJa: place.nameEn })],
      sessions: [buildSession('s', { ...session, labelIds: ['label'] })],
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
