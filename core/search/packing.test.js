import { openProgram } from '../program/lookups.js';
import { buildSnapshot, buildTalk } from '../testing/snapshots.js';
import { packIndex, unpackIndex } from './packing.js';
import { indexProgram } from './programIndex.js';
import { countOf, idAt, textAt, titleEndAt } from './records.js';
import { finish } from './segment.js';

const talks = [buildTalk('a\0"b', 's1', { titleJa: '心\0臓𠮷', authorIds: ['p'] })];
const index = finish(indexProgram(openProgram(buildSnapshot({ talks }))));
const { text, bytes } = packIndex(index);

const contentsOf = (segments) =>
  Object.entries(segments).map(([name, segment]) => ({
    name,
    arrays: [segment.filter.bits, segment.filter.common, segment.marks, segment.links, segment.names?.values],
    records: Array.from({ length: countOf(segment) }, (_, place) =>
      [idAt, textAt, titleEndAt].map((read) => read(segment, place)),
    ),
  }));

test('an index comes back from storage as it was', () => {
  const stored = unpackIndex({ text: Buffer.from(text).toString(), bytes });
  expect(contentsOf(stored)).toEqual(contentsOf(index));
  expect(idAt(stored.talk, 0)).toBe('a\0"b');
  expect(textAt(stored.talk, 0)).toContain('\n心臓');
  expect(packIndex(stored)).toEqual({ text, bytes });
});

test('the text holds no NUL, at which Android would cut the file', () => {
  expect(text).not.toContain('\0');
});

test('a file that was cut short is refused, wherever the cut', () => {
  for (let length = 0; length < text.length; length += 1) {
    expect(() => unpackIndex({ text: text.slice(0, length), bytes })).toThrow();
  }
  expect(() => unpackIndex({ text, bytes: bytes.slice(0, -1) })).toThrow('incomplete');
});
