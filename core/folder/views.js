// The folder as My Folder lists it.
import { isBlank, liveTagIds } from './records.js';

const compare = (a, b) => (a < b ? -1 : Number(a > b));

const liveRecords = (records) => Object.values(records).filter((record) => !record.deleted);

/** In order of creation, which is the same on every device. */
export const listTags = (tags) =>
  liveRecords(tags).sort((a, b) => compare(a.createdAt, b.createdAt) || compare(a.id, b.id));

/** Last edited first. One with nothing in it is no note. */
export const listNotes = (notes) =>
  liveRecords(notes)
    .filter((note) => !isBlank(note.text) || note.overflow)
    .sort((a, b) => compare(b.updatedAt, a.updatedAt) || compare(a.id, b.id));

/** A favorite's tags, from the folder's. */
export const tagsOf = (favorite, tags) => liveTagIds(favorite, tags).map((id) => tags[id]);

/**
 * The items of planDay as groups `{key, tag, items}`. An item stands under each of its tags, or in a last group whose
 * tag is null. Empty groups are left out.
 */
export function groupByTag(items, tags) {
  const groups = new Map(listTags(tags).map((tag) => [tag.id, { key: tag.id, tag, items: [] }]));
  const untagged = { key: 'untagged', tag: null, items: [] };
  for (const item of items) {
    const ids = liveTagIds(item.favorite, tags);
    if (ids.length === 0) untagged.items.push(item);
    for (const id of ids) groups.get(id).items.push(item);
  }
  return [...groups.values(), untagged].filter((group) => group.items.length > 0);
}
