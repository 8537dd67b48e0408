import { fold } from '../text/fold.js';
import { BREAK, buildFilter } from './gramFilter.js';

const joinFolded = (fields) => fields.map((field) => fold(field) + BREAK).join('');

/**
 * A generator that returns a segment: the folded text of some records, and a filter over it.
 * `fieldsOf(record)` gives `{titles, details}`, two lists of plain texts. It pauses often, so that a caller can spread
 * the work over frames.
 */
export function* buildSegment(records, fieldsOf) {
  const texts = [];
  const titleEnds = [];
  for (const record of records) {
    const { titles = [], details = [] } = fieldsOf(record);
    const title = joinFolded(titles);
    titleEnds.push(title.length);
    texts.push(title + joinFolded([...new Set(details)].filter(Boolean)));
    yield;
  }
  return { ids: records.map((record) => record.id), texts, titleEnds, filter: yield* buildFilter(texts, titleEnds) };
}

/** Runs one of the building generators to its end. */
export function finish(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}
