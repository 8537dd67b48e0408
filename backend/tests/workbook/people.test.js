import { authorsIn, codesOf, importTalks } from '../support/people.js';
import { contentOf, expectRefusal, session } from '../support/workbookImports.js';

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

test.each([
  ['authorsEn', 'Taro Yamada; Ken Hayashi'],
  ['affiliationsEn', '1) A University'],
])('%s that differs in number from the Japanese is refused', async (column, value) => {
  const cells = { authors: '山田 太郎1)', affiliations: '1) A大学 2) B病院', [column]: value };
  expectRefusal(await importTalks([cells]), { row: 2, column }, 'matched by position');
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
  expect(result.warnings).toEqual([]);
});

const importAuthors = (cells, sheets) =>
  importTalks(
    cells.map((authors) => ({ authors })),
    sheets,
  );

test('spellings that are certainly one person are merged, under the same id in any order of rows', async () => {
  const cells = [
    'Mary HOLT',
    'Holt, Mary',
    'HOLT Mary',
    'Dr. Mary Holt',
    'Lin An',
    'Li Nan',
    'Taro YAMADA',
    '山田 太郎 先生',
  ];
  const people = [{ nameJa: '山田 太郎', nameEn: 'Taro Yamada' }];
  const result = await importAuthors(cells, { people });
  expect(authorsIn(result).flat().join()).toBe(`${'○Mary Holt,'.repeat(4)}○Lin An,○Li Nan,○山田 太郎,○山田 太郎`);
  expect(result.warnings).toEqual([]);
  const reversed = await importAuthors(cells.toReversed(), { people });
  expect(contentOf(reversed).people).toEqual(contentOf(result).people.toReversed());
});

test('an English name alone joins its owner, unless two people have it', async () => {
  const ito = { authors: '伊藤 健', authorsEn: 'Ken Ito' };
  expect(authorsIn(await importTalks([{ authorsEn: 'Ken Ito' }, ito]))).toEqual([['○伊藤 健'], ['○伊藤 健']]);
  const result = await importTalks([{ authorsEn: 'Ken Ito' }, ito, { ...ito, authors: '伊東 健' }]);
  expect(contentOf(result).people).toHaveLength(3);
  expect(result.warnings).toMatchObject([
    { code: 'names_alike', params: { names: ['Ken Ito', '伊藤 健', '伊東 健'] } },
  ]);
});

test.each([
  ['山﨑 一郎', '山崎 一郎'],
  ['Ana Perković', 'Ana Perkovic'],
  ['Taro Yamada', 'Yamada Taro'],
])('%s and %s get one warning, which either advice settles', async (one, other) => {
  const doubtful = await importAuthors([one, other, one, other]);
  expect(contentOf(doubtful).people).toHaveLength(2);
  expect(doubtful.warnings).toMatchObject([{ code: 'names_alike', params: { names: [one, other] } }]);

  const same = await importAuthors([other, one], { people: [{ 氏名: one, 別表記: other }] });
  expect([authorsIn(same), same.warnings]).toEqual([[[`○${one}`], [`○${one}`]], []]);
  const apart = await importAuthors([one, `${other}#2`]);
  expect([authorsIn(apart), apart.warnings]).toEqual([[[`○${one}`], [`○${other}`]], []]);
});

test('names with unrelated affiliations are listed in one warning, until they are confirmed', async () => {
  const cells = [
    '原 実 (京大)',
    '原 実 (京都大学 医学部)',
    '林 健 (A大学)',
    '林 健 (B病院)',
    '森 恵 (東北大)',
    '森 恵 (花王)',
  ];
  const namesOf = ({ warnings }) =>
    warnings.map(({ code, params }) => [code, ...params.people.map(({ name }) => name)]);
  expect(namesOf(await importAuthors(cells))).toEqual([['possible_namesakes', '林 健', '森 恵']]);
  const people = [{ 氏名: '林 健', 同一人物: '○' }];
  expect(namesOf(await importAuthors(cells, { people }))).toEqual([['possible_namesakes', '森 恵']]);
});

test('one warning says that most people have no reading', async () => {
  const names = [...'一二三四五六七八九十'].map((number) => `山田 ${number}郎`);
  const withReadings = (count) => ({ people: names.slice(0, count).map((nameJa) => ({ nameJa, nameKana: 'やまだ' })) });
  expect(codesOf(await importAuthors(names, withReadings(4)))).toEqual(['readings_missing']);
  expect(codesOf(await importAuthors(names, withReadings(5)))).toEqual([]);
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
