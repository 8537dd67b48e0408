// What in a written name is the name, and which part of it is the family's.

const BETWEEN_PARTS = /[\s,，、・･]+/;
// In these capitals only: Do, Ma and Ms can be names, and MR and MS are valve diseases.
const BEFORE_NAME = /^(?:[Dd][Rr]|[Pp]rof(?:essor)?|Mrs?|Ms)(?:\.|$|(?=[ぁ-鿿]))/;
const AFTER_NAME = /^(?:[JS]r|II|III|IV|M\.?D|Ph\.?D|PHD|MPH|MSc|MBBS|DPT|R?PT|RN|F(?:ACC|AHA|ESC|JCC|JCS|RCP))\.?$/;
const POST =
  '(?:名誉|特任|客員)?(?:[准助]?教授|講師|助教)|副?(?:病?院|部|科|医|師|技[師士]|理事|大?会|センター)長|座長|主任';
const POLITE = '先生|せんせい|センセイ|博士|医師|看護師|さん|さま|くん|様|氏|君|殿|-?(?:sensei|san|sama)';
const HONORIFIC = new RegExp(`(?:${POST}|${POLITE})$`, 'i');
// Hospital staff also write 山田Dr and 山田PT.
const PROFESSION_AFTER_JAPANESE = /([々ぁ-鿿])(?:dr|pt|ot|st|ns)\.?$/i;

/** A typed word less its title or honorific: '山田' for 山田先生, and '' for Dr. or PhD. */
export const withoutHonorific = (word) =>
  AFTER_NAME.test(word)
    ? ''
    : word.replace(BEFORE_NAME, '').replace(HONORIFIC, '').replace(PROFESSION_AFTER_JAPANESE, '$1');

const isTitle = (word) => AFTER_NAME.test(word) || word.replace(BEFORE_NAME, '') === '';

/** The parts of a name as the program has it, less Dr., Jr., MD and the like. JohnSmith has two. */
export function nameParts(name) {
  const words = name.split(BETWEEN_PARTS).filter((word) => !isTitle(word));
  return words.length === 1 ? words[0].replace(/([a-z])([A-Z])/g, '$1 $2').split(' ') : words;
}

// YAMADA and ITO are family names, and JM and J.M. are initials. Two letters with a vowel may be either: LI Wei, AJ Smith.
const isCapitals = (word) => /[A-Z]{2}/.test(word) && word === word.toUpperCase() && !word.includes('.');
const isInitials = (word) => /^(?:[A-Z]\.-?)+$|^[^AEIOUYa-z]{1,3}$|^[AEIU][B-DF-HJ-NP-TV-Z]$/.test(word);

/**
 * A name in Latin letters with its family name first, and without titles. That is the part before a comma, or else the
 * word in capitals (YAMADA Taro), or else the last word that is not initials.
 */
export function familyNameFirst(name) {
  const sides = name
    .split(/[,，]/)
    .map((side) => side.split(/\s+/).filter((word) => !isTitle(word)))
    .filter((words) => words.length > 0);
  if (sides.length !== 1) return sides.flat().join(' ') || name;
  const [words] = sides;
  const full = words.filter((word) => !isInitials(word));
  const capitals = full.filter(isCapitals);
  const family = words.lastIndexOf(capitals.length === 1 ? capitals[0] : (full.pop() ?? words[words.length - 1]));
  return [words[family], ...words.filter((_, place) => place !== family)].join(' ');
}
