// Builds the abstracts' segment from an earlier one, reading only the texts that it lacks. Records are told apart by
// digest, so the earlier one may be of any version, and its records in any order.
import { createMarks } from '../text/loose.js';
import { openFilter } from './gramFilter.js';
import { BLOCK } from './masks.js';
import { PARTS } from './records.js';
import { buildSegment } from './segment.js';

/** Two 32-bit hashes of a record's `texts`, which only have to tell an edit from no edit. */
function digestOf(texts) {
  let first = 0x811c9dc5;
  let second = 0;
  for (const text of texts) {
    for (let i = 0, length = text.length; i <= length; i += 1) {
      const unit = i < length ? text.charCodeAt(i) : -1;
      first = Math.imul(first ^ unit, 0x01000193);
      second = Math.imul((second ^ (second >>> 15)) + unit, 0x5bd1e995);
    }
  }
  return [first, second];
}

const keyAt = (digests, place) => `${digests[2 * place]} ${digests[2 * place + 1]}`;

function copyBits(source, from, target, to, length) {
  for (let done = 0; done < length;) {
    const [read, write] = [from + done, to + done];
    const size = Math.min(32 - (read & 31), 32 - (write & 31), length - done);
    target[write >> 5] |= ((source[read >> 5] >>> (read & 31)) & (-1 >>> (32 - size))) << (write & 31);
    done += size;
  }
}

/** A segment of `count` records from `runs` of other segments' records, whose filters have the same rows. */
function* joinRuns(runs, count) {
  const spanOf = ({ segment, from, length }) => [from, from + length].map((place) => segment.bounds[PARTS * place]);
  const text = runs.map((run) => run.segment.text.slice(...spanOf(run))).join('');
  const marks = createMarks(text.length);
  const bounds = new Int32Array(PARTS * count + 1);
  const { filter: model } = runs[0].segment;
  const [rows, blocks] = [model.bits.length / model.blocks, Math.ceil(count / BLOCK)];
  const bits = new Int32Array(rows * blocks);

  for (const run of runs) {
    const { segment, from, to, length } = run;
    const [start, end] = spanOf(run);
    const at = bounds[PARTS * to];
    for (let i = 1; i <= PARTS * length; i += 1) bounds[PARTS * to + i] = segment.bounds[PARTS * from + i] - start + at;
    copyBits(segment.marks, 2 * (start - segment.bounds[0]), marks, 2 * at, 2 * (end - start));
    for (let row = 0; row < rows; row += 1) {
      copyBits(
        segment.filter.bits,
        row * segment.filter.blocks * BLOCK + from,
        bits,
        row * blocks * BLOCK + to,
        length,
      );
      if (row % 256 === 0) yield;
    }
  }
  return { text, marks, bounds, filter: openFilter({ ...model, blocks, grams: [...model.common.keys()] }, bits) };
}

function* reuse(earlier, places, records, fieldsOf) {
  const unknown = records.filter((_, place) => places[place] === undefined);
  const fresh = yield* buildSegment(unknown, fieldsOf, null, earlier.filter);
  const runs = [];
  let freshCount = 0;
  places.forEach((place, to) => {
    const [segment, from] = place === undefined ? [fresh, freshCount++] : [earlier, place];
    const last = runs[runs.length - 1];
    if (last?.segment === segment && last.from + last.length === from) last.length += 1;
    else runs.push({ segment, from, to, length: 1 });
  });
  return yield* joinRuns(runs, records.length);
}

/**
 * As `buildSegment`, for records without codes or people. `sourceOf(record)` lists the texts that its fields are made
 * from, and `earlier` is a segment that this function returned, if there is one.
 */
export function* rebuildSegment(earlier, records, { fieldsOf, sourceOf }) {
  const digests = new Int32Array(2 * records.length);
  for (let place = 0; place < records.length; place += 1) {
    digests.set(digestOf([records[place].id, ...sourceOf(records[place])]), 2 * place);
    yield;
  }
  const known = new Map();
  for (let place = 0; 2 * place < earlier?.digests?.length; place += 1) known.set(keyAt(earlier.digests, place), place);
  const places = records.map((_, place) => known.get(keyAt(digests, place)));

  // A filter's rows suit the texts that it was first made for.
  const isMostlyKnown = places.filter((place) => place !== undefined).length >= Math.max(1, records.length / 2);
  const segment = yield* isMostlyKnown ? reuse(earlier, places, records, fieldsOf) : buildSegment(records, fieldsOf);
  return { ...segment, digests };
}
