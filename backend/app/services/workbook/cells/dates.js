import { Refusal } from '../report.js';
import { toText } from './text.js';

const MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WEEKDAY =
  /\(([日月火水木金土])(?:曜日?)?(?:[・,]?祝日?)?\)|([日月火水木金土])曜日?|(?<=[日 ])([日月火水木金土])$|\(?\b(sun|mon|tue|wed|thu|fri|sat)[a-z]*\.?\)?,?/;
// The day of the congress, and the year told again by its era.
const ASIDE = /[([【]?(?:第\d日目?|(?<![\d月/.-])\d日目|day ?\d(?!\d))[)\]】]?:?|(?<=\d{4}年?) ?\(令和\d\d?年?\)/g;
const YEAR_BEFORE_REIWA = 2018;

/** Half-width, lower case, single spaces and one kind of dash: the form that the patterns for dates and times expect. */
export const evenOut = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐–—−ー]/g, '-')
    .replace(/\s+/g, ' ');

/** Excel's dates and times are fractions of a day, read as UTC, and can fall just short of what the cell shows. */
export const roundedTime = (date) => Math.round(date.getTime() / 1000) * 1000;

const monthNumber = (word) => MONTHS.findIndex((month) => month.startsWith(word)) + 1;

/** The years that a text names. 2026年度 runs into 2027, so it names none. */
export const yearsIn = (text) =>
  [...evenOut(text).matchAll(/(?<!\d)(20\d\d)(?!\d|年度)|令和 ?(\d\d?) ?年(?!度)/g)].map(([, year, reiwa]) =>
    year ? Number(year) : YEAR_BEFORE_REIWA + Number(reiwa),
  );

function monthAndDay(first, second, written, { monthFirst = false } = {}) {
  const [small, large] = [Number(first), Number(second)].sort((a, b) => a - b);
  if (large > 12 || small === large) return [small, large];
  if (monthFirst) return [first, second];
  throw new Refusal('date_order_unclear', { text: written });
}

/** `[year, month, day]`, where the year may be missing. */
function splitDate(text, written) {
  let match;
  if ((match = /^(\d{4}) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?) ?日?$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text))) {
    return match.slice(1);
  }
  if ((match = /^(?:令和|r) ?(\d\d?) ?[-/.年] ?(\d\d?) ?[-/.月] ?(\d\d?) ?日?$/.exec(text))) {
    return [YEAR_BEFORE_REIWA + Number(match[1]), match[2], match[3]];
  }
  if ((match = /^(\d\d?)(?:st|nd|rd|th)?[- ]([a-z]{3,9})\.?,?[- ](\d{4})$/.exec(text))) {
    return [match[3], monthNumber(match[2]), match[1]];
  }
  if ((match = /^([a-z]{3,9})\.? (\d\d?)(?:st|nd|rd|th)?,? (\d{4})$/.exec(text))) {
    return [match[3], monthNumber(match[1]), match[2]];
  }
  if ((match = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})$/.exec(text))) {
    return [match[3], ...monthAndDay(match[1], match[2], written)];
  }
  if (/^\d\d?[-/.]\d\d?[-/.]\d\d?$/.test(text)) {
    throw new Refusal('date_year_unclear', { text: written });
  }
  if ((match = /^(\d\d?) ?月 ?(\d\d?) ?日?$/.exec(text))) return [undefined, match[1], match[2]];
  if ((match = /^(\d\d?)[-/](\d\d?)$/.exec(text))) {
    return [undefined, ...monthAndDay(match[1], match[2], written, { monthFirst: /[日月火水木金土]/.test(written) })];
  }
  if ((match = /^(\d\d?)(?:st|nd|rd|th)?[- ]([a-z]{3,9})$/.exec(text)))
    return [undefined, monthNumber(match[2]), match[1]];
  if ((match = /^([a-z]{3,9})\.? (\d\d?)(?:st|nd|rd|th)?$/.exec(text)))
    return [undefined, monthNumber(match[1]), match[2]];
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    throw new Refusal('date_is_number', { text: written });
  }
  throw new Refusal('date_invalid', { text: written });
}

const isWeekday = (date, weekday) => ['日月火水木金土', WEEKDAYS].some((names) => names[date.getUTCDay()] === weekday);

/**
 * '2027-07-17', from a date in writing. A weekday beside it must be the right one. For a date without a year,
 * `possibleYears(hasWeekday)` lists those that it may be in, and the weekday chooses among them.
 */
export function parseDate(written, possibleYears = () => []) {
  const text = evenOut(written)
    .replace(ASIDE, '')
    .trim()
    .replace(/[ t]0?0:00(:00(\.0+)?)?( am)?z?$| 12:00(:00)? am$/, '');
  const weekday = WEEKDAY.exec(text)?.slice(1).find(Boolean);
  const [stated, month, day] = splitDate(text.replace(WEEKDAY, '').replace(/^ |,? ?$/g, ''), written).map(Number);
  const dateIn = (year) => new Date(Date.UTC(year, month - 1, day));
  const possible = Number.isNaN(stated) ? possibleYears(Boolean(weekday)) : [stated];
  const years = possible.length > 1 ? possible.filter((year) => isWeekday(dateIn(year), weekday)) : possible;
  if (years.length !== 1) throw new Refusal('date_without_year', { text: written });
  const [year] = years;
  const date = dateIn(year);
  if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day || date.getUTCFullYear() !== year) {
    throw new Refusal('date_not_in_calendar', { text: written });
  }
  if (weekday && !isWeekday(date, weekday)) {
    throw new Refusal('date_wrong_weekday', { text: written, year, weekday: date.getUTCDay() });
  }
  return date.toISOString().slice(0, 10);
}

export function toDay(cell, possibleYears) {
  const day =
    cell instanceof Date ? new Date(roundedTime(cell)).toJSON()?.slice(0, 10) : parseDate(toText(cell), possibleYears);
  if (!(day >= '1970' && day < '2200')) throw new Refusal('date_out_of_range');
  return day;
}
