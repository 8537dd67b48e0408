// The server's half of a sync, for the backend and for its in-memory stand-in.
import { readCursor, writeCursor } from '../sync/cursor.js';
import { idFromName } from './edits.js';
import { joinHistories } from './history.js';
import { copyId, mergeRecord, retireCopy, retireNamesakes } from './merge.js';
import { byKind, KINDS } from './records.js';
import { parseRecord } from './schema.js';

export const MAX_SYNC_BYTES = 4 * 1024 * 1024;
export const MAX_RECORDS_PER_REQUEST = 1000;
export const MAX_RECORDS_PER_FOLDER = 10_000;
/** Over all congresses. A thousand Japanese notes of full length are 15 MB. */
export const MAX_ACCOUNT_BYTES = 20 * 1024 * 1024;
export const RECORDS_PER_REPLY = 500;
export const BYTES_PER_REPLY = 1024 * 1024;

/** What a tombstone may add to a full account: one more entry in its history. */
const TOMBSTONE_GROWTH = 100;

/** Clocks this little ahead are believed, so that the order of a device's own edits survives. */
const CLOCK_TOLERANCE = 5 * 60_000;

export const bytesOf = (record) => (record ? new TextEncoder().encode(JSON.stringify(record)).length : 0);

export const countRecords = (changes) => KINDS.reduce((sum, kind) => sum + changes[kind].length, 0);

/** A checked record as the merge rule wants it: with a history, and no stamp far in the future. */
function admit(kind, { changeId, history, base, ...fields }, now) {
  const stamp = Date.parse(fields.updatedAt);
  const clamp = (time) => (Date.parse(time) > now + CLOCK_TOLERANCE ? new Date(now).toISOString() : time);
  const record = { ...fields, updatedAt: clamp(fields.updatedAt) };
  if (kind === 'tags') record.createdAt = clamp(fields.createdAt ?? record.updatedAt);
  if (changeId && history) return { record: { ...record, history }, tracked: true, base: record.text && base };

  // A client that tracks no changes: the content names the change, so that a retry is still recognised.
  const content = idFromName({ ...fields, updatedAt: null }).slice(-12);
  return { record: { ...record, history: joinHistories(history ?? [], [[content, stamp]]) }, tracked: false };
}

function check(kind, records, now, rejected) {
  return records.flatMap((record) => {
    const { data, error } = parseRecord(kind, record);
    if (data) return [admit(kind, data, now)];
    const [{ path, message }] = error.issues;
    const id = typeof record?.id === 'string' ? record.id.slice(0, 64) : null;
    rejected.push({ kind, id, code: 'invalid_record', message: `${path.join('.') || 'record'}: ${message}` });
    return [];
  });
}

/** The stored records that a change may alter. */
const idsTouchedBy = ({ record, base }) => (base ? [record.id, copyId(record.id, base)] : [record.id]);

/** A reply repeats the records that its request touched, so a small request could else ask for a whole account. */
async function deferPastLimit(kind, changes, store, { budget, rejected }) {
  const sizes = await store.sizesOf(kind, changes.flatMap(idsTouchedBy));
  return changes.filter((change) => {
    if (budget.touched > MAX_SYNC_BYTES) {
      const message = 'The request touches too much at once. Send this record again.';
      rejected.push({ kind, id: change.record.id, code: 'send_again', message });
      return false;
    }
    for (const id of idsTouchedBy(change)) budget.touched += sizes.get(id) ?? 0;
    return true;
  });
}

/** The new versions that one change makes of its record and of that record's copies. */
async function mergeChange({ record, base }, sawStored, find) {
  let result = mergeRecord(await find(record.id), record, { sawStored });
  const records = [result.record];
  while (result.copy) {
    result = mergeRecord(await find(result.copy.id), result.copy);
    records.push(result.record);
  }
  const earlierId = base && copyId(record.id, base);
  const retired = base && !records.some(({ id }) => id === earlierId) && retireCopy(await find(earlierId), base);
  return retired ? [...records, retired] : records;
}

/** Takes room for new versions of `known` records, or says which limit refuses them. */
async function takeRoom(records, known, store, budget) {
  const added = records.filter(({ id }) => !known.get(id)).length;
  const growth = records.reduce((sum, record) => sum + bytesOf(record) - bytesOf(known.get(record.id)), 0);
  const isDelete = added === 0 && records.every(({ id, deleted }) => deleted && !known.get(id).deleted);
  if (growth > (isDelete ? TOMBSTONE_GROWTH : 0) && budget.bytes + growth > MAX_ACCOUNT_BYTES) {
    return `An account holds at most ${MAX_ACCOUNT_BYTES / 1024 / 1024} MiB.`;
  }
  if (added > 0) {
    budget.records ??= await store.count();
    if (budget.records + added > MAX_RECORDS_PER_FOLDER) {
      return `A congress's folder holds at most ${MAX_RECORDS_PER_FOLDER} records.`;
    }
    budget.records += added;
  }
  budget.bytes += growth;
  return undefined;
}

