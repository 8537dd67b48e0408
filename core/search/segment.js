import { fold } from '../text/fold.js';
import { BREAK, buildFilter } from './gramFilter.js';
import { layOutRecords } from './records.js';

const joinFolded = (fields) => fields.map((field) => fold(field) + BREAK).join('');

/**
 * A generator that returns a segment: the folded text of some records, and a filter over it.
 * `fieldsOf(record)` gives `{titles, details}`, two lists of plain texts. It pauses often, so that a caller can spread
 * the work over frames.
 */
export function* buildSegment(records, fieldsOf) {
  const laidOut = yield* layOutRecords(records, (record) => {
    const { titles = [], details = [] } = fieldsOf(record);
    return [joinFolded(titles), joinFolded([...new Set(details)].filter(Boolean))];
  });
  return { ...laidOut, filter: yield* buildFilter(laidOut) };
}

/** Runs one of the building generators to its end. */
export function finish(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}
