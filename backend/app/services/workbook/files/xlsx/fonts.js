import { attributeOf, childOf } from './xml.js';

// What the Symbol font draws for each code, from Adobe's Symbol encoding. The rest are pieces of tall brackets.
const SYMBOL_ROWS = [
  [0x20, ' !∀#∃%&∋()∗+,−./0123456789:;<=>?≅ΑΒΧΔΕΦΓΗΙϑΚΛΜΝΟΠΘΡΣΤΥςΩΞΨΖ[∴]⊥_‾αβχδεφγηιϕκλμνοπθρστυϖωξψζ{|}∼'],
  [0xa0, '\u00a0ϒ′≤⁄∞ƒ♣♦♥♠↔←↑→↓°±″≥×∝∂•÷≠≡≈…⏐⎯↵ℵℑℜ℘⊗⊕∅∩∪⊃⊇⊄⊂⊆∈∉∠∇®©™∏√⋅¬∧∨⇔⇐⇑⇒⇓◊〈®©™∑'],
];
const SYMBOLS = new Map(
  SYMBOL_ROWS.flatMap(([first, row]) => [...row].map((symbol, index) => [first + index, symbol])),
);

// Word writes the characters of such fonts in the private use area, at this distance.
const PRIVATE_OFFSET = 0xf000;
const FONT_CODE = /[!-~\xa1-\xff\uf020-\uf0ff]/g;
const PICTURE_FONT = /^(wingdings|webdings|zapf ?dingbats)/i;

function isOn(font, name) {
  const flag = childOf(font, name);
  return Boolean(flag) && !['0', 'false', 'none'].includes(flag.attributes.val);
}

/** What a `font` or `rPr` element sets that can change the meaning of text. */
export function readFont(font) {
  const name = attributeOf(childOf(font, 'rFont') ?? childOf(font, 'name'), 'val') ?? '';
  return {
    symbol: /^symbol( ?mt)?$/i.test(name),
    pictures: PICTURE_FONT.test(name),
    struck: isOn(font, 'strike'),
    italic: isOn(font, 'i'),
    underlined: isOn(font, 'u'),
    alignment: childOf(font, 'vertAlign')?.attributes.val,
  };
}

/**
 * The characters that the font draws: m in Symbol is μ. One with no counterpart becomes a private character, which
 * the checks on text notice.
 */
export function asDrawn(text, { symbol, pictures }) {
  if (!symbol && !pictures) return text;
  return text.replace(FONT_CODE, (character) => {
    const code = character.charCodeAt(0) % PRIVATE_OFFSET;
    return (symbol && SYMBOLS.get(code)) || String.fromCharCode(PRIVATE_OFFSET + code);
  });
}
