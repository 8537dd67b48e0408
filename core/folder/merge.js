import { idFromName } from './edits.js';
import { accountsFor, joinHistories, lastChange } from './history.js';
import { MAX_TAG_IDS, tagNameKey } from './records.js';

const stampOf = (record) => Date.parse(record.updatedAt);

/** `winner` as the version after `stored`. Stamps of one record only rise, whatever the devices' clocks say. */
const succeed = (stored, winner) => ({
  ...winner,
  updatedAt: new Date(Math.max(stampOf(winner), stampOf(stored) + 1)).toISOString(),
  history: joinHistories(stored.history, winner.history),
});

/** The loser goes next to last: cut from a full history, it would never leave its device's queue. */
const withstand = (stored, loser) => ({
  ...stored,
  history: joinHistories(joinHistories(loser.history, stored.history), [loser, stored].map(lastChange)),
});

/** It depends on the change that lost, so that typing on in the same edit updates one copy and adds no other. */
export const copyId = (noteId, [changeId]) => idFromName(['copy', noteId, changeId]);

function copyOfLostText(loser, winner) {
  if (loser.deleted || !loser.text?.trim() || (!winner.deleted && winner.text === loser.text)) return undefined;
  const change = lastChange(loser);
  const { changeId, ...note } = loser;
  return { ...note, id: copyId(loser.id, change), copyOf: loser.id, history: [change] };
}

/** A tombstone for the copy of a text that its writer has gone on with, unless somebody has edited the copy. */
export function retireCopy(copy, base) {
  if (!copy || copy.deleted || !accountsFor({ history: [base] }, copy)) return undefined;
  return succeed(copy, { ...copy, deleted: true, text: '', history: [['continued', stampOf(copy) + 1]] });
}

/** A version of its own, so that an edit made on the winner alone cannot drop the tags again. */
function withTagsOfLoser(merged, loser) {
  if (!merged.tagIds || merged.deleted || loser.deleted) return merged;
  const tagIds = [...new Set([...merged.tagIds, ...loser.tagIds])].slice(0, MAX_TAG_IDS);
  if (tagIds.every((id) => merged.tagIds.includes(id))) return merged;
  const changeId = idFromName(['tags', lastChange(merged), lastChange(loser)]).slice(-12);
  return succeed(merged, { ...merged, tagIds, history: [[changeId, stampOf(merged) + 1]] });
}

/**
 * The merge rule: a change is applied once, and the latest `updatedAt` wins. Of a version that loses to a change made
 * without seeing it, a note's text is kept as a copy, and a favorite's tags join the winner's.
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
  const [winner, loser] = later ? [incoming, stored] : [stored, incoming];
  const merged = later ? succeed(stored, incoming) : withstand(stored, incoming);
  return {
    // A client without histories may have meant to take a tag off.
    record: sawStored === undefined ? withTagsOfLoser(merged, loser) : merged,
    copy: copyOfLostText(loser, winner),
  };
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
