// A comma, ・ or / stands between two people, or inside one name: Smith, John and ジョン・スミス.
import { surveyPieces } from './style.js';
import { isJapanese, isKatakana } from './vocabulary.js';

const SUFFIX = /^(Jr|Sr|II|III|IV)\.?$/;
const INITIALS = /^(\p{Lu}\.[ -]?){1,3}$|^\p{Lu}{1,2}$/u;
// Yamada T and T. Yamada are whole by themselves.
const WITH_INITIALS = /^\p{Lu}\. ?\p{L}|^\p{L}{2,} \p{Lu}{1,3}$/u;
const PARTICLE = /^(van|von|de|del|della|da|di|dos|du|la|le|al|el|bin|ter|ten) /i;
const DOUBT = 'people_doubtful';

/** One piece of two, with the separator between them as it was written. */
export const join = (first, second, doubt) => ({
  ...second,
  text: first.text + second.joint + second.text,
  even: `${first.even}${second.gap}${second.even}`,
  gap: first.gap,
  joint: first.joint,
  signs: first.signs,
  labels: [...first.labels, ...second.labels],
  parts: (first.parts ?? 1) + 1,
  doubt: first.doubt ?? second.doubt ?? doubt,
});

const doubted = (piece) => ({ ...piece, doubt: piece.doubt ?? DOUBT });

/** Joins what is one name whatever the style: a suffix, initials, or the parts of a name in katakana. */
function joinCertain(run) {
  const names = [];
  for (const piece of run) {
    const last = names.at(-1);
    if (!last || last.parts > 5) {
      names.push(piece);
    } else if (piece.gap === ',') {
      if (SUFFIX.test(piece.even) || (INITIALS.test(piece.even) && !isJapanese(last.even))) {
        const unsure = last.whole && /^\p{Lu}+$/u.test(piece.even) && !SUFFIX.test(piece.even);
        names.push({ ...join(names.pop(), piece, unsure ? DOUBT : undefined), whole: true, settled: true });
      } else names.push(piece);
    } else if (piece.cut) {
      names.push(piece.whole ? doubted(piece) : join(names.pop(), piece, DOUBT));
    } else if (piece.gap !== '&' && !last.whole && !piece.whole && !(isJapanese(last.even) && isJapanese(piece.even))) {
      const unsure = piece.gap === '/' || last.parts > 2 || (last.parts && isJapanese(last.even + piece.even));
      names.push(join(names.pop(), piece, unsure ? DOUBT : undefined));
    } else {
      names.push(piece);
    }
  }
  return names;
}

const isWhole = (piece) => piece.whole || piece.parts > 1 || (isJapanese(piece.even) && piece.even.length > 1);

/** Lopes Moreira, Ana Clara or Taro Yamada, Hanako Sato: only the rest of the cell or column can tell. */
function readPair([first, second], { style, pieces, cell }) {
  if (WITH_INITIALS.test(first.even) || WITH_INITIALS.test(second.even)) return [first, second];
  if (PARTICLE.test(first.even)) return [join(first, second)];
  const own = (cell.style ??= surveyPieces([pieces]));
  if (own.inverts > 0) return [join(first, second)];
  if (own.lists > 0) return [first, second];
  const allPairs = own.pairs > 1 && own.pairs * 2 === pieces.length;
  if (style.listsByComma && !allPairs) return [first, second];
  return style.inverts > style.lists || allPairs ? [join(first, second, DOUBT)] : [first, doubted(second)];
}

/** Names in Latin letters or katakana with nothing but commas between them. */
function readCommas(names, context) {
  if (names.length === 2 && names.every(isWhole)) {
    const inList = context.inList || names.some((piece) => piece.parts || isKatakana(piece.even));
    return inList ? names : readPair(names, context);
  }
  if (names.length === 1 || names.every(isWhole)) return names;
  if (names.length === 2) {
    const [first, second] = names;
    // Mary Holt, Google has the shape of Lopes Moreira, Ana.
    const inverts = context.style.inverts > context.style.lists;
    const unsure = first.whole ? !inverts && !PARTICLE.test(first.even) : second.whole && context.style.listsByComma;
    return [join(first, second, unsure ? DOUBT : undefined)];
  }
  const pairs = names.filter((_, at) => at % 2 === 0).map((first, at) => [first, names[at * 2 + 1]]);
  if (pairs.every(([first, second]) => second && !(isWhole(first) && isWhole(second)))) {
    return pairs.map(([first, second]) => join(first, second, DOUBT));
  }
  return names.map((piece) => (isWhole(piece) ? piece : doubted(piece)));
}

/** The names in a run of pieces that have only commas, ・, /, "and" or spaces between them. */
export function toNames(run, context) {
  if (run.length === 1) return run;
  const groups = [];
  for (const piece of joinCertain(run)) {
    const last = groups.at(-1)?.at(-1);
    const mayInvert = last && piece.gap === ',' && ![last, piece].some((one) => one.settled || isJapanese(one.even));
    if (mayInvert) groups.at(-1).push(piece);
    else groups.push([piece]);
  }
  const names = groups.flatMap((group) => readCommas(group, { ...context, inList: groups.length > 1 }));
  // 山田, 太郎 and 山田 マリア・テレサ may each be one person.
  const isShort = (piece) => isJapanese(piece.even) && piece.even.length <= 2;
  const unsure = (piece) => !isWhole(piece) || (names.every(isShort) && context.style.lists < 3);
  return names.length > 1 ? names.map((piece) => (unsure(piece) ? doubted(piece) : piece)) : names;
}
