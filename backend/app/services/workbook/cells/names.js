import { plainText } from '@congress/core/text/markup.js';
import { quote, Refusal } from '../report.js';
import { isBalanced, maskBrackets, splitAt } from './brackets.js';
import { isNothing, narrow, oneLine, resolveReferences, spellingKey, toTagged } from './text.js';

// Affiliation numbers: 1,2) or 1)2) or 1-3), in <sup> tags, or as raised digits. Counts are bounded to keep matching linear.
const LIST = String.raw`\d{1,3}(?:(?: ?\))? ?[,、・･~–-] ?\d{1,3}|\) ?\d{1,3}){0,30}`;
const RAISED = '[⁰¹²³⁴-⁹]';
const NUMBERS = String.raw`<sup> ?\(?${LIST} ?\)? ?</sup>\)?|${RAISED}{1,3}(?:(?:[⁾)]?[,˒]|[⁾)])${RAISED}{1,3}){0,30}[⁾)]?|${LIST}\)`;
const SEPARATOR = new RegExp(String.raw`(${NUMBERS})(?: ?[,・･;、､\n]|$)|[;、､\n]`, 'gi');
const LAST_NUMBERS = new RegExp(String.raw`(?:${NUMBERS})$`, 'i');
const ONLY_NUMBERS = new RegExp(`^${LIST}$`);
const SPEAKER = /^[○〇◯◎★●]\s*/;
const ORDINARY_CHAIR = /^(座長|chair(s|person)?)$/i;
const LONGEST_ENTRY = 500;
const LONGEST_RANGE = 30;

/** The text of a list of people or affiliations. Of Excel's own formatting, only raised numbers mean something here. */
export const toListText = (cell) =>
  resolveReferences(cell.marked?.replace(/<\/?(I|SUB)>/g, '') ?? toTagged(cell))
    .replace(/<br ?\/?>/gi, '\n')
    .replace(/<\/sup>( ?[,，]? ?)<sup>/gi, '$1')
    // Whatever is typed after a raised number comes out raised too.
    .replace(/([\s,，、・;；]{1,5})(<\/sup>)/gi, '$2$1')
    .replace(/<sup>([^\d０-９<>]{0,5})<\/sup>/gi, '$1');

function parseNumbers(text) {
  const ranges = text.normalize('NFKC').matchAll(/(\d+)(?:(?: ?\))? ?[~–-] ?(\d+))?/g);
  return [...ranges].flatMap(([, from, to = from]) =>
    to - from < 0 || to - from > LONGEST_RANGE
      ? [Number(from), Number(to)]
      : Array.from({ length: to - from + 1 }, (_, step) => Number(from) + step),
  );
}

/** A name without its hidden suffix, and the key that every spelling of it shares. */
export function identify(written) {
  const suffix = /#\d+$/.exec(narrow(written));
  const name = oneLine(suffix ? written.slice(0, suffix.index) : written);
  return { name, key: spellingKey(name) + (suffix?.[0] ?? '') };
}

