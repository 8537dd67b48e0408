import { readdir, readFile } from 'node:fs/promises';
import { CATALOGS, MESSAGES } from '../../app/services/workbook/messages/index.js';
import { formatReport } from '../../app/services/workbook/reportText.js';
import { runCommand } from '../support/command.js';
import { createStorage } from '../support/databases.js';
import { importCsv, scratch, session, talk, workbook } from '../support/workbookImports.js';
import { writeXlsxWorkbook } from '../support/workbooks.js';

const IMPORTER = new URL('../../app/services/workbook/', import.meta.url);
const REPORTED_CODE = /(?:Refusal\(|\.(?:error|warn)\([^,;]+, )'([a-z]+(?:_[a-z]+)+)'/g;

test('every code is in one catalog, with an English and a Japanese text', () => {
  expect(CATALOGS.flatMap(Object.keys)).toEqual(Object.keys(MESSAGES));
  const lacking = Object.entries(MESSAGES).filter(
    ([, { en, ja }]) => !en || !ja || (typeof ja === 'string' && !/[ぁ-ん]/.test(ja)),
  );
  expect(lacking).toEqual([]);
});

test('every code that the importer reports has a message', async () => {
  const names = (await readdir(IMPORTER, { recursive: true })).filter((name) => name.endsWith('.js'));
  const sources = await Promise.all(names.map((name) => readFile(new URL(name, IMPORTER), 'utf8')));
  const codes = [...sources.join('\n').matchAll(REPORTED_CODE)].map(([, code]) => code);
  expect(codes.length).toBeGreaterThan(80);
  expect(codes.filter((code) => !MESSAGES[code])).toEqual([]);
});

test('warnings come by kind, the harmful first, and a frequent kind is cut short', async () => {
  const talks = Array.from({ length: 13 }, (_, index) => talk({ id: `T${index}`, start: '8:00', 備考: '' }));
  const result = await importCsv(workbook({ talks, rooms: [{ nameJa: '第1会場' }, { nameJa: '予備' }] }));
  expect([...new Set(result.warnings.map(({ code }) => code))]).toEqual([
    'talk_outside_session',
    'columns_unknown',
    'entry_unused',
  ]);
  const report = formatReport(result);
  expect(report.match(/lies outside/g)).toHaveLength(10);
  expect(report).toMatch(/^15 warnings[^]*3 more of this kind: talks.csv D12, talks.csv D13, talks.csv D14\n/);
});

test("the command speaks the system's language, and takes the choice about hidden rows", async () => {
  const storage = await createStorage();
  const sheets = workbook({ sessions: [session(), session({ id: 'S2', room: '' })] });
  const path = await writeXlsxWorkbook(
    scratch('.xlsx'),
    sheets,
    (book) => (book.getWorksheet('sessions').getRow(3).hidden = true),
  );
  const inJapanese = (...args) =>
    runCommand(['import', path, ...args], { env: { ...storage.env, LC_ALL: 'ja_JP.UTF-8' } });
  const [refused, mistyped, skipped] = await Promise.all([
    inJapanese(),
    inJapanese('--hidden', 'x'),
    inJapanese('--hidden', 'skip'),
  ]).finally(storage.remove);
  expect(refused).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^エラー 1件.*\n {2}sessions 3行目: 非表示の行/),
  });
  expect(mistyped).toMatchObject({ code: 1, stderr: expect.stringContaining('指定できる値: include, skip') });
  expect(skipped).toMatchObject({ code: 0, stdout: expect.stringContaining('の下書き: セッション 1件') });
});
