// Adding one folder to another. Nothing in `into` is deleted or replaced, and adding twice adds nothing more.
//
// A kept copy (`asCopy`) keeps its records' ids and histories, so that the account it came from knows them again.
// Whatever joins an account is a new record there, which no merge can take for an edit of one of the account's own.
import { createNote, createTag, saveFavorite } from './edits.js';
import { accountsFor } from './history.js';
import { wholeText } from './notes.js';
import { byKind, liveTagIds, tagNameKey } from './records.js';
import { listTags } from './views.js';

const liveRecords = (records) => Object.values(records).filter((record) => !record.deleted);

/** `{tags, favorites, notes}` as numbers. */
export const countLive = (folder) => byKind((kind) => liveRecords(folder[kind]).length);

const outOfQueue = ({ queued, changeId, base, rivals, ...record }) => record;

/** The account has this very version, or has since changed or deleted it. */
const isKnown = (own, record) => Boolean(own) && accountsFor(own, record);

/** The tags to add, and for each tag of `from` the id that it goes by in `into`. */
function addTags(into, from, { asCopy, now }) {
  const idsByName = new Map(listTags(into).map((tag) => [tagNameKey(tag.name), tag.id]));
  const tags = [];
  const ids = new Map();
  for (const tag of listTags(from)) {
    const id = !asCopy && isKnown(into[tag.id], tag) ? tag.id : idsByName.get(tagNameKey(tag.name));
    if (!id) tags.push(asCopy && !into[tag.id] ? outOfQueue(tag) : createTag(tag, now + tags.length));
    ids.set(tag.id, id ?? tags[tags.length - 1].id);
  }
  return { tags, ids };
}

/** The `{tags, favorites}` to store in `into`. A favorite in both gets the tags of both. */
export function addFavorites(into, from, { asCopy = false, now = Date.now() } = {}) {
  const { tags, ids } = addTags(into.tags, from.tags, { asCopy, now });
  const favorites = liveRecords(from.favorites).flatMap((favorite) => {
    const own = into.favorites[favorite.id];
    if (!asCopy && isKnown(own, favorite)) return [];
    const brought = liveTagIds(favorite, from.tags).map((id) => ids.get(id));
    if (asCopy && !own) return { ...outOfQueue(favorite), tagIds: brought };

    const isLive = own && !own.deleted;
    const had = isLive ? liveTagIds(own, into.tags) : [];
    const tagIds = [...new Set([...had, ...brought])];
    if (isLive && tagIds.length === had.length) return [];
    return { ...outOfQueue(favorite), ...saveFavorite(own, { ...(isLive ? own : favorite), tagIds }, now) };
  });
  return { tags, favorites };
}

/** The record to store among `notes` for a note of another folder, or undefined if they need none. */
export function addNote(notes, note, { asCopy = false, now = Date.now() } = {}) {
  const isSame = (own) =>
    own.text === note.text && own.targetId === note.targetId && wholeText(own) === wholeText(note);
  if (note.deleted || liveRecords(notes).some(isSame)) return undefined;
  if (asCopy && !notes[note.id]) return outOfQueue(note);
  // No history covers the text past a note's limit.
  if (!asCopy && !note.overflow && isKnown(notes[note.id], note)) return undefined;
  const { id, overflow, ...fields } = note;
  // Its time stays, and with it the order of the list.
  return { ...createNote(fields, Math.min(now, Date.parse(note.updatedAt))), overflow };
}
