import { identify, mayBeSeveral } from '../cells/names.js';
import { derivedId, spellingKey, toLine } from '../cells/text.js';
import { quote } from '../report.js';

const NAMES_SHOWN = 10;

/** Counts spellings. Those that differ only in width or spaces count as one, under the first. */
function tally(counts, text) {
  if (!text) return undefined;
  const key = spellingKey(text);
  if (!counts.has(key)) counts.set(key, { text, count: 0 });
  const entry = counts.get(key);
  entry.count += 1;
  return entry;
}

function mostFrequent(counts) {
  let best;
  for (const entry of counts?.values() ?? []) if (!best || entry.count > best.count) best = entry;
  return best;
}

function readListed(rows) {
  const listed = new Map();
  for (const row of rows) {
    const written = row.require('nameJa', toLine);
    const details = { nameKana: row.read('nameKana', toLine), nameEn: row.read('nameEn', toLine) };
    if (!written) continue;
    const { name, key } = identify(written);
    if (!listed.has(key)) listed.set(key, { row, name, ...details });
    const first = listed.get(key);
    for (const [field, value] of Object.entries(details)) {
      first[field] ||= value;
      if (value && spellingKey(value) !== spellingKey(first[field])) {
        row.error(
          field,
          `Row ${first.row.number} gives ${quote(name)} as ${quote(first[field])}. Keep one row or, for a namesake, write ${name}#2 here and in the program.`,
        );
      }
    }
  }
  return listed;
}

function warnOfUnused(listed, seen) {
  const unused = [...listed].filter(([key]) => !seen.has(key)).map(([, entry]) => entry);
  if (unused.length === 0) return;
  const names = unused.slice(0, NAMES_SHOWN).map(({ name, row }) => `${quote(name)} (row ${row.number})`);
  const more = unused.length > NAMES_SHOWN ? ` and ${unused.length - NAMES_SHOWN} more` : '';
  unused[0].row.warn(
    'nameJa',
    `Left out because no session or talk has them: ${names.join(', ')}${more}. Check the spelling if they should appear.`,
  );
}

function warnOfOddName(name, row, field) {
  const warn = (doubt) => row.warn(field, `${quote(name)} ${doubt}`);
  if (/[?？〓]/.test(name))
    warn('may have lost a character when it was saved as Shift_JIS. Save as .xlsx or "CSV UTF-8".');
  if (/\p{Co}/u.test(name)) warn('has a user-defined character (外字), which phones cannot show. Use a standard one.');
  if (mayBeSeveral(name)) warn('was read as one name. If it is part of a list, put only ; or 、 between people.');
}

/** Gathers the appearances of each name into one person. `rows` are those of the people sheet. */
export function createPeople(rows) {
  const listed = readListed(rows);
  const seen = new Map();
  const englishNames = new Map();

  return {
    /** Notes one appearance, with its affiliations as `{name, nameEn}`, and gives the person's id. */
    add({ key, name, nameEn }, affiliations, row, field) {
      if (!seen.has(key)) {
        seen.set(key, { id: derivedId('person', key), name, affiliations: new Map() });
        warnOfOddName(name, row, field);
      }
      const person = seen.get(key);
      if (nameEn) tally((person.namesEn ??= new Map()), nameEn);
      const before = person.affiliations.size;
      for (const affiliation of affiliations) {
        tally(person.affiliations, affiliation.name).textEn ||= affiliation.nameEn;
        if (!englishNames.get(affiliation.name)) englishNames.set(affiliation.name, affiliation.nameEn);
      }
      // Two posts held at once are no sign of a namesake. A new one in a later appearance may be.
      if (before > 0 && person.affiliations.size > before) person.differsAt ??= { row, field };
      return person.id;
    },

    finish() {
      warnOfUnused(listed, seen);
      return [...seen].map(([key, { id, name, namesEn, affiliations, differsAt }]) => {
        differsAt?.row.warn(
          differsAt.field,
          `${quote(name)} appears with several affiliations: ${[...affiliations.values()].map(({ text }) => quote(text)).join(', ')}. If these are different people, write one of them as ${name}#2.`,
        );
        const entry = listed.get(key);
        const affiliation = mostFrequent(affiliations);
        return {
          id,
          nameJa: entry?.name ?? name,
          nameKana: entry?.nameKana ?? '',
          nameEn: entry?.nameEn || (mostFrequent(namesEn)?.text ?? ''),
          affiliation: affiliation?.text ?? '',
          // A chair has no English cell, and borrows what a colleague wrote.
          affiliationEn: affiliation?.textEn || (englishNames.get(affiliation?.text) ?? ''),
        };
      });
    },
  };
}

/** Refuses a cell that names one person twice: it is a slip, or two namesakes who would become one. */
export function checkDistinct(entries, row, field) {
  const keys = new Set();
  for (const { key, name } of entries) {
    if (keys.has(key))
      row.error(field, `${quote(name)} is in this cell twice. Remove one or, for a namesake, write ${name}#2.`);
    keys.add(key);
  }
}
