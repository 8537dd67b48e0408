import { createSlice } from '@reduxjs/toolkit';
import { abstractsLocked, downloadEnded } from './slice.js';

// The password itself never enters the store.
export const unlockSheetSlice = createSlice({
  name: 'unlockSheet',
  // stage is 'typing', 'checking', 'busy' (waiting for a crowded server) or 'downloading' (until that succeeds).
  initialState: { open: false, stage: 'typing', problem: null },
  reducers: {
    openUnlockSheet: (state) => ({ ...state, open: true, problem: null }),
    closeUnlockSheet: (state) => ({ ...state, open: false }),
    stageReached: (state, { payload }) => ({ ...state, stage: payload, problem: null }),
    attemptEnded: (state, { payload = null }) => ({ ...state, stage: 'typing', problem: payload }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      (action) => abstractsLocked.match(action) || (downloadEnded.match(action) && action.payload === 'revoked'),
      (state) => (state.stage === 'downloading' ? { ...state, stage: 'typing' } : state),
    ),
});

export const { openUnlockSheet, closeUnlockSheet, stageReached, attemptEnded } = unlockSheetSlice.actions;
export const selectUnlockSheet = unlockSheetSlice.selectSlice;
