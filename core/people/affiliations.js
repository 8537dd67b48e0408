import { perProgram } from '../program/lookups.js';
import { fold } from '../text/fold.js';

// Of a folded name, up to the department.
const INSTITUTION = /^.*(?:病院|医院|大学|せんた-|くりにっく|研究所)/;
const INSTITUTION_EN = /hospital|universit|college|cent(?:er|re)|clinic\b|institute/i;
const DEPARTMENT_EN = /^(?:dep(?:artmen)?t|div(?:ision)?|center for)\b/i;

/** A department with no English name takes that of its hospital from the hospital's other departments. */
function lendEnglishNames(affiliations) {
  const institutionOf = ({ id }) => INSTITUTION.exec(id)?.[0];
  const namesEn = new Map();
  for (const affiliation of affiliations) {
    const parts = affiliation.nameEn.split(',').map((part) => part.trim());
    const name = parts.filter((part) => INSTITUTION_EN.test(part) && !DEPARTMENT_EN.test(part)).pop();
    if (name && institutionOf(affiliation)) namesEn.set(institutionOf(affiliation), name);
  }
  for (const affiliation of affiliations) {
    const name = affiliation.nameEn ? undefined : namesEn.get(institutionOf(affiliation));
    if (name) affiliation.spellingsEn.add(name);
  }
}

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
  lendEnglishNames([...byId.values()]);
  return { byId, bySpelling, byPerson };
});

/**
 * Every affiliation that someone appears under, as `{id, nameJa, nameEn, spellingsEn, personIds}` by id. The id is the
 * folded name, so spellings that differ only in width or spaces are one affiliation.
 */
export const affiliationsOf = (program) => collect(program).byId;

/** The affiliation of this name, or undefined if nobody appears under it. */
export const affiliationNamed = (program, name) =>
  collect(program).bySpelling.get(name) ?? affiliationsOf(program).get(fold(name));

/** A person's affiliations, the usual one first. */
export const affiliationsOfPerson = (program, personId) => collect(program).byPerson.get(personId) ?? [];
