import { derivedId, nameKey, toLine, toPlain, toText } from '../cells/text.js';
import { toFraction, toGuideKind } from '../cells/values.js';
import { createCatalog } from './catalog.js';

const SIDES = ['x', 'y', 'w', 'h'];
// Fractions rounded to two places may add up to a little over the whole.
const FAR_EDGE = 1.011;

/** Floor maps by the key of their label. */
export async function readFloors(rows, images) {
  const floors = new Map();
  for (const row of rows) {
    const floorLabel = row.require('label', toLine);
    const floorLabelEn = row.read('labelEn', toLine);
    const image = row.require('image', toText);
    const imageUrl = image && (await images.add(row, 'image', image));
    if (!floorLabel) continue;
    const key = nameKey(floorLabel);
    if (floors.has(key)) {
      row.error('label', 'entry_twice', { name: floorLabel, firstRow: floors.get(key).row });
    } else {
      floors.set(key, {
        row: row.number,
        floorMap: { id: derivedId('floor', key), floorLabel, floorLabelEn, imageUrl },
      });
    }
  }
  return new Map([...floors].map(([key, { floorMap }]) => [key, floorMap]));
}

function readHotspot(row) {
  const values = SIDES.map((side) => row.read(side, toFraction));
  if (values.includes(undefined) || values.every((value) => value === null)) return null;
  if (values.includes(null)) {
    row.error(SIDES[values.indexOf(null)], 'position_incomplete');
    return null;
  }
  const [x, y, w, h] = values;
  for (const [side, start, length] of [
    ['w', x, w],
    ['h', y, h],
  ]) {
    if (length === 0) row.error(side, 'position_without_size');
    if (start + length > FAR_EDGE) row.error(side, 'position_off_map', { start, length });
  }
  return { x, y, w, h };
}

function readPlace(row, floors) {
  const label = row.read('floor', toLine);
  const hotspot = readHotspot(row);
  const floor = label ? floors.get(nameKey(label)) : undefined;
  if (label && floors.size === 0) {
    row.warn('floor', 'floors_missing', { name: label });
  } else if (label && !floor) {
    row.error('floor', 'entry_unknown', { kind: 'floors', name: label });
  } else if (label === '' && hotspot) {
    row.error('floor', 'position_without_floor');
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
  const counts = new Map();
  for (const row of rows) {
    const kind = row.require('kind', toGuideKind);
    const texts = {
      ...row.inBothLanguages('title', toLine, { required: true }),
      ...row.inBothLanguages('body', toPlain),
    };
    const imageUrls = [];
    for (const name of (row.read('images', toText) ?? '').split(/[;；\n]/)) {
      if (name.trim()) imageUrls.push(await images.add(row, 'images', name.trim()));
    }
    if (!kind) continue;
    const series = kind.kindName ? derivedId('page', nameKey(kind.kindName)) : kind.kind;
    counts.set(series, (counts.get(series) ?? 0) + 1);
    pages.push({ id: `${series}-${counts.get(series)}`, ...kind, ...texts, imageUrls });
  }
  return pages;
}
