// Starring several items at once under one tag, as for a person's duties.
import { createTag, deleteRecord, editRecord, favoriteId, saveFavorite } from './edits.js';
import { describeTarget, liveTagIds, MAX_TAG_NAME } from './records.js';
import { cleanTagName, tagNamed, tagProblem } from './tags.js';

const isLive = (record) => Boolean(record) && !record.deleted;

export const tagNameFor = (name) => cleanTagName(Array.from(cleanTagName(name)).slice(0, MAX_TAG_NAME).join(''));

/** Whether each target, as resolveTarget gives it, is starred and has the tag of this name, if one can be had. */
export function areAllStarred({ favorites, tags }, targets, name) {
  const tag = tagNamed(tags, name);
  return targets.every(({ type, id }) => {
    const favorite = favorites[favoriteId(type, id)];
    return isLive(favorite) && (tag ? liveTagIds(favorite, tags).includes(tag.id) : Boolean(tagProblem(tags, name)));
  });
}

/**
 * `{changes, tag, undo}`: the records to store, the tag unless the folder has no room for it, and a function that gives
 * the records which take back just this, from the folder as it is by then.
 */
export function starAll({ favorites, tags }, targets, { name, color }) {
  const existing = tagNamed(tags, name);
  const created = existing || tagProblem(tags, name) ? undefined : createTag({ name, color });
  const tag = existing ?? created;
  const starred = targets.flatMap((target) => {
    const previous = favorites[favoriteId(target.type, target.id)];
    const had = previous ? liveTagIds(previous, tags) : [];
    const tagIds = tag && !had.includes(tag.id) ? [...had, tag.id] : had;
    if (isLive(previous)) return tagIds === had ? [] : editRecord(previous, { tagIds });
    const fields = { targetType: target.type, targetId: target.id, tagIds, target: describeTarget(target) };
    return { ...saveFavorite(previous, fields), seen: null };
  });

  const undo = (folder) => ({
    tags: created && isLive(folder.tags[created.id]) ? [deleteRecord(folder.tags[created.id])] : [],
    favorites: starred.flatMap(({ id }) => {
      const now = folder.favorites[id];
      if (!isLive(now)) return [];
      const tagIds = liveTagIds(now, folder.tags).filter((tagId) => tagId !== tag?.id);
      return editRecord(now, { tagIds, deleted: !isLive(favorites[id]) });
    }),
  });
  return { changes: { tags: created ? [created] : [], favorites: starred }, tag, undo };
}
