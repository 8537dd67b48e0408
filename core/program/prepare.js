import { prepareAffiliations } from '../people/affiliations.js';
import { prepareNameGroups } from '../people/nameIndex.js';

// These build what screens would otherwise build at their first opening, pausing often.

/** What every detail screen needs. */
export function* prepareRecords(program) {
  for (const lookUp of [program.session, program.talk, program.person]) {
    lookUp();
    yield;
  }
}

/** What the screens about people need, which takes far longer. */
export function* preparePeople(program, language) {
  yield* prepareAffiliations(program);
  yield* prepareNameGroups(program, language);
}
