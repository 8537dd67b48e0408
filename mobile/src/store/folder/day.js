import { planDay } from '@congress/core/schedule/day.js';
import { createAction, createSelector } from '@reduxjs/toolkit';
import { selectProgram } from '../program/slice.js';
import { selectFolder } from './folderSlice.js';

/** The items of planDay for the folder that is shown. */
export const selectDay = createSelector(
  [selectProgram, (state) => selectFolder(state).favorites],
  (program, favorites) => planDay(program, Object.values(favorites)),
);

/** My Folder should show its favorites, whichever segment it was left on. */
export const dayRequested = createAction('folder/dayRequested');
