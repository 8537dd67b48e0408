// A table of bits, with a column for each text and rows for grams: characters, and pairs of neighbouring characters.
// A word can only occur in the texts whose bit is set in the rows of all its grams, so most texts need not be read.
//
// Most grams share rows, by hash. The commonest have rows to themselves, which also hold all that reading would tell
// of the gram as a word. That keeps the shared rows sparse, and answers the words with most results without any reading.
import { GAP, isKana, isLatin, LONG, marksFrom } from '../text/loose.js';
import { fit, NO_MATCH, spellingOf, WHOLE } from '../text/spelling.js';
import { BLOCK, NONE } from './masks.js';
import { BREAK, countOf, firstMarkAt, textAt, titleEndAt } from './records.js';

const BREAK_UNIT = BREAK.charCodeAt(0);

const MIN_SHARED_ROWS = 512;
const SHARED_ROWS_PER_CHARACTER = 6;
// More rows than this rule out next to nothing more.
const ROWS_PER_WORD = 6;

// The rows of a common gram. Texts with no titles, such as abstracts, need only three, so more grams get them.
const ROW = { occurs: 0, anywhere: 1, whole: 2, inTitle: 3, wholeInTitle: 4, leading: 5 };
const rowsPerCommon = (hasTitles) => (hasTitles ? 6 : 3);
const MAX_COMMON_ROWS = 2400;
const SAMPLE_SIZE = 100;
const MIN_SHARE = 0.08;

// A gram as a number. A single character is paired with 0.
const gramOf = (first, second) => first * 0x10000 + second;
// A kana and its long mark, which the text leaves out.
const longGramOf = (kana) => gramOf(kana, 0x30fc);
// With so few Latin letters, most pairs of them are in most texts, so three in a row are a gram too.
const latinGramOf = (first, second, third) => gramOf(0x10000 + (first << 7) + second, third);
const textOfGram = (gram) => String.fromCharCode(...[gram >>> 16, gram & 0xffff].filter(Boolean));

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

/** A filter from its `bits`: `shared` rows and then those of the common `grams`, each row `blocks` long. */
export function openFilter({ blocks, shared, hasTitles, grams }, bits) {
  const step = rowsPerCommon(hasTitles);
  const common = new Map();
  for (let n = 0; n < grams.length; n += 1) common.set(grams[n], shared + step * n);
  return { blocks, shared, hasTitles, common, bits };
}

