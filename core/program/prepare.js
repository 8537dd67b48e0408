import { prepareAffiliations } from '../people/affiliations.js';
import { prepareNameGroups } from '../people/nameIndex.js';

/** Builds what screens would otherwise build at their first opening, pausing often. */
export function* prepareLookups(program, language) {
  for (const lookUp of [program.session, program.talk, program.person]) {
    lookUp();
    yield;
  }
  yield* prepareAffiliations(program);
  yield* prepareNameGroups(program, language);
}
