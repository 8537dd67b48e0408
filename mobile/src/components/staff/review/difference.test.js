import fc from 'fast-check';
import { differingSpans } from './difference.js';

test('only what differs is marked', () => {
  expect(differingSpans('EF 45%の症例', 'EF 4.5%の症例')).toEqual([
    [4, 4],
    [4, 5],
  ]);
  expect(differingSpans('𠮷田', '𠮟田')).toEqual([
    [0, 2],
    [0, 2],
  ]);
});

test('outside their spans, two texts are the same', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', '𠮷', '𠮟') });
  const outside = (whole, [start, end]) => [whole.slice(0, start), whole.slice(end), start <= end];
  fc.assert(
    fc.property(text, text, (before, after) => {
      const [was, now] = differingSpans(before, after);
      expect(outside(before, was)).toEqual([...outside(after, now).slice(0, 2), true]);
    }),
  );
});
