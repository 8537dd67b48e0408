import { perProgram } from '../program/lookups.js';
import { familyNameFirst } from './nameParts.js';
import { readingOf } from './romaji.js';
import { KANA_ROWS, kanaRowOf, sortKey } from './sortKeys.js';

/** In Japanese, the group of names in Latin letters. */
export const LATIN = 'latin';
/** The group of names that the program gives no way to order. */
export const OTHER = 'other';

const LETTERS = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ');
const JAPANESE = /[\u3040-\u30ff\u3400-\u9fff]/;

function byReading(reading) {
  const key = sortKey(reading);
  const group = kanaRowOf(key);
  return group && { group, key };
}

function bySpelling(name, group) {
  if (!name || JAPANESE.test(name)) return undefined;
  const key = sortKey(familyNameFirst(name));
  return /^[a-z]/.test(key) ? { group: group ?? key[0].toUpperCase(), key } : undefined;
}

/** A name in Japanese script that has no reading is read from its English form. */
const byRomaji = ({ nameJa, nameEn }) =>
  nameEn && JAPANESE.test(nameJa) ? byReading(readingOf(familyNameFirst(nameEn))) : undefined;

const unplaced = (person) => ({ group: OTHER, key: sortKey(person.nameJa || person.nameEn) });

const ORDERS = {
  ja: {
    groups: [...KANA_ROWS, LATIN, OTHER],
    place: (person) =>
      byReading(person.nameKana || person.nameJa) ??
      byRomaji(person) ??
      bySpelling(person.nameJa, LATIN) ??
      bySpelling(person.nameEn, LATIN) ??
      unplaced(person),
  },
  en: {
    groups: [...LETTERS, OTHER],
    place: (person) =>
      bySpelling(person.nameEn || person.nameJa) ?? { group: OTHER, key: sortKey(person.nameKana || person.nameJa) },
  },
};

const inOrder = (a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : a.row - b.row);

function arrange(program, { groups, place }) {
  const members = new Map(groups.map((id) => [id, []]));
  program.people.forEach((person, row) => {
    const { group, key } = place(person);
    members.get(group).push({ person, key, row });
  });
  return [...members]
    .filter(([, entries]) => entries.length > 0)
    .map(([id, entries]) => ({ id, people: entries.sort(inOrder).map((entry) => entry.person) }));
}

const arranger = (order) => perProgram((program) => arrange(program, order));
const GROUPS = { ja: arranger(ORDERS.ja), en: arranger(ORDERS.en) };

/**
 * Everyone in the program, once, as `{id, people}` groups that are not empty. In Japanese the ids are the kana rows
 * あ to わ, LATIN and OTHER; in English, A to Z by family name and OTHER.
 */
export const nameGroups = (program, language) => GROUPS[language](program);

/**
 * Groups as list rows, `{group}` before each group's `{person}` rows, with the row at which each group `starts`.
 * `only`, if given, is the set of ids to keep.
 */
export function nameRows(groups, only) {
  const rows = [];
  const starts = new Map();
  for (const { id, people } of groups) {
    const kept = only ? people.filter((person) => only.has(person.id)) : people;
    if (kept.length === 0) continue;
    starts.set(id, rows.length);
    rows.push({ group: id, count: kept.length });
    for (const person of kept) rows.push({ person });
  }
  return { rows, starts };
}
