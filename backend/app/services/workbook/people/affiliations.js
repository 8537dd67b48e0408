// A list of affiliations, in its own cell or among the names.
import { isNothing, narrow } from '../cells/text.js';
import { Refusal } from '../report.js';
import { maskBrackets, splitOutside, tidy, trimSeparators, unseal } from './listText.js';
import { toLabels } from './marks.js';
import { INSTITUTION_JA, isInstitution, isPlace } from './vocabulary.js';

const MARK =
  /<sup>[*※ ]*(?:\d{1,3}|[a-z])[. ]*<\/sup>\)?|[*※]?\d{1,3}\)|⁽?[⁰¹²³⁴-⁹]{1,3}[⁾)]?|[①-⑳]|[*※]\d{1,2}(?!\d)/gi;
// These could be part of a name, so they count only in a list that starts with them, and after a separator.
const WEAK_MARK = /(?<=^|[\s;、､,/・])(?:\d{1,3}[.:](?!\d)|[([]\d{1,3}[)\]])/g;
const SIGN = /[*†‡§]{1,4}/g;
// And these only where the people have numbers, and only as far as they count up from 1.
const BARE_BEFORE = /(?<=^|[\s;、､,/・])(?<!第 )\d{1,2}(?!\d|st\b|nd\b|rd\b|th\b)/g;
const BARE_AFTER = /(?<![\d第])\d{1,2}(?=$|[\s;、､,/・])/g;

export const NO_LIST = { names: [], labels: null };

const toName = (text) => tidy(trimSeparators(text));

function countingUp(matches) {
  let next = 1;
  return [...matches].filter(([number]) => Number(number) === next && (next += 1));
}

function findMarks(text, pointedAt) {
  const even = narrow(text);
  const weak = [...even.matchAll(WEAK_MARK)];
  if (weak[0]?.index === 0) return weak;
  const masked = maskBrackets(even);
  const marks = [...masked.matchAll(MARK)];
  if (marks.length > 0 || !pointedAt) return marks;
  const spansAll = (found) => found[0]?.index === 0 || found.at(-1)?.index + found.at(-1)?.[0].length === text.length;
  const before = countingUp(masked.matchAll(BARE_BEFORE));
  if (before[0]?.index === 0) return before;
  return [countingUp(masked.matchAll(BARE_AFTER)), [...masked.matchAll(SIGN)]].find(spansAll) ?? [];
}

/**
 * `{names, labels}`. The mark stands before each name, `1) A 2) B`, or after it, `A1) B2)`. A list without marks is
 * separated by `;` or line breaks, and has `labels: null`. `pointedAt` says that the people carry marks.
 */
export function toList(text, pointedAt) {
  if (isNothing(text)) return NO_LIST;
  const marks = findMarks(text, pointedAt);
  if (marks.length === 0) {
    return { names: splitOutside(text, /[;\n]/g).map(toName).filter(Boolean).map(createDittoReader()), labels: null };
  }
  const ends = [0, ...marks.map((mark) => mark.index + mark[0].length)];
  const between = ends.map((end, index) => toName(text.slice(end, marks[index]?.index)));
  const names = between[0] === '' ? between.slice(1) : between.slice(0, -1);
  if (names.includes('') || (between[0] !== '' && between.at(-1) !== '')) {
    throw new Refusal('affiliations_misnumbered', { written: unseal(text) });
  }
  const labels = marks.map(([mark]) => toLabels(mark)[0]);
  const seen = new Set();
  const repeated = labels.find((label) => seen.has(label) || !seen.add(label));
  if (repeated) throw new Refusal('affiliation_number_twice', { label: repeated });
  return { names: names.map(createDittoReader()), labels };
}

const DITTO =
  /^(?:同上?$|〃$|[同〃][\s・]+|同(?=院|大学|病院|センター|研究所)|同(?=.*(?:[科部室課]|センター|講座|病棟)$))/;
const INSTITUTIONS = new RegExp(`^.*(?:${INSTITUTION_JA})院?`);
const LONGEST_DITTO = 200;

/** What 同 stands for after `previous`: A病院 in A病院 内科 and in A病院内科. */
function parentOf(previous) {
  const head = previous.replace(/\s\S*$/, '');
  const last = previous.slice(head.length);
  if (last && !/病院|大学(?!院)/.test(last) && (isInstitution(head) || !isInstitution(last))) return head;
  return INSTITUTIONS.exec(previous)?.[0] ?? previous;
}

