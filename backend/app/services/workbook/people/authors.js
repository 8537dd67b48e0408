// The people of a talk, from its columns of speaker, authors and co-authors in both languages.
import { isNothing, toLine } from '../cells/text.js';
import { link } from './link.js';

const sameKey = ({ key }) => key.toLowerCase();

/** 発表者:山田 太郎 may name someone who is also in the list. */
function withoutRepeats(people) {
  const labelled = people.filter((person) => person.labelled);
  if (labelled.length === 0) return people;
  const named = new Map(labelled.map((person) => [sameKey(person), person]));
  const repeated = new Set();
  for (const person of people) {
    const speaker = named.get(sameKey(person));
    if (!speaker || person.labelled) continue;
    repeated.add(speaker);
    person.speaker ||= speaker.speaker;
    if (person.labels.length + person.places.length === 0) {
      Object.assign(person, { labels: speaker.labels, places: speaker.places });
      if (speaker.cell.list) person.cell = speaker.cell;
    }
    person.reading ||= speaker.reading;
  }
  return people.filter((person) => !repeated.has(person));
}

/** One list from the cells of one language. A speaker column that stands alone is a list of authors. */
function combine({ cells }) {
  if (cells.length < 2) return withoutRepeats(cells[0]?.people ?? []);
  const cellsOf = (name) => cells.filter(({ field }) => field.startsWith(name));
  const [speakerCell] = cellsOf('speaker');
  const [speakers, authors, coauthors] = ['speaker', 'authors', 'coauthor'].map((name) =>
    cellsOf(name).flatMap((cell) => cell.people),
  );
  if (speakers.length > 0) {
    const marked = [...speakers, ...authors, ...coauthors].filter((person) => person.speaker);
    const keys = new Set(authors.map(sameKey));
    const chosen = new Set(marked.map(sameKey));
    for (const person of speakers) {
      person.speaker = marked.length === 0 || chosen.has(sameKey(person));
      person.labelled = person.speaker || keys.has(sameKey(person));

      if (authors.length > 0 && !keys.has(sameKey(person))) speakerCell.doubts.add('speaker_not_author');
    }
    if (speakers.every((person) => !person.speaker)) speakerCell.doubts.add('speaker_doubtful');
  }
  return withoutRepeats([...speakers, ...authors, ...coauthors]);
}

function matchByPosition(row, field, english, japanese) {
  if (english.length === 0 || english.length === japanese.length) return english;
  row.error(field, 'english_count_differs', { english: english.length, japanese: japanese.length });
  return [];
}

function addEnglishNames(row, people, peopleEn) {
  const field = peopleEn[0]?.cell.field;
  const speakers = people.filter((person) => person.speaker);
  // A form may ask for the speaker's English name alone.
  const isSpeakersOnly = field === 'speakerEn' && peopleEn.length === speakers.length;
  const partners = isSpeakersOnly && peopleEn.length !== people.length ? speakers : people;
  matchByPosition(row, field, peopleEn, partners).forEach((english, at) => {
    const person = partners[at];
    Object.assign(person, { nameEn: english.name, speaksInEnglish: english.speaker });
    if (person.affiliations.length === 1 && english.places.length === 1)
      person.affiliations[0].nameEn ||= english.places[0];
  });
}

function addEnglishList(row, field, { names }, entries) {
  matchByPosition(row, field, names, entries).forEach((name, at) => {
    if (!isNothing(name)) entries[at].nameEn = name;
  });
}

/** `{people, affiliations}` of a talk from what `readColumns` gave for each language. */
export function toAuthors(row, ja, en) {
  const [peopleJa, peopleEn] = [ja, en].map(combine);
  // A talk from abroad may fill in only the English columns.
  const people = peopleJa.length > 0 ? peopleJa : peopleEn;
  const hasOwn = ja.list.names.length > 0 || people.some((person) => person.places.length > 0 || person.cell.list);
  const list = hasOwn ? ja.list : en.list;
  const { affiliations, entriesOf } = link(people, list, row);

  addEnglishNames(row, people, peopleEn);
  const listed = entriesOf(list);
  addEnglishList(row, 'affiliationsEn', en.list, en.list.names.length === listed.length ? listed : affiliations);
  for (const cell of en.cells.filter((one) => one.list)) {
    const partner = people === peopleEn ? cell : ja.cells.find(({ field }) => `${field}En` === cell.field);
    const entries = entriesOf(partner?.list ?? list);
    addEnglishList(row, cell.field, cell.list, entries.length > 0 ? entries : affiliations);
  }

  if (!people.some((person) => person.speaker)) {
    const marked = people.some((person) => person.speaksInEnglish);
    people.forEach((person, at) => (person.speaker = marked ? person.speaksInEnglish : at === 0));
  }
  const speakers = people.filter((person) => person.speaker);
  if (row.has('speakerKana') && speakers.length === 1) speakers[0].reading ||= row.read('speakerKana', toLine);
  return { people, affiliations };
}
