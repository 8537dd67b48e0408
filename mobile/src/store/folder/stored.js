// Folders on disk. A place is `{shelf, congressId}`.
import { folderKeyPrefix, KINDS, recordKey, shelfKeyPrefix } from '@congress/core/folder/records.js';
import { listKeys, readValues } from '../../platform/keyValue.js';

export const keyAt = ({ shelf, congressId }, kind, id) => recordKey(congressId, kind, id, shelf);

/** One kind of a folder's records, by id. */
export async function readRecords({ shelf, congressId }, kind) {
  const records = {};
  for (const [, record] of await readValues(`${folderKeyPrefix(congressId, shelf)}${kind}/`))
    records[record.id] = record;
  return records;
}

export async function readFolder(place) {
  const [tags, favorites, notes] = await Promise.all(KINDS.map((kind) => readRecords(place, kind)));
  return { tags, favorites, notes };
}

/** The congresses that have a folder on the shelf. */
export async function listCongresses(shelf) {
  const keys = await listKeys(shelfKeyPrefix(shelf));
  return [...new Set(keys.map((key) => decodeURIComponent(key.split('/')[2])))];
}
