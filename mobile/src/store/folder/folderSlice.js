import { byKind } from '@congress/core/folder/records.js';
import { createSlice, original } from '@reduxjs/toolkit';
import { programOpened } from '../program/slice.js';

// A mirror of one folder on disk, tombstones included: the open congress's, on the `shelf` of whoever's folder is shown.
// Until it is `ready` it has favorites alone. Records are frozen in bulk, so that Immer does not walk them.
// `drafts` are the notes that could not be written, by id, and `hiddenDrafts` those of folders that are not shown.
const emptyFolder = ({ shelf, congressId }) => ({
  shelf,
  congressId,
  ready: false,
  unreadable: false,
  ...byKind(() => ({})),
  drafts: {},
  hiddenDrafts: [],
});

/** A place is `{shelf, congressId}`. The folder in the store is one too. */
export const isSamePlace = (a, b) => a.shelf === b.shelf && a.congressId === b.congressId;

export const placeOf = ({ shelf, congressId }) => ({ shelf, congressId });

function moveTo(state, fields) {
  const place = { ...placeOf(state), ...fields };
  if (isSamePlace(state, place)) return state;
  const all = [...state.hiddenDrafts, ...Object.values(state.drafts)];
  const shown = all.filter((draft) => isSamePlace(draft.place, place));
  return {
    ...emptyFolder(place),
    drafts: Object.fromEntries(shown.map((draft) => [draft.id, draft])),
    hiddenDrafts: all.filter((draft) => !shown.includes(draft)),
  };
}

function withEntries(records, entries) {
  if (entries.length === 0) return records;
  const next = { ...records };
  for (const { id, record } of entries) {
    if (record) next[id] = record;
    else delete next[id];
  }
  return Object.freeze(next);
}

function dropDraft(state, { id, place }) {
  if (isSamePlace(state, place)) delete state.drafts[id];
  else state.hiddenDrafts = state.hiddenDrafts.filter((draft) => draft.id !== id || !isSamePlace(draft.place, place));
}

export const folderSlice = createSlice({
  name: 'folder',
  initialState: emptyFolder({ shelf: null, congressId: null }),
  reducers: {
    /** Another owner's folder is shown. The records that leave the store are hidden, not deleted. */
    folderSwitched: (draft, { payload: shelf }) => moveTo(original(draft), { shelf }),
    folderRead(draft, { payload: { place, ready = false, ...records } }) {
      const state = original(draft);
      if (!isSamePlace(state, place)) return state;
      Object.values(records).forEach(Object.freeze);
      return { ...state, ...records, ready, unreadable: false };
    },
    folderUnreadable(draft) {
      draft.unreadable = true;
    },
    /** `entries` are `{kind, id, record}`, with a null record for one that is gone from the disk. */
    recordsStored(draft, { payload: { place, entries } }) {
      const state = original(draft);
      if (!isSamePlace(state, place)) return state;
      const ofKind = (kind) => entries.filter((entry) => entry.kind === kind);
      return { ...state, ...byKind((kind) => withEntries(state[kind], ofKind(kind))) };
    },
    draftKept(state, { payload }) {
      dropDraft(state, payload);
      if (isSamePlace(state, payload.place)) state.drafts[payload.id] = payload;
      else state.hiddenDrafts.push(payload);
    },
    draftDropped: (state, { payload }) => dropDraft(state, payload),
  },
  extraReducers: (builder) =>
    builder.addCase(programOpened, (draft, { payload }) =>
      moveTo(original(draft), { congressId: payload.congress.id }),
    ),
});

export const { folderSwitched, folderRead, folderUnreadable, recordsStored, draftKept, draftDropped } =
  folderSlice.actions;
export const selectFolder = folderSlice.selectSlice;

/** Whichever folder they belong to. */
export const selectAllDrafts = (state) => [
  ...Object.values(selectFolder(state).drafts),
  ...selectFolder(state).hiddenDrafts,
];
