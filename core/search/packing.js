// An index as a device stores it: a text and a run of bytes, laid out so that opening it takes almost no parsing.

// Neither folded text nor JSON can hold this character.
const SEPARATOR = '\0';

/** Gives `{text, bytes}`. The text is a JSON header and then each record's folded text; the bytes are the filters. */
export function packIndex(index) {
  const segments = Object.values(index);
  const header = Object.entries(index).map(([name, { ids, titleEnds, filter }]) => {
    const { bits, ...layout } = filter;
    return { name, ids, titleEnds, layout, size: bits.length };
  });
  const bits = new Int32Array(header.reduce((sum, { size }) => sum + size, 0));
  let offset = 0;
  for (const { filter } of segments) {
    bits.set(filter.bits, offset);
    offset += filter.bits.length;
  }
  // The closing separator tells a whole text from one that was cut short.
  const text = [JSON.stringify(header), ...segments.flatMap((segment) => segment.texts), ''].join(SEPARATOR);
  return { text, bytes: new Uint8Array(bits.buffer) };
}

/** Throws if either part is incomplete. */
export function unpackIndex({ text, bytes }) {
  const parts = text.split(SEPARATOR);
  const bits = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length / Int32Array.BYTES_PER_ELEMENT);
  const index = {};
  let part = 1;
  let offset = 0;
  for (const { name, ids, titleEnds, layout, size } of JSON.parse(parts[0])) {
    const texts = parts.slice(part, (part += ids.length));
    index[name] = { ids, texts, titleEnds, filter: { ...layout, bits: bits.subarray(offset, (offset += size)) } };
  }
  if (part !== parts.length - 1 || offset !== bits.length) throw new Error('The stored search index is incomplete');
  return index;
}
