import { NO_FILTERS } from '../program/filters.js';
import { openProgram } from '../program/lookups.js';
import { bracketed, searchable } from '../testing/searchable.js';
import { at, buildSession, buildSnapshot, buildTalk, DAY_2 } from '../testing/snapshots.js';
import { adviceFor } from './advice.js';
import { narrowing } from './narrowing.js';

const TERMS = [
  ['心臓リハビリテーション', '心リハ', 'cardiac rehabilitation'],
  ['心肺運動負荷試験', 'CPX'],
  ['嫌気性代謝閾値', 'AT'],
];

/** The titles that a query finds, in order and with their hits marked. */
function search(query, ...titles) {
  const talks = titles.map((titleJa, n) => buildTalk(`t${n}`, 's1', { number: '', titleJa }));
  return searchable(buildSnapshot({ talks, terms: TERMS }))
    .cards(query)
    .filter(({ record }) => record.sessionId)
    .map(({ title }) => bracketed(title));
}

test.each([
  ['チェーンストークス', 'チェーン・ストークス'],
  ['ﾁｪｰﾝｽﾄｰｸｽ', 'チェーン－ストークス'],
  ['ケアプラン', 'ケア-プラン'],
  ['NTproBNP', 'NT-proBNP'],
  ['COVID19', 'COVID‑19'],
  ['peakVO2', 'peak-VO2'],
  ['3か所', '3ヶ所'],
  ['６ケ月', '6箇月'],
  ['数カ国', '数ヵ国'],
  ['ヶ月', 'か月'],
  ['リハビリテーシヨン', 'リハビリテーション'],
  ['バイタリティー', 'バイタリティ'],
  ['ユーザーインターフェース', 'ユーザインタフェース'],
  ['ケアー', 'ケア'],
  ['心リハ', '心臓リハビリテーション'],
  ['外来心リハ', '外来心臓リハビリテーション'],
  ['CPX', '心肺運動負荷試験'],
])('%s and %s find each other', (one, other) => {
  expect([search(one, `「${other}」`), search(other, `「${one}」`)]).toEqual([
    [`「【${other}】」`],
    [`「【${one}】」`],
  ]);
});

test.each(['"フレイル"', '“フレイル”', '「フレイル」', 'フレイル。', 'フレイル？'])(
  '%s finds the bare word',
  (query) => {
    expect(search(query, '高齢者のフレイル評価')).toEqual(['高齢者の【フレイル】評価']);
  },
);

test.each([
  ['heart', 'state of the art'],
  ['かん', 'がん'],
  ['ビル', 'ビール'],
  ['カード', 'かどうか'],
  ['1-12', '11-2'],
  ['12', '1-2'],
  ['向か国', '向け国'],
  ['嫌気性代謝閾値', 'Educational talk at home'],
])('%s does not find %s', (query, title) => {
  expect(search(query, title)).toEqual([]);
});

test.each([
  ['AT', ['【AT】処方', 'Walking 【at】 home', 'Educ【at】ional', '【嫌気性代謝閾値】']],
  ['ACP', ['緩和ケアと【ACP】', 'Reading 【a CP】X']],
  ['heart', ['The 【heart】', '【Heart】beat']],
  ['heart failure', ['Acute 【heart】 【failure】', '【Heart】 rate and renal 【failure】']],
  ['急性 心不全', ['高齢者の【急性心不全】', '【急性】腎障害と【心不全】']],
  ['エコー', ['肺【エコー】', '加【えこ】れ']],
  ['心リハ', ['在宅での【心リハ】', '【心臓リハビリテーション】']],
  ['cardiac rehabilitation', ['【Rehabilitation】 after 【cardiac】 surgery', '【心リハ】']],
])('%s ranks %j', (query, expected) => {
  const titles = expected.map((title) => title.replace(/[【】]/g, ''));
  expect(search(query, ...titles.reverse())).toEqual(expected);
});

test('a comma parts words as a space does, except inside a number', () => {
  const titles = ['フレイルと心不全', '心不全', '1,000歩', '1日10000歩'];
  expect(search('心不全、フレイル', ...titles)).toEqual(['【フレイル】と【心不全】']);
  expect(search('1,000', ...titles)).toEqual(['【1,000】歩']);
});

test('a literal hit in an abstract comes before an equivalent in a title, and its card quotes the whole word', () => {
  const talks = ['嫌気性代謝閾値', 'Education'].map((titleJa, n) =>
    buildTalk(`t${n}`, 's1', { titleJa, hasAbstract: true }),
  );
  const abstracts = [{ talkId: 't1', bodyJa: 'ATで処方', bodyEn: '' }];
  const [first, second] = searchable(buildSnapshot({ talks, terms: TERMS }), { abstracts }).cards('AT');
  expect([first.title, first.excerpts[0].runs, second.title].map(bracketed)).toEqual([
    'Education',
    '【AT】で処方',
    '【嫌気性代謝閾値】',
  ]);
});

describe('talk numbers', () => {
  const numbers = ['P07-1', 'O70-1', 'O07-10', 'O07-1', 'O1-12', 'O11-2'];
  const { find, cards } = searchable(
    buildSnapshot({ talks: numbers.map((id) => buildTalk(id, 's1', { titleJa: '演題' })) }),
  );

  test.each(['O7-1', '07-1', '007-1', 'o07-01', 'ｏ７ー１', 'O 7 1', 'O-7-1'])('%s gives O07-1 first', (query) => {
    expect([find(query)[0], bracketed(cards(query)[0].label).includes('【')]).toEqual(['talk:O07-1', true]);
  });

  test("a session's part of the number finds its talks, and digits do not run together", () => {
    expect([find('O7'), find('O1-12')]).toEqual([['talk:O07-10', 'talk:O07-1', 'talk:O70-1'], ['talk:O1-12']]);
  });
});

describe('narrowing and advice', () => {
  const snapshot = buildSnapshot({
    sessions: [
      buildSession('one'),
      buildSession('two', { categoryId: 'poster', start: at('09:00', DAY_2), end: at('10:00', DAY_2) }),
    ],
    talks: [
      buildTalk('a', 'one', { titleJa: '心不全と栄養', authorIds: ['森 一'] }),
      buildTalk('b', 'two', { titleJa: '心不全と運動', authorIds: ['森 二'] }),
    ],
  });
  const { find, segments } = searchable(snapshot);
  const dayTwo = { ...NO_FILTERS, days: [DAY_2] };

  test('a day or category keeps its talks and the people in them', () => {
    expect(find('森', dayTwo)).toEqual(['person:森 二', 'talk:b']);
    expect(find('心', { ...NO_FILTERS, categoryIds: ['oral'] })).toEqual(['talk:a']);
    expect(find('心', { ...dayTwo, categoryIds: ['oral'] })).toEqual([]);
  });

  test('names the word that finds nothing, and offers the rest', () => {
    expect(adviceFor(segments, '心不全、睡眠', {})).toEqual({
      unfound: ['睡眠'],
      offers: [{ without: ['睡眠'], query: '心不全', count: 2 }],
      countUnnarrowed: 0,
    });
  });

  test('offers each word alone when they only fail together, and counts what a filter hides', () => {
    expect(adviceFor(segments, '栄養 運動', {}).offers.map((offer) => offer.query)).toEqual(['栄養', '運動']);
    expect(adviceFor(segments, '栄養', { within: narrowing(openProgram(snapshot), dayTwo) }).countUnnarrowed).toBe(1);
  });
});
