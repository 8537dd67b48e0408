import ExcelJS from 'exceljs';
import { createNote, createTag, deleteRecord, saveFavorite } from '../folder/edits.js';
import { openProgram } from '../program/lookups.js';
import { at, buildPerson, buildSession, buildSnapshot, buildTalk, DAY_2 } from '../testing/snapshots.js';
import { reportHtml, reportText } from './formats.js';
import { buildReport, FIELDS } from './report.js';
import { reportWorkbook } from './workbook.js';

const program = openProgram(
  buildSnapshot({
    labels: [{ id: 'credit', nameJa: '単位', nameEn: '', color: '#215878', descriptionJa: '', descriptionEn: '' }],
    people: [buildPerson('p', { nameJa: '髙橋 花子', affiliation: '普段の病院' })],
    sessions: [
      buildSession('s1', { titleJa: '運動療法', code: '口述1', labelIds: ['credit'] }),
      buildSession('s2', { start: at('09:00', DAY_2), end: at('10:00', DAY_2), cancelled: true }),
    ],
    talks: [
      buildTalk('1-1', 's1'),
      buildTalk('1-2', 's1', {
        titleJa: 'VO<sub>2</sub>の変化',
        authorIds: ['p'],
        affiliations: ['青葉大学'],
        authorAffiliations: [[0]],
      }),
    ],
  }),
);
const words = {
  title: '出張報告',
  other: 'その他',
  fields: Object.fromEntries(['day', ...FIELDS].map((field) => [field, field])),
  status: { cancelled: '中止' },
};
const TRICKY = '=1+1\n<b>太字</b> & "x"\t=2+2\n-3 _x000A_ 𠮷';
const tag = createTag({ name: '必見', color: '#215878' });
const star = (targetType, targetId, tagIds) => saveFavorite(undefined, { targetType, targetId, tagIds });
const reportOf = (notes) =>
  buildReport(
    program,
    {
      tags: { [tag.id]: tag },
      favorites: [star('session', 's2'), star('talk', '1-2', [tag.id]), deleteRecord(star('session', 's1'))],
      notes,
    },
    'ja',
    words,
  );
const noteOn = (targetId, text, now) => createNote({ targetType: 'talk', targetId, text }, now);
const report = reportOf([
  noteOn('1-2', '続き', 2),
  noteOn('1-2', TRICKY, 1),
  noteOn('1-1', '星なし'),
  createNote({ text: '=SUM(A1)' }),
]);

async function readCells(bytes) {
  const book = await new ExcelJS.Workbook().xlsx.load(Buffer.from(bytes));
  const [names, ...rows] = book.getWorksheet('出張報告').getSheetValues().filter(Boolean);
  // ExcelJS leaves the format's own escapes in an inline text.
  return rows.map((row) =>
    Object.fromEntries(row.flatMap((value, column) => [[names[column], value.replaceAll('_x005F_', '_')]])),
  );
}

test('has favorites and notes by day, and what has no day last', () => {
  expect(
    report.sections.map(({ heading, entries }) => [heading, entries.map(({ title, status }) => title + status)]),
  ).toEqual([
    ['2027年7月17日(土)', ['1-1', 'VO2の変化']],
    ['2027年7月18日(日)', ['s2中止']],
    ['その他', ['']],
  ]);
});

test('in Excel every cell is the text that it was', async () => {
  const rows = await readCells(reportWorkbook(report));
  expect(rows[1]).toEqual({
    day: '2027年7月17日(土)',
    time: '09:30頃',
    number: '1-2',
    title: 'VO2の変化',
    speaker: '髙橋 花子',
    affiliation: '青葉大学',
    session: '口述1 運動療法',
    room: 'hall',
    labels: '単位',
    tags: '必見',
    notes: `${TRICKY}\n\n続き`,
  });
  expect(rows[3]).toEqual({ day: 'その他', notes: '=SUM(A1)' });
});

test('notes too long for a cell go on in the next row, and a control character breaks no file', async () => {
  const rows = await readCells(reportWorkbook(reportOf([noteOn('1-1', `\u0000a${'𠮷'.repeat(20_000)}`)])));
  expect(rows.slice(0, 2).map(({ notes }) => notes.length <= 32_767)).toEqual([true, true]);
  expect(rows[0].notes + rows[1].notes).toBe(`a${'𠮷'.repeat(20_000)}`);
});

test('as text, nothing that a spreadsheet would make a cell of begins like a formula', () => {
  const text = reportText(report);
  expect(text).toContain('● 09:30頃 | 1-2 | VO2の変化\nspeaker: 髙橋 花子\naffiliation: 青葉大学\n');
  expect(text).toContain('> =1+1\n> <b>太字</b> & "x" =2+2\n> -3');
  expect(text.split(/[\t\r\n]/).filter((cell) => /^[=+\-@"]/.test(cell))).toEqual([]);
});

test('on paper, markup in a note is printed and not applied', () => {
  expect(reportHtml(report)).toContain('<blockquote>=1+1\n&lt;b&gt;太字&lt;/b&gt; &amp; &quot;x&quot;');
  expect(reportHtml(report)).not.toContain('<b>');
});
