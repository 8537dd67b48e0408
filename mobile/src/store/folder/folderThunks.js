// Every change to the folder comes through here. It goes to the disk first and into the store after, so no screen
// shows as saved what a restart would lose.
import { KINDS } from '@congress/core/folder/records.js';
import { readValue, writeValue } from '../../platform/keyValue.js';
import { createTurns } from '../../utils/inTurn.js';
import { folderRead, folderUnreadable, isSamePlace, placeOf, recordsStored, selectFolder } from './folderSlice.js';
import { findFolder } from './stars.js';
import { keyAt, readFolder } from './stored.js';

const inTurn = createTurns();

const entriesOf = (changed) =>
  KINDS.flatMap((kind) => (changed[kind] ?? []).map((record) => ({ kind, id: record.id, record })));

async function read(dispatch) {
  try {
    const place = await dispatch(findFolder());
    dispatch(folderRead({ place, ready: true, ...(await readFolder(place)) }));
  } catch (error) {
    dispatch(folderUnreadable());
    throw error;
  }
}

/** Reads again if another folder comes to be shown meanwhile. */
async function load(dispatch, getState) {
  while (!selectFolder(getState()).ready) await read(dispatch);
}

/** Takes over whichever of the records `{kind, id}` another browser tab has changed, and says if there were any. */
async function catchUp(dispatch, getState, keys) {
  const folder = selectFolder(getState());
  const onDisk = await Promise.all(
    keys.map(async ({ kind, id }) => ({ kind, id, record: await readValue(keyAt(folder, kind, id)) })),
  );
  const entries = onDisk.filter(
    ({ kind, id, record }) => JSON.stringify(record) !== JSON.stringify(folder[kind][id] ?? null),
  );
  if (entries.length > 0) dispatch(recordsStored({ place: placeOf(folder), entries }));
  return entries.length > 0;
}

// In order, stopping at the first failure: the copy of a note must be safe before the note is overwritten.
async function write(dispatch, place, entries) {
  const written = [];
  try {
    for (const entry of entries) {
      await writeValue(keyAt(place, entry.kind, entry.id), entry.record);
      written.push(entry);
    }
  } finally {
    if (written.length > 0) dispatch(recordsStored({ place, entries: written }));
  }
}

async function updateIfShown(dispatch, getState, place, change) {
  for (;;) {
    await load(dispatch, getState);
    const folder = selectFolder(getState());
    if (!isSamePlace(folder, place)) return false;
    const entries = entriesOf(change(folder));
    if (!(await catchUp(dispatch, getState, entries))) {
      await write(dispatch, place, entries);
      return true;
    }
  }
}

export const loadWholeFolder = () => (dispatch, getState) => inTurn(() => load(dispatch, getState));

export const rereadRecords = (keys) => (dispatch, getState) => inTurn(() => catchUp(dispatch, getState, keys));

/** For a browser tab that may have missed what other tabs did. */
export const rereadFolder = () => (dispatch) => inTurn(() => read(dispatch));

/**
 * Stores the records that `change(folder)` gives as `{tags, favorites, notes}` arrays, any of which may be missing.
 * `change` runs again if another tab has got to one of them first. Resolves to false, with nothing done, if another
 * congress's or owner's folder is shown by then, and rejects if a write fails.
 */
export const updateFolder = (congressId, change) => (dispatch, getState) => {
  const { shelf } = selectFolder(getState());
  return inTurn(async () => {
    const place = { congressId, shelf: shelf ?? (await dispatch(findFolder())).shelf };
    return updateIfShown(dispatch, getState, place, change);
  });
};

/** The same for the folder at `place`, shown or not. */
export const updateFolderAt = (place, change) => (dispatch, getState) =>
  inTurn(async () => {
    const wasShown = await updateIfShown(dispatch, getState, place, change);
    if (!wasShown) await write(dispatch, place, entriesOf(change(await readFolder(place))));
    return true;
  });

/** Runs a task that works on the disk itself, with no other change in between, and then shows the result. */
export const rearrangeFolders = (task) => (dispatch) => inTurn(() => task().finally(() => read(dispatch)));
