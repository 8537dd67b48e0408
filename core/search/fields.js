// What is searched in each type of record. `titles` outrank `details`. A record is also found through any form of the
// name of one of its `personIds`, and comes first when the query is one of its `codes`.
import { wholeText } from '../folder/notes.js';
import { affiliationNamed, affiliationsOfPerson } from '../people/affiliations.js';
import { plainText } from '../text/markup.js';

const namesOf = (record) => [record.nameJa, record.nameEn];
const descriptionsOf = (record) => [record.descriptionJa, record.descriptionEn];
const titlesOf = (record) => [plainText(record.titleJa), plainText(record.titleEn)];
const bodiesOf = (record) => [plainText(record.bodyJa), plainText(record.bodyEn)];

export const personNames = (person) => [person.nameJa, person.nameKana, person.nameEn];

const peopleNames = (program, ids) => ids.flatMap((id) => personNames(program.person(id)));
const spellingsOf = (affiliation) => [affiliation.nameJa, ...affiliation.spellingsEn];
const withEnglish = (program, name) => [name, ...(affiliationNamed(program, name)?.spellingsEn ?? [])];
const named = (record) => ({ titles: namesOf(record) });

export const FIELDS = {
  session: (session, program) => ({
    personIds: session.chairIds,
    codes: [session.code, session.codeEn],
    titles: [session.code, session.codeEn, ...titlesOf(session)],
    details: [
      ...peopleNames(program, session.chairIds),
      ...session.chairDetails.flatMap((chair) => withEnglish(program, chair.affiliation)),
      plainText(session.noteJa),
      plainText(session.noteEn),
      ...session.labelIds.flatMap((id) => namesOf(program.label(id))),
      session.sponsor,
      session.sponsorEn,
      ...descriptionsOf(session),
      ...namesOf(program.category(session.categoryId)),
      ...session.roomIds.flatMap((id) => namesOf(program.room(id))),
    ],
  }),
  talk(talk, program) {
    const personIds = [...new Set([...talk.authorIds, ...talk.speakerIds])];
    return {
      codes: [talk.number, talk.board],
      personIds,
      titles: [talk.number, ...titlesOf(talk)],
      details: [
        talk.board,
        ...talk.keywords,
        ...peopleNames(program, personIds),
        ...talk.affiliationsEn,
        ...talk.affiliations.flatMap((name) => withEnglish(program, name)),
      ],
    };
  },
  person: (person, program) => ({
    personIds: [person.id],
    titles: personNames(person),
    details: affiliationsOfPerson(program, person.id).flatMap(spellingsOf),
  }),
  affiliation: (affiliation) => ({ titles: spellingsOf(affiliation) }),
  room: named,
  category: named,
  exhibitor: (exhibitor) => ({
    codes: [exhibitor.booth],
    titles: namesOf(exhibitor),
    details: [exhibitor.booth, ...descriptionsOf(exhibitor)],
  }),
  guide: (page) => ({ titles: [page.titleJa, page.titleEn], details: [page.bodyJa, page.bodyEn, page.kindName] }),
  notice: (notice) => ({ titles: [notice.title], details: [notice.body, notice.senderName] }),
  note: (note) => ({ titles: [], details: [wholeText(note)] }),
  abstract: (abstract) => ({ details: bodiesOf(abstract) }),
};
