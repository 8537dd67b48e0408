import { authorsIn, chairsIn, codesOf, importSessions, importTalks } from '../support/people.js';
import { contentOf } from '../support/workbookImports.js';

const LIST = '1) A大学 2) B病院 3) C医院';
const APART = ['○山田 太郎|A大', '佐藤 花子|B大'];
const TOGETHER = ['○山田 太郎|A大学', '佐藤 花子|A大学'];
const PAIR = ['○山田 太郎', '佐藤 花子'];
const ENGLISH = ['○Mary Holt|A Univ.', 'John Smith|B Univ.'];

/** A cell of authors, and after // its affiliations. */
function importLine(line) {
  const [authors, affiliations = ''] = line.split(' // ');
  return importTalks([{ authors, affiliations }]);
}

const each = (lines, expected) => lines.map((line) => [line, expected]);

test.each([
  ['山田 太郎; 佐藤 花子、林 健\n森 恵；原 実<BR>', ['○山田 太郎', '佐藤 花子', '林 健', '森 恵', '原 実']],
  [
    '山田 太郎 (A大学、内科; 第2)、佐藤 花子（B病院（東京））',
    ['○山田 太郎|A大学、内科; 第2', '佐藤 花子|B病院（東京）'],
  ],
  ['山田(佐藤) 花子 (); 林（森）恵 ((株)C)', ['○山田(佐藤) 花子', '林（森）恵|(株)C']],
  [
    'ジョン・スミス; Smith, John; マリア・山田; John Smith, Jr.',
    ['○ジョン・スミス', 'Smith, John', 'マリア・山田', 'John Smith, Jr.'],
  ],
  [
    '勅使河原 健太郎; Smith, John A.; Ana de la Cruz Andrade; John Roe III, Jr.; Yun (Vivian) Chen; 演者1',
    ['○勅使河原 健太郎', 'Smith, John A.', 'Ana de la Cruz Andrade', 'John Roe III, Jr.', 'Yun (Vivian) Chen', '演者1'],
  ],
  [
    '阿部 雄大、佐藤 慶大、仁科 博士、伊集院 学; 足立大、森 正氏',
    ['○阿部 雄大', '佐藤 慶大', '仁科 博士', '伊集院 学', '足立大', '森 正氏'],
  ],
  [
    '林 健、○山田 太郎、〇森 恵、◎ 原 実、★岡 学、南 進○',
    ['林 健', '○山田 太郎', '○森 恵', '○原 実', '○岡 学', '○南 進'],
  ],
  ['&#39641;橋 一郎; O&#39;Neil; 山田\u00a0太郎', ['○髙橋 一郎', "O'Neil", '山田 太郎']],
  [
    '{A病院心リハチーム} (); {Lopes Moreira, Ana Clara}#2 ({PT})',
    ['○A病院心リハチーム', 'Lopes Moreira, Ana Clara|PT'],
  ],
  ...each(['―', '未定', '演者未定', 'TBA'], []),
  ...each(
    [
      '(<sup>1</sup>A大・<sup>2</sup>B大) ○山田 太郎<sup>1</sup>・佐藤 花子<sup>2</sup>',
      '(A大<sup>1</sup>・B大<sup>2</sup>) ○山田 太郎<sup>1</sup>・佐藤 花子<sup>2</sup>',
      '*山田 太郎1、佐藤 花子2 (1. A大、2. B大)',
      '山田 太郎1)、佐藤 花子2)（1)A大、2)B大）',
      '山田 太郎1)、佐藤 花子2)\n1)A大 2)B大',
      '山田 太郎（A大），佐藤 花子（B大）',
      '山田 太郎（A大）／佐藤 花子（B大）',
      '山田 太郎（A大）　佐藤 花子（B大）',
      '山田 太郎（A大）佐藤 花子（B大）、他',
      '山田 太郎\n(A大)\n佐藤 花子\n(B大)',
      '(A大) 山田 太郎・(B大) 佐藤 花子',
      '(A大) 山田 太郎 (B大) 佐藤 花子',
      'A大：山田 太郎\nB大：佐藤 花子',
      '山田 太郎 名誉院長（やまだ たろう、A大）、佐藤 花子様（臨床心理士・B大）',
      '山田 太郎❶、佐藤 花子❷ // ❶A大 ❷B大',
      'A大 山田 太郎、B大 佐藤 花子',
      '山田 太郎 先生（A大）、佐藤 花子教授（PT・B大）',
      '山田 太郎／A大、佐藤 花子／B大',
      '山田 太郎\nA大\n佐藤 花子\nB大',
      '山田 太郎①、佐藤 花子② // ①A大 ②B大',
      '山田 太郎*1、佐藤 花子＊２ // *1 A大、*2 B大',
      '山田 太郎※1 佐藤 花子※2 // A大※1 B大※2',
      '山田 太郎1, 佐藤 花子2 // 1A大, 2B大',
      '山田 太郎1 佐藤 花子2 // A大1、B大2',
      '山田 太郎1) 佐藤 花子2) // 1 A大 2 B大',
      '山田 太郎*、佐藤 花子** // *A大、**B大',
      '山田 太郎<sup>a</sup>、佐藤 花子<sup>b</sup> // <sup>a</sup>A大、<sup>b</sup>B大',
      '<sup>1</sup>山田 太郎、<sup>2</sup>佐藤 花子 // 1)A大 2)B大',
    ],
    APART,
  ),
  ...each(
    [
      '(A大学) 山田 太郎・佐藤 花子',
      '山田 太郎、佐藤 花子（A大学）',
      '山田 太郎, 佐藤 花子, 他 (A大学)',
      '山田 太郎、佐藤 花子1) // 1)A大学',
      '○山田 太郎(PT)、佐藤 花子(MD, PhD) // A大学',
      '山田 太郎（理学療法士）、佐藤 花子（さとう はなこ） // A大学',
      '山田 太郎（A大学）、佐藤 花子（同）',
    ],
    TOGETHER,
  ),
  ...each(
    [
      '○山田 太郎・佐藤 花子',
      '山田 太郎, 佐藤 花子',
      '山田 太郎 先生 佐藤 花子 教授',
      '山田 太郎氏、佐藤 花子 ほか',
      '演者：山田 太郎\n共同演者：佐藤 花子',
    ],
    PAIR,
  ),
  ...each(
    [
      '(<sup>1</sup>A Univ., <sup>2</sup>B Univ.) ○Mary Holt<sup>1</sup>, John Smith<sup>2</sup>',
      'Mary Holt (A Univ.) John Smith (B Univ.)',
      'Dr. Mary Holt, MD, PhD (A Univ.), and Prof. John Smith RN (B Univ.)',
      'Mary Holt1, John Smith2 // 1 A Univ., 2 B Univ.',
      'Mary Holt: A Univ.; John Smith - B Univ.',
    ],
    ENGLISH,
  ),
  ...each(
    [
      'Mary  Holt, John Smith and Ann Lee',
      'Mary Holt, John Smith, Ann Lee et al.',
      'Mary Holt, MD, John Smith, PhD, Ann Lee',
    ],
    ['○Mary Holt', 'John Smith', 'Ann Lee'],
  ),
  ['Yamada T, Sato H', ['○Yamada T', 'Sato H']],
  ['Yamada, T., Sato, M.D.', ['○Yamada, T.', 'Sato, M.D.']],
  ['山田 太郎・ジョン・スミス', ['○山田 太郎', 'ジョン・スミス']],
  [
    'Lopes Moreira, Ana Clara (A Univ.); Smith, John (B Univ.)',
    ['○Lopes Moreira, Ana Clara|A Univ.', 'Smith, John|B Univ.'],
  ],
  ['佐藤 花子（A大）\n発表者:山田 太郎（A大）', ['佐藤 花子|A大', '○山田 太郎|A大']],
  ...each(
    [
      '佐藤 花子、山田 太郎（発表者）',
      '佐藤 花子、山田 太郎（PT・発表者）',
      '佐藤 花子、【発表者】山田 太郎',
      '佐藤 花子、山田 太郎\n発表者：山田 太郎',
      '佐藤 花子、発表者 山田 太郎',
    ],
    ['佐藤 花子', '○山田 太郎'],
  ),
  ...each(
    [
      '山田 太郎　A大学 循環器内科',
      '山田 太郎／A大学 循環器内科',
      '山田 太郎\nA大学\n循環器内科',
      '山田 太郎 教授 A大学 循環器内科',
    ],
    ['○山田 太郎|A大学 循環器内科'],
  ),
  ['Mary Holt: University of Northfield', ['○Mary Holt|University of Northfield']],
  ["Mary Holt, Brigham and Women's Hospital, Boston, MA", ["○Mary Holt|Brigham and Women's Hospital, Boston, MA"]],
  ['山田 太郎 東大', ['○山田 太郎|東大']],
  [
    '山田 太郎1)、佐藤 花子2)、林 健3)、森 恵4) // 1)A病院 リハビリテーション科、2)同 循環器内科、3)同院看護部、4)同志社大学 医学部',
    [
      '○山田 太郎|A病院 リハビリテーション科',
      '佐藤 花子|A病院 循環器内科',
      '林 健|A病院看護部',
      '森 恵|同志社大学 医学部',
    ],
  ],
  ['林 健、森 恵 // A大学、内科', ['○林 健|A大学、内科', '森 恵|A大学、内科']],
  ...each(
    [
      '山田 太郎1,2)、佐藤 花子3)',
      '山田 太郎1,2)・佐藤 花子3)',
      '山田 太郎 1, 2), 佐藤 花子 3)',
      '山田 太郎１，２），佐藤 花子３）',
      '山田 太郎1)2)、佐藤 花子3)',
      '山田 太郎1),2),佐藤 花子3)',
      '山田 太郎1、2)、佐藤 花子3)',
      '山田 太郎1-2); 佐藤 花子(3)',
      '山田 太郎<sup>1,2</sup>, 佐藤 花子<SUP>3)</SUP>',
      '山田 太郎<sup>1</sup>,<sup>2</sup>・佐藤 花子<sup>3</sup>',
      '山田 太郎<sup>1)2)</sup>・佐藤 花子<sup>(3)</sup>',
      '山田 太郎¹,², 佐藤 花子³',
      '山田 太郎①②、佐藤 花子③',
      '山田 太郎1,2, 佐藤 花子3',
      '山田 太郎#21,2)、佐藤 花子#2 3)',
      '山田 太郎1) (B病院)、佐藤 花子3)',
    ].map((authors) => `${authors} // ${LIST}`),
    ['○山田 太郎|A大学|B病院', '佐藤 花子|C医院'],
  ),
  ...each(
    [
      '1) A大学 第2内科、2) B病院(東京)',
      '１）A大学 第2内科\n２）B病院(東京)',
      '2)B病院(東京)1)A大学 第2内科',
      'A大学 第2内科1)、B病院(東京)2)',
      '<sup>1</sup>A大学 第2内科, <sup>2</sup>B病院(東京)',
      '1. A大学 第2内科; 2. B病院(東京)',
      '1:A大学 第2内科、2:B病院(東京)',
      '(1) A大学 第2内科 (2) B病院(東京)',
      '①A大学 第2内科②B病院(東京)',
      'A大学 第2内科; B病院(東京)',
    ].map((affiliations) => `林 健2)、森 恵1) // ${affiliations}`),
    ['○林 健|B病院(東京)', '森 恵|A大学 第2内科'],
  ),
  ...each(
    [
      '山田 太郎⑴、佐藤 花子⑵ // ⑴A大 ⑵B大',
      '山田 太郎＜A大＞、佐藤 花子〈B大〉',
      '山田 太郎（A大）と佐藤 花子（B大）．',
      'A大1)，B大2)\n○山田 太郎1)，佐藤 花子2)',
      '1) A大\n2) B大\n山田 太郎1)\n佐藤 花子2)',
    ],
    APART,
  ),
  ...each(['山田 太郎．佐藤 花子．', '山田 太郎＆佐藤 花子ら', '山田 太郎 および 佐藤 花子 外2名、該当なし'], PAIR),
  ...each(['林 健、⚪︎山田 太郎', '林 健、（○）山田 太郎', '林 健、山田 太郎（○）'], ['林 健', '○山田 太郎']),
  ...each(
    [
      '山田 太郎（責任著者）、佐藤 花子（慢性心不全看護認定看護師） // A大学',
      '山田 太郎（循環器内科医）、佐藤 花子（非会員） // A大学',
      '理学療法士：山田 太郎、看護師：佐藤 花子 // A大学',
      '山田（やまだ） 太郎（たろう）、佐藤 花子 // A大学',
      '山田 太郎係長、佐藤 花子研究員（所属：A大学）',
    ],
    TOGETHER,
  ),
  ['林 咲ら（自治医）', ['○林 咲ら|自治医']],
  ['林 健1-3) // 1)A大学 医学部 2)同大学院 3)同 附属病院', ['○林 健|A大学 医学部|A大学 大学院|A大学 附属病院']],
  ['林 健1,2) // 1)A大学大学院医学研究科 2)同大学附属病院', ['○林 健|A大学大学院医学研究科|A大学附属病院']],
])('%j is read without a warning', async (line, expected) => {
  const result = await importLine(line);
  expect(authorsIn(result)).toEqual([expected]);
  expect(result.warnings).toEqual([]);
});

