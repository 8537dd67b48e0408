import { contentOf, expectRefusal, importCsv, session, talk, workbook } from '../support/workbookImports.js';

const LIST = '1) A大学 2) B病院 3) C医院';
const importTalks = (rows, sheets) =>
  importCsv(workbook({ talks: rows.map((cells, index) => talk({ id: `T${index}`, ...cells })), ...sheets }));

/** Each author as 'name|affiliation|...', with ○ before a speaker. */
async function authorsOf(cells) {
  const {
    talks: [first],
    people,
  } = contentOf(await importTalks([cells]));
  return first.authorIds.map((id, index) => {
    const name = (first.speakerIds.includes(id) ? '○' : '') + people.find((person) => person.id === id).nameJa;
    return [name, ...first.authorAffiliations[index].map((position) => first.affiliations[position])].join('|');
  });
}

test.each([
  ['山田 太郎; 佐藤 花子、林 健\n森 恵；原 実<BR>', ['○山田 太郎', '佐藤 花子', '林 健', '森 恵', '原 実']],
  [
    '山田 太郎 (A大学、内科; 第2)、佐藤 花子（B病院（東京））',
    ['○山田 太郎|A大学、内科; 第2', '佐藤 花子|B病院（東京）'],
  ],
  ['山田(佐藤) 花子; 林（森）恵 ((株)C)', ['○山田(佐藤) 花子', '林（森）恵|(株)C']],
  [
    'ジョン・スミス; Smith, John; マリア・山田; John Smith, Jr.',
    ['○ジョン・スミス', 'Smith, John', 'マリア・山田', 'John Smith, Jr.'],
  ],
  ['林 健、○山田 太郎、〇森 恵、◎ 原 実、★岡 学', ['林 健', '○山田 太郎', '○森 恵', '○原 実', '○岡 学']],
  ['&#39641;橋 一郎; O&#39;Neil', ['○髙橋 一郎', "O'Neil"]],
  ['演者1; 演者2', ['○演者1', '演者2']],
  ['山田\u00a0太郎', ['○山田 太郎']],
  ['―', []],
])('authors %j', async (authors, expected) => {
  expect(await authorsOf({ authors })).toEqual(expected);
});

test.each([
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
  '山田 太郎¹,², 佐藤 花子³',
  '山田 太郎#21,2)、佐藤 花子#2 3)',
  '山田 太郎1) (B病院)、佐藤 花子3)',
])('%s points into the numbered affiliations', async (authors) => {
  expect(await authorsOf({ authors, affiliations: LIST })).toEqual(['○山田 太郎|A大学|B病院', '佐藤 花子|C医院']);
});

test.each([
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
])('affiliations %j', async (affiliations) => {
  expect(await authorsOf({ authors: '林 健2)、森 恵1)', affiliations })).toEqual([
    '○林 健|B病院(東京)',
    '森 恵|A大学 第2内科',
  ]);
});

test('one affiliation is shared by all, and several are not dealt out by guesswork', async () => {
  expect(await authorsOf({ authors: '林 健、森 恵', affiliations: 'A大学、内科' })).toEqual([
    '○林 健|A大学、内科',
    '森 恵|A大学、内科',
  ]);
  const result = await importTalks([{ authors: '林 健、森 恵', affiliations: LIST }]);
  expect(contentOf(result).talks[0]).toMatchObject({
    affiliations: ['A大学', 'B病院', 'C医院'],
    authorAffiliations: [[], []],
  });
  expect(result.warnings).toHaveLength(1);
});

