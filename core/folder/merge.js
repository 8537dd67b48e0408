import { idFromName } from './edits.js';
import { accountsFor, joinHistories, lastChange } from './history.js';
import { tagNameKey } from './records.js';

const stampOf = (record) => Date.parse(record.updatedAt);

/** `winner` as the version after `stored`. Stamps of one record only rise, whatever the devices' clocks say. */
const succeed = (stored, winner) => ({
  ...winner,
  updatedAt: new Date(Math.max(stampOf(winner), stampOf(stored) + 1)).toISOString(),
  history: joinHistories(stored.history, winner.history),
});

/** The id depends on the change that lost, so that typing on in the same edit updates one copy and adds no other. */
function copyOfLostText(loser, winner) {
  if (loser.deleted || !loser.text?.trim() || (!winner.deleted && winner.text === loser.text)) return undefined;
  const change = lastChange(loser);
  const { changeId, ...note } = loser;
  return { ...note, id: idFromName(['copy', loser.id, change[0]]), copyOf: loser.id, history: [change] };
}

/**
 * The merge rule: a change is applied once, the latest `updatedAt` wins, and note text that loses to a change made
 * without seeing it is kept as a copy.
 *
 * Gives `{record, copy}`. `record` is `stored` itself when nothing changes. `copy`, if there is one, is a note to be
 * merged in its turn. A record that has no history of its own comes with `sawStored`, the caller's best knowledge.
 */
export function mergeRecord(stored, incoming, { sawStored } = {}) {
  if (!stored) return { record: incoming };
  if (accountsFor(stored, incoming)) return { record: stored };

  const later = stampOf(incoming) > stampOf(stored);
  // An edit on top of the stored version is later than it, even when its stamp had to be clamped.
  if (sawStored === undefined ? accountsFor(incoming, stored) : sawStored && later) {
    return { record: succeed(stored, incoming) };
  }
  if (later) return { record: succeed(stored, incoming), copy: copyOfLostText(stored, incoming) };
  // The loser goes next to last: cut from a full history, it would never leave its device's queue.
  const history = joinHistories(joinHistories(incoming.history, stored.history), [incoming, stored].map(lastChange));
  return { record: { ...stored, history }, copy: copyOfLostText(incoming, stored) };
}

/** Tombstones for the tags that share a name with an older one. Each points at the tag that takes its place. */
export function retireNamesakes(tags) {
  const keepers = new Map();
  const retired = [];
  const live = tags.filter((tag) => !tag.deleted);
  live.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1));
  for (const tag of live) {
    const key = tagNameKey(tag.name);
    if (!keepers.has(key)) keepers.set(key, tag.id);
    else {
      const history = [['namesake', stampOf(tag) + 1]];
      retired.push(succeed(tag, { ...tag, deleted: true, mergedInto: keepers.get(key), history }));
    }
  }
  return retired;
}
