import { toAuthors } from './authors.js';
import { readColumns } from './cells.js';
import { toChairs } from './chairs.js';
import { AUTHORS_EN, AUTHORS_JA, CHAIRS } from './columns.js';
import { toPeople } from './directory.js';

const NOBODY = { people: [], affiliations: [] };

const toReading = ({ name, affiliations, speaker, role }) => ({
  name,
  affiliations: affiliations?.map((affiliation) => affiliation.name) ?? [],
  speaker: Boolean(speaker),
  role,
});

/** One warning for a doubtful cell, which says how it was read. */
function warnOfDoubts(row, cells, people) {
  for (const { field, written, doubts, people: own } of cells) {
    const [code] = doubts;
    if (!code) continue;
    const shown = own.some((person) => person.affiliations) || code.startsWith('speaker') ? people : own;
    row.warn(field, code, { written, reading: shown.map(toReading) });
  }
}

/** A sign such as * or † has a meaning that only the printed legend gives. It is told once, not for each cell. */
function warnOfSigns(appearances) {
  const signed = appearances.filter(({ signs }) => signs.length > 0);
  if (signed.length === 0) return;
  const [{ cell, name }] = signed;
  const signs = [...new Set(signed.flatMap((person) => person.signs))];
  cell.row.warn(cell.field, 'signs_ignored', { signs, name, count: signed.length });
}

/** Refuses a row that names one person twice: it is a slip, or two namesakes who would become one. */
function checkDistinct(row, people) {
  const ids = new Set();
  const again = people.find(({ id }) => ids.has(id) || !ids.add(id));
  if (again) row.error(again.cell.field, 'person_twice', { name: again.name });
}

/**
 * Reads everyone from the rows of the people, sessions and talks sheets. Gives the program's `people`, and the fields
 * that they add to the session or talk of a row.
 */
export function readPeople({ listed, sessions, talks }) {
  const chairs = new Map();
  for (const [row, read] of readColumns(sessions, CHAIRS, { chairs: true })) {
    chairs.set(row, read ? toChairs(row, read) : NOBODY);
    if (read) warnOfDoubts(row, read.cells, chairs.get(row).people);
  }
  const authors = new Map();
  const japanese = readColumns(talks, AUTHORS_JA);
  const english = readColumns(talks, AUTHORS_EN, { otherList: (row) => japanese.get(row)?.list });
  for (const row of talks) {
    const [ja, en] = [japanese.get(row), english.get(row)];
    authors.set(row, ja && en ? toAuthors(row, ja, en) : NOBODY);
    if (ja && en) warnOfDoubts(row, [...ja.cells, ...en.cells], authors.get(row).people);
  }

  const parties = [...chairs, ...authors];
  const appearances = parties.flatMap(([, party]) => party.people);
  const people = toPeople(appearances, listed);
  for (const [row, party] of parties) checkDistinct(row, party.people);
  warnOfSigns(appearances);

  return {
    people,

    chairsOf(row) {
      const party = chairs.get(row).people;
      return {
        chairIds: party.map(({ id }) => id),
        chairDetails: party.map(({ role, affiliations }) => ({ role, affiliation: affiliations[0]?.name ?? '' })),
      };
    },

    authorsOf(row) {
      const { people: party, affiliations } = authors.get(row);

      return {
        speakerIds: party.filter(({ speaker }) => speaker).map(({ id }) => id),
        authorIds: party.map(({ id }) => id),
        affiliations: affiliations.map(({ name }) => name),
        affiliationsEn: affiliations.some(({ nameEn }) => nameEn)
          ? affiliations.map(({ name, nameEn }) => nameEn || name)
          : [],
        authorAffiliations: party.map((person) => person.affiliations.map((own) => affiliations.indexOf(own))),
      };
    },

    /** The column in which a row names a person. */
    fieldOf: (row, id) => (chairs.get(row) ?? authors.get(row)).people.find((person) => person.id === id).cell.field,
  };
}