test.each([
  ['Taro Yamada, Hanako Sato', 'people_doubtful', ['○Taro Yamada', 'Hanako Sato']],
  ['Mary Holt, Acme', 'people_doubtful', ['○Mary Holt, Acme']],
  ['Smith, John, Holt, Mary', 'people_doubtful', ['○Smith, John', 'Holt, Mary']],
  ['山田 太郎　佐藤 花子', 'people_doubtful', PAIR],
  ['山田太郎 佐藤花子', 'people_doubtful', ['○山田太郎', '佐藤花子']],
  ['山田 太郎 花王', 'people_doubtful', ['○山田 太郎 花王']],
  ['山田, 太郎', 'people_doubtful', ['○山田', '太郎']],
  ['山田 太郎; A大学', 'affiliation_doubtful', ['○山田 太郎|A大学']],
  ['山田 太郎／金沢大', 'affiliation_doubtful', ['○山田 太郎|金沢大']],
  ['Mary Holt, MIT', 'affiliation_doubtful', ['○Mary Holt|MIT']],
  ['山田 太郎（オンライン）', 'bracket_left_out', ['○山田 太郎']],
  ['山田 太郎（さくら訪問看護師）', 'bracket_left_out', ['○山田 太郎']],
  ['山田 太郎（C社責任者） // A大学', 'bracket_left_out', ['○山田 太郎|A大学']],
  ['山田 太郎（A大学）（調整役）', 'bracket_as_affiliation', ['○山田 太郎|A大学|調整役']],
  ['山田 太郎\n日本光電', 'people_doubtful', ['○山田 太郎', '日本光電']],
  ['山田 太郎：花王', 'affiliation_doubtful', ['○山田 太郎|花王']],
  ['山田 太郎; 佐藤 花子 (A大学)', 'affiliation_doubtful', ['○山田 太郎', '佐藤 花子|A大学']],
  ['Mary Holt, A Univ., John Smith, B Univ.', 'affiliation_doubtful', ENGLISH],
  [`山田 太郎、佐藤 花子 // ${LIST}`, 'affiliations_unnumbered', PAIR],
  [`山田 太郎、佐藤 花子1) // ${LIST}`, 'affiliations_unnumbered', ['○山田 太郎', '佐藤 花子|A大学']],
  ['山田 太郎（やまだたろう）', 'bracket_doubtful', ['○山田 太郎']],
  ['山田 太郎 (Taro Yamada)', 'bracket_doubtful', ['○山田 太郎']],
  ['発表者：山田 太郎、佐藤 花子', 'speaker_doubtful', ['○山田 太郎', '○佐藤 花子']],
  ['山田 太郎、心不全研究会', 'name_doubtful', ['○山田 太郎', '心不全研究会']],
  ['山田 太郎2', 'name_doubtful', ['○山田 太郎2']],
  ['山田 太郎、佐藤 花子*', 'signs_ignored', PAIR],
  ['?橋 一郎', 'name_lost_character', ['○?橋 一郎']],
  ['山田 太郎、花王', 'people_doubtful', ['○山田 太郎', '花王']],
  ['Mary Holt (Mayo Clinic), USA', 'people_doubtful', ['○Mary Holt|Mayo Clinic', 'USA']],
  ['山田 太郎／ヤマダ タロウ', 'people_doubtful', ['○山田 太郎']],
  ['山田 太郎 / Taro Yamada', 'bracket_doubtful', ['○山田 太郎']],
  ['山田 太郎（依頼中） // A大学', 'bracket_left_out', ['○山田 太郎|A大学']],
  ['山田 太郎（東京） // A大学', 'bracket_as_affiliation', ['○山田 太郎|東京']],
  ['林 健 ()→山田 太郎', 'name_doubtful', ['○林 健', '→山田 太郎']],
  ['林 健／森 恵 // A大学／B病院', 'affiliations_unnumbered', ['○林 健|A大学／B病院', '森 恵|A大学／B病院']],
  ['山田 太郎\nやまだ たろう', 'people_doubtful', ['○山田 太郎', 'やまだ たろう']],
  ['Taro Yamada（山田 太郎）', 'bracket_as_affiliation', ['○Taro Yamada|山田 太郎']],
])('%j is read with the warning %s', async (line, code, expected) => {
  const result = await importLine(line);
  expect(authorsIn(result)).toEqual([expected]);
  expect(codesOf(result)).toEqual([code]);
});

