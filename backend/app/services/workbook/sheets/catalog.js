import { derivedId, nameKey, toLine } from '../cells/text.js';

/**
 * Rooms, categories or labels, found by name. With `rows` they are those of the sheet, and another name is an error; without,
 * each new name makes one. `details(row)` gives a record's other fields, and gets no row for one made that way.
 */
export function createCatalog({ sheet, noun, rows, details }) {
  const records = [];
  const byName = new Map();
  const firstRow = new Map();
  const unusedRows = new Map();

  function add(nameJa, nameEn, rest) {
    const record = { id: derivedId(noun, nameKey(nameJa)), nameJa, nameEn, ...rest };
    records.push(record);
    byName.set(nameKey(nameJa), record);
    return record;
  }

  for (const row of rows) {
    const name = row.require('nameJa', toLine);
    const nameEn = row.read('nameEn', toLine);
    const rest = details(row);
    if (!name) continue;
    const first = firstRow.get(nameKey(name));
    if (first) {
      row.error('nameJa', 'entry_twice', { name, firstRow: first });
    } else {
      firstRow.set(nameKey(name), row.number);
      unusedRows.set(add(name, nameEn, rest), row);
    }
  }

  // Sessions may use an English name too, where it leaves no doubt.
  const byEnglishName = new Map();
  for (const record of records.filter(({ nameEn }) => nameEn)) {
    const key = nameKey(record.nameEn);
    byEnglishName.set(key, byEnglishName.has(key) ? null : record);
  }

  const lookUp = (name) => byName.get(nameKey(name)) ?? byEnglishName.get(nameKey(name));

  function findOrAdd(name) {
    const record = lookUp(name) ?? add(name, '', details());
    unusedRows.delete(record);
    return record;
  }

  return {
    records,
    has: (name) => Boolean(lookUp(name)),
    findOrAdd,
    find(name, row, field) {
      if (rows.length === 0 || lookUp(name)) return findOrAdd(name);
      row.error(field, 'entry_unknown', { kind: sheet, name });
      return undefined;
    },

    /** A name is all that a row needs, so a footnote passes for one. A room on a map needs no session. */
    warnOfUnused() {
      for (const [{ nameJa, floorMapId }, row] of unusedRows) {
        if (floorMapId) continue;
        row.warn('nameJa', 'entry_unused', { kind: sheet, name: nameJa });
      }
    },
  };
}
