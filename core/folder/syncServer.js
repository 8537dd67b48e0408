// The server's half of a sync, for the backend and for its in-memory stand-in.
import { readCursor, writeCursor } from '../sync/cursor.js';
import { idFromName } from './edits.js';
import { joinHistories } from './history.js';
import { mergeRecord, retireNamesakes } from './merge.js';
import { byKind, KINDS } from './records.js';
import { parseRecord } from './schema.js';

export const MAX_SYNC_BYTES = 4 * 1024 * 1024;
export const MAX_RECORDS_PER_REQUEST = 1000;
export const MAX_RECORDS_PER_ACCOUNT = 10_000;
export const RECORDS_PER_REPLY = 500;

/** Clocks this little ahead are believed, so that the order of a device's own edits survives. */
const CLOCK_TOLERANCE = 5 * 60_000;

export const countRecords = (changes) => KINDS.reduce((sum, kind) => sum + changes[kind].length, 0);

/** A checked record as the merge rule wants it: with a history, and no stamp far in the future. */
function admit(kind, { changeId, history, ...fields }, now) {
  const stamp = Date.parse(fields.updatedAt);
  const record = {
    ...fields,
    updatedAt: stamp > now + CLOCK_TOLERANCE ? new Date(now).toISOString() : fields.updatedAt,
  };
  if (kind === 'tags') record.createdAt ??= record.updatedAt;
  if (changeId && history) return { record: { ...record, history }, tracked: true };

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

/** Merges the changes of one kind. Gives the records to write, and the present version of every record that was sent. */
async function mergeKind(kind, changes, store, { position, room, rejected }) {
  const ids = changes.map((change) => change.record.id);
  // Tags are read whole, to find namesakes.
  const rows = await store.find(kind, kind === 'tags' ? undefined : ids);
  const positions = new Map(rows.map((row) => [row.record.id, row.position]));
  const known = new Map(rows.map((row) => [row.record.id, row.record]));
  const written = new Map();
  const write = (record) => [known, written].forEach((records) => records.set(record.id, record));

  for (const change of changes) {
    const { id } = change.record;
    // For a client without histories the cursor is the only witness of what it has seen.
    const sawStored = change.tracked ? undefined : position === 0 || !(positions.get(id) > position);
    let result = mergeRecord(known.get(id), change.record, { sawStored });
    const records = [result.record];
    while (result.copy) {
      const { copy } = result;
      if (!known.has(copy.id)) (await store.find(kind, [copy.id])).forEach((row) => known.set(copy.id, row.record));
      result = mergeRecord(known.get(copy.id), copy);
      records.push(result.record);
    }
    const added = records.filter((record) => !known.has(record.id)).length;
    if (added > room.left) {
      const message = `An account holds at most ${MAX_RECORDS_PER_ACCOUNT} records.`;
      rejected.push({ kind, id, code: 'folder_full', message });
      continue;
    }
    room.left -= added;
    records.filter((record) => record !== known.get(record.id)).forEach(write);
  }
  if (kind === 'tags') retireNamesakes([...known.values()]).forEach(write);
  return { written: [...written.values()], present: ids.flatMap((id) => known.get(id) ?? []) };
}

/**
 * Answers one POST /sync. `store` is one account's folder for one congress, which nobody else may write meanwhile:
 *
 *   epoch, position, count   the sequence of changes, its end, and the records that the account holds
 *   find(kind, ids)          `{record, position}` for those ids, or for the whole kind when there are none
 *   write(rows, count)       stores `{kind, record, position}` rows and the new count
 *   after(position, limit)   `{kind, record, position}` rows, in order
 */
export async function answerSync(store, { since, changes }, now) {
  const { position, reset } = readCursor(since, store.epoch, store.position);
  const room = { left: MAX_RECORDS_PER_ACCOUNT - store.count };
  const rejected = [];
  const replied = byKind(() => new Map());
  const rows = [];
  let end = store.position;

  for (const kind of KINDS) {
    const admitted = check(kind, changes[kind], now, rejected);
    if (admitted.length === 0) continue;
    const { written, present } = await mergeKind(kind, admitted, store, { position, room, rejected });
    for (const record of written) rows.push({ kind, record, position: ++end });
    for (const record of [...present, ...written]) replied[kind].set(record.id, record);
  }

  // What was just written is in the reply already, so only older rows are read.
  const page = position < store.position ? await store.after(position, RECORDS_PER_REPLY + 1) : [];
  const more = page.length > RECORDS_PER_REPLY;
  if (more) page.pop();
  for (const { kind, record } of page) if (!replied[kind].has(record.id)) replied[kind].set(record.id, record);
  if (rows.length > 0) await store.write(rows, MAX_RECORDS_PER_ACCOUNT - room.left);

  return {
    cursor: writeCursor(store.epoch, more ? page[page.length - 1].position : end),
    more,
    reset,
    changes: byKind((kind) => [...replied[kind].values()]),
    rejected,
  };
}
