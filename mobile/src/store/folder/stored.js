import { folderKeyPrefix } from '@congress/core/folder/records.js';
import { readValues } from '../../platform/keyValue.js';

/** One kind of a congress's records, by id. */
export async function readRecords(congressId, kind) {
  const records = {};
  for (const [, record] of await readValues(`${folderKeyPrefix(congressId)}${kind}/`)) records[record.id] = record;
  return records;
}
