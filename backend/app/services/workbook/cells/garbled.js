// Text that went through the wrong encoding, on its way into a cell or out of a CSV file. Each sign is one that rightly
// written Japanese or English does not show.

const shiftJis = new TextDecoder('shift_jis');
const span = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
const kanjiAt = (leads, trails) =>
  `[${shiftJis.decode(Uint8Array.from(leads.flatMap((lead) => trails.flatMap((trail) => [lead, trail])))).replace(/\P{sc=Han}/gu, '')}]`;

// The rare kanji that Shift_JIS makes of the start of a UTF-8 character, and of an accented letter and its neighbor.
const FROM_UTF8 = kanjiAt(span(0xe3, 0xe9), span(0x80, 0xbf));
const FROM_ACCENT = kanjiAt([...span(0xe0, 0xee), ...span(0xfa, 0xfc)], [...span(0x40, 0x7e), ...span(0xe0, 0xfc)]);
// What Windows-1252 shows for the later bytes of a UTF-8 character.
const LATER_BYTE = '[¡-¿€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]';

const ALWAYS = new RegExp(
  [
    String.raw`[\x80-\x9f\ufffd]`,
    `[ÂÃÎ]${LATER_BYTE}|[â-éï]${LATER_BYTE}{2}|[À-ÿ]{5}`,
    `[縺繧繝][^ぁ-ん繝]|${FROM_UTF8}(?:.{0,3}[ｦ-ﾟ]|.?${FROM_UTF8}.?${FROM_UTF8})`,
  ].join('|'),
);

// Read as Shift_JIS, Western text gains lone kanji and half-width kana: Pérez becomes P駻ez, and Don’t becomes Don稚.
const JAPANESE_WORD = new RegExp(
  `[、-〕ぁ-ヾ！-～]|[ｦ-ﾟ]{3}(?![a-z])|(?!${FROM_ACCENT}{2})[一-鿿]{2}(?![a-z])|(?!${FROM_ACCENT})[一-鿿][ｦ-ﾟ]|[ｦ-ﾟ][一-鿿]`,
);
const AMONG_LATIN = new RegExp(
  [
    `[A-Za-z](?:${FROM_ACCENT}|[痴稚知壇])|[A-Za-z][一-鿿][a-z]|[一-鿿ｦ-ﾟ][a-z]{2}`,
    String.raw`[A-Za-z\d] ?[ｦ-ｯｱ-ﾟ](?![ｦ-ﾟ])|\dｰ[CF]\b`,
  ].join('|'),
);

export const isGarbled = (text) =>
  ALWAYS.test(text) || (/[一-鿿ｦ-ﾟ]/.test(text) && !JAPANESE_WORD.test(text) && AMONG_LATIN.test(text));

/** The word around a ? that stands where a letter or a sign was, as in M?ller and EF?50. Addresses have their own. */
export function findLostCharacter(text) {
  if (!text.includes('?')) return undefined;
  return text.split(/[^!-~]+/).find((word) => /[A-Za-z]\?[a-z\d]|^\?[a-z]{2}|\d\?\d/.test(word) && !/\?\w+=|:\/\//.test(word));
}
