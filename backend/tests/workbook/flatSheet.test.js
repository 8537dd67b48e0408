import fc from 'fast-check';
import {
  contentOf,
  expectRefusal,
  FORMATS,
  importCsv,
  importXlsx,
  session,
  talk,
  workbook,
} from '../support/workbookImports.js';

const { congress } = workbook();
const MORNING = {
  セッションID: 'S1',
  セッション名: '心不全',
  セッション種別: '講演',
  会場: '第1会場',
  日付: '2027/7/17',
  開始: '9:00',
  終了: '10:30',
  座長: '林 健',
};
const NOON = { ...MORNING, セッションID: 'S2', セッション名: '休憩', 会場: '', 開始: '12:00', 終了: '13:00', 座長: '' };
const ROWS = [
  { 演題ID: 'T1', 演題名: '運動療法', 抄録: '本文', ...MORNING },
  NOON,
  { 演題ID: 'T2', 演題名: '栄養', ...MORNING, 日付: '2027-07-17', 開始: '09:00', 座長: '' },
];
const importFlat = (rows) => importCsv({ congress, 演題: rows });
const renamed = (names) =>
  ROWS.map((row) => Object.fromEntries(Object.entries(row).map(([key, cell]) => [names[key] ?? key, cell])));
const withSecond = (cells) => ROWS.with(2, { ...ROWS[2], ...cells });
const spans = (records) => records.map(({ start, end }) => start && `${start.slice(11, 16)}-${end.slice(11, 16)}`);

let expected;
beforeAll(async () => {
  const sessions = [
    session({ chairs: '林 健' }),
    session({ id: 'S2', titleJa: '休憩', room: '', start: '12:00', end: '13:00' }),
  ];
  const talks = [talk({ abstractJa: '本文' }), talk({ id: 'T2', titleJa: '栄養' })];
  expected = contentOf(await importCsv(workbook({ sessions, talks })));
});

describe.each(FORMATS)('one sheet in %s gives the program of two', (_format, importSheets) => {
  test.each([
    ['named for talks', '演題', {}],
    [
      'under any name, with submission numbers',
      'Sheet1',
      { 演題ID: '登録番号', 日付: '発表日', 開始: 'セッション開始時刻' },
    ],
    [
      'in English',
      'export',
      {
        演題ID: 'Talk ID',
        演題名: 'Title',
        セッションID: 'Session ID',
        セッション名: 'Session title',
        セッション種別: 'Session type',
        会場: 'Room',
        日付: 'Date',
        開始: 'Session start',
        終了: 'Session end',
        座長: 'Chairs',
      },
    ],
  ])('%s', async (_form, name, headings) => {
    expect(contentOf(await importSheets({ congress, [name]: renamed(headings) }))).toEqual(expected);
  });
});

test('ids hold through sorting, and through a new title, time, room and number', async () => {
  const links = ({ sessions, talks }) => [
    sessions.map(({ id }) => id).sort(),
    talks.map(({ id, sessionId }) => id + sessionId).sort(),
  ];
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(ROWS, { minLength: ROWS.length }), fc.nat(8), async (rows, n) => {
      const changed = rows.map((row) => ({
        ...row,
        セッション名: `題${n}`,
        会場: `室${n}`,
        開始: `${n}:00`,
        演題番号: row.演題ID && `O-${n}`,
      }));
      expect(links(contentOf(await importFlat(changed)))).toEqual(links(expected));
    }),
    { numRuns: 10 },
  );
});

test("times that take turns are the talks', and their session spans them", async () => {
  const content = contentOf(await importFlat(withSecond({ 開始: '8:45', 終了: '9:00' })));
  expect(spans(content.sessions)).toEqual(['08:45-10:30', '12:00-13:00']);
  expect(spans(content.talks)).toEqual(['09:00-10:30', '08:45-09:00']);
});

test("a talk's own times stand beside its session's", async () => {
  const content = contentOf(await importFlat(withSecond({ 発表開始: '9:15', 発表終了: '9:30' })));
  expect([spans(content.sessions)[0], ...spans(content.talks)]).toEqual(['09:00-10:30', null, '09:15-09:30']);
});

test.each([{ 会場: '第2会場' }, { 開始: '9:30' }, { 日付: '2027/7/18' }])(
  'rows of one session that differ in %j are refused',
  async (cells) => {
    expectRefusal(
      await importFlat(withSecond(cells)),
      { row: 4, column: Object.keys(cells)[0] },
      'Row 2 has something else',
    );
  },
);

test('without a lasting id, the column to add is named', async () => {
  expectRefusal(await importFlat(renamed({ セッションID: 'セッション番号' })), { row: 1 }, 'Add a column セッションID');
  expectRefusal(await importFlat(renamed({ 演題ID: '演題番号' })), { row: 1 }, 'Add a column 演題ID');
});

describe('a date without a year', () => {
  const importDates = (dates, nameJa = '学術集会', above = []) => {
    const rows = dates.map((date, index) => Object.values(session({ id: `S${index}`, date })));
    return importXlsx({ congress: [{ id: 'jacr', nameJa }], sessions: [...above, Object.keys(session()), ...rows] });
  };

  test.each([
    ['another date', ['7月17日（土）', '2027/7/17']],
    ["the congress's name", ['7/17(土)'], '令和9年 学術集会'],
    ['a title above the header, by its weekday', ['7月17日（土）'], undefined, [['2027年大会（2026/12/1 更新）']]],
  ])('takes it from %s', async (_source, ...args) => {
    expect(contentOf(await importDates(...args)).days).toEqual(['2027-07-17']);
  });

  test('says so where no weekday confirms it', async () => {
    const result = await importDates(['7月17日', 'July 18'], 'JACR2027');
    expect(contentOf(result).days).toEqual(['2027-07-17', '2027-07-18']);
    expect(result.warnings).toMatchObject([{ code: 'year_assumed', params: { year: 2027 } }]);
  });

  test.each([
    ['date_without_year', ['7月17日（土）']],
    ['date_without_year', ['1月17日'], '2026年度 学術集会'],
    ['date_without_year', ['7月17日'], undefined, [['2026/12/1 更新']]],
    ['date_wrong_weekday', ['7月17日（土）'], 'JACR2026'],
    ['hidden_year_differs', [{ value: new Date('2026-07-17'), numFmt: 'm"月"d"日"' }], 'JACR2027'],
  ])('is refused as %s for %j', async (code, ...args) => {
    expect((await importDates(...args)).errors).toMatchObject([{ code, column: 'date' }]);
  });
});

test('a heading may name its language in English', async () => {
  const sessions = [
    { ...session(), titleJa: '心不全', 'Session title (English)': 'Heart failure', 'Note (Japanese)': '共催' },
  ];
  expect(contentOf(await importCsv(workbook({ sessions }))).sessions[0]).toMatchObject({
    titleEn: 'Heart failure',
    noteJa: '共催',
  });
});
