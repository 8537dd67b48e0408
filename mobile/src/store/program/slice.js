import { openProgram, perProgram } from '@congress/core/program/lookups.js';
import { createSlice } from '@reduxjs/toolkit';

export const programSlice = createSlice({
  name: 'program',
  initialState: null,
  // Frozen, so that Immer does not walk it.
  reducers: { programOpened: (_, { payload }) => Object.freeze(payload) },
});

const opened = perProgram(openProgram);

export const { programOpened } = programSlice.actions;
export const selectSnapshot = programSlice.selectSlice;
export const selectCongressId = (state) => selectSnapshot(state)?.congress.id;

/** Never null on a screen: none is shown before there is a program. */
export function selectProgram(state) {
  const snapshot = selectSnapshot(state);
  return snapshot && opened(snapshot);
}
