// Gathers the appearances of each name into one person.
import { derivedId, spellingKey } from '../cells/text.js';
import { warnOfPeople } from './doubts.js';
import { readListed } from './listed.js';
import { merge } from './sameness.js';

/** The text that most `{name}` have, with the first English name given for it. Width and spaces make no other text. */
function mostFrequent(entries) {
  if (entries.length < 2) return entries[0];
  const counts = new Map();
  for (const { name, nameEn } of entries) {
    const key = spellingKey(name);
    if (!counts.has(key)) counts.set(key, { name, nameEn, count: 0 });
    counts.get(key).count += 1;
    counts.get(key).nameEn ||= nameEn;
  }
  return [...counts.values()].reduce((best, entry) => (entry.count > best.count ? entry : best));
}

/** Every spelling that the sheet or the program has. Each appearance gets its `spelling`. */
function gatherSpellings(appearances, { listed, spelledAs }) {
  const spellings = new Map();
  function note({ key, name, suffix, exact, nameEn }) {
    if (!spellings.has(key))
      spellings.set(key, { key, name, suffix, exact, listed: listed.get(key), namesEn: [], shown: null });
    const spelling = spellings.get(key);
    spelling.exact ||= exact;
    if (nameEn && !spelling.namesEn.includes(nameEn)) spelling.namesEn.push(nameEn);
    return spelling;
  }
  listed.forEach(note);
  for (const appearance of appearances) {
    const other = spelledAs.get(appearance.key);
    appearance.spelling = note(other ? { ...other, nameEn: appearance.nameEn } : appearance);
  }
  return [...spellings.values()];
}

function toRecord({ id, shown: { name, listed }, appearances }, englishNames) {
  const affiliations = [];
  const namesEn = [];
  for (const appearance of appearances) {
    affiliations.push(...appearance.affiliations);
    if (appearance.nameEn) namesEn.push({ name: appearance.nameEn });
  }
  const affiliation = mostFrequent(affiliations);
  return {
    id,
    nameJa: name,
    nameKana: listed?.nameKana || (appearances.find(({ reading }) => reading)?.reading ?? ''),
    nameEn: listed?.nameEn || (mostFrequent(namesEn)?.name ?? ''),
    affiliation: affiliation?.name ?? '',
    // A chair has no English cell, and borrows what a colleague wrote.
    affiliationEn: affiliation?.nameEn || (englishNames.get(affiliation?.name) ?? ''),
  };
}

/**
 * The people of the program, in the order of `appearances`, each of which gets its `id`. An appearance is a person of
 * a cell, with its `affiliations`. `rows` are those of the people sheet.
 */
export function toPeople(appearances, rows) {
  const spellings = gatherSpellings(appearances, readListed(rows));
  const unsettled = merge(spellings);
  const people = new Map();
  const englishNames = new Map();
  for (const appearance of appearances) {
    const { shown } = appearance.spelling;
    if (!people.has(shown))
      people.set(shown, { id: derivedId('person', shown.key), shown, appearances: [], record: null });
    const person = people.get(shown);
    person.appearances.push(appearance);
    appearance.id = person.id;
    for (const { name, nameEn } of appearance.affiliations) if (!englishNames.get(name)) englishNames.set(name, nameEn);
  }
  // Merged spellings may each have a row in the sheet.
  for (const { shown, listed } of spellings) {
    if (!listed || shown.listed === listed) continue;
    shown.listed ??= listed;
    for (const field of ['nameKana', 'nameEn', 'onePerson']) shown.listed[field] ||= listed[field];
  }
  for (const person of people.values()) person.record = toRecord(person, englishNames);
  warnOfPeople(people, { spellings, unsettled });
  return [...people.values()].map(({ record }) => record);
}
