import { execFileSync } from 'node:child_process';
import { readWorkbook } from '../../app/services/workbook/readWorkbook.js';
import {
  contentOf,
  expectRefusal,
  FORMATS,
  importCsv,
  importXlsx,
  scratch,
  session,
  talk,
  workbook,
} from '../support/workbookImports.js';
import { writeXlsxWorkbook } from '../support/workbooks.js';

const withSessions = (rows) =>
  workbook({ sessions: rows.map((cells, index) => session({ id: `S${index + 1}`, ...cells })) });
const inBerlin = (cells) => ({
  ...withSessions([cells]),
  congress: [{ id: 'c', nameJa: 'c', timeZone: 'Europe/Berlin' }],
});
const starts = (result) => contentOf(result).sessions.map(({ start }) => start);

const DATES = [
  '2027/7/17',
  '2027/07/17',
  '2027.7.17',
  '2027年7月17日',
  '2027年7月17日(土)',
  '２０２７年７月１７日（土）',
  '2027年 7月17日 土曜日',
  '２０２７／７／１７',
  '2027−07−17',
  '令和9年7月17日',
  'R9.7.17',
  '20270717',
  '2027/7/17 0:00',
  '2027-07-17T00:00:00',
  '17/7/2027',
  '7/17/2027',
  '17 July 2027',
  'Sat, Jul 17, 2027',
  '2027/7/17 (Sat)',
  '1日目 7月17日（土）',
  '2027年7月17日（土）【第1日】',
  'Day 1: July 17th (Sat)',
  '2027（令和9）年7月17日',
];
const TIMES = {
  '9:00': '09:00',
  '９：００': '09:00',
  '9時00分': '09:00',
  '９時': '09:00',
  '9：00～': '09:00',
  '9時5分': '09:05',
  '9時半': '09:30',
  '09:00:00': '09:00',
  '9:00 AM': '09:00',
  '12:15 a.m.': '00:15',
  '1:30:00 PM': '13:30',
  午後1時30分: '13:30',
  '午後0:30': '12:30',
  '2027/7/17 9:10': '09:10',
  '2027-07-17T09:10:00+09:00': '09:10',
};

describe.each(FORMATS)('in %s', (_format, importSheets) => {
  test('every way of writing a date gives that date', async () => {
    const result = await importSheets(withSessions(DATES.map((date) => ({ date }))));
    expect(starts(result)).toEqual(DATES.map(() => '2027-07-17T09:00:00+09:00'));
  });

  test('every way of writing a time gives that time', async () => {
    const result = await importSheets(withSessions(Object.keys(TIMES).map((start) => ({ start, end: '23:00' }))));
    expect(starts(result)).toEqual(Object.values(TIMES).map((clock) => `2027-07-17T${clock}:00+09:00`));
  });

  test.each([
    ['date', '7/8/27', 'ambiguous'],
    ['date', '7/8/2027', 'ambiguous'],
    ['date', '7/8', 'month could come first'],
    ['date', '2027/2/30', 'not in the calendar'],
    ['date', '2027年7月17日(日)', 'is a Saturday'],
    ['date', 46585, 'plain number'],
    ['date', '1日目', 'not a date'],
    ['date', '', 'empty'],
    ['start', 9.3, 'plain number'],
    ['start', '9:75', 'not a time'],
    ['start', '午前12時', 'not a time'],
    ['start', '9:00-10:00', 'not a single time'],
    ['start', '9:00:30', 'seconds'],
    ['start', '2027/7/10 9:00', "not the session's"],
    ['start', '2027-07-17T09:00:00Z', 'not at UTC+00:00'],
    ['end', '90:00', 'between 0:00 and 48:00'],
    ['end', '1:30', 'write 25:30'],
  ])('%s %j is refused', async (column, value, cause) => {
    expectRefusal(await importSheets(withSessions([{ [column]: value }])), { row: 2, column }, cause);
  });
});

test('a session belongs to the day it starts on, and may have no length', async () => {
  const ends = ['25:30', '翌1:30', '1900/1/1 1:30:00', '2027/7/18 1:30'];
  const late = contentOf(await importCsv(withSessions(ends.map((end) => ({ start: '23:30', end })))));
  expect(late.days).toEqual(['2027-07-17']);
  expect(late.sessions.map(({ end }) => end)).toEqual(ends.map(() => '2027-07-18T01:30:00+09:00'));
  const next = contentOf(await importCsv(withSessions([{ start: '24:30', end: '24:30' }, { date: '2027/7/16' }])));
  expect(next.days).toEqual(['2027-07-16', '2027-07-18']);
  expect(next.sessions[0].end).toBe(next.sessions[0].start);
});

test('talks take their date from the session, also over midnight', async () => {
  const times = [
    ['23:30', '23:50'],
    ['23:50', '0:10'],
    ['24:10', '24:30'],
    ['0:30', ''],
    ['', ''],
  ];
  const talks = times.map(([start, end], index) => talk({ id: `T${index}`, start, end }));
  const result = await importCsv({ ...withSessions([{ start: '23:30', end: '25:00' }]), talks });
  expect(
    contentOf(result).talks.map(({ start, end }) => [start, end].map((time) => time && time.slice(8, 16))),
  ).toEqual([
    ['17T23:30', '17T23:50'],
    ['17T23:50', '18T00:10'],
    ['18T00:10', '18T00:30'],
    ['18T00:30', null],
    [null, null],
  ]);
  expect(result.warnings).toEqual([]);
});

