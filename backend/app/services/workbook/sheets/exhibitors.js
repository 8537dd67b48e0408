import { derivedId, isNothing, nameKey, toLine, toPlain } from '../cells/text.js';
import { toShownCode, toWebAddress } from '../cells/values.js';

/** In the order of their rows. A company may have a row for each of its booths. */
export async function readExhibitors(rows, { rooms, images }) {
  const exhibitors = [];
  const names = new Set();
  const firstRows = new Map();
  for (const row of rows) {
    const { nameJa, nameEn } = row.inBothLanguages('name', toLine, { required: true });
    const room = row.read('room', toLine) ?? '';
    const details = {
      booth: row.read('booth', toShownCode),
      url: row.read('url', toWebAddress),
      ...row.inBothLanguages('description', toPlain),
      logoUrl: await images.addIfNamed(row, 'logo'),
      roomId: isNothing(room) ? null : rooms.find(room, row, 'room')?.id,
    };
    const name = nameJa || nameEn;
    if (!name) continue;
    const atBooth = `${nameKey(name)}\n${nameKey(details.booth ?? '')}`;
    if (firstRows.has(atBooth)) {
      row.error(nameJa ? 'nameJa' : 'nameEn', 'entry_twice', { name, firstRow: firstRows.get(atBooth) });
      continue;
    }
    // The id goes by the name alone where it can, so that a link outlasts a change of booth.
    const id = derivedId('exhibitor', names.has(nameKey(name)) ? atBooth : nameKey(name));
    names.add(nameKey(name));
    firstRows.set(atBooth, row.number);
    exhibitors.push({ id, nameJa, nameEn, ...details });
  }
  return exhibitors;
}
