import { buildCodes } from './codes.js';
import { buildFilter } from './gramFilter.js';
import { buildLinks } from './links.js';
import { layOutRecords } from './records.js';

/**
 * A generator that returns a segment: the loose text of some records, a filter over it, a table of their `codes` if they
 * have any, and `links` from people if they have those. `fieldsOf(record)` is as in fields.js, and `personPlaces` gives
 * each person's place by id. `filterModel` is as in `buildFilter`. It pauses often, so that a caller can spread the work over frames.
 */
export function* buildSegment(records, fieldsOf, personPlaces, filterModel) {
  const codes = [];
  const people = [];
  const laidOut = yield* layOutRecords(records, (record) => {
    const { titles = [], details = [], codes: own = [], personIds = [] } = fieldsOf(record);
    codes.push(own.filter(Boolean));
    people.push(personIds.map((id) => personPlaces.get(id)));
    return [titles, [...new Set(details)].filter(Boolean)];
  });
  return {
    ...laidOut,
    filter: yield* buildFilter(laidOut, filterModel),
    ...(codes.some((own) => own.length > 0) && { codes: yield* buildCodes(codes) }),
    ...(people.some((places) => places.length > 0) && { links: buildLinks(people, personPlaces.size) }),
  };
}

/** Runs one of the building generators to its end. */
export function finish(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}
