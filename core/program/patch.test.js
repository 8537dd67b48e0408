import fc from 'fast-check';
import { applyPatch, makePatch, patchReplySchema } from './patch.js';

const record = fc.oneof(
  fc.record({ id: fc.nat(6), text: fc.constantFrom('a', 'b') }),
  fc.array(fc.constantFrom('CPX', '運動'), { maxLength: 2 }),
  fc.constantFrom('2027-07-17', '2027-07-18'),
);
const program = fc.record({ version: fc.nat(2), congress: record, talks: fc.array(record), days: fc.array(record) });

test('a patch, sent as JSON, turns any program into any other', () => {
  fc.assert(
    fc.property(program, program, (before, after) => {
      const { patch } = patchReplySchema.parse(
        JSON.parse(JSON.stringify({ since: '', patch: makePatch(before, after) })),
      );
      expect(applyPatch(before, patch)).toEqual(after);
    }),
    { numRuns: 300 },
  );
});

test('it holds only what changed, also when records move', () => {
  const talks = ['a', 'b', 'c', 'd'].map((id) => ({ id }));
  const before = { version: 1, days: ['2027-07-17'], talks };
  expect(makePatch(before, { ...before, version: 2 })).toEqual({ fields: { version: 2 }, lists: {} });
  expect(makePatch(before, { ...before, talks: [talks[2], talks[3], { id: 'new' }, talks[0]] }).lists).toEqual({
    talks: [{ from: 2, count: 2 }, { records: [{ id: 'new' }] }, { from: 0, count: 1 }],
  });
});

test('one made for a longer list is refused', () => {
  expect(applyPatch({ talks: [1] }, { fields: {}, lists: { talks: [{ from: 0, count: 2 }] } })).toBeNull();
});
