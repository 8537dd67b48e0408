// A slow, obvious search for tests to hold the real one against. It reads every field of every record, and every name.
// With the real one it shares the keys of a name and which terms are equivalent, which have tests of their own.
import { equivalentsOf } from '../text/terms.js';
import { bruteForceNames } from './bruteForceNames.js';
import { naiveFold, naiveLetters, naiveMatches } from './naiveText.js';

const codeOf = (text) =>
  naiveFold(text.replace(/\s/g, '-'))
    .replace(/(?<=\D)[-・._]+/g, '')
    .split(/[-・._]+|(?<=\d)(?=\D)|(?<=\D)(?=\d)/)
    .filter(Boolean)
    .map((run) => `${run.replace(/^0+(?=\d)/, '')}-`)
    .join('');

const codesOf = (text) =>
  text.length > 40 ? [] : [text, text.replace(/^[0０](?=[^.])/, 'o')].map(codeOf).filter(Boolean);

const countersOf = (word) =>
  [...'かけ箇个']
    .map((counter) =>
      naiveFold(word).replace(/(?<=^|[\d〇一二三四五六七八九十百千数何幾])[かけ箇个](?=[月所国年条])/g, counter),
    )
    .filter((other) => other !== naiveFold(word));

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
  const withEnglish = (name) => [
    name,
    ...appearances.filter((a) => a.id && a.id === naiveFold(name)).map((a) => a.texts[1]),
  ];

  const of = (type, records, fieldsOf) =>
    records.map((record) => ({
      key: `${type}:${record.id}`,
      fields: fieldsOf(record).map(naiveLetters),
      codes: [record.number, record.board, record.booth, record.code, record.codeEn].map((code) => codeOf(code ?? '')),
      personIds: type === 'person' ? [record.id] : (record.chairIds ?? record.authorIds ?? []),
    }));
  const records = [
    ...of('session', snapshot.sessions, (s) => [
      ...[s.titleJa, s.titleEn, s.noteJa, s.noteEn].map(untagged),
      ...[s.code, s.codeEn, s.sponsor, s.sponsorEn, s.descriptionJa, s.descriptionEn],
      ...s.labelIds.flatMap((id) => names(find(snapshot.labels, id))),
      ...peopleNames(s.chairIds),
      ...s.chairDetails.flatMap((chair) => withEnglish(chair.affiliation)),
      ...names(find(snapshot.categories, s.categoryId)),
      ...s.roomIds.flatMap((id) => names(find(snapshot.rooms, id))),
    ]),
    ...of('talk', snapshot.talks, (t) => [
      t.number,
      t.board,
      ...t.keywords,
      ...[t.titleJa, t.titleEn].map(untagged),
      ...peopleNames(t.authorIds),
      ...t.affiliations.flatMap(withEnglish),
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
    ...of('exhibitor', snapshot.exhibitors, (e) => [...names(e), e.booth, e.descriptionJa, e.descriptionEn]),
    ...of('guide', snapshot.guidePages, (g) => [g.titleJa, g.titleEn, g.bodyJa, g.bodyEn, g.kindName]),
    ...of('notice', notices, (n) => [n.title, n.body, n.senderName]),
  ];

  const withPeople = bruteForceNames(snapshot.people);
  return (query) => {
    const typed = query
      .split(/[\s、､;；]|[,，](?![0-9０-９]{3})/)
      .map((word) => /^[「『“”"]*([^]*?)[」』“”"。？?]*$/.exec(word)[1] || word)
      .filter((word) => naiveLetters(word).bare);
    const equivalents = equivalentsOf(typed, snapshot.terms);
    const words = withPeople(typed)
      .map((word, n) => ({
        ...word,
        spellings: [word.text, ...countersOf(word.text)].map(naiveLetters),
        equivalents: equivalents[n].map(naiveLetters),
        codes: /[0-9０-９]/.test(word.text) ? codesOf(word.text) : [],
      }))
      .filter((word) => !word.isTitle);
    const exact = codesOf(words.map((word) => (word.whole.length > 0 && word.stem) || word.text).join(' '));
    const holds = ({ fields, codes, personIds }, word) =>
      personIds.some((id) => word.whole.includes(id) || word.begun.includes(id)) ||
      word.codes.some((one) => codes.some((code) => code.startsWith(one))) ||
      fields.some(
        (field) =>
          word.spellings.some((one) => naiveMatches(one, field).length > 0) ||
          word.equivalents.some((one) => naiveMatches(one, field, true).length > 0),
      );
    return records
      .filter(
        (record) =>
          words.length > 0 &&
          (record.codes.some((code) => exact.includes(code)) || words.every((word) => holds(record, word))),
      )
      .map((record) => record.key)
      .sort();
  };
}
