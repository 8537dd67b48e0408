import { toAffiliations } from '../cells/affiliations.js';
import { toAuthors } from '../cells/names.js';
import { narrow, spellingKey } from '../cells/text.js';
import { quote } from '../report.js';
import { checkDistinct } from './people.js';

const NO_AUTHORS = { speakerIds: [], authorIds: [], affiliations: [], affiliationsEn: [], authorAffiliations: [] };

/** Saving as CSV lowers raised numbers, which then pass for a part of the name and of the affiliation. */
function checkBareNumber({ name }, list, row, field) {
  const [number] = /\d+$/.exec(narrow(name)) ?? [];
  if (!number) return;
  const doubt = `${quote(name)} ends in a number. If it points to an affiliation, close it with a bracket`;
  if (list.numbers) {
    row.error(field, `${doubt}: 山田 太郎1).`);
  } else if (narrow(list.names.join(' ')).match(/\d+/g)?.includes(number)) {
    row.warn(field, `${doubt} in both cells: 山田 太郎1) and 1) A大学.`);
  }
}

/** For each author, the positions in the affiliations cell that are theirs. */
function pointIntoList(authors, list, row, field) {
  const numbers = list.numbers ?? list.names.map((_, index) => index + 1);
  const unmarked = authors.every((author) => author.numbers.length === 0);
  const shared = unmarked && (list.names.length === 1 || authors.length === 1);
  if (unmarked && !shared && list.names.length > 1 && authors.length > 0) {
    row.warn(
      field,
      'There are several affiliations, but no author has a number, so none is shown as theirs. Write 山田 太郎1).',
    );
  }
  return authors.map((author) => {
    checkBareNumber(author, list, row, field);
    if (shared) return author.affiliation ? [] : list.names.map((_, index) => index);
    const missing = author.numbers.find((number) => !numbers.includes(number));
    if (missing === undefined) return author.numbers.map((number) => numbers.indexOf(number));
    row.error(
      field,
      `${quote(author.name)} points to affiliation ${missing}, which the affiliations cell does not have. Add it there, or correct the number.`,
    );
    return [];
  });
}

/** The talk's affiliations as `{name, nameEn}`: those of its cell, then those in brackets after a name. */
function gatherAffiliations(authors, authorsEn, list, pointers) {
  const affiliations = list.names.map((name) => ({ name, nameEn: '' }));
  const positions = new Map(list.names.map((name, position) => [spellingKey(name), position]));
  const authorAffiliations = authors.map(({ affiliation }, index) => {
    if (!affiliation) return [...new Set(pointers[index])];
    const key = spellingKey(affiliation);
    if (!positions.has(key)) positions.set(key, affiliations.push({ name: affiliation, nameEn: '' }) - 1);
    return [...new Set([...pointers[index], positions.get(key)])];
  });
  authorAffiliations.forEach((own, index) => {
    if (own.length === 1) affiliations[own[0]].nameEn ||= authorsEn[index]?.affiliation ?? '';
  });
  return { affiliations, authorAffiliations };
}

function checkSameCount(row, field, english, japanese, noun) {
  if (english.length === 0 || english.length === japanese.length) return;
  row.error(
    field,
    `This cell lists ${english.length} and the Japanese lists ${japanese.length}. They are matched by position, so give the same ${noun} in the same order, with ; between them.`,
  );
}

/** The fields of a talk that come from its four columns of authors and affiliations. */
export function readAuthors(row, people) {
  const authorsJa = row.read('authors', toAuthors);
  const listJa = row.read('affiliations', toAffiliations);
  const authorsEn = row.read('authorsEn', toAuthors);
  const listEn = row.read('affiliationsEn', toAffiliations);
  if (!authorsJa || !listJa || !authorsEn || !listEn) return NO_AUTHORS;

  // A talk from abroad may fill in only the English columns.
  const [authors, field] = authorsJa.length > 0 ? [authorsJa, 'authors'] : [authorsEn, 'authorsEn'];
  const list = listJa.names.length > 0 || authors.some((author) => author.affiliation) ? listJa : listEn;
  checkDistinct(authors, row, field);
  const { affiliations, authorAffiliations } = gatherAffiliations(
    authors,
    authorsEn,
    list,
    pointIntoList(authors, list, row, field),
  );
  checkSameCount(row, 'authorsEn', authorsEn, authors, 'people');
  if (listEn.names.length !== list.names.length)
    checkSameCount(row, 'affiliationsEn', listEn.names, affiliations, 'affiliations');
  listEn.names.slice(0, affiliations.length).forEach((name, position) => (affiliations[position].nameEn = name));

  const authorIds = authors.map((author, index) => {
    const own = authorAffiliations[index].map((position) => affiliations[position]);
    return people.add({ ...author, nameEn: authorsEn[index]?.name }, own, row, field);
  });
  const marked = [authors, authorsEn].find((entries) => entries.some((entry) => entry.speaker));
  return {
    speakerIds: marked ? authorIds.filter((_, index) => marked[index]?.speaker) : authorIds.slice(0, 1),
    authorIds,
    affiliations: affiliations.map(({ name }) => name),
    affiliationsEn: affiliations.some(({ nameEn }) => nameEn)
      ? affiliations.map(({ name, nameEn }) => nameEn || name)
      : [],
    authorAffiliations,
  };
}
