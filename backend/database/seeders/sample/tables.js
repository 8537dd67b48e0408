import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

const read = (name) => readFileSync(new URL(`./tables/${name}.txt`, import.meta.url), 'utf8');

/** The rows of a `|`-separated table. Numbers are numbers, and an empty cell is null. */
export function table(name) {
  const { data, errors } = Papa.parse(read(name), {
    delimiter: '|',
    header: true,
    comments: '#',
    dynamicTyping: true,
    skipEmptyLines: true,
  });
  if (errors.length > 0) throw new Error(`Sample table ${name}, row ${errors[0].row + 1}: ${errors[0].message}`);
  return data;
}

export const byKey = (rows) => new Map(rows.map((row) => [String(row.key), row]));

/** A cell that lists keys or tags. */
export const words = (cell) => cell?.split(' ') ?? [];

/** A list of names, each written as its spelling, its reading and its Latin form. */
export const nameList = (name) =>
  read(name)
    .trim()
    .split(/,\s|\r?\n/)
    .map(words)
    .map(([ja, kana, en]) => ({ ja, kana, en }));
