// The checks on a name once everything around it is gone, and the keys under which names are compared.
import { narrow, oneLine, spellingKey } from '../cells/text.js';
import { Refusal } from '../report.js';
import { isSealed, maskBrackets, unseal } from './listText.js';
import { holdsRole, isJapanese } from './vocabulary.js';

const AFTER_LEAD_BYTE = '[\u0080-\u00bf€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]';
// UTF-8 read as Windows-1252 (PerkoviÄ‡), and UTF-8 read as Shift_JIS (螻ｱ逕ｰ).
const GARBLED = new RegExp(
  `[ÂÃÄÅ]${AFTER_LEAD_BYTE}|[ã-é]${AFTER_LEAD_BYTE}{2}|[縺繧繝]|\\p{sc=Han}(?![ｹﾉﾂ])[｡-｣ｦ-ﾝ]\\p{sc=Han}|[A-Za-z][ﾃﾄ][｡-ｿ][a-z]`,
  'u',
);
// Windows-1252 read as Shift_JIS swallows the letter after an accent: Garc僘.
const KANJI_IN_LATIN = /[A-Za-z]\p{sc=Han}[a-z]|^[A-Za-z .'-]+[a-z]\p{sc=Han}(?: |$)/u;
const LONGEST_JAPANESE_NAME = 40;
const MOST_WORDS = 12;

export const isGarbled = (text) => GARBLED.test(text);

/** Refuses a cell whose text was read in the wrong encoding on its way here. */
export function checkEncoding(text) {
  const garbled = GARBLED.exec(text);
  if (garbled)
    throw new Refusal('people_garbled', { written: unseal(text).substr(Math.max(0, garbled.index - 10), 40) });
  return text;
}

/**
 * `{name, key, suffix, exact}`: a name without its hidden suffix, the key that it shares with spellings of another
 * width or spacing, and whether it was written in braces.
 */
export function identify(written) {
  const suffix = /#\d+$/.exec(narrow(written))?.[0] ?? '';
  const name = unseal(oneLine(written.slice(0, written.length - suffix.length)));
  return { name, key: spellingKey(name) + suffix, suffix, exact: isSealed(written) };
}

function faultOf(even) {
  if (!/\p{L}/u.test(even)) return 'name_missing';
  if (/<\/?[a-z]+[^<>]*>/i.test(even)) return 'name_has_tag';

  if (KANJI_IN_LATIN.test(even)) return 'people_garbled';
  if (holdsRole(even)) return 'name_has_role';
  if (/@\S+\.\p{L}|https?$/u.test(even)) return 'name_has_address';
  if (/[⁰¹²³⁴-⁹]/.test(maskBrackets(even))) return 'name_missing';
  const tooLong = isJapanese(even) ? even.length > LONGEST_JAPANESE_NAME : even.split(/ +/).length > MOST_WORDS;
  return tooLong || even.includes('。') ? 'name_too_long' : undefined;
}

/** As `identify`, and refuses what is no name. */
export function toName(written) {
  const person = identify(written);
  const fault = person.exact ? !person.name.trim() && 'name_missing' : faultOf(narrow(person.name));
  if (fault) throw new Refusal(fault, { written: unseal(written) });
  return person;
}
