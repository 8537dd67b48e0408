import { createAction, createSlice } from '@reduxjs/toolkit';

export const changesSlice = createSlice({
  name: 'changes',
  // Null until read. Then `{from, to, sessions, talks}` for each update, newest first.
  initialState: null,
  reducers: { updatesLoaded: (_, { payload }) => Object.freeze(payload) },
});

/** The user asked to see what changed. Navigation answers it. */
export const changesRequested = createAction('program/changesRequested');

export const { updatesLoaded } = changesSlice.actions;
export const selectUpdates = changesSlice.selectSlice;
