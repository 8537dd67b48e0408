import { createSlice } from '@reduxjs/toolkit';

export const changesSlice = createSlice({
  name: 'changes',
  // Null until read. Then `{from, to, sessions, talks}` for each update, newest first.
  initialState: null,
  reducers: { updatesLoaded: (_, { payload }) => Object.freeze(payload) },
});

export const { updatesLoaded } = changesSlice.actions;
export const selectUpdates = changesSlice.selectSlice;
