import fc from 'fast-check';
import { openProgram } from '../program/lookups.js';
import { buildSnapshot, buildTalk } from '../testing/snapshots.js';
import { buildFilter } from './gramFilter.js';
import { packIndex, unpackIndex } from './packing.js';
import { indexAbstracts } from './programIndex.js';
import { countOf, idAt, textAt } from './records.js';
import { rebuildSegment } from './reuse.js';
import { finish } from './segment.js';

const text = fc
  .array(fc.constantFrom('心臓', 'リハビリテーション', 'CPX ', 'peak VO2', 'ケアー', '、', 'の'), { maxLength: 12 })
  .map((words) => words.join(''));

function indexOf(entries, earlier) {
  const talks = entries.map(([id]) => buildTalk(id, 's1', { hasAbstract: true }));
  const bodies = new Map(entries.map(([id, bodyJa]) => [id, { bodyJa, bodyEn: '' }]));
  return finish(indexAbstracts(openProgram(buildSnapshot({ talks })), (id) => bodies.get(id), earlier));
}

test('an index made from a stored one has the text, marks and filter that reading everything gives', () => {
  const edit = fc.record({ from: fc.nat(), to: fc.nat(), body: fc.option(text), kind: fc.nat(2) });
  fc.assert(
    fc.property(fc.array(text, { minLength: 1, maxLength: 80, size: 'max' }), fc.array(edit), (bodies, edits) => {
      const entries = bodies.map((body, n) => [`t${n}`, body]);
      const earlier = unpackIndex(packIndex(indexOf(entries)));
      edits.forEach(({ from, to, body, kind }, n) => {
        const [taken] = kind === 0 ? [] : entries.splice(from % entries.length, 1);
        if (kind < 2) entries.splice(to % (entries.length + 1), 0, [taken?.[0] ?? `new${n}`, body ?? taken?.[1] ?? '']);
      });
      const { filter, ...renewed } = indexOf(entries, earlier).abstract;
      const { filter: _, ...read } = indexOf(entries).abstract;
      expect(renewed).toEqual(read);
      expect(filter.bits.join()).toBe(finish(buildFilter(read, filter)).bits.join());
    }),
    { numRuns: 40 },
  );
});

test('only a text that changed is read again', () => {
  const read = [];
  const fieldsOf = (record) => (read.push(record), { details: [record.body] });
  const build = (earlier, records) =>
    finish(rebuildSegment(earlier, records, { fieldsOf, sourceOf: ({ body }) => [body] }));
  const [a, b, c] = ['a', 'b', 'c'].map((id) => ({ id, body: `text ${id}` }));
  const earlier = build(undefined, [a, b, c]);
  read.length = 0;

  const corrected = { id: 'b', body: 'corrected' };
  const segment = build(earlier, [c, a, corrected]);
  expect(read).toEqual([corrected]);
  expect([countOf(segment), idAt(segment, 0), textAt(segment, 2)]).toEqual([3, 'c', 'corrected\n']);
});
