import fc from 'fast-check';
import { plainText } from './markup.js';
import { splitSections } from './sections.js';

const split = (source) => splitSections(source).map(({ heading, body }) => [heading, body]);

test.each([
  [
    '【目的】調べた。<BR>【対象と方法】VO<SUB>2</SUB>を測定【結果】改善した。',
    [
      ['目的', '調べた。'],
      ['対象と方法', 'VO<SUB>2</SUB>を測定'],
      ['結果', '改善した。'],
    ],
  ],
  [
    '前置き。【当院の工夫】 連携した。',
    [
      ['', '前置き。'],
      ['当院の工夫', '連携した。'],
    ],
  ],
  [
    '［背景］高齢化。\n［結語］有用。',
    [
      ['背景', '高齢化。'],
      ['結語', '有用。'],
    ],
  ],
  [
    '<B>Purpose:</B> To test.<BR><B>Methods and Results</B>: It worked. Conclusion: Good.',
    [
      ['Purpose', 'To test.'],
      ['Methods and Results', 'It worked.'],
      ['Conclusion', 'Good.'],
    ],
  ],
  [
    '【目的】<I>in vivo。【方法】続き</I>。',
    [
      ['目的', '<I>in vivo。'],
      ['方法', '<i>続き</I>。'],
    ],
  ],
])('sets off the headings of %s', (source, sections) => {
  expect(split(source)).toEqual(sections);
});

test.each([
  '既報がある。【1】を参照。',
  'いわゆる【見える化】を進めた。',
  'We show two results: a and b.',
  'p<0.05 [95% CI]',
])('finds no heading in %s', (source) => {
  expect(split(source)).toEqual([['', source]]);
});

test('loses nothing but the marks around headings and blanks', () => {
  const parts = [
    '【目的】',
    '【',
    '】',
    'Methods:',
    '[結果]',
    '。',
    '心',
    'a',
    ' ',
    '<BR>',
    '<B>',
    '</B>',
    '<I>',
    '&lt;',
  ];
  const essence = (text) => text.replace(/[\s【】[\]:]/g, '');
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...parts), { maxLength: 30 }), (pieces) => {
      const source = pieces.join('');
      const shown = splitSections(source).map(({ heading, body }) => plainText(heading) + plainText(body));
      expect(essence(shown.join(''))).toBe(essence(plainText(source)));
    }),
  );
});
