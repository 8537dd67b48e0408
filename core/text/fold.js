import { EQUIVALENTS } from './foldTables.js';

// Spaces, controls, Latin accents, zero-width and direction marks, and the selectors that pick a kanji's glyph.
const IGNORED =
  /[\s\0-\x1f\x7f-\x9f\xad\u0300-\u0337\u0339-\u036f\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\ufe00-\ufe0f]|\udb40[\udc00-\uddef]/g;
const KATAKANA = /[ァ-ヶヽヾ]/g;
const DAKUTEN = 0x3099;
const HANDAKUTEN = 0x309a;
const ARGUMENT_LIMIT = 8192;

const toHiragana = (katakana) => String.fromCharCode(katakana.charCodeAt(0) - 0x60);

/** The code units that one character folds to. Voiced kana come out in two parts. */
function foldCharacter(point) {
  const parts = String.fromCodePoint(point)
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(KATAKANA, toHiragana);
  const folded = Array.from(parts, (part) => EQUIVALENTS.get(part) ?? part).join('');
  return folded.split('').map((unit) => unit.charCodeAt(0));
}

// A congress uses a few thousand characters, and on Android each call of normalize crosses into Java.
const foldedCharacters = new Map();
const voicedKana = new Map();

/** The single kana that a kana and a voicing mark make, or 0. */
function voice(kana, mark) {
  const key = kana * 2 + mark - DAKUTEN;
  if (!voicedKana.has(key)) {
    const joined = String.fromCharCode(kana, mark).normalize('NFC');
    voicedKana.set(key, joined.length === 1 ? joined.charCodeAt(0) : 0);
  }
  return voicedKana.get(key);
}

/** `fold` as code units. Fills `starts` and `ends`, if given, with the part of `text` that each folded code unit came from. */
export function foldUnits(text, starts, ends) {
  const units = [];
  let count = 0;
  for (let start = 0, end = 0; start < text.length; start = end) {
    const point = text.codePointAt(start);
    end = start + (point > 0xffff ? 2 : 1);
    let folded = foldedCharacters.get(point);
    if (folded === undefined) foldedCharacters.set(point, (folded = foldCharacter(point)));

    for (let i = 0; i < folded.length; i += 1) {
      const unit = folded[i];
      const voiced = (unit === DAKUTEN || unit === HANDAKUTEN) && count > 0 && voice(units[count - 1], unit);
      if (voiced) {
        units[count - 1] = voiced;
      } else {
        if (starts) starts[count] = start;
        units[count++] = unit;
      }
      if (ends) ends[count - 1] = end;
    }
    // An accent or a glyph selector is drawn as part of the character before it, so a highlight must not cut it off.
    if (ends && folded.length === 0 && ends[count - 1] === start && isAttached(point)) ends[count - 1] = end;
  }
  return units;
}

const isAttached = (point) =>
  (point >= 0x300 && point <= 0x36f) || (point >= 0xfe00 && point <= 0xfe0f) || point >= 0xe0100;

export function fromUnits(units) {
  if (units.length <= ARGUMENT_LIMIT) return String.fromCharCode.apply(null, units);
  const pieces = [];
  for (let at = 0; at < units.length; at += ARGUMENT_LIMIT)
    pieces.push(fromUnits(units.slice(at, at + ARGUMENT_LIMIT)));
  return pieces.join('');
}

/**
 * The form in which text is compared, never shown. It ignores case, width, Latin accents, spaces and invisible
 * characters, and equates katakana with hiragana, variant kanji, and the kinds of dash, tilde and quote. Dakuten count.
 */
export const fold = (text) => fromUnits(foldUnits(text));