test.each([
  ['authors', '山田 太郎1) 佐藤 花子2)', 'number in the name'],
  ['authors', '山田 太郎1,2', 'number in the name'],
  ['authors', '山田 太郎1', 'ends in a number'],
  ['authors', '<u>山田 太郎</u>1)', 'tag in the name'],
  ['authors', '山田 太郎<sup>1', 'tag in the name'],
  ['authors', '山田 太郎 (A大学、佐藤 花子', 'bracket without its partner'],
  ['authors', '山田 太郎 A大学)', 'bracket without its partner'],
  ['authors', '山田 太郎, 佐藤 花子', 'more than one person'],
  ['authors', '山田 太郎1), 森 恵, 林 健2)', 'more than one person'],
  ['authors', '山田太郎・佐藤花子', 'more than one person'],
  ['authors', 'Taro Yamada, Hanako Sato', 'more than one person'],
  ['authors', '林 (A大学), 森 (B病院)', 'more than one person'],
  ['authors', '山田 太郎\n(A大学)', 'has no name'],
  ['authors', '山田 太郎4)', 'points to affiliation 4'],
  ['authors', '山田 太郎1)、山田太郎2)', 'twice'],
  ['affiliations', '1) A大学 1) B病院', 'Two affiliations have the number 1'],
  ['affiliations', 'A大学 2) B病院', 'one number to each'],
  ['authorsEn', 'Taro Yamada; Ken Hayashi', 'matched by position'],
  ['affiliationsEn', '1) A University', 'matched by position'],
])('%s %j is refused', async (column, value, cause) => {
  expectRefusal(
    await importTalks([{ authors: '山田 太郎1)', affiliations: LIST, [column]: value }]),
    { row: 2, column },
    cause,
  );
});

test.each([
  ['山田 太郎（A大学）　佐藤 花子（B病院）', '', 'read as one name'],
  ['山田太郎(A大学)佐藤花子(B病院)', '', 'read as one name'],
  ['Ann Smith (Univ. A) Jan Roe (Univ. B)', '', 'read as one name'],
  ['山田 太郎　佐藤 さくら', '', 'read as one name'],
  ['山田太郎 佐藤花子', '', 'read as one name'],
  ['Taro Yamada and Hanako Sato', '', 'read as one name'],
  ['Taro Yamada1), and Hanako Sato2)', LIST, '"and Hanako Sato" was read as one name'],
  ['Yamada T, Sato H', '', 'read as one name'],
  ['山田 太郎2', '1A大学、2B病院', 'ends in a number'],
  ['山田 太郎＊２', 'A大学*1、B病院*2', 'ends in a number'],
])('authors %j with affiliations %j get a warning', async (authors, affiliations, cause) => {
  const { errors, warnings } = await importTalks([{ authors, affiliations }]);
  expect(errors).toEqual([]);
  expect(warnings).toMatchObject([{ row: 2, column: 'authors', message: expect.stringContaining(cause) }]);
});

test('long and unusual names get no warning', async () => {
  const authors = '山田 (佐藤) 花子; 勅使河原 健太郎; Smith, John A.; Ana de la Cruz Andrade; John Roe III, Jr.; 演者1';
  expect(await importTalks([{ authors, affiliations: 'A大学 第2内科' }])).toMatchObject({ errors: [], warnings: [] });
});

test("a chair's affiliation takes the English name that a talk gives it", async () => {
  const talks = [{ authors: '原 実 (C医院)', authorsEn: 'Minoru Hara (C Clinic)' }];
  const { people } = contentOf(
    await importTalks(talks, { sessions: [session({ chairs: '林 健 (C医院); 森 恵 (A大学)' })] }),
  );
  expect(Object.fromEntries(people.map((person) => [person.nameJa, person.affiliationEn]))).toEqual({
    '原 実': 'C Clinic',
    '林 健': 'C Clinic',
    '森 恵': '',
  });
});

test('English names and affiliations are matched by position', async () => {
  const { talks, people } = contentOf(
    await importTalks([
      {
        authors: '林 健2)、森 恵1)',
        affiliations: '1) A大学 2) B病院',
        authorsEn: 'Ken Hayashi2), Megumi Mori1)',
        affiliationsEn: 'A Univ.; B Hosp.',
      },
      { authors: '原 実 (C医院)', authorsEn: 'Minoru Hara (C Clinic)' },
      { authorsEn: 'Ann Lee', affiliationsEn: 'Mayo Clinic' },
    ]),
  );
  expect(talks.map(({ affiliationsEn }) => affiliationsEn)).toEqual([
    ['A Univ.', 'B Hosp.'],
    ['C Clinic'],
    ['Mayo Clinic'],
  ]);
  expect(
    people.map(({ nameJa, nameEn, affiliation, affiliationEn }) => [nameJa, nameEn, affiliation, affiliationEn]),
  ).toEqual([
    ['林 健', 'Ken Hayashi', 'B病院', 'B Hosp.'],
    ['森 恵', 'Megumi Mori', 'A大学', 'A Univ.'],
    ['原 実', 'Minoru Hara', 'C医院', 'C Clinic'],
    ['Ann Lee', 'Ann Lee', 'Mayo Clinic', 'Mayo Clinic'],
  ]);
});

