/** A talk's affiliation at `position`, in English where that is wanted and given. */
export const talkAffiliation = (talk, position, language) =>
  (language === 'en' && talk.affiliationsEn[position]) || talk.affiliations[position];

export const authorAffiliations = (talk, personId, language) =>
  (talk.authorAffiliations[talk.authorIds.indexOf(personId)] ?? [])
    .map((position) => talkAffiliation(talk, position, language))
    .join(' / ');

/** A chair's affiliation has no English form of its own, so it borrows the person's where the two are the same. */
export const chairAffiliation = (affiliation, person, language) =>
  (language === 'en' && affiliation === person.affiliation && person.affiliationEn) || affiliation;
