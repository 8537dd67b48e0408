// The device's half of a sync. The queue is the folder itself: the records that are marked `queued`.
import { accountsFor, lastChange } from './history.js';
import { releaseOverflow } from './notes.js';
import { byKind, KINDS, SYNCED_FIELDS } from './records.js';

// Small enough to get through on a hall's Wi-Fi, and well inside the server's limits.
const BATCH_RECORDS = 200;
const BATCH_CHARACTERS = 200_000;

const recordsOf = (folder, kind) => Object.values(folder[kind]);

export const countQueued = (folder) =>
  KINDS.reduce((sum, kind) => sum + recordsOf(folder, kind).filter((record) => record.queued).length, 0);

/** Whether the server lacks any of this record: a change, or text past a note's limit. */
export const isUnsent = (record) => Boolean(record.queued || record.overflow);

function toWire(kind, record) {
  const wire = { changeId: lastChange(record)[0], ...(record.base && { base: record.base }) };
  for (const field of SYNCED_FIELDS[kind]) if (record[field] !== undefined) wire[field] = record[field];
  return wire;
}

/** Tags go first, so that no device holds a favorite long before its tags. */
function nextBatch(folder, sent) {
  const changes = byKind(() => []);
  let records = 0;
  let characters = 0;
  for (const kind of KINDS) {
    for (const record of recordsOf(folder, kind)) {
      if (!record.queued || sent.has(`${kind}/${record.id}`)) continue;
      if (records >= BATCH_RECORDS || characters > BATCH_CHARACTERS) return { changes, more: true };
      const versions = [...(record.rivals ?? []), record].map((version) => toWire(kind, version));
      changes[kind].push(...versions);
      sent.add(`${kind}/${record.id}`);
      records += versions.length;
      characters += JSON.stringify(versions).length;
    }
  }
  return { changes, more: false };
}

/**
 * A queued note stands against the server's version, whose text the server may be alone in holding: the change it came
 * from can leave the queue with this very reply. So that a restore cannot lose it, it is kept and sent with the note.
 */
function keepRival(own, received) {
  const rivals = own.rivals ?? [];
  if (!received.text || [own, ...rivals].some((version) => accountsFor(version, received))) return undefined;
  return { ...own, rivals: [...rivals.filter((rival) => !accountsFor(received, rival)), received] };
}

/** What the device should store for a record from the server, or undefined if its own version stands. */
function adopt(kind, own, received) {
  if (!own) return received;
  // A change leaves the queue only when the server's version accounts for its very last edit.
  const isSettled = (version) => accountsFor(received, version);
  if (own.queued && ![own, ...(own.rivals ?? [])].every(isSettled)) return keepRival(own, received);
  if (!own.queued && received.updatedAt <= own.updatedAt) return undefined;

  const { queued, changeId, base, rivals, ...deviceFields } = own;
  for (const field of SYNCED_FIELDS[kind]) delete deviceFields[field];
  // Each device refreshes `target` from its own program, and takes another's only when it has none.
  const adopted = { ...deviceFields, ...received, ...(own.target && !own.deleted && { target: own.target }) };
  return own.overflow && received.text !== own.text ? releaseOverflow(adopted) : adopted;
}

export const adoptChanges = (folder, changes) =>
  byKind((kind) => changes[kind].flatMap((record) => adopt(kind, folder[kind][record.id], record) ?? []));

/** For a server that may know nothing of this folder. Stamps stay as they are: sending again is not an edit. */
const queueAll = (folder) =>
  byKind((kind) => recordsOf(folder, kind).flatMap((record) => (record.queued ? [] : { ...record, queued: true })));

/**
 * Sends the queue and takes the server's changes, in as many calls as that needs. Gives the refused records, which
 * stay queued. It may fail at any point and be run again.
 *
 *   cursor, saveCursor(cursor)   where this folder has got to with this account; null at first
 *   read()                       the folder as it is now
 *   update(change)               stores the records that `change(folder)` gives, and resolves once they are safe
 *   send({since, changes})       POST /sync
 */
export async function runSync({ cursor, saveCursor, read, update, send }) {
  if (!cursor) await update(queueAll);
  const sent = new Set();
  const rejected = [];
  let since = cursor;
  for (;;) {
    const batch = nextBatch(read(), sent);
    const reply = await send({ since, changes: batch.changes });
    if (reply.reset) {
      await update(queueAll);
      sent.clear();
    }
    await update((folder) => adoptChanges(folder, reply.changes));
    // Only now: a cursor ahead of the stored records would skip them for good.
    since = reply.cursor;
    await saveCursor(since);
    const deferred = reply.rejected.filter(({ code }) => code === 'send_again');
    for (const { kind, id } of deferred) sent.delete(`${kind}/${id}`);
    rejected.push(...reply.rejected.filter((entry) => !deferred.includes(entry)));
    if (!batch.more && !reply.more && !reply.reset && deferred.length === 0) return rejected;
  }
}
