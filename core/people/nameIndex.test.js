import fc from 'fast-check';
import { openProgram } from '../program/lookups.js';
import { buildPerson, buildSnapshot } from '../testing/snapshots.js';
import { nameGroups } from './nameIndex.js';

function indexOf(names, language) {
  const people = names.map(([nameJa, nameKana = '', nameEn = ''], n) =>
    buildPerson(`p${n}`, { nameJa, nameKana, nameEn }),
  );
  const groups = nameGroups(openProgram(buildSnapshot({ people })), language);
  return groups.map((group) => [group.id, ...group.people.map((person) => person.nameJa)]);
}

const PEOPLE = [
  ['渡辺 一', 'わたなべ はじめ', 'Hajime Watanabe'],
  ['林 二'],
  ['後藤 三', 'ゴトウ サン', 'GOTO San'],
  ['John Smith'],
  ['安藤 四', 'ｱﾝﾄﾞｳ ﾖﾝ', 'Andō, Yon'],
  ['Émile Zola'],
  ['さくら 五'],
];

test('Japanese has kana rows, then Latin names, then names with no reading', () => {
  expect(indexOf(PEOPLE, 'ja')).toEqual([
    ['あ', '安藤 四'],
    ['か', '後藤 三'],
    ['さ', 'さくら 五'],
    ['わ', '渡辺 一'],
    ['latin', 'John Smith', 'Émile Zola'],
    ['other', '林 二'],
  ]);
});

test('English goes by family name, however it is written, then names with no English form', () => {
  expect(indexOf(PEOPLE, 'en')).toEqual([
    ['A', '安藤 四'],
    ['G', '後藤 三'],
    ['S', 'John Smith'],
    ['W', '渡辺 一'],
    ['Z', 'Émile Zola'],
    ['other', 'さくら 五', '林 二'],
  ]);
});

test.each([
  ['Robert Finch Jr.', 'F'],
  ['Robert Finch, Jr.', 'F'],
  ['Henry Cole III', 'C'],
  ['JM Ortega', 'O'],
  ['A.J. Ortega', 'O'],
  ['Ortega JM', 'O'],
  ['Paul Webb, MD', 'W'],
  ['Dr. Paul Webb MD, PhD', 'W'],
  ['Webb, Paul, M.D.', 'W'],
  ['LI Wei', 'L'],
  ['Minh Do', 'D'],
])('%s is under %s', (name, letter) => {
  expect(indexOf([[name]], 'en')).toEqual([[letter, name]]);
});

test('a Japanese name with no reading is ordered by its romaji', () => {
  const names = [
    ['山田 太郎', '', 'Taro Yamada'],
    ['山本 一', 'やまもと はじめ'],
    ['矢野 二', 'やの じ'],
    ['千葉 三', '', 'TIBA San'],
    ['本間 四', '', 'Homma, Yon'],
    ['大野 五', '', 'Go Ōno'],
    ['王 偉', '', 'Wei Wang'],
    ['李 娜', '', 'Na Li'],
  ];
  expect(indexOf(names, 'ja')).toEqual([
    ['あ', '大野 五'],
    ['た', '千葉 三'],
    ['は', '本間 四'],
    ['や', '矢野 二', '山田 太郎', '山本 一'],
    ['latin', '李 娜', '王 偉'],
  ]);
});

test('readings are in dictionary order: family name first, marks last, a long mark as its vowel', () => {
  const ordered = [
    'かあた あ',
    'カーター あ',
    'かい わ',
    'かいだ あ',
    'きよう あ',
    'きょうだ あ',
    'こと あ',
    'ごと あ',
    'ことう あ',
  ];
  const names = [...ordered].reverse().map((reading) => [reading, reading]);
  expect(indexOf(names, 'ja')).toEqual([['か', ...ordered]]);
});

test('everyone is listed exactly once', () => {
  const name = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: fc.constantFrom(...'んーゔ林 ,.AZa・') }));
  fc.assert(
    fc.property(fc.array(fc.tuple(name, name, name)), fc.constantFrom('ja', 'en'), (names, language) => {
      const listed = indexOf(names, language).flatMap((group) => group.slice(1));
      expect(listed.sort()).toEqual(names.map(([nameJa]) => nameJa).sort());
    }),
  );
});