test('a warning carries the reading, as data and in words', async () => {
  const { warnings } = await importLine('山田 太郎; A大学');
  expect(warnings).toMatchObject([
    {
      row: 2,
      column: 'authors',
      params: { written: '山田 太郎; A大学', reading: [{ name: '山田 太郎', affiliations: ['A大学'], speaker: true }] },
      message: expect.stringContaining('read as 1 person: ○山田 太郎 (A大学).'),
    },
  ]);
});

test.each([
  ['<u>山田 太郎</u>', 'name_has_tag'],
  ['山田 太郎 (A大学、佐藤 花子', 'bracket_unpaired'],
  ['山田 太郎 花王)', 'bracket_unpaired'],
  ['山田 太郎1,2', 'name_missing'],
  ['山田 太郎A大学', 'affiliation_as_person'],
  ['Mary Holt Northfield University', 'affiliation_as_person'],
  ['(A大学)', 'affiliation_as_person'],
  ['山田 太郎、佐藤 花子＠B大学', 'affiliation_as_person'],
  ['座長山田太郎', 'name_has_role'],
  ['Moderator Mary Holt', 'name_has_role'],
  ['座長：山田 太郎', 'role_among_authors'],
  ['山田 太郎 taro@example.org', 'name_has_address'],
  ['運動療法は有効であった。', 'name_too_long'],

  ['Ana PerkoviÄ‡', 'people_garbled'],
  ['山田 太郎、Jose Garc僘', 'people_garbled'],

  [`山田 太郎4) // ${LIST}`, 'affiliation_not_listed'],
  [`山田 太郎1)、山田太郎2) // ${LIST}`, 'person_twice'],
  ['山田 太郎1) // 1) A大学 1) B病院', 'affiliation_number_twice'],
  ['山田 太郎1) // A大学 2) B病院', 'affiliations_misnumbered'],
  ['山田 太郎 // 同上', 'ditto_without_original'],
  ['同上', 'ditto_without_original'],
])('%j is refused as %s', async (line, code) => {
  expect((await importLine(line)).errors).toMatchObject([{ row: 2, code }]);
});

