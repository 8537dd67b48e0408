import { derivedId, nameKey, toLine, toPlain, toText } from '../cells/text.js';
import { toFraction, toGuideKind } from '../cells/values.js';
import { sheetLabel } from '../layout.js';
import { quote } from '../report.js';
import { createCatalog } from './catalog.js';

const SIDES = ['x', 'y', 'w', 'h'];
// Fractions rounded to two places may add up to a little over the whole.
const FAR_EDGE = 1.011;

/** Floor maps by the key of their label. */
export async function readFloors(rows, images) {
  const floors = new Map();
  for (const row of rows) {
    const floorLabel = row.require('label', "the floor's name, such as 1F", toLine);
    const image = row.require('image', "the file name of the floor's map", toText);
    const imageUrl = image && (await images.add(row, 'image', image));
    if (!floorLabel) continue;
    const key = nameKey(floorLabel);
    if (floors.has(key)) {
      row.error(
        'label',
        `${quote(floorLabel)} is also in row ${floors.get(key).row}. Keep one of the two rows, or give them different names.`,
      );
    } else {
      floors.set(key, { row: row.number, floorMap: { id: derivedId('floor', key), floorLabel, imageUrl } });
    }
  }
  return new Map([...floors].map(([key, { floorMap }]) => [key, floorMap]));
}

function readHotspot(row) {
  const values = SIDES.map((side) => row.read(side, toFraction));
  if (values.includes(undefined) || values.every((value) => value === null)) return null;
  if (values.includes(null)) {
    row.error(SIDES[values.indexOf(null)], 'The cell is empty. Fill in all of x, y, w and h, or none of them.');
    return null;
  }
  const [x, y, w, h] = values;
  for (const [side, start, length] of [
    ['w', x, w],
    ['h', y, h],
  ]) {
    if (length === 0) row.error(side, 'The room has no size on the map. Enter a fraction above 0.');
    if (start + length > FAR_EDGE)
      row.error(side, `The room runs off the map: ${start} + ${length} is over 1. Correct its position or size.`);
  }
  return { x, y, w, h };
}

function readPlace(row, floors) {
  const label = row.read('floor', toLine);
  const hotspot = readHotspot(row);
  const floor = label ? floors.get(nameKey(label)) : undefined;
  if (label && floors.size === 0) {
    row.warn(
      'floor',
      `There is no ${sheetLabel('floors')} sheet, so the room is on no map. Add the sheet to show ${quote(label)}.`,
    );
  } else if (label && !floor) {
    row.error(
      'floor',
      `${quote(label)} is not in the ${sheetLabel('floors')} sheet. Correct the name, or add the floor there.`,
    );
  } else if (label === '' && hotspot) {
    row.error('floor', 'The room has a position but no floor. Enter the floor whose map it is on.');
  }
  return { floorMapId: floor?.id ?? null, hotspot: floor ? hotspot : null };
}

export const readRooms = (rows, floors) =>
  createCatalog({
    sheet: 'rooms',
    noun: 'room',
    rows,
    details: (row) => (row ? readPlace(row, floors) : { floorMapId: null, hotspot: null }),
  });

export async function readGuide(rows, images) {
  const pages = [];
  const counts = { overview: 0, access: 0 };
  for (const row of rows) {
    const kind = row.require('kind', 'overview (概要) or access (アクセス)', toGuideKind);
    const texts = {
      ...row.inBothLanguages('title', toLine, "the page's title"),
      ...row.inBothLanguages('body', toPlain),
    };
    const imageUrls = [];
    for (const name of (row.read('images', toText) ?? '').split(/[;；\n]/)) {
      if (name.trim()) imageUrls.push(await images.add(row, 'images', name.trim()));
    }
    if (kind) pages.push({ id: `${kind}-${(counts[kind] += 1)}`, kind, ...texts, imageUrls });
  }
  return pages;
}
