// What a user does to a record. Each function gives the new record, stamped and queued for sync.
// What the app does by itself (refreshing `target`, noting a calendar event) must not come through here: a new stamp
// would bring back a favorite that another device has removed. Spread such fields over the record instead.
import { v4 as randomId, v5 as derivedId } from 'uuid';
import { joinHistories, lastChange } from './history.js';

const NAMESPACE = '6f1d0c52-8a47-4b0e-9c35-2e7b5d9a41c8';

let run;
/** Begins this run's change ids. Two phones restored from one backup hold the same ids, and must not both go on with them. */
const thisRun = () => (run ??= randomId().slice(-10));

/** The same name gives the same id on every device and on the server. */
export const idFromName = (name) => derivedId(JSON.stringify(name), NAMESPACE);

export const favoriteId = (targetType, targetId) => idFromName(['favorite', targetType, targetId]);

/**
 * `previous` must be the version that the user was looking at. An open editor passes what it last showed or saved,
 * not what a sync has since put in the store, so that text the user never saw counts as a conflict and is kept.
 */
export function editRecord(previous, fields, now = Date.now()) {
  const stamp = Math.max(now, previous.updatedAt ? Date.parse(previous.updatedAt) + 1 : 0);
  const changeId = previous.changeId?.startsWith(thisRun()) ? previous.changeId : thisRun() + randomId().slice(-6);
  return {
    ...previous,
    deleted: false,
    ...fields,
    updatedAt: new Date(stamp).toISOString(),
    history: joinHistories(previous.history ?? [], [[changeId, stamp]]),
    changeId,
    ...(previous.text && changeId !== previous.changeId && { base: lastChange(previous) }),
    queued: true,
  };
}

/** A tombstone. That of a note keeps none of its text. */
export const deleteRecord = (previous, now = Date.now()) =>
  editRecord(previous, { deleted: true, ...('text' in previous && { text: '' }) }, now);

export const createTag = ({ name, color }, now = Date.now()) =>
  editRecord({ id: randomId() }, { name, color, createdAt: new Date(now).toISOString() }, now);

/** `previous` is the folder's record of id `favoriteId(targetType, targetId)`, deleted or not, if it has one. */
export const saveFavorite = (previous, { targetType, targetId, tagIds = [], target = null }, now = Date.now()) =>
  editRecord(previous ?? { id: favoriteId(targetType, targetId) }, { targetType, targetId, tagIds, target }, now);

export const createNote = (
  { id = randomId(), targetType = 'none', targetId = null, text, target = null },
  now = Date.now(),
) => editRecord({ id }, { targetType, targetId, text, target }, now);
