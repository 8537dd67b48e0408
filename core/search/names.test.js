import { bracketed, searchable } from '../testing/searchable.js';
import { buildPerson, buildSession, buildSnapshot, buildTalk } from '../testing/snapshots.js';
import { searchPeople } from './search.js';

const PEOPLE = {
  oyamada: ['小山田 太郎', 'おやまだ たろう', 'Taro Oyamada'],
  yamada: ['山田 太郎', 'やまだ たろう', 'Taro Yamada'],
  sato: ['佐藤 祥吾', 'さとう しょうご'],
  osamu: ['加藤 修', 'かとう おさむ'],
  ono: ['小野 薫', 'おの かおる'],
  ohno: ['大野 愛', 'おおの あい'],
  ouchi: ['大内 智弘', 'おおうち ともひろ'],
  homma: ['本間 健一', 'ほんま けんいち'],
  mochizuki: ['望月 淳平', 'モチヅキ ジュンペイ'],
  hattori: ['服部文子', 'はっとりふみこ'],
  okada: ['岡田 啓介', '', 'Keisuke Okada'],
  kimura: ['木村 菜摘', 'きむら なつみ'],
  kazuya: ['関 和也', 'せき かずや'],
  seki: ['関 菜摘', 'せき なつみ'],
  hitomi: ['青木 ひとみ', 'あおき ひとみ', 'Hitomi Aoki'],
  ito: ['伊藤 悟', 'いとう さとる'],
  tada: ['多田誠'],
  moreira: ['Lopes Moreira, Ana Clara'],
  webb: ['Paul Webb, MD'],
};

const snapshot = buildSnapshot({
  people: Object.entries(PEOPLE).map(([id, [nameJa, nameKana = '', nameEn = '']]) =>
    buildPerson(id, { nameJa, nameKana, nameEn }),
  ),
  sessions: [buildSession('s1', { chairIds: ['seki'] })],
  talks: [
    buildTalk('both', 's1', { titleJa: '心不全', authorIds: ['kimura', 'kazuya'] }),
    ...Object.keys(PEOPLE).map((id, n) =>
      buildTalk(`by ${id}`, 's1', { number: `${n}`, titleJa: '心不全', authorIds: [id] }),
    ),
    buildTalk('all', 's1', { titleJa: 'MR', authorIds: ['kimura', 'kazuya', 'seki'] }),
  ],
});
const { ask, find, cards, segments } = searchable(snapshot);

test.each([
  [
    'yamada',
    'yamadataro | taroyamada | Yamada, Taro | yamada tarou | TAROH YAMADA | たろうやまだ | 太郎、山田 | 山田たろう | yamadat',
  ],
  ['yamada', '山田先生 | 山田 先生 | 山田太郎教授 | やまださん | Dr. Yamada | Dr.Yamada | yamada-sensei | 山田 taro'],
  ['yamada', '山田部長 | 山田 副院長 | 山田特任教授 | 山田Dr. | Dr山田 | 山田PT | ヤマダセンセイ | 「山田 太郎」'],
  ['sato', 'sato shogo | satou | satoh | syogo | Satō Shōgo | SATOHSHOHGO | satô syôgo | shougosatoo'],
  ['ohno', 'ohno | oono | Ōno | O\u0304no | ai ono | ohnoai'],
  ['oyamada', 'tarouoyamada | たろうおやまだ'],
  ['osamu', 'katoosamu | katouosamu | KATOHOSAMU | かとうおさむ'],
  ['ouchi', 'Ohuchi | outi | Ohuchi Tomohiro'],
  ['homma', "Homma | honma ken'ichi | Ken-ichi Honma | honnma keniti"],
  ['mochizuki', 'motiduki | Mochizuki Jumpei | zyunpei | もちずき'],
  ['hattori', 'hattori | Humiko Hattori | 文子 服部 | 服部先生'],
  ['okada', 'おかだ | オカダケイスケ | okadakeisuke'],
  ['ito', 'Ito'],
  ['tada', '多田 誠 | 誠 多田 | 多田様'],
  ['moreira', 'Ana Clara Lopes Moreira | Ana Moreira'],
  ['webb', 'Webb, Paul, PhD | Prof. Webb | webbpaul'],
])('%s and their talk come first for %s', (id, queries) => {
  for (const query of queries.split(' | ')) {
    const found = find(query);
    expect([query, found[0], found.find((key) => key.startsWith('talk:'))]).toEqual([
      query,
      `person:${id}`,
      `talk:by ${id}`,
    ]);
  }
});

test('a long vowel may be typed short in romaji, but a short one is not found as long', () => {
  const people = (query) => [...searchPeople(segments, query).ids].sort();
  expect([people('ono'), people('oono'), people('おおの')]).toEqual([['ohno', 'ono'], ['ohno'], ['ohno']]);
});

test.each(['多様', '先生', '山田 MR', '山田 祥吾'])('%s is nobody', (query) => {
  expect(find(query)).toEqual([]);
});

test.each(['関 菜摘', '菜摘 関', 'seki natsumi', '関 なつみ'])(
  '%s gives her own first, and sets the others apart',
  (query) => {
    const groups = ask(query).groups.map(({ type, isRest, ids }) => [type, isRest, ids().sort()]);
    expect(groups).toEqual([
      ['person', false, ['seki']],
      ['session', false, ['s1']],
      ['talk', false, ['all', 'by seki']],
      ['talk', true, ['both']],
    ]);
  },
);

test('a name counts as one among other words, and its bearer leads the byline', () => {
  expect(find('心不全 関 菜摘')).toEqual(['talk:by seki', 'talk:both']);
  expect(bracketed(cards('関 菜摘 MR')[0].byline)).toBe('【関】 【菜摘】、木村 【菜摘】');
});

test('a name found by a form that the program lacks is marked whole', () => {
  const [person, talk] = cards('satoh');
  expect([person.title, talk.byline].map(bracketed)).toEqual(['【佐藤 祥吾】', '【佐藤 祥吾】']);
});

test("a hospital's English name finds the sessions that its staff chair, whatever their department", () => {
  const chair = (id, affiliation) => buildSession(id, { chairIds: [id], chairDetails: [{ role: '', affiliation }] });
  const hospital = searchable(
    buildSnapshot({
      people: [
        buildPerson('a', { affiliation: '北病院 内科', affiliationEn: 'Department of Medicine, Kita Hospital' }),
      ],
      sessions: [chair('a', '北病院　内科'), chair('b', '北病院 看護部'), chair('c', '南病院 内科')],
    }),
  );
  const sessions = (query) => hospital.find(query).filter((key) => key.startsWith('session:'));
  expect([sessions('Kita Hospital'), sessions('北病院')]).toEqual([0, 1].map(() => ['session:a', 'session:b']));
  expect(sessions('Medicine')).toEqual(['session:a']);
});
