// Rules out most texts without reading them. Every character, and every pair of neighbours, hashes to a row, and a
// row has one bit for each text: set if the text has something that hashes there. A word can only occur in the texts
// whose bit is set in all of the word's rows.
//
// The bits are kept in a string, so that a stored filter is ready as soon as it is read.
import { fromUnits } from '../text/fold.js';

/** Texts per code unit. With 15 bits above ZERO, no unit is a surrogate or needs escaping. */
export const BLOCK = 15;
const ZERO = 0x100;
const ALL = (1 << BLOCK) - 1;

const MIN_ROWS = 509;
const ROWS_PER_CHARACTER = 4;
// More rows than this rule out next to nothing more.
const ROWS_PER_WORD = 8;

const PAIR = 7919;

export const blockCount = (texts) => Math.ceil(texts.length / BLOCK);

/** A generator that pauses after each block, and returns `{rows, bits}`. */
export function* buildFilter(texts) {
  const blocks = blockCount(texts);
  const characters = texts.reduce((sum, text) => sum + text.length, 0);
  const rows = Math.max(MIN_ROWS, Math.ceil((ROWS_PER_CHARACTER * characters) / (texts.length || 1))) | 1;
  const masks = new Uint16Array(rows * blocks);
  for (let block = 0; block < blocks; block += 1) {
    texts.slice(block * BLOCK, (block + 1) * BLOCK).forEach((text, place) => {
      const bit = 1 << place;
      for (let i = 0, previous = 0; i < text.length; i += 1) {
        const unit = text.charCodeAt(i);
        masks[(unit % rows) * blocks + block] |= bit;
        masks[((previous * PAIR + unit) % rows) * blocks + block] |= bit;
        previous = unit;
      }
    });
    yield;
  }
  const pieces = [];
  for (let row = 0; row < rows; row += 1) {
    pieces.push(fromUnits(masks.subarray(row * blocks, (row + 1) * blocks).map((mask) => mask + ZERO)));
    if (row % 256 === 0) yield;
  }
  return { rows, bits: pieces.join('') };
}

/** Pairs come first: they are rarer than characters, so they empty a mask sooner. */
function rowStarts(word, rows, blocks) {
  const starts = [];
  for (let i = 1; i < word.length && starts.length < ROWS_PER_WORD; i += 1) {
    starts.push(((word.charCodeAt(i - 1) * PAIR + word.charCodeAt(i)) % rows) * blocks);
  }
  for (let i = 0; i < word.length && starts.length < ROWS_PER_WORD; i += 1) {
    starts.push((word.charCodeAt(i) % rows) * blocks);
  }
  return starts;
}

/** A mask for each block, of the texts that may hold the word. Given `within`, of those masks' texts alone. */
export function candidates({ rows, bits }, word, within) {
  const blocks = bits.length / rows;
  const starts = rowStarts(word, rows, blocks);
  const count = starts.length;
  const masks = new Array(blocks);
  for (let block = 0; block < blocks; block += 1) {
    let mask = within ? within[block] : ALL;
    for (let i = 0; mask !== 0 && i < count; i += 1) mask &= bits.charCodeAt(starts[i] + block) - ZERO;
    masks[block] = mask;
  }
  return masks;
}
