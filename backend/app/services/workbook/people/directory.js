// Gathers the appearances of each name into one person.
import { derivedId, spellingKey } from '../cells/text.js';
import { warnOfPeople } from './doubts.js';
import { readListed } from './listed.js';
import { merge } from './sameness.js';

/** Counts spellings. Those that differ only in width or spaces count as one, under the first. */
function tally(counts, text) {
  const key = spellingKey(text);
  if (!counts.has(key)) counts.set(key, { text, count: 0 });
  const entry = counts.get(key);
  entry.count += 1;
  return entry;
}

function mostFrequent(counts) {
  let best;
  for (const entry of counts.values()) if (!best || entry.count > best.count) best = entry;
  return best;
}

/** Every spelling that the sheet or the program has. Each appearance gets its `spelling`. */
function gatherSpellings(appearances, { listed, spelledAs }) {
  const spellings = new Map();
  function note({ key, name, suffix, exact, nameEn }) {
    if (!spellings.has(key)) spellings.set(key, { key, name, suffix, listed: listed.get(key), namesEn: new Set() });
    const spelling = spellings.get(key);
    spelling.exact ||= exact;
    if (nameEn) spelling.namesEn.add(nameEn);
    return spelling;
  }
  listed.forEach(note);
  for (const appearance of appearances) {
    const other = spelledAs.get(appearance.key);
    appearance.spelling = note(other ? { ...other, nameEn: appearance.nameEn } : appearance);
  }
  return [...spellings.values()];
}

/**
 * The people of the program, in the order of `appearances`, each of which gets its `id`. An appearance is a person of
 * a cell, with its `row` and its `affiliations`. `rows` are those of the people sheet.
 */
export function toPeople(appearances, rows) {
  const spellings = gatherSpellings(appearances, readListed(rows));
  const unsettled = merge(spellings);
  const people = new Map();
  const englishNames = new Map();
  for (const appearance of appearances) {
    const { shown } = appearance.spelling;
    if (!people.has(shown)) {
      const id = derivedId('person', shown.key);
      people.set(shown, { id, shown, first: appearance, namesEn: new Map(), affiliations: new Map(), posts: [] });
    }
    const person = people.get(shown);
    appearance.id = person.id;
    person.reading ||= appearance.reading;
    if (appearance.nameEn) tally(person.namesEn, appearance.nameEn);
    if (appearance.affiliations.length > 0) person.posts.push(appearance);
    for (const { name, nameEn } of appearance.affiliations) {
      tally(person.affiliations, name).textEn ||= nameEn;
      if (!englishNames.get(name)) englishNames.set(name, nameEn);
    }
  }
  for (const { shown, listed } of spellings) {
    for (const field of listed ? ['nameKana', 'nameEn', 'onePerson'] : []) shown[field] ||= listed[field];
  }
  for (const person of people.values()) {
    const affiliation = mostFrequent(person.affiliations);
    person.record = {
      id: person.id,
      nameJa: person.shown.name,
      nameKana: person.shown.nameKana || (person.reading ?? ''),
      nameEn: person.shown.nameEn || (mostFrequent(person.namesEn)?.text ?? ''),
      affiliation: affiliation?.text ?? '',
      // A chair has no English cell, and borrows what a colleague wrote.
      affiliationEn: affiliation?.textEn || (englishNames.get(affiliation?.text) ?? ''),
    };
  }
  warnOfPeople(people, { spellings, unsettled });
  return [...people.values()].map(({ record }) => record);
}
