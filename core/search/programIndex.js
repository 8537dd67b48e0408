// The sources change at different times, so each has an index of its own: an object of segments by name.
// The builders are generators, as in segment.js.
import { affiliationsOf } from '../people/affiliations.js';
import { nameGroups } from '../people/nameIndex.js';
import { FIELDS } from './fields.js';
import { buildNames } from './names.js';
import { rebuildSegment } from './reuse.js';
import { buildSegment } from './segment.js';

/** Part of a stored index's key. Raise it with any change to folding, to the fields or to a segment's shape. */
export const INDEX_FORMAT = 7;

const NO_ABSTRACT = { bodyJa: '', bodyEn: '' };

const talksInOrder = (program) => program.sessions.flatMap((session) => session.talkIds.map(program.talk));

/** The records of each segment, in its order. */
export const RECORDS = {
  session: (program) => program.sessions,
  talk: talksInOrder,
  person: (program) => nameGroups(program, 'ja').flatMap((group) => group.people),
  affiliation: (program) => [...affiliationsOf(program).values()].sort((a, b) => b.personIds.size - a.personIds.size),
  room: (program) => program.rooms,
  category: (program) => program.categories,
  exhibitor: (program) => program.exhibitors,
  guide: (program) => program.guidePages,
};

/** It has a segment for each type of record in the program. That of people also has the table of their `names`. */
export function* indexProgram(program) {
  const people = RECORDS.person(program);
  const personPlaces = new Map(people.map((person, place) => [person.id, place]));
  const index = {};
  for (const [type, recordsOf] of Object.entries(RECORDS)) {
    index[type] = yield* buildSegment(recordsOf(program), (record) => FIELDS[type](record, program), personPlaces);
  }
  index.person.names = yield* buildNames(people);
  return index;
}

/**
 * Its one segment lines up with the program's talks, so it is good for that edition of the program only.
 * `abstractOf(talkId)` gives `{bodyJa, bodyEn}` or nothing. What an `earlier` index holds is not read again.
 */
export function* indexAbstracts(program, abstractOf, earlier) {
  // Stored abstracts can be older than the program, and still hold that of a talk withdrawn since.
  const textOf = (talk) => (talk.hasAbstract && abstractOf(talk.id)) || NO_ABSTRACT;
  const reading = {
    fieldsOf: (talk) => FIELDS.abstract(textOf(talk)),
    sourceOf: (talk) => [textOf(talk).bodyJa, textOf(talk).bodyEn],
  };
  return { abstract: yield* rebuildSegment(earlier?.abstract, talksInOrder(program), reading) };
}

export function* indexNotices(notices) {
  return { notice: yield* buildSegment(notices, FIELDS.notice) };
}

/** The user's own. */
export function* indexNotes(notes) {
  return { note: yield* buildSegment(notes, FIELDS.note) };
}
