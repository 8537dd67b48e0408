// Every change to the folder comes through here. It goes to the disk first and into the store after, so no screen
// shows as saved what a restart would lose.
import { KINDS, recordKey } from '@congress/core/folder/records.js';
import { listKeys, readValue, removeValue, writeValue } from '../../platform/keyValue.js';
import { selectCongressId } from '../program/slice.js';
import { folderErased, folderRead, folderUnreadable, recordsStored, selectFolder } from './folderSlice.js';
import { createTurns } from '../../utils/inTurn.js';
import { readRecords } from './stored.js';

const inTurn = createTurns();

async function readFolder(congressId) {
  const [tags, favorites, notes] = await Promise.all(KINDS.map((kind) => readRecords(congressId, kind)));
  return { tags, favorites, notes };
}

const entriesOf = (changed) =>
  KINDS.flatMap((kind) => (changed[kind] ?? []).map((record) => ({ kind, id: record.id, record })));

async function load(dispatch, getState) {
  while (!selectFolder(getState()).ready) {
    const congressId = selectCongressId(getState());
    try {
      const records = await readFolder(congressId);
      if (congressId !== selectCongressId(getState())) continue;
      dispatch(folderRead({ congressId, ready: true, ...records }));
    } catch (error) {
      dispatch(folderUnreadable());
      throw error;
    }
  }
}

/** Takes over whichever of the records `{kind, id}` another browser tab has changed, and says if there were any. */
async function catchUp(dispatch, getState, congressId, places) {
  const onDisk = await Promise.all(
    places.map(async ({ kind, id }) => ({ kind, id, record: await readValue(recordKey(congressId, kind, id)) })),
  );
  const folder = selectFolder(getState());
  const entries = onDisk.filter(
    ({ kind, id, record }) => JSON.stringify(record) !== JSON.stringify(folder[kind][id] ?? null),
  );
  if (entries.length > 0) dispatch(recordsStored({ congressId, entries }));
  return entries.length > 0;
}

// In order, stopping at the first failure: the copy of a note must be safe before the note is overwritten.
async function write(dispatch, congressId, entries) {
  const written = [];
  try {
    for (const entry of entries) {
      await writeValue(recordKey(congressId, entry.kind, entry.id), entry.record);
      written.push(entry);
    }
  } finally {
    if (written.length > 0) dispatch(recordsStored({ congressId, entries: written }));
  }
}

export const loadWholeFolder = () => (dispatch, getState) => inTurn(() => load(dispatch, getState));

export const rereadRecords = (congressId, places) => (dispatch, getState) =>
  inTurn(() => catchUp(dispatch, getState, congressId, places));

/** For a browser tab that may have missed what other tabs did. */
export const rereadFolder = () => (dispatch, getState) =>
  inTurn(async () => {
    const congressId = selectCongressId(getState());
    const records = await readFolder(congressId);
    if (congressId === selectCongressId(getState())) dispatch(folderRead({ congressId, ready: true, ...records }));
  });

/**
 * Stores the records that `change(folder)` gives as `{tags, favorites, notes}` arrays, any of which may be missing.
 * `change` runs again if another tab has got to one of them first. Resolves to false, with nothing done, if the open
 * congress is another, and rejects if a write fails.
 */
export const updateFolder = (congressId, change) => (dispatch, getState) =>
  inTurn(async () => {
    for (;;) {
      await load(dispatch, getState);
      const folder = selectFolder(getState());
      if (folder.congressId !== congressId) return false;
      const entries = entriesOf(change(folder));
      if (!(await catchUp(dispatch, getState, congressId, entries))) {
        await write(dispatch, congressId, entries);
        return true;
      }
    }
  });

/** The same for the folder of a congress that has just given way to another. */
export const updateClosedFolder = (congressId, change) => (dispatch) =>
  inTurn(async () => write(dispatch, congressId, entriesOf(change(await readFolder(congressId)))));

/** Removes the records of every congress from this device, and leaves no tombstones. */
export const eraseFolder = () => (dispatch) =>
  inTurn(async () => {
    await Promise.all((await listKeys('folder/')).map(removeValue));
    dispatch(folderErased());
  });
