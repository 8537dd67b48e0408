// An index as a device stores it: a text and a run of bytes. An opened index reads both where they lie, so opening
// takes the same time whatever the number of records.
import { openFilter } from './gramFilter.js';

// JSON cannot hold this character.
const HEADER_END = '\n';
const INCOMPLETE = 'The stored search index is incomplete';

const lastOf = (bounds) => bounds[bounds.length - 1];

/**
 * Gives `{text, bytes}`. The text is a JSON header and then the text of each segment and table, and holds no NUL, at
 * which Android would cut it. The bytes are all their arrays. The header is the index with a length for each array.
 */
export function packIndex(index) {
  const parts = [];
  function describe({ text, filter, ...members }) {
    const shape = {};
    for (const [name, member] of Object.entries(members)) {
      if (name === 'bounds') parts.push({ numbers: member, text: text.slice(member[0], lastOf(member)) });
      else if (member instanceof Int32Array) parts.push({ numbers: member });
      shape[name] = member instanceof Int32Array ? member.length : describe(member);
    }
    if (!filter) return shape;
    const { common, bits, ...layout } = filter;
    parts.push({ numbers: bits });
    return { ...shape, filter: { ...layout, grams: [...common.keys()], size: bits.length } };
  }

  const texts = [JSON.stringify(describe(index)) + HEADER_END];
  const all = new Int32Array(parts.reduce((sum, { numbers }) => sum + numbers.length, 0));
  let end = texts[0].length;
  let offset = 0;
  for (const { numbers, text } of parts) {
    const shift = end - numbers[0];
    all.set(text === undefined ? numbers : numbers.map((bound) => bound + shift), offset);
    offset += numbers.length;
    if (text === undefined) continue;
    texts.push(text);
    end += text.length;
  }
  return { text: texts.join(''), bytes: new Uint8Array(all.buffer) };
}

/** Throws if either part is incomplete, or of another format. */
export function unpackIndex({ text, bytes }) {
  let end = text.indexOf(HEADER_END) + 1;
  const header = JSON.parse(text.slice(0, end));
  const bytesEnd = bytes.byteOffset + bytes.length;
  let offset = bytes.byteOffset;

  function nextNumbers(size) {
    if (offset + size * Int32Array.BYTES_PER_ELEMENT > bytesEnd) throw new Error(INCOMPLETE);
    // Not subarray, which on Hermes takes time in proportion to its length.
    const numbers = new Int32Array(bytes.buffer, offset, size);
    offset += numbers.byteLength;
    return numbers;
  }
  function open(shape) {
    const part = {};
    for (const [name, member] of Object.entries(shape)) {
      if (name === 'filter') part.filter = openFilter(member, nextNumbers(member.size));
      else part[name] = typeof member === 'number' ? nextNumbers(member) : open(member);
      if (name === 'bounds') [part.text, end] = [text, lastOf(part.bounds)];
    }
    return part;
  }

  if (Array.isArray(header)) throw new Error(INCOMPLETE);
  const index = open(header);
  if (offset !== bytesEnd || end !== text.length) throw new Error(INCOMPLETE);
  return index;
}
