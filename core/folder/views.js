// The folder as My Folder lists it. A group is `{key, entries}` plus its `tag` or `day`; null stands for "none".
import { dayOf } from '../time/clock.js';
import { liveTagIds } from './records.js';
import { presentTarget } from './targets.js';

const compare = (a, b) => (a < b ? -1 : Number(a > b));

const liveRecords = (records) => Object.values(records).filter((record) => !record.deleted);

/** In order of creation, which is the same on every device. */
export const listTags = (tags) =>
  liveRecords(tags).sort((a, b) => compare(a.createdAt, b.createdAt) || compare(a.id, b.id));

/** Last edited first. */
export const listNotes = (notes) =>
  liveRecords(notes).sort((a, b) => compare(b.updatedAt, a.updatedAt) || compare(a.id, b.id));

/** Entries `{favorite, shown, tags}` by start and room, a session before its talks. `shown` is of presentTarget. */
export function listFavorites(program, { favorites, tags }) {
  const entries = liveRecords(favorites).map((favorite) => {
    const shown = presentTarget(program, favorite);
    return {
      favorite,
      shown,
      tags: liveTagIds(favorite, tags).map((id) => tags[id]),
      instant: shown.start ? Date.parse(shown.start) : Infinity,
    };
  });
  const roomOrder = (entry) => entry.shown.rooms[0]?.order ?? -1;
  return entries.sort(
    (a, b) =>
      compare(a.instant, b.instant) ||
      roomOrder(a) - roomOrder(b) ||
      compare(a.favorite.targetType, b.favorite.targetType) ||
      compare(a.favorite.targetId, b.favorite.targetId),
  );
}

/** A favorite stands under each of its tags, or in a last group whose tag is null. Empty groups are left out. */
export function groupByTag(entries, tags) {
  const groups = new Map(listTags(tags).map((tag) => [tag.id, { key: tag.id, tag, entries: [] }]));
  const untagged = { key: 'untagged', tag: null, entries: [] };
  for (const entry of entries) {
    if (entry.tags.length === 0) untagged.entries.push(entry);
    for (const tag of entry.tags) groups.get(tag.id).entries.push(entry);
  }
  return [...groups.values(), untagged].filter((group) => group.entries.length > 0);
}

export function groupByDay(entries) {
  const groups = new Map();
  for (const entry of entries) {
    const day = entry.shown.start ? dayOf(entry.shown.start) : null;
    if (!groups.has(day)) groups.set(day, { key: day ?? 'undated', day, entries: [] });
    groups.get(day).entries.push(entry);
  }
  return [...groups.values()];
}
