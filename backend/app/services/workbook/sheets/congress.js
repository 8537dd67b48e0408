import { toLine } from '../cells/text.js';
import { toId, toTimeZone } from '../cells/values.js';

export function readCongress([row, ...others]) {
  for (const other of others) other.error('id', `Row ${row.number} already describes the congress. Keep only one row.`);
  if (!row) return {};
  return {
    congress: {
      id: row.require('id', 'a short permanent id for the congress, such as jacr2027', toId),
      nameJa: row.require('nameJa', "the congress's name", toLine),
      nameEn: row.read('nameEn', toLine),
    },
    eventTimeZone: row.read('timeZone', toTimeZone),
  };
}
