import { quote, Refusal } from '../report.js';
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
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const WEEKDAY =
  /\(([日月火水木金土])(?:曜日?)?(?:[・,]?祝日?)?\)|([日月火水木金土])曜日?|(?<=[日 ])([日月火水木金土])$|\(?\b(sun|mon|tue|wed|thu|fri|sat)[a-z]*\.?\)?,?/;
const YEAR_BEFORE_REIWA = 2018;
const WRITE_IT = 'Write year, month and day, as in 2027/7/17.';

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
    const [small, large] = [Number(match[1]), Number(match[2])].sort((a, b) => a - b);
    if (large > 12 || small === large) return [match[3], small, large];
    throw new Refusal(`${quote(written)} is ambiguous: the month could come first or second. ${WRITE_IT}`);
  }
  if (/^\d\d?[-/.]\d\d?[-/.]\d\d?$/.test(text)) {
    throw new Refusal(`${quote(written)} is ambiguous: it does not show which number is the year. ${WRITE_IT}`);
  }
  if (/^(\d\d?[-/月]\d\d?日?|\d\d?[- ][a-z]{3,9}|[a-z]{3,9} \d\d?)$/.test(text)) {
    throw new Refusal(`${quote(written)} has no year. ${WRITE_IT}`);
  }
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    throw new Refusal(
      `${quote(written)} is a plain number, perhaps a date that lost its format. Format the cell as a date. ${WRITE_IT}`,
    );
  }
  throw new Refusal(`${quote(written)} is not a date. ${WRITE_IT}`);
}

/** '2027-07-17', from a date in writing. A weekday beside it must be the right one. */
export function parseDate(written) {
  const text = evenOut(written).replace(/[ t]0?0:00(:00(\.0+)?)?( am)?z?$| 12:00(:00)? am$/, '');
  const weekday = WEEKDAY.exec(text)?.slice(1).find(Boolean);
  const [year, month, day] = splitDate(text.replace(WEEKDAY, '').replace(/^ |,? ?$/g, ''), written).map(Number);
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day || date.getUTCFullYear() !== year) {
    throw new Refusal(`${quote(written)} is not in the calendar. Correct the month or the day.`);
  }
  const actual = WEEKDAYS[date.getUTCDay()];
  if (weekday && weekday !== '日月火水木金土'[date.getUTCDay()] && !actual.toLowerCase().startsWith(weekday)) {
    throw new Refusal(
      `${quote(written)} names the wrong weekday: that date is a ${actual}. Correct the date or the weekday.`,
    );
  }
  return date.toISOString().slice(0, 10);
}

export function toDay(cell) {
  const day = cell instanceof Date ? new Date(roundedTime(cell)).toJSON()?.slice(0, 10) : parseDate(toText(cell));
  if (!(day >= '1970' && day < '2200'))
    throw new Refusal(`The cell holds a time alone, or a date in the wrong century. ${WRITE_IT}`);
  return day;
}
