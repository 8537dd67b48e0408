// An index as a device stores it: a text and a run of bytes. An opened index reads both where they lie, so opening
// takes the same time whatever the number of records.
import { openFilter } from './gramFilter.js';

// JSON cannot hold this character.
const HEADER_END = '\n';
const INCOMPLETE = 'The stored search index is incomplete';

const numberCount = (header) => header.reduce((sum, { sizes }) => sum + sizes[0] + sizes[1], 0);
const lastOf = (bounds) => bounds[bounds.length - 1];

/**
 * Gives `{text, bytes}`. The text is a JSON header and then each segment's records, and holds no NUL, at which Android
 * would cut it. The bytes are each segment's bounds and filter.
 */
export function packIndex(index) {
  const header = Object.entries(index).map(([name, { bounds, filter }]) => {
    const { common, bits, ...layout } = filter;
    return { name, layout: { ...layout, grams: [...common.keys()] }, sizes: [bounds.length, bits.length] };
  });
  const texts = [JSON.stringify(header) + HEADER_END];
  const numbers = new Int32Array(numberCount(header));
  let end = texts[0].length;
  let offset = 0;
  for (const { text, bounds, filter } of Object.values(index)) {
    texts.push(text.slice(bounds[0], lastOf(bounds)));
    const shift = end - bounds[0];
    end = lastOf(bounds) + shift;
    for (let i = 0; i < bounds.length; i += 1) numbers[offset++] = bounds[i] + shift;
    numbers.set(filter.bits, offset);
    offset += filter.bits.length;
  }
  return { text: texts.join(''), bytes: new Uint8Array(numbers.buffer) };
}

/** Throws if either part is incomplete. */
export function unpackIndex({ text, bytes }) {
  let end = text.indexOf(HEADER_END) + 1;
  const header = JSON.parse(text.slice(0, end));
  if (bytes.length !== numberCount(header) * Int32Array.BYTES_PER_ELEMENT) throw new Error(INCOMPLETE);

  let offset = bytes.byteOffset;
  const nextNumbers = (size) => {
    // Not subarray, which on Hermes takes time in proportion to its length.
    const numbers = new Int32Array(bytes.buffer, offset, size);
    offset += numbers.byteLength;
    return numbers;
  };
  const index = {};
  for (const { name, layout, sizes } of header) {
    const [bounds, bits] = sizes.map(nextNumbers);
    index[name] = { text, bounds, filter: openFilter(layout, bits) };
    end = lastOf(bounds);
  }
  if (end !== text.length) throw new Error(INCOMPLETE);
  return index;
}
