import { isTimeZone } from '@congress/core/time/zone.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../report.js';
import { isNothing, nameKey, narrow, toText } from './text.js';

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

const WITHDRAWN = /^(true|yes|y|1|[○〇◯●✓✔☑レ]|はい|有り?|あり|済み?|(演題)?取り?下げ?|withdrawn)$/;
const NOT_WITHDRAWN = /^(false|no|n|0|☐|いいえ|無し?|なし)$/;

export function toWithdrawn(cell) {
  const word = nameKey(toText(cell));
  if (WITHDRAWN.test(word)) return true;
  if (isNothing(word) || NOT_WITHDRAWN.test(word)) return false;
  throw new Refusal('withdrawn_unclear', { text: toText(cell) });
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

export function toGuideKind(cell) {
  const word = nameKey(toText(cell));
  if (/^(overview|(開催|大会)?概要)$/.test(word)) return 'overview';
  if (/^(access|(交通|会場)?アクセス|交通(案内)?)$/.test(word)) return 'access';
  throw new Refusal('guide_kind_unknown', { text: toText(cell) });
}