test('a chair may carry a role and an affiliation', async () => {
  const chairs = '座長：山田 太郎 (A大学: 内科)\nコメンテーター: 佐藤 花子、林 健';
  expect(contentOf(await importCsv(workbook({ sessions: [session({ chairs })] }))).sessions[0].chairDetails).toEqual([
    { role: '', affiliation: 'A大学: 内科' },
    { role: 'コメンテーター', affiliation: '' },
    { role: '', affiliation: '' },
  ]);
  expectRefusal(
    await importCsv(workbook({ sessions: [session({ chairs: '山田 太郎1)' })] })),
    { column: 'chairs' },
    'no list to point into',
  );
});

test('one name is one person, who keeps each affiliation and is listed under the most frequent', async () => {
  const result = await importTalks([
    { authors: '山田 太郎 (A大)' },
    { authors: '山田太郎 (A大学)' },
    { authors: '山田　太郎 (Ａ大学)' },
  ]);
  const { people, talks } = contentOf(result);
  expect(people).toEqual([expect.objectContaining({ nameJa: '山田 太郎', affiliation: 'A大学' })]);
  expect(talks.map(({ affiliations }) => affiliations)).toEqual([['A大'], ['A大学'], ['Ａ大学']]);
  expect(result.warnings).toEqual([
    expect.objectContaining({ row: 3, message: expect.stringContaining('several affiliations: "A大", "A大学"') }),
  ]);
});

test('a hidden suffix tells namesakes apart, also in the people sheet', async () => {
  const people = [
    { nameJa: '東 健', nameKana: 'あずま けん' },
    { nameJa: '東健＃２', nameKana: 'ひがし たけし', nameEn: 'Takeshi Higashi' },
    { nameJa: '欠席 者' },
  ];
  const result = await importTalks([{ authors: '東健 (A大学)、東 健#2 (B病院)' }], { people });
  expect(contentOf(result).people.map(({ nameJa, nameKana, nameEn }) => [nameJa, nameKana, nameEn])).toEqual([
    ['東 健', 'あずま けん', ''],
    ['東健', 'ひがし たけし', 'Takeshi Higashi'],
  ]);
  expect(result.warnings.map(({ message }) => message)).toEqual([expect.stringContaining('"欠席 者" (row 4)')]);
  expectRefusal(
    await importTalks([], { people: [people[0], { nameJa: '東健', nameKana: 'ひがし' }] }),
    { row: 3, column: 'nameKana' },
    'Row 2',
  );
});

test('a room or a speaker booked twice is a warning', async () => {
  const sessions = [
    session({ chairs: '林 健' }),
    session({ id: 'S2', start: '10:00', end: '11:00' }),
    session({ id: 'S3', start: '11:00', end: '12:00', chairs: '林 健' }),
  ];
  const result = await importTalks(
    [
      { authors: '林 健' },
      { sessionId: 'S2', authors: '林 健', start: '10:15', end: '10:25' },
      { sessionId: 'S2', authors: '林 健', start: '10:30', end: '10:40' },
      { sessionId: 'S2', authors: '森 恵、林 健' },
      { sessionId: 'S2', authors: '林 健', withdrawn: 'yes' },
    ],
    { sessions },
  );
  expect(contentOf(result).sessions).toHaveLength(3);
  expect(result.warnings).toMatchObject([
    { sheet: 'sessions.csv', row: 3, message: expect.stringMatching(/"第1会場" is booked twice.*row 2/) },
    { sheet: 'talks.csv', row: 3, message: expect.stringMatching(/"林 健" is booked twice.*10:15–10:25/) },
  ]);
});

test('poster sessions share a hall without a warning, but not with a lecture, and not a chair', async () => {
  const sessions = [
    session({ category: 'ポスター', chairs: '林 健' }),
    session({ id: 'S2', category: '一般演題', titleJa: 'ﾎﾟｽﾀｰ2' }),
    session({ id: 'S3', category: 'Poster', chairs: '林 健' }),
    session({ id: 'S4', titleJa: 'Posterior wall motion', start: '10:00' }),
  ];
  expect((await importTalks([], { sessions })).warnings.filter(({ row }) => row)).toMatchObject([
    { row: 5, message: expect.stringContaining('"第1会場" is booked twice') },
    { row: 4, message: expect.stringContaining('"林 健" is booked twice') },
  ]);
});