/** Merges the changes of one kind. Gives the records to write, and the present version of every record that was sent. */
async function mergeKind(kind, changes, store, { position, budget, rejected }) {
  const ids = changes.flatMap(idsTouchedBy);
  // Tags are read whole, to find namesakes.
  const rows = await store.find(kind, kind === 'tags' ? undefined : ids);
  const positions = new Map(rows.map((row) => [row.record.id, row.position]));
  const known = new Map([...ids.map((id) => [id]), ...rows.map((row) => [row.record.id, row.record])]);
  async function find(id) {
    if (!known.has(id)) known.set(id, (await store.find(kind, [id]))[0]?.record);
    return known.get(id);
  }
  const written = new Map();
  const write = (record) => [known, written].forEach((records) => records.set(record.id, record));

  for (const change of changes) {
    const { id } = change.record;
    // For a client without histories the cursor is the only witness of what it has seen.
    const sawStored = change.tracked ? undefined : position === 0 || !(positions.get(id) > position);
    const records = (await mergeChange(change, sawStored, find)).filter((record) => record !== known.get(record.id));
    const message = await takeRoom(records, known, store, budget);
    if (message) rejected.push({ kind, id, code: 'folder_full', message });
    else records.forEach(write);
  }
  for (const tag of kind === 'tags' ? retireNamesakes([...known.values()].filter(Boolean)) : []) {
    budget.bytes += bytesOf(tag) - bytesOf(known.get(tag.id));
    write(tag);
  }
  return { written: [...written.values()], present: changes.flatMap(({ record }) => known.get(record.id) ?? []) };
}

/** The next rows that fit in a reply, and whether more follow. Sizes come first, so that no other row is read. */
async function readPage(store, position) {
  const sizes = position < store.position ? await store.sizesAfter(position, RECORDS_PER_REPLY + 1) : [];
  let bytes = 0;
  const { length } = sizes
    .slice(0, RECORDS_PER_REPLY)
    .filter((size, index) => (bytes += size) <= BYTES_PER_REPLY || index === 0);
  return { page: length > 0 ? await store.after(position, length) : [], more: length < sizes.length };
}

/**
 * Answers one POST /sync. `store` is one account's folder for one congress, which nobody else may write meanwhile:
 *
 *   position, epochAt(position)   the end of the sequence of changes, and its name up to a position (see cursor.js)
 *   bytes, count()                the size of the account's records, and the number of them in this folder
 *   find(kind, ids)               `{record, position}` for those ids, or for the whole kind when there are none
 *   after(position, limit)        `{kind, record, position}` rows, in order
 *   sizesOf, sizesAfter           the bytes of the same rows: as a Map by id, and as an array
 *   write(rows, bytes)            stores `{kind, record, position}` rows and the account's new size
 */
export async function answerSync(store, { since, changes }, now) {
  const { position, reset } = await readCursor(since, store.epochAt, store.position);
  const budget = { bytes: store.bytes, records: undefined, touched: 0 };
  const rejected = [];
  const replied = byKind(() => new Map());
  const rows = [];
  let end = store.position;

  for (const kind of KINDS) {
    const valid = check(kind, changes[kind], now, rejected);
    const admitted = valid.length > 0 ? await deferPastLimit(kind, valid, store, { budget, rejected }) : [];
    if (admitted.length === 0) continue;
    const { written, present } = await mergeKind(kind, admitted, store, { position, budget, rejected });
    for (const record of written) rows.push({ kind, record, position: ++end });
    for (const record of [...present, ...written]) replied[kind].set(record.id, record);
  }

  // What was just written is in the reply already, so only older rows are read.
  const { page, more } = await readPage(store, position);
  for (const { kind, record } of page) if (!replied[kind].has(record.id)) replied[kind].set(record.id, record);
  if (rows.length > 0) await store.write(rows, budget.bytes);

  const reached = more ? page[page.length - 1].position : end;
  return {
    cursor: writeCursor(await store.epochAt(reached), reached),
    more,
    reset,
    changes: byKind((kind) => [...replied[kind].values()]),
    rejected,
  };
}
