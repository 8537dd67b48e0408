// A slow, obvious search for tests to hold the real one against. It shares the table of variants with it, and no code.
import { EQUIVALENTS } from '../text/foldTables.js';

export function naiveFold(text) {
  const bare = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{White_Space}\p{Cc}\p{Default_Ignorable_Code_Point}]|(?!\u0338)[\u0300-\u036f]/gu, '')
    .replace(/[ァ-ヶヽヾ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - 96));
  return [...bare]
    .map((character) => EQUIVALENTS.get(character) ?? character)
    .join('')
    .replace(/.[\u3099\u309a]/gu, (pair) => pair.normalize('NFC'));
}

const untagged = (text) =>
  text.replace(/<\/?(sup|sub|i|b|u|br)>/gi, '').replace(/&(lt|amp);/g, (_, name) => (name === 'lt' ? '<' : '&'));

/** Gives a function from a query to the sorted `type:id` of every record that has each word in one of its fields. */
export function bruteForceSearch(snapshot, { abstracts = [], notices = [] } = {}) {
  const find = (records, id) => records.find((record) => record.id === id);
  const names = (record) => [record.nameJa, record.nameKana ?? '', record.nameEn];
  const peopleNames = (ids) => ids.flatMap((id) => names(find(snapshot.people, id)));

  const appearances = [
    ...snapshot.people.map((person) => [person.id, person.affiliation, person.affiliationEn]),
    ...snapshot.sessions.flatMap((s) => s.chairIds.map((id, n) => [id, s.chairDetails[n].affiliation, ''])),
    ...snapshot.talks.flatMap((t) =>
      t.authorIds.flatMap((id, n) => t.authorAffiliations[n].map((a) => [id, t.affiliations[a], t.affiliationsEn[a]])),
    ),
  ].map(([personId, ja, en = '']) => ({ personId, id: naiveFold(ja || en), texts: [ja, en] }));
  const affiliations = [...new Set(appearances.map((a) => a.id))]
    .filter(Boolean)
    .map((id) => ({ id, appearances: appearances.filter((a) => a.id === id) }));
  const spellings = (affiliation) => affiliation.appearances.flatMap((a) => a.texts);

  const of = (type, records, fieldsOf) =>
    records.map((record) => ({ key: `${type}:${record.id}`, fields: fieldsOf(record).map(naiveFold) }));
  const records = [
    ...of('session', snapshot.sessions, (s) => [
      ...[s.titleJa, s.titleEn, s.noteJa, s.noteEn].map(untagged),
      ...peopleNames(s.chairIds),
      ...s.chairDetails.map((chair) => chair.affiliation),
      ...names(find(snapshot.categories, s.categoryId)),
      ...s.roomIds.flatMap((id) => names(find(snapshot.rooms, id))),
    ]),
    ...of('talk', snapshot.talks, (t) => [
      t.number,
      ...[t.titleJa, t.titleEn].map(untagged),
      ...peopleNames(t.authorIds),
      ...t.affiliations,
      ...t.affiliationsEn,
      ...abstracts.filter((a) => a.talkId === t.id && t.hasAbstract).flatMap((a) => [a.bodyJa, a.bodyEn].map(untagged)),
    ]),
    ...of('person', snapshot.people, (p) => [
      ...names(p),
      ...affiliations.filter(({ appearances: all }) => all.some((a) => a.personId === p.id)).flatMap(spellings),
    ]),
    ...of('affiliation', affiliations, spellings),
    ...of('room', snapshot.rooms, names),
    ...of('category', snapshot.categories, names),
    ...of('guide', snapshot.guidePages, (g) => [g.titleJa, g.titleEn, g.bodyJa, g.bodyEn]),
    ...of('notice', notices, (n) => [n.title, n.body, n.senderName]),
  ];

  return (query) => {
    const words = query.split(/\s/).map(naiveFold).filter(Boolean);
    if (words.length === 0) return [];
    return records
      .filter(({ fields }) => words.every((word) => fields.some((field) => field.includes(word))))
      .map((record) => record.key)
      .sort();
  };
}
