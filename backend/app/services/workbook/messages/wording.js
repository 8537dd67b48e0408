import { SHEETS } from '../layout.js';

// What the catalogs of messages share.

const LONGEST_QUOTE = 60;
const MOST_LISTED = 10;

function shorten(text) {
  const characters = [...String(text).slice(0, 200)];
  return characters.slice(0, LONGEST_QUOTE).join('') + (characters.length > LONGEST_QUOTE ? '…' : '');
}

/** A user's text inside an English message, cut to a readable length. */
export const quote = (text) => `"${shorten(text)}"`;

/** The same inside a Japanese one. */
export const kagi = (text) => `「${shorten(text)}」`;

/** The first few of a list that may be long. */
export const listEn = (items) =>
  items.slice(0, MOST_LISTED).join(', ') +
  (items.length > MOST_LISTED ? ` and ${items.length - MOST_LISTED} more` : '');

export const listJa = (items) =>
  items.slice(0, MOST_LISTED).join('、') + (items.length > MOST_LISTED ? ` ほか${items.length - MOST_LISTED}件` : '');

export const sheetJa = (kind) => `「${SHEETS[kind].names[0]}」シート`;

export const columnJa = (kind, field) => `「${SHEETS[kind].columns[field][0]}」`;

/** What it costs to overlook a warning, which is the order of the report. */
export const HARM = { wrong: 3, missing: 2, untidy: 1 };
