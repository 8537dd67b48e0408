import { editionOf, supersedes } from '@congress/core/program/edition.js';
import { createSlice } from '@reduxjs/toolkit';
import { programOpened, selectCongressId, selectSnapshot } from '../program/slice.js';

const LOCKED = {
  // The congress that this device has unlocked.
  congressId: null,
  // Whether the stored abstracts have been looked for.
  read: false,
  loaded: null,
  // From 0 to 1 during a download.
  progress: null,
  // One of `problemOf`, or 'revoked'.
  problem: null,
  // From a new program's arrival until its abstracts have come, or failed to.
  catchingUp: false,
};

export const abstractsSlice = createSlice({
  name: 'abstracts',
  initialState: LOCKED,
  reducers: {
    unlockFound: (state, { payload }) => (state.congressId === payload ? state : { ...LOCKED, congressId: payload }),
    /** Also dispatched at each launch while locked, in case the app was killed while it erased. */
    abstractsLocked: () => LOCKED,
    abstractsLoaded: {
      prepare: (set) => ({
        // Frozen, so that Immer does not walk it.
        payload:
          set &&
          Object.freeze({
            edition: { congressId: set.congressId, version: set.version, publishedAt: set.publishedAt },
            byTalk: new Map(set.abstracts.map((abstract) => [abstract.talkId, abstract])),
          }),
      }),
      reducer: (state, { payload }) => ({ ...state, read: true, loaded: payload }),
    },
    downloadProgressed: (state, { payload }) => ({ ...state, progress: payload, problem: null }),
    downloadEnded: (state, { payload = null }) => ({ ...state, progress: null, problem: payload, catchingUp: false }),
  },
  extraReducers: (builder) =>
    builder.addCase(programOpened, (state) => (state.loaded ? { ...state, catchingUp: true } : state)),
});

export const { unlockFound, abstractsLocked, abstractsLoaded, downloadProgressed, downloadEnded } =
  abstractsSlice.actions;

function current(state) {
  const own = abstractsSlice.selectSlice(state);
  return own.congressId === selectCongressId(state) ? own : LOCKED;
}

export const selectIsUnlocked = (state) => current(state) !== LOCKED;

/** `{edition, byTalk}`, where `byTalk` is a Map to `{bodyJa, bodyEn}`. Null while locked, and until they are loaded. */
export const selectAbstracts = (state) => current(state).loaded;

export const selectAbstractsRead = (state) => current(state).read;
export const selectDownloadProgress = (state) => current(state).progress;
export const selectDownloadProblem = (state) => current(state).problem;

/** Whether the program is newer than the loaded abstracts. */
export function selectAbstractsAreStale(state) {
  const loaded = selectAbstracts(state);
  return Boolean(loaded) && supersedes(editionOf(selectSnapshot(state)), loaded.edition);
}

/** The same, once the app has tried for newer ones. A note that came and went with each update would move the page. */
export const selectAbstractsStayStale = (state) => selectAbstractsAreStale(state) && !current(state).catchingUp;
