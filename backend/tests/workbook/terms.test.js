import { readFileSync } from 'node:fs';
import { searchable } from '@congress/core/testing/searchable.js';
import { buildSnapshot, buildTalk } from '@congress/core/testing/snapshots.js';
import { loosen } from '@congress/core/text/loose.js';
import { STANDARD_TERMS } from '../../app/services/workbook/standardTerms.js';
import { contentOf, importCsv, workbook } from '../support/workbookImports.js';

const importTerms = (...cells) => importCsv(workbook({ terms: cells.map((words) => ({ words })) }));

test('a row is a set of spellings, however they are parted, and one alone is left out with a warning', async () => {
  const result = await importTerms('心リハ; 心臓リハ;', 'CPX；CPET、心肺運動負荷試験\nCPX', 'フレイル');
  expect(contentOf(result).terms).toEqual([
    ['心リハ', '心臓リハ'],
    ['CPX', 'CPET', '心肺運動負荷試験'],
  ]);
  expect(result.warnings).toMatchObject([{ code: 'term_alone', row: 4 }]);
});

test.each([
  ['term_too_long', [`CPX; ${'あ'.repeat(101)}`]],
  ['term_with_too_many_spellings', [Array.from({ length: 31 }, (_, n) => `語${n}`).join(';')]],
  ['too_many_terms', Array(5001).fill('a; b')],
])('refuses with %s', async (code, cells) => {
  expect((await importTerms(...cells)).errors).toMatchObject([{ code }]);
});

test.each([
  ['大動脈弁狭窄症', '重症AS患者', 1],
  ['冠動脈バイパス術', 'CABG後の離床', 1],
  ['タンパク質', '蛋白質の摂取', 1],
  ['心筋梗塞', '動機づけ面接（MI）', 0],
])('with the standard terms, %s finds %s %i times', (query, titleJa, count) => {
  const { find } = searchable(buildSnapshot({ talks: [buildTalk('t1', 's1', { titleJa })], terms: STANDARD_TERMS }));
  expect(find(query)).toHaveLength(count);
});

test('the sample brings the standard terms, in which no spelling stands twice', () => {
  const bundled = JSON.parse(readFileSync(new URL('../../../mobile/assets/program/snapshot.json', import.meta.url)));
  expect(bundled.terms).toEqual(STANDARD_TERMS);
  const spellings = STANDARD_TERMS.flat().map((spelling) => loosen(spelling).text);
  expect(spellings.filter((spelling, place) => spellings.indexOf(spelling) !== place)).toEqual([]);
});