/** A generator that pauses after each text. `records` is from `layOutRecords`. A `model` filter lends its rows. */
export function* buildFilter(records, model) {
  const count = countOf(records);
  const blocks = Math.ceil(count / BLOCK);
  const meanLength = records.text.length / (count || 1);
  const shared = model?.shared ?? Math.max(MIN_SHARED_ROWS, Math.ceil(SHARED_ROWS_PER_CHARACTER * meanLength));
  // Even an empty title has its BREAK, so one record tells for all of its type.
  const hasTitles = count > 0 && titleEndAt(records, 0) > 0;
  const grams = model
    ? [...model.common.keys()]
    : yield* commonGrams(records, MAX_COMMON_ROWS / rowsPerCommon(hasTitles));
  const rows = shared + rowsPerCommon(hasTitles) * grams.length;
  const filter = openFilter({ blocks, shared, hasTitles, grams }, new Int32Array(rows * blocks));
  const { common, bits } = filter;
  const spellings = new Map(grams.map((gram) => [gram, spellingOf(textOfGram(gram))]));

  for (let place = 0; place < count; place += 1) {
    const text = textAt(records, place);
    const titleEnd = titleEndAt(records, place);
    const firstMark = firstMarkAt(records, place);
    const block = Math.floor(place / BLOCK);
    const bit = 1 << (place % BLOCK);
    // A gram that begins inside a Latin word, as most Latin ones do, is neither whole nor leading.
    const set = (gram, at, isInWord) => {
      const row = common.get(gram);
      if (row === undefined) {
        bits[sharedRow(gram, shared) * blocks + block] |= bit;
        return;
      }
      const cell = row * blocks + block;
      const hasNothingToAdd =
        at < titleEnd
          ? isInWord && bits[cell + ROW.inTitle * blocks] & bit
          : bits[cell + (isInWord ? ROW.anywhere : ROW.whole) * blocks] & bit;
      if (hasNothingToAdd) return;
      bits[cell] |= bit;
      const grade = fit(spellings.get(gram), text, at, records.marks, firstMark);
      if (grade === NO_MATCH) return;
      bits[cell + ROW.anywhere * blocks] |= bit;
      if (grade === WHOLE) bits[cell + ROW.whole * blocks] |= bit;
      if (at >= titleEnd) return;
      bits[cell + ROW.inTitle * blocks] |= bit;
      if (grade === WHOLE) bits[cell + ROW.wholeInTitle * blocks] |= bit;
      if (at === 0 || text[at - 1] === BREAK) bits[cell + ROW.leading * blocks] |= bit;
    };
    let [earlier, previous, latinCount, wasInWord] = [BREAK_UNIT, BREAK_UNIT, 0, false];
    for (let i = 0, length = text.length; i < length; i += 1) {
      const unit = text.charCodeAt(i);
      latinCount = isLatin(unit) ? latinCount + 1 : 0;
      const isInWord = latinCount > 1 && !(marksFrom(records.marks, firstMark + i) & GAP);
      // No word holds a BREAK, and its grams would fill their shared rows.
      if (unit !== BREAK_UNIT) {
        set(unit, i, isInWord);
        if (previous !== BREAK_UNIT) set(gramOf(previous, unit), i - 1, wasInWord);
        if (latinCount > 2) set(latinGramOf(earlier, previous, unit), i - 2);
        else if (isKana(unit) && marksFrom(records.marks, firstMark + i) & LONG) set(longGramOf(unit), i);
      }
      earlier = previous;
      previous = unit;
      wasInWord = isInWord;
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

/** A `spelling` with its first `grams`, pairs before characters. It serves every filter. */
export function probeOf(spelling) {
  const { text } = spelling;
  const grams = [];
  for (let i = 0, latinCount = 0; i < text.length && i < ROWS_PER_WORD; i += 1) {
    const unit = text.charCodeAt(i);
    latinCount = isLatin(unit) ? latinCount + 1 : 0;
    grams.push(unit);
    if (i > 0) grams.unshift(gramOf(text.charCodeAt(i - 1), unit));
    if (latinCount > 2) grams.unshift(latinGramOf(text.charCodeAt(i - 2), text.charCodeAt(i - 1), unit));
  }
  const sureLongs = (spelling.longs & spelling.own) | spelling.needed;
  for (let i = 0; i < 2; i += 1) {
    const unit = text.charCodeAt(i);
    if (isKana(unit) && (sureLongs >> (2 * i)) & LONG) grams.unshift(longGramOf(unit));
  }
  return { spelling, grams, isGram: text.length <= 2 && spelling.isBare };
}

export const isCommon = (filter, { isGram, grams }) => isGram && filter.common.has(grams[0]);

/** The texts that may hold the probe's spelling; for a common gram, exactly those that do. */
export function candidates(filter, probe, within) {
  const { blocks, shared, common } = filter;
  const { grams } = probe;
  if (blocks === 0) return NONE;
  if (isCommon(filter, probe)) return intersect(filter, [common.get(grams[0]) + ROW.anywhere], within);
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

/** What `readCandidates` would give for a common gram, except that only `anywhere` keeps to the candidates. */
export function placesOfCommon({ blocks, bits, common, hasTitles }, { spelling, grams }, anywhere) {
  const first = common.get(grams[0]);
  const row = (n) =>
    new Int32Array(bits.buffer, bits.byteOffset + (first + n) * blocks * bits.BYTES_PER_ELEMENT, blocks);
  const whole = spelling.canBePiece ? row(ROW.whole) : anywhere;
  if (!hasTitles) return { anywhere, whole, inTitle: NONE, wholeInTitle: NONE, leading: NONE };
  const inTitle = row(ROW.inTitle);
  const wholeInTitle = spelling.canBePiece ? row(ROW.wholeInTitle) : inTitle;
  return { anywhere, whole, inTitle, wholeInTitle, leading: row(ROW.leading) };
}