test('a cell holds up to 500 people', async () => {
  const names = Array.from({ length: 501 }, (_, at) => `山田 ${String.fromCharCode(0x4e00 + at)}郎`);
  expect(authorsIn(await importLine(names.slice(1).join('、')))[0]).toHaveLength(500);
  expect((await importLine(names.join('、'))).errors).toMatchObject([{ code: 'too_many_people' }]);
});

test.each([
  [['Smith, John', 'Holt, Mary'], 'Lopes Moreira, Ana Clara', ['○Lopes Moreira, Ana Clara']],
  [['Ann Lee, Bo Park, Cy Roe'], 'Taro Yamada, Hanako Sato', ['○Taro Yamada', 'Hanako Sato']],
  [['林 健／A大学', '森 恵／B病院'], '山田 太郎／花王', ['○山田 太郎|花王']],
  [['林 健 A大学', '森 恵 B病院'], '山田 太郎 花王', ['○山田 太郎|花王']],
  [['Ann Lee, A Univ.', 'Bo Park, B Univ.'], 'Mary Holt, Acme', ['○Mary Holt|Acme']],
  [['林 健（はやし けん）', '森 恵（もり めぐみ）'], '山田 太郎（ヤマダタロウ）', ['○山田 太郎']],
  [Array(3).fill('林 健、森 恵 (B病院)'), '山田 太郎; 佐藤 花子 (A大学)', TOGETHER],
  [Array(3).fill('林 健 (B病院)、森 恵 (B病院)'), '山田 太郎、佐藤 花子 (A大学)', ['○山田 太郎', '佐藤 花子|A大学']],
])('in a column with %j, %j is settled', async (others, authors, expected) => {
  const result = await importTalks([authors, ...others].map((cell) => ({ authors: cell })));
  expect(authorsIn(result)[0]).toEqual(expected);
});

