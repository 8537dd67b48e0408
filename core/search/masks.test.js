import fc from 'fast-check';
import { sizeOf } from './masks.js';

test('the size of a set is the number of its bits', () => {
  fc.assert(
    fc.property(fc.int32Array(), (masks) => {
      const digits = Array.from(masks, (mask) => (mask >>> 0).toString(2)).join('');
      expect(sizeOf(masks)).toBe(digits.replaceAll('0', '').length);
    }),
    { examples: [[Int32Array.of(-1, 0, -(2 ** 31))]] },
  );
});
