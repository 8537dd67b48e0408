// What is searched in each type of record. `titles` outrank `details`, and the first title can match exactly.
import { affiliationsOfPerson } from '../people/affiliations.js';
import { plainText } from '../text/markup.js';

const namesOf = (record) => [record.nameJa, record.nameEn];
const titlesOf = (record) => [plainText(record.titleJa), plainText(record.titleEn)];
const bodiesOf = (record) => [plainText(record.bodyJa), plainText(record.bodyEn)];

export const personNames = (person) => [person.nameJa, person.nameKana, person.nameEn];

const peopleNames = (program, ids) => ids.flatMap((id) => personNames(program.person(id)));
const spellingsOf = (affiliation) => [affiliation.nameJa, ...affiliation.spellingsEn];
const named = (record) => ({ titles: namesOf(record) });

export const FIELDS = {
  session: (session, program) => ({
    titles: titlesOf(session),
    details: [
      ...peopleNames(program, session.chairIds),
      ...session.chairDetails.map((chair) => chair.affiliation),
      plainText(session.noteJa),
      plainText(session.noteEn),
      ...namesOf(program.category(session.categoryId)),
      ...session.roomIds.flatMap((id) => namesOf(program.room(id))),
    ],
  }),
  talk: (talk, program) => ({
    titles: [talk.number, ...titlesOf(talk)],
    details: [
      ...peopleNames(program, [...new Set([...talk.authorIds, ...talk.speakerIds])]),
      ...talk.affiliations,
      ...talk.affiliationsEn,
    ],
  }),
  person: (person, program) => ({
    titles: personNames(person),
    details: affiliationsOfPerson(program, person.id).flatMap(spellingsOf),
  }),
  affiliation: (affiliation) => ({ titles: spellingsOf(affiliation) }),
  room: named,
  category: named,
  guide: (page) => ({ titles: [page.titleJa, page.titleEn], details: [page.bodyJa, page.bodyEn] }),
  notice: (notice) => ({ titles: [notice.title], details: [notice.body, notice.senderName] }),
  abstract: (abstract) => ({ details: bodiesOf(abstract) }),
};
