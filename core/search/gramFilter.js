// A table of bits, with a column for each text and rows for grams: characters, and pairs of neighbouring characters.
// A word can only occur in the texts whose bit is set in the rows of all its grams, so most texts need not be read.
//
// Most grams share rows, by hash. The commonest have three rows to themselves, for "in the text", "in a title" and
// "begins a title". That keeps the shared rows sparse, and answers the words with most results without any reading.
// Texts with no titles, such as abstracts, need only the first row, so three times as many grams get one.
import { BLOCK, NONE } from './masks.js';
import { countOf, textAt, titleEndAt } from './records.js';

/** Ends each field of a text. Folding removes it from text and query alike, so no match can cross it. */
export const BREAK = '\n';
const BREAK_UNIT = BREAK.charCodeAt(0);

const MIN_SHARED_ROWS = 512;
const SHARED_ROWS_PER_CHARACTER = 6;
// More rows than this rule out next to nothing more.
const ROWS_PER_WORD = 6;

const MAX_COMMON_ROWS = 1200;
const SAMPLE_SIZE = 100;
const MIN_SHARE = 0.08;

// A gram as a number. A single character is paired with 0.
const gramOf = (first, second) => first * 0x10000 + second;

// Fibonacci hashing, which spreads runs of neighbouring characters evenly.
const sharedRow = (gram, rows) => (((gram * 0.6180339887498949) % 1) * rows) | 0;

/** Judged on a sample: the choice affects only speed. */
function* commonGrams(records, limit) {
  const step = Math.ceil(countOf(records) / SAMPLE_SIZE);
  const counts = new Map();
  for (let place = 0; place < countOf(records); place += step) {
    const text = textAt(records, place);
    const grams = new Set();
    for (let i = 0; i < text.length; i += 1) grams.add(text[i]).add(text.slice(i, i + 2));
    grams.forEach((gram) => counts.set(gram, (counts.get(gram) ?? 0) + 1));
    yield;
  }
  return [...counts]
    .filter(([gram, count]) => count >= MIN_SHARE * SAMPLE_SIZE && !gram.includes(BREAK))
    .sort((a, b) => b[1] - a[1] || (a[0] < b[0] ? -1 : 1))
    .slice(0, limit)
    .map(([gram]) => (gram.length === 1 ? gram.charCodeAt(0) : gramOf(gram.charCodeAt(0), gram.charCodeAt(1))));
}

const rowsPerCommon = (hasTitles) => (hasTitles ? 3 : 1);

/** A filter from its `bits`: `shared` rows and then those of the common `grams`, each row `blocks` long. */
export function openFilter({ blocks, shared, hasTitles, grams }, bits) {
  const step = rowsPerCommon(hasTitles);
  const common = new Map();
  for (let n = 0; n < grams.length; n += 1) common.set(grams[n], shared + step * n);
  return { blocks, shared, hasTitles, common, bits };
}

/** A generator that pauses after each text. `records` is from `layOutRecords`. */
export function* buildFilter(records) {
  const count = countOf(records);
  const blocks = Math.ceil(count / BLOCK);
  const meanLength = records.text.length / (count || 1);
  const shared = Math.max(MIN_SHARED_ROWS, Math.ceil(SHARED_ROWS_PER_CHARACTER * meanLength));
  // Even an empty title has its BREAK, so one record tells for all of its type.
  const hasTitles = count > 0 && titleEndAt(records, 0) > 0;
  const grams = yield* commonGrams(records, MAX_COMMON_ROWS / rowsPerCommon(hasTitles));
  const rows = shared + rowsPerCommon(hasTitles) * grams.length;
  const filter = openFilter({ blocks, shared, hasTitles, grams }, new Int32Array(rows * blocks));
  const { common, bits } = filter;

  for (let place = 0; place < count; place += 1) {
    const text = textAt(records, place);
    const titleEnd = titleEndAt(records, place);
    const block = Math.floor(place / BLOCK);
    const bit = 1 << (place % BLOCK);
    const set = (gram, at) => {
      const row = common.get(gram);
      bits[(row ?? sharedRow(gram, shared)) * blocks + block] |= bit;
      if (row === undefined || at >= titleEnd) return;
      bits[(row + 1) * blocks + block] |= bit;
      if (at === 0 || text[at - 1] === BREAK) bits[(row + 2) * blocks + block] |= bit;
    };
    for (let i = 0, previous = BREAK_UNIT; i < text.length; i += 1) {
      const unit = text.charCodeAt(i);
      // No word holds a BREAK, and its grams would fill their shared rows.
      if (unit !== BREAK_UNIT) {
        set(unit, i);
        if (previous !== BREAK_UNIT) set(gramOf(previous, unit), i - 1);
      }
      previous = unit;
    }
    yield;
  }
  return filter;
}

/** The set of the texts that are in all the rows and, if given, `within` that set. */
function intersect({ blocks, bits }, rows, within) {
  if (within === NONE) return NONE;
  const starts = [];
  const count = Math.min(rows.length, ROWS_PER_WORD);
  for (let i = 0; i < count; i += 1) starts[i] = rows[i] * blocks;
  // Most blocks are ruled out by the first set that is read, so that one is read outside the inner loop.
  const first = within ?? bits;
  const firstStart = within ? 0 : starts[0];
  const next = within ? 0 : 1;
  let masks;
  for (let block = 0; block < blocks; block += 1) {
    let mask = first[firstStart + block];
    if (mask === 0) continue;
    for (let i = next; mask !== 0 && i < count; i += 1) mask &= bits[starts[i] + block];
    if (mask !== 0) (masks ??= new Int32Array(blocks))[block] = mask;
  }
  return masks ?? NONE;
}

/** A `word` with its first `grams`, pairs before characters. It serves every filter. */
export function termOf(word) {
  const grams = [];
  for (let i = 0; i < word.length && i < ROWS_PER_WORD; i += 1) {
    grams.push(word.charCodeAt(i));
    if (i > 0) grams.unshift(gramOf(word.charCodeAt(i - 1), word.charCodeAt(i)));
  }
  return { word, grams };
}

export const isCommon = (filter, { word, grams }) => word.length <= 2 && filter.common.has(grams[0]);

/** The texts that may hold the term's word; for a common gram, exactly those that do. */
export function candidates(filter, term, within) {
  const { blocks, shared, common } = filter;
  const { grams } = term;
  if (blocks === 0) return NONE;
  if (isCommon(filter, term)) return intersect(filter, [common.get(grams[0])], within);
  const rare = [];
  const frequent = [];
  for (let i = 0; i < grams.length && rare.length < ROWS_PER_WORD; i += 1) {
    const row = common.get(grams[i]);
    if (row === undefined) rare.push(sharedRow(grams[i], shared));
    else frequent.push(row);
  }
  // Shared rows are the sparser, so they empty a mask sooner.
  return intersect(filter, rare.concat(frequent), within);
}

/** Of the texts that hold a common gram `anywhere`, those that have it `inTitle`, and `leading` a title. */
export function placesOfCommon(filter, { grams }, anywhere) {
  const row = filter.common.get(grams[0]);
  const inTitle = filter.hasTitles ? intersect(filter, [row + 1], anywhere) : NONE;
  return { anywhere, inTitle, leading: intersect(filter, [row + 2], inTitle) };
}