test('a talk outside its session and a stray year are pointed out', async () => {
  const { warnings } = await importCsv({
    ...withSessions([{}, { date: '2026/7/17' }]),
    talks: [talk({ start: '11:00' })],
  });
  expect(warnings.map(({ message }) => message)).toEqual([
    expect.stringContaining('outside its session'),
    expect.stringContaining('365 days'),
  ]);
});

test('daylight saving is followed, and its missing and repeated hours are not guessed', async () => {
  const { sessions } = contentOf(await importCsv(inBerlin({ date: '2027-03-28', start: '1:00', end: '4:00' })));
  expect(sessions[0]).toMatchObject({ start: '2027-03-28T01:00:00+01:00', end: '2027-03-28T04:00:00+02:00' });
  expectRefusal(await importCsv(inBerlin({ date: '2027-03-28', start: '2:30' })), { column: 'start' }, 'skip 2:30');
  expectRefusal(
    await importCsv(inBerlin({ date: '2027-10-31', start: '2:30' })),
    { column: 'start' },
    '2:30 UTC+02:00 or 2:30 UTC+01:00',
  );
  expect(starts(await importCsv(inBerlin({ date: '2027-10-31', start: '2:30 UTC+01:00' })))).toEqual([
    '2027-10-31T02:30:00+01:00',
  ]);
  expectRefusal(
    await importCsv(workbook({ congress: [{ id: 'c', nameJa: 'c', timeZone: '東京' }] })),
    { column: 'timeZone' },
    'not a time zone',
  );
});

describe("Excel's own cells", () => {
  const time = (minutes, numFmt = 'h:mm') => ({ value: minutes / 1440, numFmt });
  // 14 March 2027, when clocks in Los Angeles skip 2:30.
  const SERIAL = 46460;
  const excelSessions = (serial) =>
    withSessions([
      { date: { value: serial, numFmt: 'yyyy/m/d' }, start: time(150), end: time(1530, '[h]:mm') },
      { date: { value: serial, numFmt: 'm"月"d"日"\\(aaa\\)' }, start: time(150, 'h"時"mm"分"'), end: time(1530) },
      {
        date: { value: serial, numFmt: '[$-411]ggge"年"m"月"d"日";@' },
        start: time(serial * 1440 + 150),
        end: time(serial * 1440 + 1530),
      },
    ]);
  const EXPECTED = Array(3).fill(['2027-03-14T02:30:00+09:00', '2027-03-15T01:30:00+09:00']);
  const spans = ({ sessions }) => sessions.map(({ start, end }) => [start, end]);

  test.each(['UTC', 'Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
    'read the same under TZ=%s',
    async (TZ) => {
      const path = await writeXlsxWorkbook(scratch('.xlsx'), excelSessions(SERIAL));
      const reader = new URL('../../app/services/workbook/readWorkbook.js', import.meta.url).href;
      const script =
        'import(process.argv[1]).then((m) => m.readWorkbook(process.argv[2])).then((r) => console.log(JSON.stringify(r)))';
      const output = execFileSync(process.execPath, ['-e', script, reader, path], { env: { ...process.env, TZ } });
      expect(spans(contentOf(JSON.parse(output)))).toEqual(EXPECTED);
    },
  );

  test('read the same in the 1904 date system', async () => {
    const path = await writeXlsxWorkbook(
      scratch('.xlsx'),
      excelSessions(SERIAL - 1462),
      (book) => (book.properties.date1904 = true),
    );
    expect(spans(contentOf(await readWorkbook(path)))).toEqual(EXPECTED);
  });

  test('give every minute of the day exactly', async () => {
    const minutes = Array.from({ length: 1440 }, (_, minute) => minute);
    const result = await importXlsx(
      withSessions(minutes.map((minute) => ({ start: time(minute), end: '24:00', room: '' }))),
    );
    expect(
      starts(result).map((start) => (Date.parse(start) - Date.parse('2027-07-17T00:00:00+09:00')) / 60_000),
    ).toEqual(minutes);
  });

  test('are refused in the wrong column', async () => {
    expectRefusal(await importXlsx(withSessions([{ date: time(540) }])), { column: 'date' }, 'a time alone');
    expectRefusal(
      await importXlsx(withSessions([{ start: new Date('2027-07-17') }])),
      { column: 'start' },
      'a date but no time',
    );
  });
});

describe('a time zone', () => {
  const importZone = (timeZone) => importCsv(workbook({ congress: [{ id: 'c', nameJa: 'c', timeZone }] }));

  test.each([
    ['JST', 'Asia/Tokyo'],
    ['ｊｓｔ', 'Asia/Tokyo'],
    ['CET', 'CET'],
    ['UTC', 'UTC'],
  ])('written %s is %s', async (written, zone) => {
    expect(contentOf(await importZone(written)).eventTimeZone).toBe(zone);
  });

  test.each(['BST', 'CST', 'IST'])('written %s is refused', async (written) => {
    expectRefusal(await importZone(written), { column: 'timeZone' }, 'abbreviation');
  });
});
