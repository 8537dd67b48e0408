// What changed in a session or a talk, other than when and where it happens.
import { localized } from '../text/localized.js';

const nameOf = (record, field = 'name') => ({
  nameJa: record[`${field}Ja`] ?? record[field],
  nameEn: record[`${field}En`] ?? '',
});
const ofText = (field) => (_, record) => [nameOf(record, field)];
const ofPeople = (field) => (program, record) => record[field].map((id) => nameOf(program.person(id)));
const ofCoauthors = (program, { authorIds, speakerIds }) =>
  authorIds.filter((id) => !speakerIds.includes(id)).map((id) => nameOf(program.person(id)));

// `read` gives a field as a list of `{nameJa, nameEn}`. With `ids` it points at other records, and has changed only if
// those are others: a session with a new title, or a person with a new English name, is still the same.
const FIELDS = {
  session: {
    title: { read: ofText('title') },
    chairs: { read: ofPeople('chairIds'), ids: (session) => session.chairIds },
    note: { read: ofText('note') },
    code: { read: ofText('code') },
    labels: {
      read: (program, { labelIds }) => labelIds.map((id) => nameOf(program.label(id))),
      ids: (session) => session.labelIds,
    },
    sponsor: { read: ofText('sponsor') },
    description: { read: ofText('description') },
    talkMinutes: { read: (_, { talkMinutes }) => [{ nameJa: String(talkMinutes ?? ''), nameEn: '' }] },
  },
  talk: {
    title: { read: ofText('title') },
    number: { read: ofText('number') },
    board: { read: ofText('board') },
    keywords: { read: (_, { keywords }) => keywords.map((nameJa) => ({ nameJa, nameEn: '' })) },
    session: {
      read: (program, talk) => [nameOf(program.session(talk.sessionId), 'title')],
      ids: (talk) => [talk.sessionId],
    },
    speakers: { read: ofPeople('speakerIds'), ids: (talk) => talk.speakerIds },
    coauthors: { read: ofCoauthors, ids: (talk) => talk.authorIds.filter((id) => !talk.speakerIds.includes(id)) },
  },
};

const sameSet = (a, b) => a.length === b.length && a.every((item) => b.includes(item));
const sameNames = (a, b) =>
  sameSet(...[a, b].map((names) => names.map(({ nameJa, nameEn }) => `${nameJa}\n${nameEn}`)));

/** `{field, before, after}` for each field that differs. Each side is a list of `{nameJa, nameEn}`. */
export function findEdits(beforeProgram, afterProgram, type, id) {
  const [was, now] = [beforeProgram[type](id), afterProgram[type](id)];
  return Object.entries(FIELDS[type]).flatMap(([field, { read, ids }]) => {
    if (ids && sameSet(ids(was), ids(now))) return [];
    const [before, after] = [read(beforeProgram, was), read(afterProgram, now)];
    // Two sessions may share a title, and a talk still goes from one to the other.
    return field !== 'session' && sameNames(before, after) ? [] : { field, before, after };
  });
}

/** Two lists of `{nameJa, nameEn}` as texts `[was, now]`: in `language`, or in the other if only that one shows a difference. */
export function contrast(before, after, language) {
  const written = (names, tongue) => names.map((name) => localized(name, 'name', tongue)).join(' / ');
  const [own, other] = [language, language === 'ja' ? 'en' : 'ja'].map((tongue) => [
    written(before, tongue),
    written(after, tongue),
  ]);
  return own[0] === own[1] && other[0] !== other[1] ? other : own;
}
