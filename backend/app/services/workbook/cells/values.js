import { isTimeZone } from '@congress/core/time/zone.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../report.js';
import { isNothing, nameKey, narrow, oneLine, toLine, toText } from './text.js';

const MONTH = '(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)';
// What Excel writes to a CSV file after it has taken 1-2 or 1-2-3 for a date, in Japanese and in English.
const DATE_SHAPED = new RegExp(
  `^((\\d{4}年)?\\d\\d?月\\d\\d?日|\\d{4}年\\d\\d?月|(19|20)\\d\\d/\\d\\d?/\\d\\d?|\\d\\d?/\\d\\d?/(19|20)\\d\\d|(19|20)\\d\\d-[01]\\d-[0-3]\\d|\\d\\d?-${MONTH}(-\\d{2,4})?|${MONTH}-\\d\\d)([ T]0?0:00[:.0Z]*)?$`,
);

/** An id or a talk number, unchanged. Excel rewrites many of them, and the original cannot be told from the result. */
export function toCode(cell) {
  const text = toText(cell);
  if (DATE_SHAPED.test(text)) throw new Refusal('code_became_date', { text });
  if (typeof cell === 'number' ? !Number.isInteger(cell) || Math.abs(cell) >= 1e15 : /^\d(\.\d+)?E\+\d+$/.test(text)) {
    throw new Refusal('code_became_number', { text });
  }
  if (text.length > LIMITS.idLength) throw new Refusal('code_too_long');
  return text;
}

/** A board, a booth or a session's code, where a dash stands for none. */
export function toShownCode(cell) {
  const code = oneLine(toCode(cell));
  return isNothing(code) ? '' : code;
}

export function toId(cell) {
  const id = toCode(cell);
  if (/[\n\t]|^\.\.?$/.test(id)) throw new Refusal('id_not_linkable', { text: id });
  return id;
}

// Node takes BST for Bangladesh, and CST for Chicago. GMT, CET, EET and WET are zones' own names.
const ZONE_ABBREVIATION = /^(?!gmt|[cew]et)[a-z]{2}t$/i;

export function toTimeZone(cell) {
  const zone = narrow(toText(cell));
  if (/^(jst)?$/i.test(zone)) return 'Asia/Tokyo';
  if (ZONE_ABBREVIATION.test(zone)) throw new Refusal('zone_abbreviated', { text: zone });
  if (!isTimeZone(zone)) throw new Refusal('zone_unknown', { text: zone });
  return zone;
}

const YES = /^(true|yes|y|1|[○〇◯●✓✔☑レ]|はい|有り?|あり|済み?)$/;
const NO = /^(false|no|n|0|☐|いいえ|無し?|なし)$/;
const CALLED_OFF = /^((演題)?取り?下げ?|withdrawn|(開催|発表)?中止|キャンセル|cancell?ed)$/;

/** True for a tick or a yes, false for a no or an empty cell, and undefined for any other text. */
export function readAnswer(text) {
  const word = nameKey(text);
  if (isNothing(word) || NO.test(word)) return false;
  return YES.test(word) || undefined;
}

const toCalledOff = (unclear) => (cell) => {
  const text = toText(cell);
  const answer = CALLED_OFF.test(nameKey(text)) || readAnswer(text);
  if (answer === undefined) throw new Refusal(unclear, { text });
  return answer;
};

export const toWithdrawn = toCalledOff('withdrawn_unclear');

export const toCancelled = toCalledOff('cancelled_unclear');

const MINUTES =
  /^(?:(?:発表|講演|口演)?(\d+(?:\.\d+)?)(?:分間?|min\.?|minutes)?)(?:(?:\+|[+、,・/]?(?:質疑(?:応答)?|討論))(\d+(?:\.\d+)?)分?)?$/;

/** 8, 8分 or 発表6分・質疑2分; null for an empty cell. */
export function toMinutes(cell) {
  const text = toText(cell);
  if (isNothing(text)) return null;
  const [, talk, questions = 0] = MINUTES.exec(nameKey(text)) ?? [];
  const minutes = Number(talk) + Number(questions);
  if (!(minutes >= 1 && minutes <= LIMITS.talkMinutes)) throw new Refusal('minutes_invalid', { text });
  return minutes;
}

export function toColor(cell) {
  const text = narrow(toText(cell));
  if (text === '') return '';
  if (/^#?[\da-f]{6}$/i.test(text)) return `#${text.slice(-6)}`;
  if (/^#[\da-f]{3}$/i.test(text)) return text.replace(/\w/g, '$&$&');
  throw new Refusal('color_invalid', { text });
}

/** An http or https address, as a browser would write it. A name before an @ would hide where it leads. */
export function toWebAddress(cell) {
  const text = toText(cell);
  if (isNothing(text)) return '';
  // Only what was typed in full width is narrowed: a path may hold such letters on purpose.
  const address = /^http/i.test(text) ? text : text.normalize('NFKC');
  if (!/^https?:\/\/[^\s/@]+(\/\S*)?$/i.test(address) || !URL.canParse(address)) {
    throw new Refusal('address_invalid', { text });
  }
  return new URL(address).href;
}

/** 0.25, 0,25 or 25%; null for an empty cell. */
export function toFraction(cell) {
  const text = narrow(toText(cell));
  if (text === '') return null;
  const [, digits, exponent = 0, percent] = /^(\d+(?:[.,]\d+)?|\.\d+)(?:e([+-]?\d\d?))? ?(%?)$/i.exec(text) ?? [];
  const value = Number(`${digits?.replace(',', '.')}e${exponent - (percent ? 2 : 0)}`);
  if (!(value <= 1)) throw new Refusal('fraction_invalid', { text });
  return value;
}

/** `{kind, kindName}`. A page of any other kind than the two is an overview, and keeps the name that it was given. */
export function toGuideKind(cell) {
  const name = toLine(cell);
  const word = nameKey(name);
  if (/^(access|(交通|会場)?アクセス|交通(案内)?)$/.test(word)) return { kind: 'access', kindName: '' };
  return { kind: 'overview', kindName: /^(overview|(開催|大会)?概要)$/.test(word) ? '' : name };
}
