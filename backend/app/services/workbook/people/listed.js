// The people sheet: readings, English names, and what staff have settled about who is one person.
import { isNothing, narrow, spellingKey, toLine } from '../cells/text.js';
import { splitOutside, toListText } from './listText.js';
import { identify } from './names.js';
import { withoutTitles } from './vocabulary.js';

const toPerson = (text) => identify(withoutTitles(text, narrow(text)));
const toYes = (cell) => !isNothing(toLine(cell)) && !/^(no|false|0|×|いいえ)$/i.test(narrow(toLine(cell)));

/** `{listed, spelledAs}`: each row's person by key, and the person that each of their other spellings stands for. */
export function readListed(rows) {
  const listed = new Map();
  const spelledAs = new Map();
  for (const row of rows) {
    const written = row.require('nameJa', toListText);
    const details = { nameKana: row.read('nameKana', toLine), nameEn: row.read('nameEn', toLine) };
    if (!written) continue;
    const { name, key, suffix, exact } = toPerson(written);
    if (!listed.has(key))
      listed.set(key, { row, name, key, suffix, exact, nameKana: '', nameEn: '', onePerson: false });
    const first = listed.get(key);
    for (const [field, value] of Object.entries(details)) {
      first[field] ||= value;
      if (value && value !== first[field] && spellingKey(value) !== spellingKey(first[field])) {
        row.error(field, 'listed_twice', { name, otherRow: first.row.number, other: first[field] });
      }
    }
    if (row.has('onePerson')) first.onePerson ||= row.read('onePerson', toYes);
    const spellings = row.has('spellings') ? (row.read('spellings', toListText) ?? '') : '';
    for (const spelling of spellings ? splitOutside(spellings, /[;、\n]/g).map(toPerson) : []) {
      const other = spelledAs.get(spelling.key);
      if (other && other !== first)
        row.error('spellings', 'spelling_claimed', { name: spelling.name, otherRow: other.row.number });
      else if (spelling.key !== key) spelledAs.set(spelling.key, first);
    }
  }
  for (const [key, person] of spelledAs) {
    const further = spelledAs.get(person.key);
    if (further) further.row.error('spellings', 'spelling_claimed', { name: person.name, otherRow: person.row.number });
    // A spelling may have a row of its own, with the reading.
    for (const field of ['nameKana', 'nameEn']) person[field] ||= listed.get(key)?.[field];
    listed.delete(key);
  }
  return { listed, spelledAs };
}
