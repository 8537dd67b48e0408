import fc from 'fast-check';
import { markRuns, parseMarkup, plainText } from './markup.js';

test('tags format, any other "<" is text, and an unclosed tag loses nothing', () => {
  expect(parseMarkup('VO<SUB>2</sub> p<0.05<BR>&lt;b> <I>in vivo')).toEqual([
    { text: 'VO' },
    { text: '2', sub: true },
    { text: ' p<0.05\n<b> ' },
    { text: 'in vivo', i: true },
  ]);
});

test('marking keeps the text, and flags exactly the range', () => {
  const source = fc
    .array(fc.constantFrom('心', 'a', '<', '<b>', '</B>', '<sup>', '&amp;', '<br>'))
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(source, fc.nat(8), fc.integer({ min: 1, max: 8 }), (text, from, length) => {
      const pieces = markRuns(parseMarkup(text), [[from, from + length]]);
      const join = (runs) => runs.map((run) => run.text).join('');
      expect(join(pieces)).toBe(plainText(text));
      expect(join(pieces.filter((run) => run.hit))).toBe(plainText(text).slice(from, from + length));
    }),
  );
});
