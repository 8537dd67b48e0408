// Clocks cannot tell whether an edit was made on top of another or beside it, so each record carries a history:
// the changes that it accounts for, as `[changeId, stamp]` pairs. The last pair is the change that made this version.
//
// All the edits that one run of the app makes to a record until the server confirms them share one change id, with
// rising stamps. Typing on after a lost reply therefore does not conflict with itself.

/** A version older than this many changes looks like a conflict, which costs a spare copy of a note and loses nothing. */
export const MAX_HISTORY = 100;

export const lastChange = (record) => record.history[record.history.length - 1];

/** Whether `record` is `other`, was made on top of it, or was already merged with it. */
export function accountsFor(record, other) {
  const [changeId, stamp] = lastChange(other);
  return record.history.some((entry) => entry[0] === changeId && entry[1] >= stamp);
}

/** Both histories as one, which ends as `later` does. */
export function joinHistories(earlier, later) {
  const stamps = new Map();
  for (const [changeId, stamp] of [...earlier, ...later]) {
    const highest = Math.max(stamp, stamps.get(changeId) ?? stamp);
    stamps.delete(changeId);
    stamps.set(changeId, highest);
  }
  return Array.from(stamps).slice(-MAX_HISTORY);
}
