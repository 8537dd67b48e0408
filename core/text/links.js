import { find } from 'linkifyjs';

// Japanese puts no space around an address, so the library is given only the stretches that can be one: ASCII, and in a
// web address also kanji or katakana right after a slash, as in /files/抄録集.pdf.
const ASCII = '[!#-;=?-_a-~]';
const STRETCH = new RegExp(`https?://(?:/[ァ-ヺー々一-鿿]+|${ASCII})+|(?:(?!https?://)${ASCII})+`, 'gi');
const LONGEST = 2048;

// The library takes any word.word with a country's ending for a site, such as "et.al" and "mg.ml".
const WEB = /^(https?:\/\/|www\.|[\w.-]+\.(com|edu|gov|jp|net|org)([/:?#]|$))/i;
const WORTH_A_LOOK = /@|:\/\/|www\.|\.(com|edu|gov|jp|net|org)/i;

// The library finds no phone numbers. These shapes leave out dates, ranges, postal codes and trial numbers.
const PHONE = new RegExp(
  [
    /(^|[^\w+-])(\+[1-9]\d{0,2}[ -](?:\(0\) ?)?\d{1,4}(?:[ -]\d{2,4}){2}|0\d{1,4}(?:-\d{1,4}-|\(\d{1,4}\))\d{3,4}|\(0\d{1,4}\) ?\d{1,4}-\d{4})/,
    /((?:\btel|\bphone|電話(?:番号)?)[ .:：]*)([+0]\d{9,13})/,
  ]
    .map(({ source }) => `${source}(?![\\w%]|[-.]\\d)`)
    .join('|'),
  'gi',
);

/** Full-width letters, digits, ＠, ＋ and dashes between digits as ASCII, each in its own place. */
const narrow = (text) =>
  text
    .replace(/[０-９Ａ-Ｚａ-ｚ＠＋]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/(\d)[－−‐‑ー](?=\d)/g, '$1-');

function addressesIn(text) {
  const links = [];
  for (const { 0: stretch, index } of text.matchAll(STRETCH)) {
    if (stretch.length > LONGEST || !WORTH_A_LOOK.test(stretch)) continue;
    for (const { type, value, href, start, end } of find(stretch, { defaultProtocol: 'https' })) {
      const isAllowed = type === 'email' || WEB.test(value) || /^mailto:/i.test(value);
      // What follows another scheme belongs to it.
      if (isAllowed && !stretch.endsWith('//', start)) links.push({ start: index + start, end: index + end, href });
    }
  }
  return links;
}

function phonesIn(text) {
  const brackets = text.replace(/（/g, '(').replace(/）/g, ')');
  return [...brackets.matchAll(PHONE)].flatMap((match) => {
    const number = match[2] ?? match[4];
    const digits = number.replace(/\(0\)|[^\d+]/g, '');
    const end = match.index + match[0].length;
    return /^(0\d{9,10}|\+\d{9,15})$/.test(digits) ? { start: end - number.length, end, href: `tel:${digits}` } : [];
  });
}

/** The web addresses, emails and phone numbers in a text, as `{start, end, href}`, in order and apart. */
export function findLinks(written) {
  const text = narrow(written);
  const links = [];
  for (const link of [...addressesIn(text), ...phonesIn(text)].sort((a, b) => a.start - b.start)) {
    if (link.start >= (links[links.length - 1]?.end ?? 0)) links.push(link);
  }
  return links;
}

/** Cuts runs, as `parseMarkup` gives them, so that each link is a run with an `href`. No link crosses two runs. */
export const linkRuns = (runs) =>
  runs.flatMap((run) => {
    const pieces = [];
    let at = 0;
    for (const { start, end, href } of findLinks(run.text)) {
      pieces.push({ ...run, text: run.text.slice(at, start) }, { ...run, text: run.text.slice(start, end), href });
      at = end;
    }
    return [...pieces, { ...run, text: run.text.slice(at) }].filter((piece) => piece.text);
  });
