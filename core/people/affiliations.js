import { perProgram } from '../program/lookups.js';
import { fold } from '../text/fold.js';

const collect = perProgram((program) => {
  const byId = new Map();
  const bySpelling = new Map();
  const byPerson = new Map();

  function add(personId, nameJa, nameEn = '') {
    const spelling = nameJa || nameEn;
    let affiliation = bySpelling.get(spelling);
    if (!affiliation) {
      const id = fold(spelling);
      if (!id) return;
      affiliation = byId.get(id) ?? { id, nameJa, nameEn, spellingsEn: new Set(), personIds: new Set() };
      byId.set(id, affiliation);
      bySpelling.set(spelling, affiliation);
    }
    affiliation.nameEn ||= nameEn;
    if (nameEn) affiliation.spellingsEn.add(nameEn);
    if (affiliation.personIds.has(personId)) return;
    affiliation.personIds.add(personId);
    byPerson.set(personId, [...(byPerson.get(personId) ?? []), affiliation]);
  }

  for (const person of program.people) add(person.id, person.affiliation, person.affiliationEn);
  for (const session of program.sessions) {
    session.chairIds.forEach((id, place) => add(id, session.chairDetails[place]?.affiliation ?? ''));
  }
  for (const talk of program.talks) {
    talk.authorIds.forEach((id, place) => {
      for (const at of talk.authorAffiliations[place] ?? [])
        add(id, talk.affiliations[at] ?? '', talk.affiliationsEn[at]);
    });
  }
  return { byId, byPerson };
});

/**
 * Every affiliation that someone appears under, as `{id, nameJa, nameEn, spellingsEn, personIds}` by id. The id is the
 * folded name, so spellings that differ only in width or spaces are one affiliation.
 */
export const affiliationsOf = (program) => collect(program).byId;

/** A person's affiliations, the usual one first. */
export const affiliationsOfPerson = (program, personId) => collect(program).byPerson.get(personId) ?? [];
