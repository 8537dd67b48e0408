// Tidies the pieces of a cell before they are read as people.
import { join } from './commas.js';
import { isRomajiName, isSpacedReading } from './notes.js';
import { isBare } from './pieces.js';
import * as words from './vocabulary.js';

const HAS_KANJI = /\p{sc=Han}/u;

/** The second half of a role in both languages: 症例提示/Case Presenter: 山田 太郎. */
const isRoleInEnglish = (before, piece, next) =>
  piece.gap === '/' &&
  next?.gap === ':' &&
  next.kind === 'name' &&
  /^[^!-~ ]+$/.test(before?.even ?? '') &&
  before.gap !== ':' &&
  isBare(before) &&
  /^[ -~]+$/.test(piece.even);

/** 山田 太郎／ヤマダ タロウ and 山田 太郎 Taro Yamada, in a cell where that separator parts no two people. */
const isSameNameAgain = (before, piece, all) =>
  '/ '.includes(piece.gap) &&
  piece.kind === 'name' &&
  piece.signs.length === 0 &&
  before?.kind === 'name' &&
  isBare(before) &&
  (isSpacedReading(piece.text, before.even) || isRomajiName(piece.even, before.even)) &&
  !all.some((other, at) => at > 0 && other.gap === piece.gap && other.kind === 'name' && HAS_KANJI.test(other.even));

function handOver({ labels, notes }, name) {
  name.labels.push(...labels);
  name.notes.push(...notes);
}

/**
 * Drops titles, "et al." and a name's second script, leaving their marks and brackets to the name before, and joins
 * "Brigham and X Hospital".
 */
export function withoutFillers(all) {
  const pieces = [];
  let inPlace = false;
  for (const [at, piece] of all.entries()) {
    const last = pieces.at(-1);
    inPlace = piece.kind === 'place' || (inPlace && piece.gap === ',' && !piece.whole);
    if (piece.kind === 'title' && all[at + 1]?.gap === ':' && !' ,'.includes(piece.gap)) {
      // The colon of 看護師: 佐藤 花子 goes with the title.
      all[at + 1].gap = piece.gap;
    } else if (isSameNameAgain(last, piece, all)) {
      last.notes.push({ text: piece.text, written: piece.text });
      handOver(piece, last);
      if (!isRomajiName(piece.even, last.even)) last.doubt = 'people_doubtful';
    } else if (piece.kind === 'title' && last?.kind === 'name') {
      const isInitials = !last.whole && piece.gap === ',' && /^[A-Z]\.? ?[A-Z]\.?$/.test(piece.even) && !last.titled;
      const isGivenName =
        last.gap === ',' && /^\p{Lu}\p{Ll}+$/u.test(pieces.at(-2)?.even ?? '') && !pieces.at(-2).titled;
      if (inPlace || (isInitials && !isGivenName && !words.isJapanese(last.even))) {
        pieces.push({ ...piece, kind: 'name' });
      } else {
        last.titled = true;
        handOver(piece, last);
      }
    } else if (piece.kind === 'place' && piece.gap === '&' && pieces.length > 1 && !last.whole && isBare(last)) {
      pieces.push(join(pieces.pop(), piece));
    } else if (
      isRoleInEnglish(last, piece, all[at + 1]) ||
      (last?.kind === 'role' && piece.kind === 'role' && '・/'.includes(piece.gap))
    ) {
      pieces.push({ ...join(pieces.pop(), piece), kind: 'role' });
    } else if (piece.kind !== 'title' && piece.kind !== 'nobody') {
      pieces.push(piece);
    }
  }
  return pieces;
}
