// What a bracket after a name holds.
import { narrow } from '../cells/text.js';
import { isSealed, splitOutside, tidy } from './listText.js';
import * as words from './vocabulary.js';

const HIRAGANA = /^[\p{sc=Hiragana}ー ]+$/u;
const KATAKANA = /^[\p{sc=Katakana}ﾞﾟ ]+$/u;
const KANJI_NAME = /^\p{sc=Han}{1,3} \p{sc=Han}{1,3}$/u;
const ROMAJI_WORD = "(?:(?:[kgnhbpmr]y?|sh?|ch|ts?|[zjdfwy])?[aiueoāīūēō]|[nmh']|k(?=k)|s(?=s)|t(?=[tc])|p(?=p)){2,12}";
const ROMAJI_NAME = new RegExp(`^${ROMAJI_WORD},? ${ROMAJI_WORD}$`, 'i');

function isKana(even, name) {
  return (HIRAGANA.test(even) || KATAKANA.test(even)) && /\p{sc=Han}/u.test(name) && !words.isPlace(even);
}

/** やまだ たろう, in two words as no company is. */
export const isSpacedReading = (text, name) => /^\S+\s+\S+$/.test(text) && isKana(narrow(text), name);

export const isRomajiName = (even, name) =>
  words.isJapanese(name) && ROMAJI_NAME.test(even) && !/japan|nippon|tokyo/i.test(even) && !words.isPlace(even);

export const namesPlace = (even) => words.isPlace(even) || words.mayBeShortPlace(even) || /^(所属|同)/.test(even);

/** 花王 or 調整役. Capitals and katakana, as in NTT and テルモ, make a company's name. */
const mayBeRemark = (even) => words.isJapanese(even) || /^[a-z ]+$/.test(even);

/**
 * One of `{place}`, `{role}`, `{reading}`, `{nameEn}`, `{unaffiliated}` or, for a profession, `{}`; with `doubt` where
 * it could be another. `hasList` says that the row gives its affiliations elsewhere, and `invitesRemarks` that the
 * person is a chair, or has an institution in another bracket.
 */
function readPart(text, name, { style, hasList, invitesRemarks }) {
  const even = narrow(text);
  if (isSealed(text)) return { place: text };
  if (words.isRemark(even) || words.isAside(even)) return { doubt: 'bracket_left_out' };
  if (!even || words.isNobody(even)) return { unaffiliated: true };
  if (words.isRoleWord(even)) return { role: text };
  if (words.isTitle(even) || words.isStanding(even) || words.isOthers(even)) return {};
  if (words.endsAsStanding(even)) return { doubt: 'bracket_left_out' };
  if (isSpacedReading(text, name)) return { reading: tidy(text) };
  if (isKana(even, name) && even.length >= name.replace(/ /g, '').length) {
    // やまだたろう is a reading and トヨタ a company, but the reverse is possible.
    if (style.readings) return { reading: text };
    if (HIRAGANA.test(even) || hasList) return { reading: text, doubt: 'bracket_doubtful' };
  }
  if (isRomajiName(even, name)) return { nameEn: tidy(text), doubt: 'bracket_doubtful' };
  // Beside a cell of affiliations, a bracket is more often a remark, and would take their place.
  // After a name in romaji it may be that name in kanji.
  const mayBeOther =
    !namesPlace(even) &&
    (hasList || (KANJI_NAME.test(even) && isRomajiName(name, even)) || (invitesRemarks && mayBeRemark(even)));
  return { place: tidy(text).replace(/^所属 ?[:：] ?/, ''), doubt: mayBeOther ? 'bracket_as_affiliation' : undefined };
}

/** As `readPart`, also for a bracket that holds several things: （やまだ たろう、PT、A病院）. */
export function readNote({ text }, name, context) {
  const whole = readPart(text, name, context);
  if (!whole.place || !/[,，、・/／]/.test(text)) return whole;
  const parts = splitOutside(text, /[,、・/]/g);
  // In English, MD and PT may be a state or a country.
  const isOther = (part) =>
    words.isRoleWord(narrow(part)) ||
    (words.isJapanese(part) && (words.isAside(narrow(part)) || words.isRemark(narrow(part)))) ||
    isSpacedReading(part, name) ||
    (words.isJapanese(text) && words.isTitle(narrow(part)));
  const others = parts.filter(isOther);
  if (others.length === 0) return whole;
  const place = tidy(parts.filter((part) => !isOther(part)).join('・'));
  return Object.assign({ place }, ...others.map((part) => readPart(part, name, context)));
}
