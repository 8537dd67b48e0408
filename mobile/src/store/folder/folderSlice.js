import { byKind } from '@congress/core/folder/records.js';
import { createSlice, original } from '@reduxjs/toolkit';
import { programOpened } from '../program/slice.js';

// A mirror of the open congress's records on disk, tombstones included. Until it is `ready` it has favorites alone.
// `drafts` are the notes that could not be written, by id. Records are frozen in bulk, so that Immer does not walk them.
const emptyFolder = (congressId) => ({
  congressId,
  ready: false,
  unreadable: false,
  ...byKind(() => ({})),
  drafts: {},
});

function withEntries(records, entries) {
  if (entries.length === 0) return records;
  const next = { ...records };
  for (const { id, record } of entries) {
    if (record) next[id] = record;
    else delete next[id];
  }
  return Object.freeze(next);
}

export const folderSlice = createSlice({
  name: 'folder',
  initialState: emptyFolder(null),
  reducers: {
    folderRead(draft, { payload: { congressId, ready = false, ...records } }) {
      const state = draft.congressId === congressId ? original(draft) : emptyFolder(congressId);
      Object.values(records).forEach(Object.freeze);
      return { ...state, ...records, ready, unreadable: false };
    },
    folderUnreadable(draft) {
      draft.unreadable = true;
    },
    /** `entries` are `{kind, id, record}`, with a null record for one that is gone from the disk. */
    recordsStored(draft, { payload: { congressId, entries } }) {
      const state = original(draft);
      if (state.congressId !== congressId) return state;
      const ofKind = (kind) => entries.filter((entry) => entry.kind === kind);
      return { ...state, ...byKind((kind) => withEntries(state[kind], ofKind(kind))) };
    },
    draftKept(draft, { payload }) {
      draft.drafts[payload.id] = payload;
    },
    draftDropped(draft, { payload: id }) {
      delete draft.drafts[id];
    },
    folderErased: ({ congressId }) => ({ ...emptyFolder(congressId), ready: true }),
  },
  extraReducers: (builder) =>
    builder.addCase(programOpened, (draft, { payload: { congress } }) =>
      draft.congressId === congress.id ? undefined : emptyFolder(congress.id),
    ),
});

export const { folderRead, folderUnreadable, recordsStored, draftKept, draftDropped, folderErased } =
  folderSlice.actions;
export const selectFolder = folderSlice.selectSlice;
