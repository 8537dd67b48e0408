// The checks on a name once everything around it is gone, and the keys under which names are compared.
import { isGarbled } from '../cells/garbled.js';
import { narrow, oneLine, spellingKey } from '../cells/text.js';
import { Refusal } from '../report.js';
import { isSealed, maskBrackets, unseal } from './listText.js';
import { holdsRole, isJapanese } from './vocabulary.js';

// UTF-8 read as Windows-1252: PerkoviÄ‡. Outside a name, Å before a sign may be the ångström.
const GARBLED_LETTER = /[ÄÅ][¡-¿‚„…†‡ˆ‰‹“”•˜™›]/;
const LONGEST_JAPANESE_NAME = 40;
const MOST_WORDS = 12;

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
  if (/^(同[上左前]?|〃)$/.test(even)) return 'ditto_without_original';
  if (!/\p{L}/u.test(even)) return 'name_missing';
  if (/<\/?[a-z]+[^<>]*>/i.test(even)) return 'name_has_tag';

  // The check on the whole cell lets a garbled Western name pass among Japanese ones.
  if (isGarbled(even) || GARBLED_LETTER.test(even)) return 'people_garbled';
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
