// A table of bits, with a column for each text and rows for grams: characters, and pairs of neighbouring characters.
// A word can only occur in the texts whose bit is set in the rows of all its grams, so most texts need not be read.
//
// Most grams share rows, by hash. The commonest have three rows to themselves, for "in the text", "in a title" and
// "begins a title". That keeps the shared rows sparse, and answers the words with most results without any reading.
import { BLOCK } from './masks.js';

/** Ends each field of a text. Folding removes it from text and query alike, so no match can cross it. */
export const BREAK = '\n';

const MIN_SHARED_ROWS = 512;
const SHARED_ROWS_PER_CHARACTER = 6;
// More rows than this rule out next to nothing more.
const ROWS_PER_WORD = 6;

const MAX_COMMON = 400;
const SAMPLE_SIZE = 100;
const MIN_SHARE = 0.08;

// A gram as a number. A single character is paired with 0.
const gramOf = (first, second) => first * 0x10000 + second;

// Fibonacci hashing, which spreads runs of neighbouring characters evenly.
const sharedRow = (gram, rows) => (((gram * 0.6180339887498949) % 1) * rows) | 0;

/** Judged on a sample: the choice affects only speed. */
function* commonGrams(texts) {
  const step = Math.ceil(texts.length / SAMPLE_SIZE);
  const sample = texts.filter((_, place) => place % step === 0);
  const counts = new Map();
  for (const text of sample) {
    const grams = new Set();
    for (let i = 0; i < text.length; i += 1) grams.add(text[i]).add(text.slice(i, i + 2));
    grams.forEach((gram) => counts.set(gram, (counts.get(gram) ?? 0) + 1));
    yield;
  }
  return [...counts]
    .filter(([gram, count]) => count >= MIN_SHARE * SAMPLE_SIZE && !gram.includes(BREAK))
    .sort((a, b) => b[1] - a[1] || (a[0] < b[0] ? -1 : 1))
    .slice(0, MAX_COMMON)
    .map(([gram]) => gram);
}

const numberOf = (gram) => (gram.length === 1 ? gram.charCodeAt(0) : gramOf(gram.charCodeAt(0), gram.charCodeAt(1)));

/** A generator that pauses after each text. The titles of `texts[n]` end at `titleEnds[n]`. */
export function* buildFilter(texts, titleEnds) {
  const blocks = Math.ceil(texts.length / BLOCK);
  const meanLength = texts.reduce((sum, text) => sum + text.length, 0) / (texts.length || 1);
  const shared = Math.max(MIN_SHARED_ROWS, Math.ceil(SHARED_ROWS_PER_CHARACTER * meanLength));
  const grams = yield* commonGrams(texts);
  const common = Object.fromEntries(grams.map((gram, n) => [gram, shared + 3 * n]));
  const commonRows = new Map(grams.map((gram) => [numberOf(gram), common[gram]]));
  const bits = new Int32Array((shared + 3 * grams.length) * blocks);

  for (let place = 0; place < texts.length; place += 1) {
    const text = texts[place];
    const titleEnd = titleEnds[place];
    const block = Math.floor(place / BLOCK);
    const bit = 1 << (place % BLOCK);
    const set = (gram, at) => {
      const row = commonRows.get(gram);
      bits[(row ?? sharedRow(gram, shared)) * blocks + block] |= bit;
      if (row === undefined || at >= titleEnd) return;
      bits[(row + 1) * blocks + block] |= bit;
      if (at === 0 || text[at - 1] === BREAK) bits[(row + 2) * blocks + block] |= bit;
    };
    for (let i = 0, previous = 0; i < text.length; i += 1) {
      const unit = text.charCodeAt(i);
      set(unit, i);
      if (i > 0) set(gramOf(previous, unit), i - 1);
      previous = unit;
    }
    yield;
  }
  return { blocks, shared, common, bits };
}

/** A mask for each block: of the texts that are in all the rows and, if given, `within` those masks. */
function intersect({ blocks, bits }, rows, within) {
  const masks = new Int32Array(blocks);
  const starts = rows.map((row) => row * blocks);
  const count = starts.length;
  for (let block = 0; block < blocks; block += 1) {
    let mask = within ? within[block] : -1;
    for (let i = 0; mask !== 0 && i < count; i += 1) mask &= bits[starts[i] + block];
    masks[block] = mask;
  }
  return masks;
}

export const isCommon = (filter, word) => word.length <= 2 && word in filter.common;

/** The texts that may hold the word; for a common gram, exactly those that do. */
export function candidates(filter, word, within) {
  if (isCommon(filter, word)) return intersect(filter, [filter.common[word]], within);
  const grams = [];
  for (let i = 0; i < word.length && i < ROWS_PER_WORD; i += 1) {
    grams.push(word[i]);
    if (i > 0) grams.unshift(word.slice(i - 1, i + 1));
  }
  // Shared rows are the sparser, so they empty a mask sooner.
  const rare = grams.filter((gram) => !filter.common[gram]).map((gram) => sharedRow(numberOf(gram), filter.shared));
  const frequent = grams.map((gram) => filter.common[gram]).filter(Boolean);
  return intersect(filter, [...rare, ...frequent].slice(0, ROWS_PER_WORD), within);
}

/** Of the texts that hold a common gram, those that have it `inTitle`, and `leading` a title. */
export function titlesWithCommon(filter, word, holders) {
  const inTitle = intersect(filter, [filter.common[word] + 1], holders);
  return { inTitle, leading: intersect(filter, [filter.common[word] + 2], inTitle) };
}
