// The marks that tie a person to an affiliation. Counts are bounded to keep matching linear.

const NUMBERS = String.raw`\d{1,3}(?:(?: ?\))? ?[,、・･~–-] ?\d{1,3}|\) ?\d{1,3}){0,30}`;
const RAISED = '[⁰¹²³⁴-⁹]';
const LONGEST_RANGE = 30;

/** 1,2) and 1)2) and 1-3), <sup>1,2</sup> and <sup>a</sup>, raised and circled digits, *1 and ※1. */
export const MARKS = [
  String.raw`<[sS][uU][pP]>(?:[*※ ]*\d[\d ,.、・･~–*※-]{0,120}|[a-z](?:,[a-z]){0,9} ?)</[sS][uU][pP]>\)?`,
  String.raw`⁽?${RAISED}{1,3}(?:(?:[⁾)]?[,˒]|[⁾)])${RAISED}{1,3}){0,30}[⁾)]?`,
  String.raw`[*※]?${NUMBERS}\)`,
  '[①-⑳](?:[,、・]?[①-⑳]){0,30}',
  String.raw`[*※]\d{1,2}(?:(?:, ?[*※]?|[*※])\d{1,2}){0,30}`,
].join('|');

/** Numbers that were raised until the file was saved as CSV. They are marks only beside a list of affiliations. */
export const BARE_MARKS = String.raw`(?<=[\p{L}.)\x02] ?)\d{1,2}(?: ?[,、・–-] ?\d{1,2}){0,30}(?=$|[\s,;、､・･/(*†])`;

/** In 山田 太郎#21) the first digit is a namesake's suffix. */
export const NAMESAKE = String.raw`#\d(?=${NUMBERS}\))|#\d+`;

const ONLY_NUMBERS = new RegExp(`^[*※]?${NUMBERS}$`);

export const isOnlyNumbers = (text) => ONLY_NUMBERS.test(text);

/** The labels that marks stand for: '1-3)' gives '1', '2' and '3'. */
export function toLabels(marks) {
  const single = /^(?:<sup>)?([1-9]\d?)(?:\)|<\/sup>)?$/.exec(marks);
  if (single) return [single[1]];
  const text = marks
    .replace(/<\/?sup>/gi, '')
    .replace(/[①-⑳]/g, '$&,')
    .normalize('NFKC');
  if (!/\d/.test(text)) return text.match(/[a-z]|[*†‡§]+/g) ?? [];
  return [...text.matchAll(/(\d+)(?: ?\)? ?[~–-] ?(\d+))?/g)]
    .flatMap(([, from, to = from]) =>
      to - from < 0 || to - from > LONGEST_RANGE
        ? [Number(from), Number(to)]
        : Array.from({ length: to - from + 1 }, (_, step) => Number(from) + step),
    )
    .map(String);
}