test.each([
  [{ 筆頭演者: '山田 太郎1)', 共同演者: '佐藤 花子2)', 所属: '1)A大 2)B大' }, APART],
  [{ speaker: '山田 太郎', coauthors: '佐藤 花子', affiliations: 'A大学' }, TOGETHER],
  [{ 筆頭演者: '山田 太郎', 筆頭演者所属: 'A大', 共同演者: '佐藤 花子', 共同演者所属: 'B大' }, APART],
  [{ 発表者: '佐藤花子', 著者: '山田 太郎（A大）、佐藤 花子（B大）' }, ['山田 太郎|A大', '○佐藤 花子|B大']],
  [{ 発表者: '山田 太郎', 共著者: '山田 太郎、佐藤 花子' }, PAIR],
  [{ 発表者: '山田 太郎、佐藤 花子' }, PAIR],
  [{ 発表者: '林 健', 著者: '山田 太郎' }, ['○林 健', '山田 太郎'], 'speaker_not_author'],
  [{ 筆頭演者: '山田 太郎', 共同演者: '○佐藤 花子' }, ['山田 太郎', '○佐藤 花子'], 'speaker_doubtful'],
  [{ '筆頭著者（姓）': '山田', '筆頭著者（名）': '太郎', '共著者1（姓）': '佐藤', '共著者1（名）': '花子' }, PAIR],
  [{ '演者（日本語）': '山田 太郎', 演者所属機関名: 'A大', 共同演者2: '佐藤 花子', 共同演者2所属: 'B大' }, APART],
])('the columns %j', async (cells, expected, ...codes) => {
  const result = await importTalks([cells]);
  expect(authorsIn(result)).toEqual([expected]);
  expect(codesOf(result)).toEqual(codes);
});

