// What is doubtful about the people of a whole program. Each doubt is told once.
import { fold } from '@congress/core/text/fold.js';
import { isLatin } from './sameness.js';
import { INSTITUTION_JA } from './vocabulary.js';

const FEWEST_FOR_AN_INDEX = 10;
const MOST_POSTS_COMPARED = 20;
const FIRST_INSTITUTION = new RegExp(`^.{2,}?(?:${INSTITUTION_JA})`);
const COMMON_WORDS = /^(the|of|and|for|univ\w*|inst\w*|hosp\w*|dep\w*|cent\w*|national|research|medical|school|inc)$/;

const warnAt = ({ cell }, code, params) => cell.row.warn(cell.field, code, params);

/** Ignores variant kanji, accents, hyphens and dots and, in Latin letters, the order of the words. */
function likeness({ name, suffix }) {
  if (!isLatin(name)) return fold(name).replace(/[-,・.]/g, '') + suffix;
  const words = name.split(/[\s,，・･.]+/).map((word) => fold(word).replaceAll('-', ''));
  return words.sort().join('') + suffix;
}

function warnOfAlike(people, unsettled) {
  const groups = new Map();
  for (const shown of people.keys()) {
    const key = likeness(shown);
    if (groups.has(key)) groups.get(key).push(shown);
    else groups.set(key, [shown]);
  }
  for (const group of [...groups.values(), ...unsettled]) {
    if (group.length < 2) continue;
    const present = group.filter((shown) => people.has(shown) && !shown.exact);
    const places = present.map((shown) => people.get(shown).record.affiliation);
    // Rows of their own in the people sheet, and different workplaces, say that they are not one.
    const areApart = present.every((shown, at) => shown.listed && places[at]) && new Set(places).size === places.length;
    if (present.length < 2 || areApart) continue;
    warnAt(people.get(present[1]).appearances[0], 'names_alike', {
      names: present.map(({ name, suffix }) => name + suffix),
    });
  }
}

function isShortFor(short, long) {
  let at = 0;
  for (const character of long) if (short.startsWith(character, at)) at += character.length;
  return at >= short.length;
}

/** 京大 and 京都大学 are one place, as are two departments of one. NAIST and 奈良先端大 cannot be told apart. */
function mayBeOnePlace(a, b) {
  if (isLatin(a) !== isLatin(b)) return true;
  const stems = (name) => name.split(/[/／,，、・]/).map((part) => fold(FIRST_INSTITUTION.exec(part)?.[0] ?? part));
  const telling = (name) => (name.toLowerCase().match(/\p{L}{3,}/gu) ?? []).filter((word) => !COMMON_WORDS.test(word));
  if (isLatin(a) && telling(a).some((word) => telling(b).includes(word))) return true;
  const abbreviates = (one, other) => stems(one).some((stem) => stem && isShortFor(stem, fold(other)));
  return abbreviates(a, b) || abbreviates(b, a);
}

/** The first appearance whose affiliations have nothing in common with the earlier ones. */
function findStranger({ appearances, shown }) {
  if (appearances.length < 2 || shown.listed?.onePerson) return undefined;
  const known = new Set();
  return appearances.find(({ affiliations }) => {
    if (affiliations.length === 0 || known.size + affiliations.length > MOST_POSTS_COMPARED) return false;
    const names = affiliations.map(({ name }) => name.slice(0, 200));
    const isKnown = (name) => known.has(name) || [...known].some((other) => mayBeOnePlace(name, other));
    const isStrange = known.size > 0 && !names.some(isKnown);
    for (const name of names) known.add(name);
    return isStrange;
  });
}

function warnOfNamesakes(people) {
  const found = people.map((person) => [person, findStranger(person)]).filter(([, stranger]) => stranger);
  if (found.length === 0) return;
  warnAt(found[0][1], 'possible_namesakes', {
    people: found.map(([{ shown, appearances }, stranger]) => ({
      name: shown.name + shown.suffix,
      affiliations: [appearances.find(({ affiliations }) => affiliations.length > 0), stranger].map(
        ({ affiliations }) => affiliations[0].name,
      ),
    })),
  });
}

function warnOfLostCharacters(people) {
  for (const { shown, appearances } of people) {
    const [first] = appearances;
    if (/[?？〓]/.test(shown.name)) warnAt(first, 'name_lost_character', { name: shown.name });
    if (/\p{Co}/u.test(shown.name)) warnAt(first, 'name_private_character', { name: shown.name });
  }
}

function warnOfNoReadings(people) {
  const inKanji = people.filter(({ record }) => /\p{sc=Han}/u.test(record.nameJa));
  const unread = inKanji.filter(({ record }) => !record.nameKana);
  if (inKanji.length < FEWEST_FOR_AN_INDEX || unread.length * 2 <= inKanji.length) return;
  const unordered = unread.filter(({ record }) => !record.nameEn).length;
  warnAt(unread[0].appearances[0], 'readings_missing', { count: unread.length, total: inKanji.length, unordered });
}

function warnOfUnused(people, spellings) {
  const unused = spellings.filter(({ listed, shown }) => listed && !people.has(shown)).map(({ listed }) => listed);
  if (unused.length === 0) return;
  unused[0].row.warn('nameJa', 'listed_unused', { people: unused.map(({ name, row }) => ({ name, row: row.number })) });
}

/** `people` are by the spelling that they are shown under. */
export function warnOfPeople(people, { spellings, unsettled }) {
  const all = [...people.values()];
  warnOfAlike(people, unsettled);
  warnOfNamesakes(all);
  warnOfLostCharacters(all);
  warnOfNoReadings(all);
  warnOfUnused(people, spellings);
}
