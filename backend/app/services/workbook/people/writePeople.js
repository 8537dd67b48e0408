// The inverse of readPeople: one plain way to write anyone, which reads back the same in any program.
import { derivedId, spellingKey } from '../cells/text.js';
import { Refusal } from '../report.js';
import { toList, withoutList } from './affiliations.js';
import { toLine } from './line.js';
import { toListText } from './listText.js';
import { toPieces } from './pieces.js';
import { isLatin } from './sameness.js';
import { surveyPieces } from './style.js';

const HIGHEST_SUFFIX = 9999;
const NO_STYLE = surveyPieces([]);

const asReference = (character) => `&#${character.charCodeAt(0)};`;
const escape = (text) => text.replace(/&(?=#?\w+;)/g, asReference);
const braced = (text) => `{${escape(text).replace(/[{}｛｝]/g, asReference)}}`;

/** The last person of a cell that has `count` and leaves no doubt. */
function readLast(text, count, chairs) {
  const pieces = toPieces(withoutList(toListText(text))[0], true);
  const { people, doubts } = toLine(pieces, { style: NO_STYLE, chairs });
  return doubts.size === 0 && people.length === count && people.at(-1).signs.length === 0 ? people.at(-1) : {};
}

/** Writes a text as it is where `readsBack` says so, and otherwise in braces. */
function plainOrBraced(readsBack) {
  const written = new Map();
  function isPlain(text) {
    try {
      return !/^[#※○〇◯]|[{}｛｝]/.test(text) && readsBack(text);
    } catch (error) {
      if (error instanceof Refusal) return false;
      throw error;
    }
  }
  return (text) => written.get(text) ?? written.set(text, isPlain(text) ? text : braced(text)).get(text);
}

const nameReadsBack = (name) =>
  !/[\d０-９]/.test(name) && readLast(name, 1).name === name && readLast(`林; ${name} ()`, 2).name === name;

const roleReadsBack = (role) =>
  readLast(`${role}: 森`, 1, true).role === role && readLast(`座長: 林; ${role}: 森`, 2, true).role === role;

const bracketReadsBack = (place) => String(readLast(`林 (${place})`, 1, true).places) === place;

const itemReadsBack = (place) =>
  [place, `1) ${place}\n2) ${place}`].every((text, index) => {
    const { names } = toList(toListText(text), true);
    return names.length === index + 1 && names.every((name) => name === place);
  });

/** A namesake's suffix is not stored, but the id was made from it. */
function findSuffix({ id, nameJa }) {
  const fits = (suffix) => derivedId('person', spellingKey(nameJa) + suffix) === id;
  if (fits('')) return '';
  for (let number = 0; number <= HIGHEST_SUFFIX; number += 1) {
    const suffix = [`#${number}`, `#0${number}`].find(fits);
    if (suffix) return suffix;
  }
  return '';
}

/** Each person's name as a cell has it. Braces keep apart those whom the importer would take for one. */
function writeNames(people) {
  const wordsOf = (name) =>
    String(
      name
        .normalize('NFKC')
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean)
        .sort(),
    );
  const claims = new Map();
  for (const { nameJa, nameEn } of people) {
    for (const key of new Set([nameJa, nameEn].map(wordsOf))) claims.set(key, (claims.get(key) ?? 0) + 1);
  }
  const writeName = plainOrBraced(nameReadsBack);
  return new Map(
    people.map((person) => {
      const { id, nameJa } = person;
      const isClaimed = isLatin(nameJa) && claims.get(wordsOf(nameJa)) > 1;
      return [id, (isClaimed ? braced(nameJa) : writeName(nameJa)) + findSuffix(person)];
    }),
  );
}

/**
 * The cells for the people of a program, by column: `listed` are the rows of the people sheet, and `chairsOf` and
 * `authorsOf` give those of a session and a talk.
 */
export function writePeople({ people }) {
  const names = writeNames(people);
  const byId = new Map(people.map((person) => [person.id, person]));
  const [writeRole, writeBracket, writeItem] = [roleReadsBack, bracketReadsBack, itemReadsBack].map(plainOrBraced);
  const untranslated = new Set(people.filter((person) => !person.affiliationEn).map((person) => person.affiliation));

  /** A talk repeats the Japanese where it has no English. Whether that was typed shows in its authors. */
  function englishOf({ affiliations, affiliationsEn, authorIds }) {
    const typed = new Set(authorIds.map((id) => byId.get(id).affiliationEn));
    const english = affiliationsEn.map((name, at) => (name !== affiliations[at] || typed.has(name) ? name : ''));
    if (english.some(Boolean)) return english;
    return affiliationsEn.map((name) => (untranslated.has(name) ? '' : name));
  }

  const numbered = (items) => items.map((item, at) => `${at + 1}) ${item ? writeItem(item) : '-'}`).join('\n');

  return {
    listed: people.map(({ id, nameKana, nameEn }) => ({
      nameJa: names.get(id),
      nameKana: escape(nameKana),
      nameEn: escape(nameEn),
    })),

    chairsOf({ chairIds, chairDetails }) {
      const [withRoles, withPlaces] = ['role', 'affiliation'].map((key) => chairDetails.some((chair) => chair[key]));
      const chairs = chairDetails.map(({ role, affiliation }, at) => {
        const before = withRoles ? `${role ? writeRole(role) : '座長'}: ` : '';
        const after = withPlaces ? ` (${affiliation && writeBracket(affiliation)})` : '';
        return before + names.get(chairIds[at]) + after;
      });
      return { chairs: chairs.join('; ') };
    },

    authorsOf(talk) {
      const authors = talk.authorIds.map((id, at) => {
        const numbers = talk.authorAffiliations[at].map((position) => position + 1);
        const marks = numbers.length > 0 ? ` ${numbers})` : talk.affiliations.length > 0 ? ' ()' : '';
        return (talk.speakerIds.includes(id) ? '○' : '') + names.get(id) + marks;
      });
      return {
        authors: authors.join('; '),
        affiliations: numbered(talk.affiliations),
        affiliationsEn: numbered(englishOf(talk)),
      };
    },
  };
}
