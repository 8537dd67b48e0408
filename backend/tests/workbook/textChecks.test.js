import Encoding from 'encoding-japanese';
import { isGarbled } from '../../app/services/workbook/cells/garbled.js';
import { isProse } from '../../app/services/workbook/cells/prose.js';
import {
  contentOf,
  expectRefusal,
  importCsv,
  importXlsx,
  session,
  withTalk,
  workbook,
} from '../support/workbookImports.js';

const ABSTRACTS = [
  '【目的】運動療法の効果を検討した。【方法】対象は120例である。【結論】有効である。',
  '心不全患者120例を無作為に2群に割り付け，6か月間の運動療法の効果を検討した．最高酸素摂取量は介入群で有意に改善し，再入院も少なかった．外来での運動療法は安全であり，高齢の患者にも広く勧められると考えられる．',
  'We studied the effect of exercise training in 120 patients with chronic heart failure, who were assigned at random to two groups. Peak oxygen uptake was higher after six months of training, and fewer patients were admitted again. Training is safe for older outpatients.',
];

test.each(['titleJa', 'authors', 'affiliations', 'affiliationsEn'])(
  'an abstract pasted into %s is refused',
  async (column) => {
    for (const abstract of ABSTRACTS) {
      expectRefusal(await importCsv(withTalk({ [column]: abstract })), { column }, 'reads like an abstract');
    }
  },
);

test('columns that are meant for prose take it', async () => {
  const sheets = { ...withTalk({ abstractJa: ABSTRACTS[0] }), sessions: [session({ noteJa: ABSTRACTS[1] })] };
  expect(contentOf(await importCsv(sheets)).sessions[0].noteJa).toBe(ABSTRACTS[1]);
});

test.each([
  ['心不全は治る。運動で変わる。', true],
  ['【症例】補助人工心臓の装着後に復職した一例', true],
  ['Is it safe? We asked 100 patients. Here is what they said.', true],
  [
    '1. Dept. of Cardiology, Univ. of Northfield, U.K. 2. St. Mary Hospital, Tokyo, Japan. 3. Inst. of Health Sciences.',
    false,
  ],
  ['1．つくば大学 医学医療系 循環器内科．2．医療法人あおい会 さくら病院 リハビリテーション部．', false],
])('%s is no abstract', (text, isTitle) => expect(isProse(text, { isTitle })).toBe(false));

describe('text pasted in the wrong encoding', () => {
  const asShiftJis = (bytes) => Encoding.convert(bytes, { from: 'SJIS', to: 'UNICODE', type: 'string' });

  test.each([
    ...['山田 太郎', '心臓リハビリテーション', '運動療法'].flatMap((text) => [
      asShiftJis(Buffer.from(text)),
      Buffer.from(text).toString('latin1'),
    ]),
    'JosÃ© GarcÃ\u00ada',
    'Parkinsonâ€™s disease',
    'P駻ez',
    'Parkinson痴 disease',
    'M?ller',
  ])('%s is refused in an .xlsx file too', async (titleEn) => {
    expectRefusal(await importXlsx(withTalk({ titleEn })), { column: 'titleEn' }, 'CSV UTF-8');
  });

  test.each([
    'pH値',
    'Web版',
    'A棟B室',
    '林 健a)',
    '3ｹ月',
    'Aﾎｰﾙ',
    'PTﾘﾊ',
    '心･肺･腎',
    '邂逅',
    '齋藤 髙',
    'SÃO PAULO',
    '« café\u00a0»',
    'Taro Yamada (A大)',
  ])('%s is not taken for it', (text) => expect(isGarbled(text)).toBe(false));

  test('a ? in place of a sign in an abstract is warned of, unlike a question or an address', async () => {
    const warningsOf = async (abstractJa) => (await importCsv(withTalk({ abstractJa }))).warnings;
    expect(await warningsOf('対象はLVEF?50%の患者')).toMatchObject([
      { code: 'character_lost', params: { word: 'LVEF?50%' } },
    ]);
    expect(await warningsOf('Why? See https://example.org/watch?v=1')).toEqual([]);
    expect(
      contentOf(await importCsv(workbook({ sessions: [session({ titleJa: 'Why?What now?' })] }))).sessions,
    ).toHaveLength(1);
  });
});