function resolveDitto(name, previous) {
  const ditto = name.length <= LONGEST_DITTO && DITTO.exec(name);
  if (!ditto) return name;
  const rest = name.slice(ditto[0].length);
  const [kind] = ditto[0] === '同' ? (/^(院|大学院?|病院|センター|研究所)/.exec(rest) ?? []) : [];
  // 同志社大学 医学部 and 同愛記念病院 内科 are names of their own.
  if (ditto[0] === '同' && !kind && /大学|病院|医院|クリニック|会\s/.test(rest)) return name;
  if (!previous || previous.length > LONGEST_DITTO) throw new Refusal('ditto_without_original', { written: name });
  if (!rest) return previous;
  // A 大学院 is neither the 大学 nor the 院 that is meant.
  const at = kind ? (kind === '大学院' ? previous : previous.replaceAll('大学院', '___')).lastIndexOf(kind) : -1;
  return at >= 0 ? previous.slice(0, at) + rest : `${parentOf(previous)} ${rest}`;
}

/** Gives each affiliation of a cell in turn as it is shown, with 同 ("the same") spelt out from the one before. */
export function createDittoReader() {
  let previous;
  return (name) => (previous = unseal(resolveDitto(name, previous)));
}

const FIRST_MARK = String.raw`(?:<sup>[* ]*[1a][. ]*</sup>|¹|①|[*※]1(?!\d)|1[.:])`;
const LIST_BELOW = new RegExp(String.raw`\n[ (]*(?:${FIRST_MARK}|1\))\s?[^\s,;、)]`, 'i');
// Its own 1) would close the bracket around it, so this list is known by reaching to the end of the cell.
const LIST_IN_BRACKET = /\( ?1\) ?[^\s,;、・(](?=[^]*\D\)$)/;
const BRACKETED_LIST = new RegExp(
  String.raw`^ ?(?:${FIRST_MARK}|1 ?\p{L}[^]*[,;、・/] ?2 ?\p{L})|(?:</sup>|[¹²³⁴-⁹①-⑳]) ?$`,
  'iu',
);

const HAS_FIRST_MARK = new RegExp(String.raw`${FIRST_MARK}|(?<!\d)1\)`, 'i');

/** Where a list ends that stands above the names, as in a book of abstracts, or 0. */
function endOfListAbove(even) {
  const lines = even.split('\n');
  const count = lines.findIndex((line) => !isPlace(line));
  const startsWithPlace = isPlace(/^(?:\(?1\) ?)?([^ (]*)/.exec(even)[1]);
  if (count < 1 || !startsWithPlace || !HAS_FIRST_MARK.test(lines[0]) || lines.slice(count).some(isPlace)) return 0;
  return lines.slice(0, count).join('\n').length;
}

/** Takes a numbered list of affiliations out of a cell of people: `[the people, the list or '']`. */
export function withoutList(text) {
  if (!/[\n(（[［【]/.test(text)) return [text, ''];
  const even = narrow(text);
  const cut = (from, to) => [
    `${text.slice(0, from)} ${text.slice(to)}`.trim(),
    text
      .slice(from, to)
      .trim()
      .replace(/^[(（[【]([^]*\D)[)）\]】]$/, '$1')
      .trim(),
  ];
  const above = endOfListAbove(even);
  if (above) return cut(0, above);
  const below = LIST_BELOW.exec(even);
  if (below) return cut(below.index, text.length);
  const count = (pattern, from) => even.slice(from).match(pattern)?.length ?? 0;
  const last = even.endsWith(')') && LIST_IN_BRACKET.exec(even);
  if (last && count(/\)/g, last.index) > count(/\(/g, last.index)) return cut(last.index, text.length);
  for (const { 0: bracket, index } of maskBrackets(even).matchAll(/[([【]_{3,}[)\]】]/g)) {
    const inside = even.slice(index + 1, index + bracket.length - 1);
    if (BRACKETED_LIST.test(inside) && /\p{L}/u.test(inside.replace(/<\/?sup>/gi, '')))
      return cut(index, index + bracket.length);
  }
  return [text, ''];
}
