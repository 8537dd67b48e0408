import { isTimeZone } from '@congress/core/time/zone.js';
import { LIMITS } from '../limits.js';
import { quote, Refusal } from '../report.js';
import { isNothing, nameKey, narrow, toText, TYPE_AS_TEXT } from './text.js';

const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
// What Excel writes to a CSV file after it has taken 1-2 or 1-2-3 for a date, in Japanese and in English.
const DATE_SHAPED = new RegExp(
  `^((\\d{4}年)?\\d\\d?月\\d\\d?日|\\d{4}年\\d\\d?月|(19|20)\\d\\d/\\d\\d?/\\d\\d?|\\d\\d?/\\d\\d?/(19|20)\\d\\d|(19|20)\\d\\d-[01]\\d-[0-3]\\d|\\d\\d?-${MONTH}(-\\d{2,4})?|${MONTH}-\\d\\d)([ T]0?0:00[:.0Z]*)?$`,
);

/** An id or a talk number, unchanged. Excel rewrites many of them, and the original cannot be told from the result. */
export function toCode(cell) {
  const text = toText(cell);
  if (DATE_SHAPED.test(text))
    throw new Refusal(`${quote(text)} looks like a code that Excel turned into a date. ${TYPE_AS_TEXT}`);
  if (typeof cell === 'number' ? !Number.isInteger(cell) || Math.abs(cell) >= 1e15 : /^\d(\.\d+)?E\+\d+$/.test(text)) {
    throw new Refusal(`Excel has turned this code into the number ${text}, and digits may be lost. ${TYPE_AS_TEXT}`);
  }
  if (text.length > LIMITS.idLength)
    throw new Refusal(`This is longer than ${LIMITS.idLength} characters. Shorten it.`);
  return text;
}

export function toId(cell) {
  const id = toCode(cell);
  if (/[\n\t]|^\.\.?$/.test(id))
    throw new Refusal(`${quote(id)} cannot be part of a link. Use letters and digits on one line.`);
  return id;
}

// Node takes BST for Bangladesh, and CST for Chicago. GMT, CET, EET and WET are zones' own names.
const ZONE_ABBREVIATION = /^(?!gmt|[cew]et)[a-z]{2}t$/i;

export function toTimeZone(cell) {
  const zone = narrow(toText(cell));
  if (/^(jst)?$/i.test(zone)) return 'Asia/Tokyo';
  if (ZONE_ABBREVIATION.test(zone))
    throw new Refusal(`${quote(zone)} is an abbreviation, which zones can share. Write a name such as Asia/Tokyo.`);
  if (!isTimeZone(zone)) throw new Refusal(`${quote(zone)} is not a time zone. Write a name such as Asia/Tokyo.`);
  return zone;
}

const WITHDRAWN = /^(true|yes|y|1|[○〇◯●✓✔☑レ]|はい|有り?|あり|済み?|(演題)?取り?下げ?|withdrawn)$/;
const NOT_WITHDRAWN = /^(false|no|n|0|☐|いいえ|無し?|なし)$/;

export function toWithdrawn(cell) {
  const word = nameKey(toText(cell));
  if (WITHDRAWN.test(word)) return true;
  if (isNothing(word) || NOT_WITHDRAWN.test(word)) return false;
  throw new Refusal(
    `${quote(toText(cell))} could mean yes or no. Write 取り下げ or yes for a withdrawn talk, and otherwise leave the cell empty.`,
  );
}

export function toColor(cell) {
  const text = narrow(toText(cell));
  if (text === '') return '';
  if (/^#?[\da-f]{6}$/i.test(text)) return `#${text.slice(-6)}`;
  if (/^#[\da-f]{3}$/i.test(text)) return text.replace(/\w/g, '$&$&');
  throw new Refusal(
    `${quote(text)} is not a color code. Write one such as #1F7A8C, or leave the cell empty to have one chosen.`,
  );
}

/** 0.25, 0,25 or 25%; null for an empty cell. */
export function toFraction(cell) {
  const text = narrow(toText(cell));
  if (text === '') return null;
  const [, digits, exponent = 0, percent] = /^(\d+(?:[.,]\d+)?|\.\d+)(?:e([+-]?\d\d?))? ?(%?)$/i.exec(text) ?? [];
  const value = Number(`${digits?.replace(',', '.')}e${exponent - (percent ? 2 : 0)}`);
  if (!(value <= 1))
    throw new Refusal(
      `${quote(text)} is not a fraction of the image. Write a number from 0 to 1, such as 0.25, not pixels.`,
    );
  return value;
}

export function toGuideKind(cell) {
  const word = nameKey(toText(cell));
  if (/^(overview|(開催|大会)?概要)$/.test(word)) return 'overview';
  if (/^(access|(交通|会場)?アクセス|交通(案内)?)$/.test(word)) return 'access';
  throw new Refusal(`${quote(toText(cell))} is not a kind of page. Write overview (概要) or access (アクセス).`);
}
