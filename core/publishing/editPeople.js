// The same-day edits of chairs and speakers. They leave the people as the importer would list them.
import { invalidEdit } from './refusal.js';

const bare = (name) => name.replace(/\s/g, '');

/** The record of an edit's `person`, with the affiliation for this appearance. */
export function personOf({ people }, { id, ...typed }) {
  const known = people.find((person) => (id ? person.id === id : bare(person.nameJa) === bare(typed.nameJa)));
  if (known) return { record: known, affiliation: typed.affiliation || known.affiliation };
  if (!typed.nameJa)
    throw invalidEdit('That person is not in the program.', 'その方はプログラムに登録されていません。');
  const record = { id: id ?? 'new', nameKana: '', nameEn: '', affiliation: '', affiliationEn: '', ...typed };
  return { record, affiliation: record.affiliation };
}

function refuseMisfit(holders, replaces, newcomer) {
  if (replaces && !holders.includes(replaces)) {
    throw invalidEdit('The person to replace does not have that role.', '交代する方は、その役割を担当していません。');
  }
  if (holders.includes(newcomer?.record.id)) {
    throw invalidEdit('That person already has that role.', 'その方はすでにその役割を担当しています。');
  }
}

export function withChair(session, { replaces }, newcomer) {
  refuseMisfit(session.chairIds, replaces, newcomer);
  const chairs = session.chairIds.map((id, at) => ({ id, ...session.chairDetails[at] }));
  const at = replaces ? session.chairIds.indexOf(replaces) : chairs.length;
  const role = chairs[at]?.role ?? '';
  chairs.splice(at, 1, ...(newcomer ? [{ id: newcomer.record.id, role, affiliation: newcomer.affiliation }] : []));
  return {
    ...session,
    chairIds: chairs.map(({ id }) => id),
    chairDetails: chairs.map(({ role, affiliation }) => ({ role, affiliation })),
  };
}

export function withSpeaker(talk, { replaces, staysAuthor = talk.authorIds.length > 1 }, { record, affiliation }) {
  refuseMisfit(talk.speakerIds, replaces, { record });
  const places = talk.affiliations.map((name, at) => ({ name, nameEn: talk.affiliationsEn[at] }));
  const authors = talk.authorIds.map((id, at) => ({ id, places: talk.authorAffiliations[at].map((n) => places[n]) }));
  const leaver = staysAuthor ? undefined : authors.find(({ id }) => id === replaces);
  const joiners = talk.authorIds.includes(record.id) ? [] : [{ id: record.id, places: [] }];
  if (joiners.length > 0 && affiliation) {
    const nameEn = affiliation === record.affiliation ? record.affiliationEn : '';
    if (!talk.affiliations.includes(affiliation)) places.push({ name: affiliation, nameEn });
    joiners[0].places.push(places.find(({ name }) => name === affiliation));
  }
  authors.splice(leaver ? authors.indexOf(leaver) : authors.length, 1, ...joiners);

  const isUsed = (place) => authors.some((author) => author.places.includes(place));
  const kept = places.filter((place) => isUsed(place) || !leaver?.places.includes(place));
  const authorIds = authors.map(({ id }) => id);
  return {
    ...talk,
    speakerIds: authorIds.filter((id) => id === record.id || (id !== replaces && talk.speakerIds.includes(id))),
    authorIds,
    affiliations: kept.map(({ name }) => name),
    affiliationsEn: kept.some(({ nameEn }) => nameEn) ? kept.map(({ name, nameEn }) => nameEn || name) : [],
    authorAffiliations: authors.map((author) => author.places.map((place) => kept.indexOf(place))),
  };
}

/** The content with just the people who appear in it, in the order that they first do. */
export function withCast(content, newcomer) {
  const people = new Map([...content.people, ...(newcomer ? [newcomer.record] : [])].map((one) => [one.id, one]));
  const ids = [...content.sessions.flatMap((s) => s.chairIds), ...content.talks.flatMap((t) => t.authorIds)];
  return { ...content, people: [...new Set(ids)].map((id) => people.get(id)) };
}
