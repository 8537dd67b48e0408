// A folder is `{tags, favorites, notes}`, each an object of records by id.
//
// Every record has `id`, `updatedAt` (ISO 8601, UTC), `deleted` and `history` (see history.js). A device adds `queued`
// and `changeId` while the server has yet to confirm it, and to such a note `base`, the change that it was made on,
// and `rivals`, the server's versions that it was not made on.
//
//   tag       name, color, createdAt, mergedInto (on a deleted tag: the same-named tag that took its place)
//   favorite  targetType 'session' | 'talk', targetId, tagIds, target, chosenOver (the favorites that it won a clash with)
//   note      targetType 'session' | 'talk' | 'none', targetId, text, target, copyOf (the note that this text lost to)
//
// `target` is what the item was last known as (see describeTarget), or null. Any other field, such as a favorite's
// calendarEventId, stays on its device.

export const KINDS = ['tags', 'favorites', 'notes'];

export const MAX_TAGS = 30;
/** On one favorite. Merging can give a folder more tags than a user may create. */
export const MAX_TAG_IDS = 200;
export const MAX_CHOSEN_OVER = 500;
export const MAX_TAG_NAME = 20;
export const MAX_NOTE_LENGTH = 5000;

const COMMON_FIELDS = ['id', 'updatedAt', 'deleted', 'history'];

export const SYNCED_FIELDS = {
  tags: [...COMMON_FIELDS, 'name', 'color', 'createdAt', 'mergedInto'],
  favorites: [...COMMON_FIELDS, 'targetType', 'targetId', 'tagIds', 'target', 'chosenOver'],
  notes: [...COMMON_FIELDS, 'targetType', 'targetId', 'text', 'target', 'copyOf'],
};

/** `{tags: make('tags'), favorites: ..., notes: ...}` */
export const byKind = (make) => ({ tags: make('tags'), favorites: make('favorites'), notes: make('notes') });

/** Limits count characters as people do: 𠮷 is one. */
export const lengthOf = (text) => Array.from(text).length;

export const isBlank = (text) => !/\S/.test(text);

/** Tags whose names give the same key are the same tag. */
export const tagNameKey = (name) => name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();

/** The `target` of a favorite or a note, from what resolveTarget gives. */
export const describeTarget = ({ record, start, end, rooms }) => ({
  titleJa: record.titleJa,
  titleEn: record.titleEn,
  start,
  end,
  roomIds: rooms.map((room) => room.id),
});

function liveTagId(id, tags) {
  const visited = new Set();
  let tag = tags[id];
  while (tag?.deleted && tag.mergedInto && !visited.has(tag.id)) {
    visited.add(tag.id);
    tag = tags[tag.mergedInto];
  }
  return tag && !tag.deleted ? [tag.id] : [];
}

/** A favorite's tags as users see them. Deleting or merging a tag rewrites no favorite, so always read through this. */
export const liveTagIds = (favorite, tags) => [...new Set(favorite.tagIds.flatMap((id) => liveTagId(id, tags)))];

/** A device keeps each owner's folders on a shelf of their own. This is the one that it starts with. */
export const FIRST_SHELF = '1';

export const shelfKeyPrefix = (shelf) => `folder/${shelf}/`;

/** The start of the storage keys of one congress's folder. */
export const folderKeyPrefix = (congressId, shelf = FIRST_SHELF) =>
  `${shelfKeyPrefix(shelf)}${encodeURIComponent(congressId)}/`;

export const recordKey = (congressId, kind, id, shelf) => `${folderKeyPrefix(congressId, shelf)}${kind}/${id}`;