// 山田 太郎, 佐藤 花子 is two people, while Smith, John and ジョン・スミス are one each.
function holdsSeveral(name) {
  if (/\) ?[,・･/]/.test(name)) return true;
  const parts = name.split(/[,・･/]/).map((part) => part.trim());
  const japanese = parts.filter((part) => /\p{sc=Han}|\p{sc=Hiragana}/u.test(part));
  const western = parts.filter((part) => /^\p{Lu}[\p{L}.'-]* .*\p{Lu}\p{L}+$/u.test(part));
  return japanese.length > 1 || (name.includes(',') && japanese.length + western.length > 1);
}

// Lists that lack a separator of ours. A long name or a study group can look the same, so these are only warned of.
const LIST_SHAPES = [
  // Taro Yamada and Hanako Sato
  /(^| )(and|&) /,
  // Yamada T, Sato H
  / \p{Lu}{1,3}\.?, ?\p{L}+ \p{Lu}/u,
  // 山田 太郎 佐藤 花子, or 山田太郎 佐藤花子
  /\p{sc=Han} +\S+ +\p{sc=Han}+ +\S|\p{sc=Han}{4} +\p{sc=Han}{4}/u,
  // 山田 太郎 (A大学) 佐藤 花子
  /(\p{L} +\p{L}+|\p{sc=Han}{4}) ?\([^()]*\) ?\p{L}/u,
];

export const mayBeSeveral = (name) => LIST_SHAPES.some((shape) => shape.test(narrow(name)));

function checkName(written, entry) {
  const name = narrow(written);
  const refuse = (cause) => {
    throw new Refusal(`${quote(entry)} ${cause}`);
  };
  if (!/\p{L}/u.test(name))
    refuse('has no name. Write the name before its affiliation or number, with no separator between them.');
  if (/<\/?[a-z]+[^<>]*>/i.test(name)) refuse('has a tag in the name. Remove it, and put ; between people.');
  if (/\d\)|\d,\d|[⁰¹²³⁴-⁹]/.test(maskBrackets(name))) {
    refuse(
      'has an affiliation number in the name. Write numbers after the name, as in 山田 太郎1,2), and put ; between people.',
    );
  }
  if (/^.+[○◯◎★●]/.test(name) || holdsSeveral(name))
    refuse('seems to be more than one person. Put ; or 、 between people.');
  if (!isBalanced(name)) refuse('has a bracket without its partner. Add or remove the bracket.');
}

function parseEntry(entry, withRole) {
  if (entry.length > LONGEST_ENTRY)
    throw new Refusal(`${quote(entry)} is too long for one person. Put ; between people.`);
  let rest = entry;
  let role = '';
  const colon = withRole ? maskBrackets(narrow(rest)).indexOf(':') : -1;
  if (colon >= 0) [role, rest] = [rest.slice(0, colon).trim(), rest.slice(colon + 1).trim()];
  const speaker = SPEAKER.test(rest);
  rest = rest.replace(SPEAKER, '');

  let affiliation = '';
  let numbers = [];
  const bracket = /[([【〔]_*[)\]】〕]$/.exec(maskBrackets(narrow(rest)));
  if (bracket && isBalanced(narrow(rest.slice(bracket.index)))) {
    affiliation = oneLine(plainText(rest.slice(bracket.index + 1, -1)));
    rest = rest.slice(0, bracket.index).trim();
    if (ONLY_NUMBERS.test(narrow(affiliation))) [numbers, affiliation] = [parseNumbers(affiliation), ''];
  }
  const masked = maskBrackets(narrow(rest));
  const last = LAST_NUMBERS.exec(masked);
  if (last) {
    // In 山田 太郎#21) the first digit is the namesake's suffix.
    const start = last.index + (masked[last.index - 1] === '#' ? 1 : 0);
    const found = parseNumbers(rest.slice(start));
    if (found.length > 0) [numbers, rest] = [[...found, ...numbers], rest.slice(0, start).trim()];
  }

  const person = identify(rest);
  checkName(person.name, entry);
  return { ...person, speaker, role: ORDINARY_CHAIR.test(role) ? '' : role, affiliation, numbers };
}

function parsePeople(cell, withRole) {
  const text = toListText(cell);
  if (isNothing(text)) return [];
  return splitAt(text, maskBrackets(narrow(text)), SEPARATOR).map((entry) => parseEntry(entry, withRole));
}

/** Each person as `{name, key, speaker, affiliation, numbers}`. */
export const toAuthors = (cell) => parsePeople(cell, false);

/** As `toAuthors`, with a `role`. */
export function toChairs(cell) {
  const chairs = parsePeople(cell, true);
  const numbered = chairs.find((chair) => chair.numbers.length > 0);
  if (numbered) {
    throw new Refusal(
      `${quote(numbered.name)} has an affiliation number, but sessions have no list to point into. Write 山田 太郎 (所属).`,
    );
  }
  return chairs;
}
