import { createHash } from 'node:crypto';
import { bracketed, searchable } from '../testing/searchable.js';
import {
  at,
  buildCategory,
  buildPerson,
  buildRoom,
  buildSession,
  buildSnapshot,
  buildTalk,
} from '../testing/snapshots.js';
import { EQUIVALENTS } from '../text/foldTables.js';
import { INDEX_FORMAT } from './programIndex.js';

const talk = (id, titleJa, fields) => buildTalk(id, 'oral', { titleJa, hasAbstract: true, ...fields });

const snapshot = buildSnapshot({
  rooms: [buildRoom('hall', { nameJa: '第１会場', nameEn: 'Room 1' })],
  categories: [buildCategory('oral', { nameJa: '一般演題', nameEn: 'Oral' })],
  people: [
    buildPerson('yamada', {
      nameJa: '山田　太郎',
      nameKana: 'やまだ たろう',
      nameEn: 'Taro Yamada',
      affiliation: '北大学',
    }),
    buildPerson('oyamada', { nameJa: '小山田 花', nameKana: 'おやまだ はな' }),
    buildPerson('takahashi', { nameJa: '髙橋 一' }),
    buildPerson('yamazaki', { nameJa: '山﨑 二' }),
  ],
  sessions: [
    buildSession('oral', { titleJa: '運動療法', titleEn: 'Exercise', chairIds: ['yamazaki'] }),
    buildSession('lunch', { titleJa: 'O-1', noteJa: '共催: 架空製薬', start: at('12:00'), end: at('13:00') }),
  ],
  talks: [
    talk('O-10', '高齢者の栄養', { authorIds: ['takahashi'] }),
    talk('O-11', '頸部と心不全 (第2報)', { titleEn: 'The neck in heart failure', authorIds: ['takahashi', 'yamada'] }),
    talk('O-1', 'peak VO<SUB>2</SUB> と p<0.05', { authorIds: ['oyamada'] }),
    talk('O-12', '取り下げた演題', { withdrawn: true, hasAbstract: false }),
  ],
  guidePages: [
    { id: 'g', kind: 'access', titleJa: '交通', titleEn: '', bodyJa: 'クロークは1階', bodyEn: '', imageUrls: [] },
  ],
});
const abstracts = [
  { talkId: 'O-10', bodyJa: `${'ｶﾞｲﾄﾞ'.repeat(140)}ふらつきを伴う心不全${'。以下略'.repeat(60)}`, bodyEn: 'Frailty' },
  { talkId: 'O-12', bodyJa: '非公開の本文', bodyEn: '' },
];
const notices = [{ id: 'n1', title: '会場変更', body: '整理券は受付で配ります', senderName: '事務局' }];

const locked = searchable(snapshot);
const { find, cards, segments } = searchable(snapshot, { abstracts, notices });

describe('matching', () => {
  test.each(['山田太郎', '山田 太郎', 'ﾔﾏﾀﾞ', 'yamada TARO'])('%s finds 山田　太郎 first', (query) => {
    expect(find(query)[0]).toBe('person:yamada');
  });

  test.each([
    ['高橋', '【髙橋】 一'],
    ['山崎', '【山﨑】 二'],
    ['頚部', '【頸部】と心不全 (第2報)'],
  ])('%s finds its variant, shown as it is written', (query, title) => {
    expect(bracketed(cards(query)[0].title)).toBe(title);
  });

  test.each([
    ['(', ['talk:O-11']],
    ['p<0.05', ['talk:O-1']],
    ['.*', []],
    ['\\', []],
    ['sub', []],
    ['・ー、', []],
    [' \u3000\t', []],
    ['\u200b', []],
  ])('takes %j literally', (query, expected) => {
    expect(find(query)).toEqual(expected);
  });

  test.each([
    ['架空製薬', ['session:lunch']],
    ['第1会場', ['room:hall', 'session:oral', 'session:lunch']],
    ['一般演題 exercise', ['session:oral']],
    ['北大学', ['affiliation:北大学', 'person:yamada']],
    ['山田 心不全', ['talk:O-11']],
    ['くろーく', ['guide:g']],
    ['整理券', ['notice:n1']],
  ])('%s finds %j', (query, expected) => {
    expect(find(query)).toEqual(expected);
  });

  test('a match never spans two fields or two authors', () => {
    expect([find('一山田'), find('10高齢'), find('以下略frailty'), find('郎や')]).toEqual([[], [], [], []]);
  });

  test('acceptance check 8: katakana finds hiragana in an abstract, once unlocked', () => {
    expect([locked.find('フラツキ'), find('フラツキ')]).toEqual([[], ['talk:O-10']]);
  });

  test('one word may be in the program and another in the abstract', () => {
    expect(find('高橋 栄養 frailty')).toEqual(['talk:O-10']);
  });

  test('a withdrawn talk is found by its title, and not by an abstract kept from before', () => {
    expect([find('取り下げ'), find('非公開')]).toEqual([['talk:O-12'], []]);
  });

  test('answers queries of 10,000 characters', () => {
    const distinct = Array.from({ length: 5000 }, (_, n) => String.fromCharCode(0x4e00 + n)).join(' ');
    expect([find('あ'.repeat(10_000)), find(distinct), find('栄養 '.repeat(3333))]).toEqual([[], [], ['talk:O-10']]);
  });
});

describe('ranking', () => {
  test.each(['O-1', 'ｏー１', 'o - 1'])('the exact talk number %s comes first', (query) => {
    expect(find(query)[0]).toBe('talk:O-1');
  });

  test('a title hit comes before a hit in an abstract', () => {
    expect(find('心不全')).toEqual(['talk:O-11', 'talk:O-10']);
  });

  test('people come before their talks, and a name that begins with the word before one that holds it', () => {
    expect(find('山田')).toEqual(['person:yamada', 'person:oyamada', 'talk:O-11', 'talk:O-1']);
  });
});

describe('cards', () => {
  test('a hit at character 700, after half-width kana, is shown and marked exactly', () => {
    const [{ runs, fromAbstract }] = cards('フラツキ')[0].excerpts;
    expect(fromAbstract).toBe(true);
    expect(bracketed(runs)).toMatch(/^…ﾄﾞｶﾞｲﾄﾞｶﾞｲﾄﾞ【ふらつき】を伴う心不全。以下略.{50,70}…$/);
  });

  test('a match across a subscript keeps it', () => {
    expect(cards('VO2')[0].title.filter((run) => run.hit)).toEqual([
      { text: 'VO', hit: true },
      { text: '2', sub: true, hit: true },
    ]);
  });

  test('a co-author who matches is named first, with the reading that matched', () => {
    expect(bracketed(cards('やまだ 頚部')[0].byline)).toBe('山田　太郎 (【やまだ】 たろう)、髙橋 一');
  });

  test('a title that matches in the other language is quoted', () => {
    const [card] = cards('頚部', 'en');
    expect([card.title, card.excerpts[0].runs].map(bracketed)).toEqual([
      'The neck in heart failure',
      '【頸部】と心不全 (第2報)',
    ]);
  });

  test('a talk tells where it is, and a room how many sessions it has', () => {
    const [card] = cards('栄養', 'en');
    expect(bracketed(card.place)).toBe('Room 1');
    expect(cards('第1会場')[0].count).toBe(2);
  });
});

test('INDEX_FORMAT is raised whenever an index would come out differently', () => {
  const digest = createHash('sha256').update(JSON.stringify([segments, [...EQUIVALENTS]]));
  expect([INDEX_FORMAT, digest.digest('hex').slice(0, 12)]).toEqual([7, '4b4770b65fc9']);
});
