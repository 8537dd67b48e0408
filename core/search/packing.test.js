import { openProgram } from '../program/lookups.js';
import { buildSnapshot, buildTalk } from '../testing/snapshots.js';
import { packIndex, unpackIndex } from './packing.js';
import { indexProgram } from './programIndex.js';
import { finish } from './segment.js';

const talks = [buildTalk('a\0"b', 's1', { titleJa: '心\0臓𠮷', authorIds: ['p'] })];
const index = finish(indexProgram(openProgram(buildSnapshot({ talks }))));
const { text, bytes } = packIndex(index);

test('an index comes back from storage as it was', () => {
  expect(unpackIndex({ text: Buffer.from(text).toString(), bytes })).toEqual(index);
});

test('a file that was cut short is refused, wherever the cut', () => {
  for (let length = 0; length < text.length; length += 1) {
    expect(() => unpackIndex({ text: text.slice(0, length), bytes })).toThrow();
  }
  expect(() => unpackIndex({ text, bytes: bytes.slice(0, -1) })).toThrow('incomplete');
});
