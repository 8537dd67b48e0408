import { toLine } from '../cells/text.js';
import { toId, toTimeZone, toWebAddress } from '../cells/values.js';

export function readCongress([row, ...others]) {
  for (const other of others) other.error('id', 'congress_twice', { firstRow: row.number });
  if (!row) return {};
  return {
    congress: {
      id: row.require('id', toId),
      nameJa: row.require('nameJa', toLine),
      nameEn: row.read('nameEn', toLine),
      privacyUrl: row.read('privacyUrl', toWebAddress),
    },
    eventTimeZone: row.read('timeZone', toTimeZone),
  };
}
