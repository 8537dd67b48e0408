// A column of people is written in one style, so its plain cells settle its doubtful ones.
import { isBare } from './pieces.js';
import { isSpacedReading } from './notes.js';
import { isJapanese } from './vocabulary.js';

const ENOUGH = 3;

const add = (counts, key) => void (counts[key] = (counts[key] ?? 0) + 1);

function commaUse(before, piece, next) {
  if (!isBare(before) || isJapanese(before.even) || isJapanese(piece.even)) return 'lists';
  if (!before.whole) return before.gap === ',' ? undefined : 'inverts';
  if (!piece.whole) return undefined;
  return next?.whole && /[,&]/.test(next.gap) ? 'lists' : 'pairs';
}

/**
 * What cells, each given as its pieces, show of their style: how often a comma `lists` people, `inverts` a name, or
 * stands in `pairs` that could be either; whether a separator `leadsToPlace`; whether brackets hold `readings`;
 * and whether names of one word, such as 山田太郎, are usual: `unspaced`.
 */
export function surveyPieces(cells) {
  const commas = { lists: 0, inverts: 0, pairs: 0 };
  const toPlace = {};
  const toName = {};
  let readings = 0;
  const names = { spaced: 0, unspaced: 0 };
  for (const pieces of cells) {
    pieces.forEach((piece, at) => {
      if (piece.notes.some((note) => isSpacedReading(note.text, piece.even))) readings += 1;
      if (piece.kind === 'name') add(names, piece.even.includes(' ') ? 'spaced' : 'unspaced');
      const before = pieces[at - 1];
      if (before?.kind !== 'name') return;
      if (isBare(before) && piece.kind === 'place') add(toPlace, piece.gap);
      if (isBare(before) && before.whole && piece.whole) add(toName, piece.gap);
      if (piece.kind === 'name' && piece.gap === ',') add(commas, commaUse(before, piece, pieces[at + 1]));
    });
  }
  return {
    ...commas,
    listsByComma: commas.lists + (commas.pairs >= ENOUGH ? commas.pairs : 0) > commas.inverts * 10,
    leadsToPlace: (gap) => toPlace[gap] >= 2 && toPlace[gap] > ENOUGH * (toName[gap] ?? 0),
    readings: readings >= 2,
    unspaced: names.unspaced >= ENOUGH && names.unspaced * 10 > names.spaced,
  };
}

/**
 * Whether lines of people write an affiliation once for a group ('groups'), after each person ('each'), or do not show
 * it (undefined). `own` gives a person's marks or affiliations.
 */
export function surveySharing(lines, own) {
  let groups = 0;
  let repeats = 0;
  for (const people of lines) {
    const held = people.map((person) => own(person).join('\n'));
    if (held.some((text, at) => text && text === held[at - 1]) || (held.at(-1) === '' && held.some(Boolean)))
      repeats += 1;
    else if (held.some((text, at) => text && held[at - 1] === '' && !people[at - 1].unaffiliated)) groups += 1;
  }
  if (Math.max(groups, repeats) < ENOUGH) return undefined;
  return groups > repeats ? 'groups' : 'each';
}
