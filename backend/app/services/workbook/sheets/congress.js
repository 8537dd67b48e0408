import { toLine, toPlain } from '../cells/text.js';
import { toColor, toId, toTimeZone, toWebAddress } from '../cells/values.js';

export async function readCongress([row, ...others], images) {
  for (const other of others) other.error('id', 'congress_twice', { firstRow: row.number });
  if (!row) return {};
  return {
    congress: {
      id: row.require('id', toId),
      nameJa: row.require('nameJa', toLine),
      nameEn: row.read('nameEn', toLine),
      ...row.inBothLanguages('shortName', toLine),
      color: row.read('color', toColor) || null,
      logoUrl: await images.addIfNamed(row, 'logo'),
      url: row.read('url', toWebAddress),
      contact: row.read('contact', toPlain),
      privacyUrl: row.read('privacyUrl', toWebAddress),
    },
    eventTimeZone: row.read('timeZone', toTimeZone),
  };
}