test("a speaker's reading and English name may have columns of their own", async () => {
  const cells = {
    発表者: '林 健',
    発表者ふりがな: 'はやし けん',
    '発表者（英語）': 'Ken Hayashi',
    共同演者: '森 恵（モリ メグミ）',
  };
  expect(contentOf(await importTalks([cells])).people).toMatchObject([
    { nameKana: 'はやし けん', nameEn: 'Ken Hayashi' },
    { nameKana: 'モリ メグミ', nameEn: '' },
  ]);
});

const CHAIRS = ['山田 太郎|A大', '佐藤 花子|B大'];

test.each([
  [{ chairs: 'コメンテーター：山田 太郎（A大）、佐藤 花子（B大）' }, CHAIRS.map((chair) => `コメンテーター:${chair}`)],
  [{ chairs: 'Commentators: Mary Holt; John Smith' }, ['Commentators:Mary Holt', 'Commentators:John Smith']],
  [
    { chairs: '座長：山田 太郎 (A大学: 内科)\n症例提示: 佐藤 花子\n林 健' },
    ['山田 太郎|A大学: 内科', '症例提示:佐藤 花子', '症例提示:林 健'],
  ],
  [{ chairs: '【座長】山田 太郎（A大）【司会】佐藤 花子（B大）' }, [CHAIRS[0], `司会:${CHAIRS[1]}`]],
  [{ chairs: '山田 太郎（A大）、佐藤 花子（B大）（司会）' }, [CHAIRS[0], `司会:${CHAIRS[1]}`]],
  [{ chairs: '座長 山田 太郎 A大\n司会 佐藤 花子 B大' }, [CHAIRS[0], `司会:${CHAIRS[1]}`]],
  [{ chairs: 'Mary Holt: University of Northfield' }, ['Mary Holt|University of Northfield']],
  [{ chairs: '座長：未定' }, []],
  ...[
    '山田 太郎（A大）（前半）、佐藤 花子（B大）（後半）',
    '山田 太郎（A大・午前の部）、佐藤 花子（B大、第２部）',
    '山田 太郎（A大）（演題1〜3）、佐藤 花子（B大）（10:00-10:30）',
    '山田 太郎（A大）(first half)、佐藤 花子（B大）(O1-4〜O1-6)',
    '山田 太郎 A大（前半）\n佐藤 花子 B大（後半）',
  ].map((chairs) => [{ chairs }, CHAIRS, 'bracket_left_out']),
  [{ chairs: '山田 太郎（前半）、佐藤 花子（後半）' }, ['山田 太郎', '佐藤 花子'], 'bracket_left_out'],
  [{ chairs: '山田 太郎（途中まで）' }, ['山田 太郎|途中まで'], 'bracket_as_affiliation'],
  [{ chairs: 'Mary Holt (on leave)' }, ['Mary Holt|on leave'], 'bracket_as_affiliation'],
  [{ chairs: '山田 太郎 ({花王})、林 健 (NTT)' }, ['山田 太郎|花王', '林 健|NTT']],
  [{ chairs: '前半: 山田 太郎（A大）、後半: 佐藤 花子（B大）' }, [`前半:${CHAIRS[0]}`, `後半:${CHAIRS[1]}`]],
  [{ chairs: '座長1：林 健、座長・司会：森 恵' }, ['林 健', '座長・司会:森 恵']],
  [{ chairs: '症例提示/Case Presenter：林健' }, ['症例提示/Case Presenter:林健']],
  [{ chairs: '山田太郎：日本光電' }, ['山田太郎:日本光電'], 'role_doubtful'],
  [{ 座長1: '山田 太郎', 座長1所属: 'A大', 座長２: '佐藤 花子（B大）' }, CHAIRS],
  [{ 座長: '山田 太郎、佐藤 花子', 座長所属: 'A大\nB大' }, CHAIRS],
  [{ chairs: 'コメンテーター: 山田 太郎; 佐藤 花子' }, ['コメンテーター:山田 太郎', '佐藤 花子'], 'role_doubtful'],
  [{ chairs: '山田 太郎（講評）、林 健（タイムキーパー）' }, ['講評:山田 太郎', 'タイムキーパー:林 健']],
])('the chairs %j', async (cells, expected, ...codes) => {
  const result = await importSessions([cells]);
  expect(chairsIn(result)).toEqual([expected]);
  expect(codesOf(result)).toEqual(codes);
});
